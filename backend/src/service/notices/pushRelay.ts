// Posts notices to a relay that the gym runs itself, in the request format of gorush.
import { DEFAULT_LOCALE, HOUR_MS, pushedNoticeSchema } from "@gym/contract";
import { sayStored } from "../../db/columns";
import type { Store, Tx } from "../../db/store";
import { duePushes, type DuePush } from "../../repository/notices";
import { deleteRow, updateRow } from "../../repository/rows";
import { isoOf } from "../../utils/clock";
import { startLoop, type Loop } from "../../utils/loop";

const POLL_MS = 1000;
/** gorush's default limit for one request. */
const BATCH = 100;
const TIMEOUT_MS = 10_000;
const FIRST_RETRY_MS = 15_000;
const MAX_ATTEMPTS = 12;

function relayed(push: DuePush): object {
  const notice = pushedNoticeSchema.parse({
    ...push,
    id: push.noticeId,
    title: sayStored(DEFAULT_LOCALE, push.title),
    body: sayStored(DEFAULT_LOCALE, push.body),
  });
  const common = {
    notif_id: notice.id,
    tokens: [push.token],
    priority: "high",
  };
  // expo-notifications reads an iOS push's data from `body`. On Android it shows a data-only push
  // itself, from `title` and `message`, and wants `body` as JSON text.
  return push.platform === "ios"
    ? {
        ...common,
        platform: 1,
        title: notice.title,
        message: notice.body,
        sound: "default",
        data: { body: notice },
      }
    : {
        ...common,
        platform: 2,
        data: {
          title: notice.title,
          message: notice.body,
          body: JSON.stringify(notice),
        },
      };
}

/** Books each push's next try before this one is made, which also keeps a second server off it. */
async function claimDue(tx: Tx): Promise<DuePush[]> {
  const due = await duePushes(tx, tx.now, BATCH);
  for (const { jobId, attempts } of due) {
    const dueAt = isoOf(
      tx.nowMs + Math.min(FIRST_RETRY_MS * 2 ** attempts, HOUR_MS),
    );
    if (attempts + 1 >= MAX_ATTEMPTS) await deleteRow(tx, "pushJob", jobId);
    else
      await updateRow(tx, "pushJob", jobId, { attempts: attempts + 1, dueAt });
  }
  return due;
}

async function sendDue(store: Store, url: string): Promise<void> {
  if ((await duePushes(store.engine, isoOf(store.clock()), 1)).length === 0)
    return;
  const due = await store.write(null, claimDue);
  if (due.length === 0) return;
  const response = await fetch(url, {
    method: "POST",
    headers: { "content-type": "application/json" },
    body: JSON.stringify({ notifications: due.map(relayed) }),
    redirect: "error",
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  await response.body?.cancel();
  if (!response.ok)
    throw new Error(`The push relay answered ${response.status}`);
  await store.write(null, async (tx) => {
    for (const { jobId } of due) await deleteRow(tx, "pushJob", jobId);
  });
}

export function startPushRelay(
  store: Store,
  url: string,
  onError: (error: unknown) => void,
): Loop {
  const loop = startLoop(POLL_MS, () => sendDue(store, url), onError);
  store.on("commit", loop.wake);
  return loop;
}
