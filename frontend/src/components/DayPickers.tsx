import { sayDay, t } from "@gym/contract";
import { type ReactElement } from "react";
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
      footer={
        <Button look="quiet" label={t("common.cancel")} onPress={close} />
      }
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
      icon="calendar-outline"
      hint={hint}
      error={error}
      onPress={() => openSheet(<DaySheet {...props} />)}
    />
  );
}
