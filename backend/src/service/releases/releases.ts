// What is announced for each platform, and the check that blocks an app below its minimum.
import {
  isOlderVersion,
  NO_VERSION,
  type AppPlatform,
  type Release,
  type StorePlatform,
} from "@gym/contract";
import { perTopic } from "../../db/perTopic";
import type { Scope } from "../../db/store";
import { lastAnnouncement, type ReleaseRow } from "../../repository/releases";
import { Refusal } from "../../utils/refusal";

export const NO_RELEASE: Release = {
  minimum: NO_VERSION,
  latest: NO_VERSION,
  storeUrl: null,
  notes: [],
};

/** An announcement as it applies on a day. A minimum starts by the calendar alone, with no timed job. */
export function releaseOn(today: string, row: ReleaseRow | undefined): Release {
  if (!row) return NO_RELEASE;
  const { minimum, latest, storeUrl, requiredFrom, earlierMinimum } = row;
  const notes = JSON.parse(row.notes) as string[];
  const release = { minimum, latest, storeUrl, notes };
  if (!requiredFrom || requiredFrom <= today) return release;
  return {
    ...release,
    minimum: earlierMinimum ?? NO_VERSION,
    upcoming: { minimum, requiredFrom },
  };
}

export async function currentRelease(
  scope: Scope,
  platform: StorePlatform,
): Promise<Release> {
  return releaseOn(scope.today, await lastAnnouncement(scope, platform));
}

const cachedAnnouncement = perTopic(["releases"], lastAnnouncement);

export async function refuseOutdated(
  scope: Scope,
  client: { platform: AppPlatform | null; appVersion: string | null },
): Promise<void> {
  const { platform, appVersion } = client;
  if (!appVersion || !platform || platform === "web") return;
  const row = await cachedAnnouncement(scope, platform);
  if (isOlderVersion(appVersion, releaseOn(scope.today, row).minimum))
    throw new Refusal("UPDATE_REQUIRED");
}
