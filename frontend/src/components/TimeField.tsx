import { currentLocale, sayTime } from "@gym/contract";
import DateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { useState, type ReactElement } from "react";
import { Platform } from "react-native";
import type { FieldControl } from "../hooks/useForm";
import { PickerField } from "./Field";

export type TimeFieldProps = FieldControl<string> & { label: string };

/** iOS has no setting for the clock, and takes it from the picker's locale. */
const IOS_LOCALES = { 12: "en-US", 24: "en-GB" };

/** A wall-clock time. The picker is pinned to UTC, so that the phone's zone cannot shift it. */
export function TimeField({
  label,
  value,
  error,
  onChange,
}: TimeFieldProps): ReactElement {
  const [open, setOpen] = useState(false);
  const { clock } = currentLocale();
  const picker = {
    mode: "time" as const,
    timeZoneName: "UTC",
    value: new Date(`2000-01-01T${value}:00Z`),
    onValueChange: (_: unknown, time: Date) =>
      onChange(time.toISOString().slice(11, 16)),
  };
  // As a component, Android's dialog would open again at each render, and lose the time being chosen.
  const show = (): void =>
    Platform.OS === "android"
      ? DateTimePickerAndroid.open({ ...picker, is24Hour: clock === 24 })
      : setOpen(!open);
  return (
    <>
      <PickerField
        label={label}
        text={sayTime(value)}
        icon="time-outline"
        error={error}
        onPress={show}
      />
      {open && (
        <DateTimePicker
          {...picker}
          display="spinner"
          locale={IOS_LOCALES[clock]}
        />
      )}
    </>
  );
}
