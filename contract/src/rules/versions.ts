import coerce from "semver/functions/coerce.js";

/** What both versions are until staff set them. Nothing is older. */
export const NO_VERSION = "0.0.0";

/** One to three numbers, then any build suffix. */
export const VERSION_PATTERN =
  /^v?\d{1,9}(\.\d{1,9}){0,2}([-+. (][\w.+() -]{0,40})?$/;

function numbersOf(version: string | null | undefined) {
  return version && VERSION_PATTERN.test(version)
    ? coerce(version, { loose: true })
    : null;
}

/** False whenever either side is unknown or unreadable, so doubt never blocks anyone. */
export function isOlderVersion(
  version: string | null | undefined,
  than: string | null | undefined,
): boolean {
  const [left, right] = [numbersOf(version), numbersOf(than)];
  return left !== null && right !== null && left.compare(right) < 0;
}

/** "ending" is an app that a minimum will block once it starts. */
export type VersionStatus = "current" | "behind" | "ending" | "blocked";

interface Versions {
  minimum: string;
  latest: string;
  upcoming?: { minimum: string; requiredFrom: string };
}

export function versionStatus(
  installed: string | null | undefined,
  release: Versions | undefined,
): VersionStatus {
  if (isOlderVersion(installed, release?.minimum)) return "blocked";
  if (isOlderVersion(installed, release?.upcoming?.minimum)) return "ending";
  return isOlderVersion(installed, release?.latest) ? "behind" : "current";
}

/** The minimum and its date as staff entered them, whether or not it has started. */
export function announcedMinimum({ minimum, upcoming }: Versions): {
  minimum: string;
  requiredFrom: string | null;
} {
  return upcoming ?? { minimum, requiredFrom: null };
}
