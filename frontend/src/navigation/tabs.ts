import { api, t, type MessageKey } from "@gym/contract";
import { Platform, type PressableProps } from "react-native";
import type { IconName } from "../components/Icon";
import { useCan } from "../hooks/useCan";
import { useServer } from "../hooks/useServer";

export const TABS = {
  Schedule: { label: "tab.schedule", icons: ["calendar-outline", "calendar"] },
  MyBookings: {
    label: "tab.myBookings",
    icons: ["checkmark-circle-outline", "checkmark-circle"],
  },
  Sessions: { label: "tab.sessions", icons: ["barbell-outline", "barbell"] },
  Profile: { label: "tab.profile", icons: ["person-outline", "person"] },
  Week: { label: "tab.week", icons: ["calendar-outline", "calendar"] },
  Members: { label: "tab.members", icons: ["people-outline", "people"] },
  Requests: {
    label: "tab.requests",
    icons: ["file-tray-outline", "file-tray-full"],
  },
} as const satisfies Record<
  string,
  { label: MessageKey; icons: [idle: IconName, chosen: IconName] }
>;

export type TabName = keyof typeof TABS;

export function usePendingRequests(): number {
  const enabled = useCan("decideRequests");
  const { data } = useServer(
    api.requests,
    { query: { status: "pending", limit: 1 } },
    { enabled },
  );
  return data?.pendingCount ?? 0;
}

interface Spoken {
  label: string;
  chosen: boolean;
  position: [index: number, of: number];
  waiting?: number;
  unread?: boolean;
}

/** iOS has no trait for a tab, so there it is a button that says what it is. */
export function spokenTab({
  label,
  chosen,
  position: [index, of],
  waiting,
  unread,
}: Spoken): Pick<PressableProps, "role" | "aria-selected" | "aria-label"> {
  const name = unread
    ? t("tab.withAlerts", { label })
    : waiting
      ? t("tab.withWaiting", { label, waiting })
      : label;
  return Platform.OS === "ios"
    ? {
        role: "button",
        "aria-selected": chosen,
        "aria-label": t("tab.spoken", { name, number: index + 1, of }),
      }
    : { role: "tab", "aria-selected": chosen, "aria-label": name };
}
