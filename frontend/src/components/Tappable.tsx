import type { ReactElement } from "react";
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { MIN_TARGET } from "../constants/layout";

type Props = Omit<PressableProps, "style"> & {
  style?: StyleProp<ViewStyle>;
  busy?: boolean;
};

/** Whatever can be tapped: large enough for a thumb, and dimmed while pressed. */
export function Tappable({
  style,
  busy,
  disabled,
  onPress,
  ...props
}: Props): ReactElement {
  // In a browser, Pressable takes the space bar only for a button, not for a tab, a radio or a switch.
  const pressOnSpace = (
    event: GestureResponderEvent & { key?: string },
  ): void => {
    if (event.key !== " ") return;
    event.preventDefault();
    onPress?.(event);
  };
  return (
    <Pressable
      role="button"
      disabled={disabled}
      aria-busy={busy}
      {...(props.role && { onKeyDown: pressOnSpace })}
      onPress={busy ? undefined : onPress}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TARGET,
    minWidth: MIN_TARGET,
    justifyContent: "center",
  },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.35 },
});
