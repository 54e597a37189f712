import type { ReactElement } from "react";
import { textSize } from "../device/textSize";
import { useColors } from "../theme/colors";
import { FieldBox, Labelled } from "./Field";
import type { TimeFieldProps } from "./TimeField";

const STYLE = {
  flex: 1,
  height: 47,
  padding: "0 13px",
  border: 0,
  borderRadius: 10,
  background: "none",
  font: `${textSize(16)}px system-ui`,
};

export function TimeField({
  label,
  value,
  error,
  onChange,
}: TimeFieldProps): ReactElement {
  const colors = useColors();
  return (
    <Labelled label={label} error={error}>
      <FieldBox invalid={!!error}>
        <input
          type="time"
          aria-label={label}
          value={value}
          onChange={(event) => onChange(event.target.value)}
          style={{ ...STYLE, color: colors.text }}
        />
      </FieldBox>
    </Labelled>
  );
}
