// Classes as one member sees them.
import {
  daysApart,
  earlierDay,
  indexedBy,
  laterDay,
  mondayOf,
  plusDays,
  type api,
  type ClassStanding,
  type DayRange,
  type GymClass,
  type MyClass,
  type ReplyOf,
  type Week,
} from "@gym/contract";
import type { Scope } from "../../db/store";
import { placesEnding } from "../../repository/bookings";
import { bookableClasses, classesById } from "../../repository/classes";
import { findMembership } from "../../repository/memberships";
import { weeksStarting } from "../../repository/planning";
import { findRow } from "../../repository/rows";
import { entriesOfMember } from "../../repository/waitlists";
import type { Caller } from "../../security/tokens";
import { found, ownedBy, Refusal } from "../../utils/refusal";
import { bookingView } from "./places";

export const NO_STANDING: ClassStanding = {
  booking: null,
  waitlistEntry: null,
};

export type Span = [from: string, to: string];

export function spanOf(classes: GymClass[]): Span {
  const ends = classes.map((gymClass) => gymClass.endsAt).sort();
  return [ends[0] ?? "", ends.at(-1) ?? ""];
}

export async function standingsOf(
  scope: Scope,
  memberId: string,
  span: Span,
): Promise<Map<string, ClassStanding>> {
  const standings = new Map<string, ClassStanding>();
  for (const row of await placesEnding(scope, memberId, ...span)) {
    standings.set(row.sessionId, {
      booking: bookingView(scope, row),
      waitlistEntry: null,
    });
  }
  for (const entry of await entriesOfMember(scope, memberId, scope.now)) {
    standings.set(entry.sessionId, { booking: null, waitlistEntry: entry });
  }
  return standings;
}

export async function asSeenBy(
  scope: Scope,
  memberId: string,
  classes: GymClass[],
): Promise<MyClass[]> {
  const standings = await standingsOf(scope, memberId, spanOf(classes));
  return classes.map((gymClass) => ({
    ...gymClass,
    ...(standings.get(gymClass.id) ?? NO_STANDING),
  }));
}

export function refuseDraft(week: Week, caller: Caller): void {
  if (week.status === "draft" && caller.role !== "staff")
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

async function publishedWeeksIn(
  scope: Scope,
  { fromDate, toDate }: DayRange,
): Promise<Week[]> {
  return (await weeksStarting(scope, mondayOf(fromDate), toDate)).filter(
    (week) => week.status === "published",
  );
}

export async function classesForCredit(
  scope: Scope,
  memberId: string,
  creditId: string,
): Promise<ReplyOf<typeof api.creditClasses>> {
  const credit = ownedBy(
    memberId,
    await findRow(scope, "makeupCredit", creditId),
  );
  const lastCovered = (await findMembership(scope, memberId))?.endDate ?? "";
  const range = {
    fromDate: laterDay(credit.validFrom, scope.today),
    toDate: earlierDay(credit.expiresOn, lastCovered),
  };
  if (credit.status !== "available" || range.fromDate > range.toDate)
    return { items: [], awaitsPublishing: false };

  const classes = await bookableClasses(scope, range, scope.now);
  const weeksInRange =
    daysApart(mondayOf(range.fromDate), plusDays(mondayOf(range.toDate), 7)) /
    7;
  return {
    items: await asSeenBy(scope, memberId, classes),
    awaitsPublishing:
      (await publishedWeeksIn(scope, range)).length < weeksInRange,
  };
}
