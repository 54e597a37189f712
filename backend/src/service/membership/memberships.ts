// What the desk can do to a membership.
import {
  ENDS_BEFORE_START,
  renewedEndDate,
  msg,
  sayCount,
  sayDay,
  sessionsLeft,
  type api,
  type BodyOf,
  type Member,
  type Membership,
  type PlanMonths,
} from "@gym/contract";
import type { Tx } from "../../db/store";
import { findMembership } from "../../repository/memberships";
import { updateRow } from "../../repository/rows";
import { invalidField, Refusal } from "../../utils/refusal";
import { recordAccountEvent } from "../accounts/history";
import { unerasedMember } from "../accounts/lookup";
import { readMember } from "../accounts/memberViews";
import { offerPlacesTo } from "../booking/promotion";
import { withdrawFromClasses } from "../booking/withdrawals";
import { notify } from "../notices/notices";
import { moveSessions, openMemberships } from "./ledger";
import { chosenPlan } from "./plans";

async function existingMembership(
  tx: Tx,
  memberId: string,
): Promise<Membership> {
  await unerasedMember(tx, memberId);
  const membership = await findMembership(tx, memberId);
  if (!membership) throw new Refusal("NO_MEMBERSHIP");
  return membership;
}

/** An ended membership becomes active again. A suspended one stays suspended. */
function setEndDate(
  tx: Tx,
  { id, status }: Membership,
  endDate: string,
): Promise<void> {
  return updateRow(tx, "membership", id, {
    endDate,
    status: status === "expired" ? "active" : status,
  });
}

/** Adds a plan's months and sessions, and says what it did. The caller tells the member, then offers them places. */
export async function extendMembership(
  tx: Tx,
  memberId: string,
  months: PlanMonths,
): Promise<string> {
  await unerasedMember(tx, memberId);
  const membership = await findMembership(tx, memberId);
  const endDate = renewedEndDate(membership?.endDate, months, tx.today);
  if (membership) await setEndDate(tx, membership, endDate);
  else await openMemberships(tx, [{ memberId, startDate: tx.today, endDate }]);
  const plan = await chosenPlan(tx, membership?.planId);
  const total = plan.sessions?.[months] ?? 0;
  await moveSessions(
    tx,
    memberId,
    { total },
    { reason: "renewed", note: `${months} months` },
  );
  return `It now runs until ${sayDay(endDate, "full")}, with ${sayCount(total, "more session")}.`;
}

export async function adjustSessions(
  tx: Tx,
  memberId: string,
  { count, reason }: BodyOf<typeof api.adjustSessions>,
): Promise<Member> {
  const left = sessionsLeft(await existingMembership(tx, memberId));
  if (left + count < 0)
    throw new Refusal({
      code: "NO_SESSIONS",
      message: msg("membership.onlyLeft", { count: left }),
    });
  await moveSessions(
    tx,
    memberId,
    { total: count },
    { reason: "adjusted", note: reason },
  );
  await offerPlacesTo(tx, memberId);
  return readMember(tx, memberId);
}

async function setSuspended(
  tx: Tx,
  { id, memberId }: Membership,
  suspended: boolean,
): Promise<void> {
  await updateRow(tx, "membership", id, {
    status: suspended ? "suspended" : "active",
  });
  if (suspended) await withdrawFromClasses(tx, memberId);
  await recordAccountEvent(tx, memberId, suspended ? "suspended" : "resumed");
  await notify(tx, memberId, {
    type: "membership_changed",
    title: suspended
      ? "Your membership is suspended"
      : "Your membership has resumed",
    body: suspended
      ? "Your coming bookings were cancelled and refunded."
      : "You can book classes again.",
  });
}

export async function changeMembership(
  tx: Tx,
  memberId: string,
  { endDate, suspended }: BodyOf<typeof api.changeMembership>,
): Promise<Member> {
  const membership = await existingMembership(tx, memberId);
  if (endDate && endDate !== membership.endDate) {
    if (endDate < membership.startDate)
      throw invalidField("endDate", ENDS_BEFORE_START);
    await setEndDate(tx, membership, endDate);
    await recordAccountEvent(tx, memberId, "end_date_changed");
  }
  if (
    suspended !== undefined &&
    suspended !== (membership.status === "suspended")
  ) {
    await setSuspended(tx, membership, suspended);
  }
  await offerPlacesTo(tx, memberId);
  return readMember(tx, memberId);
}

export interface Correction {
  startDate?: string;
  endDate?: string;
  sessionsLeft?: number;
  planId?: string;
  suspended?: boolean;
}

/** Brings a membership in line with an imported list, through the ledger. Whatever is left out stays as it is. */
export async function correctMembership(
  tx: Tx,
  memberId: string,
  correction: Correction,
): Promise<void> {
  const membership = await existingMembership(tx, memberId);
  const left = sessionsLeft(membership);
  const total = (correction.sessionsLeft ?? left) - left;
  if (total !== 0)
    await moveSessions(
      tx,
      memberId,
      { total },
      { reason: "adjusted", note: msg("ledger.fromImport") },
    );
  const { planId, startDate } = correction;
  await updateRow(tx, "membership", membership.id, { planId, startDate });
  await changeMembership(tx, memberId, correction);
}
