import {
  laterDay,
  sayRange,
  t,
  type DayRange,
  type Membership,
} from "@gym/contract";
import type { ReactElement } from "react";
import { PickerField } from "../../../components/Field";
import { Pills } from "../../../components/Pills";
import { RangeSheet } from "../../../components/RangeSheet";
import { VStack } from "../../../components/Stacks";
import { openSheet } from "../../../context/sheets";
import { presetRange, RANGE_PRESETS } from "./recoveryRanges";

type Props = {
  label: string;
  value: DayRange;
  membership: Membership | null;
  today: string;
  onChange: (range: DayRange) => void;
};

export function chooseRange({
  value,
  membership,
  today,
  onChange,
}: Omit<Props, "label">): void {
  const earliest = laterDay(today, membership?.startDate ?? today);
  openSheet(
    <RangeSheet
      value={value}
      earliest={earliest}
      latest={membership?.endDate}
      onChange={onChange}
    />,
  );
}

/** The days of a recovery: one tap for the usual ones, and a calendar for any other. */
export function RangeField({ label, ...props }: Props): ReactElement {
  const { value, membership, today, onChange } = props;
  const current = RANGE_PRESETS.find((preset) => {
    const { fromDate, toDate } = presetRange(preset, membership, today);
    return fromDate === value.fromDate && toDate === value.toDate;
  });
  return (
    <VStack gap={14}>
      <Pills
        label={label}
        options={RANGE_PRESETS.map(
          (preset) => [preset, t(`recovery.${preset}`)] as const,
        )}
        value={current}
        onChange={(preset) =>
          preset && onChange(presetRange(preset, membership, today))
        }
      />
      <PickerField
        label={t("recovery.dates")}
        text={sayRange(value)}
        icon="calendar-outline"
        onPress={() => chooseRange(props)}
      />
    </VStack>
  );
}
