import {
  chunksOf,
  type Listing,
  type PageQuery,
  type Role,
} from "@gym/contract";
import type { Sql } from "../db/engine";
import type { Row } from "../db/tables";
import { pageOf } from "./paging";

/** `receipt` is set where the relay has handed the notice over for this sign-in's phone. */
export function noticesOfMember(
  { db }: Sql,
  { memberId, signInId }: { memberId: string; signInId: string },
  page: PageQuery,
): Promise<Listing<Row<"notice"> & { receipt: string | null }>> {
  return pageOf(
    db
      .selectFrom("notice")
      .selectAll()
      .select((eb) =>
        eb
          .selectFrom("pushReceipt")
          .innerJoin("deviceToken", "deviceToken.id", "deviceTokenId")
          .select("deviceTokenId")
          .whereRef("noticeId", "=", "notice.id")
          .where("signInId", "=", signInId)
          .as("receipt"),
      )
      .where("memberId", "=", memberId),
    ["notice.seq"],
    "desc",
    page,
  );
}

/** Well below either database's limit on the values in one statement. */
export const ROWS_A_STATEMENT = 500;

export async function insertNotices(
  { db }: Sql,
  rows: Omit<Row<"notice">, "seq">[],
): Promise<void> {
  for (const chunk of chunksOf(rows, ROWS_A_STATEMENT))
    await db.insertInto("notice").values(chunk).execute();
}

/** Returns those that had not been seen before. */
export async function markSeen(
  { db }: Sql,
  memberId: string,
  ids: string[],
): Promise<string[]> {
  if (ids.length === 0) return [];
  const marked = await db
    .updateTable("notice")
    .set({ seen: 1 })
    .where("memberId", "=", memberId)
    .where("id", "in", ids)
    .where("seen", "=", 0)
    .returning("id")
    .execute();
  return marked.map(({ id }) => id);
}

export function activeAccounts(
  { db }: Sql,
  roles: Role[],
): Promise<{ id: string }[]> {
  return db
    .selectFrom("member")
    .select("id")
    .where("active", "=", 1)
    .where("role", "in", roles)
    .execute();
}
