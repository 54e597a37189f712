import { type GymClass } from "../api/schedule";
import { sayWhen } from "../messages/formats";
import { sayCount } from "./wording";

type Placing = Pick<
  GymClass,
  "localDate" | "localTime" | "room" | "instructor"
>;

/** Staff confirm these sentences, and members are sent them. */
export function sayClassChanges(before: Placing, after: Placing): string[] {
  return [
    sayWhen(after) !== sayWhen(before) && `Moved to ${sayWhen(after)}.`,
    after.room !== before.room &&
      (after.room ? `Now in ${after.room}.` : "Room to be confirmed."),
    after.instructor !== before.instructor &&
      (after.instructor
        ? `Now with ${after.instructor}.`
        : "Instructor to be confirmed."),
  ].filter((change) => change !== false);
}

export function sayCapacityChange(
  before: { capacity: number },
  { capacity = before.capacity }: { capacity?: number },
): string[] {
  return capacity === before.capacity
    ? []
    : [`Now has ${sayCount(capacity, "place")}.`];
}
