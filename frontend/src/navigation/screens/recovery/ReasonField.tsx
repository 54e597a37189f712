import { MAX_NOTE_LENGTH } from "@gym/contract";
import type { ReactElement } from "react";
import { Field } from "../../../components/Field";
import type { FieldControl } from "../../../hooks/useForm";

export function ReasonField({
  required,
  ...control
}: FieldControl<string> & { required?: boolean }): ReactElement {
  return (
    <Field
      label="Reason"
      placeholder={required ? undefined : "Optional"}
      hint="The member will see this."
      maxLength={MAX_NOTE_LENGTH}
      {...control}
    />
  );
}
