import {
  sameName,
  spansOverlap,
  t,
  weekdayOf,
  type GymClass,
  type WeeklySpan,
} from "@gym/contract";

export interface Placed extends WeeklySpan {
  classTypeId: string;
  instructor: string;
  room: string;
}

type Named = Placed & { name: string };

export const placedOf = (gymClass: GymClass): Named => ({
  ...gymClass,
  weekday: weekdayOf(gymClass.localDate),
  time: gymClass.localTime,
});

function clashOf(wanted: Placed, other: Named): string | undefined {
  if (!spansOverlap(wanted, other)) return undefined;
  const { name, instructor, room, weekday, time } = other;
  const values = { name, instructor, room, slot: { weekday, time } };
  if (sameName(instructor, wanted.instructor))
    return t("planning.clash.instructor", values);
  if (sameName(room, wanted.room)) return t("planning.clash.room", values);
  const twin =
    other.classTypeId === wanted.classTypeId && other.time === wanted.time;
  return twin ? t("planning.clash.twin", values) : undefined;
}

/** Warns of an instructor or a room in two places at once. Saving is still allowed, as a room can be shared. */
export function sayClashes(
  wanted: Placed[],
  others: Named[],
): string | undefined {
  const clashes = wanted.flatMap((one) =>
    others.flatMap((other) => clashOf(one, other) ?? []),
  );
  return clashes.slice(0, 2).join(" ") || undefined;
}
