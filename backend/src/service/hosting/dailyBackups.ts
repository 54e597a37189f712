import { existsSync } from "node:fs";
import { HOUR_MS, msg, type BackupFailure } from "@gym/contract";
import {
  dailyBackupFile,
  fillSeries,
  pruneBackups,
} from "../../db/backups/folder";
import { runInThread } from "../../db/backups/thread";
import type { Place } from "../../db/connect";
import { outageOf } from "../../db/outages";
import type { Store, Tx } from "../../db/store";
import { readBackupRecord, saveBackupRecord } from "../../repository/hosting";
import { notifyThoseWhoCan } from "../notices/notices";

function failureOf(error: unknown): BackupFailure {
  const outage = outageOf(error);
  return outage === "damaged" || outage === "disk_full" ? outage : "unwritable";
}

async function recordSuccess(tx: Tx, day: string): Promise<void> {
  const { lastGoodOn, failure } = await readBackupRecord(tx);
  if (lastGoodOn === day && !failure) return;
  await saveBackupRecord(tx, { lastGoodOn: day, failure: null });
}

/** Staff are alerted once a day, however often it is tried and by however many servers. */
async function recordFailure(tx: Tx, failure: BackupFailure): Promise<void> {
  const { failedOn } = await readBackupRecord(tx);
  await saveBackupRecord(tx, { failedOn: tx.today, failure });
  if (failedOn === tx.today) return;
  await notifyThoseWhoCan(tx, "manageSettings", {
    type: "backup_failed",
    body: msg(`server.backupFailure.${failure}`),
  });
}

/** Returns a function that makes today's backup if there is none yet. After a failure it waits an hour. */
export function createDailyBackups(
  store: Store,
  place: Place,
  script: string,
): (options: { prune: boolean }) => Promise<void> {
  let failedAtMs = -Infinity;
  return async ({ prune }) => {
    const { today, nowMs } = await store.read();
    if (Math.abs(nowMs - failedAtMs) < HOUR_MS) return;
    try {
      const file = await dailyBackupFile(place, today);
      if (!existsSync(file)) await runInThread(script, { backUp: place, file });
      await fillSeries(place, today);
      if (prune) await pruneBackups(place, today);
    } catch (error) {
      failedAtMs = nowMs;
      // On a full disk this fails too, and the backup's error is the one to log.
      await store
        .write(null, (tx) => recordFailure(tx, failureOf(error)))
        .catch(() => {});
      throw new Error(`The daily backup failed: ${(error as Error).message}`);
    }
    await store.write(null, (tx) => recordSuccess(tx, today));
  };
}
