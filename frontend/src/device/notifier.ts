import {
  ANDROID_CHANNEL,
  pushedNoticeSchema,
  t,
  type PushedNotice,
} from "@gym/contract";
import { applicationId } from "expo-application";
import { ActivityAction, startActivityAsync } from "expo-intent-launcher";
import { openSettings } from "expo-linking";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import type { PushToken } from "./pushGateway";

export type NotifyPermission =
  | "granted"
  | "askable"
  | "denied"
  /** An iPhone's browser has notifications only for an app on the Home Screen. */
  | "needsHomeScreen"
  | "unavailable";

/** The system's notifications. */
export interface Notifier {
  permission: () => Promise<NotifyPermission>;
  ask: () => Promise<void>;
  /** Browsers ignore, or hold against a site, a request that no tap made. */
  asksOnlyOnTap: boolean;
  /** Where the app can lead to its notification settings. */
  openSettings?: () => Promise<void>;
  /** Where reminders can be late unless the member allows exact alarms. */
  askForExactAlarms?: () => Promise<unknown>;
  /** Null without permission, or where there is no push. A browser subscribes with the server's key. */
  pushToken: (serverKey: () => Promise<string>) => Promise<PushToken | null>;
  /** What is listed may no longer ring: Android drops alarms at a force-stop, and keeps their list. */
  scheduledIds: () => Promise<string[]>;
  /** Shows a notice at an instant, or now. */
  schedule: (notice: PushedNotice, atMs?: number) => Promise<unknown>;
  cancel: (id: string) => Promise<void>;
  /** Leaves nothing scheduled, shown or registered. */
  clear: () => Promise<unknown>;
  /** A push has come while the app is open. */
  onPush?: (listener: (notice: PushedNotice) => void) => () => void;
  /** A reminder is due that the app must show itself. */
  onDue?: (listener: (notice: PushedNotice) => void) => () => void;
  onOpen: (listener: (notice: PushedNotice) => void) => () => void;
}

const ANDROID_12 = 31;

const isPush = ({
  request: { trigger },
}: Notifications.Notification): boolean =>
  trigger !== null && "type" in trigger && trigger.type === "push";

const noticeIn = (
  notification?: Notifications.Notification,
): PushedNotice | undefined =>
  pushedNoticeSchema.safeParse(notification?.request.content.data).data;

/** An open app shows a pushed alert as its own toast. A test is there to show the system's banner. */
const isForToast = (notification: Notifications.Notification): boolean =>
  isPush(notification) && noticeIn(notification)?.type !== "test";

Notifications.setNotificationHandler({
  handleNotification: async (notification) => {
    const show = !isForToast(notification);
    return {
      shouldShowBanner: show,
      shouldShowList: show,
      shouldPlaySound: show,
      shouldSetBadge: false,
    };
  },
});

/** Android 13 shows no permission prompt until a channel exists, and a push for a missing channel loses its importance. */
async function ensureChannel(): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL, {
    name: t("notices.channel"),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function permission(): Promise<NotifyPermission> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  return granted ? "granted" : canAskAgain ? "askable" : "denied";
}

/** On Android this waits for Google's server, so nothing waits for it but the next token. */
let unregistering: Promise<unknown> | undefined;

async function pushToken(): Promise<string | null> {
  if ((await permission()) !== "granted") return null;
  await Promise.all([ensureChannel(), unregistering]);
  // It throws in Expo Go, and in a build with no push set-up.
  return Notifications.getDevicePushTokenAsync().then(
    ({ data }) => String(data),
    () => null,
  );
}

export const notifier: Notifier = {
  permission,
  asksOnlyOnTap: false,
  ask: async () => {
    await ensureChannel();
    await Notifications.requestPermissionsAsync();
  },
  openSettings,
  askForExactAlarms:
    Platform.OS === "android" && Platform.Version >= ANDROID_12
      ? () =>
          startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
            data: `package:${applicationId}`,
          })
      : undefined,
  pushToken,
  scheduledIds: async () =>
    (await Notifications.getAllScheduledNotificationsAsync()).map(
      ({ identifier }) => identifier,
    ),
  schedule: async (notice, atMs) => {
    await ensureChannel();
    const { DATE } = Notifications.SchedulableTriggerInputTypes;
    return Notifications.scheduleNotificationAsync({
      identifier: notice.id,
      content: {
        title: notice.title,
        body: notice.body,
        sound: true,
        data: pushedNoticeSchema.parse(notice),
      },
      trigger:
        atMs === undefined
          ? { channelId: ANDROID_CHANNEL }
          : { type: DATE, date: atMs, channelId: ANDROID_CHANNEL },
    });
  },
  cancel: Notifications.cancelScheduledNotificationAsync,
  clear: () => {
    unregistering = Notifications.unregisterForNotificationsAsync().catch(
      () => {},
    );
    return Promise.allSettled([
      Notifications.cancelAllScheduledNotificationsAsync(),
      Notifications.dismissAllNotificationsAsync(),
    ]);
  },
  onPush: (listener) => {
    const subscription = Notifications.addNotificationReceivedListener(
      (notification) => {
        const notice = noticeIn(notification);
        if (notice && isForToast(notification)) listener(notice);
      },
    );
    return () => subscription.remove();
  },
  onOpen: (listener) => {
    const open = (
      response: Notifications.NotificationResponse | null,
    ): void => {
      const notice = noticeIn(response?.notification);
      Notifications.clearLastNotificationResponse();
      if (notice) listener(notice);
    };
    // The tap that started the app came before anyone was listening.
    open(Notifications.getLastNotificationResponse());
    const subscription =
      Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
};
