import { DAY_MS, HOUR_MS, plusDays } from "@gym/contract";
import type { Scope } from "../db/store";
import { isoOf } from "../utils/clock";

/** Deletes what has outlived its use. docs/privacy.md states these ages. */
export async function sweepOldRows({ db, nowMs, today }: Scope): Promise<void> {
  const ago = (ms: number): string => isoOf(nowMs - ms);
  await db
    .deleteFrom("throttle")
    .where("lastFailureAt", "<", ago(DAY_MS))
    .execute();
  await db
    .deleteFrom("storedAnswer")
    .where("at", "<", ago(2 * DAY_MS))
    .execute();
  await db
    .deleteFrom("crashReport")
    .where("day", "<", plusDays(today, -30))
    .execute();
  await db
    .deleteFrom("notice")
    .where("at", "<", ago(90 * DAY_MS))
    .execute();
  await db
    .deleteFrom("signIn")
    .where("lastUsedAt", "<", ago(180 * DAY_MS))
    .execute();
}

export async function sweepSignals({ db, nowMs }: Scope): Promise<void> {
  await db
    .deleteFrom("signal")
    .where("at", "<", isoOf(nowMs - HOUR_MS))
    .execute();
}
