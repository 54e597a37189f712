import {
  memberRoutes,
  valuesBefore,
  type Credentials,
  type Member,
} from "@gym/contract";
import type { FastifyRequest } from "fastify";
import type { Tx } from "../db/store";
import {
  issueGeneratedPassword,
  type IssuedPassword,
} from "../security/passwords";
import type { Caller } from "../security/tokens";
import {
  changeAccount,
  createAccount,
  giveAccess,
  passwordForNewMember,
} from "../service/accounts/accounts";
import { countCommitments } from "../service/accounts/commitments";
import {
  replaceUnusedPassword,
  resetPassword,
} from "../service/accounts/credentials";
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
import { listAccountHistory } from "../service/accounts/history";
import { readMember } from "../service/accounts/memberViews";
import { refuseWithoutRecentPassword } from "../service/accounts/proof";
import { standingSignIns } from "../service/accounts/signIns";
import { endpoints } from "./routing";

/** What is stored of a call that issues a password. The password itself joins the answer afterwards. */
interface Issue {
  member: Member;
  issued: boolean;
}

const issueTo = (member: Member): Issue => ({
  member,
  issued: member.access !== "no_sign_in",
});

/** A repeat hands over a fresh password, if the first is unused. */
async function handOver(
  { password, passwordHash }: IssuedPassword,
  write: (onRepeat: (tx: Tx, first: Issue) => Promise<Issue>) => Promise<Issue>,
): Promise<Credentials> {
  const { member, issued } = await write(async (tx, first) => ({
    ...first,
    issued: await replaceUnusedPassword(tx, first.member.id, passwordHash),
  }));
  return { member, temporaryPassword: issued ? password : null };
}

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
      write((tx) => createAccount(tx, account).then(issueTo), onRepeat),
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
      giveAccess(tx, params.id, body.email, issued.passwordHash).then(issueTo);
    return handOver(issued, (onRepeat) => write(give, onRepeat));
  },
  resetPassword: ({ confirmed, params: { id } }) => {
    const issued = issueGeneratedPassword();
    const reset = async (tx: Tx) => ({
      facts: {
        secondFactor: (await readMember(tx, id)).secondFactor,
        devices: await countDevices(tx, id),
      },
      answer: issueTo(await resetPassword(tx, id, issued.passwordHash)),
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
