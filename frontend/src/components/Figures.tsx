import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useBreakpoints } from "../hooks/useBreakpoints";
import { HStack, VStack } from "./Stacks";
import { AppText } from "./AppText";

type Props = { figures: Record<string, number | string> };

export function Figures({ figures }: Props): ReactElement {
  const { stacked } = useBreakpoints();
  return (
    <HStack wrap={stacked} style={styles.row}>
      {Object.entries(figures).map(([label, value]) => (
        <VStack
          key={label}
          grow={!stacked}
          style={stacked && styles.half}
          gap={2}
          accessible
          testID={label}
        >
          <AppText kind="label">{label}</AppText>
          <AppText kind="figure">{value}</AppText>
        </VStack>
      ))}
    </HStack>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "flex-end" },
  half: { minWidth: "47%" },
});
