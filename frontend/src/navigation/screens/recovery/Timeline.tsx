import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useRoom } from "../../../hooks/useBreakpoints";
import type { StoryStep } from "./requestStory";
import { Glyph } from "../../../components/Icon";
import { Across, Down } from "../../../components/Stacks";
import { Words } from "../../../components/AppText";

const GLYPHS = {
  done: "checkmark-circle",
  next: "ellipse-outline",
  stopped: "close-circle",
} as const;

export function Timeline({ steps }: { steps: StoryStep[] }): ReactElement {
  const Line = useRoom().stacked ? Down : Across;
  return (
    <Down role="list">
      {steps.map(({ text, when, state }) => (
        <Across key={text} top role="listitem">
          <Glyph
            name={GLYPHS[state]}
            size={19}
            colour={state === "stopped" ? "secondary" : "text"}
          />
          <Line grow gap={0} style={styles.line}>
            <Words kind="detail" style={styles.text}>
              {text}
            </Words>
            {!!when && (
              <Words kind="small" style={styles.when}>
                {when}
              </Words>
            )}
          </Line>
        </Across>
      ))}
    </Down>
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
