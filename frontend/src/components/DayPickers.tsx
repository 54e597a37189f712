import {
  earlierDay,
  MAX_RECOVERY_DAYS,
  plusDays,
  sayDay,
  sayRange,
  type DayRange,
} from "@gym/contract";
import { useState, type ReactElement } from "react";
import { openSheet, useCloseSheet } from "../context/sheets";
import type { FieldControl } from "../hooks/useForm";
import { Button } from "./Button";
import { PickerField } from "./Field";
import { MonthGrid } from "./MonthGrid";
import { Sheet } from "./Sheet";

type DayProps = FieldControl<string> & {
  label: string;
  hint?: string;
  earliest?: string;
};

function DaySheet({
  label,
  value,
  earliest,
  onChange,
}: DayProps): ReactElement {
  const close = useCloseSheet();
  const pick = (day: string): void => {
    onChange(day);
    close();
  };
  return (
    <Sheet
      title={label}
      footer={<Button look="quiet" label="Cancel" onPress={close} />}
    >
      <MonthGrid
        selected={{ fromDate: value, toDate: value }}
        earliest={earliest}
        onPick={pick}
      />
    </Sheet>
  );
}

export function DayField(props: DayProps): ReactElement {
  const { label, value, hint, error } = props;
  return (
    <PickerField
      label={label}
      text={sayDay(value, "full")}
      glyph="calendar-outline"
      hint={hint}
      error={error}
      onPress={() => openSheet(<DaySheet {...props} />)}
    />
  );
}

type RangeProps = {
  value: DayRange;
  earliest: string;
  latest?: string;
  onChange: (range: DayRange) => void;
};

/** The first tap is the first day and the second the last. Days beyond the longest range cannot be picked. */
export function RangeSheet({
  value,
  earliest,
  latest,
  onChange,
}: RangeProps): ReactElement {
  const close = useCloseSheet();
  const [range, setRange] = useState(value);
  const [awaitsEnd, setAwaitsEnd] = useState(false);
  const longest = plusDays(range.fromDate, MAX_RECOVERY_DAYS - 1);
  const pick = (day: string): void => {
    const ends = awaitsEnd && day >= range.fromDate;
    setRange({ fromDate: ends ? range.fromDate : day, toDate: day });
    setAwaitsEnd(!ends);
  };
  const footer = (
    <>
      <Button
        label={`Use ${sayRange(range)}`}
        onPress={() => {
          onChange(range);
          close();
        }}
      />
      <Button look="quiet" label="Cancel" onPress={close} />
    </>
  );
  return (
    <Sheet
      title="Choose dates"
      intro={
        awaitsEnd
          ? "Now tap the last day."
          : `Tap the first day. Up to ${MAX_RECOVERY_DAYS} days.`
      }
      footer={footer}
    >
      <MonthGrid
        selected={range}
        earliest={earliest}
        latest={awaitsEnd ? earlierDay(longest, latest ?? longest) : latest}
        onPick={pick}
      />
    </Sheet>
  );
}
