import { t } from "@gym/contract";
import type { ReactElement } from "react";
import { Field, VERBATIM, type FieldProps } from "../../../components/Field";

type Props = Omit<FieldProps, "label"> & {
  /** A recovery code has letters, so it needs the whole keyboard. */
  orRecoveryCode?: boolean;
};

export function CodeField({ orRecoveryCode, ...props }: Props): ReactElement {
  return (
    <Field
      label={t("factor.code")}
      hint={t(orRecoveryCode ? "factor.signInHint" : "factor.codeHint")}
      {...VERBATIM}
      inputMode={orRecoveryCode ? "text" : "numeric"}
      autoComplete="one-time-code"
      returnKeyType="go"
      {...props}
    />
  );
}
