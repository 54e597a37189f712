import { Children, type ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { useBreakpoints } from "../hooks/useBreakpoints";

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

/** Columns in a wide window, which has width to spare and little height: equal ones, unless `fitted` to their contents. */
export function WideColumns({
  gap,
  fitted,
  children,
}: Props & { fitted?: boolean }): ReactElement {
  const { wide } = useBreakpoints();
  const column = wide && (fitted ? styles.fitted : styles.grow);
  return (
    <VStack gap={gap} style={wide && [styles.across, styles.top]}>
      {Children.map(
        children,
        (child) => child && <View style={column}>{child}</View>,
      )}
    </VStack>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  fitted: { flexGrow: 1, flexShrink: 1 },
  across: { flexDirection: "row", alignItems: "center" },
  top: { alignItems: "flex-start" },
  wrap: { flexWrap: "wrap" },
});
