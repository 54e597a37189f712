import { type Scope } from "../../db/store";
import { type MemberRow } from "../../repository/members";
import { findRow } from "../../repository/rows";
import { found, Refusal } from "../../utils/refusal";

/** A member whom staff can still act on. */
export async function unerasedMember(
  scope: Scope,
  id: string,
): Promise<MemberRow> {
  const member = found(await findRow(scope, "member", id));
  if (member.erasedAt) throw new Refusal("MEMBER_ERASED");
  return member;
}
