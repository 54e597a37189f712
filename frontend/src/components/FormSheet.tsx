import type { ReactElement, ReactNode } from "react";
import { useCloseSheet } from "../context/sheets";
import type { FormState } from "../hooks/useForm";
import { useSheetGuard } from "../hooks/useSheetGuard";
import { Button, type ButtonLook } from "./Button";
import { Callout } from "./Callout";
import { confirmDiscard } from "./Confirmation";
import { Sheet } from "./Sheet";

type Props = {
  form: FormState;
  title: string;
  intro?: string;
  action: string;
  look?: ButtonLook;
  /** Stops the form from being sent. */
  blocked?: boolean;
  cancel?: string;
  /** Under the main button, where it stays in view. */
  extra?: ReactNode;
  children: ReactNode;
};

export function FormSheet({
  form,
  title,
  intro,
  action,
  look,
  blocked,
  cancel = "Cancel",
  extra,
  children,
}: Props): ReactElement {
  const close = useCloseSheet();
  useSheetGuard(form.dirty, () => confirmDiscard(close));
  const footer = (
    <>
      <Callout text={form.failure?.message} />
      <Button
        label={action}
        look={look}
        disabled={blocked}
        pending={form.submitting}
        onPress={form.submit}
      />
      {extra}
      <Button
        look="quiet"
        label={cancel}
        onPress={form.dirty ? () => confirmDiscard(close) : close}
      />
    </>
  );
  return (
    <Sheet title={title} intro={intro} footer={footer}>
      {children}
    </Sheet>
  );
}
