import { accessRoutes, type RouteSpec } from "@gym/contract";
import type { Tx } from "../db/store";
import { changePreferences } from "../service/accounts/accounts";
import { preparePasswordChange } from "../service/accounts/credentials";
import {
  askForDeletion,
  dropDeletionRequest,
} from "../service/accounts/deletionRequests";
import { readOwnAccount } from "../service/accounts/memberViews";
import {
  provePassword,
  refuseWithoutRecentPassword,
} from "../service/accounts/proof";
import {
  beginSecondFactor,
  pendingFactorUri,
  proveNewFactor,
  reissueRecoveryCodes,
  replaceRecoveryCodes,
  turnOffSecondFactor,
  turnOnSecondFactor,
} from "../service/accounts/secondFactor";
import { signIn } from "../service/accounts/signingIn";
import {
  endSignIns,
  listDevices,
  refresh,
  signOut,
  signOutDevice,
} from "../service/accounts/signIns";
import { clientOf } from "./gate";
import { endpoints, type Call } from "./routing";

/** A write whose answer is a secret, and so is kept out of the stored answer. A repeat runs `again` to get one. */
async function writeSecret<T>(
  write: Call<RouteSpec>["write"],
  work: (tx: Tx) => Promise<T>,
  again: (tx: Tx) => Promise<T>,
): Promise<T> {
  let secret: T | undefined;
  const keepingSecret = (make: typeof work) => async (tx: Tx) => {
    secret = await make(tx);
    return {};
  };
  await write(keepingSecret(work), keepingSecret(again));
  return secret as T;
}

export const accessEndpoints = endpoints(accessRoutes, {
  signIn: ({ resources, body, request }) =>
    signIn(resources.store, body, clientOf(request), request.ip),
  refresh: ({ resources, body }) => refresh(resources.store, body),
  signOut: async ({ resources, body }) => {
    await signOut(resources.store, body.refreshToken);
    return {};
  },
  me: ({ scope, caller }) => readOwnAccount(scope, caller.memberId),
  changePreferences: ({ write, caller, body }) =>
    write((tx) => changePreferences(tx, caller.memberId, body)),
  // A repeat is looked for first, because by then its current password is no longer current.
  changePassword: async ({ firstAnswer, write, resources, caller, body }) =>
    (await firstAnswer()) ??
    write(await preparePasswordChange(resources.store, caller, body)),
  confirmPassword: async ({ resources, scope, caller, body }) => {
    await (body.password === undefined
      ? refuseWithoutRecentPassword(scope, caller)
      : provePassword(resources.store, caller, body.password));
    return {};
  },

  beginSecondFactor: async ({ write, resources, caller, body }) => {
    await provePassword(resources.store, caller, body.password);
    const uri = await writeSecret(
      write,
      (tx) => beginSecondFactor(tx, caller),
      (tx) => pendingFactorUri(tx, caller),
    );
    return { uri };
  },
  turnOnSecondFactor: async ({
    firstAnswer,
    write,
    resources,
    caller,
    body,
  }) => {
    // By the time of a repeat, its code is spent.
    if (!(await firstAnswer()))
      await proveNewFactor(resources.store, caller, body.code);
    const recoveryCodes = await writeSecret(
      write,
      (tx) => turnOnSecondFactor(tx, caller),
      (tx) => reissueRecoveryCodes(tx, caller),
    );
    return { recoveryCodes };
  },
  replaceRecoveryCodes: async ({ write, resources, caller, body }) => {
    await provePassword(resources.store, caller, body.password);
    const recoveryCodes = await writeSecret(
      write,
      (tx) => replaceRecoveryCodes(tx, caller),
      (tx) => reissueRecoveryCodes(tx, caller),
    );
    return { recoveryCodes };
  },
  turnOffSecondFactor: async ({ write, resources, caller, body }) => {
    await provePassword(resources.store, caller, body.password);
    return write((tx) => turnOffSecondFactor(tx, caller));
  },

  devices: async ({ scope, caller }) => ({
    items: await listDevices(scope, caller.memberId, caller.signInId),
  }),
  signOutOtherDevices: ({ perform, caller }) =>
    perform(async (tx) => {
      await refuseWithoutRecentPassword(tx, caller);
      await endSignIns(tx, caller.memberId, "other_device", caller.signInId);
    }),
  signOutDevice: ({ perform, caller, params }) =>
    perform((tx) => signOutDevice(tx, caller, params.id)),
  askForDeletion: ({ perform, caller }) =>
    perform((tx) => askForDeletion(tx, caller.memberId)),
  withdrawDeletionRequest: ({ perform, caller }) =>
    perform((tx) => dropDeletionRequest(tx, caller.memberId)),
});
