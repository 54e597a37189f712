import {
  groupedBy,
  rolesThatCan,
  type Listing,
  type Notice,
  type PageQuery,
  type Permission,
  type Wording,
} from "@gym/contract";
import { sayStored, storeWording } from "../../db/columns";
import type { Scope, Tx } from "../../db/store";
import {
  activeAccounts,
  insertNotices,
  noticesOfMember,
} from "../../repository/notices";
import { mapPage } from "../../repository/paging";
import { newId } from "../../repository/rows";
import type { Caller } from "../../security/tokens";
import { momentAt } from "../../utils/zone";
import { reachableDevices } from "./devices";
import { contentOf, queuePushes, type PushDraft } from "./pushQueue";

export interface NoticeDraft extends PushDraft {
  /** Shown only inside the app, under the body. */
  detail?: Wording | null;
}

export type AddressedDraft = NoticeDraft & { memberId: string };

/** Stores the notices, and queues a push for each device of their readers that can get one. */
export async function notifyMany(
  tx: Tx,
  drafts: AddressedDraft[],
): Promise<void> {
  const notices = drafts.map((draft) => ({ ...draft, id: newId() }));
  await insertNotices(
    tx,
    notices.map((notice) => ({
      id: notice.id,
      memberId: notice.memberId,
      ...contentOf(notice),
      detail: notice.detail ? storeWording(notice.detail) : null,
      seen: 0,
      at: tx.now,
    })),
  );
  const devices = groupedBy(
    await reachableDevices(tx, [
      ...new Set(drafts.map(({ memberId }) => memberId)),
    ]),
    ({ memberId }) => memberId,
  );
  await queuePushes(
    tx,
    notices.flatMap((notice) =>
      (devices.get(notice.memberId) ?? []).map((device) => ({
        ...notice,
        noticeId: notice.id,
        deviceTokenId: device.id,
      })),
    ),
  );
}

export function notify(
  tx: Tx,
  memberId: string,
  draft: NoticeDraft,
): Promise<void> {
  return notifyMany(tx, [{ ...draft, memberId }]);
}

/** Those of the members who have a device that shows an alert while the app is closed. */
export async function membersWithAlerts(
  scope: Scope,
  memberIds: string[],
): Promise<Set<string>> {
  const devices = await reachableDevices(scope, memberIds);
  return new Set(devices.map(({ memberId }) => memberId));
}

export async function listNotices(
  scope: Scope,
  caller: Caller,
  page: PageQuery,
): Promise<Listing<Notice>> {
  const rows = await noticesOfMember(scope, caller, page);
  return mapPage(rows, (row) => ({
    ...row,
    title: sayStored(scope.locale, row.title),
    body: sayStored(scope.locale, row.body),
    detail: row.detail && sayStored(scope.locale, row.detail),
    seen: !!row.seen,
    pushed: !!row.receipt,
    ...momentAt(row.at, scope.gym.timeZone),
  }));
}

/** Alerts every active account that has a permission. */
export async function notifyThoseWhoCan(
  tx: Tx,
  permission: Permission,
  draft: NoticeDraft,
): Promise<void> {
  const readers = await activeAccounts(tx, rolesThatCan(permission));
  await notifyMany(
    tx,
    readers.map(({ id }) => ({ ...draft, memberId: id })),
  );
}
