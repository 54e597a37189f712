import {
  rolesThatCan,
  type Announcement,
  type DayRange,
  type Substitution,
  type TemplateClass,
  type Week,
} from "@gym/contract";
import { sql } from "kysely";
import type { Sql } from "../db/engine";
import type { Row } from "../db/tables";

const WEEKS_LISTED = 104;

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
  to = "9",
): Promise<Row<"week">[]> {
  return db
    .selectFrom("week")
    .selectAll()
    .where("startDate", ">=", from)
    .where("startDate", "<=", to)
    .orderBy("startDate")
    .execute();
}

export async function wasWarnedOf(
  { db }: Sql,
  startDate: string,
): Promise<boolean> {
  const query = db.selectFrom("weekWarning").selectAll();
  return !!(await query.where("startDate", "=", startDate).executeTakeFirst());
}

export function allClassTypes({ db }: Sql): Promise<Row<"classType">[]> {
  return db.selectFrom("classType").selectAll().orderBy("name").execute();
}

const regulars = sql<number>`(
  select count(*) from "fixedSlot" as slot join member on member.id = slot."memberId"
  where slot.active = 1 and member.active = 1 and member.role in (${sql.join(rolesThatCan("holdPlaces"))})
    and slot."classTypeId" = "templateClass"."classTypeId"
    and slot.weekday = "templateClass".weekday and slot.time = "templateClass".time
    and coalesce(slot."templateId", "templateClass".id) = "templateClass".id)`;

export function templateClasses({ db }: Sql): Promise<TemplateClass[]> {
  return db
    .selectFrom("templateClass")
    .innerJoin("classType", "classType.id", "templateClass.classTypeId")
    .selectAll("templateClass")
    .select(["name", "durationMin", regulars.as("regulars")])
    .orderBy("weekday")
    .orderBy("time")
    .orderBy("templateClass.id")
    .execute();
}

/** The closures that have a day in this range, earliest first. */
export function closuresWithin(
  { db }: Sql,
  { fromDate, toDate = "9" }: Partial<DayRange> & { fromDate: string },
): Promise<Row<"closure">[]> {
  return db
    .selectFrom("closure")
    .selectAll()
    .where("toDate", ">=", fromDate)
    .where("fromDate", "<=", toDate)
    .orderBy("fromDate")
    .orderBy("id")
    .execute();
}

/** In the order in which they were made, which is the order in which they apply. */
export function substitutionsFrom(
  { db }: Sql,
  day: string,
): Promise<Substitution[]> {
  return db
    .selectFrom("substitution")
    .selectAll()
    .where("toDate", ">=", day)
    .orderBy("id")
    .execute();
}

export function announcementsOn(
  { db }: Sql,
  day: string,
): Promise<Announcement[]> {
  return db
    .selectFrom("announcement")
    .selectAll()
    .where("until", ">=", day)
    .orderBy("id", "desc")
    .execute();
}
