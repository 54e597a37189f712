import { GlassView, isLiquidGlassAvailable } from "expo-glass-effect";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { MIN_TARGET } from "../constants/layout";
import { feelSelection } from "../device/haptics";
import { useColors } from "../theme/colors";
import { Icon, type IconName } from "./Icon";
import { Tappable } from "./Tappable";
import { UnreadDot } from "./UnreadDot";

type Props = {
  icon: IconName;
  label: string;
  /** Disabled without one. */
  onPress: (() => void) | undefined;
  /** With no surface of its own, for use inside a field or a row. */
  bare?: boolean;
  marked?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  bare,
  marked,
}: Props): ReactElement {
  const colors = useColors();
  const glass = !bare && isLiquidGlassAvailable();
  return (
    <Tappable
      aria-label={label}
      disabled={!onPress}
      onPress={() => {
        feelSelection();
        onPress?.();
      }}
      style={[
        styles.round,
        !bare &&
          !glass && {
            backgroundColor: colors.card,
            borderColor: colors.edge,
            borderWidth: 1,
          },
      ]}
    >
      {glass && <GlassView style={[StyleSheet.absoluteFill, styles.round]} />}
      <Icon name={icon} />
      {marked && <UnreadDot />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  round: {
    width: MIN_TARGET,
    height: MIN_TARGET,
    borderRadius: MIN_TARGET / 2,
    alignItems: "center",
  },
});
