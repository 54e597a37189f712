import {
  msg,
  type api,
  type BodyOf,
  type Enrolment,
  type FixedSlot,
  type Listing,
  type Regular,
} from "@gym/contract";
import type { Scope, Tx } from "../../db/store";
import {
  findRegulars,
  slotsOfMember,
  type SlotPlace,
} from "../../repository/fixedSlots";
import { findRow, insertRow, newId, updateRow } from "../../repository/rows";
import { found, Refusal } from "../../utils/refusal";
import { unerasedMember } from "../accounts/lookup";
import { offeredClassType } from "./classTypes";
import { enrolmentOf, enrolInPublishedWeeks, slotKey } from "./enrolment";
import { tellRegulars } from "./slotAlerts";

export async function listFixedSlots(
  scope: Scope,
  memberId: string,
): Promise<Listing<FixedSlot>> {
  found(await findRow(scope, "member", memberId));
  return { items: await slotsOfMember(scope, memberId) };
}

export async function listRegulars(
  scope: Scope,
  templateId: string,
): Promise<Listing<Regular>> {
  const place = found(await findRow(scope, "templateClass", templateId));
  const slots = await findRegulars(scope, place);
  return {
    items: slots.filter(
      (slot) => (slot.templateId ?? templateId) === templateId,
    ),
  };
}

/** Returns the new slot's id, or nothing if the member has that slot already. Nobody is booked or alerted. */
export async function giveFixedSlot(
  tx: Tx,
  memberId: string,
  { classTypeId, weekday, time }: SlotPlace,
  templateId: string | null = null,
): Promise<string | undefined> {
  const place = { classTypeId, weekday, time };
  const held = await slotsOfMember(tx, memberId);
  if (held.some((slot) => slotKey(slot) === slotKey(place))) return undefined;
  const { id } = await insertRow(tx, "fixedSlot", {
    id: newId(),
    memberId,
    ...place,
    templateId,
    active: 1,
    createdAt: tx.now,
  });
  return id;
}

/** Books new slots into their coming classes in the weeks that are already out. */
async function bookPublishedWeeks(
  tx: Tx,
  slotIds: string[],
): Promise<Enrolment[]> {
  const slots = (await findRegulars(tx)).filter(({ id }) =>
    slotIds.includes(id),
  );
  const outcomes = await enrolInPublishedWeeks(
    tx,
    { fromDate: tx.today },
    slots,
    (_slot, { startsAt }) => startsAt > tx.now,
  );
  await tellRegulars(tx, outcomes, (count) =>
    msg("planning.alert.bookedAhead", { count }),
  );
  return outcomes.map((outcome) => enrolmentOf(tx, outcome));
}

type Added<T> = { facts: { enrolments: Enrolment[] }; answer: T };

export async function addFixedSlot(
  tx: Tx,
  memberId: string,
  { bookPublished, ...place }: SlotPlace & { bookPublished?: boolean },
): Promise<Added<FixedSlot>> {
  await unerasedMember(tx, memberId);
  const { name } = await offeredClassType(tx, place.classTypeId);
  const id = await giveFixedSlot(tx, memberId, place);
  if (!id) throw new Refusal("SLOT_EXISTS");
  const enrolments = bookPublished ? await bookPublishedWeeks(tx, [id]) : [];
  return {
    facts: { enrolments },
    answer: { id, memberId, ...place, name, active: true },
  };
}

/** Seniority follows the order of `memberIds`. A slot that someone has already is left as it is. */
export async function addRegulars(
  tx: Tx,
  { memberIds, templateIds, bookPublished }: BodyOf<typeof api.addRegulars>,
): Promise<Added<{ added: number }>> {
  const slotIds: string[] = [];
  for (const memberId of memberIds) {
    await unerasedMember(tx, memberId);
    for (const templateId of templateIds) {
      const place = found(await findRow(tx, "templateClass", templateId));
      const id = await giveFixedSlot(tx, memberId, place, templateId);
      if (id) slotIds.push(id);
    }
  }
  const enrolments = bookPublished ? await bookPublishedWeeks(tx, slotIds) : [];
  return { facts: { enrolments }, answer: { added: slotIds.length } };
}

export async function removeFixedSlot(tx: Tx, id: string): Promise<void> {
  found(await findRow(tx, "fixedSlot", id));
  await updateRow(tx, "fixedSlot", id, { active: 0 });
}

/** Moves slots with their seniority. Of two that a member would then have at one place, the older stays. */
export async function moveSlots(
  tx: Tx,
  slots: Regular[],
  { id: templateId, classTypeId, weekday, time }: SlotPlace & { id: string },
): Promise<void> {
  const place = { classTypeId, weekday, time };
  const there = await findRegulars(tx, place);
  for (const slot of slots) {
    const double = there.find(({ memberId }) => memberId === slot.memberId);
    // Ids are time-ordered, so the smaller one is the older.
    if (double && double.id < slot.id) await removeFixedSlot(tx, slot.id);
    else {
      if (double) await removeFixedSlot(tx, double.id);
      await updateRow(tx, "fixedSlot", slot.id, { ...place, templateId });
    }
  }
}
