import { plusMonths, sayDay, type DayRange } from "@gym/contract";
import { useState, type ReactElement } from "react";
import { StyleSheet, useColorScheme } from "react-native";
import Calendar from "react-native-calendars/src/calendar";
import { feelSelection } from "../device/haptics";
import { usePalette } from "../theme/colors";
import { Across, Down } from "./Stacks";
import { RoundButton } from "./IconButton";
import { Tappable } from "./Tappable";
import { Words } from "./AppText";

type Props = {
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
}: Props & { day: string }): ReactElement {
  const palette = usePalette();
  const within = selected.fromDate <= day && day <= selected.toDate;
  const end = day === selected.fromDate || day === selected.toDate;
  return (
    <Tappable
      aria-label={`${sayDay(day, "weekdayDayMonth")}${within ? ", selected" : ""}`}
      disabled={day < earliest || day > latest}
      onPress={() => {
        feelSelection();
        onPick(day);
      }}
      style={[
        styles.day,
        within && { backgroundColor: palette[end ? "text" : "field"] },
      ]}
    >
      <Words kind="strong" colour={end ? "inverse" : "text"} centred>
        {sayDay(day, "day")}
      </Words>
    </Tappable>
  );
}

export function MonthGrid(props: Props): ReactElement {
  const palette = usePalette();
  const scheme = useColorScheme();
  const [month, setMonth] = useState(props.selected.fromDate);
  const step = (months: number, limit?: string): (() => void) | undefined =>
    limit?.slice(0, 7) === month.slice(0, 7)
      ? undefined
      : () => setMonth(plusMonths(month, months));
  return (
    <Down style={styles.grid}>
      <Across style={styles.header}>
        <RoundButton
          glyph="chevron-back"
          label="Earlier month"
          onPress={step(-1, props.earliest)}
        />
        <Words kind="heading" centred style={styles.month} aria-live="polite">
          {sayDay(month, "month")}
        </Words>
        <RoundButton
          glyph="chevron-forward"
          label="Later month"
          onPress={step(1, props.latest)}
        />
      </Across>
      <Across gap={0} aria-hidden>
        {[..."MTWTFSS"].map((letter, index) => (
          <Words key={index} kind="label" centred style={styles.weekday}>
            {letter}
          </Words>
        ))}
      </Across>
      {/* It reads its month and its theme only when it mounts. */}
      <Calendar
        key={`${scheme} ${month}`}
        initialDate={month}
        firstDay={1}
        hideExtraDays
        customHeader={NoHeader}
        style={styles.weeks}
        theme={{ calendarBackground: palette.clear, weekVerticalMargin: 0 }}
        dayComponent={({ date }) =>
          date && <DayCell day={date.dateString} {...props} />
        }
      />
    </Down>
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
