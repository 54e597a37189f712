// Telling regulars what their fixed slots got.
import { msg, type NoticeType, type Wording } from "@gym/contract";
import type { Tx } from "../../db/store";
import { alertEachOnce, digestOf, type News } from "./alerts";
import type { SlotOutcome } from "./enrolment";

export type SlotNews = News & Pick<SlotOutcome, "outcome">;

function sentenceOf({ outcome, gymClass, why = "" }: SlotOutcome): Wording {
  if (outcome === "enrolled") return msg("planning.alert.booked", { gymClass });
  if (outcome === "unmatched")
    return msg("planning.alert.noClass", { gymClass });
  return outcome === "waitlisted"
    ? msg("planning.alert.waitlisted", { gymClass, why })
    : msg("planning.alert.noPlace", { gymClass, why });
}

export function slotNewsOf(outcomes: SlotOutcome[]): SlotNews[] {
  return outcomes
    .filter(({ expected }) => !expected)
    .map((each) => ({
      memberId: each.slot.memberId,
      says: sentenceOf(each),
      sessionId: each.gymClass.id,
      outcome: each.outcome,
    }));
}

function typeOf(missed: SlotNews[]): NoticeType {
  if (missed.length === 0) return "fixed_slots_booked";
  return missed.every(({ outcome }) => outcome === "waitlisted")
    ? "waitlisted_at_publish"
    : "fixed_slot_missed";
}

/** One alert for each member. It leads with the slots that got no place, and counts those that did. */
export async function tellRegulars(
  tx: Tx,
  outcomes: SlotOutcome[],
  sayBooked: (count: number) => Wording,
): Promise<void> {
  await alertEachOnce(tx, slotNewsOf(outcomes), (theirs) => {
    const missed = theirs.filter(({ outcome }) => outcome !== "enrolled");
    const booked = theirs.length - missed.length;
    const digest = digestOf(missed);
    return {
      ...digest,
      type: typeOf(missed),
      body: booked > 0 ? [digest.body, sayBooked(booked)] : digest.body,
    };
  });
}
