// Class types, the weekly template and draft weeks.
import {
  plusDays,
  say,
  weekdayOf,
  type api,
  type BodyOf,
  type ClassType,
  type Listing,
  type ReplyOf,
  type TemplateClass,
  type Week,
} from "@gym/contract";
import type { Scope, Tx } from "../../db/store";
import {
  allClassTypes,
  recentWeeks,
  templateClasses,
  weeksStarting,
} from "../../repository/planning";
import {
  deleteRow,
  findRow,
  insertRow,
  newId,
  updateRow,
} from "../../repository/rows";
import { found, invalidField, Refusal } from "../../utils/refusal";
import { insertClass } from "./classes";

type ClassTypeInput = BodyOf<typeof api.createClassType>;

export const listClassTypes = async (
  scope: Scope,
): Promise<Listing<ClassType>> => ({ items: await allClassTypes(scope) });

export const listTemplate = async (
  scope: Scope,
): Promise<Listing<TemplateClass>> => ({ items: await templateClasses(scope) });

export async function listWeeks(
  scope: Scope,
  withDrafts: boolean,
): Promise<Listing<Week>> {
  return { items: await recentWeeks(scope, withDrafts) };
}

export function createClassType(
  tx: Tx,
  input: ClassTypeInput,
): Promise<ClassType> {
  return insertRow(tx, "classType", { id: newId(), ...input });
}

export async function changeClassType(
  tx: Tx,
  id: string,
  input: ClassTypeInput,
): Promise<ClassType> {
  await updateRow(tx, "classType", id, input);
  return found(await findRow(tx, "classType", id));
}

/** Adds a class to the template or, given an id, replaces one. */
export async function saveTemplateClass(
  tx: Tx,
  input: BodyOf<typeof api.addTemplateClass>,
  id?: string,
): Promise<TemplateClass> {
  const { name, defaultCapacity } = found(
    await findRow(tx, "classType", input.classTypeId),
  );
  if (id) await dropTemplateClass(tx, id);
  const row = await insertRow(tx, "templateClass", {
    id: id ?? newId(),
    ...input,
    capacity: input.capacity ?? defaultCapacity,
  });
  return { ...row, name };
}

export async function dropTemplateClass(tx: Tx, id: string): Promise<void> {
  found(await findRow(tx, "templateClass", id));
  await deleteRow(tx, "templateClass", id);
}

export async function createWeek(
  tx: Tx,
  { startDate, fromTemplate }: BodyOf<typeof api.createWeek>,
): Promise<ReplyOf<typeof api.createWeek>> {
  if (weekdayOf(startDate) !== 1)
    throw invalidField("startDate", "A week starts on a Monday");
  if ((await weeksStarting(tx, startDate, startDate)).length > 0)
    throw new Refusal("WEEK_EXISTS");
  const week = await insertRow(tx, "week", {
    id: newId(),
    startDate,
    status: "draft",
    publishedAt: null,
  });

  const leftOut: string[] = [];
  for (const planned of fromTemplate ? await templateClasses(tx) : []) {
    const localDate = plusDays(startDate, planned.weekday - 1);
    await insertClass(tx, week, {
      ...planned,
      localDate,
      localTime: planned.time,
    }).catch((error: unknown) => {
      const skippedTime =
        error instanceof Refusal && error.objection.fields?.localTime;
      if (!skippedTime) throw error;
      leftOut.push(`${planned.name}: ${say(skippedTime)}`);
    });
  }
  return { ...week, leftOut };
}

export async function dropWeek(tx: Tx, id: string): Promise<void> {
  if (found(await findRow(tx, "week", id)).status === "published")
    throw new Refusal("WEEK_PUBLISHED");
  await deleteRow(tx, "week", id);
}
