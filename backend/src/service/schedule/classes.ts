// Staff adding, changing, cancelling and dropping one class.
import {
  inLocale,
  msg,
  say,
  valuesBefore,
  type api,
  type BodyOf,
  type CancelledBooking,
  type ClassAudience,
  type FactsOf,
  type GymClass,
  type Week,
  type Wording,
} from "@gym/contract";
import type { Scope, Tx } from "../../db/store";
import {
  findClassRow,
  gymClassOf,
  wasEverWanted,
  type ClassRow,
} from "../../repository/classes";
import {
  deleteRow,
  findRow,
  insertRow,
  newId,
  updateRow,
} from "../../repository/rows";
import { found, Refusal } from "../../utils/refusal";
import { followClassChange, offerPlacesTo } from "../booking/promotion";
import { emptyClass } from "../booking/withdrawals";
import { alertEachOnce } from "./alerts";
import { bookedIn, editedClass, saveClass } from "./classEdits";
import { offeredClassType } from "./classTypes";
import { checkedInstants } from "./timing";

const readClassRow = async (scope: Scope, id: string): Promise<ClassRow> =>
  found(await findClassRow(scope, id));

const readClass = async (scope: Scope, id: string): Promise<GymClass> =>
  gymClassOf(scope, await readClassRow(scope, id));

const audienceOf = (row: ClassRow): ClassAudience => ({
  ...row,
  booked: bookedIn(row),
});

export async function insertClass(
  tx: Tx,
  week: Week,
  input: BodyOf<typeof api.addClass>,
  templateId: string | null = null,
): Promise<string> {
  const { classTypeId, localDate, localTime, instructor, room } = input;
  const type = await offeredClassType(tx, classTypeId);
  const timing = { localDate, localTime, durationMin: type.durationMin };
  const published = week.status === "published";
  const row = await insertRow(tx, "classSession", {
    id: newId(),
    weekId: week.id,
    classTypeId,
    ...timing,
    ...(await checkedInstants(tx, timing, { ...week, published })),
    capacity: input.capacity ?? type.defaultCapacity,
    instructor,
    room,
    status: "scheduled",
    sequence: 0,
    changeNote: null,
    cancelReason: null,
    closureId: null,
    templateId,
    movedFromDate: null,
    movedFromTime: null,
  });
  return row.id;
}

export async function addClass(
  tx: Tx,
  weekId: string,
  input: BodyOf<typeof api.addClass>,
): Promise<GymClass> {
  const week = found(await findRow(tx, "week", weekId));
  return readClass(tx, await insertClass(tx, week, input));
}

async function changeableClass(tx: Tx, id: string): Promise<ClassRow> {
  const row = await readClassRow(tx, id);
  if (row.status === "cancelled") throw new Refusal("CLASS_CANCELLED");
  if (row.weekStatus === "published" && row.endsAt <= tx.now)
    throw new Refusal("CLASS_ENDED");
  return row;
}

/** Remembers where a class was first planned, unless it is back there. */
function movedFrom(
  before: ClassRow,
  after: ClassRow,
): Pick<ClassRow, "movedFromDate" | "movedFromTime"> {
  const movedFromDate = before.movedFromDate ?? before.localDate;
  const movedFromTime = before.movedFromTime ?? before.localTime;
  return movedFromDate === after.localDate && movedFromTime === after.localTime
    ? { movedFromDate: null, movedFromTime: null }
    : { movedFromDate, movedFromTime };
}

export async function changeClass(
  tx: Tx,
  id: string,
  { changeNote, ...edits }: BodyOf<typeof api.changeClass>,
): Promise<{ facts: FactsOf<typeof api.changeClass>; answer: GymClass }> {
  const before = await changeableClass(tx, id);
  const edited = await editedClass(tx, before, edits);
  const after = { ...edited, ...movedFrom(before, edited) };
  const { says, news } = await saveClass(tx, before, after, changeNote);
  const facts: FactsOf<typeof api.changeClass> = {
    before: valuesBefore(before, edits),
  };
  if (before.weekStatus === "published") {
    await alertEachOnce(tx, news, () => ({ type: "class_changed" }));
    await followClassChange(tx, before, after);
    facts.alert = {
      ...audienceOf(before),
      says: inLocale(tx.locale, () => says.map(say)),
    };
  }
  return { facts, answer: await readClass(tx, id) };
}

/** Someone who was in a class that the gym has cancelled. Without a refund, they were waiting. */
export interface Turnout {
  memberId: string;
  refund?: CancelledBooking["refund"];
}

/** Cancels a class and refunds it, alerting nobody. The caller then offers its members their other waits. */
export async function callOffClass(
  tx: Tx,
  { id, sequence }: ClassRow,
  why: Pick<ClassRow, "cancelReason" | "closureId">,
): Promise<Turnout[]> {
  await updateRow(tx, "classSession", id, {
    status: "cancelled",
    sequence: sequence + 1,
    ...why,
  });
  const { entries, bookings } = await emptyClass(tx, id);
  return [...entries, ...bookings];
}

function outcomeOf({ refund }: Turnout): Wording {
  if (!refund) return msg("planning.alert.wasWaiting");
  if (refund === "session") return msg("planning.alert.sessionBack");
  return refund === "same_credit" ? msg("planning.alert.makeUpBack") : "";
}

export async function cancelClass(
  tx: Tx,
  id: string,
  reason: string | undefined,
): Promise<{ facts: ClassAudience; answer: GymClass }> {
  const gymClass = await changeableClass(tx, id);
  const cancelReason = reason || null;
  const people = await callOffClass(tx, gymClass, {
    cancelReason,
    closureId: null,
  });
  const news = people.map((person) => ({
    memberId: person.memberId,
    says: [msg("planning.alert.class", { gymClass }), outcomeOf(person)],
    sessionId: id,
  }));
  await alertEachOnce(tx, news, () => ({
    type: "class_cancelled",
    detail: cancelReason,
  }));
  // A refund may be what a member needed for another class that they are waiting for.
  for (const { memberId, refund } of people)
    if (refund) await offerPlacesTo(tx, memberId);
  return { facts: audienceOf(gymClass), answer: await readClass(tx, id) };
}

/** A published class can be dropped only once it is too late to cancel it, and if it is in nobody's history. */
export async function dropClass(tx: Tx, id: string): Promise<void> {
  const { weekStatus, startsAt } = await readClassRow(tx, id);
  if (weekStatus === "published") {
    if (startsAt > tx.now) throw new Refusal("WEEK_PUBLISHED");
    if (await wasEverWanted(tx, id))
      throw new Refusal({
        code: "WEEK_PUBLISHED",
        message: msg("planning.class.inHistory"),
      });
  }
  await deleteRow(tx, "classSession", id);
}
