// Wording that several screens share.
import {
  daysApart,
  sayCount,
  sayDay,
  type GymClass,
  type GymMoment,
} from "@gym/contract";

/** Passes over a title or an initial, and the "Lee," of "Lee, Sam". */
export function firstName(fullName: string): string {
  return fullName.split(" ").find((word) => !/[.,]$/.test(word)) ?? fullName;
}

export function joined(
  ...parts: (string | false | null | undefined)[]
): string {
  return parts.filter(Boolean).join(" · ");
}

export function sayPlaces({ freePlaces, capacity }: GymClass): string {
  return freePlaces > 0
    ? `${freePlaces} of ${capacity} free`
    : `Full, ${sayCount(capacity, "place")}`;
}

export function sayDaysAgo(day: string, today: string): string {
  const days = daysApart(day, today);
  return days <= 0 ? "today" : `${sayCount(days, "day")} ago`;
}

/** Who did something, and when. With no name, it was the server or its command line. */
export function sayStamp({
  by,
  localDate,
  localTime,
}: GymMoment & { by: string | null }): string {
  return joined(
    by ?? "The server",
    `${sayDay(localDate, "full")}, ${localTime}`,
  );
}
