import { useEffect, useState, type ReactElement } from "react";
import { KeyboardAvoidingView, Modal, StyleSheet, View } from "react-native";
import {
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
} from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { COLUMN_WIDTH, GUTTER } from "../constants/layout";
import {
  closeSheet,
  SheetIdContext,
  useSheets,
  type OpenSheet,
} from "../context/sheets";
import { useColors } from "../theme/colors";

const RISE = 48;
const DRAG_TO_CLOSE = 80;
/** A new sheet takes no tap for this long, or the second half of a double tap would confirm it. */
const DOUBLE_TAP_MS = 400;

const dismiss = (sheet: OpenSheet): void =>
  sheet.guard ? sheet.guard() : closeSheet(sheet.id);

function Surface({
  sheet,
  onTop,
}: {
  sheet: OpenSheet;
  onTop: boolean;
}): ReactElement {
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const offset = useSharedValue(RISE);
  useEffect(() => offset.set(withTiming(0, { duration: 180 })), [offset]);
  const moved = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.get() }],
  }));
  const drag = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => offset.set(Math.max(translationY, 0)))
    .onEnd(({ translationY }) => {
      offset.set(withTiming(0));
      if (translationY > DRAG_TO_CLOSE) dismiss(sheet);
    });
  const shape = sheet.popup
    ? styles.popup
    : [styles.sheet, { paddingBottom: Math.max(bottom, 16) }];
  return (
    <Animated.View
      style={[
        styles.surface,
        shape,
        { backgroundColor: colors.card, borderColor: colors.edge },
        moved,
        !onTop && styles.covered,
      ]}
    >
      {!sheet.popup && (
        <GestureDetector gesture={drag}>
          <View style={styles.grip}>
            <View style={[styles.grabber, { backgroundColor: colors.rule }]} />
          </View>
        </GestureDetector>
      )}
      <SheetIdContext value={sheet.id}>{sheet.content}</SheetIdContext>
    </Animated.View>
  );
}

/** Shows the top sheet. Those under it stay mounted, so a form keeps what was typed while a picker is open. */
export function SheetHost(): ReactElement | null {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const stack = useSheets((state) => state.stack);
  const top = stack.at(-1);
  const [settledId, setSettledId] = useState<number>();
  const topId = top?.id;
  useEffect(() => {
    const timer = setTimeout(setSettledId, DOUBLE_TAP_MS, topId);
    return () => clearTimeout(timer);
  }, [topId]);
  if (!top) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label="Sheet"
      onRequestClose={() => dismiss(top)}
    >
      <GestureHandlerRootView
        style={[
          styles.fill,
          { backgroundColor: colors.scrim, paddingTop: insets.top + 24 },
        ]}
      >
        <KeyboardAvoidingView
          behavior="padding"
          style={[
            styles.fill,
            top.popup ? styles.middle : styles.bottom,
            settledId !== topId && styles.settling,
          ]}
        >
          <View
            style={StyleSheet.absoluteFill}
            onStartShouldSetResponder={() => true}
            onResponderRelease={() => dismiss(top)}
          />
          {stack.map((sheet) => (
            <Surface key={sheet.id} sheet={sheet} onTop={sheet === top} />
          ))}
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bottom: { justifyContent: "flex-end" },
  middle: { justifyContent: "center", paddingHorizontal: GUTTER },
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
  settling: { pointerEvents: "none" },
  covered: { display: "none" },
  grip: { height: 30, alignItems: "center", paddingTop: 8 },
  grabber: { width: 40, height: 5, borderRadius: 3 },
});
