import type { Sql } from "../db/engine";
import type { Row } from "../db/tables";

export function findThrottles(
  { db }: Sql,
  ids: string[],
  since: string,
): Promise<Row<"throttle">[]> {
  return db
    .selectFrom("throttle")
    .selectAll()
    .where("id", "in", ids)
    .where("lastFailureAt", ">", since)
    .execute();
}

export async function saveThrottle(
  { db }: Sql,
  row: Row<"throttle">,
): Promise<void> {
  await db
    .insertInto("throttle")
    .values(row)
    .onConflict((conflict) => conflict.column("id").doUpdateSet(row))
    .execute();
}

export async function clearThrottles(
  { db }: Sql,
  idPrefix: string,
): Promise<void> {
  await db.deleteFrom("throttle").where("id", "like", `${idPrefix}%`).execute();
}
