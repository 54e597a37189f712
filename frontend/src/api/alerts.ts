// Finds the notices that this device has not yet shown, so that each is shown once.
import { api, type Notice, type PushedNotice } from "@gym/contract";
import { QueryObserver } from "@tanstack/react-query";
import pLimit from "p-limit";
import { notifier } from "../device/notifier";
import type { PushGateway } from "../device/pushGateway";
import { personalValue } from "../device/storage";
import { personalCache, routeQuery } from "./caches";
import { call } from "./call";

/** Toasts, the unread mark and the first page of Alerts all share this one read. */
export const NEWEST_NOTICES = { query: { limit: 30 } };
const IDS_KEPT = 100;

const shownIds = personalValue<string[]>("shownNotices");
const inTurn = pLimit(1);

/** Returns those not shown before, and counts them as shown. The first call after a sign-in finds nothing new. */
export function takeUnshown<N extends PushedNotice>(
  notices: N[],
): Promise<N[]> {
  return inTurn(async () => {
    const shown = await shownIds.read();
    const ids = new Set([...notices.map(({ id }) => id), ...(shown ?? [])]);
    await shownIds.write([...ids].slice(0, IDS_KEPT));
    return shown ? notices.filter(({ id }) => !shown.includes(id)) : [];
  });
}

/** Oldest first, and without those that their reader has seen on any device. */
export async function takeNewNotices(newestFirst: Notice[]): Promise<Notice[]> {
  return (await takeUnshown(newestFirst)).filter(({ seen }) => !seen).reverse();
}

/** Resolves to those that were new until now. A failure only leaves them marked as new. */
export function markSeen(ids: string[]): Promise<string[]> {
  return call(api.markNoticesSeen, { body: { ids } }).then(
    (reply) => reply.ids,
    () => [],
  );
}

function onNewNotices(handler: (notice: PushedNotice) => void): () => void {
  const newest = new QueryObserver(personalCache, {
    ...routeQuery(api.notices, NEWEST_NOTICES),
    notifyOnChangeProps: ["dataUpdatedAt"],
  });
  const announce = ({ data } = newest.getCurrentResult()): void => {
    if (data)
      void takeNewNotices(data.items).then((fresh) => fresh.forEach(handler));
  };
  announce();
  return newest.subscribe(announce);
}

/** The app's gateway: fed by the list of notices, by pushes and by taps on notifications. */
export const liveGateway: PushGateway = {
  register: () =>
    notifier.pushToken(async () => (await call(api.pushKey)).publicKey),
  onReceive: (handler) => {
    const stops = [
      onNewNotices(handler),
      notifier.onDue?.(handler),
      notifier.onPush?.(
        (notice) =>
          void takeUnshown([notice]).then((fresh) => fresh.forEach(handler)),
      ),
    ];
    return () => stops.forEach((stop) => stop?.());
  },
  onOpen: (handler) =>
    notifier.onOpen((notice) => {
      // What was opened from its notification needs no toast as well.
      void takeUnshown([notice]);
      handler(notice);
    }),
};
