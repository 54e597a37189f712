import type { DayRange, GymClass, Locale, Week } from "@gym/contract";
import { sql } from "kysely";
import { sayStored } from "../db/columns";
import type { Db, Sql } from "../db/engine";
import { prepared, type Slots } from "../db/prepared";
import type { Row } from "../db/tables";
import { freePlaces, waiting } from "./bookings";

const classes = (db: Db) =>
  db
    .selectFrom("classSession")
    .innerJoin("classType", "classType.id", "classSession.classTypeId")
    .innerJoin("week", "week.id", "classSession.weekId")
    .selectAll("classSession")
    .select([
      "name",
      "description",
      "week.status as weekStatus",
      freePlaces.as("freePlaces"),
      waiting.as("waiting"),
    ])
    .orderBy("startsAt")
    .orderBy("classSession.id");

/** All that is known of a class, with its notes not yet worded. */
export type ClassRow = Row<"classSession"> &
  Pick<GymClass, "name" | "description" | "freePlaces" | "waiting"> & {
    weekStatus: Week["status"];
  };

type Reader = Sql & { locale: Locale };

/** The one way from a stored class to what a person reads, in their language. */
export function gymClassOf(
  { locale }: { locale: Locale },
  row: ClassRow,
): GymClass {
  const changeNote =
    row.status === "cancelled"
      ? row.cancelReason
      : row.changeNote && sayStored(locale, row.changeNote);
  return { ...row, changeNote };
}

const worded = async (
  reader: Reader,
  rows: Promise<ClassRow[]>,
): Promise<GymClass[]> => (await rows).map((row) => gymClassOf(reader, row));

const weekQuery = prepared((db, p: Slots<{ weekId: string }>) =>
  classes(db).where("weekId", "=", p.weekId),
);

export function classRowsOfWeek(on: Sql, weekId: string): Promise<ClassRow[]> {
  return weekQuery.all(on, { weekId });
}

export function classesOfWeek(on: Reader, weekId: string): Promise<GymClass[]> {
  return worded(on, classRowsOfWeek(on, weekId));
}

const rowQuery = prepared((db, p: Slots<{ id: string }>) =>
  classes(db).where("classSession.id", "=", p.id),
);

export function findClassRow(
  on: Sql,
  id: string,
): Promise<ClassRow | undefined> {
  return rowQuery.one(on, { id });
}

export async function classesById(
  on: Reader,
  ids: string[],
): Promise<GymClass[]> {
  return ids.length
    ? worded(on, classes(on.db).where("classSession.id", "in", ids).execute())
    : [];
}

/** Every class on these days, drafts and cancelled ones included. */
export function classRowsWithin(
  { db }: Sql,
  { fromDate, toDate = "9" }: { fromDate: string; toDate?: string },
): Promise<ClassRow[]> {
  return classes(db)
    .where("localDate", ">=", fromDate)
    .where("localDate", "<=", toDate)
    .execute();
}

/** Published classes within these days that have not started and are not cancelled. */
export function bookableClasses(
  on: Reader,
  range: DayRange,
  now: string,
): Promise<GymClass[]> {
  const query = classes(on.db)
    .where("week.status", "=", "published")
    .where("classSession.status", "<>", "cancelled")
    .where("localDate", ">=", range.fromDate)
    .where("localDate", "<=", range.toDate)
    .where("startsAt", ">", now);
  return worded(on, query.execute());
}

export function comingClasses({ db }: Sql, now: string): Promise<ClassRow[]> {
  return classes(db).where("startsAt", ">", now).execute();
}

/** Whether any booking or waitlist entry, even a cancelled one, names the class. */
export async function wasEverWanted(
  { db }: Sql,
  sessionId: string,
): Promise<boolean> {
  for (const table of ["waitlistEntry", "booking"] as const) {
    const query = db.selectFrom(table).select("id").limit(1);
    if (await query.where("sessionId", "=", sessionId).executeTakeFirst())
      return true;
  }
  return false;
}

export async function waitingMemberIds(
  { db }: Sql,
  now: string,
): Promise<string[]> {
  const rows = await db
    .selectFrom("waitlistEntry")
    .innerJoin("classSession", "classSession.id", "waitlistEntry.sessionId")
    .select("memberId")
    .distinct()
    .where("waitlistEntry.status", "=", sql.lit("waiting" as const))
    .where("startsAt", ">", now)
    .execute();
  return rows.map(({ memberId }) => memberId);
}

/** For a class that is back on. Nobody's lists may go on saying that the gym cancelled it. */
export async function forgetCancellation(
  { db }: Sql,
  sessionId: string,
): Promise<void> {
  await db
    .updateTable("booking")
    .set({ cancelledAs: "staff" })
    .where("sessionId", "=", sessionId)
    .where("cancelledAs", "=", sql.lit("class" as const))
    .execute();
  await db
    .updateTable("waitlistEntry")
    .set({ leftWaiting: 0 })
    .where("sessionId", "=", sessionId)
    .execute();
}

export function cancelledBookingsOf(
  { db }: Sql,
  sessionIds: string[],
): Promise<Row<"booking">[]> {
  return sessionIds.length === 0
    ? Promise.resolve([])
    : db
        .selectFrom("booking")
        .selectAll()
        .where("sessionId", "in", sessionIds)
        .where("cancelledAt", "is not", null)
        .execute();
}

/** As much of a class as the booking rules need. */
export interface ClassToBook extends Pick<
  GymClass,
  | "id"
  | "name"
  | "startsAt"
  | "endsAt"
  | "localDate"
  | "localTime"
  | "status"
  | "freePlaces"
> {
  weekStatus: Week["status"];
}

const toBookQuery = prepared((db, p: Slots<{ id: string }>) =>
  db
    .selectFrom("classSession")
    .innerJoin("classType", "classType.id", "classSession.classTypeId")
    .innerJoin("week", "week.id", "classSession.weekId")
    .select([
      "classSession.id",
      "name",
      "startsAt",
      "endsAt",
      "localDate",
      "localTime",
      "classSession.status",
    ])
    .select(["week.status as weekStatus", freePlaces.as("freePlaces")])
    .where("classSession.id", "=", p.id),
);

export function findClassToBook(
  on: Sql,
  id: string,
): Promise<ClassToBook | undefined> {
  return toBookQuery.one(on, { id });
}
