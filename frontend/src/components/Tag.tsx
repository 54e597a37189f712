import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { TONES, usePalette, type Tone } from "../theme/colors";
import { Glyph, type GlyphName } from "./Icon";
import { Across } from "./Stacks";
import { Words } from "./AppText";

export type TagProps = { label: string; tone?: Tone; glyph?: GlyphName };

export function Tag({
  label,
  tone = "neutral",
  glyph,
}: TagProps): ReactElement {
  const { ink, ground } = TONES[tone];
  return (
    <Across
      gap={3}
      style={[styles.tag, { backgroundColor: usePalette()[ground] }]}
    >
      {glyph && <Glyph name={glyph} size={14} colour={ink} />}
      <Words kind="tag" colour={ink} style={styles.label}>
        {label}
      </Words>
    </Across>
  );
}

const styles = StyleSheet.create({
  tag: {
    borderRadius: 14,
    paddingHorizontal: 10,
    paddingVertical: 6,
    alignSelf: "flex-start",
  },
  label: { flexShrink: 1 },
});
