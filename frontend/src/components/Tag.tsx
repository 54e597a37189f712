import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { TONES, useColors, type Tone } from "../theme/colors";
import { Icon, type IconName } from "./Icon";
import { HStack } from "./Stacks";
import { AppText } from "./AppText";

export type TagProps = { label: string; tone?: Tone; icon?: IconName };

export function Tag({ label, tone = "neutral", icon }: TagProps): ReactElement {
  const { ink, ground } = TONES[tone];
  return (
    <HStack
      gap={3}
      style={[styles.tag, { backgroundColor: useColors()[ground] }]}
    >
      {icon && <Icon name={icon} size={14} color={ink} />}
      <AppText kind="tag" color={ink} style={styles.label}>
        {label}
      </AppText>
    </HStack>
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
