import type { Announcement, api, BodyOf, Listing } from "@gym/contract";
import type { Scope, Tx } from "../../db/store";
import { announcementsOn } from "../../repository/planning";
import { deleteRow, findRow, insertRow, newId } from "../../repository/rows";
import { found } from "../../utils/refusal";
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
  await notifyMany(
    tx,
    memberIds.map((memberId) => ({
      memberId,
      type: "announcement",
      body: input.text,
    })),
  );
  return { facts: { alerted: memberIds.length }, answer };
}

export async function withdrawAnnouncement(tx: Tx, id: string): Promise<void> {
  found(await findRow(tx, "announcement", id));
  await deleteRow(tx, "announcement", id);
}
