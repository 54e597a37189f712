import {
  earlierDay,
  laterDay,
  mondayOf,
  plusDays,
  type DayRange,
  type Membership,
} from "@gym/contract";

export const RANGE_PRESETS = ["This week", "Next two weeks"] as const;
export type RangePreset = (typeof RANGE_PRESETS)[number];

/** Trimmed to the membership where the two overlap. Otherwise left whole, so that the form can say why it will not do. */
export function presetRange(
  preset: RangePreset,
  membership: Membership | null,
  today: string,
): DayRange {
  const day = (offset: number): string => plusDays(mondayOf(today), offset);
  const whole =
    preset === "This week"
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
