import type { ReactElement } from "react";
import { StyleSheet, type StyleProp, type TextStyle } from "react-native";
import { useColors } from "../theme/colors";
import { AppText } from "./AppText";

type Props = { count: number; style?: StyleProp<TextStyle> };

/** How many things wait. At zero, nothing. */
export function CountBadge({ count, style }: Props): ReactElement | null {
  const colors = useColors();
  if (count === 0) return null;
  return (
    <AppText
      kind="slot"
      color="onFill"
      centered
      style={[styles.badge, { backgroundColor: colors.dangerFill }, style]}
    >
      {count}
    </AppText>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 18,
    borderRadius: 9,
    paddingHorizontal: 5,
    paddingVertical: 1,
    overflow: "hidden",
  },
});
