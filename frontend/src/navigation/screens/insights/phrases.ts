import {
  currentLocale,
  t,
  type Attendance,
  type WeeklyClassFigures,
} from "@gym/contract";

export const sayNumber = (value: number): string =>
  value.toLocaleString(currentLocale().language, { maximumFractionDigits: 1 });

export function sayShare(part: number, whole: number): string {
  return whole === 0
    ? "–"
    : t("insights.percent", { value: Math.round((100 * part) / whole) });
}

/** What late cancels and no-shows are a share of: everyone who was expected once the cutoff had passed. */
export const expected = (figures: Attendance): number =>
  figures.visits + figures.noShows + figures.lateCancels;

export function sayWeeklyClass(gymClass: WeeklyClassFigures): string {
  return t("insights.weeklyClass", { name: gymClass.name, slot: gymClass });
}

export function sayPlacesTaken(figures: Attendance): string {
  return t("insights.placesTaken", {
    taken: sayNumber(figures.placesFilled / figures.classes),
    places: sayNumber(figures.places / figures.classes),
  });
}
