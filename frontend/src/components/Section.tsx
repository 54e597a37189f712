import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { HStack, VStack } from "./Stacks";
import { AppText } from "./AppText";

type Props = {
  label: string;
  aside?: string;
  footnote?: string;
  children?: ReactNode;
};

export function Section({
  label,
  aside,
  footnote,
  children,
}: Props): ReactElement {
  return (
    <VStack>
      <HStack wrap style={styles.heading}>
        <AppText kind="label" level={2}>
          {label}
        </AppText>
        {!!aside && <AppText kind="label">{aside}</AppText>}
      </HStack>
      {children}
      {!!footnote && <AppText kind="small">{footnote}</AppText>}
    </VStack>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: "space-between" },
});
