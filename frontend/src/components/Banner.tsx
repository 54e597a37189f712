import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { TONES, usePalette, type Tone } from "../theme/colors";
import { Glyph, type GlyphName } from "./Icon";
import { Across } from "./Stacks";
import { Tappable } from "./Tappable";
import { Words } from "./AppText";

type Props = {
  glyph: GlyphName;
  text: string;
  tone?: Tone;
  onPress?: () => void;
  action?: { label: string; run: () => void };
  trailing?: ReactNode;
  testID?: string;
};

/** A slim banner. */
export function Strip({
  glyph,
  text,
  tone = "neutral",
  onPress,
  action,
  trailing,
  testID,
}: Props): ReactElement {
  const { ink, ground } = TONES[tone];
  const message = (
    <>
      <Glyph name={glyph} size={18} colour={ink} />
      <Words kind="detail" colour={ink} style={styles.text}>
        {text}
      </Words>
    </>
  );
  return (
    <Across
      gap={0}
      role="status"
      testID={testID}
      style={[styles.strip, { backgroundColor: usePalette()[ground] }]}
    >
      {onPress ? (
        <Tappable onPress={onPress} style={styles.message}>
          {message}
        </Tappable>
      ) : (
        <View style={styles.message}>{message}</View>
      )}
      {action && (
        <Tappable onPress={action.run} style={styles.action}>
          <Words kind="detail" colour={ink} style={styles.bold}>
            {action.label}
          </Words>
        </Tappable>
      )}
      {trailing}
    </Across>
  );
}

const styles = StyleSheet.create({
  strip: { borderRadius: 12, marginTop: 6 },
  message: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 8,
  },
  text: { flex: 1 },
  action: { paddingHorizontal: 12 },
  bold: { fontWeight: "700" },
});
