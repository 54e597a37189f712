import { api } from "@gym/contract";
import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, type IconName } from "../components/Icon";
import { Tappable } from "../components/Tappable";
import { UnreadDot } from "../components/UnreadDot";
import { AppText } from "../components/AppText";
import { COLUMN_WIDTH } from "../constants/layout";
import { feelSelection } from "../device/haptics";
import { useColors } from "../theme/colors";
import { useServer } from "../hooks/useServer";
import { useUnreadAlerts } from "./screens/notices/useUnreadAlerts";

const TABS: Record<
  string,
  { label: string; icons: [idle: IconName, chosen: IconName] }
> = {
  Schedule: { label: "Schedule", icons: ["calendar-outline", "calendar"] },
  MyBookings: {
    label: "My Bookings",
    icons: ["checkmark-circle-outline", "checkmark-circle"],
  },
  Sessions: { label: "Sessions", icons: ["barbell-outline", "barbell"] },
  Profile: { label: "Profile", icons: ["person-outline", "person"] },
  Week: { label: "Week", icons: ["calendar-outline", "calendar"] },
  Members: { label: "Members", icons: ["people-outline", "people"] },
  Requests: {
    label: "Requests",
    icons: ["file-tray-outline", "file-tray-full"],
  },
};

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const colors = useColors();
  const enabled = state.routeNames.includes("Requests");
  const pending = useServer(
    api.requests,
    { query: { status: "pending", limit: 1 } },
    { enabled },
  ).data?.pendingCount;
  const { unread } = useUnreadAlerts(state.routeNames.includes("MyBookings"));
  return (
    <View
      style={[
        styles.bar,
        {
          backgroundColor: colors.card,
          borderColor: colors.edge,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name, params }, index) => {
          const { label, icons } = TABS[name] ?? {
            label: name,
            icons: ["ellipse-outline", "ellipse"],
          };
          const chosen = index === state.index;
          const color = chosen ? "text" : "secondary";
          const badge = name === "Requests" && pending;
          const marked = name === "MyBookings" && unread;
          const news = marked
            ? ", new alerts"
            : badge
              ? `, ${badge} waiting`
              : "";
          const open = (): void => {
            feelSelection();
            navigation.navigate(name, params);
          };
          return (
            <Tappable
              key={key}
              role="tab"
              aria-selected={chosen}
              aria-label={label + news}
              onPress={open}
              style={styles.tab}
            >
              <View>
                <Icon name={icons[chosen ? 1 : 0]} size={24} color={color} />
                {marked && <UnreadDot />}
                {!!badge && (
                  <AppText
                    kind="slot"
                    color="onFill"
                    centered
                    style={[
                      styles.badge,
                      { backgroundColor: colors.dangerFill },
                    ]}
                  >
                    {badge}
                  </AppText>
                )}
              </View>
              <AppText kind="slot" color={color} centered>
                {label}
              </AppText>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tabs: {
    flexDirection: "row",
    width: "100%",
    maxWidth: COLUMN_WIDTH,
    alignSelf: "center",
  },
  tab: {
    flex: 1,
    alignItems: "center",
    gap: 2,
    minHeight: 60,
    paddingVertical: 6,
  },
  badge: {
    position: "absolute",
    top: -4,
    left: 16,
    minWidth: 18,
    borderRadius: 9,
    paddingHorizontal: 5,
    paddingVertical: 1,
    overflow: "hidden",
  },
});
