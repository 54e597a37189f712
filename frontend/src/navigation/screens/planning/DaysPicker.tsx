import { sayRange, t, type DayRange } from "@gym/contract";
import { useState, type ReactElement } from "react";
import { Labelled } from "../../../components/Field";
import { MonthGrid } from "../../../components/MonthGrid";
import { useGymClock } from "../../../hooks/useGymClock";

type Props = {
  value: DayRange;
  error?: string;
  onChange: (range: DayRange) => void;
};

/** A month inside a form. One tap chooses a day, and a second on a later day stretches it to a range. */
export function DaysPicker({ value, error, onChange }: Props): ReactElement {
  const [first, setFirst] = useState<string>();
  const pick = (day: string): void => {
    const stretches = first !== undefined && day > first;
    onChange({ fromDate: stretches ? first : day, toDate: day });
    setFirst(stretches ? undefined : day);
  };
  const hint = t(first ? "planning.days.tapLast" : "planning.days.tapFirst");
  return (
    <Labelled
      label={sayRange(value)}
      hint={value.fromDate === value.toDate ? hint : undefined}
      error={error}
    >
      <MonthGrid
        selected={value}
        earliest={useGymClock().today}
        onPick={pick}
      />
    </Labelled>
  );
}
