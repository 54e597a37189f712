// A browser can remind only while the page is open.
import type { PushedNotice } from "@gym/contract";
import { createListeners } from "../utils/listeners";
import type { Notifier } from "./notifier";

/** setTimeout fires at once past this. A later sync picks such a reminder up. */
const LONGEST_TIMER_MS = 2 ** 31 - 1;

const supported = isSecureContext && "Notification" in window;
const timers = new Map<string, ReturnType<typeof setTimeout>>();
const due = createListeners<PushedNotice>();
const never = (): (() => void) => () => {};

async function show(notice: PushedNotice): Promise<void> {
  timers.delete(notice.id);
  due.emit(notice);
  if (!document.hidden || !supported || Notification.permission !== "granted")
    return;
  const worker = await navigator.serviceWorker.getRegistration();
  await worker?.showNotification(notice.title, {
    body: notice.body,
    tag: notice.id,
  });
}

async function cancel(id: string): Promise<void> {
  clearTimeout(timers.get(id));
  timers.delete(id);
}

export const notifier: Notifier = {
  // Where there is nothing to turn on, there is nothing to suggest.
  permission: async () =>
    !supported
      ? "granted"
      : Notification.permission === "default"
        ? "askable"
        : Notification.permission,
  ask: async () => void (await Notification.requestPermission()),
  pushToken: async () => null,
  scheduledIds: async () => [...timers.keys()],
  schedule: async (notice, atMs = Date.now()) => {
    const wait = atMs - Date.now();
    if (wait < LONGEST_TIMER_MS)
      timers.set(notice.id, setTimeout(show, wait, notice));
  },
  cancel,
  clear: () => Promise.all([...timers.keys()].map(cancel)),
  onPush: never,
  onDue: due.add,
  onOpen: never,
};
