// Sends the queued pushes, outside any transaction, and records what became of each.
import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  type AppPlatform,
  type Locale,
  type PushedNotice,
} from "@gym/contract";
import { LRUCache } from "lru-cache";
import type { Environment } from "../../config/environment";
import { sayStored } from "../../db/columns";
import type { Store, Tx } from "../../db/store";
import {
  duePushes,
  insertReceipt,
  type DuePush,
} from "../../repository/pushJobs";
import { stillBooked } from "../../repository/reminders";
import { deleteRow, updateRow } from "../../repository/rows";
import { isoOf } from "../../utils/clock";
import { startLoop } from "../../utils/loop";
import type { Carrier, Delivery } from "./carrier";
import { relayCarrier } from "./relay";
import { webPushCarrier } from "./webPush";

const POLL_MS = 1000;
const MAX_UNDER_WAY = 64;
/** Shorter than the first retry, so that a push is never under way twice. */
const TIMEOUT_MS = 10_000;
const FIRST_RETRY_MS = 15_000;
const MAX_ATTEMPTS = 12;
const LONGEST_LIFE_MS = 7 * DAY_MS;
/** A push holds at most 4 kB, and Apple's carries its text twice. Alerts shows the whole. */
const MAX_CHARACTERS = { title: 100, body: 300 };

interface ClaimedPush extends DuePush {
  locale: Locale;
}

function shortened(text: string, max: number): string {
  const characters = [...text];
  return characters.length > max
    ? `${characters.slice(0, max - 1).join("")}…`
    : text;
}

function noticeOf(push: ClaimedPush): PushedNotice {
  const { type, sessionId, requestId, creditId } = push;
  const worded = (part: "title" | "body"): string =>
    shortened(sayStored(push.locale, push[part]), MAX_CHARACTERS[part]);
  return {
    id: push.noticeId ?? push.id,
    type,
    title: worded("title"),
    body: worded("body"),
    sessionId,
    requestId,
    creditId,
  };
}

async function isWorthSending(tx: Tx, push: DuePush): Promise<boolean> {
  if (push.attempts >= MAX_ATTEMPTS) return false;
  if (push.expiresAt && push.expiresAt <= tx.now) return false;
  return push.type !== "reminder" || stillBooked(tx, push);
}

/** Sets each push's next try before this one is made. That covers a crash, and keeps a second server from sending it too. */
async function claimDue(
  tx: Tx,
  platform: AppPlatform,
  limit: number,
): Promise<ClaimedPush[]> {
  const claimed = [];
  for (const push of await duePushes(tx, tx.nowMs, platform, limit)) {
    if (!(await isWorthSending(tx, push))) {
      await deleteRow(tx, "pushJob", push.id);
      continue;
    }
    const waitMs = Math.min(FIRST_RETRY_MS * 2 ** push.attempts, HOUR_MS);
    await updateRow(tx, "pushJob", push.id, {
      attempts: push.attempts + 1,
      dueAt: isoOf(tx.nowMs + waitMs),
    });
    const language = push.language ?? tx.gym.language;
    claimed.push({ ...push, locale: { language, clock: tx.gym.clock } });
  }
  return claimed;
}

async function record(
  tx: Tx,
  push: DuePush,
  delivery: Delivery,
): Promise<void> {
  if (delivery.outcome === "deviceGone")
    return deleteRow(tx, "deviceToken", push.deviceTokenId);
  if (delivery.outcome === "tryLater") {
    if (delivery.notBeforeMs)
      await updateRow(tx, "deviceToken", push.deviceTokenId, {
        pausedUntil: isoOf(delivery.notBeforeMs),
      });
    return;
  }
  if (delivery.outcome === "accepted" && push.platform !== "web")
    await insertReceipt(tx, push.id);
  await deleteRow(tx, "pushJob", push.id);
}

async function send(
  store: Store,
  carrier: Carrier,
  push: ClaimedPush,
): Promise<void> {
  const nowMs = store.clock();
  const lifeMs = push.expiresAt
    ? Date.parse(push.expiresAt) - nowMs
    : LONGEST_LIFE_MS;
  const delivery = await carrier({
    device: push,
    notice: noticeOf(push),
    nowMs,
    ttlSeconds: Math.max(
      0,
      Math.floor(Math.min(lifeMs, LONGEST_LIFE_MS) / 1000),
    ),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  await store.write(null, (tx) => record(tx, push, delivery));
  if ("reason" in delivery) throw new Error(delivery.reason);
}

export interface PushSender {
  /** Waits for the pushes that are under way. */
  stop: () => Promise<unknown>;
}

/** Each platform has a sender of its own, so that one whose service hangs does not hold up the others. */
function startSender(
  store: Store,
  platform: AppPlatform,
  carrier: Carrier,
  onError: (error: unknown) => void,
): PushSender {
  const underWay = new Set<Promise<void>>();
  const sendDue = async (): Promise<void> => {
    // Claiming is a write, so it waits until there is room for many and something to claim.
    const room = MAX_UNDER_WAY - underWay.size;
    if (room < MAX_UNDER_WAY / 2) return;
    const [first] = await duePushes(store.engine, store.clock(), platform, 1);
    if (!first) return;
    for (const push of await store.write(null, (tx) =>
      claimDue(tx, platform, room),
    )) {
      const sending = send(store, carrier, push)
        .catch(onError)
        .finally(() => {
          underWay.delete(sending);
          loop.wake();
        });
      underWay.add(sending);
    }
  };
  const loop = startLoop(POLL_MS, sendDue, onError);
  store.on("commit", loop.wake);
  return { stop: () => loop.stop().then(() => Promise.all(underWay)) };
}

/** A service that is down fails every push alike, and the log needs to say so only once a minute. */
function oncePerMinute(onError: (error: unknown) => void): typeof onError {
  const recent = new LRUCache<string, true>({ max: 100, ttl: MINUTE_MS });
  return (error) => {
    if (recent.has(String(error))) return;
    recent.set(String(error), true);
    onError(error);
  };
}

export function startPushSender(
  store: Store,
  settings: Pick<Environment, "PUSH_RELAY_URL" | "APP_ID" | "WEB_PUSH_ORIGINS">,
  onError: (error: unknown) => void,
): PushSender {
  const report = oncePerMinute(onError);
  const browsers = webPushCarrier(store, settings.WEB_PUSH_ORIGINS);
  const senders = [startSender(store, "web", browsers, report)];
  if (settings.PUSH_RELAY_URL) {
    const relay = relayCarrier(settings.PUSH_RELAY_URL, settings.APP_ID);
    for (const platform of ["ios", "android"] as const)
      senders.push(startSender(store, platform, relay, report));
  }
  return { stop: () => Promise.all(senders.map((sender) => sender.stop())) };
}
