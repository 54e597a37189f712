import { DAY_MS, HOUR_MS, plusDays } from "@gym/contract";
import type { Sql } from "../db/engine";
import { prepared, type Slots } from "../db/prepared";
import type { Scope } from "../db/store";
import type { Row } from "../db/tables";
import { isoOf } from "../utils/clock";

const CRASH_REPORTS_KEPT = 1000;

const answerQuery = prepared(
  (db, p: Slots<{ memberId: string; key: string }>) =>
    db
      .selectFrom("storedAnswer")
      .select(["fingerprint", "answer"])
      .where("key", "=", p.key)
      .where("memberId", "=", p.memberId),
);

export function findStoredAnswer(
  on: Sql,
  memberId: string,
  key: string,
): ReturnType<typeof answerQuery.one> {
  return answerQuery.one(on, { memberId, key });
}

export async function addCrashReport(
  { db }: Sql,
  report: Omit<Row<"crashReport">, "seq">,
): Promise<void> {
  const { seq } = await db
    .insertInto("crashReport")
    .values(report)
    .returning("seq")
    .executeTakeFirstOrThrow();
  await db
    .deleteFrom("crashReport")
    .where("seq", "<=", seq - CRASH_REPORTS_KEPT)
    .execute();
}

export function recentCrashReports(
  { db }: Sql,
  limit: number,
): Promise<Row<"crashReport">[]> {
  return db
    .selectFrom("crashReport")
    .selectAll()
    .orderBy("seq", "desc")
    .limit(limit)
    .execute();
}

/** Deletes what has outlived its use. docs/privacy.md states these ages. */
export async function sweepOldRows({ db, nowMs, today }: Scope): Promise<void> {
  const ago = (ms: number): string => isoOf(nowMs - ms);
  await db.deleteFrom("signal").where("at", "<", ago(HOUR_MS)).execute();
  await db
    .deleteFrom("throttle")
    .where("lastFailureAt", "<", ago(DAY_MS))
    .execute();
  await db
    .deleteFrom("storedAnswer")
    .where("at", "<", ago(2 * DAY_MS))
    .execute();
  await db
    .deleteFrom("importJob")
    .where("updatedAt", "<", ago(7 * DAY_MS))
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
