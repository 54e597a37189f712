import { FlashList, type FlashListProps } from "@shopify/flash-list";
import { Activity, type ReactElement } from "react";
import { Platform, StyleSheet, useWindowDimensions, View } from "react-native";
import { COLUMN_WIDTH, GUTTER } from "../constants/layout";
import { useBreakpoints } from "../hooks/useBreakpoints";
import { useInView } from "../hooks/useInView";

/** By default the first screenful is drawn two rows at a time, with a layout after each. */
const FIRST_ROWS = 16;

type Props<T> = FlashListProps<T> & {
  /** The list goes back to its top when this changes, as after a new search. */
  resetKey?: string;
  /** Fills a wide window, in place of one centred column. */
  wide?: boolean;
};

/** A long list, of which only the rows near the screen are drawn. It goes in a `<Page still>`. */
export function WindowedList<T>({
  resetKey,
  wide,
  ...props
}: Props<T>): ReactElement {
  const fills = useBreakpoints().wide && wide;
  const { height } = useWindowDimensions();
  // In a browser, a hidden screen's rows measure nothing, so the list would draw them all to fill its height.
  const asleep = !useInView() && Platform.OS === "web";
  return (
    <View style={[styles.frame, !fills && styles.column]}>
      <Activity mode={asleep ? "hidden" : "visible"}>
        <FlashList
          key={resetKey}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          drawDistance={height / 2}
          overrideProps={{ initialDrawBatchSize: FIRST_ROWS }}
          onEndReachedThreshold={2}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.content}
          {...props}
        />
      </Activity>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, width: "100%", alignSelf: "center" },
  column: { maxWidth: COLUMN_WIDTH },
  content: { paddingHorizontal: GUTTER, paddingBottom: GUTTER },
});
