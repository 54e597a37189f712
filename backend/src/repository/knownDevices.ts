import type { Sql } from "../db/engine";
import type { Row } from "../db/tables";

/** Keeps this one and the account's most recent others, `kept` in all. */
export async function saveKnownDevice(
  { db }: Sql,
  device: Row<"knownDevice">,
  kept: number,
): Promise<void> {
  const others = db
    .selectFrom("knownDevice")
    .select("id")
    .where("memberId", "=", device.memberId)
    .where("id", "!=", device.id)
    .orderBy("lastSeenAt", "desc")
    .limit(kept - 1);
  await db
    .deleteFrom("knownDevice")
    .where("memberId", "=", device.memberId)
    .where("id", "not in", others)
    .execute();
  await db.insertInto("knownDevice").values(device).execute();
}
