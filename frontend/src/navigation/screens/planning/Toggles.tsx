import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "../../../components/AppText";
import { HStack } from "../../../components/Stacks";
import { Tappable } from "../../../components/Tappable";
import { feelSelection } from "../../../device/haptics";
import { useColors } from "../../../theme/colors";

type Props<T> = {
  label: string;
  options: readonly (readonly [value: T, text: string])[];
  chosen: T[];
  onChange: (chosen: T[]) => void;
};

export const toggled = <T,>(chosen: T[], value: T): T[] =>
  chosen.includes(value)
    ? chosen.filter((each) => each !== value)
    : [...chosen, value];

/** Any number of choices out of a few. */
export function Toggles<T>(props: Props<T>): ReactElement {
  const { label, options, chosen, onChange } = props;
  const colors = useColors();
  const toggle = (value: T) => (): void => {
    feelSelection();
    onChange(toggled(chosen, value));
  };
  return (
    <HStack gap={5} wrap role="group" aria-label={label}>
      {options.map(([value, text]) => {
        const on = chosen.includes(value);
        const backgroundColor = on ? colors.text : colors.field;
        return (
          <Tappable
            key={String(value)}
            role="checkbox"
            aria-checked={on}
            onPress={toggle(value)}
            style={[styles.toggle, { backgroundColor }]}
          >
            <AppText centered kind="detail" color={on ? "inverse" : "text"}>
              {text}
            </AppText>
          </Tappable>
        );
      })}
    </HStack>
  );
}

const styles = StyleSheet.create({
  toggle: { borderRadius: 12, paddingHorizontal: 7, maxWidth: "100%" },
});
