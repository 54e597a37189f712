// How dates, times and lists are written. Their names and word order come from the catalogue.
import { weekdayOf, type DayRange } from "../rules/days";
import { currentLocale, i18n } from "./locale";
import type { DayStyle, FormatInputs, MessageKey, WallTime } from "./types";

/** Fills a message's placeholders with values that are already text. */
export function fill(
  key: MessageKey,
  values: Record<string, string | number> = {},
): string {
  const count = typeof values.count === "number" ? values.count : undefined;
  return i18n.t(key, { lng: currentLocale().language, count, replace: values });
}

const nameFrom = (key: MessageKey, position: number): string =>
  fill(key).split("|")[position - 1] ?? "";

/** Monday is 1. */
export function sayWeekday(
  weekday: number,
  style: "long" | "short" | "initial" = "long",
): string {
  return nameFrom(`date.weekdays.${style}`, weekday);
}

export function sayDay(day: string, style: DayStyle = "dayMonth"): string {
  const [year = 0, month = 0, date = 0] = day.split("-").map(Number);
  const weekday = weekdayOf(day);
  return fill(`date.${style}`, {
    year,
    date,
    month: nameFrom("date.months.long", month),
    shortMonth: nameFrom("date.months.short", month),
    weekday: sayWeekday(weekday),
    shortWeekday: sayWeekday(weekday, "short"),
  });
}

/** An `HH:mm` time, on the gym's 12- or 24-hour clock. */
export function sayTime(time: string): string {
  if (currentLocale().clock === 24) return time;
  const hour = Number(time.slice(0, 2));
  return fill(hour < 12 ? "date.am" : "date.pm", {
    time: `${hour % 12 || 12}${time.slice(2)}`,
  });
}

const TYPED_TIME =
  /^(\d{1,2})(?:[:.h]?([0-5]\d))?\s*(?:([ap])\.?\s*(?:m\.?)?)?$/i;

/** `HH:mm` from a time as people type it: 18:00, 18.30, 1830, 6 pm. With no am or pm, the hour counts to 24. */
export function readTime(text: string): string | undefined {
  const [, typedHour, minutes = "00", half] =
    TYPED_TIME.exec(text.trim()) ?? [];
  const hour = Number(typedHour);
  if (!(half ? hour >= 1 && hour <= 12 : hour <= 23)) return undefined;
  const onClock = half
    ? (hour % 12) + (half.toLowerCase() === "p" ? 12 : 0)
    : hour;
  return `${String(onClock).padStart(2, "0")}:${minutes}`;
}

export function sayRange({ fromDate, toDate }: DayRange): string {
  if (fromDate === toDate) return sayDay(fromDate);
  const sameMonth = fromDate.slice(0, 7) === toDate.slice(0, 7);
  return `${sayDay(fromDate, sameMonth ? "day" : "dayMonth")} – ${sayDay(toDate)}`;
}

export function sayWhen({ localDate, localTime }: WallTime): string {
  return `${sayDay(localDate, "short")}, ${sayTime(localTime)}`;
}

export function sayClass(gymClass: FormatInputs["class"]): string {
  return `${gymClass.name}, ${sayWhen(gymClass)}`;
}

export function saySlot({ weekday, time }: FormatInputs["slot"]): string {
  return `${nameFrom("date.weekdays.every", weekday)}, ${sayTime(time)}`;
}

/** A length of time in its largest whole unit. */
export function sayMinutes(minutes: number): string {
  if (minutes > 0 && minutes % 1440 === 0)
    return fill("common.days", { count: minutes / 1440 });
  if (minutes > 0 && minutes % 60 === 0)
    return fill("common.hours", { count: minutes / 60 });
  return fill("common.minutes", { count: minutes });
}

export function sayList(items: string[]): string {
  const last = items.at(-1) ?? "";
  return items.length < 2
    ? last
    : fill("common.list", { others: items.slice(0, -1).join(", "), last });
}
