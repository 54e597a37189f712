// The weekly template. A class's regulars follow it, and the weeks already built can too.
import {
  groupedBy,
  inLocale,
  mondayOf,
  msg,
  plusDays,
  say,
  valuesBefore,
  type api,
  type BodyOf,
  type FactsOf,
  type Listing,
  type Regular,
  type TemplateClass,
  type Wording,
} from "@gym/contract";
import type { Scope, Tx } from "../../db/store";
import { classRowsWithin, type ClassRow } from "../../repository/classes";
import {
  findRegulars,
  type SlotPlace,
  type SlotRow,
} from "../../repository/fixedSlots";
import { templateClasses } from "../../repository/planning";
import {
  deleteRow,
  findRow,
  insertRow,
  newId,
  updateRow,
} from "../../repository/rows";
import { found } from "../../utils/refusal";
import { followClassChange } from "../booking/promotion";
import { alertEachOnce, type News } from "./alerts";
import {
  editedClass,
  mayYetRun,
  saveClass,
  type ClassEdits,
} from "./classEdits";
import { offeredClassType } from "./classTypes";
import { plannedKey, slotKey } from "./enrolment";
import { moveSlots, removeFixedSlot } from "./fixedSlots";
import { leftOutBecause } from "./timing";

export async function listTemplate(
  scope: Scope,
): Promise<Listing<TemplateClass>> {
  return { items: await templateClasses(scope) };
}

async function readTemplateClass(
  scope: Scope,
  id: string,
): Promise<TemplateClass> {
  return found((await templateClasses(scope)).find((each) => each.id === id));
}

export async function addTemplateClass(
  tx: Tx,
  input: BodyOf<typeof api.addTemplateClass>,
): Promise<TemplateClass> {
  const { defaultCapacity } = await offeredClassType(tx, input.classTypeId);
  const { id } = await insertRow(tx, "templateClass", {
    id: newId(),
    ...input,
    capacity: input.capacity ?? defaultCapacity,
  });
  return readTemplateClass(tx, id);
}

export async function addTemplateDays(
  tx: Tx,
  { weekdays, ...details }: BodyOf<typeof api.addTemplateDays>,
): Promise<Listing<TemplateClass>> {
  const items: TemplateClass[] = [];
  for (const weekday of [...new Set(weekdays)].sort())
    items.push(await addTemplateClass(tx, { ...details, weekday }));
  return { items };
}

/** The slots that depend on this class. One that could equally be a twin's, at the same time, stays with the twin. */
async function ownRegulars(
  scope: Scope,
  usual: TemplateClass,
): Promise<SlotRow[]> {
  const hasTwin = (await templateClasses(scope)).some(
    (other) => other.id !== usual.id && slotKey(other) === slotKey(usual),
  );
  return (await findRegulars(scope, usual)).filter(({ templateId }) =>
    templateId ? templateId === usual.id : !hasTwin,
  );
}

/** Before a class moves in beside another of its type, that one's regulars are marked as its own, so the two can part again. */
async function markRegularsAt(tx: Tx, place: SlotPlace): Promise<void> {
  for (const other of await templateClasses(tx))
    if (slotKey(other) === slotKey(place))
      for (const { id } of await ownRegulars(tx, other))
        await updateRow(tx, "fixedSlot", id, { templateId: other.id });
}

/** When a moved slot starts to mean another time, for the classes that members can already see. */
function sayFromWhen(tx: Tx, built: ClassRow[], applyFrom?: string): Wording {
  const someStay = built.some(
    (row) =>
      row.weekStatus === "published" &&
      row.startsAt > tx.now &&
      (!applyFrom || row.localDate < applyFrom),
  );
  if (!someStay) return "";
  return applyFrom
    ? msg("planning.alert.publishedChangeFrom", { day: applyFrom })
    : msg("planning.alert.publishedStay");
}

const namesOf = (slots: Regular[]): string[] =>
  slots.filter(({ resting }) => !resting).map(({ fullName }) => fullName);

/** Its class in each week from this one on. A week that was not built from it may have one added by hand, which is adopted. */
async function builtClasses(tx: Tx, usual: TemplateClass): Promise<ClassRow[]> {
  const rows = await classRowsWithin(tx, { fromDate: mondayOf(tx.today) });
  const built: ClassRow[] = [];
  for (const ofWeek of groupedBy(rows, ({ weekId }) => weekId).values()) {
    const alike = ofWeek.filter(
      (row) => !row.templateId && plannedKey(row) === slotKey(usual),
    );
    const row =
      ofWeek.find(({ templateId }) => templateId === usual.id) ??
      alike.find(({ room }) => room === usual.room) ??
      alike[0];
    if (!row) continue;
    if (!row.templateId)
      await updateRow(tx, "classSession", row.id, { templateId: usual.id });
    built.push(row);
  }
  return built;
}

/** Only what changed in the template is passed on, and a class that staff moved by itself keeps its time. */
function editsFor(
  row: ClassRow,
  before: TemplateClass,
  after: TemplateClass,
): ClassEdits {
  const fields = ["classTypeId", "capacity", "instructor", "room"] as const;
  const edits: ClassEdits = Object.fromEntries(
    fields
      .filter((field) => after[field] !== before[field])
      .map((field) => [field, after[field]]),
  );
  const moved = after.weekday !== before.weekday || after.time !== before.time;
  if (!moved || row.movedFromDate) return edits;
  const localDate = plusDays(mondayOf(row.localDate), after.weekday - 1);
  return { ...edits, localDate, localTime: after.time };
}

interface Applied {
  changed: [before: ClassRow, after: ClassRow][];
  news: News[];
  leftOut: Wording[];
}

async function applyToClasses(
  tx: Tx,
  rows: ClassRow[],
  editsOf: (row: ClassRow) => ClassEdits,
): Promise<Applied> {
  const applied: Applied = { changed: [], news: [], leftOut: [] };
  for (const row of rows) {
    const edited = await editedClass(tx, row, editsOf(row)).catch(
      (error: unknown) =>
        void applied.leftOut.push(leftOutBecause(error, row).says),
    );
    if (!edited) continue;
    const { says, news } = await saveClass(tx, row, edited);
    if (says.length > 0 && !row.closureId) applied.changed.push([row, edited]);
    applied.news.push(...news);
  }
  return applied;
}

type Changed = {
  facts: FactsOf<typeof api.changeTemplateClass>;
  answer: TemplateClass;
};

export async function changeTemplateClass(
  tx: Tx,
  id: string,
  { applyFrom, ...changes }: BodyOf<typeof api.changeTemplateClass>,
): Promise<Changed> {
  const before = await readTemplateClass(tx, id);
  if (changes.classTypeId) await offeredClassType(tx, changes.classTypeId);
  const place = { ...before, ...changes };
  const moves = slotKey(place) !== slotKey(before);
  const slots = moves ? await ownRegulars(tx, before) : [];
  const built = await builtClasses(tx, before);
  if (moves) await markRegularsAt(tx, place);
  await updateRow(tx, "templateClass", id, changes);
  await moveSlots(tx, slots, place);
  const after = await readTemplateClass(tx, id);

  const { changed, news, leftOut } = await applyToClasses(
    tx,
    built.filter(
      (row) => applyFrom && row.localDate >= applyFrom && mayYetRun(tx, row),
    ),
    (row) => editsFor(row, before, after),
  );
  const says = [
    msg("planning.alert.slotMoved", {
      name: before.name,
      from: before,
      newName: after.name,
      to: after,
    }),
    sayFromWhen(tx, built, applyFrom),
  ];
  const slotNews = slots
    .filter(({ resting }) => !resting)
    .map(({ memberId }): News => ({ memberId, says }));
  const alerted = await alertEachOnce(tx, [...slotNews, ...news], (theirs) => ({
    type: theirs.some(({ sessionId }) => sessionId)
      ? "class_changed"
      : "fixed_slot_changed",
  }));
  for (const [row, edited] of changed)
    if (row.weekStatus === "published")
      await followClassChange(tx, row, edited);
  return {
    facts: {
      before: valuesBefore(before, changes),
      regulars: namesOf(slots),
      classes: changed.length,
      alerted,
      leftOut: inLocale(tx.locale, () => leftOut.map(say)),
    },
    answer: after,
  };
}

/** As in a new class, a capacity that is left out is the type's usual one. */
export async function replaceTemplateClass(
  tx: Tx,
  id: string,
  input: BodyOf<typeof api.replaceTemplateClass>,
): Promise<Changed> {
  const type = found(await findRow(tx, "classType", input.classTypeId));
  const capacity = input.capacity ?? type.defaultCapacity;
  return changeTemplateClass(tx, id, { ...input, capacity });
}

export async function dropTemplateClass(
  tx: Tx,
  id: string,
  fixedSlots: "keep" | "end",
): Promise<FactsOf<typeof api.dropTemplateClass>> {
  const usual = await readTemplateClass(tx, id);
  const slots = await ownRegulars(tx, usual);
  await deleteRow(tx, "templateClass", id);
  if (fixedSlots === "end") {
    for (const slot of slots) await removeFixedSlot(tx, slot.id);
    const says = msg("planning.alert.slotEnded", {
      name: usual.name,
      slot: usual,
    });
    const news = slots
      .filter(({ resting }) => !resting)
      .map(({ memberId }) => ({ memberId, says }));
    await alertEachOnce(tx, news, () => ({ type: "fixed_slot_changed" }));
  } else {
    for (const slot of slots)
      await updateRow(tx, "fixedSlot", slot.id, { templateId: null });
  }
  return { ...usual, regulars: namesOf(slots) };
}
