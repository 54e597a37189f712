import type { ReactElement } from "react";
import { Platform, StyleSheet, Text, type TextProps } from "react-native";
import { DISPLAY_FONT, MAX_TEXT_SCALE } from "../constants/layout";
import { usePalette, type Colour } from "../hooks/usePalette";

export type WordsKind = keyof typeof kinds;

type Props = TextProps & {
  kind?: WordsKind;
  colour?: Colour;
  centred?: boolean;
  /** Marks a heading for screen readers. */
  level?: 1 | 2;
};

/** All text goes through here, and follows the system's text size up to 1.5 times. */
export function Words({
  kind = "body",
  colour,
  centred,
  level,
  style,
  ...props
}: Props): ReactElement {
  const palette = usePalette();
  const quiet = kind === "label" || kind === "small";
  return (
    <Text
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      {...(level && { role: "heading", "aria-level": level })}
      style={[
        kinds[kind],
        { color: palette[colour ?? (quiet ? "secondary" : "text")] },
        centred && styles.centred,
        style,
      ]}
      {...props}
    />
  );
}

const kinds = StyleSheet.create({
  display: { fontFamily: DISPLAY_FONT, fontSize: 32, lineHeight: 40 },
  title: {
    fontSize: 30,
    lineHeight: 36,
    fontWeight: "800",
    letterSpacing: -0.8,
  },
  sheetTitle: {
    fontSize: 24,
    lineHeight: 30,
    fontWeight: "800",
    letterSpacing: -0.5,
  },
  figure: {
    fontSize: 32,
    lineHeight: 38,
    fontWeight: "700",
    letterSpacing: -0.6,
    fontVariant: ["tabular-nums"],
  },
  heading: {
    fontSize: 19,
    lineHeight: 24,
    fontWeight: "700",
    letterSpacing: -0.3,
  },
  time: {
    fontSize: 17,
    lineHeight: 22,
    fontWeight: "700",
    letterSpacing: -0.2,
    fontVariant: ["tabular-nums"],
  },
  strong: {
    fontSize: 16,
    lineHeight: 21,
    fontWeight: "600",
    letterSpacing: -0.2,
  },
  body: { fontSize: 16, lineHeight: 22 },
  detail: { fontSize: 14, lineHeight: 20, fontWeight: "500" },
  small: { fontSize: 13, lineHeight: 18 },
  tag: { fontSize: 12, lineHeight: 16, fontWeight: "600" },
  label: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: "600",
    letterSpacing: 1.2,
    textTransform: "uppercase",
  },
  code: {
    fontFamily: Platform.select({ ios: "Menlo", default: "monospace" }),
    fontSize: 17,
    lineHeight: 24,
    fontWeight: "700",
  },
});

const styles = StyleSheet.create({ centred: { textAlign: "center" } });
