import {
  daysApart,
  msg,
  plusDays,
  rangeOn,
  rangesOverlap,
  stillUsable,
  type api,
  type BodyOf,
  type DayRange,
  type Membership,
  type Pause,
  type PauseFacts,
} from "@gym/contract";
import { flagOf } from "../../db/columns";
import type { Scope, Tx } from "../../db/store";
import type { Row } from "../../db/tables";
import { pausesOfMember } from "../../repository/extensions";
import {
  deleteRow,
  findRow,
  insertRow,
  newId,
  updateRow,
} from "../../repository/rows";
import { found, invalidField, Refusal } from "../../utils/refusal";
import { recordAccountEvent } from "../accounts/history";
import { offerPlacesTo } from "../booking/promotion";
import { notify } from "../notices/notices";
import { listCredits } from "../requests/credits";
import { digestOf } from "../schedule/alerts";
import type { SlotOutcome } from "../schedule/enrolment";
import { slotNewsOf } from "../schedule/slotAlerts";
import { extendTerms, takeBackExtensions } from "./extensions";
import { enrolInFreedDays } from "./freedDays";
import { lostSentences, NOTHING_LOST, takePlacesAway } from "./lostPlaces";
import { countBookedAfter, existingMembership } from "./memberships";

const MAX_PAUSE_DAYS = 366;

const pauseOf = (row: Row<"pause">): Pause => ({
  ...row,
  extend: row.extend === 1,
});

export async function listPauses(
  scope: Scope,
  memberId: string,
): Promise<Pause[]> {
  found(await findRow(scope, "member", memberId));
  return (await pausesOfMember(scope, memberId)).map(pauseOf);
}

function refuseBadDays({ pauses }: Membership, pause: Pause): void {
  if (pause.toDate < pause.fromDate)
    throw invalidField("toDate", msg("pause.endsBeforeStart"));
  if (daysApart(pause.fromDate, pause.toDate) >= MAX_PAUSE_DAYS)
    throw invalidField("toDate", msg("pause.tooLong", { max: MAX_PAUSE_DAYS }));
  const other = pauses.find(
    (each) => each.id !== pause.id && rangesOverlap(each, pause),
  );
  if (other)
    throw new Refusal({
      code: "PAUSE_OVERLAPS",
      message: msg("pause.overlaps", { range: other }),
    });
}

const daysOf = (pause: Pause | null): DayRange | null =>
  pause && { fromDate: pause.fromDate, toDate: pause.toDate };

const inHistory = (pause: Pause | null): string | null =>
  pause && `${pause.fromDate}/${pause.toDate}`;

async function recordAndTell(
  tx: Tx,
  memberId: string,
  [before, after]: [Pause | null, Pause | null],
  { endDateBefore, endDate, lost }: PauseFacts,
  slots: SlotOutcome[],
): Promise<void> {
  const edit = after ? "pause_changed" : "pause_removed";
  await recordAccountEvent(tx, memberId, before ? edit : "paused", {
    from: inHistory(before),
    to: inHistory(after),
  });
  const moved = endDate !== endDateBefore;
  if (moved)
    await recordAccountEvent(
      tx,
      memberId,
      endDate > endDateBefore ? "extended" : "extension_taken_back",
      { from: endDateBefore, to: endDate },
    );
  const news = digestOf(slotNewsOf(slots));
  await notify(tx, memberId, {
    detail: news.detail,
    type: "membership_changed",
    title: msg(before ? "pause.alert.changed" : "pause.alert.added"),
    body: [
      after && after.toDate >= tx.today
        ? msg("pause.alert.days", { range: after })
        : msg("pause.alert.removed"),
      ...lostSentences(lost),
      ...(moved ? [msg("membership.endDateNow", { day: endDate })] : []),
      news.body,
    ],
  });
}

/** Does all that follows when a pause is added, changed or deleted. Its row is already stored. */
async function followPause(
  tx: Tx,
  { memberId, endDate: endDateBefore }: Membership,
  before: Pause | null,
  after: Pause | null,
): Promise<PauseFacts> {
  if (before) await takeBackExtensions(tx, before.id);
  if (after?.extend)
    await extendTerms(tx, [await existingMembership(tx, memberId)], after);
  const { endDate } = await existingMembership(tx, memberId);
  const lost = after ? await takePlacesAway(tx, memberId, after) : NOTHING_LOST;
  const slots = before ? await enrolInFreedDays(tx, before, after) : [];
  const credits = stillUsable(await listCredits(tx, memberId), tx.today);
  const facts = {
    daysBefore: daysOf(before),
    days: daysOf(after),
    endDateBefore,
    endDate,
    lost,
    creditsEnding: credits.filter(
      ({ expiresOn }) => after && rangeOn([after], expiresOn),
    ).length,
    slotsBooked: slots.filter(({ outcome }) => outcome === "enrolled").length,
    bookedPastEnd:
      endDate < endDateBefore
        ? await countBookedAfter(tx, memberId, endDate)
        : 0,
  };
  if (before?.toDate !== after?.toDate)
    await recordAndTell(tx, memberId, [before, after], facts, slots);
  await offerPlacesTo(tx, memberId);
  return facts;
}

export async function addPause(
  tx: Tx,
  memberId: string,
  input: BodyOf<typeof api.addPause>,
): Promise<{ facts: PauseFacts; answer: Pause }> {
  const membership = await existingMembership(tx, memberId);
  const pause = { id: newId(), memberId, ...input };
  const { fromDate } = pause;
  if (fromDate < tx.today)
    throw invalidField("fromDate", msg("pause.startsInPast"));
  refuseBadDays(membership, pause);
  const { startDate, endDate } = membership;
  if (fromDate < startDate || fromDate > endDate)
    throw new Refusal({
      code: "OUTSIDE_MEMBERSHIP",
      message: msg("pause.outside", { from: startDate, to: endDate }),
    });
  await insertRow(tx, "pause", { ...pause, extend: flagOf(pause.extend) });
  return {
    facts: await followPause(tx, membership, null, pause),
    answer: pause,
  };
}

async function unendedPause(tx: Tx, id: string): Promise<Pause> {
  const pause = pauseOf(found(await findRow(tx, "pause", id)));
  if (pause.toDate < tx.today) throw new Refusal("PAUSE_OVER");
  return pause;
}

/** Days that have passed were used, so the earliest last day is yesterday. */
export async function changePause(
  tx: Tx,
  id: string,
  toDate: string,
): Promise<{ facts: PauseFacts; answer: Pause }> {
  const before = await unendedPause(tx, id);
  const membership = await existingMembership(tx, before.memberId);
  const after = { ...before, toDate };
  refuseBadDays(membership, after);
  if (toDate < plusDays(tx.today, -1))
    throw invalidField("toDate", msg("pause.endsInPast"));
  await updateRow(tx, "pause", id, { toDate });
  return {
    facts: await followPause(tx, membership, before, after),
    answer: after,
  };
}

export async function deletePause(tx: Tx, id: string): Promise<PauseFacts> {
  const pause = await unendedPause(tx, id);
  if (pause.fromDate < tx.today)
    return (await changePause(tx, id, plusDays(tx.today, -1))).facts;
  const membership = await existingMembership(tx, pause.memberId);
  await deleteRow(tx, "pause", id);
  return followPause(tx, membership, pause, null);
}
