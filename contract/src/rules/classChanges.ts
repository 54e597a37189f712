// The timetable's rules that the server and the app both need.
import { msg } from "../messages/message";
import type { Message, WallTime, Wording } from "../messages/types";
import type { DayRange } from "./days";

interface Placing extends WallTime {
  name: string;
  room: string;
  instructor: string;
}

/** Staff confirm these sentences, members are sent them, and the class keeps them as its note. */
export function classChanges(before: Placing, after: Placing): Message[] {
  const { name, localDate, localTime, room, instructor } = after;
  return [
    name !== before.name && msg("change.type.to", { name }),
    (localDate !== before.localDate || localTime !== before.localTime) &&
      msg("change.time.to", { when: { localDate, localTime } }),
    room !== before.room &&
      (room ? msg("change.room.to", { room }) : msg("change.room.unknown")),
    instructor !== before.instructor &&
      (instructor
        ? msg("change.instructor.to", { instructor })
        : msg("change.instructor.unknown")),
  ].filter((change) => change !== false);
}

/** The middle word of a change's key. What staff typed has none. */
const subjectOf = (note: Wording): string | undefined =>
  typeof note === "object" && "key" in note
    ? note.key.split(".")[1]
    : undefined;

/** Earlier notes stay, unless a change has made them untrue, as a second move does the first. */
export function notesStillTrue(
  earlier: Wording[],
  changes: Message[],
): Wording[] {
  const changed = changes.map(subjectOf);
  return earlier.filter((note) => !changed.includes(subjectOf(note)));
}

/** Instructors, rooms and class types are typed by hand, so letter case does not tell two apart. */
export function sameName(a: string, b: string): boolean {
  const plain = (name: string): string =>
    name.normalize().replace(/\s+/g, " ").trim().toLowerCase();
  return plain(a) !== "" && plain(a) === plain(b);
}

const minuteOfDay = (time: string): number =>
  Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/** A stretch of the week, on the wall clock. */
export interface WeeklySpan {
  weekday: number;
  time: string;
  durationMin: number;
}

export function spansOverlap(a: WeeklySpan, b: WeeklySpan): boolean {
  const gap =
    (b.weekday - a.weekday) * 24 * 60 +
    minuteOfDay(b.time) -
    minuteOfDay(a.time);
  return gap < a.durationMin && -gap < b.durationMin;
}

export function rangeOn<T extends DayRange>(
  ranges: T[],
  day: string,
): T | undefined {
  return ranges.find(
    ({ fromDate, toDate }) => fromDate <= day && day <= toDate,
  );
}
