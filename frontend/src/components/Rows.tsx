import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { feelSelection } from "../device/haptics";
import { useColors } from "../theme/colors";
import { useBreakpoints } from "../hooks/useBreakpoints";
import { Card } from "./Card";
import { Icon } from "./Icon";
import { VStack } from "./Stacks";
import { Tappable } from "./Tappable";
import { AppText } from "./AppText";

/** A longer value goes under its label. */
const LONGEST_BESIDE = { usual: 26, cramped: 15 };

/** Rows in one rounded group, with a line between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const colors = useColors();
  return (
    <Card flush style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <View
          key={(row as ReactElement).key}
          style={index > 0 && [styles.ruled, { borderColor: colors.edge }]}
        >
          {row}
        </View>
      ))}
    </Card>
  );
}

type Props = {
  label: string;
  detail?: string;
  value?: string;
  danger?: boolean;
  trailing?: ReactNode;
  onPress?: () => void;
};

function RowText({ label, detail, value, danger }: Props): ReactElement {
  return (
    <VStack gap={1} style={styles.text}>
      <AppText color={danger ? "danger" : "text"}>{label}</AppText>
      {!!value && <AppText color="secondary">{value}</AppText>}
      {!!detail && <AppText kind="small">{detail}</AppText>}
    </VStack>
  );
}

export function Row({
  value,
  trailing,
  onPress,
  ...text
}: Props): ReactElement {
  const space = useBreakpoints();
  const stacked =
    space.stacked ||
    (value?.length ?? 0) > LONGEST_BESIDE[space.cramped ? "cramped" : "usual"];
  const content = (
    <>
      <RowText {...text} value={stacked ? value : undefined} />
      {!!value && !stacked && (
        <AppText color="secondary" style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing ??
        (onPress && !text.danger && (
          <Icon name="chevron-forward" size={16} color="secondary" />
        ))}
    </>
  );
  return onPress ? (
    <Tappable onPress={onPress} style={styles.row}>
      {content}
    </Tappable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

type SwitchProps = Pick<Props, "label" | "detail"> & {
  value: boolean;
  disabled?: boolean;
  onChange: (value: boolean) => void;
};

/** The whole row is the switch, so that it is as easy to hit as any other. */
export function SwitchRow({
  value,
  disabled,
  onChange,
  ...text
}: SwitchProps): ReactElement {
  const colors = useColors();
  return (
    <Tappable
      role="switch"
      aria-label={text.label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => {
        feelSelection();
        onChange(!value);
      }}
      style={styles.row}
    >
      <RowText {...text} />
      <View
        style={[
          styles.track,
          { backgroundColor: colors[value ? "text" : "rule"] },
        ]}
      >
        <View
          style={[
            styles.thumb,
            value && styles.on,
            { backgroundColor: colors[value ? "inverse" : "onFill"] },
          ]}
        />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  group: { borderRadius: 12 },
  ruled: { borderTopWidth: 1 },
  row: {
    minHeight: 50,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: 8,
  },
  text: { flexGrow: 1, flexShrink: 1, minWidth: 72 },
  value: { flexShrink: 0, maxWidth: "56%", textAlign: "right" },
  track: { width: 50, height: 30, borderRadius: 15, padding: 2 },
  thumb: { width: 26, height: 26, borderRadius: 13 },
  on: { alignSelf: "flex-end" },
});
