import type { Db, Sql } from "../db/engine";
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

export function creditsOfMember(
  { db }: Sql,
  memberId: string,
  endingFrom: string,
): Promise<ListedCredit[]> {
  return credits(db)
    .where("makeupCredit.memberId", "=", memberId)
    .where("expiresOn", ">=", endingFrom)
    .execute();
}

export async function creditsOfRequests(
  { db }: Sql,
  requestIds: string[],
): Promise<ListedCredit[]> {
  return requestIds.length
    ? credits(db).where("requestId", "in", requestIds).execute()
    : [];
}

const unspent = (db: Db) =>
  db
    .selectFrom("makeupCredit")
    .selectAll("makeupCredit")
    .where("status", "=", "available");

export function lapsedCredits(
  { db }: Sql,
  today: string,
): Promise<CreditRow[]> {
  return unspent(db).where("expiresOn", "<", today).execute();
}

/** The credits that active members can still use. */
export function usableCredits(
  { db }: Sql,
  today: string,
): Promise<CreditRow[]> {
  return unspent(db)
    .innerJoin("member", "member.id", "makeupCredit.memberId")
    .where("active", "=", 1)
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
