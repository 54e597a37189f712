// Dates, as spreadsheets and people spell them.
import { day, msg, plusDays } from "@gym/contract";
import { foldText } from "../../../utils/folding";
import { invalidField } from "../../../utils/refusal";
import { monthNamed, weekdayNamed } from "./calendarWords";

export type DateOrder = "dmy" | "mdy";

const TIME_OF_DAY = /[t, ]\d{1,2}:\d{2}.*$/;
const SPREADSHEET_EPOCH = "1899-12-30";

function partsOf(text: string): string[] {
  const bare = foldText(text)
    .replace(TIME_OF_DAY, "")
    .replace(/(\d)(st|nd|rd|th)\b|\b(of|del?)\b/g, "$1");
  const parts =
    /^(\d{4})(\d\d)(\d\d)$/.exec(bare)?.slice(1) ??
    bare.match(/\d+|\p{L}+/gu) ??
    [];
  // "Mar" is a weekday in Spanish and Italian, but only when a whole date follows it.
  return parts.length === 4 && weekdayNamed(parts[0] ?? "")
    ? parts.slice(1)
    : parts;
}

/** The first two numbers of a date such as 03/04/2028, whose order is not given by its own shape. */
function unorderedPair(text: string): [number, number] | null {
  const parts = partsOf(text);
  return /^\d\d? \d\d? (\d\d|\d{4})$/.test(parts.join(" "))
    ? [Number(parts[0]), Number(parts[1])]
    : null;
}

/** One file has one order. A number above 12 anywhere settles it; without one, staff are asked. */
export function settleDateOrder(
  dates: { line: number; text: string }[],
): DateOrder {
  const pairs = dates.flatMap((date) => {
    const pair = unorderedPair(date.text);
    return pair ? [{ ...date, first: pair[0], second: pair[1] }] : [];
  });
  const dayFirst = pairs.find(
    ({ first, second }) => first > 12 && second <= 12,
  );
  const monthFirst = pairs.find(
    ({ first, second }) => second > 12 && first <= 12,
  );
  if (dayFirst && monthFirst) {
    throw invalidField(
      "file",
      msg("members.import.mixedDates", {
        dayLine: dayFirst.line,
        dayFirst: dayFirst.text,
        monthLine: monthFirst.line,
        monthFirst: monthFirst.text,
      }),
    );
  }
  const unclear = pairs.find(
    ({ first, second }) => first !== second && first <= 12 && second <= 12,
  );
  if (!dayFirst && !monthFirst && unclear) {
    throw invalidField(
      "dateOrder",
      msg("members.import.askDateOrder", {
        text: unclear.text,
        line: unclear.line,
      }),
    );
  }
  return monthFirst ? "mdy" : "dmy";
}

function yearMonthDay(
  parts: string[],
  order: DateOrder,
): (string | number | undefined)[] {
  const [first = "", second, third] = parts;
  const named = parts.findIndex((part) => /^\p{L}{3,}$/u.test(part));
  const month = monthNamed(parts[named] ?? "");
  if (named === 0) return [third, month, second];
  if (/^\d{4}$/.test(first))
    return [first, named === 1 ? month : second, third];
  if (named === 1) return [third, month, first];
  return order === "dmy" ? [third, second, first] : [third, first, second];
}

/** Null where the text is no real date. */
export function readDate(text: string, order: DateOrder): string | null {
  // A spreadsheet's own count of days, which shows when a cell loses its date format.
  if (/^[3-6]\d{4}([.,]\d+)?$/.test(text))
    return plusDays(SPREADSHEET_EPOCH, parseInt(text, 10));
  const parts = partsOf(text);
  if (parts.length !== 3) return null;
  const [year = "", month, date] = yearMonthDay(parts, order).map((part) =>
    String(part).padStart(2, "0"),
  );
  return (
    day.safeParse(`${year.length === 2 ? "20" : ""}${year}-${month}-${date}`)
      .data ?? null
  );
}
