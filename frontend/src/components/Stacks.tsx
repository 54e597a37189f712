import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

type Props = ViewProps & { gap?: number; grow?: boolean };

/** Children one under another. */
export function VStack({
  gap = 8,
  grow,
  style,
  ...props
}: Props): ReactElement {
  return <View style={[{ gap }, grow && styles.grow, style]} {...props} />;
}

/** Children side by side. */
export function HStack({
  top,
  wrap,
  style,
  ...props
}: Props & { top?: boolean; wrap?: boolean }): ReactElement {
  return (
    <VStack
      style={[styles.across, top && styles.top, wrap && styles.wrap, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  across: { flexDirection: "row", alignItems: "center" },
  top: { alignItems: "flex-start" },
  wrap: { flexWrap: "wrap" },
});
