import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { TONES, usePalette, type Tone } from "../theme/colors";
import { Down } from "./Stacks";
import { Words } from "./AppText";

type Props = {
  text: string | false | null | undefined;
  tone?: Tone;
  children?: ReactNode;
};

/** A sentence that must not be missed. Without text, nothing. */
export function Callout({
  text,
  tone = "danger",
  children,
}: Props): ReactElement | null {
  const palette = usePalette();
  if (!text) return null;
  return (
    <Down
      role={tone === "danger" ? "alert" : undefined}
      aria-live="polite"
      style={[styles.box, { backgroundColor: palette[TONES[tone].ground] }]}
    >
      <Words kind="detail" colour={TONES[tone].ink}>
        {text}
      </Words>
      {children}
    </Down>
  );
}

const styles = StyleSheet.create({
  box: { borderRadius: 12, paddingHorizontal: 14, paddingVertical: 12 },
});
