// Wording that several screens share.
import {
  daysApart,
  sayDay,
  sayTime,
  t,
  type GymClass,
  type GymMoment,
} from "@gym/contract";

export function joined(
  ...parts: (string | false | null | undefined)[]
): string {
  return parts.filter(Boolean).join(" · ");
}

export function sayPlaces({ freePlaces, capacity }: GymClass): string {
  return freePlaces > 0
    ? t("common.placesFree", { freePlaces, capacity })
    : t("common.placesFull", { count: capacity });
}

export function sayDaysAgo(day: string, today: string): string {
  const days = daysApart(day, today);
  return days <= 0 ? t("common.today") : t("common.daysAgo", { count: days });
}

/** Who did something, and when. With no name, it was the server or its command line. */
export function sayStamp({
  by,
  localDate,
  localTime,
}: GymMoment & { by: string | null }): string {
  return joined(
    by ?? t("common.theServer"),
    `${sayDay(localDate, "full")}, ${sayTime(localTime)}`,
  );
}
