import type { Updateable } from "kysely";
import type { Sql } from "../db/engine";
import type { Row, Tables } from "../db/tables";

export function readBackupRecord({ db }: Sql): Promise<Row<"backupRecord">> {
  return db.selectFrom("backupRecord").selectAll().executeTakeFirstOrThrow();
}

export async function saveBackupRecord(
  { db }: Sql,
  changes: Updateable<Tables["backupRecord"]>,
): Promise<void> {
  await db.updateTable("backupRecord").set(changes).execute();
}

export function readClockRecord({ db }: Sql): Promise<Row<"clockRecord">> {
  return db.selectFrom("clockRecord").selectAll().executeTakeFirstOrThrow();
}

export async function saveClockRecord(
  { db }: Sql,
  changes: Updateable<Tables["clockRecord"]>,
): Promise<void> {
  await db.updateTable("clockRecord").set(changes).execute();
}

/** About what a few bookings write, so that this does not fit on a disk where they would not. */
const PROBE_FILLER = "x".repeat(128 * 1024);

export async function writeAndRemoveFiller({ db }: Sql): Promise<void> {
  await db.insertInto("writeProbe").values({ filler: PROBE_FILLER }).execute();
  await db.deleteFrom("writeProbe").execute();
}
