import type { ReactElement } from "react";
import {
  Platform,
  StyleSheet,
  Text,
  type TextProps,
  type TextStyle,
} from "react-native";
import { DISPLAY_FONT, MAX_TEXT_SCALE } from "../constants/layout";
import { textSize } from "../device/textSize";
import { useColors, type ColorName } from "../theme/colors";

export type TextKind = keyof typeof kinds;

type Props = TextProps & {
  kind?: TextKind;
  color?: ColorName;
  centered?: boolean;
  /** Marks a heading for screen readers. */
  level?: 1 | 2;
};

/** Type that is large already, or has a fixed slot, grows less. */
const LIMITED: TextKind[] = [
  "display",
  "brand",
  "title",
  "sheetTitle",
  "figure",
  "slot",
];
const LIMITED_SCALE = 1.15;

/** All text goes through here, and follows the system's text size up to 1.5 times. */
export function AppText({
  kind = "body",
  color,
  centered,
  level,
  style,
  ...props
}: Props): ReactElement {
  const colors = useColors();
  const quiet = kind === "label" || kind === "small";
  return (
    <Text
      maxFontSizeMultiplier={
        LIMITED.includes(kind) ? LIMITED_SCALE : MAX_TEXT_SCALE
      }
      {...(level && { role: "heading", "aria-level": level })}
      style={[
        kinds[kind],
        { color: colors[color ?? (quiet ? "secondary" : "text")] },
        centered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

const sized = (size: number, line: number, maxScale?: number): TextStyle => ({
  fontSize: textSize(size, maxScale),
  lineHeight: textSize(line, maxScale),
});

const kinds = StyleSheet.create({
  display: { fontFamily: DISPLAY_FONT, ...sized(32, 40, LIMITED_SCALE) },
  brand: { fontFamily: DISPLAY_FONT, ...sized(20, 26, LIMITED_SCALE) },
  title: {
    ...sized(30, 36, LIMITED_SCALE),
    fontWeight: "800",
    letterSpacing: -0.8,
  },
  sheetTitle: {
    ...sized(24, 30, LIMITED_SCALE),
    fontWeight: "800",
    letterSpacing: -0.5,
  },
  figure: {
    ...sized(32, 38, LIMITED_SCALE),
    fontWeight: "700",
    letterSpacing: -0.6,
    fontVariant: ["tabular-nums"],
  },
  heading: {
    ...sized(19, 24),
    fontWeight: "700",
    letterSpacing: -0.3,
  },
  time: {
    ...sized(17, 22),
    fontWeight: "700",
    letterSpacing: -0.2,
    fontVariant: ["tabular-nums"],
  },
  strong: {
    ...sized(16, 21),
    fontWeight: "600",
    letterSpacing: -0.2,
  },
  body: { ...sized(16, 22) },
  detail: { ...sized(14, 20), fontWeight: "500" },
  small: { ...sized(13, 18) },
  tag: { ...sized(12, 16), fontWeight: "600" },
  slot: { ...sized(11, 16, LIMITED_SCALE), fontWeight: "500" },
  label: {
    ...sized(12, 16),
    fontWeight: "600",
    letterSpacing: 1.2,
    textTransform: "uppercase",
  },
  code: {
    fontFamily: Platform.select({ ios: "Menlo", default: "monospace" }),
    ...sized(17, 24),
    fontWeight: "700",
  },
});

const styles = StyleSheet.create({ centered: { textAlign: "center" } });
