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

/** Equal columns in a wide window, which has width to spare and little height. Otherwise one under another. */
export function WideColumns({ gap, children }: Props): ReactElement {
  const { wide } = useBreakpoints();
  return (
    <VStack gap={gap} style={wide && [styles.across, styles.top]}>
      {Children.map(
        children,
        (child) => child && <VStack grow={wide}>{child}</VStack>,
      )}
    </VStack>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  across: { flexDirection: "row", alignItems: "center" },
  top: { alignItems: "flex-start" },
  wrap: { flexWrap: "wrap" },
});
