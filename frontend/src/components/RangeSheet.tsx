import {
  earlierDay,
  MAX_RECOVERY_DAYS,
  plusDays,
  t,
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
  maxDays?: number;
  onChange: (range: DayRange) => void;
};

/** The first tap is the first day and the second the last. Days beyond the longest range cannot be picked. */
export function RangeSheet({
  value,
  earliest,
  latest,
  maxDays = MAX_RECOVERY_DAYS,
  onChange,
}: RangeProps): ReactElement {
  const close = useCloseSheet();
  const [range, setRange] = useState(value);
  const [awaitsEnd, setAwaitsEnd] = useState(false);
  const longest = plusDays(range.fromDate, maxDays - 1);
  const pick = (day: string): void => {
    const ends = awaitsEnd && day >= range.fromDate;
    setRange({ fromDate: ends ? range.fromDate : day, toDate: day });
    setAwaitsEnd(!ends);
  };
  const footer = (
    <>
      <Button
        label={t("dates.use", { range })}
        onPress={() => {
          onChange(range);
          close();
        }}
      />
      <Button look="quiet" label={t("common.cancel")} onPress={close} />
    </>
  );
  return (
    <Sheet
      title={t("dates.chooseDates")}
      intro={
        awaitsEnd ? t("dates.tapLastDay") : t("dates.tapFirstDay", { maxDays })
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
