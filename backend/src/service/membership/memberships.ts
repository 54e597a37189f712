// What the desk can correct in a membership. Each change is kept in the history, and the member is told.
import {
  msg,
  sessionsLeft,
  valuesBefore,
  type api,
  type BodyOf,
  type FactsOf,
  type LostPlaces,
  type Member,
  type Membership,
  type Plan,
  type Wording,
} from "@gym/contract";
import type { Tx } from "../../db/store";
import { upcomingPlaces } from "../../repository/placeCounts";
import { findMembership, setEndDates } from "../../repository/memberships";
import { updateRow } from "../../repository/rows";
import { invalidField, Refusal } from "../../utils/refusal";
import { recordAccountEvent } from "../accounts/history";
import { unerasedMember } from "../accounts/lookup";
import { readMember } from "../accounts/memberViews";
import { offerPlacesTo } from "../booking/promotion";
import { notify } from "../notices/notices";
import { moveSessions } from "./ledger";
import { lostSentences, NOTHING_LOST, takePlacesAway } from "./lostPlaces";
import { chosenPlan } from "./plans";

export async function existingMembership(
  tx: Tx,
  memberId: string,
): Promise<Membership> {
  await unerasedMember(tx, memberId);
  const membership = await findMembership(tx, memberId);
  if (!membership) throw new Refusal("NO_MEMBERSHIP");
  return membership;
}

/** Returns the sentences that tell the member of the change: none where nothing changed. So do the next two. */
export async function movePlan(
  tx: Tx,
  membership: Membership,
  plan: Plan,
): Promise<Wording[]> {
  if (plan.id === membership.planId) return [];
  await updateRow(tx, "membership", membership.id, { planId: plan.id });
  await recordAccountEvent(tx, membership.memberId, "plan_changed", {
    from: membership.plan.name,
    to: plan.name,
  });
  return [msg("membership.alert.plan", { plan: plan.name })];
}

async function moveDates(
  tx: Tx,
  membership: Membership,
  {
    startDate = membership.startDate,
    endDate = membership.endDate,
  }: Correction,
): Promise<Wording[]> {
  const { id, memberId } = membership;
  if (endDate < startDate)
    throw invalidField("endDate", msg("access.endsBeforeStart"));
  const sentences: Wording[] = [];
  if (startDate !== membership.startDate) {
    await updateRow(tx, "membership", id, { startDate });
    const change = { from: membership.startDate, to: startDate };
    await recordAccountEvent(tx, memberId, "start_date_changed", change);
    sentences.push(msg("membership.alert.startDate", change));
  }
  if (endDate !== membership.endDate) {
    await setEndDates(tx, [memberId], endDate);
    const change = { from: membership.endDate, to: endDate };
    await recordAccountEvent(tx, memberId, "end_date_changed", change);
    sentences.push(msg("membership.alert.endDate", change));
  }
  return sentences;
}

async function addSessions(
  tx: Tx,
  membership: Membership,
  count: number,
  note: Wording,
): Promise<Wording[]> {
  if (count === 0) return [];
  const left = sessionsLeft(membership);
  if (left + count < 0)
    throw new Refusal({
      code: "NO_SESSIONS",
      message: msg("membership.onlyLeft", { count: left }),
    });
  const cause = { reason: "adjusted", note } as const;
  await moveSessions(tx, membership.memberId, { total: count }, cause);
  return [
    msg(count > 0 ? "membership.alert.added" : "membership.alert.taken", {
      count: Math.abs(count),
    }),
    msg("membership.alert.left", { count: left + count }),
  ];
}

async function setSuspended(
  tx: Tx,
  { id, memberId }: Membership,
  suspended: boolean,
): Promise<LostPlaces> {
  await updateRow(tx, "membership", id, {
    status: suspended ? "suspended" : "active",
  });
  const action = suspended ? "suspended" : "resumed";
  await recordAccountEvent(tx, memberId, action);
  const lost = suspended ? await takePlacesAway(tx, memberId) : NOTHING_LOST;
  const ended = (await findMembership(tx, memberId))?.status === "expired";
  const resumed = ended ? "resumedEnded" : "resumedBody";
  await notify(tx, memberId, {
    type: "membership_changed",
    title: msg(`membership.alert.${action}`),
    body: [
      msg(`membership.alert.${suspended ? "suspendedBody" : resumed}`),
      ...lostSentences(lost),
    ],
  });
  return lost;
}

async function tellAndOffer(
  tx: Tx,
  memberId: string,
  body: Wording[],
): Promise<void> {
  if (body.length > 0)
    await notify(tx, memberId, { type: "membership_changed", body });
  await offerPlacesTo(tx, memberId);
}

export interface Correction {
  startDate?: string;
  endDate?: string;
  /** Only an import sets this. */
  sessionsLeft?: number;
  planId?: string;
  suspended?: boolean;
}

/** Whatever is left out stays as it is. */
export async function correctMembership(
  tx: Tx,
  memberId: string,
  correction: Correction,
): Promise<LostPlaces> {
  const membership = await existingMembership(tx, memberId);
  const { planId = membership.planId, suspended } = correction;
  const left = sessionsLeft(membership);
  const count = (correction.sessionsLeft ?? left) - left;
  const sentences = [
    ...(await moveDates(tx, membership, correction)),
    ...(await movePlan(tx, membership, await chosenPlan(tx, planId))),
    ...(await addSessions(tx, membership, count, msg("ledger.fromImport"))),
  ];
  const flips = suspended === (membership.status !== "suspended");
  const lost = flips
    ? await setSuspended(tx, membership, suspended)
    : NOTHING_LOST;
  await tellAndOffer(tx, memberId, sentences);
  return lost;
}

export async function countBookedAfter(
  tx: Tx,
  memberId: string,
  day: string,
): Promise<number> {
  const places = await upcomingPlaces(tx, memberId, tx.now);
  return places.filter(({ localDate }) => localDate > day).length;
}

export async function changeMembership(
  tx: Tx,
  memberId: string,
  change: BodyOf<typeof api.changeMembership>,
): Promise<{ facts: FactsOf<typeof api.changeMembership>; answer: Member }> {
  const { endDate, planId, status } = await existingMembership(tx, memberId);
  const suspended = status === "suspended";
  const before = valuesBefore({ endDate, planId, suspended }, change);
  const lost = await correctMembership(tx, memberId, change);
  const bookedPastEnd = change.endDate
    ? await countBookedAfter(tx, memberId, change.endDate)
    : 0;
  return {
    facts: { before, lost, bookedPastEnd },
    answer: await readMember(tx, memberId),
  };
}

export async function adjustSessions(
  tx: Tx,
  memberId: string,
  { count, reason }: BodyOf<typeof api.adjustSessions>,
): Promise<{ facts: FactsOf<typeof api.adjustSessions>; answer: Member }> {
  const membership = await existingMembership(tx, memberId);
  const sentences = await addSessions(tx, membership, count, reason);
  await tellAndOffer(tx, memberId, sentences);
  return {
    facts: { sessionsBefore: sessionsLeft(membership) },
    answer: await readMember(tx, memberId),
  };
}
