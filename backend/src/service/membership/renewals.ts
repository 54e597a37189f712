import {
  msg,
  renewedEndDate,
  sessionsLeft,
  type Member,
  type PlanMonths,
  type RenewalFacts,
  type RenewalRequest,
  type RenewalTerms,
  type Wording,
} from "@gym/contract";
import type { Tx } from "../../db/store";
import { upcomingPlaces } from "../../repository/placeCounts";
import { findMembership, setEndDates } from "../../repository/memberships";
import type { RequestRow } from "../../repository/requests";
import { Refusal } from "../../utils/refusal";
import { recordAccountEvent } from "../accounts/history";
import { unerasedMember } from "../accounts/lookup";
import { readMember } from "../accounts/memberViews";
import { offerPlacesTo } from "../booking/promotion";
import { notify } from "../notices/notices";
import { moveRequest, openRequest } from "../requests/requestStates";
import { readRequest } from "../requests/requestViews";
import { pendingRenewal } from "./balance";
import { moveSessions, openMemberships } from "./ledger";
import { movePlan } from "./memberships";
import { chosenPlan } from "./plans";

export async function askForRenewal(
  tx: Tx,
  memberId: string,
  months: PlanMonths,
): Promise<RenewalRequest> {
  if (await pendingRenewal(tx, memberId)) throw new Refusal("RENEWAL_PENDING");
  const { id } = await openRequest(tx, { kind: "renewal", memberId, months });
  return readRequest<"renewal">(tx, id);
}

type Extended = Omit<RenewalFacts, "askedMonths" | "placesTaken">;

/** Adds the months and the sessions. A member with no membership gets one from today. */
async function extend(
  tx: Tx,
  memberId: string,
  { months, planId, sessions }: RenewalTerms,
): Promise<Extended & { planSentences: Wording[] }> {
  const { active } = await unerasedMember(tx, memberId);
  const before = (await findMembership(tx, memberId)) ?? null;
  const plan = await chosenPlan(tx, planId ?? before?.planId);
  const endDate = renewedEndDate(before?.endDate, months, tx.today);
  if (before) await setEndDates(tx, [memberId], endDate);
  else
    await openMemberships(tx, [
      { memberId, startDate: tx.today, endDate, planId: plan.id },
    ]);
  await recordAccountEvent(tx, memberId, "renewed", {
    from: before?.endDate,
    to: endDate,
  });
  const total = sessions ?? plan.sessions?.[months] ?? 0;
  const note = msg("common.months", { count: months });
  await moveSessions(tx, memberId, { total }, { reason: "renewed", note });
  return {
    months,
    planName: plan.name,
    unlimited: !plan.sessions,
    endDateBefore: before && before.endDate >= tx.today ? before.endDate : null,
    endDate,
    sessionsBefore: sessionsLeft(before),
    sessionsAdded: total,
    suspended: before?.status === "suspended",
    deactivated: !active,
    planSentences: before ? await movePlan(tx, before, plan) : [],
  };
}

async function renew(
  tx: Tx,
  memberId: string,
  terms: RenewalTerms,
  request: RequestRow | undefined,
): Promise<RenewalFacts> {
  const { planSentences, ...renewal } = await extend(tx, memberId, terms);
  const { months, endDate: day, sessionsAdded: count, suspended } = renewal;
  const askedMonths = request?.months ?? null;
  await notify(tx, memberId, {
    type: "renewal_decided",
    title: suspended ? msg("renewal.alert.suspendedTitle") : undefined,
    body: [
      askedMonths && askedMonths !== months
        ? msg("renewal.alert.otherMonths", { asked: askedMonths, months })
        : "",
      count > 0
        ? msg("renewal.alert.withSessions", { day, count })
        : msg("renewal.alert.until", { day }),
      ...planSentences,
      suspended ? msg("renewal.alert.suspended") : "",
    ].filter(Boolean),
    requestId: request?.id,
  });
  const held = async (): Promise<number> =>
    (await upcomingPlaces(tx, memberId, tx.now)).length;
  const heldBefore = await held();
  await offerPlacesTo(tx, memberId);
  return { ...renewal, askedMonths, placesTaken: (await held()) - heldBefore };
}

/** The months are those that were asked for, unless staff chose others. */
export async function approveRenewal(
  tx: Tx,
  request: RequestRow,
  { reason, ...terms }: Partial<RenewalTerms> & { reason?: Wording },
): Promise<RenewalFacts> {
  const months = terms.months ?? request.months;
  if (!months) throw new Refusal("NOT_FOUND");
  await moveRequest(tx, request, "approved", reason, { grantedMonths: months });
  return renew(tx, request.memberId, { ...terms, months }, request);
}

/** Closes the member's own request, so that it cannot be approved on top. */
export async function renewAtDesk(
  tx: Tx,
  memberId: string,
  terms: RenewalTerms,
): Promise<{ facts: RenewalFacts; answer: Member }> {
  const request = await pendingRenewal(tx, memberId);
  const reason = msg("renewal.atDesk", { months: terms.months });
  const facts = request
    ? await approveRenewal(tx, request, { ...terms, reason })
    : await renew(tx, memberId, terms, undefined);
  return { facts, answer: await readMember(tx, memberId) };
}
