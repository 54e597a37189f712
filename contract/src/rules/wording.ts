// How dates and counts are written, in notices and on screens alike.
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import type { DayRange } from "./days";

const PATTERNS = {
  full: "d MMMM yyyy",
  dayMonth: "d MMMM",
  short: "EEE d MMM",
  weekdayDay: "EEEE d",
  weekdayDayMonth: "EEEE d MMMM",
  weekday: "EEE",
  month: "MMMM yyyy",
  day: "d",
} as const;

export function sayDay(
  day: string,
  style: keyof typeof PATTERNS = "dayMonth",
): string {
  return format(parseISO(day), PATTERNS[style]);
}

export function sayRange({ fromDate, toDate }: DayRange): string {
  if (fromDate === toDate) return sayDay(fromDate);
  const sameMonth = fromDate.slice(0, 7) === toDate.slice(0, 7);
  return `${sayDay(fromDate, sameMonth ? "day" : "dayMonth")} – ${sayDay(toDate)}`;
}

export function sayWhen(when: {
  localDate: string;
  localTime: string;
}): string {
  return `${sayDay(when.localDate, "short")}, ${when.localTime}`;
}

export function sayClass(gymClass: {
  name: string;
  localDate: string;
  localTime: string;
}): string {
  return `${gymClass.name}, ${sayWhen(gymClass)}`;
}

export function sayCount(count: number, one: string, many = `${one}s`): string {
  return `${count} ${count === 1 ? one : many}`;
}

export const PAYMENT_WORDS = { session: "session", credit: "make-up" } as const;

/** A length of time in its largest whole unit. */
export function sayMinutes(minutes: number): string {
  if (minutes > 0 && minutes % 1440 === 0)
    return sayCount(minutes / 1440, "day");
  if (minutes > 0 && minutes % 60 === 0) return sayCount(minutes / 60, "hour");
  return sayCount(minutes, "minute");
}

export const WEEKDAY_NAMES = [
  "Monday",
  "Tuesday",
  "Wednesday",
  "Thursday",
  "Friday",
  "Saturday",
  "Sunday",
] as const;

export function saySlot(slot: { weekday: number; time: string }): string {
  return `${WEEKDAY_NAMES[slot.weekday - 1]}s, ${slot.time}`;
}
