import { sayDay, t, type InsightFigures } from "@gym/contract";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Rect } from "react-native-svg";
import { AppText } from "../../../components/AppText";
import { HStack } from "../../../components/Stacks";
import { useColors } from "../../../theme/colors";
import { ChartCard } from "./ChartCard";
import { sayNumber } from "./phrases";

const MIN_HEIGHT = 190;
const FIGURE_HEIGHT = 20;
const FIGURE_WIDTH = 40;
/** With less room than this for each bar, only the tallest has its figure. */
const ROOM_FOR_FIGURE = 24;
const BAR_SHARE = 0.82;

type Props = Pick<InsightFigures, "weeks">;

function Bars({ weeks, peak }: Props & { peak: number }): ReactElement {
  const colors = useColors();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const step = width / weeks.length;
  const most = Math.max(weeks[peak]?.visits ?? 0, 1);
  const bars = weeks.map(({ startDate, visits }, index) => ({
    startDate,
    visits,
    middle: step * (index + 0.5),
    size: Math.max((visits / most) * (height - FIGURE_HEIGHT), 2),
  }));
  const barWidth = step * BAR_SHARE;
  return (
    <View
      style={styles.plot}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        {bars.map(({ startDate, middle, size }, index) => (
          <Rect
            key={startDate}
            x={middle - barWidth / 2}
            y={height - size}
            width={barWidth}
            height={size}
            rx={Math.min(6, barWidth / 3)}
            fill={index === peak ? colors.text : colors.secondary}
            fillOpacity={index === peak ? 1 : 0.7}
          />
        ))}
      </Svg>
      {bars.map(
        ({ startDate, visits, middle, size }, index) =>
          (step >= ROOM_FOR_FIGURE || index === peak) && (
            <AppText
              key={startDate}
              kind="slot"
              color="secondary"
              centered
              style={[
                styles.figure,
                { left: middle - FIGURE_WIDTH / 2, bottom: size + 2 },
              ]}
            >
              {visits}
            </AppText>
          ),
      )}
    </View>
  );
}

export function VisitsChart({ weeks }: Props): ReactElement | null {
  const most = Math.max(...weeks.map(({ visits }) => visits));
  const peak = weeks.findIndex(({ visits }) => visits === most);
  const [first, last, best] = [weeks[0], weeks.at(-1), weeks[peak]];
  if (!first || !last || !best) return null;
  return (
    <ChartCard
      title={t("insights.visitsAWeek")}
      summary={t("insights.visitsSummary", {
        first: first.visits,
        last: last.visits,
        most,
        day: best.startDate,
      })}
      lines={weeks.map(({ startDate, visits }) => ({
        label: t("insights.weekOf", { day: startDate }),
        value: sayNumber(visits),
      }))}
    >
      <Bars weeks={weeks} peak={peak} />
      <HStack wrap style={styles.axis}>
        <AppText kind="small">{sayDay(first.startDate)}</AppText>
        <AppText kind="small">{sayDay(last.startDate)}</AppText>
      </HStack>
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  plot: { flexGrow: 1, minHeight: MIN_HEIGHT },
  figure: { position: "absolute", width: FIGURE_WIDTH },
  axis: { justifyContent: "space-between", marginTop: 6 },
});
