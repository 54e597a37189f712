import {
  isUnlimited,
  mondayOf,
  rangeOn,
  PLAN_MONTHS,
  sayDay,
  sessionsLeft,
  t,
  type Balance,
  type Membership,
  type Plan,
  type PlanMonths,
} from "@gym/contract";
import { joined } from "../../../utils/phrases";

export function monthOptions(): [PlanMonths, string][] {
  return PLAN_MONTHS.map((count) => [count, t("common.months", { count })]);
}

/** "Unlimited" or "14 sessions left". */
export function sayLeft(membership: Membership | null): string {
  return isUnlimited(membership)
    ? t("membership.unlimited")
    : t("membership.left", { count: sessionsLeft(membership) });
}

export function hasEnded(
  membership: Membership | null,
  today: string,
): boolean {
  return !!membership && membership.endDate < today;
}

/** The figure under Remaining. An unlimited plan gives nothing once it has ended. */
export function remainingFigure(
  membership: Membership | null,
  today: string,
): number | string {
  if (!isUnlimited(membership)) return sessionsLeft(membership);
  return hasEnded(membership, today) ? 0 : "∞";
}

/** "1 of 2 this week", for the week of `day`. Nothing on a plan with no weekly limit, or for a week or a membership that is over. */
export function sayWeekUse(
  { membership, usedByWeek }: Pick<Balance, "membership" | "usedByWeek">,
  today: string,
  day = today,
): string | undefined {
  const limit = membership?.plan.perWeek;
  const monday = mondayOf(day);
  if (!limit || monday < mondayOf(today) || hasEnded(membership, today))
    return undefined;
  return t(monday <= today ? "membership.thisWeek" : "membership.thatWeek", {
    used: usedByWeek[monday] ?? 0,
    limit,
  });
}

/** What a member can still book in the week of `day`: "Unlimited", "1 of 2 this week" or "14 sessions left". Nothing once the membership has ended. */
export function sayAllowance(
  balance: Pick<Balance, "membership" | "usedByWeek">,
  today: string,
  day = today,
): string | undefined {
  if (hasEnded(balance.membership, today)) return undefined;
  const weekUse = sayWeekUse(balance, today, day);
  return weekUse && isUnlimited(balance.membership)
    ? weekUse
    : joined(weekUse, sayLeft(balance.membership));
}

/** The year is left out only where it is this year. */
function sayDate(day: string, today: string): string {
  return sayDay(
    day,
    day.slice(0, 4) === today.slice(0, 4) ? "dayMonth" : "full",
  );
}

export function sayMembership(
  membership: Membership | null,
  today: string,
): string {
  if (!membership) return t("membership.none");
  const end = sayDate(membership.endDate, today);
  if (membership.status === "suspended")
    return t("membership.suspendedUntil", { end });
  if (hasEnded(membership, today)) return t("membership.endedOn", { end });
  const pause = rangeOn(membership.pauses, today);
  if (pause)
    return t("membership.pausedUntil", { end: sayDate(pause.toDate, today) });
  const start = sayDate(membership.startDate, today);
  return membership.startDate > today
    ? t("membership.fromUntil", { start, end })
    : t("membership.activeUntil", { end });
}

export function sayPlanTerms({ sessions, perWeek }: Plan): string {
  return joined(
    sessions
      ? t("plan.terms", {
          three: sessions[3],
          six: sessions[6],
          twelve: sessions[12],
        })
      : t("membership.unlimited"),
    perWeek !== null && t("plan.aWeek", { count: perWeek }),
  );
}
