import type { NavigationState } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { PANE_WIDTH } from "../constants/layout";
import { InViewContext } from "../hooks/useInView";
import { OpenItemContext } from "../hooks/useOpenItemId";
import { useColors } from "../theme/colors";
import { listBeside } from "./paths";
import { TakesFocus } from "./TakesFocus";

type Props = {
  state: NavigationState;
  descriptors: Record<string, { render: () => ReactNode }>;
  /** Whether there is space for an item beside its list. */
  split: boolean;
};

/** Draws a stack: its top screen or, where there is space, an open item beside the screen that it was opened from. */
export function Panes({
  state: { routes },
  descriptors,
  split,
}: Props): ReactElement {
  const colors = useColors();
  const top = routes.length - 1;
  const under = routes.findLastIndex(({ name }) => !listBeside(name));
  const main = split && under >= 0 ? under : top;
  const openId = (routes[main + 1]?.params as { id?: string } | undefined)?.id;
  return (
    <View style={styles.panes}>
      {routes.map(({ key }, index) => {
        const inView = index === main || index === top;
        return (
          <View
            key={key}
            style={
              !inView
                ? styles.covered
                : index === main
                  ? styles.main
                  : [styles.beside, { borderColor: colors.edge }]
            }
          >
            <InViewContext value={inView}>
              <OpenItemContext value={index === main ? openId : undefined}>
                <TakesFocus opened={index > 0}>
                  {descriptors[key]?.render()}
                </TakesFocus>
              </OpenItemContext>
            </InViewContext>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: "row" },
  main: { flex: 1, minWidth: 0 },
  beside: { width: PANE_WIDTH, borderLeftWidth: 1 },
  covered: { display: "none" },
});
