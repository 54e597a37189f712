import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { feelSelection } from "../device/haptics";
import { usePalette } from "../theme/colors";
import { useRoom } from "../hooks/useBreakpoints";
import { Card } from "./Card";
import { Glyph } from "./Icon";
import { Down } from "./Stacks";
import { Tappable } from "./Tappable";
import { Words } from "./AppText";

/** A longer value goes under its label. */
const LONGEST_BESIDE = 26;

/** Rows in one rounded group, with a line between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const palette = usePalette();
  return (
    <Card flush style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <View
          key={(row as ReactElement).key}
          style={index > 0 && [styles.ruled, { borderColor: palette.edge }]}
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
    <Down gap={1} style={styles.text}>
      <Words colour={danger ? "danger" : "text"}>{label}</Words>
      {!!value && <Words colour="secondary">{value}</Words>}
      {!!detail && <Words kind="small">{detail}</Words>}
    </Down>
  );
}

export function Row({
  value,
  trailing,
  onPress,
  ...text
}: Props): ReactElement {
  const stacked = useRoom().stacked || (value?.length ?? 0) > LONGEST_BESIDE;
  const content = (
    <>
      <RowText {...text} value={stacked ? value : undefined} />
      {!!value && !stacked && (
        <Words colour="secondary" style={styles.value}>
          {value}
        </Words>
      )}
      {trailing ??
        (onPress && !text.danger && (
          <Glyph name="chevron-forward" size={16} colour="secondary" />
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
  const palette = usePalette();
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
          { backgroundColor: palette[value ? "text" : "rule"] },
        ]}
      >
        <View
          style={[
            styles.thumb,
            value && styles.on,
            { backgroundColor: palette[value ? "inverse" : "onFill"] },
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
