// With a subscription, the server pushes a browser's alerts and reminders. Without one, only an open page can remind.
import {
  pushedNoticeSchema,
  type PushedNotice,
  type WebSubscription,
} from "@gym/contract";
import { createListeners } from "../utils/listeners";
import { useHomeScreenOffer } from "./homeScreen";
import type { Notifier, NotifyPermission } from "./notifier";
import { workers } from "./offlineFiles.web";
import { OPENED_PARAMETER } from "./workerProtocol";

/** setTimeout fires at once past this. A later sync picks such a reminder up. */
const LONGEST_TIMER_MS = 2 ** 31 - 1;

const timers = new Map<string, ReturnType<typeof setTimeout>>();
const due = createListeners<PushedNotice>();
let subscribed = false;

// An iPad says that it is a Mac, but no Mac has a touch screen.
const inAppleBrowserTab =
  (/iPhone|iPad/.test(navigator.userAgent) ||
    (/Macintosh/.test(navigator.userAgent) && navigator.maxTouchPoints > 1)) &&
  !matchMedia("(display-mode: standalone)").matches &&
  !("standalone" in navigator && navigator.standalone);

function permission(): NotifyPermission {
  if (!isSecureContext) return "unavailable";
  if (!("Notification" in window))
    return inAppleBrowserTab ? "needsHomeScreen" : "unavailable";
  if (Notification.permission === "granted") return "granted";
  if (inAppleBrowserTab) return "needsHomeScreen";
  return Notification.permission === "default" ? "askable" : "denied";
}

addEventListener("beforeinstallprompt", (event) => {
  // The app makes the offer itself, once there is a reason to come back.
  event.preventDefault();
  const accept = (): Promise<unknown> => {
    useHomeScreenOffer.setState({ accept: undefined });
    return (event as Event & { prompt: () => Promise<unknown> }).prompt();
  };
  useHomeScreenOffer.setState({ accept });
});

async function subscribe(
  serverKey: () => Promise<string>,
): Promise<WebSubscription | null> {
  if (!workers || !("PushManager" in window) || permission() !== "granted")
    return null;
  const { pushManager } = await workers.ready;
  const options = {
    userVisibleOnly: true,
    applicationServerKey: await serverKey(),
  };
  const subscription = await pushManager
    .subscribe(options)
    .catch(async (error: Error) => {
      if (error.name !== "InvalidStateError") throw error;
      // The server has new keys, as it does after starting on a new database.
      await (await pushManager.getSubscription())?.unsubscribe();
      return pushManager.subscribe(options);
    })
    // A private window has no push, and nor has a browser whose push service is turned off.
    .catch(() => null);
  return subscription && (subscription.toJSON() as WebSubscription);
}

/** Works offline too, so pushes stop even if the server cannot be told of a sign-out. */
async function unsubscribe(): Promise<void> {
  const worker = await workers?.getRegistration();
  for (const notification of (await worker?.getNotifications()) ?? [])
    notification.close();
  await (await worker?.pushManager.getSubscription())?.unsubscribe();
}
let unsubscribing: Promise<void> | undefined;

async function show(notice: PushedNotice): Promise<void> {
  timers.delete(notice.id);
  due.emit(notice);
  if (subscribed || !document.hidden || permission() !== "granted") return;
  const worker = await workers?.getRegistration();
  await worker?.showNotification(notice.title, {
    body: notice.body,
    tag: notice.id,
    data: notice,
  });
}

async function cancel(id: string): Promise<void> {
  clearTimeout(timers.get(id));
  timers.delete(id);
}

function noticeIn(json: unknown): PushedNotice | undefined {
  try {
    return pushedNoticeSchema.parse(JSON.parse(String(json)));
  } catch {
    return undefined;
  }
}

/** The tap that opened this window. It leaves the address at once, so that a reload does not repeat it. */
function takeOpeningNotice(): PushedNotice | undefined {
  const json = new URLSearchParams(location.search).get(OPENED_PARAMETER);
  if (json) history.replaceState(null, "", location.pathname);
  return noticeIn(json);
}
let openedWith = takeOpeningNotice();

export const notifier: Notifier = {
  permission: async () => permission(),
  ask: async () => void (await Notification.requestPermission()),
  asksOnlyOnTap: true,
  pushToken: async (serverKey) => {
    await unsubscribing;
    const subscription = await subscribe(serverKey);
    subscribed = !!subscription;
    return subscription;
  },
  scheduledIds: async () => [...timers.keys()],
  schedule: async (notice, atMs = Date.now()) => {
    await cancel(notice.id);
    const wait = atMs - Date.now();
    if (wait < LONGEST_TIMER_MS)
      timers.set(notice.id, setTimeout(show, wait, notice));
  },
  cancel,
  clear: () => {
    subscribed = false;
    unsubscribing = unsubscribe().catch(() => {});
    return Promise.all([...timers.keys()].map(cancel));
  },
  onDue: due.add,
  onOpen: (listener) => {
    if (openedWith) listener(openedWith);
    openedWith = undefined;
    const onMessage = ({ data }: MessageEvent): void => {
      const notice = noticeIn(data);
      if (notice) listener(notice);
    };
    workers?.addEventListener("message", onMessage);
    return () => workers?.removeEventListener("message", onMessage);
  },
};
