import {
  plusDays,
  type Announcement,
  type api,
  type BodyOf,
  type Listing,
} from "@gym/contract";
import type { Scope, Tx } from "../../db/store";
import { announcementsOn } from "../../repository/planning";
import { deleteRow, findRow, insertRow, newId } from "../../repository/rows";
import { found } from "../../utils/refusal";
import { startOfDay } from "../../utils/zone";
import { notifyMany } from "../notices/notices";
import { activeMemberIds } from "./alerts";
import { refusePastDay } from "./timing";

export async function listAnnouncements(
  scope: Scope,
): Promise<Listing<Announcement>> {
  return { items: await announcementsOn(scope, scope.today) };
}

export async function announce(
  tx: Tx,
  input: BodyOf<typeof api.announce>,
): Promise<{ facts: { alerted: number }; answer: Announcement }> {
  refusePastDay(tx, "until", input.until);
  const answer = await insertRow(tx, "announcement", { id: newId(), ...input });
  const memberIds = await activeMemberIds(tx);
  const expiresAt = startOfDay(plusDays(input.until, 1), tx.gym.timeZone);
  await notifyMany(
    tx,
    memberIds.map((memberId) => ({
      memberId,
      type: "announcement",
      body: input.text,
      expiresAt,
    })),
  );
  return { facts: { alerted: memberIds.length }, answer };
}

export async function withdrawAnnouncement(tx: Tx, id: string): Promise<void> {
  found(await findRow(tx, "announcement", id));
  await deleteRow(tx, "announcement", id);
}
