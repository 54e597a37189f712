// Checking and saving an edit of a class, for a change to one class and for those that reach many.
import {
  classChanges,
  mondayOf,
  msg,
  notesStillTrue,
  type GymClass,
  type Wording,
} from "@gym/contract";
import { readWording, storeWording } from "../../db/columns";
import type { Scope, Tx } from "../../db/store";
import { bookingsOfClass } from "../../repository/bookings";
import type { ClassRow } from "../../repository/classes";
import { updateRow } from "../../repository/rows";
import { queueOfClass } from "../../repository/waitlists";
import { Refusal } from "../../utils/refusal";
import type { News } from "./alerts";
import { offeredClassType } from "./classTypes";
import { checkedInstants, instantsOf } from "./timing";

export const bookedIn = ({ capacity, freePlaces }: ClassRow): number =>
  capacity - freePlaces;

/** A class that is still to come. One that a closure has put off counts, so that it is up to date if the days reopen. */
export const mayYetRun = (scope: Scope, row: ClassRow): boolean =>
  row.startsAt > scope.now && (row.status !== "cancelled" || !!row.closureId);

export type ClassEdits = Partial<
  Pick<GymClass, "localDate" | "localTime" | "capacity" | "instructor" | "room">
> & { classTypeId?: string };

/** The class as it would be. Every refusal comes from here, before anything has changed. */
export async function editedClass(
  tx: Tx,
  before: ClassRow,
  edits: ClassEdits,
): Promise<ClassRow> {
  const after = { ...before, ...edits };
  const published = before.weekStatus === "published";
  if (after.capacity < bookedIn(before)) throw new Refusal("CAPACITY_TOO_LOW");
  if (after.classTypeId !== before.classTypeId) {
    const { name, durationMin } = await offeredClassType(tx, after.classTypeId);
    Object.assign(after, { name, durationMin });
    Object.assign(after, instantsOf(after, tx.gym.timeZone));
  }
  if (
    after.localDate === before.localDate &&
    after.localTime === before.localTime
  )
    return after;
  if (published && before.startsAt <= tx.now)
    throw new Refusal("CLASS_STARTED");
  // A class that a closure has put off may change its time, but it stays on its closed day.
  if (before.closureId && after.localDate === before.localDate)
    return { ...after, ...instantsOf(after, tx.gym.timeZone) };
  if (before.closureId) throw new Refusal("GYM_CLOSED");
  const week = { startDate: mondayOf(before.localDate), published };
  return { ...after, ...(await checkedInstants(tx, after, week)) };
}

/** Saves an edited class. Returns what changed, and who has to hear of it, which in a draft is nobody. */
export async function saveClass(
  tx: Tx,
  before: ClassRow,
  after: ClassRow,
  staffNote = "",
): Promise<{ says: Wording[]; news: News[] }> {
  const { id, capacity } = after;
  const changes = classChanges(before, after);
  const says: Wording[] = [
    ...(capacity === before.capacity
      ? []
      : [msg("change.capacity.to", { count: capacity })]),
    ...changes,
    ...(staffNote ? [staffNote] : []),
  ];
  if (says.length === 0) return { says, news: [] };

  const published = before.weekStatus === "published";
  const earlier = before.changeNote ? [readWording(before.changeNote)] : [];
  const notes = [
    ...notesStillTrue(earlier.flat(), changes),
    ...(staffNote ? [staffNote] : changes),
  ];
  // More or fewer places is worth an alert, but no lasting mark on the class.
  const marked = published && (changes.length > 0 || staffNote !== "");
  await updateRow(tx, "classSession", id, {
    classTypeId: after.classTypeId,
    localDate: after.localDate,
    localTime: after.localTime,
    durationMin: after.durationMin,
    startsAt: after.startsAt,
    endsAt: after.endsAt,
    capacity,
    instructor: after.instructor,
    room: after.room,
    movedFromDate: after.movedFromDate,
    movedFromTime: after.movedFromTime,
    sequence: before.sequence + 1,
    ...(marked && { changeNote: storeWording(notes) }),
    ...(marked && before.status === "scheduled" && { status: "changed" }),
  });
  if (!published) return { says, news: [] };

  const people = [
    ...(await bookingsOfClass(tx, id)),
    ...(await queueOfClass(tx, id)),
  ];
  const line = [msg("planning.alert.class", { gymClass: before }), ...says];
  return {
    says,
    news: people.map(({ memberId }) => ({
      memberId,
      says: line,
      sessionId: id,
    })),
  };
}
