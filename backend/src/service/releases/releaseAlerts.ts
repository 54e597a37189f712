// Who is told about a version. These alerts are how the notice reaches a phone whose app is closed.
import {
  groupedBy,
  isOlderVersion,
  msg,
  plusDays,
  storePlatform,
  versionStatus,
  type Release,
} from "@gym/contract";
import type { Tx } from "../../db/store";
import {
  lastAnnouncement,
  markReminded,
  signedInPhones,
  type Phone,
} from "../../repository/releases";
import { hasHappened, isDaytime } from "../../utils/daytime";
import { notifyMany, type NoticeDraft } from "../notices/notices";
import { releaseOn } from "./releases";

/** Someone with several devices gets one alert, about the oldest of them. */
async function alertOwners(
  tx: Tx,
  phones: Phone[],
  newsFor: (version: string) => NoticeDraft | undefined,
): Promise<number> {
  const byOwner = groupedBy(phones, ({ memberId }) => memberId);
  const alerts = [...byOwner].flatMap(([memberId, owned]) => {
    const news = owned
      .sort((a, b) => (isOlderVersion(a.version, b.version) ? -1 : 1))
      .map(({ version }) => newsFor(version))
      .find(Boolean);
    return news ? [{ memberId, ...news }] : [];
  });
  await notifyMany(tx, alerts);
  return alerts.length;
}

const deadlineAlert = (day: string): NoticeDraft => ({
  type: "update_required_soon",
  body: msg("update.alert.requiredFrom", { day }),
});

/** Nothing, unless the change is news to this version: mending a typing mistake in the notes alerts nobody. */
function newsOf(
  version: string,
  before: Release,
  after: Release,
): NoticeDraft | undefined {
  const [was, is] = [before, after].map((one) => versionStatus(version, one));
  const latest = { version: after.latest };
  if (is === "blocked") {
    if (was === "blocked") return undefined;
    return {
      type: "update_required",
      body: msg("update.alert.required", latest),
    };
  }
  if (is === "ending" && after.upcoming) {
    const { requiredFrom } = after.upcoming;
    const known =
      was === "ending" && before.upcoming?.requiredFrom === requiredFrom;
    return known ? undefined : deadlineAlert(requiredFrom);
  }
  if (is === "current" || !isOlderVersion(before.latest, after.latest))
    return undefined;
  return {
    type: "update_available",
    body: msg("update.alert.available", latest),
  };
}

/** Returns how many people were alerted. */
export function alertOfRelease(
  tx: Tx,
  phones: Phone[],
  before: Release,
  after: Release,
): Promise<number> {
  return alertOwners(tx, phones, (version) => newsOf(version, before, after));
}

/** On the day before a minimum starts, tells those who are still below it. */
export async function remindOfComingMinimums(tx: Tx): Promise<void> {
  if (!isDaytime(tx)) return;
  const tomorrow = plusDays(tx.today, 1);
  for (const platform of storePlatform.options) {
    const row = await lastAnnouncement(tx, platform);
    if (row?.requiredFrom !== tomorrow || hasHappened(tx, row.remindedAt))
      continue;
    await markReminded(tx, row.seq, tx.now);
    await alertOwners(tx, await signedInPhones(tx, platform), (version) =>
      versionStatus(version, releaseOn(tx.today, row)) === "ending"
        ? deadlineAlert(tomorrow)
        : undefined,
    );
  }
}
