// Staff adding, changing and cancelling classes.
import {
  MINUTE_MS,
  mondayOf,
  PAYMENT_WORDS,
  sayCapacityChange,
  sayClass,
  sayClassChanges,
  type api,
  type BodyOf,
  type GymClass,
  type Week,
} from "@gym/contract";
import type { Tx } from "../../db/store";
import { bookingsOfClass, moveBookingEnds } from "../../repository/bookings";
import {
  deleteRow,
  findRow,
  insertRow,
  newId,
  updateRow,
} from "../../repository/rows";
import { queueOfClass } from "../../repository/waitlists";
import { isoOf } from "../../utils/clock";
import { found, invalidField, Refusal } from "../../utils/refusal";
import { instantOf } from "../../utils/zone";
import { readClass } from "../booking/classViews";
import { notify } from "../notices/notices";
import { cancelPlace } from "../booking/places";
import { fillPlaces, offerPlacesTo } from "../booking/promotion";

type Timing = Pick<GymClass, "localDate" | "localTime" | "durationMin">;

export function instantsOf(
  { localDate, localTime, durationMin }: Timing,
  zone: string,
): Pick<GymClass, "startsAt" | "endsAt"> {
  const start = instantOf(localDate, localTime, zone);
  return {
    startsAt: isoOf(start),
    endsAt: isoOf(start + durationMin * MINUTE_MS),
  };
}

function refuseOutsideWeek(week: Week, localDate: string): void {
  if (mondayOf(localDate) !== week.startDate)
    throw invalidField("localDate", "Choose a day in that week");
}

export async function insertClass(
  tx: Tx,
  week: Week,
  input: BodyOf<typeof api.addClass>,
): Promise<string> {
  const { classTypeId, localDate, localTime, instructor, room } = input;
  const { durationMin, defaultCapacity } = found(
    await findRow(tx, "classType", classTypeId),
  );
  refuseOutsideWeek(week, localDate);
  const timing = { localDate, localTime, durationMin };
  const row = await insertRow(tx, "classSession", {
    id: newId(),
    weekId: week.id,
    classTypeId,
    ...timing,
    ...instantsOf(timing, tx.gym.timeZone),
    capacity: input.capacity ?? defaultCapacity,
    instructor,
    room,
    status: "scheduled",
    changeNote: null,
  });
  return row.id;
}

export async function addClass(
  tx: Tx,
  weekId: string,
  input: BodyOf<typeof api.addClass>,
): Promise<GymClass> {
  const week = found(await findRow(tx, "week", weekId));
  const id = await insertClass(tx, week, input);
  return readClass(tx, id);
}

async function changeableClass(tx: Tx, id: string): Promise<[GymClass, Week]> {
  const gymClass = await readClass(tx, id);
  const week = found(await findRow(tx, "week", gymClass.weekId));
  if (gymClass.status === "cancelled") throw new Refusal("CLASS_CANCELLED");
  if (week.status === "published" && gymClass.endsAt <= tx.now)
    throw new Refusal("CLASS_ENDED");
  return [gymClass, week];
}

async function alertOfChange(
  tx: Tx,
  before: GymClass,
  after: GymClass,
  staffNote: string | undefined,
): Promise<void> {
  const changes = sayClassChanges(before, after);
  if (staffNote) changes.push(staffNote);
  // More or fewer places is worth an alert, but no lasting mark on the class.
  if (changes.length > 0)
    await updateRow(tx, "classSession", after.id, {
      status: "changed",
      changeNote: staffNote || changes.join(" "),
    });
  changes.unshift(...sayCapacityChange(before, after));
  if (changes.length === 0) return;
  for (const { memberId } of [
    ...(await bookingsOfClass(tx, after.id)),
    ...(await queueOfClass(tx, after.id)),
  ]) {
    await notify(tx, memberId, {
      type: "class_changed",
      title: "Class changed",
      body: `${sayClass(before)}. ${changes.join(" ")}`,
      sessionId: after.id,
    });
  }
}

export async function changeClass(
  tx: Tx,
  id: string,
  input: BodyOf<typeof api.changeClass>,
): Promise<GymClass> {
  const [before, week] = await changeableClass(tx, id);
  const { changeNote, ...edits } = input;
  const edited = { ...before, ...edits };
  refuseOutsideWeek(week, edited.localDate);
  if (edited.capacity < before.capacity - before.freePlaces)
    throw new Refusal("CAPACITY_TOO_LOW");

  const moved =
    edited.localDate !== before.localDate ||
    edited.localTime !== before.localTime;
  const instants = moved ? instantsOf(edited, tx.gym.timeZone) : {};
  const after = { ...edited, ...instants };
  if (moved && week.status === "published") {
    if (before.startsAt <= tx.now) throw new Refusal("CLASS_STARTED");
    if (after.startsAt <= tx.now)
      throw invalidField("localTime", "That time has already passed");
    await moveBookingEnds(tx, id, after.endsAt);
  }
  await updateRow(tx, "classSession", id, { ...edits, ...instants });
  if (week.status === "published")
    await alertOfChange(tx, before, after, changeNote);

  if (after.capacity > before.capacity) await fillPlaces(tx, id);
  // On its new day, the class may be one that a waiting member's membership or credit covers.
  else if (moved)
    for (const { memberId } of await queueOfClass(tx, id))
      await offerPlacesTo(tx, memberId);
  return readClass(tx, id);
}

export async function cancelClass(
  tx: Tx,
  id: string,
  changeNote: string | undefined,
): Promise<GymClass> {
  const [gymClass] = await changeableClass(tx, id);
  await updateRow(tx, "classSession", id, {
    status: "cancelled",
    changeNote: changeNote || null,
  });
  const tell = (memberId: string, outcome: string): Promise<void> =>
    notify(tx, memberId, {
      type: "class_cancelled",
      title: "Class cancelled",
      body: `${sayClass(gymClass)}. ${outcome}`,
      sessionId: id,
    });
  for (const entry of await queueOfClass(tx, id)) {
    await updateRow(tx, "waitlistEntry", entry.id, { status: "expired" });
    await tell(entry.memberId, "You were on its waitlist.");
  }
  for (const booking of await bookingsOfClass(tx, id)) {
    const { paidWith } = await cancelPlace(tx, booking, { as: "class" });
    await tell(booking.memberId, `Your ${PAYMENT_WORDS[paidWith]} is back.`);
    await offerPlacesTo(tx, booking.memberId);
  }
  return readClass(tx, id);
}

export async function dropClass(tx: Tx, id: string): Promise<void> {
  const week = found(
    await findRow(tx, "week", (await readClass(tx, id)).weekId),
  );
  if (week.status === "published") throw new Refusal("WEEK_PUBLISHED");
  await deleteRow(tx, "classSession", id);
}
