import {
  groupedBy,
  sayTime,
  sayWeekday,
  t,
  type WeeklyClassFigures,
} from "@gym/contract";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/AppText";
import { HStack, VStack } from "../../../components/Stacks";
import { useBreakpoints } from "../../../hooks/useBreakpoints";
import { useColors } from "../../../theme/colors";
import { ChartCard } from "./ChartCard";
import { sayPlacesTaken, sayShare, sayWeeklyClass } from "./phrases";

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
const NEARLY_FULL = 0.75;

/** Leaves out the middle greys, on which neither black nor white text has enough contrast. */
const shadeOf = (share: number): number =>
  share >= NEARLY_FULL ? 1.4 * share - 0.4 : 0.04 + 0.42 * share;

function Cell({
  classes = [],
}: {
  classes?: WeeklyClassFigures[];
}): ReactElement {
  const colors = useColors();
  const { wide } = useBreakpoints();
  if (classes.length === 0) return <View style={styles.cell} />;
  const filled = classes.reduce((sum, one) => sum + one.placesFilled, 0);
  const places = classes.reduce((sum, one) => sum + one.places, 0);
  const share = filled / places;
  return (
    <View style={styles.cell}>
      <View
        style={[
          StyleSheet.absoluteFill,
          styles.shade,
          { backgroundColor: colors.text, opacity: shadeOf(share) },
        ]}
      />
      <AppText
        kind={wide ? "tag" : "slot"}
        color={share >= NEARLY_FULL ? "inverse" : "text"}
      >
        {wide ? sayShare(filled, places) : Math.round(100 * share)}
      </AppText>
    </View>
  );
}

type Props = { classes: WeeklyClassFigures[] };

/** Classes that share a day and a time share a cell. */
export function FullnessChart({ classes }: Props): ReactElement {
  const { wide } = useBreakpoints();
  const cells = groupedBy(classes, ({ weekday, time }) => `${weekday} ${time}`);
  const times = [...new Set(classes.map(({ time }) => time))].sort();
  const days = WEEKDAYS.filter((day) =>
    classes.some(({ weekday }) => weekday === day),
  );
  return (
    <ChartCard
      title={t(wide ? "insights.howFull" : "insights.howFullPercent")}
      summary={t("insights.howFullSummary")}
      lines={classes.map((one) => ({
        label: sayWeeklyClass(one),
        detail: sayPlacesTaken(one),
        value: sayShare(one.placesFilled, one.places),
      }))}
    >
      <VStack gap={3}>
        <HStack gap={3}>
          <View style={styles.time} />
          {days.map((day) => (
            <View key={day} style={styles.cell}>
              <AppText kind="slot" color="secondary">
                {sayWeekday(day, wide ? "short" : "initial")}
              </AppText>
            </View>
          ))}
        </HStack>
        {times.map((time) => (
          <HStack key={time} gap={3}>
            <AppText kind="slot" color="secondary" style={styles.time}>
              {sayTime(time)}
            </AppText>
            {days.map((day) => (
              <Cell key={day} classes={cells.get(`${day} ${time}`)} />
            ))}
          </HStack>
        ))}
      </VStack>
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  time: { width: 58 },
  cell: {
    flex: 1,
    minHeight: 32,
    alignItems: "center",
    justifyContent: "center",
  },
  shade: { borderRadius: 6 },
});
