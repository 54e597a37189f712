import type { api, BodyOf, FixedSlot, Listing } from "@gym/contract";
import type { Scope, Tx } from "../../db/store";
import { slotsOfMember } from "../../repository/fixedSlots";
import { findRow, insertRow, newId, updateRow } from "../../repository/rows";
import { found, Refusal } from "../../utils/refusal";
import { unerasedMember } from "../accounts/lookup";

export async function listFixedSlots(
  scope: Scope,
  memberId: string,
): Promise<Listing<FixedSlot>> {
  found(await findRow(scope, "member", memberId));
  return { items: await slotsOfMember(scope, memberId) };
}

export async function addFixedSlot(
  tx: Tx,
  memberId: string,
  slot: BodyOf<typeof api.addFixedSlot>,
): Promise<FixedSlot> {
  await unerasedMember(tx, memberId);
  const { name } = found(await findRow(tx, "classType", slot.classTypeId));
  const exists = (await slotsOfMember(tx, memberId)).some(
    (other) =>
      other.classTypeId === slot.classTypeId &&
      other.weekday === slot.weekday &&
      other.time === slot.time,
  );
  if (exists) throw new Refusal("SLOT_EXISTS");
  const row = await insertRow(tx, "fixedSlot", {
    id: newId(),
    memberId,
    ...slot,
    active: 1,
    createdAt: tx.now,
  });
  return { ...row, name, active: true };
}

export async function removeFixedSlot(tx: Tx, id: string): Promise<void> {
  found(await findRow(tx, "fixedSlot", id));
  await updateRow(tx, "fixedSlot", id, { active: 0 });
}
