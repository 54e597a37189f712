import {
  earlierDay,
  inLocale,
  laterDay,
  plusDays,
  say,
  type DayRange,
  type MessageKey,
} from "@gym/contract";
import { csvFile, csvLines, type CsvCell } from "@gym/contract/csv";
import { setImmediate as nextTurn } from "node:timers/promises";
import type { Scope } from "../../db/store";
import {
  bookingsBetween,
  type ExportedBooking,
} from "../../repository/insights";
import { mondaysOf } from "./ranges";

const COLUMNS = [
  "member",
  "email",
  "date",
  "time",
  "class",
  "instructor",
  "outcome",
  "paidWith",
  "source",
] as const;

function outcomeOf(booking: ExportedBooking, now: string): MessageKey {
  const { status, cancelledAs, endsAt } = booking;
  if (status === "cancelled")
    return `insights.cancelled.${cancelledAs ?? "early"}`;
  const attended = status === "booked" && endsAt <= now;
  return `insights.outcome.${attended ? "attended" : status}`;
}

function cellsOf(
  booking: ExportedBooking,
  now: string,
  word: (key: MessageKey) => string,
): CsvCell[] {
  return [
    booking.fullName,
    booking.email,
    booking.localDate,
    booking.localTime,
    booking.name,
    booking.instructor,
    word(outcomeOf(booking, now)),
    word(`insights.paidWith.${booking.paidWith}`),
    word(`insights.source.${booking.source}`),
  ];
}

/** A week at a time, so that years of bookings neither fill the memory nor hold up other calls. */
export async function* bookingsAsCsv(
  scope: Scope,
  range: DayRange,
): AsyncGenerator<string> {
  // The same few words fill every row, and looking one up costs more than the rest of a row.
  const words = new Map<MessageKey, string>();
  const word = (key: MessageKey): string => {
    const text = words.get(key) ?? inLocale(scope.locale, () => say({ key }));
    words.set(key, text);
    return text;
  };
  yield csvFile(
    COLUMNS.map((column) => word(`insights.column.${column}`)),
    [],
  );
  for (const monday of mondaysOf(range)) {
    const bookings = await bookingsBetween(scope, {
      fromDate: laterDay(monday, range.fromDate),
      toDate: earlierDay(plusDays(monday, 6), range.toDate),
    });
    yield csvLines(
      bookings.map((booking) => cellsOf(booking, scope.now, word)),
    );
    await nextTurn();
  }
}
