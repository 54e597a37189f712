import { api } from "@gym/contract";
import type { ReactElement } from "react";
import { IconButton } from "../../../components/IconButton";
import { Banner } from "../../../components/Banner";
import { bookedClasses, UPCOMING } from "../../../context/deviceSync";
import { useDeviceMemory } from "../../../device/deviceMemory";
import { notifier } from "../../../device/notifier";
import { useNotifyPermission } from "./useNotifyPermission";
import { useServer } from "../../../hooks/useServer";
import { useWhenQuiet } from "../../../hooks/useWhenQuiet";
import { offerExactAlarms } from "./ReminderRows";

/** Asks for notifications once there is a booking to remind of, and afterwards only suggests them. */
export function NotificationHint(): ReactElement | null {
  const { permission, ask } = useNotifyPermission();
  const { askedForNotifications, notificationHintDismissed } =
    useDeviceMemory();
  const bookings = useServer(api.myBookings, UPCOMING).data;
  const hasBooking = !!bookings && bookedClasses(bookings).length > 0;

  const askNow = async (): Promise<void> => {
    const answer = permission === "askable" ? await ask() : permission;
    useDeviceMemory.setState({ askedForNotifications: true });
    if (answer === "granted") offerExactAlarms();
  };
  useWhenQuiet(
    hasBooking && !!permission && !askedForNotifications && "ask",
    800,
    () => void askNow(),
  );

  if (
    !askedForNotifications ||
    notificationHintDismissed ||
    !permission ||
    permission === "granted"
  )
    return null;
  const turnOn = permission === "askable" ? askNow : notifier.openSettings;
  return (
    <Banner
      testID="notification-hint"
      icon="notifications-off-outline"
      text={
        turnOn
          ? "Get class reminders and alerts"
          : "Allow notifications in your browser to get reminders"
      }
      action={turnOn && { label: "Turn on", run: () => void turnOn() }}
      trailing={
        <IconButton
          bare
          icon="close"
          label="Dismiss"
          onPress={() =>
            useDeviceMemory.setState({ notificationHintDismissed: true })
          }
        />
      }
    />
  );
}
