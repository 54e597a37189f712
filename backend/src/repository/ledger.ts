// A member's lines form a chain: the membership points at the last, and each at the one before.
// An index by member would cost every booking a page of its own in the commit.
import { chunksOf, type Listing, type PageQuery } from "@gym/contract";
import { sql } from "kysely";
import { ROWS_AN_INSERT } from "../db/bulk";
import type { Sql } from "../db/engine";
import { prepared, type Slots } from "../db/prepared";
import type { Row } from "../db/tables";
import { CLASS_NAMED, type ClassNamed } from "./credits";
import { pageOf, readCursor } from "./paging";

export type NewLine = Omit<Row<"ledger">, "seq" | "previousSeq">;

const lineQuery = prepared((db, p: Slots<NewLine>) =>
  db.insertInto("ledger").values({
    memberId: p.memberId,
    reason: p.reason,
    sessions: p.sessions,
    credits: p.credits,
    bookingId: p.bookingId,
    creditId: p.creditId,
    note: p.note,
    actorId: p.actorId,
    at: p.at,
    previousSeq: db
      .selectFrom("membership")
      .select("lastLedgerSeq")
      .where("memberId", "=", p.memberId),
  }),
);

const balanceQuery = prepared(
  (db, p: Slots<{ memberId: string; total: number; used: number }>) =>
    db
      .updateTable("membership")
      .set((eb) => ({
        sessionsTotal: eb("sessionsTotal", "+", p.total),
        sessionsUsed: eb("sessionsUsed", "+", p.used),
        lastLedgerSeq: sql<number>`(select max(seq) from ledger)`,
      }))
      .where("memberId", "=", p.memberId),
);

/** Adds a line, and moves the membership by it. `used` is the part that spends sessions or gives them back. */
export async function appendLine(
  on: Sql,
  line: NewLine,
  used = 0,
): Promise<void> {
  await lineQuery.all(on, line);
  await balanceQuery.all(on, {
    memberId: line.memberId,
    total: line.sessions + used,
    used,
  });
}

/** Stores the first line of each of many chains. Returns each member's `seq`. */
export async function insertFirstLines(
  { db }: Sql,
  lines: NewLine[],
): Promise<Map<string, number>> {
  const seqs = new Map<string, number>();
  for (const chunk of chunksOf(lines, ROWS_AN_INSERT)) {
    const rows = await db
      .insertInto("ledger")
      .values(chunk)
      .returning(["memberId", "seq"])
      .execute();
    for (const { memberId, seq } of rows) seqs.set(memberId, seq);
  }
  return seqs;
}

export function ledgerLines(
  { db }: Sql,
  memberId: string,
  page: PageQuery,
): Promise<Listing<Row<"ledger"> & ClassNamed & { by: string | null }>> {
  const start = page.cursor
    ? sql`cast(${readCursor(page.cursor, ["seq"])[0]} as bigint)`
    : sql`(select "lastLedgerSeq" from membership where "memberId" = ${memberId})`;
  // Far enough for the cursor's own line, the page, and one more to show that the list goes on.
  const chain = sql<number>`(
    with recursive chain (seq, steps) as (
      select ${start}, 0
      union all
      select "previousSeq", steps + 1 from chain join ledger using (seq) where steps <= ${page.limit}
    ) select seq from chain)`;
  const query = db
    .selectFrom("ledger")
    .leftJoin("member", "member.id", "ledger.actorId")
    .leftJoin("booking", "booking.id", "ledger.bookingId")
    .leftJoin("classSession", "classSession.id", "booking.sessionId")
    .leftJoin("classType", "classType.id", "classSession.classTypeId")
    .selectAll("ledger")
    .select(["member.fullName as by", ...CLASS_NAMED])
    .where("ledger.seq", "in", chain)
    .where("ledger.memberId", "=", memberId);
  return pageOf(query, ["ledger.seq"], "desc", page);
}
