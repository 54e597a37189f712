import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { useColors } from "../theme/colors";

type Props = ViewProps & {
  /** With no padding, for children that reach its edges. */
  flush?: boolean;
};

export function Card({ flush, style, ...props }: Props): ReactElement {
  const colors = useColors();
  return (
    <View
      style={[
        styles.card,
        !flush && styles.padded,
        { backgroundColor: colors.card, borderColor: colors.edge },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: 16, borderWidth: 1 },
  padded: { borderRadius: 22, padding: 18, gap: 12 },
});
