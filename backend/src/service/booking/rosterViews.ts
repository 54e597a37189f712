// A class's people, as the desk or a coach may see them.
import {
  can,
  type AttendanceMark,
  type ClassRoster,
  type GymClass,
  type PersonToRing,
} from "@gym/contract";
import type { Scope } from "../../db/store";
import {
  bookingsOfClass,
  namesNotInClass,
  peopleCancelledWith,
  type BookingRow,
} from "../../repository/bookings";
import { findRow } from "../../repository/rows";
import { peopleLeftWaiting, queueOfClass } from "../../repository/waitlists";
import type { Caller } from "../../security/tokens";
import { found } from "../../utils/refusal";
import { membersWithAlerts } from "../notices/notices";
import { sayObjection } from "./bookingDays";
import { readClass, refuseDraft } from "./classViews";
import { bookingView } from "./places";
import { judgeEntry } from "./promotion";

const MARK_OF: Partial<Record<BookingRow["status"], AttendanceMark>> = {
  attended: "here",
  no_show: "no_show",
};

/** A no-show keeps their booking, but the desk can give their place to someone who is there. */
export function placesToGive(capacity: number, bookings: BookingRow[]): number {
  const taken = bookings.filter(({ status }) => status !== "no_show").length;
  return Math.max(capacity - taken, 0);
}

async function withAlerts(
  scope: Scope,
  people: PersonToRing[],
): Promise<PersonToRing[]> {
  if (people.length === 0) return [];
  const ids = people.map(({ memberId }) => memberId);
  const reached = await membersWithAlerts(scope, ids);
  return people.map((person) => ({
    ...person,
    getsAlerts: reached.has(person.memberId),
  }));
}

async function stillWaiting(
  scope: Scope,
  { id, localDate }: GymClass,
): Promise<ClassRoster["waitlistEntries"]> {
  const entries = [];
  for (const entry of await queueOfClass(scope, id)) {
    const { objection } = await judgeEntry(scope, entry, localDate);
    const obstacle = objection ? sayObjection(scope, objection) : undefined;
    entries.push({ ...entry, obstacle });
  }
  return entries;
}

const nameOnly = ({ memberId, fullName }: PersonToRing): PersonToRing => ({
  memberId,
  fullName,
});

/** Leaves out how people pay and how to reach them. */
function namesOnly(roster: ClassRoster): ClassRoster {
  return {
    ...roster,
    bookings: roster.bookings.map((booking) => ({
      ...booking,
      source: undefined,
      paidWith: undefined,
      creditId: undefined,
    })),
    waitlistEntries: roster.waitlistEntries.map((entry) => ({
      ...entry,
      creditId: undefined,
      obstacle: undefined,
    })),
    wereBooked: roster.wereBooked.map(nameOnly),
    wereWaiting: roster.wereWaiting.map(nameOnly),
  };
}

export async function readRoster(
  scope: Scope,
  caller: Caller,
  id: string,
): Promise<ClassRoster> {
  const session = await readClass(scope, id);
  const week = found(await findRow(scope, "week", session.weekId));
  refuseDraft(week, caller);
  const published = week.status === "published";
  const cancelled = session.status === "cancelled";
  const queueOpen = !cancelled && session.startsAt > scope.now;
  const doorOpen = published && !cancelled && session.endsAt > scope.now;
  const bookings = await bookingsOfClass(scope, id);
  const roster: ClassRoster = {
    session,
    published,
    bookings: bookings.map((row) => ({
      ...bookingView(scope, row),
      mark: MARK_OF[row.status] ?? null,
    })),
    waitlistEntries: queueOpen ? await stillWaiting(scope, session) : [],
    wereBooked: cancelled
      ? await withAlerts(scope, await peopleCancelledWith(scope, id))
      : [],
    wereWaiting: queueOpen
      ? []
      : await withAlerts(scope, await peopleLeftWaiting(scope, id)),
    placesToGive: doorOpen ? placesToGive(session.capacity, bookings) : 0,
  };
  return can(caller.role, "manageMembers") ? roster : namesOnly(roster);
}

export async function findWalkIns(
  scope: Scope,
  id: string,
  search: string,
): Promise<PersonToRing[]> {
  found(await findRow(scope, "classSession", id));
  return namesNotInClass(scope, id, search);
}
