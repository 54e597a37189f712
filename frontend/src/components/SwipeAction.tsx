import { useDeferredValue, useRef, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Swipeable, {
  type SwipeableMethods,
} from "react-native-gesture-handler/ReanimatedSwipeable";
import { useColors } from "../theme/colors";
import { AppText } from "./AppText";

type Props = {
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
}: Props): ReactElement {
  const colors = useColors();
  const row = useRef<SwipeableMethods>(null);
  const swiping = useRef(false);
  // A swipeable row is slow to set up, so the list is drawn plain first.
  const ready = useDeferredValue(true, false);
  if (!ready) return children((press) => press);
  return (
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
  );
}

const styles = StyleSheet.create({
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
