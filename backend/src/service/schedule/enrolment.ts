// Giving fixed slots their places in a published week.
import {
  groupedBy,
  indexedBy,
  inLocale,
  mondayOf,
  msg,
  objectionWording,
  plusDays,
  rangeOn,
  say,
  weekdayOf,
  weekRange,
  type DayRange,
  type Enrolment,
  type Regular,
  type Week,
  type Wording,
} from "@gym/contract";
import type { Scope, Tx } from "../../db/store";
import { holdsPlace } from "../../repository/bookings";
import { classRowsOfWeek, type ClassRow } from "../../repository/classes";
import type { SlotPlace, SlotRow } from "../../repository/fixedSlots";
import {
  closuresWithin,
  templateClasses,
  weeksStarting,
} from "../../repository/planning";
import { findWaiting } from "../../repository/waitlists";
import { joinQueue, takePlace } from "../booking/places";
import { judgeClaim, type Claim } from "../membership/paying";

export const slotKey = ({ classTypeId, weekday, time }: SlotPlace): string =>
  `${classTypeId} ${weekday} ${time}`;

const presentKey = ({ classTypeId, localDate, localTime }: ClassRow): string =>
  slotKey({ classTypeId, weekday: weekdayOf(localDate), time: localTime });

/** Where a class was planned, before any move of that one class. */
export const plannedKey = (row: ClassRow): string =>
  presentKey({
    ...row,
    localDate: row.movedFromDate ?? row.localDate,
    localTime: row.movedFromTime ?? row.localTime,
  });

/** What a slot got in one week. */
export interface SlotOutcome extends Pick<Enrolment, "outcome"> {
  slot: Regular;
  /** The class, or where it would have been. */
  gymClass: Pick<ClassRow, "name" | "localDate" | "localTime"> & {
    id?: string;
  };
  why?: Wording;
  /** The member knows already: the gym is closed, they have paused, or they are in the class. */
  expected?: boolean;
}

export function enrolmentOf(
  { locale }: Scope,
  { slot, outcome, why }: SlotOutcome,
): Enrolment & { slotId: string } {
  return {
    ...slot,
    slotId: slot.id,
    outcome,
    why: why ? inLocale(locale, () => say(why)) : null,
  };
}

/** A waitlist would not help with these, since only staff or another week can lift them. */
const SKIPS = ["MEMBERSHIP_SUSPENDED", "MEMBERSHIP_PAUSED", "WEEKLY_LIMIT"];

const claimOf = ({ memberId }: Regular): Claim => ({
  memberId,
  creditId: null,
  waived: ["UPCOMING_LIMIT"],
});

async function alreadyIn(
  tx: Tx,
  memberId: string,
  classes: ClassRow[],
): Promise<boolean> {
  for (const { id } of classes)
    if (
      (await holdsPlace(tx, memberId, id)) ||
      (await findWaiting(tx, memberId, id))
    )
      return true;
  return false;
}

/** Where twin classes run at one time, a slot takes the first that is on and has room. */
async function enrol(
  tx: Tx,
  slot: Regular,
  matches: [ClassRow, ...ClassRow[]],
): Promise<SlotOutcome> {
  const running = matches.filter(({ status }) => status !== "cancelled");
  const gymClass =
    running.find(({ freePlaces }) => freePlaces > 0) ??
    running[0] ??
    matches[0];
  const skipped = (why: Wording, expected = false): SlotOutcome => ({
    slot,
    gymClass,
    outcome: "skipped",
    why,
    expected,
  });
  if (gymClass.closureId) return skipped(msg("refusal.GYM_CLOSED"), true);
  if (await alreadyIn(tx, slot.memberId, running))
    return skipped(msg("planning.slot.alreadyIn"), true);

  const claim = claimOf(slot);
  const { paidWith, objection } = await judgeClaim(
    tx,
    claim,
    gymClass.localDate,
  );
  if (objection && SKIPS.includes(objection.code))
    return skipped(
      objectionWording(objection),
      objection.code === "MEMBERSHIP_PAUSED",
    );
  if (running.length === 0) return skipped(msg("planning.slot.cancelled"));
  if (gymClass.startsAt <= tx.now) return skipped(msg("refusal.CLASS_STARTED"));
  if (paidWith && gymClass.freePlaces > 0) {
    await takePlace(tx, { ...claim, paidWith }, gymClass, "fixed");
    gymClass.freePlaces -= 1;
    return { slot, gymClass, outcome: "enrolled" };
  }
  await joinQueue(tx, claim, gymClass.id);
  const why = objectionWording(objection ?? { code: "CLASS_FULL" });
  return { slot, gymClass, outcome: "waitlisted", why };
}

async function withoutClass(
  tx: Tx,
  slot: Regular,
  week: Week,
  closures: DayRange[],
): Promise<SlotOutcome> {
  const localDate = plusDays(week.startDate, slot.weekday - 1);
  const gymClass = { name: slot.name, localDate, localTime: slot.time };
  if (rangeOn(closures, localDate)) {
    const why = msg("refusal.GYM_CLOSED");
    return { slot, gymClass, outcome: "skipped", why, expected: true };
  }
  const { objection } = await judgeClaim(tx, claimOf(slot), localDate);
  const expected = objection?.code === "MEMBERSHIP_PAUSED";
  if (localDate < tx.today) {
    const why = msg("planning.slot.dayGone");
    return { slot, gymClass, outcome: "skipped", why, expected };
  }
  return { slot, gymClass, outcome: "unmatched", expected };
}

/**
 * Enrols slots in class order, and within a class the oldest slot first. A slot goes to the class that stands for
 * its template class or was planned at its time, wherever that is now. Failing that, to one now at its time.
 */
export async function enrolSlots(
  tx: Tx,
  week: Week,
  slots: SlotRow[],
  /** Leaves a slot out altogether. It is given the slot's first class, if the week has one. */
  wanted: (slot: Regular, gymClass?: ClassRow) => boolean = () => true,
): Promise<SlotOutcome[]> {
  const template = indexedBy(await templateClasses(tx), ({ id }) => id);
  const classes = await classRowsOfWeek(tx, week.id);
  const usual = groupedBy(classes, (row) => {
    const pattern = template.get(row.templateId ?? "");
    return pattern ? slotKey(pattern) : plannedKey(row);
  });
  const present = groupedBy(classes, presentKey);
  const closures = await closuresWithin(tx, weekRange(week.startDate));

  const turns = slots
    .filter(({ resting }) => !resting)
    .map((slot) => {
      const matches =
        usual.get(slotKey(slot)) ?? present.get(slotKey(slot)) ?? [];
      const own = matches.filter(
        ({ templateId }) => templateId && templateId === slot.templateId,
      );
      const [first, ...twins] = new Set([...own, ...matches]);
      const order = first ? classes.indexOf(first) : classes.length;
      return { slot, first, twins, order };
    })
    .filter(({ slot, first }) => wanted(slot, first))
    .sort((a, b) => a.order - b.order);

  const outcomes: SlotOutcome[] = [];
  for (const { slot, first, twins } of turns)
    outcomes.push(
      first
        ? await enrol(tx, slot, [first, ...twins])
        : await withoutClass(tx, slot, week, closures),
    );
  return outcomes;
}

/** Enrols slots in some of the classes that are already out, from the week of `fromDate` on. */
export async function enrolInPublishedWeeks(
  tx: Tx,
  { fromDate, toDate }: { fromDate: string; toDate?: string },
  slots: SlotRow[],
  wanted: (slot: Regular, gymClass: ClassRow) => boolean,
): Promise<SlotOutcome[]> {
  const hasClass = (slot: Regular, gymClass?: ClassRow): boolean =>
    !!gymClass && wanted(slot, gymClass);
  const outcomes: SlotOutcome[] = [];
  for (const week of await weeksStarting(tx, mondayOf(fromDate), toDate))
    if (week.status === "published")
      outcomes.push(...(await enrolSlots(tx, week, slots, hasClass)));
  return outcomes;
}
