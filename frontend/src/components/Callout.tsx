import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useAnnouncement } from "../hooks/useAnnouncement";
import { TONES, useColors, type Tone } from "../theme/colors";
import { VStack } from "./Stacks";
import { AppText } from "./AppText";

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
  const colors = useColors();
  useAnnouncement(tone === "danger" && text);
  if (!text) return null;
  return (
    <VStack
      role={tone === "danger" ? "alert" : undefined}
      aria-live="polite"
      style={[styles.box, { backgroundColor: colors[TONES[tone].ground] }]}
    >
      <AppText kind="detail" color={TONES[tone].ink}>
        {text}
      </AppText>
      {children}
    </VStack>
  );
}

const styles = StyleSheet.create({
  box: { borderRadius: 12, paddingHorizontal: 14, paddingVertical: 12 },
});
