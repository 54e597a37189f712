import {
  plusMonths,
  sayDay,
  sayWeekday,
  t,
  type DayRange,
} from "@gym/contract";
import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import Calendar from "react-native-calendars/src/calendar";
import { feelSelection } from "../device/haptics";
import { useColors, useIsDark } from "../theme/colors";
import { HStack, VStack } from "./Stacks";
import { IconButton } from "./IconButton";
import { Tappable } from "./Tappable";
import { AppText } from "./AppText";

export type MonthGridProps = {
  selected: DayRange;
  earliest?: string;
  latest?: string;
  onPick: (day: string) => void;
};

const NoHeader = (): null => null;

function DayCell({
  day,
  selected,
  earliest = "0",
  latest = "9",
  onPick,
}: MonthGridProps & { day: string }): ReactElement {
  const colors = useColors();
  const within = selected.fromDate <= day && day <= selected.toDate;
  const end = day === selected.fromDate || day === selected.toDate;
  return (
    <Tappable
      aria-label={
        within ? t("dates.selected", { day }) : sayDay(day, "weekdayDayMonth")
      }
      disabled={day < earliest || day > latest}
      onPress={() => {
        feelSelection();
        onPick(day);
      }}
      style={[
        styles.day,
        within && { backgroundColor: colors[end ? "text" : "field"] },
      ]}
    >
      <AppText kind="strong" color={end ? "inverse" : "text"} centered>
        {sayDay(day, "day")}
      </AppText>
    </Tappable>
  );
}

export default function MonthCalendar(props: MonthGridProps): ReactElement {
  const colors = useColors();
  const dark = useIsDark();
  const [month, setMonth] = useState(props.selected.fromDate);
  const step = (months: number, limit?: string): (() => void) | undefined =>
    limit?.slice(0, 7) === month.slice(0, 7)
      ? undefined
      : () => setMonth(plusMonths(month, months));
  return (
    <VStack style={styles.grid}>
      <HStack style={styles.header}>
        <IconButton
          icon="chevron-back"
          label={t("dates.earlierMonth")}
          onPress={step(-1, props.earliest)}
        />
        <AppText
          kind="heading"
          centered
          style={styles.month}
          aria-live="polite"
        >
          {sayDay(month, "month")}
        </AppText>
        <IconButton
          icon="chevron-forward"
          label={t("dates.laterMonth")}
          onPress={step(1, props.latest)}
        />
      </HStack>
      <HStack gap={0} aria-hidden>
        {[1, 2, 3, 4, 5, 6, 7].map((weekday) => (
          <AppText key={weekday} kind="label" centered style={styles.weekday}>
            {sayWeekday(weekday, "initial")}
          </AppText>
        ))}
      </HStack>
      {/* It reads its month and its theme only when it mounts. */}
      <Calendar
        key={`${dark} ${month}`}
        initialDate={month}
        firstDay={1}
        hideExtraDays
        customHeader={NoHeader}
        style={styles.weeks}
        theme={{ calendarBackground: colors.clear, weekVerticalMargin: 0 }}
        dayComponent={({ date }) =>
          date && <DayCell day={date.dateString} {...props} />
        }
      />
    </VStack>
  );
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: -15 },
  header: { justifyContent: "space-between", paddingHorizontal: 15 },
  month: { flex: 1 },
  weekday: { flex: 1 },
  // Six weeks high, so that the sheet stays still from month to month.
  weeks: { minHeight: 6 * 44, paddingLeft: 0, paddingRight: 0 },
  day: { borderRadius: 22 },
});
