// Moving end dates for pauses and closures. A day that several of them cover extends a membership once.
import {
  daysApart,
  groupedBy,
  laterDay,
  msg,
  plusDays,
  type DayRange,
  type Message,
} from "@gym/contract";
import { insertRows } from "../../db/bulk";
import type { Tx } from "../../db/store";
import {
  deleteExtensions,
  extensionsFrom,
  type ExtensionRow,
} from "../../repository/extensions";
import {
  setEndDates,
  termsExtendedBy,
  termsOwedBy,
  type Term,
} from "../../repository/memberships";
import { recordAccountEvents } from "../accounts/history";

type Dated = Pick<Term, "memberId" | "startDate" | "endDate">;
type Cause = DayRange & { id: string };

export interface EndDateChange {
  memberId: string;
  before: string;
  after: string;
  /** A sentence for the member's alert. */
  sentence: Message;
}

/** How many of these days no other range covers. */
function daysOnlyIn(range: DayRange, others: DayRange[]): number {
  let days = 0;
  let next = range.fromDate;
  const inOrder = others.toSorted((a, b) =>
    a.fromDate.localeCompare(b.fromDate),
  );
  for (const other of inOrder) {
    if (other.fromDate > range.toDate) break;
    days += Math.max(0, daysApart(next, other.fromDate));
    next = laterDay(next, plusDays(other.toDate, 1));
  }
  return days + Math.max(0, daysApart(next, range.toDate) + 1);
}

/** Moves each end date by the days that only its row covers. The rows must not be stored at this moment. */
async function moveEndDates(
  tx: Tx,
  terms: Dated[],
  rows: ExtensionRow[],
  direction: 1 | -1,
): Promise<EndDateChange[]> {
  const [first] = rows;
  if (!first) return [];
  const earliest = rows.map((row) => row.fromDate).sort()[0] ?? first.fromDate;
  const only = rows.length === 1 ? first.memberId : undefined;
  const others = groupedBy(
    await extensionsFrom(tx, earliest, only),
    (row) => row.memberId,
  );
  const days = new Map(
    rows.map((row) => [
      row.memberId,
      daysOnlyIn(row, others.get(row.memberId) ?? []),
    ]),
  );
  const changes = terms.flatMap(({ memberId, startDate, endDate: before }) => {
    const moved = plusDays(before, direction * (days.get(memberId) ?? 0));
    const after = laterDay(moved, startDate);
    const sentence = msg("membership.endDateNow", { day: after });
    return after === before ? [] : [{ memberId, before, after, sentence }];
  });
  for (const [endDate, group] of groupedBy(changes, ({ after }) => after))
    await setEndDates(
      tx,
      group.map(({ memberId }) => memberId),
      endDate,
    );
  return changes;
}

/** Days before a membership starts cost it nothing, so they do not count. */
export async function extendTerms(
  tx: Tx,
  terms: Dated[],
  cause: Cause,
): Promise<EndDateChange[]> {
  const rows = terms.map(({ memberId, startDate }) => ({
    memberId,
    causeId: cause.id,
    fromDate: laterDay(cause.fromDate, startDate),
    toDate: cause.toDate,
  }));
  const changes = await moveEndDates(tx, terms, rows, 1);
  await insertRows(tx, "extension", rows);
  return changes;
}

export async function takeBackExtensions(
  tx: Tx,
  causeId: string,
): Promise<EndDateChange[]> {
  const terms = await termsExtendedBy(tx, causeId);
  return moveEndDates(tx, terms, await deleteExtensions(tx, causeId), -1);
}

function recordChanges(
  tx: Tx,
  action: "extended" | "extension_taken_back",
  changes: EndDateChange[],
): Promise<void> {
  return recordAccountEvents(
    tx,
    action,
    changes.map(({ memberId, before, after }) => ({
      memberId,
      from: before,
      to: after,
    })),
  );
}

/**
 * Extends, once, every active member whose membership covers a day of the closure. One that would have ended during
 * the closure gets its whole length too, so that its remaining days fall after it.
 * The caller alerts the members, and offers them places.
 */
export async function extendForClosure(
  tx: Tx,
  closure: Cause,
): Promise<EndDateChange[]> {
  const terms = await termsOwedBy(tx, closure);
  const changes = await extendTerms(tx, terms, closure);
  await recordChanges(tx, "extended", changes);
  return changes;
}

/** Takes back the days that no pause or other closure covers. The caller alerts the members. */
export async function takeBackClosureExtension(
  tx: Tx,
  closureId: string,
): Promise<EndDateChange[]> {
  const changes = await takeBackExtensions(tx, closureId);
  await recordChanges(tx, "extension_taken_back", changes);
  return changes;
}
