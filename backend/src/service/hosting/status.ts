import type { ServerStatus } from "@gym/contract";
import type { Scope } from "../../db/store";
import { readBackupRecord, readClockRecord } from "../../repository/hosting";
import { momentAt } from "../../utils/zone";
import type { Health } from "./health";

export async function serverStatus(
  scope: Scope,
  health: Health,
): Promise<ServerStatus> {
  const backups = await readBackupRecord(scope);
  const { seenAt, doubtedAt } = await readClockRecord(scope);
  const dayOf = (at: string): string =>
    momentAt(at, scope.gym.timeZone).localDate;
  return {
    lastGoodBackupOn: backups.lastGoodOn,
    backupFailure: backups.failure,
    outage: (await health.outage()) ?? null,
    clockJump:
      seenAt && doubtedAt
        ? { fromDate: dayOf(seenAt), toDate: dayOf(doubtedAt) }
        : null,
    untrustedProxy: health.untrustedProxy(),
  };
}
