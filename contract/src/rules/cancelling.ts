import { msg } from "../messages/message";
import type { Message } from "../messages/types";
import { MINUTE_MS } from "./days";

/** A cancel exactly at the cutoff is still early. */
export function isLateCancel(
  startsAt: string,
  nowMs: number,
  cutoffMinutes: number,
): boolean {
  return Date.parse(startsAt) - nowMs < cutoffMinutes * MINUTE_MS;
}

export type PaidWith = "session" | "credit" | "plan";
export type Refund = "session" | "same_credit" | "new_credit" | "none";

/** How a cancel is treated: refunded in full, as a late cancel, or with nothing given back. */
export type CancelTerms = "refunded" | "late" | "forfeited";

/** What a cancel gives back. A plan spent nothing, so it gets nothing. */
export function cancelOutcome(paidWith: PaidWith, terms: CancelTerms): Refund {
  if (terms === "forfeited" || paidWith === "plan") return "none";
  if (paidWith === "credit") return "same_credit";
  return terms === "late" ? "new_credit" : "session";
}

/** After the gym's waitlist cutoff, if it has one, a free place is offered to all who wait and given to none. */
export function pastWaitlistCutoff(
  startsAt: string,
  nowMs: number,
  cutoffMinutes: number | null,
): boolean {
  return cutoffMinutes !== null && isLateCancel(startsAt, nowMs, cutoffMinutes);
}

/** Until when someone who waits can be given a place, and charged for it. */
export function waitlistTerms(
  cutoffMinutes: number | null,
  pastCutoff: boolean,
): Message {
  if (pastCutoff) return msg("booking.waitlistTermsLate");
  return cutoffMinutes
    ? msg("booking.waitlistTermsCutoff", { cutoff: cutoffMinutes })
    : msg("booking.waitlistTerms");
}
