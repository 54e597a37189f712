import { FlashList, type FlashListProps } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { COLUMN_WIDTH, GUTTER } from "../constants/layout";
import { useBreakpoints } from "../hooks/useBreakpoints";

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
  return (
    <View style={[styles.frame, !fills && styles.column]}>
      <FlashList
        key={resetKey}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        drawDistance={height / 2}
        onEndReachedThreshold={2}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, width: "100%", alignSelf: "center" },
  column: { maxWidth: COLUMN_WIDTH },
  content: { paddingHorizontal: GUTTER, paddingBottom: GUTTER },
});
