import type { DayRange, GymClass } from "@gym/contract";
import { sql } from "kysely";
import type { Sql } from "../db/engine";
import type { Row } from "../db/tables";

type ClassColumns = Pick<
  GymClass,
  "classTypeId" | "name" | "localDate" | "localTime"
>;

export interface ClassTally
  extends ClassColumns, Pick<GymClass, "capacity" | "endsAt"> {
  /** Bookings that were not cancelled. */
  held: number;
  noShows: number;
  lateCancels: number;
  leftWaiting: number;
}

// The conditions are written out, since a database uses a partial index only for a condition that it can see.
const bookingsWhere = (condition: string) =>
  sql<number>`(select count(*) from booking where "sessionId" = "classSession".id and ${sql.raw(condition)})`;

const leftWaiting = sql<number>`(
  select count(distinct entry."memberId") from "waitlistEntry" as entry
  where entry."sessionId" = "classSession".id and (entry.status = 'waiting' or entry."leftWaiting" = 1)
    and not exists (
      select 1 from booking
      where booking."sessionId" = entry."sessionId" and booking."memberId" = entry."memberId" and "cancelledAt" is null
    )
)`;

/** The published classes in a range that were not cancelled, in order. */
export function classTallies(
  { db }: Sql,
  { fromDate, toDate }: DayRange,
): Promise<ClassTally[]> {
  return db
    .selectFrom("classSession")
    .innerJoin("week", "week.id", "weekId")
    .innerJoin("classType", "classType.id", "classTypeId")
    .select([
      "classTypeId",
      "name",
      "localDate",
      "localTime",
      "endsAt",
      "capacity",
      bookingsWhere(`"cancelledAt" is null`).as("held"),
      bookingsWhere(`booking.status = 'no_show'`).as("noShows"),
      bookingsWhere(`"cancelledAt" is not null and "cancelledAs" = 'late'`).as(
        "lateCancels",
      ),
      leftWaiting.as("leftWaiting"),
    ])
    .where("localDate", ">=", fromDate)
    .where("localDate", "<=", toDate)
    .where("week.status", "=", "published")
    .where("classSession.status", "!=", "cancelled")
    .orderBy("localDate")
    .execute();
}

export interface RecoveryOutcome {
  createdAt: string;
  status: Row<"request">["status"];
  creditStatus: Row<"makeupCredit">["status"] | null;
}

export function recoveriesMadeBetween(
  { db }: Sql,
  from: string,
  until: string,
): Promise<RecoveryOutcome[]> {
  return db
    .selectFrom("request")
    .leftJoin("makeupCredit", "makeupCredit.requestId", "request.id")
    .select([
      "request.createdAt",
      "request.status",
      "makeupCredit.status as creditStatus",
    ])
    .where("kind", "=", "recovery")
    .where("request.createdAt", ">=", from)
    .where("request.createdAt", "<", until)
    .execute();
}

export type ExportedBooking = Omit<ClassColumns, "classTypeId"> &
  Pick<GymClass, "instructor"> &
  Pick<Row<"member">, "fullName" | "email"> &
  Pick<
    Row<"booking">,
    "status" | "source" | "paidWith" | "cancelledAs" | "endsAt"
  >;

export function bookingsBetween(
  { db }: Sql,
  { fromDate, toDate }: DayRange,
): Promise<ExportedBooking[]> {
  // Live and cancelled bookings have an index each, so they are read apart.
  const bookings = (cancelled: "is" | "is not") =>
    db
      .selectFrom("classSession")
      .innerJoin("classType", "classType.id", "classTypeId")
      .innerJoin("booking", "booking.sessionId", "classSession.id")
      .innerJoin("member", "member.id", "booking.memberId")
      .select(["fullName", "foldedName", "email", "localDate", "localTime"])
      .select(["name", "instructor", "booking.status", "source", "paidWith"])
      .select(["cancelledAs", "booking.endsAt"])
      .where("localDate", ">=", fromDate)
      .where("localDate", "<=", toDate)
      .where("booking.cancelledAt", cancelled, null);
  return bookings("is")
    .unionAll(bookings("is not"))
    .orderBy("localDate")
    .orderBy("localTime")
    .orderBy("name")
    .orderBy("foldedName")
    .execute();
}
