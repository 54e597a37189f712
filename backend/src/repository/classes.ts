import type { DayRange, GymClass, Week } from "@gym/contract";
import { sql } from "kysely";
import type { Db, Sql } from "../db/engine";
import { prepared, type Slots } from "../db/prepared";
import type { Row } from "../db/tables";

// A no-show or an attended booking still holds its place.
const freePlaces = sql<number>`"classSession".capacity - (
  select count(*) from booking where booking."sessionId" = "classSession".id and booking."cancelledAt" is null)`;

const waiting = sql<number>`(
  select count(*) from "waitlistEntry" as w where w."sessionId" = "classSession".id and w.status = 'waiting')`;

const classes = (db: Db) =>
  db
    .selectFrom("classSession")
    .innerJoin("classType", "classType.id", "classSession.classTypeId")
    .selectAll("classSession")
    .select([
      "name",
      "description",
      freePlaces.as("freePlaces"),
      waiting.as("waiting"),
    ])
    .orderBy("startsAt")
    .orderBy("classSession.id");

const weekQuery = prepared((db, p: Slots<{ weekId: string }>) =>
  classes(db).where("weekId", "=", p.weekId),
);

export function classesOfWeek(on: Sql, weekId: string): Promise<GymClass[]> {
  return weekQuery.all(on, { weekId });
}

export async function classesById(
  { db }: Sql,
  ids: string[],
): Promise<GymClass[]> {
  return ids.length
    ? classes(db).where("classSession.id", "in", ids).execute()
    : [];
}

/** Published classes within these days that have not started and are not cancelled. */
export function bookableClasses(
  { db }: Sql,
  range: DayRange,
  now: string,
): Promise<GymClass[]> {
  return classes(db)
    .innerJoin("week", "week.id", "classSession.weekId")
    .where("week.status", "=", "published")
    .where("classSession.status", "<>", "cancelled")
    .where("localDate", ">=", range.fromDate)
    .where("localDate", "<=", range.toDate)
    .where("startsAt", ">", now)
    .execute();
}

export function comingClasses(
  { db }: Sql,
  now: string,
): Promise<Row<"classSession">[]> {
  return db
    .selectFrom("classSession")
    .selectAll()
    .where("startsAt", ">", now)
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
