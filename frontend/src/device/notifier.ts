import { pushedNoticeSchema, type PushedNotice } from "@gym/contract";
import { applicationId } from "expo-application";
import { ActivityAction, startActivityAsync } from "expo-intent-launcher";
import { openSettings } from "expo-linking";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

export type NotifyPermission = "granted" | "askable" | "denied";

/** The system's notifications. */
export interface Notifier {
  permission: () => Promise<NotifyPermission>;
  ask: () => Promise<void>;
  /** Where the app can lead to its notification settings. */
  openSettings?: () => Promise<void>;
  /** Where reminders can be late unless the member allows exact alarms. */
  askForExactAlarms?: () => Promise<unknown>;
  pushToken: () => Promise<string | null>;
  scheduledIds: () => Promise<string[]>;
  /** Shows a notice at an instant, or now. */
  schedule: (notice: PushedNotice, atMs?: number) => Promise<unknown>;
  cancel: (id: string) => Promise<void>;
  /** Leaves nothing scheduled, shown or registered. */
  clear: () => Promise<unknown>;
  /** A push has come while the app is open. */
  onPush: (listener: () => void) => () => void;
  /** A reminder is due that the app must show itself. */
  onDue?: (listener: (notice: PushedNotice) => void) => () => void;
  onOpen: (listener: (notice: PushedNotice) => void) => () => void;
}

const CHANNEL = "classes";
const ANDROID_12 = 31;

const isPush = ({
  request: { trigger },
}: Notifications.Notification): boolean =>
  trigger !== null && "type" in trigger && trigger.type === "push";

Notifications.setNotificationHandler({
  // An open app shows a push as its own toast, so only reminders get the system's banner.
  handleNotification: async (notification) => {
    const show = !isPush(notification);
    return {
      shouldShowBanner: show,
      shouldShowList: show,
      shouldPlaySound: show,
      shouldSetBadge: false,
    };
  },
});

/** Android 13 shows no permission prompt until a channel exists. */
async function ensureChannel(): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: "Classes",
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export const notifier: Notifier = {
  permission: async () => {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    return granted ? "granted" : canAskAgain ? "askable" : "denied";
  },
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
  // It throws in Expo Go, and in a build with no push set-up.
  pushToken: () =>
    Notifications.getDevicePushTokenAsync().then(
      ({ data }) => String(data),
      () => null,
    ),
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
          ? { channelId: CHANNEL }
          : { type: DATE, date: atMs, channelId: CHANNEL },
    });
  },
  cancel: Notifications.cancelScheduledNotificationAsync,
  clear: () =>
    Promise.allSettled([
      Notifications.cancelAllScheduledNotificationsAsync(),
      Notifications.dismissAllNotificationsAsync(),
      Notifications.unregisterForNotificationsAsync(),
    ]),
  onPush: (listener) => {
    const subscription = Notifications.addNotificationReceivedListener(
      (notification) => isPush(notification) && listener(),
    );
    return () => subscription.remove();
  },
  onOpen: (listener) => {
    const open = (
      response: Notifications.NotificationResponse | null,
    ): void => {
      const notice = pushedNoticeSchema.safeParse(
        response?.notification.request.content.data,
      ).data;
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
