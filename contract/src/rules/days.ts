// Arithmetic on YYYY-MM-DD dates. No zone is involved, so it is safe on Hermes.
import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { formatISO } from "date-fns/formatISO";
import { getISODay } from "date-fns/getISODay";
import { lastDayOfMonth } from "date-fns/lastDayOfMonth";
import { parseISO } from "date-fns/parseISO";

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export interface DayRange {
  fromDate: string;
  toDate: string;
}

const toDay = (date: Date): string =>
  formatISO(date, { representation: "date" });

export function plusDays(day: string, days: number): string {
  return toDay(addDays(parseISO(day), days));
}

/** Keeps the day of the month, or takes the month's last day where it has none. */
export function plusMonths(day: string, months: number): string {
  return toDay(addMonths(parseISO(day), months));
}

export function monthEnd(day: string): string {
  return toDay(lastDayOfMonth(parseISO(day)));
}

/** Monday is 1 and Sunday 7. */
export function weekdayOf(day: string): number {
  return getISODay(parseISO(day));
}

export function mondayOf(day: string): string {
  return plusDays(day, 1 - weekdayOf(day));
}

export function daysApart(from: string, to: string): number {
  return differenceInCalendarDays(parseISO(to), parseISO(from));
}

export function daysOfWeek(monday: string): string[] {
  return Array.from({ length: 7 }, (_, index) => plusDays(monday, index));
}

export function weekRange(monday: string): DayRange {
  return { fromDate: monday, toDate: plusDays(monday, 6) };
}

export const laterDay = (a: string, b: string): string => (a > b ? a : b);
export const earlierDay = (a: string, b: string): string => (a < b ? a : b);

export function rangesOverlap(a: DayRange, b: DayRange): boolean {
  return a.fromDate <= b.toDate && b.fromDate <= a.toDate;
}
