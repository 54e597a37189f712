import {
  groupedBy,
  objectionText,
  sayClass,
  sayCount,
  sayRange,
  t,
  weekdayOf,
  weekRange,
  type Enrolment,
  type GymClass,
  type Week,
} from "@gym/contract";
import type { Tx } from "../../db/store";
import { classesOfWeek } from "../../repository/classes";
import { slotsToEnrol, type SlotToEnrol } from "../../repository/fixedSlots";
import { findRow, updateRow } from "../../repository/rows";
import { found } from "../../utils/refusal";
import { joinQueue, takePlace } from "../booking/places";
import { tellCreditHolders } from "../membership/creditAlerts";
import { payingObjection } from "../membership/paying";
import { notify } from "../notices/notices";

type Outcome = Pick<Enrolment, "outcome" | "why">;

const slotKey = (classTypeId: string, weekday: number, time: string): string =>
  `${classTypeId} ${weekday} ${time}`;

/** Where twin classes run at one time, a slot takes the first that is on and has room. */
async function enrol(
  tx: Tx,
  slot: SlotToEnrol,
  matches: GymClass[],
): Promise<Outcome> {
  const running = matches.filter((match) => match.status !== "cancelled");
  const gymClass = running.find((match) => match.freePlaces > 0) ?? running[0];
  if (!gymClass) return { outcome: "skipped", why: "The class is cancelled" };
  if (gymClass.startsAt <= tx.now)
    return { outcome: "skipped", why: t("refusal.CLASS_STARTED") };

  const claim = { memberId: slot.memberId, creditId: null };
  const unpaid = await payingObjection(tx, claim, gymClass.localDate);
  if (unpaid?.code === "MEMBERSHIP_SUSPENDED")
    return { outcome: "skipped", why: objectionText(unpaid) };
  if (!unpaid && gymClass.freePlaces > 0) {
    await takePlace(tx, claim, gymClass, "fixed");
    gymClass.freePlaces -= 1;
    return { outcome: "enrolled", why: null };
  }

  const why = objectionText(unpaid ?? { code: "CLASS_FULL" });
  await joinQueue(tx, claim, gymClass.id);
  await notify(tx, slot.memberId, {
    type: "waitlisted_at_publish",
    title: "Your fixed slot is on the waitlist",
    body: `${sayClass(gymClass)}. ${why}.`,
    sessionId: gymClass.id,
  });
  return { outcome: "waitlisted", why };
}

/** In class order, and within a class the oldest slot first. */
async function enrolFixedSlots(tx: Tx, week: Week): Promise<Enrolment[]> {
  const classes = groupedBy(await classesOfWeek(tx, week.id), (each) =>
    slotKey(each.classTypeId, weekdayOf(each.localDate), each.localTime),
  );
  const slots = groupedBy(await slotsToEnrol(tx), (slot) =>
    slotKey(slot.classTypeId, slot.weekday, slot.time),
  );
  const enrolments: Enrolment[] = [];
  for (const key of new Set([...classes.keys(), ...slots.keys()])) {
    const matches = classes.get(key);
    for (const slot of slots.get(key) ?? []) {
      const outcome: Outcome = matches
        ? await enrol(tx, slot, matches)
        : { outcome: "unmatched", why: null };
      enrolments.push({ ...slot, slotId: slot.id, ...outcome });
    }
  }
  return enrolments;
}

async function tellTheEnrolled(
  tx: Tx,
  week: Week,
  enrolments: Enrolment[],
): Promise<void> {
  const enrolled = enrolments.filter(({ outcome }) => outcome === "enrolled");
  const days = sayRange(weekRange(week.startDate));
  for (const [memberId, places] of groupedBy(
    enrolled,
    (each) => each.memberId,
  )) {
    const body = `${sayCount(places.length, "class", "classes")} in the week of ${days}.`;
    await notify(tx, memberId, {
      type: "fixed_slots_booked",
      title: "Your fixed slots are booked",
      body,
    });
  }
}

/** Publishing again changes nothing. */
export async function publishWeek(
  tx: Tx,
  weekId: string,
): Promise<{ week: Week; enrolments: Enrolment[] }> {
  const draft = found(await findRow(tx, "week", weekId));
  if (draft.status === "published") return { week: draft, enrolments: [] };
  const changes = { status: "published", publishedAt: tx.now } as const;
  await updateRow(tx, "week", weekId, changes);
  const week = { ...draft, ...changes };
  const enrolments = await enrolFixedSlots(tx, week);
  await tellTheEnrolled(tx, week, enrolments);
  await tellCreditHolders(tx, week);
  return { week, enrolments };
}
