import {
  earlierDay,
  MAX_RECOVERY_DAYS,
  plusDays,
  sayRange,
  type DayRange,
} from "@gym/contract";
import { useState, type ReactElement } from "react";
import { useCloseSheet } from "../context/sheets";
import { Button } from "./Button";
import { MonthGrid } from "./MonthGrid";
import { Sheet } from "./Sheet";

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
