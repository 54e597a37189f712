import { daysOfWeek, sayDay, t } from "@gym/contract";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Tappable } from "../../../components/Tappable";
import { AppText } from "../../../components/AppText";
import { feelSelection } from "../../../device/haptics";
import { useColors } from "../../../theme/colors";

type Props = {
  monday: string;
  chosen: string;
  marked: string[];
  onChoose: (day: string) => void;
};

export function DayStrip({
  monday,
  chosen,
  marked,
  onChoose,
}: Props): ReactElement {
  const colors = useColors();
  return (
    <View
      role="radiogroup"
      aria-label={t("booking.fromDay")}
      style={styles.strip}
    >
      {daysOfWeek(monday).map((day) => {
        const ink = day === chosen ? "inverse" : "text";
        const mine = marked.includes(day);
        return (
          <Tappable
            key={day}
            role="radio"
            aria-checked={day === chosen}
            aria-label={
              mine
                ? t("booking.dayWithClass", { day })
                : sayDay(day, "weekdayDayMonth")
            }
            onPress={() => {
              feelSelection();
              onChoose(day);
            }}
            style={[
              styles.day,
              day === chosen && { backgroundColor: colors.text },
            ]}
          >
            <AppText
              kind="slot"
              color={day === chosen ? ink : "secondary"}
              style={styles.weekday}
            >
              {sayDay(day, "weekday")}
            </AppText>
            <AppText kind="time" color={ink}>
              {sayDay(day, "day")}
            </AppText>
            <View
              style={[styles.dot, mine && { backgroundColor: colors[ink] }]}
            />
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // Seven full-size targets need more than a small phone has between its gutters.
  strip: {
    flexDirection: "row",
    justifyContent: "space-evenly",
    marginHorizontal: -14,
  },
  day: {
    width: 44,
    alignItems: "center",
    gap: 2,
    borderRadius: 14,
    paddingTop: 8,
    paddingBottom: 6,
  },
  weekday: {
    fontWeight: "600",
    textTransform: "uppercase",
    letterSpacing: 0.6,
  },
  dot: { width: 5, height: 5, borderRadius: 3 },
});
