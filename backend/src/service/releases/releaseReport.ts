import {
  DAY_MS,
  groupedBy,
  isOlderVersion,
  type ReleaseReport,
  type StorePlatform,
} from "@gym/contract";
import type { Scope } from "../../db/store";
import {
  announcements,
  signedInPhones,
  type Phone,
} from "../../repository/releases";
import { isoOf } from "../../utils/clock";
import { momentAt } from "../../utils/zone";
import { releaseOn } from "./releases";

const ACTIVE_DAYS = 30;

export function recentlyUsed(scope: Scope, phones: Phone[]): Phone[] {
  const since = isoOf(scope.nowMs - ACTIVE_DAYS * DAY_MS);
  return phones.filter(({ lastUsedAt }) => lastUsedAt >= since);
}

export async function reportOnReleases(
  scope: Scope,
  platform: StorePlatform,
): Promise<ReleaseReport> {
  const rows = await announcements(scope, platform);
  const current = releaseOn(scope.today, rows[0]);
  const phones = recentlyUsed(scope, await signedInPhones(scope, platform));
  const moment = (at: string) => momentAt(at, scope.gym.timeZone);
  return {
    current,
    previous: rows[0] ? releaseOn(scope.today, rows[1]) : null,
    devices: [...groupedBy(phones, ({ version }) => version)]
      .map(([version, { length }]) => ({ version, count: length }))
      .sort((a, b) => (isOlderVersion(a.version, b.version) ? 1 : -1)),
    behind: phones
      .filter(({ version }) => isOlderVersion(version, current.latest))
      .map((phone) => ({
        ...phone,
        lastUsedOn: moment(phone.lastUsedAt).localDate,
      })),
    changes: rows.map((row) => ({
      seq: row.seq,
      by: row.by,
      ...releaseOn(scope.today, row),
      ...moment(row.at),
    })),
  };
}
