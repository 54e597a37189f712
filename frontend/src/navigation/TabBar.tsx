import { t } from "@gym/contract";
import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../components/AppText";
import { CountBadge } from "../components/CountBadge";
import { Icon } from "../components/Icon";
import { Tappable } from "../components/Tappable";
import { UnreadDot } from "../components/UnreadDot";
import { COLUMN_WIDTH } from "../constants/layout";
import { useLocaleKey } from "../context/language";
import { feelSelection } from "../device/haptics";
import { useColors } from "../theme/colors";
import { useUnreadAlerts } from "./screens/notices/useUnreadAlerts";
import { spokenTab, TABS, usePendingRequests, type TabName } from "./tabs";
import { useDeskLayout } from "./useOwnPanes";

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement | null {
  const colors = useColors();
  const pending = usePendingRequests();
  const alerts = useUnreadAlerts(state.routeNames.includes("MyBookings"));
  useLocaleKey();
  if (useDeskLayout()) return null;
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
          const tab = TABS[name as TabName];
          const label = t(tab.label);
          const chosen = index === state.index;
          const color = chosen ? "text" : "secondary";
          const waiting = name === "Requests" ? pending : 0;
          const unread = name === "MyBookings" && alerts.unread;
          const open = (): void => {
            feelSelection();
            navigation.navigate(name, params);
          };
          return (
            <Tappable
              key={key}
              {...spokenTab({
                label,
                chosen,
                waiting,
                unread,
                position: [index, state.routes.length],
              })}
              onPress={open}
              style={styles.tab}
            >
              <View>
                <Icon
                  name={tab.icons[chosen ? 1 : 0]}
                  size={24}
                  color={color}
                />
                {unread && <UnreadDot />}
                <CountBadge count={waiting} style={styles.badge} />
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
  badge: { position: "absolute", top: -4, left: 16 },
});
