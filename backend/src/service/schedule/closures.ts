// Closing the gym for some days, and opening them again.
import {
  daysOfWeek,
  groupedBy,
  indexedBy,
  mondayOf,
  msg,
  plusMonths,
  rangeOn,
  type api,
  type BodyOf,
  type Closure,
  type FactsOf,
  type Listing,
  type Wording,
} from "@gym/contract";
import { flagOf } from "../../db/columns";
import type { Scope, Tx } from "../../db/store";
import type { Row } from "../../db/tables";
import {
  cancelledBookingsOf,
  classRowsWithin,
  forgetCancellation,
  waitingMemberIds,
  type ClassRow,
} from "../../repository/classes";
import { findRegulars } from "../../repository/fixedSlots";
import { closuresWithin, weeksStarting } from "../../repository/planning";
import {
  deleteRow,
  findRow,
  insertRow,
  newId,
  updateRow,
} from "../../repository/rows";
import { found, Refusal } from "../../utils/refusal";
import { offerPlacesTo } from "../booking/promotion";
import {
  extendForClosure,
  takeBackClosureExtension,
  type EndDateChange,
} from "../membership/extensions";
import { fitCreditsToClosures, type MovedCredit } from "../requests/closedDays";
import { notifyMany } from "../notices/notices";
import { activeMemberIds, digestOf } from "./alerts";
import { callOffClass, type Turnout } from "./classes";
import { enrolInPublishedWeeks, type SlotOutcome } from "./enrolment";
import { countOf } from "./publishing";
import { slotNewsOf } from "./slotAlerts";
import { refusePastDay } from "./timing";
import { buildDays } from "./weeks";

const MONTHS_LISTED = 24;

const closureOf = (row: Row<"closure">): Closure => ({
  ...row,
  extendMemberships: row.extendMemberships === 1,
});

export async function listClosures(scope: Scope): Promise<Listing<Closure>> {
  const fromDate = plusMonths(scope.today, -MONTHS_LISTED);
  return { items: (await closuresWithin(scope, { fromDate })).map(closureOf) };
}

function sayTurnout(theirs: Turnout[] = []): Wording[] {
  const booked = theirs.filter(({ refund }) => refund).length;
  const waiting = theirs.length - booked;
  return [
    booked > 0 && msg("planning.alert.closedBookings", { count: booked }),
    waiting > 0 && msg("planning.alert.closedWaits", { count: waiting }),
  ].filter((line) => line !== false);
}

/** What to tell each member of the last days that have moved. Of several make-ups, the one that ends first is named. */
function newDatesOf(
  endDates: EndDateChange[],
  credits: MovedCredit[],
): (memberId: string) => Wording[] {
  const memberships = indexedBy(endDates, ({ memberId }) => memberId);
  const makeUps = groupedBy(credits, ({ memberId }) => memberId);
  return (memberId) => {
    const days = (makeUps.get(memberId) ?? []).map((each) => each.expiresOn);
    const [day] = days.sort();
    return [
      memberships.get(memberId)?.sentence,
      day && msg("planning.alert.makeUpEnds", { count: days.length, day }),
    ].flatMap((line) => line || []);
  };
}

export async function closeDates(
  tx: Tx,
  input: BodyOf<typeof api.closeDates>,
): Promise<{ facts: FactsOf<typeof api.closeDates>; answer: Closure }> {
  refusePastDay(tx, "toDate", input.toDate);
  const closure = await insertRow(tx, "closure", {
    id: newId(),
    ...input,
    extendMemberships: flagOf(input.extendMemberships),
  });
  const classes = (await classRowsWithin(tx, closure)).filter(
    ({ status, startsAt }) => status !== "cancelled" && startsAt > tx.now,
  );
  const why = { cancelReason: closure.reason, closureId: closure.id };
  const people: Turnout[] = [];
  for (const gymClass of classes)
    people.push(...(await callOffClass(tx, gymClass, why)));
  const extended = input.extendMemberships
    ? await extendForClosure(tx, closure)
    : [];
  const sayNewDates = newDatesOf(extended, await fitCreditsToClosures(tx));

  const turnout = groupedBy(people, ({ memberId }) => memberId);
  const memberIds = await activeMemberIds(tx);
  const closed = msg("planning.alert.closed", { range: closure });
  await notifyMany(
    tx,
    memberIds.map((memberId) => ({
      memberId,
      type: "gym_closed",
      body: [
        closed,
        ...sayTurnout(turnout.get(memberId)),
        ...sayNewDates(memberId),
      ],
      detail: closure.reason,
    })),
  );
  // A refund, a later end date or a longer make-up may let someone who waits beside a free place have it.
  for (const memberId of await waitingMemberIds(tx, tx.now))
    await offerPlacesTo(tx, memberId);
  return {
    facts: {
      classes: classes.length,
      refunds: people.filter(({ refund }) => refund).length,
      extended: extended.length,
      alerted: memberIds.length,
    },
    answer: closureOf(closure),
  };
}

/** Puts back the classes that a removed closure cancelled, and builds those that it kept out. Returns them all. */
async function restoreClasses(
  tx: Tx,
  closure: Row<"closure">,
): Promise<ClassRow[]> {
  const others = await closuresWithin(tx, closure);
  const before = await classRowsWithin(tx, closure);
  for (const row of before.filter((each) => each.closureId === closure.id)) {
    const other = rangeOn(others, row.localDate);
    await updateRow(tx, "classSession", row.id, {
      cancelReason: other?.reason ?? null,
      closureId: other?.id ?? null,
      sequence: row.sequence + 1,
      ...(!other && { status: row.changeNote ? "changed" : "scheduled" }),
    });
  }
  const { fromDate, toDate } = closure;
  for (const week of await weeksStarting(tx, mondayOf(fromDate), toDate)) {
    const empty = daysOfWeek(week.startDate).filter(
      (day) =>
        rangeOn([closure], day) &&
        !before.some(({ localDate }) => localDate === day),
    );
    if (week.fromTemplate) await buildDays(tx, week, empty);
  }
  const running = (rows: ClassRow[]): ClassRow[] =>
    rows.filter(({ status }) => status !== "cancelled");
  return running(await classRowsWithin(tx, closure));
}

/** Regulars get their places back, unless they had given them up. Anyone else chooses whether to book again. */
async function enrolAgain(
  tx: Tx,
  closure: Row<"closure">,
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
    closure,
    await findRegulars(tx),
    ({ memberId }, { id }) =>
      classIds.includes(id) && !gaveUp.has(id + memberId),
  );
}

export async function reopenDates(
  tx: Tx,
  id: string,
): Promise<FactsOf<typeof api.reopenDates>> {
  const closure = found(await findRow(tx, "closure", id));
  if (closure.fromDate <= tx.today) throw new Refusal("CLOSURE_BEGUN");
  const shortened = await takeBackClosureExtension(tx, id);
  await deleteRow(tx, "closure", id);
  const sayNewDates = newDatesOf(shortened, await fitCreditsToClosures(tx));
  const classes = await restoreClasses(tx, closure);
  const outcomes = await enrolAgain(tx, closure, classes);

  const news = groupedBy(slotNewsOf(outcomes), ({ memberId }) => memberId);
  const memberIds = await activeMemberIds(tx);
  const reopened = msg("planning.alert.reopened", { range: closure });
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
