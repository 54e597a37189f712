import type { Sql } from "../db/engine";
import type { Row } from "../db/tables";

const CRASH_REPORTS_KEPT = 1000;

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

export async function hasCrashReport(
  { db }: Sql,
  keyHash: string,
): Promise<boolean> {
  return Boolean(
    await db
      .selectFrom("crashReport")
      .select("seq")
      .where("keyHash", "=", keyHash)
      .executeTakeFirst(),
  );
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
