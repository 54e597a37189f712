import { t } from "@gym/contract";
import { useEffect, useState, type ReactElement } from "react";
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  StyleSheet,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { GUTTER } from "../constants/layout";
import { dismissSheet, useSheets } from "../context/sheets";
import { useColors } from "../theme/colors";
import { glide, SheetSurface, SLIDE_MS } from "./SheetSurface";

/** A new sheet takes no tap for this long, or the second half of a double tap would confirm it. */
const DOUBLE_TAP_MS = 400;

/** Shows the top sheet. Those under it stay mounted, so a form keeps what was typed while a picker is open. */
export function SheetHost(): ReactElement | null {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const open = useSheets((state) => state.stack);
  const topId = open.at(-1)?.id;
  const leaving = open.length === 0;

  // The last sheet stays drawn after it closes, for as long as it takes to slide away.
  const [drawn, setDrawn] = useState(open);
  if (!leaving && drawn !== open) setDrawn(open);
  const [dimming] = useState(() => new Animated.Value(0));
  useEffect(() => {
    glide(dimming, leaving ? 0 : 1);
    const timer = leaving ? setTimeout(setDrawn, SLIDE_MS, []) : undefined;
    return () => clearTimeout(timer);
  }, [leaving, dimming]);

  const [settledId, setSettledId] = useState<number>();
  useEffect(() => {
    const timer = setTimeout(setSettledId, DOUBLE_TAP_MS, topId);
    return () => clearTimeout(timer);
  }, [topId]);

  const top = drawn.at(-1);
  if (!top) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t("common.sheet")}
      onRequestClose={() => dismissSheet(top.id)}
    >
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          { backgroundColor: colors.scrim, opacity: dimming },
        ]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.frame,
          { paddingTop: insets.top + 24 },
          top.popup ? styles.middle : styles.bottom,
          (leaving || settledId !== topId) && styles.untouchable,
        ]}
      >
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={() => dismissSheet(top.id)}
        />
        {drawn.map((sheet) => (
          <SheetSurface
            key={sheet.id}
            sheet={sheet}
            onTop={sheet === top}
            leaving={leaving}
          />
        ))}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: "hidden" },
  bottom: { justifyContent: "flex-end" },
  middle: { justifyContent: "center", paddingHorizontal: GUTTER },
  untouchable: { pointerEvents: "none" },
});
