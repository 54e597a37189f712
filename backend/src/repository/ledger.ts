import type { Listing, PageQuery } from "@gym/contract";
import type { Sql } from "../db/engine";
import { prepared, type Slots } from "../db/prepared";
import type { Row } from "../db/tables";
import { CLASS_NAMED, type ClassNamed } from "./credits";
import { pageOf } from "./paging";

export type NewLine = Omit<Row<"ledger">, "seq">;

interface SessionChange {
  memberId: string;
  total: number;
  used: number;
}

const sessionsQuery = prepared((db, p: Slots<SessionChange>) =>
  db
    .updateTable("membership")
    .set((eb) => ({
      sessionsTotal: eb("sessionsTotal", "+", p.total),
      sessionsUsed: eb("sessionsUsed", "+", p.used),
    }))
    .where("memberId", "=", p.memberId)
    .returning(["id", "sessionsTotal", "sessionsUsed", "warnedOfLow"]),
);

export type SessionCounts = Awaited<
  ReturnType<typeof sessionsQuery.all>
>[number];

/** Adds to a membership's two session counts, and returns them. */
export function addToSessions(
  on: Sql,
  change: SessionChange,
): Promise<SessionCounts | undefined> {
  return sessionsQuery.one(on, change);
}

export function ledgerLines(
  { db }: Sql,
  memberId: string,
  page: PageQuery,
): Promise<Listing<Row<"ledger"> & ClassNamed & { by: string | null }>> {
  const query = db
    .selectFrom("ledger")
    .leftJoin("member", "member.id", "ledger.actorId")
    .leftJoin("booking", "booking.id", "ledger.bookingId")
    .leftJoin("classSession", "classSession.id", "booking.sessionId")
    .leftJoin("classType", "classType.id", "classSession.classTypeId")
    .selectAll("ledger")
    .select(["member.fullName as by", ...CLASS_NAMED])
    .where("ledger.memberId", "=", memberId);
  return pageOf(query, ["ledger.seq"], "desc", page);
}
