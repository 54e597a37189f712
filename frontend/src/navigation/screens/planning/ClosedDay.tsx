import { api, rangeOn, t, type Closure } from "@gym/contract";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "../../../components/AppText";
import { VStack } from "../../../components/Stacks";
import { useServer } from "../../../hooks/useServer";
import { useColors } from "../../../theme/colors";

/** Finds the closure of a day, if the gym is closed then. */
export function useClosureOn(): (day: string) => Closure | undefined {
  const closures = useServer(api.closures, {}).data?.items ?? [];
  return (day) => rangeOn(closures, day);
}

type Props = { closure: Closure; grow?: boolean; children?: ReactNode };

export function ClosedDay({ closure, grow, children }: Props): ReactElement {
  return (
    <VStack
      gap={2}
      grow={grow}
      style={[styles.box, { borderColor: useColors().rule }]}
    >
      <AppText kind="strong" centered>
        {t("common.closed")}
      </AppText>
      <AppText kind="small" centered>
        {closure.reason}
      </AppText>
      {children}
    </VStack>
  );
}

const styles = StyleSheet.create({
  box: {
    justifyContent: "center",
    borderRadius: 12,
    borderWidth: 1,
    borderStyle: "dashed",
    paddingHorizontal: 4,
    paddingVertical: 18,
  },
});
