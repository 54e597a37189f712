import {
  msg,
  weekRange,
  type api,
  type ReplyOf,
  type Week,
} from "@gym/contract";
import type { Tx } from "../../db/store";
import { classRowsOfWeek } from "../../repository/classes";
import { findRegulars } from "../../repository/fixedSlots";
import { findRow, updateRow } from "../../repository/rows";
import { found } from "../../utils/refusal";
import { tellCreditHolders } from "../requests/creditAlerts";
import { enrolmentOf, enrolSlots, type SlotOutcome } from "./enrolment";
import { tellRegulars } from "./slotAlerts";

export interface Published {
  week: Week;
  outcomes: SlotOutcome[];
}

export const countOf = (
  outcomes: SlotOutcome[],
  wanted: SlotOutcome["outcome"],
): number => outcomes.filter(({ outcome }) => outcome === wanted).length;

/** Publishes a week and enrols its regulars, who have still to be told. Publishing again changes nothing. */
export async function openWeek(tx: Tx, weekId: string): Promise<Published> {
  const draft = found(await findRow(tx, "week", weekId));
  if (draft.status === "published") return { week: draft, outcomes: [] };
  const changes = { status: "published", publishedAt: tx.now } as const;
  await updateRow(tx, "week", weekId, changes);
  const week = { ...draft, ...changes };
  const outcomes = await enrolSlots(tx, week, await findRegulars(tx));
  await tellCreditHolders(tx, week);
  return { week, outcomes };
}

/** One alert for each regular, however many weeks went out together. */
export function tellOfWeeks(tx: Tx, weeks: Published[]): Promise<void> {
  const only = weeks.length === 1 ? weeks[0]?.week : undefined;
  return tellRegulars(
    tx,
    weeks.flatMap(({ outcomes }) => outcomes),
    (count) =>
      only
        ? msg("planning.alert.bookedInWeek", {
            count,
            range: weekRange(only.startDate),
          })
        : msg("planning.alert.bookedAhead", { count }),
  );
}

export async function publishWeek(tx: Tx, weekId: string): Promise<Published> {
  const published = await openWeek(tx, weekId);
  await tellOfWeeks(tx, [published]);
  return published;
}

/** Publishes, and returns what staff confirm beforehand and are told afterwards. */
export async function publishAsShown(
  tx: Tx,
  weekId: string,
): Promise<{
  facts: {
    classes: number;
    enrolments: ReplyOf<typeof api.publishPreview>["items"];
  };
  answer: ReplyOf<typeof api.publish>;
}> {
  const { week, outcomes } = await publishWeek(tx, weekId);
  const classes = await classRowsOfWeek(tx, weekId);
  return {
    facts: {
      classes: classes.filter(({ status }) => status !== "cancelled").length,
      enrolments: outcomes.map((outcome) => enrolmentOf(tx, outcome)),
    },
    answer: {
      ...week,
      enrolled: countOf(outcomes, "enrolled"),
      waitlisted: countOf(outcomes, "waitlisted"),
    },
  };
}
