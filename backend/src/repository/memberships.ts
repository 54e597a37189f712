import type { Sql } from "../db/engine";
import { prepared, type Slots } from "../db/prepared";
import type { Row } from "../db/tables";

const membershipQuery = prepared((db, p: Slots<{ memberId: string }>) =>
  db.selectFrom("membership").selectAll().where("memberId", "=", p.memberId),
);

export function findMembership(
  on: Sql,
  memberId: string,
): Promise<Row<"membership"> | undefined> {
  return membershipQuery.one(on, { memberId });
}

export async function membershipsOf(
  { db }: Sql,
  memberIds: string[],
): Promise<Row<"membership">[]> {
  return memberIds.length
    ? db
        .selectFrom("membership")
        .selectAll()
        .where("memberId", "in", memberIds)
        .execute()
    : [];
}

const payerQuery = prepared((db, p: Slots<{ memberId: string }>) =>
  db
    .selectFrom("membership")
    .innerJoin("member", "member.id", "membership.memberId")
    .select([
      "active",
      "startDate",
      "endDate",
      "status",
      "sessionsTotal",
      "sessionsUsed",
    ])
    .where("memberId", "=", p.memberId),
);

/** What decides whether a member can pay for a place. */
export function findPayer(
  on: Sql,
  memberId: string,
): ReturnType<typeof payerQuery.one> {
  return payerQuery.one(on, { memberId });
}

export async function markEndedMemberships(
  { db }: Sql,
  today: string,
): Promise<void> {
  await db
    .updateTable("membership")
    .set({ status: "expired" })
    .where("status", "=", "active")
    .where("endDate", "<", today)
    .execute();
}
