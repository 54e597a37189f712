import { api, t } from "@gym/contract";
import { useInfiniteQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { Banner } from "../../../components/Banner";
import { IconButton } from "../../../components/IconButton";
import { bookedClasses, UPCOMING } from "../../../context/deviceSync";
import { useDeviceMemory } from "../../../device/deviceMemory";
import { useHomeScreenOffer } from "../../../device/homeScreen";
import { notifier } from "../../../device/notifier";
import { pagesQuery, useServer } from "../../../hooks/useServer";
import { useWhenQuiet } from "../../../hooks/useWhenQuiet";
import { useNotifyPermission } from "./useNotifyPermission";
import { useTurnOnAlerts } from "./useTurnOnAlerts";

type HintProps = {
  name: "notification" | "homeScreen";
  text: string;
  action?: { label: string; run: () => void };
};

function Hint({ name, text, action }: HintProps): ReactElement | null {
  const flag = `${name}HintDismissed` as const;
  if (useDeviceMemory((memory) => memory[flag])) return null;
  const isHomeScreen = name === "homeScreen";
  return (
    <Banner
      testID={isHomeScreen ? "home-screen-hint" : "notification-hint"}
      icon={
        isHomeScreen ? "phone-portrait-outline" : "notifications-off-outline"
      }
      text={text}
      action={action}
      trailing={
        <IconButton
          bare
          icon="close"
          label={t("notices.dismiss")}
          onPress={() => useDeviceMemory.setState({ [flag]: true })}
        />
      }
    />
  );
}

function Suggestion(): ReactElement | null {
  const { permission } = useNotifyPermission();
  const { ask, turnOn } = useTurnOnAlerts();
  const addToHomeScreen = useHomeScreenOffer(({ accept }) => accept);
  const asked = useDeviceMemory((memory) => memory.askedForNotifications);
  const asksByItself = !notifier.asksOnlyOnTap && !asked;
  useWhenQuiet(asksByItself && !!permission && "ask", 800, () => void ask());

  if (asksByItself) return null;
  if (permission === "needsHomeScreen" && turnOn)
    return (
      <Hint
        name="homeScreen"
        text={t("notices.hintHomeScreenForAlerts")}
        action={{ label: t("notices.how"), run: turnOn }}
      />
    );
  if (permission === "askable" || permission === "denied")
    return (
      <Hint
        name="notification"
        text={t(turnOn ? "notices.hint" : "notices.hintBlocked")}
        action={turnOn && { label: t("notices.turnOn"), run: turnOn }}
      />
    );
  if (!addToHomeScreen) return null;
  return (
    <Hint
      name="homeScreen"
      text={t("notices.hintHomeScreen")}
      action={{ label: t("notices.add"), run: () => void addToHomeScreen() }}
    />
  );
}

/** Suggests the next step towards alerts, but only once the member has something to be alerted about. */
export function NotificationHint(): ReactElement | null {
  const bookings = useServer(api.myBookings, UPCOMING).data;
  const holdsPlace =
    !!bookings &&
    bookedClasses(bookings).length + bookings.waitlistEntries.length > 0;
  // A hint is not worth a read of its own, so it takes what the screens have read.
  const recoveries = useInfiniteQuery({
    ...pagesQuery(api.myRecoveries, { query: {} }),
    enabled: false,
  }).data?.pages[0];
  const awaitsAnswer = recoveries?.items.some(
    ({ status }) => status === "pending",
  );
  const asked = useDeviceMemory((memory) => memory.askedForNotifications);
  return holdsPlace || awaitsAnswer || asked ? <Suggestion /> : null;
}
