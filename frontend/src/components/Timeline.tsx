import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { StoryStep } from "../utils/requestStory";
import { Glyph } from "./Glyph";
import { Across, Down } from "./Layout";
import { Words } from "./Words";

const GLYPHS = {
  done: "checkmark-circle",
  next: "ellipse-outline",
  stopped: "close-circle",
} as const;

export function Timeline({ steps }: { steps: StoryStep[] }): ReactElement {
  return (
    <Down role="list">
      {steps.map(({ text, when, state }) => (
        <Across key={text} top role="listitem">
          <Glyph
            name={GLYPHS[state]}
            size={19}
            colour={state === "stopped" ? "secondary" : "text"}
          />
          <Words kind="detail" style={styles.text}>
            {text}
          </Words>
          {!!when && <Words kind="small">{when}</Words>}
        </Across>
      ))}
    </Down>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
