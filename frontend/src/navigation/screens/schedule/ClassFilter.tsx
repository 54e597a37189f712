import { t, type GymClass } from "@gym/contract";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { Icon } from "../../../components/Icon";
import { Pills } from "../../../components/Pills";
import { Sheet } from "../../../components/Sheet";
import { HStack } from "../../../components/Stacks";
import { Tappable } from "../../../components/Tappable";
import { openSheet, useCloseSheet } from "../../../context/sheets";
import { useColors } from "../../../theme/colors";

/** An empty value lets every class through. */
export type ClassChoice = Pick<GymClass, "name" | "instructor">;
type Aspect = keyof ClassChoice;

export const ANY_CLASS: ClassChoice = { name: "", instructor: "" };

const ASPECTS = ["name", "instructor"] as const;

const WORDS = {
  name: { all: "booking.filter.allTypes", title: "booking.filter.byType" },
  instructor: {
    all: "booking.filter.allInstructors",
    title: "booking.filter.byInstructor",
  },
} as const;

export function fitsChoice(gymClass: GymClass, choice: ClassChoice): boolean {
  return ASPECTS.every(
    (aspect) => !choice[aspect] || gymClass[aspect] === choice[aspect],
  );
}

type SheetProps = {
  aspect: Aspect;
  values: string[];
  value: string;
  onChoose: (value: string) => void;
};

function ChoiceSheet({
  aspect,
  values,
  value,
  onChoose,
}: SheetProps): ReactElement {
  const close = useCloseSheet();
  const { all, title } = WORDS[aspect];
  return (
    <Sheet
      title={t(title)}
      footer={<Button look="quiet" label={t("common.close")} onPress={close} />}
    >
      <Pills
        label={t("booking.filter.show")}
        options={[["", t(all)], ...values.map((each) => [each, each] as const)]}
        value={value}
        onChange={(chosen) => {
          onChoose(chosen);
          close();
        }}
      />
    </Sheet>
  );
}

type Props = {
  classes: GymClass[];
  choice: ClassChoice;
  onChange: (choice: ClassChoice) => void;
};

/** A button for the class type and one for the instructor, each only where the week has more than one. */
export function ClassFilter({
  classes,
  choice,
  onChange,
}: Props): ReactElement | null {
  const offered = ASPECTS.map((aspect) => ({
    aspect,
    value: choice[aspect],
    values: [...new Set(classes.map((gymClass) => gymClass[aspect]))]
      .filter(Boolean)
      .sort((a, b) => a.localeCompare(b)),
  })).filter(({ value, values }) => value || values.length > 1);
  if (offered.length === 0) return null;
  return (
    <HStack wrap>
      {offered.map(({ aspect, value, values }) => (
        <FilterButton
          key={aspect}
          label={value || t(WORDS[aspect].all)}
          active={!!value}
          onPress={() =>
            openSheet(
              <ChoiceSheet
                {...{ aspect, value, values }}
                onChoose={(chosen) => onChange({ ...choice, [aspect]: chosen })}
              />,
            )
          }
        />
      ))}
    </HStack>
  );
}

type ButtonProps = { label: string; active: boolean; onPress: () => void };

function FilterButton({ label, active, onPress }: ButtonProps): ReactElement {
  const ink = active ? "inverse" : "text";
  const backgroundColor = useColors()[active ? "text" : "field"];
  return (
    <Tappable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, { backgroundColor }]}
    >
      <AppText kind="detail" color={ink} style={styles.label}>
        {label}
      </AppText>
      <Icon name="chevron-down" size={14} color={ink} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    borderRadius: 22,
    paddingHorizontal: 14,
    maxWidth: "100%",
  },
  label: { flexShrink: 1 },
});
