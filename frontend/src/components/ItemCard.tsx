import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { useBreakpoints } from "../hooks/useBreakpoints";
import { Card } from "./Card";
import { VStack } from "./Stacks";
import { Tappable } from "./Tappable";
import { AppText } from "./AppText";

type Props = {
  title: string;
  detail?: string;
  struck?: boolean;
  leading?: ReactNode;
  /** Beside the tappable part, not inside it, so it can be a button of its own. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Makes the card one choice of several. */
  checked?: boolean;
} & Pick<ViewProps, "testID">;

/** One entry of a list. */
export function ItemCard({
  title,
  detail,
  struck,
  leading,
  trailing,
  onPress,
  checked,
  testID,
}: Props): ReactElement {
  const { cramped, stacked } = useBreakpoints();
  const isChoice = checked !== undefined;
  const main = [styles.main, !stacked && styles.beside];
  const content = (
    <>
      {!cramped && leading}
      <VStack grow gap={1}>
        {cramped && leading}
        <AppText kind="strong" style={struck && styles.struck}>
          {title}
        </AppText>
        {!!detail && <AppText kind="small">{detail}</AppText>}
      </VStack>
      {isChoice && trailing}
    </>
  );
  return (
    <Card flush style={!stacked && styles.card} testID={testID}>
      {onPress ? (
        <Tappable
          onPress={onPress}
          style={main}
          {...(isChoice && { role: "radio", "aria-checked": checked })}
        >
          {content}
        </Tappable>
      ) : (
        <View style={main}>{content}</View>
      )}
      {!isChoice && !!trailing && (
        <View style={stacked ? styles.below : styles.trailing}>{trailing}</View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center" },
  main: {
    flexDirection: "row",
    alignItems: "center",
    gap: 14,
    padding: 14,
    minHeight: 68,
  },
  trailing: {
    paddingRight: 14,
    paddingVertical: 8,
    marginLeft: -8,
    maxWidth: "42%",
  },
  beside: { flex: 1, minWidth: 0 },
  below: { paddingHorizontal: 14, paddingBottom: 14 },
  struck: { textDecorationLine: "line-through" },
});
