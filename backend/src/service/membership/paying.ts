import {
  coverObjection,
  creditFits,
  sessionsLeft,
  type Objection,
} from "@gym/contract";
import { type Scope } from "../../db/store";
import { findPayer } from "../../repository/memberships";
import { findRow } from "../../repository/rows";

/** Who wants a place, and the credit that they chose to pay with, if any. */
export interface Claim {
  memberId: string;
  creditId: string | null;
}

/** Why a claim cannot be paid for, if it cannot. */
export async function payingObjection(
  scope: Scope,
  { memberId, creditId }: Claim,
  classDate: string,
): Promise<Objection | null> {
  const payer = await findPayer(scope, memberId);
  if (!payer) return { code: "NO_MEMBERSHIP" };
  if (!payer.active) return { code: "MEMBER_INACTIVE" };
  const uncovered = coverObjection(
    payer,
    { fromDate: classDate, toDate: classDate },
    scope.today,
  );
  if (uncovered) return uncovered;
  if (!creditId)
    return sessionsLeft(payer) > 0 ? null : { code: "NO_SESSIONS" };
  const credit = await findRow(scope, "makeupCredit", creditId);
  if (credit?.memberId !== memberId) return { code: "NOT_FOUND" };
  return creditFits(credit, classDate) ? null : { code: "CREDIT_NOT_VALID" };
}
