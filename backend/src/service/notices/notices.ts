import {
  rolesThatCan,
  type Listing,
  type Notice,
  type NoticeType,
  type PageQuery,
  type Permission,
  type Wording,
} from "@gym/contract";
import { sayStored, storeWording } from "../../db/columns";
import type { Scope, Tx } from "../../db/store";
import {
  activeAccounts,
  deviceTokensLike,
  noticesOfMember,
  phoneTokensOf,
} from "../../repository/notices";
import { mapPage } from "../../repository/paging";
import { deleteRow, insertRow, newId } from "../../repository/rows";
import type { Row } from "../../db/tables";
import type { Caller } from "../../security/tokens";
import { momentAt } from "../../utils/zone";

export interface NoticeDraft {
  type: NoticeType;
  /** In place of the type's usual title. */
  title?: Wording;
  /** Shown on lock screens: never a member's note or staff's reason. */
  body: Wording;
  sessionId?: string;
  requestId?: string | null;
  creditId?: string;
}

export async function notify(
  tx: Tx,
  memberId: string,
  draft: NoticeDraft,
): Promise<void> {
  const {
    type,
    title = { key: `notice.${type}` },
    body,
    sessionId = null,
    requestId = null,
    creditId = null,
  } = draft;
  const id = newId();
  await insertRow(tx, "notice", {
    id,
    memberId,
    type,
    title: storeWording(title),
    body: storeWording(body),
    sessionId,
    requestId,
    creditId,
    at: tx.now,
  });
  if (!tx.relaying) return;
  for (const token of await phoneTokensOf(tx, memberId)) {
    await insertRow(tx, "pushJob", {
      id: newId(),
      noticeId: id,
      deviceTokenId: token.id,
      attempts: 0,
      dueAt: tx.now,
    });
  }
}

export async function listNotices(
  scope: Scope,
  memberId: string,
  page: PageQuery,
): Promise<Listing<Notice>> {
  const rows = await noticesOfMember(scope, memberId, page);
  return mapPage(rows, (row) => ({
    ...row,
    title: sayStored(scope.locale, row.title),
    body: sayStored(scope.locale, row.body),
    ...momentAt(row.at, scope.gym.timeZone),
  }));
}

/** A token belongs to the last sign-in that claimed it. Pushes waiting for an earlier owner go with the old row. */
export async function claimPushToken(
  tx: Tx,
  { memberId, signInId }: Caller,
  device: Pick<Row<"deviceToken">, "token" | "platform">,
): Promise<{ relayed: boolean }> {
  const earlier = await deviceTokensLike(tx, device.token, signInId);
  if (
    !earlier.some(
      (row) => row.token === device.token && row.signInId === signInId,
    )
  ) {
    for (const row of earlier) await deleteRow(tx, "deviceToken", row.id);
    await insertRow(tx, "deviceToken", {
      id: newId(),
      memberId,
      signInId,
      ...device,
      updatedAt: tx.now,
    });
  }
  return { relayed: tx.relaying };
}

/** Alerts every active account that has a permission. */
export async function notifyThoseWhoCan(
  tx: Tx,
  permission: Permission,
  draft: NoticeDraft,
): Promise<void> {
  for (const { id } of await activeAccounts(tx, rolesThatCan(permission)))
    await notify(tx, id, draft);
}
