// Keeping weeks published ahead: by itself where the gym has chosen that, and otherwise by warning staff.
import {
  daysOfWeek,
  mondayOf,
  msg,
  plusDays,
  rangeOn,
  weekdayOf,
  weekRange,
  type Outlook,
  type Week,
  type Wording,
} from "@gym/contract";
import type { Scope, Tx } from "../../db/store";
import { classRowsOfWeek } from "../../repository/classes";
import {
  closuresWithin,
  recentWeeks,
  templateClasses,
  wasWarnedOf,
  weeksStarting,
} from "../../repository/planning";
import { insertRow } from "../../repository/rows";
import { DAY_STARTS } from "../../utils/daytime";
import { momentAt } from "../../utils/zone";
import { notifyThoseWhoCan } from "../notices/notices";
import { activeMemberIds } from "./alerts";
import { countOf, openWeek, tellOfWeeks, type Published } from "./publishing";
import { buildDays, insertDraft } from "./weeks";

/** Publishing alerts the regulars, so after this hour it waits for the morning. */
const DAY_ENDS = "21:00";
/** Staff are alerted to a missing next week from this weekday, Thursday, on. */
const WARNING_DAY = 4;

const timeOfDay = ({ now, gym }: Scope): string =>
  momentAt(now, gym.timeZone).localTime;

/** This week's Monday, and those of the weeks after it. */
const mondaysAhead = ({ today }: Scope, weeks: number): string[] =>
  Array.from({ length: weeks + 1 }, (_, ahead) =>
    plusDays(mondayOf(today), 7 * ahead),
  );

/** The weeks, from this one to `weeks` ahead, that are not published, and whether each has a day still to open. */
async function unpublished(
  scope: Scope,
  weeks: number,
): Promise<{ monday: string; opens: boolean }[]> {
  const { today } = scope;
  const published = (await weeksStarting(scope, mondayOf(today)))
    .filter(({ status }) => status === "published")
    .map(({ startDate }) => startDate);
  const closures = await closuresWithin(scope, { fromDate: today });
  const isOpen = (day: string): boolean =>
    day >= today && !rangeOn(closures, day);
  return mondaysAhead(scope, weeks)
    .filter((monday) => !published.includes(monday))
    .map((monday) => ({ monday, opens: daysOfWeek(monday).some(isOpen) }));
}

async function missingWeeks(scope: Scope, weeks: number): Promise<string[]> {
  return (await unpublished(scope, weeks))
    .filter(({ opens }) => opens)
    .map(({ monday }) => monday);
}

/** A draft goes out as it stands, but not if staff have left it empty. Any other week needs a template. */
async function hasClassesToPublish(
  scope: Scope,
  monday: string,
): Promise<boolean> {
  const [draft] = await weeksStarting(scope, monday, monday);
  if (draft) return (await classRowsOfWeek(scope, draft.id)).length > 0;
  return (await templateClasses(scope)).some(
    ({ weekday }) => plusDays(monday, weekday - 1) >= scope.today,
  );
}

/**
 * A week that is wholly closed goes out too, so that members see why it has no classes. One before the gym's first
 * published week does not, since its regulars would be charged before the gym has begun to use the app.
 */
async function dueWeeks(scope: Scope): Promise<string[]> {
  const { weeksAhead } = scope.gym;
  if (!weeksAhead) return [];
  const [first] = await recentWeeks(scope, false);
  const due: string[] = [];
  for (const { monday, opens } of await unpublished(scope, weeksAhead)) {
    if (first && monday < first.startDate) continue;
    if (!opens || (await hasClassesToPublish(scope, monday))) due.push(monday);
  }
  return due;
}

type Result = Published & { report: Wording };

async function publishByItself(tx: Tx, monday: string): Promise<Result> {
  let week: Week | undefined = (await weeksStarting(tx, monday, monday))[0];
  let leftOut: Wording[] = [];
  if (!week) {
    week = await insertDraft(tx, monday, true);
    const days = daysOfWeek(monday).filter((day) => day >= tx.today);
    leftOut = await buildDays(tx, week, days);
  }
  const published = await openWeek(tx, week.id);
  const { outcomes } = published;
  const report = [
    msg("planning.alert.published", {
      range: weekRange(monday),
      enrolled: countOf(outcomes, "enrolled"),
      waitlisted: countOf(outcomes, "waitlisted"),
      unmatched: countOf(outcomes, "unmatched"),
    }),
    ...leftOut.map((why) => msg("planning.week.leftOut", { why })),
  ];
  return { ...published, report };
}

async function warnOfMissingWeek(tx: Tx): Promise<void> {
  const ahead = weekdayOf(tx.today) >= WARNING_DAY ? 1 : 0;
  const missing = await missingWeeks(tx, ahead);
  // A gym that has never published is still being set up, and its first screen says so.
  if (missing.length === 0 || (await recentWeeks(tx, false)).length === 0)
    return;
  const days: Wording[] = [];
  for (const startDate of missing) {
    if (await wasWarnedOf(tx, startDate)) continue;
    await insertRow(tx, "weekWarning", { startDate });
    days.push(msg("planning.week.missing", { range: weekRange(startDate) }));
  }
  if (days.length > 0)
    await notifyThoseWhoCan(tx, "planClasses", {
      type: "week_missing",
      body: days,
    });
}

/** Timed work. It looks only at what is missing, so it catches up after downtime and a second server finds nothing to do. */
export async function keepWeeksAhead(tx: Tx): Promise<void> {
  const time = timeOfDay(tx);
  if (time < DAY_STARTS || time >= DAY_ENDS) return;
  const results: Result[] = [];
  for (const monday of await dueWeeks(tx))
    results.push(await publishByItself(tx, monday));
  if (results.length > 0) await tellOfWeeks(tx, results);
  const [first, ...others] = results.map(({ report }) => report);
  if (first)
    await notifyThoseWhoCan(tx, "planClasses", {
      type: "weeks_published",
      body: first,
      detail: others.length > 0 ? others : null,
    });
  await warnOfMissingWeek(tx);
}

function nextPublishing(
  scope: Scope,
  publishedWeeks: number,
  due: string[],
): Outlook["nextPublishing"] {
  const { today, gym } = scope;
  if (!gym.weeksAhead) return null;
  if (due.length === 0) {
    const weeks = Math.max(publishedWeeks - gym.weeksAhead, 1);
    const localDate = plusDays(mondayOf(today), 7 * weeks);
    return { localDate, localTime: DAY_STARTS };
  }
  const time = timeOfDay(scope);
  if (time >= DAY_ENDS)
    return { localDate: plusDays(today, 1), localTime: DAY_STARTS };
  return { localDate: today, localTime: time < DAY_STARTS ? DAY_STARTS : time };
}

export async function readOutlook(scope: Scope): Promise<Outlook> {
  const published = (await recentWeeks(scope, false)).map(
    ({ startDate }) => startDate,
  );
  const run = mondaysAhead(scope, published.length).findIndex(
    (monday) => !published.includes(monday),
  );
  const due = await dueWeeks(scope);
  const missing = await missingWeeks(scope, 1);
  const hasPublished = published.length > 0;
  return {
    publishedUntil:
      run > 0 ? plusDays(mondayOf(scope.today), 7 * run - 1) : null,
    missingWeek: missing.find((monday) => !due.includes(monday)) ?? null,
    nextPublishing: nextPublishing(scope, run, due),
    setUp: {
      gym: scope.gym.confirmed === 1,
      // A gym may plan each week by hand.
      template: hasPublished || (await templateClasses(scope)).length > 0,
      members: (await activeMemberIds(scope)).length > 0,
      week: hasPublished,
    },
  };
}
