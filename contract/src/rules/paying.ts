import { type Membership } from "../api/memberships";
import type { Objection } from "../refusals";
import { laterDay, plusMonths, type DayRange } from "./days";
import { msg } from "../messages/message";

type Term = Pick<Membership, "startDate" | "endDate" | "status">;

/** Why a membership does not cover these days, if it does not. */
export function coverObjection(
  membership: Term | null,
  { fromDate, toDate }: DayRange,
  today: string,
): Objection | null {
  if (!membership) return { code: "NO_MEMBERSHIP" };
  if (membership.status === "suspended")
    return { code: "MEMBERSHIP_SUSPENDED" };
  if (membership.endDate < today) return { code: "MEMBERSHIP_ENDED" };
  if (fromDate < membership.startDate) {
    return {
      code: "OUTSIDE_MEMBERSHIP",
      message: msg("membership.startsOn", { day: membership.startDate }),
    };
  }
  if (toDate > membership.endDate) {
    return {
      code: "OUTSIDE_MEMBERSHIP",
      message: msg("membership.endsOn", { day: membership.endDate }),
    };
  }
  return null;
}

/** A renewal counts from the end date, or from today once that has passed. */
export function renewedEndDate(
  endDate: string | undefined,
  months: number,
  today: string,
): string {
  return plusMonths(laterDay(endDate ?? today, today), months);
}

export function sessionsLeft(
  membership: Pick<Membership, "sessionsTotal" | "sessionsUsed"> | null,
): number {
  return membership ? membership.sessionsTotal - membership.sessionsUsed : 0;
}

export function isUnlimited(
  membership: Pick<Membership, "plan"> | null,
): boolean {
  return membership?.plan.sessions === null;
}

/** A member is warned when this many sessions are left, and when this many days are. */
export const LOW_SESSIONS = 2;
export const ENDING_WARNING_DAYS = 14;
