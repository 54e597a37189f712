import { memberRoutes, valuesBefore } from "@gym/contract";
import type { FastifyRequest } from "fastify";
import type { Tx } from "../db/store";
import { issueGeneratedPassword } from "../security/passwords";
import type { Caller } from "../security/tokens";
import {
  changeAccount,
  createAccount,
  giveAccess,
  passwordForNewMember,
} from "../service/accounts/accounts";
import { countCommitments } from "../service/accounts/commitments";
import { resetPassword } from "../service/accounts/credentials";
import {
  deactivate,
  erase,
  reactivate,
  signEveryoneOut,
  signOutEverywhere,
} from "../service/accounts/deactivation";
import {
  dropDeletionRequest,
  listDeletionRequests,
} from "../service/accounts/deletionRequests";
import { handOver, issueTo } from "../service/accounts/handover";
import { listAccountHistory } from "../service/accounts/history";
import { readMember } from "../service/accounts/memberViews";
import { refuseWithoutRecentPassword } from "../service/accounts/proof";
import { standingSignIns } from "../service/accounts/signIns";
import { endpoints } from "./routing";

/** A preview changes nothing, so the password is asked for only once the person confirms. */
async function requirePassword(
  tx: Tx,
  caller: Caller,
  request: FastifyRequest,
): Promise<void> {
  if (!request.routeOptions.config.spec?.previews)
    await refuseWithoutRecentPassword(tx, caller);
}

const countDevices = async (tx: Tx, id: string): Promise<number> =>
  (await standingSignIns(tx, id)).length;

export const memberEndpoints = endpoints(memberRoutes, {
  createMember: async ({ scope, write, body }) => {
    const issued = await passwordForNewMember(scope, body);
    const account = { ...body, passwordHash: issued.passwordHash };
    return handOver(issued, (onRepeat) =>
      write((tx) => issueTo(tx, createAccount(tx, account)), onRepeat),
    );
  },
  member: ({ scope, params }) => readMember(scope, params.id),
  changeMember: ({ confirmed, caller, request, params, body }) =>
    confirmed(async (tx) => {
      const before = await readMember(tx, params.id);
      const givesUp = body.role && (await countCommitments(tx, params.id));
      const answer = await changeAccount(tx, params.id, body);
      if (answer.email !== before.email || answer.role !== before.role)
        await requirePassword(tx, caller, request);
      return { facts: { ...valuesBefore(before, body), givesUp }, answer };
    }),
  giveAccess: ({ write, params, body }) => {
    const issued = issueGeneratedPassword();
    const give = (tx: Tx) =>
      issueTo(tx, giveAccess(tx, params.id, body.email, issued.passwordHash));
    return handOver(issued, (onRepeat) => write(give, onRepeat));
  },
  resetPassword: async ({ confirmed, scope, caller, params: { id } }) => {
    // Resetting oneself would otherwise be a way to get a password, and drop a second factor, without either.
    if (id === caller.memberId)
      await refuseWithoutRecentPassword(scope, caller);
    const issued = issueGeneratedPassword();
    const reset = async (tx: Tx) => ({
      facts: {
        secondFactor: (await readMember(tx, id)).secondFactor,
        devices: await countDevices(tx, id),
      },
      answer: await issueTo(tx, resetPassword(tx, id, issued.passwordHash)),
    });
    return handOver(issued, (onRepeat) => confirmed(reset, onRepeat));
  },
  signOutEverywhere: ({ confirmed, params: { id } }) =>
    confirmed(async (tx) => ({
      facts: { devices: await countDevices(tx, id) },
      answer: await signOutEverywhere(tx, id),
    })),
  signEveryoneOut: ({ confirmed, caller, request }) =>
    confirmed(async (tx) => {
      await requirePassword(tx, caller, request);
      const counts = await signEveryoneOut(tx, caller.signInId);
      return { facts: counts, answer: counts };
    }),
  commitments: ({ scope, params }) => countCommitments(scope, params.id),
  deactivate: ({ confirmed, params: { id } }) =>
    confirmed(async (tx) => ({
      facts: await countCommitments(tx, id),
      answer: await deactivate(tx, id),
    })),
  reactivate: ({ confirmed, params }) =>
    confirmed(async (tx) => {
      const answer = await reactivate(tx, params.id);
      const facts = {
        hasSignIn: answer.access !== "no_sign_in",
        passwordExpired: answer.temporaryExpired,
      };
      return { facts, answer };
    }),
  erase: ({ confirmed, params: { id } }) =>
    confirmed(async (tx) => ({
      facts: { fullName: (await readMember(tx, id)).fullName },
      answer: await erase(tx, id),
    })),
  accountHistory: ({ scope, params, query }) =>
    listAccountHistory(scope, params.id, query),
  deletionRequests: ({ scope }) => listDeletionRequests(scope),
  closeDeletionRequest: ({ perform, params }) =>
    perform((tx) => dropDeletionRequest(tx, params.id)),
});
