import { daysApart, NO_VERSION, t, type Release } from "@gym/contract";

/** 1.3.0 reads as 1.3. */
export const shortVersion = (version: string): string =>
  version.replace(/^(\d+\.\d+)\.0$/, "$1");

export const sayAvailable = (latest: string): string =>
  t("update.available", { version: shortVersion(latest) });

/** An app that is offline on the day itself has not heard that it is blocked, and still says "today". */
export const sayCountdown = (requiredFrom: string, today: string): string =>
  t("update.daysLeft", { count: Math.max(daysApart(today, requiredFrom), 1) });

export function sayRelease({ latest, minimum, upcoming }: Release): string {
  if (latest === NO_VERSION) return t("versions.noNotice");
  if (upcoming)
    return t("versions.withUpcoming", {
      latest,
      minimum: upcoming.minimum,
      day: upcoming.requiredFrom,
    });
  return minimum === NO_VERSION
    ? t("versions.noMinimum", { latest })
    : t("versions.withMinimum", { latest, minimum });
}
