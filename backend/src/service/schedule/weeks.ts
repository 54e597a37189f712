// Draft weeks, and filling a week from the template.
import {
  daysOfWeek,
  inLocale,
  msg,
  rangeOn,
  sameName,
  say,
  weekdayOf,
  type api,
  type BodyOf,
  type Listing,
  type ReplyOf,
  type Substitution,
  type Week,
  type Wording,
} from "@gym/contract";
import { flagOf } from "../../db/columns";
import { perTopic } from "../../db/perTopic";
import type { Tx } from "../../db/store";
import { classRowsOfWeek } from "../../repository/classes";
import {
  recentWeeks,
  substitutionsFrom,
  templateClasses,
  weeksStarting,
} from "../../repository/planning";
import { deleteRow, findRow, insertRow, newId } from "../../repository/rows";
import { found, invalidField, Refusal } from "../../utils/refusal";
import { insertClass } from "./classes";
import { leftOutBecause } from "./timing";

/** Cached, since every open app reads it as a week is published. */
export const listWeeks = perTopic(
  ["weeks"],
  async (scope, which: "all" | "published"): Promise<Listing<Week>> => ({
    items: await recentWeeks(scope, which === "all"),
  }),
);

function teacherOn(
  day: string,
  usual: string,
  substitutions: Substitution[],
): string {
  return substitutions.reduce(
    (teacher, each) =>
      rangeOn([each], day) && sameName(teacher, each.instructor)
        ? each.substitute
        : teacher,
    usual,
  );
}

/** Adds the template's classes on these days. Returns why any was left out, unless it was for a closure. */
export async function buildDays(
  tx: Tx,
  week: Week,
  days: string[],
): Promise<Wording[]> {
  const substitutions = await substitutionsFrom(tx, week.startDate);
  const leftOut: Wording[] = [];
  for (const usual of await templateClasses(tx)) {
    const localDate = days.find((day) => weekdayOf(day) === usual.weekday);
    if (!localDate) continue;
    const planned = {
      ...usual,
      localDate,
      localTime: usual.time,
      instructor: teacherOn(localDate, usual.instructor, substitutions),
    };
    await insertClass(tx, week, planned, usual.id).catch((error: unknown) => {
      const { code, says } = leftOutBecause(error, planned);
      if (code !== "GYM_CLOSED") leftOut.push(says);
    });
  }
  return leftOut;
}

export async function insertDraft(
  tx: Tx,
  startDate: string,
  fromTemplate: boolean,
): Promise<Week> {
  if (weekdayOf(startDate) !== 1)
    throw invalidField("startDate", msg("planning.notMonday"));
  if ((await weeksStarting(tx, startDate, startDate)).length > 0)
    throw new Refusal("WEEK_EXISTS");
  return insertRow(tx, "week", {
    id: newId(),
    startDate,
    status: "draft",
    publishedAt: null,
    fromTemplate: flagOf(fromTemplate),
  });
}

export async function createWeek(
  tx: Tx,
  { startDate, fromTemplate }: BodyOf<typeof api.createWeek>,
): Promise<ReplyOf<typeof api.createWeek>> {
  const week = await insertDraft(tx, startDate, fromTemplate);
  const leftOut = fromTemplate
    ? await buildDays(tx, week, daysOfWeek(startDate))
    : [];
  return { ...week, leftOut: inLocale(tx.locale, () => leftOut.map(say)) };
}

/** Returns how many classes went with it. */
export async function dropWeek(tx: Tx, id: string): Promise<number> {
  if (found(await findRow(tx, "week", id)).status === "published")
    throw new Refusal("WEEK_PUBLISHED");
  const classes = await classRowsOfWeek(tx, id);
  await deleteRow(tx, "week", id);
  return classes.length;
}
