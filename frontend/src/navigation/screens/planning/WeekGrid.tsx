// Seven days side by side, for a week and for the template.
import { groupedBy, sayTime } from "@gym/contract";
import {
  createContext,
  Fragment,
  useContext,
  useState,
  type ReactElement,
  type ReactNode,
} from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/AppText";
import { HStack, VStack } from "../../../components/Stacks";
import { Tappable } from "../../../components/Tappable";
import { useColors, type ColorName } from "../../../theme/colors";

const TILE_HEIGHT = 60;
const NARROW_TILE_HEIGHT = 76;
/** In a grid of less, a tile puts its time, name and figures on a line each, and leaves out the instructor. */
const NARROW_BELOW = 900;
const GAP = 6;

const NarrowContext = createContext(false);

/** Mornings, afternoons and evenings each start on one line across the week. */
const partOfDay = (time: string): number =>
  time < "12:00" ? 0 : time < "17:00" ? 1 : 2;

export interface GridDay<T> {
  heading: string;
  today?: boolean;
  items: T[];
  /** Fills what is left of the column. */
  rest?: ReactNode;
}

type Props<T> = {
  days: GridDay<T>[];
  timeOf: (item: T) => string;
  children: (item: T) => ReactElement;
};

export function WeekGrid<T extends { id: string }>({
  days,
  timeOf,
  children,
}: Props<T>): ReactElement {
  const colors = useColors();
  const [narrow, setNarrow] = useState(false);
  const rowHeight = (narrow ? NARROW_TILE_HEIGHT : TILE_HEIGHT) + GAP;
  const columns = days.map((day) => ({
    ...day,
    parts: groupedBy(day.items, (item) => partOfDay(timeOf(item))),
  }));
  const rows = [0, 1, 2].map((part) =>
    Math.max(...columns.map(({ parts }) => parts.get(part)?.length ?? 0)),
  );
  return (
    <NarrowContext value={narrow}>
      <HStack
        gap={GAP}
        style={styles.grid}
        onLayout={({ nativeEvent: { layout } }) =>
          layout.width > 0 && setNarrow(layout.width < NARROW_BELOW)
        }
      >
        {columns.map(({ heading, today, parts, rest }) => (
          <VStack key={heading} grow gap={GAP + 2}>
            <View
              style={[styles.day, today && { backgroundColor: colors.text }]}
            >
              <AppText
                kind="detail"
                level={2}
                color={today ? "inverse" : "secondary"}
              >
                {heading}
              </AppText>
            </View>
            {rows.map(
              (count, part) =>
                (rest ? parts.has(part) : count > 0) && (
                  <VStack
                    key={part}
                    gap={GAP}
                    style={{ minHeight: count * rowHeight - GAP }}
                  >
                    {parts.get(part)?.map((item) => (
                      <Fragment key={item.id}>{children(item)}</Fragment>
                    ))}
                  </VStack>
                ),
            )}
            {rest}
          </VStack>
        ))}
      </HStack>
    </NarrowContext>
  );
}

type TileProps = {
  time: string;
  name: string;
  instructor: string;
  taken: number;
  capacity: number;
  /** Beside the figures, or in their place once the class is cancelled. */
  note?: { text: string; color: ColorName };
  cancelled?: boolean;
  selected?: boolean;
  spoken: string;
  testID?: string;
  onPress: () => void;
};

/** One class in the grid, with a bar for how full it is. */
export function Tile(props: TileProps): ReactElement {
  const { taken, capacity, note, cancelled } = props;
  const colors = useColors();
  const narrow = useContext(NarrowContext);
  const ink = cancelled ? "secondary" : "text";
  const width = `${Math.min(100, (100 * taken) / capacity)}%` as const;
  return (
    <Tappable
      aria-label={props.spoken}
      aria-current={props.selected}
      testID={props.testID}
      onPress={props.onPress}
      style={[
        styles.tile,
        narrow && styles.narrow,
        {
          backgroundColor: colors.card,
          borderColor: props.selected ? colors.text : colors.edge,
        },
      ]}
    >
      <AppText
        kind="small"
        color={ink}
        numberOfLines={1}
        style={cancelled && styles.struck}
      >
        <AppText kind="small" color={ink} style={styles.time}>
          {sayTime(props.time)}
        </AppText>
        {!narrow && ` ${props.name}`}
      </AppText>
      {narrow && (
        <AppText kind="small" color={ink} numberOfLines={1}>
          {props.name}
        </AppText>
      )}
      <HStack gap={3}>
        {!narrow && (
          <AppText kind="small" numberOfLines={1} style={styles.instructor}>
            {props.instructor}
          </AppText>
        )}
        {!cancelled && <AppText kind="small">{`${taken}/${capacity}`}</AppText>}
        {note && (
          <AppText kind="tag" color={note.color}>
            {note.text}
          </AppText>
        )}
      </HStack>
      <View style={[styles.track, { backgroundColor: colors.field }]}>
        <View style={[styles.bar, { width, backgroundColor: colors.text }]} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: "stretch", minHeight: 200 },
  day: { borderRadius: 8, paddingHorizontal: 10, paddingVertical: 4 },
  tile: {
    minHeight: TILE_HEIGHT,
    borderRadius: 12,
    borderWidth: 1,
    paddingHorizontal: 9,
  },
  narrow: { minHeight: NARROW_TILE_HEIGHT, paddingHorizontal: 7 },
  time: { fontWeight: "700", fontVariant: ["tabular-nums"] },
  struck: { textDecorationLine: "line-through" },
  instructor: { flex: 1 },
  track: { height: 4, borderRadius: 2, marginTop: 4 },
  bar: { height: 4, borderRadius: 2 },
});
