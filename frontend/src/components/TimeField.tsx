import DateTimePicker from "@react-native-community/datetimepicker";
import { useState, type ReactElement } from "react";
import { Platform } from "react-native";
import type { FieldControl } from "../hooks/useForm";
import { PickerField } from "./Field";

export type TimeFieldProps = FieldControl<string> & { label: string };

/** A wall-clock time. The picker is pinned to UTC, so that the phone's zone cannot shift it. */
export function TimeField({
  label,
  value,
  error,
  onChange,
}: TimeFieldProps): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <PickerField
        label={label}
        text={value}
        icon="time-outline"
        error={error}
        onPress={() => setOpen(!open)}
      />
      {open && (
        <DateTimePicker
          mode="time"
          is24Hour
          display={Platform.OS === "ios" ? "spinner" : "default"}
          timeZoneName="UTC"
          value={new Date(`2000-01-01T${value}:00Z`)}
          onValueChange={(_, time) => {
            // Android's picker is a dialog, and iOS's stays in the form.
            setOpen(Platform.OS === "ios");
            onChange(time.toISOString().slice(11, 16));
          }}
          onDismiss={() => setOpen(false)}
        />
      )}
    </>
  );
}
