import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { TONES, useColors, type Tone } from "../theme/colors";
import { Icon, type IconName } from "./Icon";
import { HStack } from "./Stacks";
import { Tappable } from "./Tappable";
import { AppText } from "./AppText";

type Props = {
  icon: IconName;
  text: string;
  tone?: Tone;
  onPress?: () => void;
  action?: { label: string; run: () => void };
  trailing?: ReactNode;
  testID?: string;
};

/** A slim banner. */
export function Banner({
  icon,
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
      <Icon name={icon} size={18} color={ink} />
      <AppText kind="detail" color={ink} style={styles.text}>
        {text}
      </AppText>
    </>
  );
  return (
    <HStack
      gap={0}
      role="status"
      testID={testID}
      style={[styles.strip, { backgroundColor: useColors()[ground] }]}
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
          <AppText kind="detail" color={ink} style={styles.bold}>
            {action.label}
          </AppText>
        </Tappable>
      )}
      {trailing}
    </HStack>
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
