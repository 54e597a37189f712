import {
  earlierDay,
  inLocale,
  laterDay,
  plusDays,
  t,
  type DayRange,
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

function outcomeOf(booking: ExportedBooking, now: string): string {
  const { status, cancelledAs, endsAt } = booking;
  if (status === "cancelled")
    return t(`insights.cancelled.${cancelledAs ?? "early"}`);
  const attended = status === "booked" && endsAt <= now;
  return t(`insights.outcome.${attended ? "attended" : status}`);
}

function cellsOf(booking: ExportedBooking, now: string): CsvCell[] {
  return [
    booking.fullName,
    booking.email,
    booking.localDate,
    booking.localTime,
    booking.name,
    booking.instructor,
    outcomeOf(booking, now),
    t(`insights.paidWith.${booking.paidWith}`),
    t(`insights.source.${booking.source}`),
  ];
}

/** A week at a time, so that years of bookings neither fill the memory nor hold up other calls. */
export async function* bookingsAsCsv(
  scope: Scope,
  range: DayRange,
): AsyncGenerator<string> {
  yield inLocale(scope.locale, () =>
    csvFile(
      COLUMNS.map((column) => t(`insights.column.${column}`)),
      [],
    ),
  );
  for (const monday of mondaysOf(range)) {
    const bookings = await bookingsBetween(scope, {
      fromDate: laterDay(monday, range.fromDate),
      toDate: earlierDay(plusDays(monday, 6), range.toDate),
    });
    yield inLocale(scope.locale, () =>
      csvLines(bookings.map((booking) => cellsOf(booking, scope.now))),
    );
    await nextTurn();
  }
}
