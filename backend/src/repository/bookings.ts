import {
  rolesThatCan,
  type GymClass,
  type Listing,
  type PageQuery,
  type PersonToRing,
} from "@gym/contract";
import { sql } from "kysely";
import type { Sql } from "../db/engine";
import { prepared, type Slots } from "../db/prepared";
import type { Row } from "../db/tables";
import { wordsOf } from "../utils/folding";
import { pageOf } from "./paging";

export type BookingRow = Row<"booking">;

/** Of a row of `classSession`. A no-show still holds a place, so a walk-in who is given it takes the count past the capacity. */
export const freePlaces = sql<number>`(
  select case when count(*) < "classSession".capacity then "classSession".capacity - count(*) else 0 end
  from booking where booking."sessionId" = "classSession".id and booking."cancelledAt" is null)`;

export const waiting = sql<number>`(
  select count(*) from "waitlistEntry" as w where w."sessionId" = "classSession".id and w.status = 'waiting')`;

const liveQuery = prepared(
  (db, p: Slots<{ memberId: string; sessionId: string }>) =>
    db
      .selectFrom("booking")
      .select("id")
      .where("sessionId", "=", p.sessionId)
      .where("memberId", "=", p.memberId)
      .where("cancelledAt", "is", null),
);

export async function holdsPlace(
  on: Sql,
  memberId: string,
  sessionId: string,
): Promise<boolean> {
  return Boolean(await liveQuery.one(on, { memberId, sessionId }));
}

const spanQuery = prepared(
  (db, p: Slots<{ memberId: string; from: string; to: string }>) =>
    db
      .selectFrom("booking")
      .select(["id", "sessionId", "status", "source", "paidWith", "endsAt"])
      .where("memberId", "=", p.memberId)
      .where("endsAt", ">=", p.from)
      .where("endsAt", "<=", p.to)
      .where("status", "<>", "cancelled"),
);

/** A member's places in the classes that end between two instants. */
export function placesEnding(
  on: Sql,
  memberId: string,
  from: string,
  to: string,
): ReturnType<typeof spanQuery.all> {
  return spanQuery.all(on, { memberId, from, to });
}

export function bookingsOfClass(
  { db }: Sql,
  sessionId: string,
): Promise<(BookingRow & { fullName: string })[]> {
  return db
    .selectFrom("booking")
    .innerJoin("member", "member.id", "booking.memberId")
    .selectAll("booking")
    .select("fullName")
    .where("sessionId", "=", sessionId)
    .where("cancelledAt", "is", null)
    .orderBy("foldedName")
    .execute();
}

export function peopleCancelledWith(
  { db }: Sql,
  sessionId: string,
): Promise<PersonToRing[]> {
  return db
    .selectFrom("booking")
    .innerJoin("member", "member.id", "booking.memberId")
    .select(["memberId", "fullName", "phone"])
    .where("sessionId", "=", sessionId)
    .where("cancelledAs", "=", sql.lit("class" as const))
    .orderBy("foldedName")
    .execute();
}

const countsQuery = prepared((db, p: Slots<{ weekId: string }>) =>
  db
    .selectFrom("classSession")
    .select(["id", freePlaces.as("freePlaces"), waiting.as("waiting")])
    .where("weekId", "=", p.weekId),
);

export function countsOfWeek(
  on: Sql,
  weekId: string,
): Promise<Pick<GymClass, "id" | "freePlaces" | "waiting">[]> {
  return countsQuery.all(on, { weekId });
}

const NAMES_OFFERED = 8;

/** Looks through names alone, so that a coach cannot find out whose an address or a number is. */
export function namesNotInClass(
  { db }: Sql,
  sessionId: string,
  search: string,
): Promise<PersonToRing[]> {
  const booked = db
    .selectFrom("booking")
    .select("memberId")
    .where("sessionId", "=", sessionId)
    .where("cancelledAt", "is", null);
  let query = db
    .selectFrom("member")
    .select(["id as memberId", "fullName"])
    .where("active", "=", 1)
    .where("role", "in", rolesThatCan("holdPlaces"))
    .where("id", "not in", booked);
  for (const word of wordsOf(search))
    query = query.where(
      sql<string>`replace("foldedName", '''', '')`,
      "like",
      `%${word}%`,
    );
  return query
    .orderBy("foldedName")
    .orderBy("id")
    .limit(NAMES_OFFERED)
    .execute();
}

export function unstartedBookings(
  { db }: Sql,
  memberId: string,
  now: string,
): Promise<BookingRow[]> {
  return db
    .selectFrom("booking")
    .innerJoin("classSession", "classSession.id", "booking.sessionId")
    .selectAll("booking")
    .where("memberId", "=", memberId)
    .where("booking.endsAt", ">", now)
    .where("cancelledAt", "is", null)
    .where("startsAt", ">", now)
    .orderBy("startsAt")
    .execute();
}

export async function bookingsPaidBy(
  { db }: Sql,
  creditIds: string[],
): Promise<BookingRow[]> {
  if (creditIds.length === 0) return [];
  return db
    .selectFrom("booking")
    .selectAll()
    .where("creditId", "in", creditIds)
    .where("creditId", "is not", null)
    .where("cancelledAt", "is", null)
    .execute();
}

export interface BookingFilter extends PageQuery {
  when?: "upcoming" | "past";
}

export function bookingsOfMember(
  { db }: Sql,
  memberId: string,
  filter: BookingFilter,
  now: string,
): Promise<Listing<BookingRow>> {
  let query = db
    .selectFrom("booking")
    .selectAll()
    .where("memberId", "=", memberId);
  if (filter.when === "past")
    query = query.where("endsAt", "<=", now).where("status", "<>", "cancelled");
  if (filter.when === "upcoming") {
    query = query
      .where("endsAt", ">", now)
      .where((eb) =>
        eb("status", "<>", "cancelled").or("cancelledAs", "=", "class"),
      );
  }
  return pageOf(query, ["booking.endsAt", "booking.id"], "desc", filter);
}

const attendedQuery = prepared(
  (db, p: Slots<{ memberId: string; now: string }>) =>
    db
      .selectFrom("booking")
      .select((eb) => eb.fn.countAll<number>().as("count"))
      .where("memberId", "=", p.memberId)
      .where("endsAt", "<=", p.now)
      .where("status", "in", ["booked", "attended"]),
);

export async function countAttended(
  on: Sql,
  memberId: string,
  now: string,
): Promise<number> {
  return (await attendedQuery.one(on, { memberId, now }))?.count ?? 0;
}

export async function moveBookingEnds(
  { db }: Sql,
  sessionId: string,
  endsAt: string,
): Promise<void> {
  await db
    .updateTable("booking")
    .set({ endsAt })
    .where("sessionId", "=", sessionId)
    .where("cancelledAt", "is", null)
    .execute();
}

/** Those booked did not choose the new time, so they may cancel freely. Nobody is ticked in for it yet. */
export async function excuseMovedBookings(
  { db }: Sql,
  sessionId: string,
  endsAt: string,
): Promise<void> {
  await db
    .updateTable("booking")
    .set({ endsAt, freeCancel: 1, status: "booked" })
    .where("sessionId", "=", sessionId)
    .where("cancelledAt", "is", null)
    .execute();
}
