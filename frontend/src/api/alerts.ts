// Finds the notices that this device has not yet shown, so that each is shown once.
import { api, type PushedNotice } from "@gym/contract";
import { installedApp } from "../device/installedApp";
import { notifier } from "../device/notifier";
import type { PushGateway } from "../device/pushGateway";
import { personalValue } from "../device/storage";
import pLimit from "p-limit";
import { createListeners } from "../utils/listeners";
import { call } from "./call";

const shownIds = personalValue<string[]>("shownNotices");
const relayed = personalValue<boolean>("relayed");
const inTurn = pLimit(1);
const received = createListeners<PushedNotice>();

/** Oldest first. Nothing from before this sign-in counts as new. */
export function takeNewNotices(
  when: "live" | "missed",
): Promise<PushedNotice[]> {
  return inTurn(async () => {
    const { items } = await call(api.notices, { query: { limit: 30 } });
    const shown = await shownIds.read();
    await shownIds.write(items.map(({ id }) => id));
    // With a relay, the system has already shown what came while the app was closed.
    if (!shown || (when === "missed" && (await relayed.read()))) return [];
    return items.filter(({ id }) => !shown.includes(id)).reverse();
  });
}

/** A failure loses nothing: the next connection catches up. */
export async function deliverNewNotices(
  when: "live" | "missed",
): Promise<void> {
  (await takeNewNotices(when).catch(() => [])).forEach(received.emit);
}

/** The app's gateway: fed by the live stream, by relayed pushes and by taps on notifications. */
export const liveGateway: PushGateway = {
  register: notifier.pushToken,
  onReceive: (handler) => {
    const stops = [
      received.add(handler),
      notifier.onDue?.(handler),
      notifier.onPush(() => void deliverNewNotices("live")),
    ];
    return () => stops.forEach((stop) => stop?.());
  },
  onOpen: notifier.onOpen,
};

export async function registerForPush(gateway: PushGateway): Promise<void> {
  const token = await gateway.register();
  if (!token) return;
  const answer = await call(api.registerPushToken, {
    body: { token, platform: installedApp.platform },
  });
  await relayed.write(
    answer.relayed && (await notifier.permission()) === "granted",
  );
}
