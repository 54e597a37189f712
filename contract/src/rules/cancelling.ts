import { MINUTE_MS } from "./days";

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
