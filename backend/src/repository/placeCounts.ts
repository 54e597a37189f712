// A member's bookings, as limits and pauses count them.
import { plusDays } from "@gym/contract";
import { sql } from "kysely";
import type { Sql } from "../db/engine";
import { prepared, type Slots } from "../db/prepared";

const weeklyQuery = prepared(
  (db, p: Slots<{ memberId: string; endsAfter: string; fromDate: string }>) =>
    db
      .selectFrom("booking")
      .innerJoin("classSession", "classSession.id", "booking.sessionId")
      .select("localDate")
      .where("memberId", "=", p.memberId)
      .where("booking.endsAt", ">", p.endsAfter)
      .where("localDate", ">=", p.fromDate)
      .where("creditId", "is", null)
      .where((eb) =>
        eb("booking.status", "<>", sql.lit("cancelled" as const)).or(
          "cancelledAs",
          "=",
          sql.lit("late" as const),
        ),
      ),
);

/** The date of each place held, no-show and late cancel from a Monday on, apart from those that a credit paid for. */
export async function datesCountedWeekly(
  on: Sql,
  memberId: string,
  monday: string,
): Promise<string[]> {
  // The bound on the end only lets the index do its work. Two days' margin covers every time zone.
  const rows = await weeklyQuery.all(on, {
    memberId,
    endsAfter: plusDays(monday, -2),
    fromDate: monday,
  });
  return rows.map((row) => row.localDate);
}

const upcomingQuery = prepared(
  (db, p: Slots<{ memberId: string; now: string }>) =>
    db
      .selectFrom("booking")
      .innerJoin("classSession", "classSession.id", "booking.sessionId")
      .select(["source", "creditId", "localDate"])
      .select((eb) =>
        eb
          .selectFrom("waitlistEntry as entry")
          .select(({ fn }) => fn.max("pastUpcomingLimit").as("flag"))
          .whereRef("entry.sessionId", "=", "booking.sessionId")
          .whereRef("entry.memberId", "=", "booking.memberId")
          .where("entry.status", "=", sql.lit("promoted" as const))
          .as("waitedForSlot"),
      )
      .where("memberId", "=", p.memberId)
      .where("booking.endsAt", ">", p.now)
      .where("startsAt", ">", p.now)
      .where("cancelledAt", "is", null),
);

/** A member's places in classes that have not started. `waitedForSlot` marks a fixed slot's place that came from the waitlist. */
export function upcomingPlaces(
  on: Sql,
  memberId: string,
  now: string,
): ReturnType<typeof upcomingQuery.all> {
  return upcomingQuery.all(on, { memberId, now });
}

/** The ids of the coming classes in which a member cancelled their own booking. */
export async function classesGivenUp(
  { db }: Sql,
  memberId: string,
  now: string,
): Promise<string[]> {
  const rows = await db
    .selectFrom("booking")
    .select("sessionId")
    .where("memberId", "=", memberId)
    .where("endsAt", ">", now)
    .where("cancelledAs", "in", ["early", "late", "excused"])
    .execute();
  return rows.map(({ sessionId }) => sessionId);
}
