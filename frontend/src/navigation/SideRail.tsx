import { can, t } from "@gym/contract";
import { useNavigation, type NavigationState } from "@react-navigation/native";
import type { ComponentProps, ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../components/AppText";
import { CountBadge } from "../components/CountBadge";
import { Icon, type IconName } from "../components/Icon";
import { VStack } from "../components/Stacks";
import { Tappable } from "../components/Tappable";
import { UnreadDot } from "../components/UnreadDot";
import { RAIL_WIDTH } from "../constants/layout";
import { useGymName } from "../hooks/useGymName";
import { useMe } from "../hooks/useMe";
import { useColors } from "../theme/colors";
import { listBeside, SCREENS } from "./paths";
import { useUnreadAlerts } from "./screens/notices/useUnreadAlerts";
import { spokenTab, TABS, usePendingRequests } from "./tabs";

const DESK_TABS = ["Week", "Members", "Requests"] as const;

const PAGES = [
  { name: "Alerts", label: "tab.alerts", icon: "notifications-outline" },
  { name: "Insights", label: "tab.insights", icon: "stats-chart-outline" },
  { name: "GymSettings", label: "tab.settings", icon: "settings-outline" },
] as const;

type ItemProps = ComponentProps<typeof Tappable> & {
  icon: IconName;
  label: string;
  chosen: boolean;
  marked?: boolean;
  trailing?: ReactNode;
};

function Item({
  icon,
  label,
  chosen,
  marked,
  trailing,
  ...props
}: ItemProps): ReactElement {
  const colors = useColors();
  const color = chosen ? "text" : "secondary";
  return (
    <Tappable
      style={[styles.item, chosen && { backgroundColor: colors.field }]}
      {...props}
    >
      <View>
        <Icon name={icon} color={color} />
        {marked && <UnreadDot />}
      </View>
      <AppText
        kind="detail"
        color={color}
        style={[styles.label, chosen && styles.chosen]}
      >
        {label}
      </AppText>
      {trailing}
    </Tappable>
  );
}

/** Takes the tab bar's place in a wide window. It stays in view on every screen, and comes first for the keyboard. */
export function SideRail({ state }: { state: NavigationState }): ReactElement {
  const colors = useColors();
  const navigation = useNavigation();
  const { role } = useMe();
  const pending = usePendingRequests();
  const { unread } = useUnreadAlerts();
  const allowed = (name: keyof typeof SCREENS): boolean =>
    can(role, SCREENS[name].needs ?? "ownAccount");

  const main = state.routes.findLast(({ name }) => !listBeside(name));
  const tabState = state.routes[0]?.state;
  // Tabs that have not been changed yet have no state, only the tab that they were opened on.
  const openedOn = (state.routes[0]?.params as { screen?: string } | undefined)
    ?.screen;
  const tab = tabState?.routes[tabState.index ?? 0]?.name ?? openedOn ?? "Week";
  const shown = main?.name === "StaffTabs" ? tab : main?.name;
  const tabs = DESK_TABS.filter(allowed);

  return (
    <View
      role="navigation"
      style={[
        styles.rail,
        { backgroundColor: colors.card, borderColor: colors.edge },
      ]}
    >
      <AppText kind="brand" numberOfLines={3} style={styles.name}>
        {useGymName()}
      </AppText>
      <VStack grow gap={4} role="tablist">
        {tabs.map((name, index) => {
          const label = t(TABS[name].label);
          const chosen = shown === name;
          const waiting = name === "Requests" ? pending : 0;
          // With the week or the search that the tab was left on.
          const params = tabState?.routes.find((route) => route.name === name)
            ?.params as undefined;
          return (
            <Item
              key={name}
              icon={TABS[name].icons[chosen ? 1 : 0]}
              label={label}
              chosen={chosen}
              trailing={<CountBadge count={waiting} />}
              {...spokenTab({
                label,
                chosen,
                waiting,
                position: [index, tabs.length],
              })}
              onPress={() =>
                navigation.navigate(
                  "StaffTabs",
                  { screen: name, params },
                  { pop: true },
                )
              }
            />
          );
        })}
      </VStack>
      {PAGES.filter(({ name }) => allowed(name)).map(
        ({ name, label, icon }) => {
          const marked = name === "Alerts" && unread;
          return (
            <Item
              key={name}
              icon={icon}
              label={t(label)}
              aria-label={
                marked ? t("tab.withAlerts", { label: t(label) }) : t(label)
              }
              marked={marked}
              chosen={shown === name}
              onPress={() =>
                navigation.navigate(name, undefined, { pop: true })
              }
            />
          );
        },
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { width: RAIL_WIDTH, borderRightWidth: 1, padding: 12, gap: 4 },
  name: { paddingHorizontal: 10, paddingTop: 10, paddingBottom: 16 },
  item: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    borderRadius: 12,
    paddingHorizontal: 10,
  },
  label: { flex: 1 },
  chosen: { fontWeight: "700" },
});
