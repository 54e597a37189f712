import type { NoticeType, Wording } from "@gym/contract";
import { insertRows } from "../../db/bulk";
import { storeWording } from "../../db/columns";
import type { Tx } from "../../db/store";
import type { PushContent } from "../../db/tables/notices";
import { findRow, newId } from "../../repository/rows";

export interface PushDraft {
  type: NoticeType;
  /** In place of the type's usual title. */
  title?: Wording;
  /** Shown on lock screens: never a member's note or staff's reason. */
  body: Wording;
  sessionId?: string | null;
  requestId?: string | null;
  creditId?: string | null;
  /** When a push that has not arrived is no longer worth sending. Unless given, it is the start of the class. */
  expiresAt?: string;
}

export function contentOf(draft: PushDraft): PushContent {
  return {
    type: draft.type,
    title: storeWording(draft.title ?? { key: `notice.${draft.type}` }),
    body: storeWording(draft.body),
    sessionId: draft.sessionId ?? null,
    requestId: draft.requestId ?? null,
    creditId: draft.creditId ?? null,
  };
}

/** The start of each class that the pushes name and that has yet to start. */
async function comingStarts(
  tx: Tx,
  pushes: PushDraft[],
): Promise<Map<PushDraft["sessionId"], string>> {
  const starts = new Map<PushDraft["sessionId"], string>();
  for (const id of new Set(pushes.map(({ sessionId }) => sessionId))) {
    const gymClass = id ? await findRow(tx, "classSession", id) : undefined;
    if (gymClass && gymClass.startsAt > tx.now)
      starts.set(id, gymClass.startsAt);
  }
  return starts;
}

/** They are sent after the commit. */
export async function queuePushes(
  tx: Tx,
  pushes: (PushDraft & { deviceTokenId: string; noticeId?: string })[],
): Promise<void> {
  const starts = await comingStarts(tx, pushes);
  await insertRows(
    tx,
    "pushJob",
    pushes.map((push) => ({
      id: newId(),
      noticeId: push.noticeId ?? null,
      deviceTokenId: push.deviceTokenId,
      ...contentOf(push),
      attempts: 0,
      dueAt: tx.now,
      expiresAt: push.expiresAt ?? starts.get(push.sessionId) ?? null,
    })),
  );
}
