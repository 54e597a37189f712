import {
  daysApart,
  DEFAULT_INSIGHT_WEEKS,
  MAX_INSIGHT_YEARS,
  mondayOf,
  msg,
  plusDays,
  plusMonths,
  weeksUpTo,
  type DayRange,
} from "@gym/contract";
import { invalidField } from "../../utils/refusal";

export function rangeAskedFor(
  asked: Partial<DayRange>,
  today: string,
): DayRange {
  const toDate = asked.toDate ?? today;
  const fromDate =
    asked.fromDate ?? weeksUpTo(toDate, DEFAULT_INSIGHT_WEEKS).fromDate;
  if (toDate < fromDate)
    throw invalidField("toDate", msg("insights.endsBeforeStart"));
  if (toDate > plusMonths(fromDate, 12 * MAX_INSIGHT_YEARS))
    throw invalidField(
      "toDate",
      msg("insights.rangeTooLong", { years: MAX_INSIGHT_YEARS }),
    );
  return { fromDate, toDate };
}

/** The Monday of each week that has a day in the range. */
export function mondaysOf({ fromDate, toDate }: DayRange): string[] {
  const first = mondayOf(fromDate);
  const weeks = Math.floor(daysApart(first, toDate) / 7) + 1;
  return Array.from({ length: weeks }, (_, week) => plusDays(first, 7 * week));
}
