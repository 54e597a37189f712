import {
  say,
  t,
  type CancelFacts,
  type Membership,
  type PaidWith,
} from "@gym/contract";
import { sayUseBy } from "../recovery/phrases";

export function sayWouldPay(paysWith: PaidWith | null): string {
  return t(`booking.wouldPay.${paysWith ?? "nothing"}`);
}

/** What giving up a place gives back, in sentences. */
export function sayCancelTerms(
  { timing, refund, credit, cutoffMinutes: cutoff }: CancelFacts,
  membership: Membership | null | undefined,
): string {
  const outcome =
    refund !== "none"
      ? t(`booking.cancel.${refund}`, { cutoff })
      : timing === "late"
        ? [t("booking.cancel.late", { cutoff }), t("booking.cancel.latePlan")]
        : t("booking.refunded.plan");
  return say([
    timing === "excused" ? t("booking.cancel.excused") : "",
    outcome,
    credit ? `${sayUseBy(credit.expiresOn, membership)}.` : "",
  ]);
}
