import { accessRoutes } from "@gym/contract";
import { changePreferences } from "../service/accounts/accounts";
import { preparePasswordChange } from "../service/accounts/credentials";
import { readOwnAccount } from "../service/accounts/memberViews";
import {
  listDevices,
  refresh,
  signIn,
  signOut,
  signOutDevice,
} from "../service/accounts/signIns";
import { clientOf } from "./gate";
import { endpoints } from "./routing";

export const accessEndpoints = endpoints(accessRoutes, {
  signIn: ({ resources, body, request }) =>
    signIn(resources.store, body, clientOf(request), request.ip),
  refresh: ({ resources, body }) => refresh(resources.store, body.refreshToken),
  signOut: async ({ resources, body }) => {
    await resources.store.write(null, (tx) => signOut(tx, body.refreshToken));
    return {};
  },
  me: ({ scope, caller }) => readOwnAccount(scope, caller.memberId),
  changePreferences: ({ write, caller, body }) =>
    write((tx) => changePreferences(tx, caller.memberId, body)),
  // A repeat is looked for first, because by then its current password is no longer current.
  changePassword: async ({ firstAnswer, write, resources, caller, body }) =>
    (await firstAnswer()) ??
    write(await preparePasswordChange(resources.store, caller, body)),
  devices: async ({ scope, caller }) => ({
    items: await listDevices(scope, caller.memberId, caller.signInId),
  }),
  signOutDevice: ({ perform, caller, params }) =>
    perform((tx) => signOutDevice(tx, caller, params.id)),
});
