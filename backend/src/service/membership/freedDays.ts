import { rangeOn, type Pause } from "@gym/contract";
import type { Tx } from "../../db/store";
import { findRegulars } from "../../repository/fixedSlots";
import { classesGivenUp } from "../../repository/placeCounts";
import { enrolInPublishedWeeks, type SlotOutcome } from "../schedule/enrolment";

/** Books a member's fixed slots in the days that a pause no longer covers, but not in a class that they had cancelled themselves. */
export async function enrolInFreedDays(
  tx: Tx,
  before: Pause,
  after: Pause | null,
): Promise<SlotOutcome[]> {
  const { memberId } = before;
  const slots = (await findRegulars(tx)).filter(
    (slot) => slot.memberId === memberId,
  );
  const givenUp = await classesGivenUp(tx, memberId, tx.now);
  return enrolInPublishedWeeks(
    tx,
    before,
    slots,
    (_slot, { id, localDate, startsAt }) =>
      startsAt > tx.now &&
      !!rangeOn([before], localDate) &&
      (!after || localDate > after.toDate) &&
      !givenUp.includes(id),
  );
}
