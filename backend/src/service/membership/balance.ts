import {
  plusDays,
  sessionsLeft,
  type Balance,
  type Membership,
} from "@gym/contract";
import { type Scope } from "../../db/store";
import { countAttended } from "../../repository/bookings";
import { findMembership } from "../../repository/memberships";
import { listCredits } from "./credits";

const OLD_CREDITS_SHOWN_DAYS = 90;

export function membershipView(
  scope: Scope,
  row: Membership | undefined,
): Membership | null {
  if (!row || row.status === "suspended") return row ?? null;
  return { ...row, status: row.endDate < scope.today ? "expired" : "active" };
}

export async function readMembership(
  scope: Scope,
  memberId: string,
): Promise<Membership | null> {
  return membershipView(scope, await findMembership(scope, memberId));
}

export async function readBalance(
  scope: Scope,
  memberId: string,
): Promise<Balance> {
  const membership = await readMembership(scope, memberId);
  return {
    remaining: sessionsLeft(membership),
    attended: await countAttended(scope, memberId, scope.now),
    membership,
    credits: await listCredits(
      scope,
      memberId,
      plusDays(scope.today, -OLD_CREDITS_SHOWN_DAYS),
    ),
  };
}
