// Every change to the notice adds an announcement and edits none, so any earlier one can be brought back.
import {
  announcedMinimum,
  inLocale,
  isOlderVersion,
  msg,
  plusDays,
  releaseInput,
  versionStatus,
  type api,
  type BodyOf,
  type Release,
  type ReleaseFacts,
  type StorePlatform,
  type VersionStatus,
} from "@gym/contract";
import type { Tx } from "../../db/store";
import {
  announcements,
  lastAnnouncement,
  signedInPhones,
} from "../../repository/releases";
import { insertRow } from "../../repository/rows";
import {
  found,
  invalidField,
  invalidInput,
  Refusal,
} from "../../utils/refusal";
import { alertOfRelease } from "./releaseAlerts";
import { recentlyUsed } from "./releaseReport";
import { currentRelease, NO_RELEASE, releaseOn } from "./releases";

export interface Announced {
  facts: ReleaseFacts;
  answer: Release;
}

async function putInForce(
  tx: Tx,
  platform: StorePlatform,
  after: Release,
): Promise<Announced> {
  const last = await lastAnnouncement(tx, platform);
  const before = releaseOn(tx.today, last);
  const { minimum, requiredFrom } = announcedMinimum(after);
  // A date first announced for tomorrow needs no second alert today.
  const remindedAt =
    requiredFrom === last?.requiredFrom
      ? last.remindedAt
      : requiredFrom === plusDays(tx.today, 1)
        ? tx.now
        : null;
  await insertRow(tx, "appRelease", {
    platform,
    minimum,
    requiredFrom,
    earlierMinimum: requiredFrom && after.minimum,
    remindedAt,
    latest: after.latest,
    storeUrl: after.storeUrl,
    notes: JSON.stringify(after.notes),
    actorId: tx.actorId,
    at: tx.now,
  });

  const phones = await signedInPhones(tx, platform);
  const active = recentlyUsed(tx, phones);
  const count = (status: VersionStatus): number =>
    active.filter(({ version }) => versionStatus(version, after) === status)
      .length;
  const facts = {
    before,
    after,
    devices: active.length,
    blocked: count("blocked"),
    blockedLater: count("ending"),
    alerted: await alertOfRelease(tx, phones, before, after),
  };
  return { facts, answer: after };
}

/** Only a raised minimum waits for its date. A lower one frees apps at once. */
export async function announceRelease(
  tx: Tx,
  platform: StorePlatform,
  { requiredFrom, ...release }: BodyOf<typeof api.setRelease>,
): Promise<Announced> {
  if (requiredFrom && requiredFrom < tx.today)
    throw invalidField("requiredFrom", msg("versions.error.requiredFrom"));
  const inForce = (await currentRelease(tx, platform)).minimum;
  const { minimum } = release;
  if (
    !requiredFrom ||
    requiredFrom === tx.today ||
    !isOlderVersion(inForce, minimum)
  )
    return putInForce(tx, platform, release);
  const upcoming = { minimum, requiredFrom };
  return putInForce(tx, platform, { ...release, minimum: inForce, upcoming });
}

export async function amendRelease(
  tx: Tx,
  platform: StorePlatform,
  changes: BodyOf<typeof api.amendRelease>,
): Promise<Announced> {
  const current = await currentRelease(tx, platform);
  const given = Object.entries(changes).filter(
    ([, value]) => value !== undefined,
  );
  const whole = inLocale(tx.locale, () =>
    releaseInput.safeParse({
      ...current,
      ...announcedMinimum(current),
      ...Object.fromEntries(given),
    }),
  );
  if (whole.success) return announceRelease(tx, platform, whole.data);
  throw invalidInput(
    whole.error.issues.map(({ path, message }) => [path.join("."), message]),
  );
}

export async function restoreRelease(
  tx: Tx,
  platform: StorePlatform,
  seq: number | undefined,
): Promise<Announced> {
  const rows = await announcements(tx, platform);
  if (rows.length === 0) throw new Refusal("NOTHING_TO_RESTORE");
  const earlier = seq ? found(rows.find((row) => row.seq === seq)) : rows[1];
  return putInForce(tx, platform, releaseOn(tx.today, earlier));
}

/** The store address stays, for the next announcement. */
export async function withdrawRelease(
  tx: Tx,
  platform: StorePlatform,
): Promise<Announced> {
  const { latest, storeUrl } = await currentRelease(tx, platform);
  if (latest === NO_RELEASE.latest) throw new Refusal("NOTHING_TO_WITHDRAW");
  return putInForce(tx, platform, { ...NO_RELEASE, storeUrl });
}
