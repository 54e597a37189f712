// Reaches the phone apps through a relay that the gym runs itself, in the format of gorush.
import { ANDROID_CHANNEL } from "@gym/contract";
import { z } from "zod";
import type { Carrier, Delivery, OutgoingPush } from "./carrier";

/** Apple's reasons, then Google's messages. gorush passes both on as plain text. */
const DEAD_TOKEN =
  /Unregistered|ExpiredToken|BadDeviceToken|NotRegistered|not-registered|entity was not found|not a valid FCM registration token/i;
const TOO_LARGE = /PayloadTooLarge|too big/i;

const answerSchema = z.object({
  counts: z.number(),
  logs: z.array(z.object({ error: z.string() })).nullish(),
});

/** expo-notifications reads an iOS push's data from `body`. */
function forIos(
  { notice, nowMs, ttlSeconds }: OutgoingPush,
  appId?: string,
): object {
  return {
    platform: 1,
    topic: appId,
    priority: "high",
    push_type: "alert",
    collapse_id: notice.id,
    expiration: Math.floor(nowMs / 1000) + ttlSeconds,
    title: notice.title,
    message: notice.body,
    sound: "default",
    data: { body: notice },
  };
}

/**
 * expo-notifications draws a push that has only data, and wants its `body` as JSON text.
 * It must have no `topic`, which on Android sends it to every phone that follows that topic.
 */
function forAndroid({ notice, ttlSeconds }: OutgoingPush): object {
  return {
    platform: 2,
    android: { priority: "high", ttl: `${ttlSeconds}s` },
    data: {
      title: notice.title,
      message: notice.body,
      body: JSON.stringify(notice),
      channelId: ANDROID_CHANNEL,
      tag: notice.id,
    },
  };
}

/** gorush answers 200 whatever happened. It lists failures in `logs`, but only with `core.sync` on. */
function deliveryOf(
  { counts, logs }: z.infer<typeof answerSchema>,
  platform: string,
): Delivery {
  if (counts === 0)
    return {
      outcome: "tryLater",
      reason: `The relay needs ${platform}.enabled`,
    };
  const failure = logs?.findLast(({ error }) => error)?.error;
  if (!failure) return { outcome: "accepted" };
  if (DEAD_TOKEN.test(failure)) return { outcome: "deviceGone" };
  // The text of a network error holds Apple's address for the phone, which ends in its token.
  const reason = `The relay reported: ${failure.replace(/[\w:-]{60,}/g, "[token]")}`;
  return { outcome: TOO_LARGE.test(failure) ? "refused" : "tryLater", reason };
}

/** Each push is a request of its own, because gorush's workers share one list of failures with no lock, and can lose some. */
export function relayCarrier(url: string, appId: string | undefined): Carrier {
  return async (push) => {
    const { device, notice, signal } = push;
    const notification = {
      notif_id: notice.id,
      tokens: [device.token],
      ...(device.platform === "ios" ? forIos(push, appId) : forAndroid(push)),
    };
    const response = await fetch(url, {
      method: "POST",
      headers: { "content-type": "application/json" },
      body: JSON.stringify({ notifications: [notification] }),
      redirect: "error",
      signal,
    });
    const answer = await response.text();
    if (!response.ok)
      return {
        outcome: "tryLater",
        reason: `The relay answered ${response.status}`,
      };
    return deliveryOf(answerSchema.parse(JSON.parse(answer)), device.platform);
  };
}
