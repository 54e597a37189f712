import type { ReactElement } from "react";
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";
import { COLUMN_WIDTH } from "../constants/layout";
import { feelSelection } from "../device/haptics";
import type { FieldControl } from "../hooks/useForm";
import { useColors } from "../theme/colors";
import { Labelled } from "./Field";
import { HStack } from "./Stacks";
import { Tappable } from "./Tappable";
import { AppText } from "./AppText";

type Props<T> = FieldControl<T> & {
  label: string;
  options: readonly (readonly [value: T, text: string])[];
  hint?: string;
  /** One scrolling line with no visible label, above a list. */
  filter?: boolean;
};

/** One choice of a few. */
export function Pills<T>({
  label,
  options,
  value,
  onChange,
  error,
  hint,
  filter,
}: Props<T>): ReactElement {
  const colors = useColors();
  // A mouse cannot drag a line sideways, so in a wide window it wraps.
  const scrolls = useWindowDimensions().width < COLUMN_WIDTH && filter;
  const group = (
    <HStack wrap={!scrolls} role="radiogroup" aria-label={label}>
      {options.map(([option, text]) => (
        <Tappable
          key={String(option)}
          role="radio"
          aria-checked={option === value}
          onPress={() => {
            feelSelection();
            onChange(option);
          }}
          style={[
            styles.pill,
            { backgroundColor: colors[option === value ? "text" : "field"] },
          ]}
        >
          <AppText
            kind="detail"
            color={option === value ? "inverse" : "text"}
            centered
          >
            {text}
          </AppText>
        </Tappable>
      ))}
    </HStack>
  );
  return scrolls ? (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.line}
    >
      {group}
    </ScrollView>
  ) : (
    <Labelled label={filter ? undefined : label} hint={hint} error={error}>
      {group}
    </Labelled>
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: 22, paddingHorizontal: 15, maxWidth: "100%" },
  line: { flexGrow: 0 },
});
