import type { Sql } from "../db/engine";
import type { Row } from "../db/tables";

export type ExtensionRow = Row<"extension">;

/** The extensions that have a day on or after `fromDate`: one member's, or everyone's. */
export function extensionsFrom(
  { db }: Sql,
  fromDate: string,
  memberId?: string,
): Promise<ExtensionRow[]> {
  const query = db
    .selectFrom("extension")
    .selectAll()
    .where("toDate", ">=", fromDate);
  return (memberId ? query.where("memberId", "=", memberId) : query).execute();
}

export function deleteExtensions(
  { db }: Sql,
  causeId: string,
): Promise<ExtensionRow[]> {
  return db
    .deleteFrom("extension")
    .where("causeId", "=", causeId)
    .returningAll()
    .execute();
}

export function pausesOfMember(
  { db }: Sql,
  memberId: string,
): Promise<Row<"pause">[]> {
  return db
    .selectFrom("pause")
    .selectAll()
    .where("memberId", "=", memberId)
    .orderBy("fromDate")
    .execute();
}
