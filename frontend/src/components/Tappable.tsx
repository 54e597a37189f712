import type { ReactElement } from "react";
import {
  Pressable,
  StyleSheet,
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
  return (
    <Pressable
      role="button"
      disabled={disabled}
      aria-busy={busy}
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
