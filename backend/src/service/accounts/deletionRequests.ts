// A person asking to be erased. Staff decide, because erasing ends a membership that may have been paid for.
import { msg, type api, type ReplyOf } from "@gym/contract";
import type { Scope, Tx } from "../../db/store";
import { membersAskingForDeletion } from "../../repository/members";
import { updateRow } from "../../repository/rows";
import { momentAt } from "../../utils/zone";
import { notify, notifyThoseWhoCan } from "../notices/notices";
import { recordAccountEvent } from "./history";
import { unerasedMember } from "./lookup";

export async function askForDeletion(tx: Tx, id: string): Promise<void> {
  if ((await unerasedMember(tx, id)).deletionAskedAt) return;
  await updateRow(tx, "member", id, { deletionAskedAt: tx.now });
  await recordAccountEvent(tx, id, "deletion_asked");
  // It names nobody, since the alert outlives the erasure.
  await notifyThoseWhoCan(tx, "manageMembers", {
    type: "deletion_asked",
    body: msg("deletion.alert"),
  });
}

/** The person takes it back, or staff close it without erasing. */
export async function dropDeletionRequest(tx: Tx, id: string): Promise<void> {
  if (!(await unerasedMember(tx, id)).deletionAskedAt) return;
  await updateRow(tx, "member", id, { deletionAskedAt: null });
  await recordAccountEvent(tx, id, "deletion_dropped");
  if (tx.actorId !== id)
    await notify(tx, id, {
      type: "account_changed",
      body: msg("deletion.closedAlert"),
    });
}

export async function listDeletionRequests(
  scope: Scope,
): Promise<ReplyOf<typeof api.deletionRequests>> {
  const items = (await membersAskingForDeletion(scope)).map(
    ({ id, fullName, askedAt }) => ({
      memberId: id,
      fullName,
      asked: momentAt(askedAt, scope.gym.timeZone),
    }),
  );
  return { items };
}
