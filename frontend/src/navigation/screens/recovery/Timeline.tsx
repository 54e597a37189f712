import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useBreakpoints } from "../../../hooks/useBreakpoints";
import type { StoryStep } from "./requestStory";
import { Icon } from "../../../components/Icon";
import { HStack, VStack } from "../../../components/Stacks";
import { AppText } from "../../../components/AppText";

const ICONS = {
  done: "checkmark-circle",
  next: "ellipse-outline",
  stopped: "close-circle",
} as const;

export function Timeline({ steps }: { steps: StoryStep[] }): ReactElement {
  const Line = useBreakpoints().stacked ? VStack : HStack;
  return (
    <VStack role="list">
      {steps.map(({ text, when, state }) => (
        <HStack key={text} top role="listitem">
          <Icon
            name={ICONS[state]}
            size={19}
            color={state === "stopped" ? "secondary" : "text"}
          />
          <Line grow gap={0} style={styles.line}>
            <AppText kind="detail" style={styles.text}>
              {text}
            </AppText>
            {!!when && (
              <AppText kind="small" style={styles.when}>
                {when}
              </AppText>
            )}
          </Line>
        </HStack>
      ))}
    </VStack>
  );
}

const styles = StyleSheet.create({
  line: {
    alignItems: "flex-start",
    justifyContent: "space-between",
    columnGap: 8,
  },
  text: { flexShrink: 1 },
  when: { flexShrink: 0 },
});
