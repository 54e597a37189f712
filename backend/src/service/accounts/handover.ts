// Answering a call that issues a password, and a repeat of it. The password is in no stored answer.
import type { Credentials, Member } from "@gym/contract";
import type { Tx } from "../../db/store";
import { countResets } from "../../repository/members";
import type { IssuedPassword } from "../../security/passwords";
import { replaceUnusedPassword } from "./credentials";

/** What is stored of such a call. */
interface Issue {
  member: Member;
  issued: boolean;
  resets: number;
}

export async function issueTo(tx: Tx, change: Promise<Member>): Promise<Issue> {
  const member = await change;
  return {
    member,
    issued: member.access !== "no_sign_in",
    resets: await countResets(tx, member.id),
  };
}

/** A repeat hands over a fresh password, unless the first has been used, or a colleague has issued another since. */
export async function handOver(
  { password, passwordHash }: IssuedPassword,
  write: (onRepeat: (tx: Tx, first: Issue) => Promise<Issue>) => Promise<Issue>,
): Promise<Credentials> {
  const { member, issued } = await write(async (tx, first) => ({
    ...first,
    issued:
      (await countResets(tx, first.member.id)) === first.resets &&
      (await replaceUnusedPassword(tx, first.member.id, passwordHash)),
  }));
  return { member, temporaryPassword: issued ? password : null };
}
