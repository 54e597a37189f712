// The one rule for how a place is paid for. Bookings, promotion, fixed slots and the schedule all ask it.
import {
  can,
  coverObjection,
  creditFits,
  groupedBy,
  isUnlimited,
  mondayOf,
  msg,
  rangeOn,
  sessionsLeft,
  type Credit,
  type Objection,
} from "@gym/contract";
import type { Scope } from "../../db/store";
import {
  datesCountedWeekly,
  upcomingPlaces,
} from "../../repository/placeCounts";
import {
  findHolder,
  type MembershipHolder,
} from "../../repository/memberships";
import { findRow } from "../../repository/rows";

export type Limit = "WEEKLY_LIMIT" | "UPCOMING_LIMIT";

/** Who wants a place, and the credit that they chose to pay with, if any. */
export interface Claim {
  memberId: string;
  creditId: string | null;
  /** Limits that do not bind this claim. Staff may pass both, and a fixed slot the limit on upcoming bookings. */
  waived?: readonly Limit[];
}

export type Payment =
  | { paidWith: "session" | "credit" | "plan"; objection: null }
  | { paidWith: null; objection: Objection };

/** All that decides how one member can pay, as it stood when it was read. */
export interface Payer {
  holder: MembershipHolder | undefined;
  today: string;
  /** By Monday. Empty where the plan has no weekly limit. */
  usedByWeek: Record<string, number>;
  /** Null where the gym has no limit on upcoming bookings. */
  upcoming: { held: number; limit: number } | null;
}

/** What counts against a weekly limit in each week, from the week of `day` on. */
export async function countByWeek(
  scope: Scope,
  memberId: string,
  day: string,
): Promise<Record<string, number>> {
  const dates = await datesCountedWeekly(scope, memberId, mondayOf(day));
  return Object.fromEntries(
    [...groupedBy(dates, mondayOf)].map(([monday, { length }]) => [
      monday,
      length,
    ]),
  );
}

async function readUpcoming(
  scope: Scope,
  memberId: string,
): Promise<Payer["upcoming"]> {
  const limit = scope.gym.maxUpcomingBookings;
  if (limit === null) return null;
  const places = await upcomingPlaces(scope, memberId, scope.now);
  const counted = places.filter(
    ({ source, creditId, waitedForSlot }) =>
      source !== "fixed" &&
      !(source === "waitlist" && waitedForSlot) &&
      !creditId,
  );
  return { held: counted.length, limit };
}

/** For judging classes from the week of `fromDate` on. One query, and one more for each limit that is set. */
export async function readPayer(
  scope: Scope,
  memberId: string,
  fromDate: string,
): Promise<Payer> {
  const holder = await findHolder(scope, memberId);
  return {
    holder,
    today: scope.today,
    usedByWeek: holder?.membership.plan.perWeek
      ? await countByWeek(scope, memberId, fromDate)
      : {},
    upcoming: await readUpcoming(scope, memberId),
  };
}

/** Why no class on this day can be booked, however it is paid for. */
function dayObjection({ holder, today }: Payer, day: string): Objection | null {
  if (!holder || !can(holder.role, "holdPlaces"))
    return { code: "NO_MEMBERSHIP" };
  if (!holder.active) return { code: "MEMBER_INACTIVE" };
  const { membership } = holder;
  const pause = rangeOn(membership.pauses, day);
  if (pause && membership.status !== "suspended")
    return {
      code: "MEMBERSHIP_PAUSED",
      message: msg("membership.pausedFor", { range: pause }),
    };
  return coverObjection(membership, { fromDate: day, toDate: day }, today);
}

function limitObjection(
  { holder, usedByWeek, upcoming }: Payer,
  day: string,
  waived: readonly Limit[],
): Objection | null {
  const perWeek = holder?.membership.plan.perWeek;
  if (
    perWeek &&
    (usedByWeek[mondayOf(day)] ?? 0) >= perWeek &&
    !waived.includes("WEEKLY_LIMIT")
  )
    return {
      code: "WEEKLY_LIMIT",
      message: msg("membership.weeklyLimit", { count: perWeek }),
    };
  if (
    upcoming &&
    upcoming.held >= upcoming.limit &&
    !waived.includes("UPCOMING_LIMIT")
  )
    return {
      code: "UPCOMING_LIMIT",
      message: msg("membership.upcomingLimit", { count: upcoming.limit }),
    };
  return null;
}

const refused = (objection: Objection): Payment => ({
  paidWith: null,
  objection,
});

interface Means {
  /** One of the payer's own. Neither limit binds a place that a credit pays for. */
  credit?: Pick<Credit, "status" | "validFrom" | "expiresOn">;
  waived?: readonly Limit[];
}

/** How a place on this day would be paid for, or why it cannot be. It reads nothing, so it can judge many classes. */
export function paymentFor(
  payer: Payer,
  classDate: string,
  { credit, waived = [] }: Means = {},
): Payment {
  const uncovered = dayObjection(payer, classDate);
  if (uncovered) return refused(uncovered);
  if (credit)
    return creditFits(credit, classDate)
      ? { paidWith: "credit", objection: null }
      : refused({ code: "CREDIT_NOT_VALID" });

  const membership = payer.holder?.membership ?? null;
  const paidWith = isUnlimited(membership) ? "plan" : "session";
  if (paidWith === "session" && sessionsLeft(membership) <= 0)
    return refused({ code: "NO_SESSIONS" });
  const overLimit = limitObjection(payer, classDate, waived);
  return overLimit ? refused(overLimit) : { paidWith, objection: null };
}

/** The same, for one claim. */
export async function judgeClaim(
  scope: Scope,
  { memberId, creditId, waived }: Claim,
  classDate: string,
): Promise<Payment> {
  const payer = await readPayer(scope, memberId, classDate);
  if (!creditId) return paymentFor(payer, classDate, { waived });
  const credit = await findRow(scope, "makeupCredit", creditId);
  return credit?.memberId === memberId
    ? paymentFor(payer, classDate, { credit })
    : refused(dayObjection(payer, classDate) ?? { code: "NOT_FOUND" });
}
