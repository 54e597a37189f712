import type { Flag } from "../db/columns";
import type { Db, Sql } from "../db/engine";
import { prepared, type Slots } from "../db/prepared";
import type { Row } from "../db/tables";

export type CreditRow = Row<"makeupCredit">;

export interface ClassNamed {
  name: string | null;
  localDate: string | null;
  localTime: string | null;
}

export type ListedCredit = CreditRow & ClassNamed;

export const CLASS_NAMED = [
  "classType.name",
  "classSession.localDate",
  "classSession.localTime",
] as const;

const credits = (db: Db) =>
  db
    .selectFrom("makeupCredit")
    .leftJoin("booking", "booking.id", "makeupCredit.originBookingId")
    .leftJoin("classSession", "classSession.id", "booking.sessionId")
    .leftJoin("classType", "classType.id", "classSession.classTypeId")
    .selectAll("makeupCredit")
    .select(CLASS_NAMED)
    .orderBy("expiresOn")
    .orderBy("makeupCredit.id");

export function findCredit(
  { db }: Sql,
  id: string,
): Promise<ListedCredit | undefined> {
  return credits(db).where("makeupCredit.id", "=", id).executeTakeFirst();
}

const memberQuery = prepared(
  (db, p: Slots<{ memberId: string; endingFrom: string }>) =>
    credits(db)
      .where("makeupCredit.memberId", "=", p.memberId)
      .where("expiresOn", ">=", p.endingFrom),
);

export function creditsOfMember(
  on: Sql,
  memberId: string,
  endingFrom: string,
): Promise<ListedCredit[]> {
  return memberQuery.all(on, { memberId, endingFrom });
}

export async function creditsOfRequests(
  { db }: Sql,
  requestIds: string[],
): Promise<ListedCredit[]> {
  return requestIds.length
    ? credits(db).where("requestId", "in", requestIds).execute()
    : [];
}

export async function creditsOfBookings(
  { db }: Sql,
  bookingIds: string[],
): Promise<ListedCredit[]> {
  return bookingIds.length
    ? credits(db).where("originBookingId", "in", bookingIds).execute()
    : [];
}

/** Those stored as available, which includes any that have expired since the timed job last ran. */
export function unspentCredits({
  db,
}: Sql): Promise<(CreditRow & { memberActive: Flag })[]> {
  return db
    .selectFrom("makeupCredit")
    .innerJoin("member", "member.id", "makeupCredit.memberId")
    .selectAll("makeupCredit")
    .select("active as memberActive")
    .where("makeupCredit.status", "=", "available")
    .execute();
}

export function creditsExpiredEarly(
  { db }: Sql,
  today: string,
): Promise<CreditRow[]> {
  return db
    .selectFrom("makeupCredit")
    .selectAll()
    .where("status", "=", "expired")
    .where("expiresOn", ">=", today)
    .execute();
}

export async function countRecoveriesSince(
  { db }: Sql,
  memberId: string,
  since: string,
): Promise<number> {
  const { count } = await db
    .selectFrom("makeupCredit")
    .select((eb) => eb.fn.countAll<number>().as("count"))
    .where("memberId", "=", memberId)
    .where("requestId", "is not", null)
    .where("status", "<>", "revoked")
    .where("createdAt", ">=", since)
    .executeTakeFirstOrThrow();
  return count;
}
