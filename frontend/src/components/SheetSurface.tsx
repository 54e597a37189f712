import { useEffect, useEffectEvent, useState, type ReactElement } from "react";
import {
  Animated,
  Easing,
  PanResponder,
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { COLUMN_WIDTH } from "../constants/layout";
import {
  dismissSheet,
  SheetIdContext,
  type OpenSheet,
} from "../context/sheets";
import { InViewContext } from "../hooks/useInView";
import { useColors } from "../theme/colors";

export const SLIDE_MS = 220;
const DRAG_TO_CLOSE = 80;
/** In points a millisecond. A drag this quick closes the sheet however short it is. */
const FLING_SPEED = 0.5;

export function glide(value: Animated.Value, toValue: number): void {
  Animated.timing(value, {
    toValue,
    duration: SLIDE_MS,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: Platform.OS !== "web",
  }).start();
}

type Props = { sheet: OpenSheet; onTop: boolean; leaving: boolean };

/** One sheet. It slides in from below the screen, and back out. */
export function SheetSurface({ sheet, onTop, leaving }: Props): ReactElement {
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const [drop] = useState(() => new Animated.Value(height));
  const slide = useEffectEvent(() => glide(drop, leaving ? height : 0));
  useEffect(() => slide(), [leaving]);

  const [drag] = useState(() =>
    PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onPanResponderTerminationRequest: () => false,
      onPanResponderMove: (_, { dy }) => drop.setValue(Math.max(dy, 0)),
      onPanResponderTerminate: () => glide(drop, 0),
      onPanResponderRelease: (_, { dy, vy }) => {
        // A sheet that asks before it closes stays, so it heads back either way.
        glide(drop, 0);
        if (dy > DRAG_TO_CLOSE || (dy > 0 && vy > FLING_SPEED))
          dismissSheet(sheet.id);
      },
    }),
  );

  return (
    <Animated.View
      testID="sheet"
      style={[
        styles.surface,
        sheet.popup
          ? styles.popup
          : [styles.sheet, { paddingBottom: Math.max(bottom, 16) }],
        { backgroundColor: colors.card, borderColor: colors.edge },
        { transform: [{ translateY: drop }] },
        !onTop && styles.covered,
      ]}
    >
      {!sheet.popup && (
        <View testID="grabber" style={styles.grip} {...drag.panHandlers}>
          <View style={[styles.grabber, { backgroundColor: colors.rule }]} />
        </View>
      )}
      {/* A sheet on its way out keeps what it showed, and reads nothing more. */}
      <InViewContext value={!leaving}>
        <SheetIdContext value={sheet.id}>{sheet.content}</SheetIdContext>
      </InViewContext>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  surface: {
    width: "100%",
    alignSelf: "center",
    flexShrink: 1,
    borderWidth: 1,
  },
  sheet: {
    maxWidth: COLUMN_WIDTH,
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
    borderBottomWidth: 0,
  },
  popup: { maxWidth: 400, borderRadius: 28, marginBottom: 24 },
  covered: { display: "none" },
  grip: { height: 30, alignItems: "center", paddingTop: 8, userSelect: "none" },
  grabber: { width: 40, height: 5, borderRadius: 3 },
});
