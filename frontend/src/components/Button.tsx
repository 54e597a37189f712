import { t } from "@gym/contract";
import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { useColors, type ColorName } from "../theme/colors";
import { useOnline } from "../hooks/useServer";
import { Tappable } from "./Tappable";
import { AppText } from "./AppText";

const LOOKS = {
  main: { ground: "text", ink: "inverse", edge: "text" },
  outline: { ground: "clear", ink: "text", edge: "text" },
  news: { ground: "newsFill", ink: "onFill", edge: "newsFill" },
  danger: { ground: "dangerFill", ink: "onFill", edge: "dangerFill" },
  caution: { ground: "clear", ink: "danger", edge: "danger" },
  quiet: { ground: "clear", ink: "secondary", edge: "clear" },
} satisfies Record<string, Record<string, ColorName>>;

export type ButtonLook = keyof typeof LOOKS;

type Props = {
  label: string;
  onPress: () => void;
  look?: ButtonLook;
  /** Read out in place of the label, where that alone would not say which row it belongs to. */
  spoken?: string;
  compact?: boolean;
  grow?: boolean;
  pending?: boolean;
  disabled?: boolean;
  /** Disabled while offline. */
  needsServer?: boolean;
};

export function Button({
  label,
  onPress,
  look = "main",
  spoken,
  compact,
  grow,
  pending,
  disabled,
  needsServer,
}: Props): ReactElement {
  const colors = useColors();
  const online = useOnline();
  const { ground, ink, edge } = LOOKS[look];
  return (
    <Tappable
      aria-label={spoken ?? label}
      onPress={onPress}
      busy={pending}
      disabled={disabled || (needsServer && !online)}
      style={[
        styles.button,
        compact || look === "quiet" ? styles.compact : styles.full,
        grow && styles.grow,
        { backgroundColor: colors[ground], borderColor: colors[edge] },
      ]}
    >
      <AppText
        kind={look === "quiet" ? "detail" : "strong"}
        color={pending ? "clear" : ink}
        centered
      >
        {label}
      </AppText>
      {pending && (
        <ActivityIndicator
          color={colors[ink]}
          style={StyleSheet.absoluteFill}
          aria-label={t("common.working")}
        />
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    borderRadius: 14,
    borderWidth: 1,
    paddingHorizontal: 16,
    paddingVertical: 6,
  },
  full: { minHeight: 54 },
  compact: { borderRadius: 12 },
  grow: { flex: 1 },
});
