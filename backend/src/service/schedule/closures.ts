// Closing the gym for some days.
import {
  groupedBy,
  indexedBy,
  laterDay,
  msg,
  plusDays,
  plusMonths,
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
import { classRowsWithin, waitingMemberIds } from "../../repository/classes";
import { closuresWithin } from "../../repository/planning";
import { insertRow, newId } from "../../repository/rows";
import { offerPlacesTo } from "../booking/promotion";
import { extendForClosure, type EndDateChange } from "../membership/extensions";
import { notifyMany } from "../notices/notices";
import { fitCreditsToClosures, type MovedCredit } from "../requests/closedDays";
import { activeMemberIds } from "./alerts";
import { callOffClass, type Turnout } from "./classes";
import { refusePastDay } from "./timing";

const MONTHS_LISTED = 24;
/** A sudden closure may be entered some days late. Any earlier start is taken for a slip. */
const MOST_DAYS_LATE = 7;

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
export function newDatesOf(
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
  refusePastDay(tx, "fromDate", plusDays(input.fromDate, MOST_DAYS_LATE));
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

/** Timed work. A membership can come to cover a closure after it was entered, as by a renewal. It gains the closed days still to come. */
export async function extendForComingClosures(tx: Tx): Promise<void> {
  for (const closure of await closuresWithin(tx, { fromDate: tx.today })) {
    if (!closure.extendMemberships) continue;
    const fromDate = laterDay(closure.fromDate, tx.today);
    const extended = await extendForClosure(tx, { ...closure, fromDate });
    await notifyMany(
      tx,
      extended.map(({ memberId, sentence }) => ({
        memberId,
        type: "membership_changed",
        body: [msg("planning.alert.closed", { range: closure }), sentence],
        detail: closure.reason,
      })),
    );
    for (const { memberId } of extended) await offerPlacesTo(tx, memberId);
  }
}
