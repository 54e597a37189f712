import { type Membership } from "../api/memberships";
import { msg } from "../messages/message";
import { fieldObjection, type Objection } from "../refusals";
import { lastDayPastClosures } from "./credits";
import {
  daysApart,
  laterDay,
  plusDays,
  rangesOverlap,
  type DayRange,
} from "./days";
import { coverObjection } from "./paying";

export const MAX_RECOVERY_DAYS = 31;
const MAX_PENDING_RECOVERIES = 3;
export const MAX_NOTE_LENGTH = 500;

/** How far back staff see a member's record when they decide. */
export const MISSES_COUNTED_DAYS = 30;
export const GRANTS_COUNTED_DAYS = 90;

export const REQUEST_STATUSES = [
  "pending",
  "approved",
  "rejected",
  "withdrawn",
  "expired",
  "revoked",
] as const;
export type RequestStatus = (typeof REQUEST_STATUSES)[number];

/** The only changes of state that a request can make. */
export const REQUEST_MOVES: Record<RequestStatus, readonly RequestStatus[]> = {
  pending: ["approved", "rejected", "withdrawn", "expired"],
  approved: ["revoked"],
  rejected: [],
  withdrawn: [],
  expired: [],
  revoked: [],
};

/**
 * The days that approving a request grants, unless staff choose others: as many as it has open days left.
 * Closures then extend them, like any make-up's, to the day on which the request would have expired.
 */
export function daysStillOwed(
  asked: DayRange,
  closures: DayRange[],
  today: string,
): DayRange {
  const fromDate = laterDay(asked.fromDate, today);
  const lastDay = lastDayPastClosures(asked, closures);
  let toDate = fromDate;
  while (lastDayPastClosures({ fromDate, toDate }, closures) < lastDay)
    toDate = plusDays(toDate, 1);
  return { fromDate, toDate };
}

/** Why a recovery cannot be granted for these days, if it cannot. */
export function grantObjection(
  range: DayRange,
  membership: Membership | null,
  today: string,
): Objection | null {
  if (range.fromDate < today)
    return fieldObjection("fromDate", msg("recovery.startToday"));
  if (range.toDate < range.fromDate) {
    return fieldObjection("toDate", msg("recovery.endsBeforeStart"));
  }
  if (daysApart(range.fromDate, range.toDate) >= MAX_RECOVERY_DAYS) {
    return fieldObjection(
      "toDate",
      msg("recovery.tooManyDays", { max: MAX_RECOVERY_DAYS }),
    );
  }
  const pause = membership?.pauses.find(
    ({ fromDate, toDate }) =>
      fromDate <= range.fromDate && range.toDate <= toDate,
  );
  if (!pause) return coverObjection(membership, range, today);
  return {
    code: "MEMBERSHIP_PAUSED",
    message: msg("membership.pausedFor", { range: pause }),
  };
}

/** Why a member cannot ask for these days, if they cannot. */
export function askObjection(
  range: DayRange,
  membership: Membership | null,
  pending: DayRange[],
  today: string,
): Objection | null {
  const objection = grantObjection(range, membership, today);
  if (objection) return objection;
  if (pending.length >= MAX_PENDING_RECOVERIES)
    return { code: "TOO_MANY_PENDING" };
  return pending.some((other) => rangesOverlap(range, other))
    ? { code: "RANGE_OVERLAPS" }
    : null;
}
