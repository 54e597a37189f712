import {
  memberRoutes,
  type Credentials,
  type Member,
  type RouteSpec,
} from "@gym/contract";
import type { Tx } from "../db/store";
import { issuePassword, type IssuedPassword } from "../security/passwords";
import {
  changeAccount,
  createAccount,
  passwordForNewMember,
} from "../service/accounts/accounts";
import {
  replaceUnusedPassword,
  resetPassword,
} from "../service/accounts/credentials";
import {
  countCommitments,
  deactivate,
  erase,
  reactivate,
  signOutEverywhere,
} from "../service/accounts/deactivation";
import { listAccountHistory } from "../service/accounts/history";
import { readMember } from "../service/accounts/memberViews";
import { endpoints, type Call } from "./routing";

/** The password joins the answer only after that is stored. A repeat hands over a fresh one, if the first is unused. */
async function handOver(
  write: Call<RouteSpec>["write"],
  { password, passwordHash }: IssuedPassword,
  work: (tx: Tx) => Promise<Member>,
): Promise<Credentials> {
  const { member, issued } = await write(
    async (tx) => ({ member: await work(tx), issued: true }),
    async (tx, first) => ({
      ...first,
      issued: await replaceUnusedPassword(tx, first.member.id, passwordHash),
    }),
  );
  return { member, temporaryPassword: issued ? password : null };
}

export const memberEndpoints = endpoints(memberRoutes, {
  createMember: async ({ scope, write, body }) => {
    const issued = await passwordForNewMember(scope, body);
    return handOver(write, issued, (tx) =>
      createAccount(tx, { ...body, passwordHash: issued.passwordHash }),
    );
  },
  member: ({ scope, params }) => readMember(scope, params.id),
  changeMember: ({ write, params, body }) =>
    write((tx) => changeAccount(tx, params.id, body)),
  resetPassword: async ({ write, params }) => {
    const issued = await issuePassword();
    return handOver(write, issued, (tx) =>
      resetPassword(tx, params.id, issued.passwordHash),
    );
  },
  signOutEverywhere: ({ write, params }) =>
    write((tx) => signOutEverywhere(tx, params.id)),
  commitments: ({ scope, params }) => countCommitments(scope, params.id),
  deactivate: ({ write, params }) => write((tx) => deactivate(tx, params.id)),
  reactivate: ({ write, params }) => write((tx) => reactivate(tx, params.id)),
  erase: ({ write, params }) => write((tx) => erase(tx, params.id)),
  accountHistory: ({ scope, params, query }) =>
    listAccountHistory(scope, params.id, query),
});
