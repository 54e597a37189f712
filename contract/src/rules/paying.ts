import type { Credit } from "../api/balance";
import type { Membership } from "../api/members";
import type { Objection } from "../refusals";
import {
  laterDay,
  MINUTE_MS,
  monthEnd,
  plusMonths,
  type DayRange,
} from "./days";
import { sayDay } from "./wording";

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
      message: `The membership starts on ${sayDay(membership.startDate)}`,
    };
  }
  if (toDate > membership.endDate) {
    return {
      code: "OUTSIDE_MEMBERSHIP",
      message: `The membership ends on ${sayDay(membership.endDate)}. Later dates need a renewal`,
    };
  }
  return null;
}

type CreditTerms = Pick<Credit, "status" | "validFrom" | "expiresOn">;

export function creditFits(credit: CreditTerms, classDate: string): boolean {
  return (
    credit.status === "available" &&
    credit.validFrom <= classDate &&
    classDate <= credit.expiresOn
  );
}

/** Of the credits that can pay for a class, the one that expires first. */
export function bestCredit<T extends CreditTerms>(
  credits: T[],
  classDate: string,
): T | undefined {
  return credits
    .filter((credit) => creditFits(credit, classDate))
    .sort((a, b) => a.expiresOn.localeCompare(b.expiresOn))[0];
}

export function lateCreditExpiry(missedDate: string): string {
  return monthEnd(plusMonths(missedDate, 1));
}

/** A cancel exactly at the cutoff is still early. */
export function isLateCancel(
  startsAt: string,
  nowMs: number,
  cutoffMinutes: number,
): boolean {
  return Date.parse(startsAt) - nowMs < cutoffMinutes * MINUTE_MS;
}

/** What a member's own cancel gives back. */
export function cancelOutcome(
  paidWith: "session" | "credit",
  late: boolean,
): "session" | "same_credit" | "new_credit" {
  if (paidWith === "credit") return "same_credit";
  return late ? "new_credit" : "session";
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
