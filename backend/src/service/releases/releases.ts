import {
  DAY_MS,
  isOlderVersion,
  NO_VERSION,
  type Release,
  type ReleaseReport,
  type StorePlatform,
} from "@gym/contract";
import { perRevision } from "../../db/perRevision";
import type { Scope, Tx } from "../../db/store";
import type { Row } from "../../db/tables";
import { releaseChanges } from "../../repository/releases";
import { insertRow } from "../../repository/rows";
import { devicesByVersion } from "../../repository/signIns";
import { isoOf } from "../../utils/clock";
import { Refusal } from "../../utils/refusal";
import { momentAt } from "../../utils/zone";
import type { Client } from "../accounts/signIns";

const ACTIVE_DAYS = 30;
const CHANGES_SHOWN = 20;

export const NO_RELEASE: Release = {
  minimum: NO_VERSION,
  latest: NO_VERSION,
  storeUrl: null,
  notes: [],
};

function releaseOf(row: Row<"appRelease"> | undefined): Release {
  if (!row) return NO_RELEASE;
  return {
    minimum: row.minimum,
    latest: row.latest,
    storeUrl: row.storeUrl,
    notes: JSON.parse(row.notes) as string[],
  };
}

export async function currentRelease(
  scope: Scope,
  platform: StorePlatform,
): Promise<Release> {
  return releaseOf((await releaseChanges(scope, platform, 1))[0]);
}

const minimumVersion = perRevision(
  async (scope: Scope, platform: StorePlatform) =>
    (await currentRelease(scope, platform)).minimum,
);

export async function refuseOutdated(
  scope: Scope,
  { platform, appVersion }: Client,
): Promise<void> {
  if (!appVersion || !platform || platform === "web") return;
  if (isOlderVersion(appVersion, await minimumVersion(scope, platform)))
    throw new Refusal("UPDATE_REQUIRED");
}

export async function announceRelease(
  tx: Tx,
  platform: StorePlatform,
  release: Release,
): Promise<Release> {
  await insertRow(tx, "appRelease", {
    platform,
    ...release,
    notes: JSON.stringify(release.notes),
    actorId: tx.actorId,
    at: tx.now,
  });
  return release;
}

export async function restoreRelease(
  tx: Tx,
  platform: StorePlatform,
): Promise<Release> {
  const [current, previous] = await releaseChanges(tx, platform, 2);
  if (!current) throw new Refusal("NOTHING_TO_RESTORE");
  return announceRelease(tx, platform, releaseOf(previous));
}

export async function reportOnReleases(
  scope: Scope,
  platform: StorePlatform,
): Promise<ReleaseReport> {
  const changes = await releaseChanges(scope, platform, CHANGES_SHOWN);
  const devices = await devicesByVersion(
    scope,
    platform,
    isoOf(scope.nowMs - ACTIVE_DAYS * DAY_MS),
  );
  return {
    current: releaseOf(changes[0]),
    previous: changes[0] ? releaseOf(changes[1]) : null,
    devices: devices.sort((a, b) =>
      isOlderVersion(a.version, b.version) ? 1 : -1,
    ),
    changes: changes.map((row) => ({
      ...row,
      ...releaseOf(row),
      ...momentAt(row.at, scope.gym.timeZone),
    })),
  };
}
