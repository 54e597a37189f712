// Classes as one member sees them.
import {
  can,
  indexedBy,
  type MyPlace,
  type GymClass,
  type MyClass,
  type Week,
} from "@gym/contract";
import type { Scope } from "../../db/store";
import { placesEnding } from "../../repository/bookings";
import { classesById } from "../../repository/classes";
import { findRow } from "../../repository/rows";
import { entriesOfMember } from "../../repository/waitlists";
import type { Caller } from "../../security/tokens";
import { found, Refusal } from "../../utils/refusal";
import { bookingView } from "./places";

export const NO_PLACE: MyPlace = { booking: null, waitlistEntry: null };

/** A member's bookings in these classes, and their waitlist entries, by class. */
export async function placesAmong(
  scope: Scope,
  memberId: string,
  classes: GymClass[],
): Promise<Map<string, MyPlace>> {
  const ends = classes.map(({ endsAt }) => endsAt).sort();
  const [first = "", last = ""] = [ends[0], ends.at(-1)];
  const places = new Map<string, MyPlace>();
  for (const row of await placesEnding(scope, memberId, first, last)) {
    places.set(row.sessionId, {
      booking: bookingView(scope, row),
      waitlistEntry: null,
    });
  }
  for (const entry of await entriesOfMember(scope, memberId, scope.now)) {
    places.set(entry.sessionId, { booking: null, waitlistEntry: entry });
  }
  return places;
}

export async function asSeenBy(
  scope: Scope,
  memberId: string,
  classes: GymClass[],
): Promise<MyClass[]> {
  const places = await placesAmong(scope, memberId, classes);
  return classes.map((gymClass) => ({
    ...gymClass,
    ...(places.get(gymClass.id) ?? NO_PLACE),
  }));
}

export function refuseDraft(week: Week, caller: Caller): void {
  if (week.status === "draft" && !can(caller.role, "planClasses"))
    throw new Refusal("NOT_FOUND");
}

export async function readClass(scope: Scope, id: string): Promise<GymClass> {
  return found((await classesById(scope, [id]))[0]);
}

/** Gives each booking or waitlist entry its class. */
export async function withClasses<T extends { sessionId: string }>(
  scope: Scope,
  held: T[],
): Promise<(T & { session: GymClass })[]> {
  const ids = held.map(({ sessionId }) => sessionId);
  const classes = indexedBy(await classesById(scope, ids), ({ id }) => id);
  return held.map((row) => ({
    ...row,
    session: found(classes.get(row.sessionId)),
  }));
}

export async function readMyClass(
  scope: Scope,
  caller: Caller,
  id: string,
): Promise<MyClass> {
  const gymClass = await readClass(scope, id);
  refuseDraft(found(await findRow(scope, "week", gymClass.weekId)), caller);
  return found((await asSeenBy(scope, caller.memberId, [gymClass]))[0]);
}
