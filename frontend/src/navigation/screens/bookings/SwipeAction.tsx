import { useRef, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import Swipeable, {
  type SwipeableMethods,
} from "react-native-gesture-handler/ReanimatedSwipeable";
import { AppText } from "../../../components/AppText";
import { useColors } from "../../../theme/colors";

export type SwipeProps = {
  label: string;
  enabled: boolean;
  onSwipe: () => void;
  /** `unlessSwiping` wraps the row's own press, which a mouse swipe would also fire. */
  children: (unlessSwiping: (press: () => void) => () => void) => ReactElement;
};

/** A swipe to the left. The row must also offer a button that does the same. */
export function SwipeAction({
  label,
  enabled,
  onSwipe,
  children,
}: SwipeProps): ReactElement {
  const colors = useColors();
  const row = useRef<SwipeableMethods>(null);
  const swiping = useRef(false);
  return (
    <GestureHandlerRootView style={styles.root}>
      <Swipeable
        ref={row}
        enabled={enabled}
        overshootRight={false}
        onSwipeableOpenStartDrag={() => (swiping.current = true)}
        onSwipeableClose={() => (swiping.current = false)}
        onSwipeableOpen={() => {
          row.current?.close();
          onSwipe();
        }}
        renderRightActions={() => (
          <View
            aria-hidden
            style={[styles.action, { backgroundColor: colors.dangerFill }]}
          >
            <AppText kind="strong" color="onFill">
              {label}
            </AppText>
          </View>
        )}
      >
        {children((press) => () => swiping.current || press())}
      </Swipeable>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flexGrow: 0 },
  action: {
    width: 96,
    marginLeft: 8,
    marginRight: 1,
    marginVertical: 1,
    borderRadius: 16,
    alignItems: "center",
    justifyContent: "center",
  },
});
