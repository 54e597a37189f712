import { api } from "@gym/contract";
import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Glyph, type GlyphName } from "../components/Icon";
import { Tappable } from "../components/Tappable";
import { UnreadDot } from "../components/UnreadDot";
import { Words } from "../components/AppText";
import { COLUMN_WIDTH } from "../constants/layout";
import { feelSelection } from "../device/haptics";
import { usePalette } from "../theme/colors";
import { useServer } from "../hooks/useServer";
import { useUnreadAlerts } from "./screens/notices/useUnreadAlerts";

const TABS: Record<
  string,
  { label: string; glyphs: [idle: GlyphName, chosen: GlyphName] }
> = {
  Schedule: { label: "Schedule", glyphs: ["calendar-outline", "calendar"] },
  MyBookings: {
    label: "My Bookings",
    glyphs: ["checkmark-circle-outline", "checkmark-circle"],
  },
  Sessions: { label: "Sessions", glyphs: ["barbell-outline", "barbell"] },
  Profile: { label: "Profile", glyphs: ["person-outline", "person"] },
  Week: { label: "Week", glyphs: ["calendar-outline", "calendar"] },
  Members: { label: "Members", glyphs: ["people-outline", "people"] },
  Requests: {
    label: "Requests",
    glyphs: ["file-tray-outline", "file-tray-full"],
  },
};

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const palette = usePalette();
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
          backgroundColor: palette.card,
          borderColor: palette.edge,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name, params }, index) => {
          const { label, glyphs } = TABS[name] ?? {
            label: name,
            glyphs: ["ellipse-outline", "ellipse"],
          };
          const chosen = index === state.index;
          const colour = chosen ? "text" : "secondary";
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
                <Glyph
                  name={glyphs[chosen ? 1 : 0]}
                  size={24}
                  colour={colour}
                />
                {marked && <UnreadDot />}
                {!!badge && (
                  <Words
                    kind="slot"
                    colour="onFill"
                    centred
                    style={[
                      styles.badge,
                      { backgroundColor: palette.dangerFill },
                    ]}
                  >
                    {badge}
                  </Words>
                )}
              </View>
              <Words kind="slot" colour={colour} centred>
                {label}
              </Words>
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
