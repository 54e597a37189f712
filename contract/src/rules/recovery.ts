import { z } from "zod";
import { type Membership } from "../api/memberships";
import type {} from "../api/requests";
import { fieldObjection, type Objection } from "../refusals";
import { daysApart, rangesOverlap, type DayRange } from "./days";
import { coverObjection } from "./paying";

export const MAX_RECOVERY_DAYS = 31;
const MAX_PENDING_RECOVERIES = 3;
export const MAX_NOTE_LENGTH = 500;

/** How far back staff see a member's record when they decide. */
export const MISSES_COUNTED_DAYS = 30;
export const GRANTS_COUNTED_DAYS = 90;

/** The only changes of state that a request can make. */
export const REQUEST_MOVES: Record<RequestStatus, readonly RequestStatus[]> = {
  pending: ["approved", "rejected", "withdrawn", "expired"],
  approved: ["revoked"],
  rejected: [],
  withdrawn: [],
  expired: [],
  revoked: [],
};

/** Why a recovery cannot be granted for these days, if it cannot. */
export function grantObjection(
  range: DayRange,
  membership: Membership | null,
  today: string,
): Objection | null {
  if (range.fromDate < today)
    return fieldObjection("fromDate", "Start today or later");
  if (range.toDate < range.fromDate) {
    return fieldObjection(
      "toDate",
      "The last day cannot come before the first",
    );
  }
  if (daysApart(range.fromDate, range.toDate) >= MAX_RECOVERY_DAYS) {
    return fieldObjection("toDate", `Choose at most ${MAX_RECOVERY_DAYS} days`);
  }
  return coverObjection(membership, range, today);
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

export const requestStatus = z.enum([
  "pending",
  "approved",
  "rejected",
  "withdrawn",
  "expired",
  "revoked",
]);
export type RequestStatus = z.infer<typeof requestStatus>;
