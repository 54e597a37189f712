import type {
  ClassType,
  DayRange,
  FixedSlot,
  GymClass,
  TemplateClass,
  Week,
} from "@gym/contract";
import { sql } from "kysely";
import type { Db, Sql } from "../db/engine";
import { prepared, type Slots } from "../db/prepared";
import type { Row } from "../db/tables";

const WEEKS_LISTED = 104;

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
export interface Venue extends Pick<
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

const venueQuery = prepared((db, p: Slots<{ id: string }>) =>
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

export function findVenue(on: Sql, id: string): Promise<Venue | undefined> {
  return venueQuery.one(on, { id });
}

export async function recentWeeks(
  { db }: Sql,
  withDrafts: boolean,
): Promise<Week[]> {
  const weeks = await db
    .selectFrom("week")
    .selectAll()
    .$if(!withDrafts, (query) => query.where("status", "=", "published"))
    .orderBy("startDate", "desc")
    .limit(WEEKS_LISTED)
    .execute();
  return weeks.reverse();
}

export function weeksStarting(
  { db }: Sql,
  from: string,
  to: string,
): Promise<Week[]> {
  return db
    .selectFrom("week")
    .selectAll()
    .where("startDate", ">=", from)
    .where("startDate", "<=", to)
    .execute();
}

export function allClassTypes({ db }: Sql): Promise<ClassType[]> {
  return db.selectFrom("classType").selectAll().orderBy("name").execute();
}

export function templateClasses({ db }: Sql): Promise<TemplateClass[]> {
  return db
    .selectFrom("templateClass")
    .innerJoin("classType", "classType.id", "templateClass.classTypeId")
    .selectAll("templateClass")
    .select("name")
    .orderBy("weekday")
    .orderBy("time")
    .orderBy("templateClass.id")
    .execute();
}

const activeSlots = (db: Db) =>
  db
    .selectFrom("fixedSlot")
    .innerJoin("classType", "classType.id", "fixedSlot.classTypeId")
    .selectAll("fixedSlot")
    .select("name")
    .where("fixedSlot.active", "=", sql.lit<1>(1));

export async function slotsOfMember(
  { db }: Sql,
  memberId: string,
): Promise<FixedSlot[]> {
  const rows = await activeSlots(db)
    .where("memberId", "=", memberId)
    .orderBy("weekday")
    .orderBy("time")
    .execute();
  return rows.map((row) => ({ ...row, active: true }));
}

export type SlotToEnrol = Row<"fixedSlot"> & { name: string; fullName: string };

/** The slots of active members, oldest first. */
export function slotsToEnrol({ db }: Sql): Promise<SlotToEnrol[]> {
  return activeSlots(db)
    .innerJoin("member", "member.id", "fixedSlot.memberId")
    .select("fullName")
    .where("member.active", "=", 1)
    .orderBy("fixedSlot.createdAt")
    .orderBy("fixedSlot.id")
    .execute();
}
