import { readTime, sayTime } from "@gym/contract";
import { useState, type ReactElement } from "react";
import { Field, VERBATIM } from "./Field";
import type { TimeFieldProps } from "./TimeField";

/** Typed, because the browser's own time input keeps to the browser's clock and not the gym's. */
export function TimeField({
  value,
  onChange,
  ...props
}: TimeFieldProps): ReactElement {
  const [typed, setTyped] = useState<{ text: string; value: string }>();
  const time = readTime(value);
  const type = (text: string): void => {
    // Text that is no time is passed on as it is, for the form to refuse.
    const read = readTime(text) ?? text;
    setTyped({ text, value: read });
    onChange(read);
  };
  return (
    <Field
      {...props}
      {...VERBATIM}
      selectTextOnFocus
      value={typed?.value === value ? typed.text : time ? sayTime(time) : value}
      onChange={type}
      onBlur={() => setTyped(undefined)}
    />
  );
}
