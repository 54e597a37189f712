import { MAX_NOTE_LENGTH, t } from "@gym/contract";
import type { ReactElement } from "react";
import { Field } from "../../../components/Field";
import type { FieldControl } from "../../../hooks/useForm";

export function ReasonField({
  required,
  ...control
}: FieldControl<string> & { required?: boolean }): ReactElement {
  return (
    <Field
      label={t("decision.reason")}
      placeholder={required ? undefined : t("decision.optional")}
      hint={t("decision.reasonHint")}
      maxLength={MAX_NOTE_LENGTH}
      {...control}
    />
  );
}
