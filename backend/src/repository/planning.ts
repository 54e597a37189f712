import type { ClassType, TemplateClass, Week } from "@gym/contract";
import type { Sql } from "../db/engine";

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
