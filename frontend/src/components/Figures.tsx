import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useRoom } from "../hooks/useBreakpoints";
import { Across, Down } from "./Stacks";
import { Words } from "./AppText";

type Props = { figures: Record<string, number | string> };

export function Figures({ figures }: Props): ReactElement {
  const { stacked } = useRoom();
  return (
    <Across wrap={stacked} style={styles.row}>
      {Object.entries(figures).map(([label, value]) => (
        <Down
          key={label}
          grow={!stacked}
          style={stacked && styles.half}
          gap={2}
          accessible
          testID={label}
        >
          <Words kind="label">{label}</Words>
          <Words kind="figure">{value}</Words>
        </Down>
      ))}
    </Across>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "flex-end" },
  half: { minWidth: "47%" },
});
