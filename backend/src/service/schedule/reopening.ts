// Opening closed days again: all of a closure that has not begun, or the rest of one that ends early.
import {
  daysOfWeek,
  groupedBy,
  indexedBy,
  mondayOf,
  msg,
  plusDays,
  rangeOn,
  type api,
  type DayRange,
  type FactsOf,
} from "@gym/contract";
import type { Tx } from "../../db/store";
import type { Row } from "../../db/tables";
import {
  cancelledBookingsOf,
  classRowsWithin,
  forgetCancellation,
  type ClassRow,
} from "../../repository/classes";
import { findRegulars } from "../../repository/fixedSlots";
import { closuresWithin, weeksStarting } from "../../repository/planning";
import { deleteRow, findRow, updateRow } from "../../repository/rows";
import { found, invalidField, Refusal } from "../../utils/refusal";
import {
  extendForClosure,
  takeBackClosureExtension,
  type EndDateChange,
} from "../membership/extensions";
import { notifyMany } from "../notices/notices";
import { fitCreditsToClosures } from "../requests/closedDays";
import { activeMemberIds, digestOf } from "./alerts";
import { newDatesOf } from "./closures";
import { enrolInPublishedWeeks, type SlotOutcome } from "./enrolment";
import { countOf } from "./publishing";
import { slotNewsOf } from "./slotAlerts";
import { refusePastDay } from "./timing";
import { buildDays } from "./weeks";

type Reopened = FactsOf<typeof api.reopenDates>;

/** Puts back the coming classes that were cancelled for these days, and builds those that were kept out. Returns them all. */
async function restoreClasses(tx: Tx, days: DayRange): Promise<ClassRow[]> {
  const stillClosed = await closuresWithin(tx, days);
  const before = await classRowsWithin(tx, days);
  for (const row of before) {
    if (!row.closureId || row.startsAt <= tx.now) continue;
    const other = rangeOn(stillClosed, row.localDate);
    await updateRow(tx, "classSession", row.id, {
      cancelReason: other?.reason ?? null,
      closureId: other?.id ?? null,
      sequence: row.sequence + 1,
      ...(!other && { status: row.changeNote ? "changed" : "scheduled" }),
    });
  }
  const { fromDate, toDate } = days;
  for (const week of await weeksStarting(tx, mondayOf(fromDate), toDate)) {
    const empty = daysOfWeek(week.startDate).filter(
      (day) =>
        rangeOn([days], day) &&
        !before.some(({ localDate }) => localDate === day),
    );
    if (week.fromTemplate) await buildDays(tx, week, empty);
  }
  return (await classRowsWithin(tx, days)).filter(
    ({ status, startsAt }) => status !== "cancelled" && startsAt > tx.now,
  );
}

/** Regulars get their places back, unless they had given them up. Anyone else chooses whether to book again. */
async function enrolAgain(
  tx: Tx,
  days: DayRange,
  classes: ClassRow[],
): Promise<SlotOutcome[]> {
  const classIds = classes.map(({ id }) => id);
  const gaveUp = new Set(
    (await cancelledBookingsOf(tx, classIds))
      .filter(({ cancelledAs }) => cancelledAs !== "class")
      .map(({ sessionId, memberId }) => sessionId + memberId),
  );
  for (const id of classIds) await forgetCancellation(tx, id);
  return enrolInPublishedWeeks(
    tx,
    days,
    await findRegulars(tx),
    ({ memberId }, { id }) =>
      classIds.includes(id) && !gaveUp.has(id + memberId),
  );
}

/** Leaves a closure only its days before `day`. Returns the end dates that have moved back as a result. */
async function cutClosure(
  tx: Tx,
  closure: Row<"closure">,
  day: string,
): Promise<EndDateChange[]> {
  const takenBack = await takeBackClosureExtension(tx, closure.id);
  if (day <= closure.fromDate) {
    await deleteRow(tx, "closure", closure.id);
    return takenBack;
  }
  const toDate = plusDays(day, -1);
  await updateRow(tx, "closure", closure.id, { toDate });
  if (!closure.extendMemberships) return [];
  const kept = await extendForClosure(tx, { ...closure, toDate });
  const latest = indexedBy([...takenBack, ...kept], ({ memberId }) => memberId);
  const first = indexedBy([...kept, ...takenBack], ({ memberId }) => memberId);
  return [...latest.values()].filter(
    ({ memberId, after }) => after !== first.get(memberId)?.before,
  );
}

async function reopenFrom(
  tx: Tx,
  closure: Row<"closure">,
  fromDate: string,
): Promise<Reopened> {
  const days = { fromDate, toDate: closure.toDate };
  const shortened = await cutClosure(tx, closure, fromDate);
  const sayNewDates = newDatesOf(shortened, await fitCreditsToClosures(tx));
  const classes = await restoreClasses(tx, days);
  const outcomes = await enrolAgain(tx, days, classes);

  const news = groupedBy(slotNewsOf(outcomes), ({ memberId }) => memberId);
  const memberIds = await activeMemberIds(tx);
  const reopened = msg("planning.alert.reopened", { range: days });
  await notifyMany(
    tx,
    memberIds.map((memberId) => {
      const { body, detail } = digestOf(news.get(memberId) ?? []);
      return {
        memberId,
        type: "gym_reopened",
        body: [reopened, ...sayNewDates(memberId), body],
        detail,
      };
    }),
  );
  return {
    classes: classes.length,
    enrolled: countOf(outcomes, "enrolled"),
    shortened: shortened.length,
    alerted: memberIds.length,
  };
}

export async function reopenDates(tx: Tx, id: string): Promise<Reopened> {
  const closure = found(await findRow(tx, "closure", id));
  if (closure.fromDate <= tx.today) throw new Refusal("CLOSURE_BEGUN");
  return reopenFrom(tx, closure, closure.fromDate);
}

export async function endClosure(
  tx: Tx,
  id: string,
  reopensOn: string,
): Promise<Reopened> {
  const closure = found(await findRow(tx, "closure", id));
  refusePastDay(tx, "reopensOn", reopensOn);
  if (!rangeOn([closure], reopensOn))
    throw invalidField("reopensOn", msg("planning.reopen.dayOutside"));
  return reopenFrom(tx, closure, reopensOn);
}
