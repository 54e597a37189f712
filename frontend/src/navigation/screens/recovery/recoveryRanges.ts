import {
  earlierDay,
  rangeOn,
  laterDay,
  mondayOf,
  plusDays,
  type DayRange,
  type Membership,
} from "@gym/contract";

export const RANGE_PRESETS = ["thisWeek", "nextTwoWeeks"] as const;
export type RangePreset = (typeof RANGE_PRESETS)[number];

/** Trimmed to the membership where the two overlap. Otherwise left whole, so that the form can say why it will not do. */
export function presetRange(
  preset: RangePreset,
  membership: Membership | null,
  today: string,
): DayRange {
  const day = (offset: number): string => plusDays(mondayOf(today), offset);
  const whole =
    preset === "thisWeek"
      ? { fromDate: today, toDate: day(6) }
      : { fromDate: day(7), toDate: day(20) };
  if (!membership) return whole;
  const trimmed = {
    fromDate: laterDay(whole.fromDate, membership.startDate),
    toDate: earlierDay(whole.toDate, membership.endDate),
  };
  return trimmed.fromDate <= trimmed.toDate ? trimmed : whole;
}

/** What is left of a range from today on, if anything. */
export function restOfRange(
  { fromDate, toDate }: DayRange,
  today: string,
): DayRange | undefined {
  return toDate < today
    ? undefined
    : { fromDate: laterDay(fromDate, today), toDate };
}

/**
 * The days that a new request could start with, best first. For a named class that is its week, so that the
 * member still has a choice if the class fills, or else its day alone.
 */
export function startingRanges(
  { range, wanted }: { range?: DayRange; wanted?: { localDate: string } },
  membership: Membership | null,
  today: string,
): [DayRange, ...DayRange[]] {
  if (wanted) {
    const day = wanted.localDate;
    const weekFrom = laterDay(mondayOf(day), today);
    const week = presetRange("thisWeek", membership, weekFrom);
    const alone = { fromDate: day, toDate: day };
    return rangeOn([week], day) ? [week, alone] : [alone];
  }
  const thisWeek = presetRange("thisWeek", membership, today);
  const later = presetRange("nextTwoWeeks", membership, today);
  const rest = range && restOfRange(range, today);
  return rest ? [rest, thisWeek, later] : [thisWeek, later];
}
