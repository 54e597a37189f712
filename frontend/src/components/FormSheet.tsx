import { t } from "@gym/contract";
import type { ReactElement, ReactNode } from "react";
import { useCloseSheet } from "../context/sheets";
import { useBreakpoints } from "../hooks/useBreakpoints";
import type { FormState } from "../hooks/useForm";
import { useSheetGuard } from "../hooks/useSheetGuard";
import { Button, type ButtonLook } from "./Button";
import { Callout } from "./Callout";
import { confirmDiscard } from "./Confirmation";
import { Sheet } from "./Sheet";
import { WideColumns } from "./Stacks";

type Props = {
  form: FormState;
  title: string;
  intro?: string;
  action: string;
  look?: ButtonLook;
  /** Stops the form from being sent. */
  blocked?: boolean;
  cancel?: string;
  /** Shown above the main button, until a failure takes its place. */
  warning?: string;
  /** A compact button after the main one, where it stays in view. */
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
  cancel = t("common.cancel"),
  warning,
  extra,
  children,
}: Props): ReactElement {
  const close = useCloseSheet();
  const { wide } = useBreakpoints();
  // A write cannot be called back, so the sheet stays until it has an answer.
  useSheetGuard(form.dirty || form.submitting, () => {
    if (!form.submitting) confirmDiscard(close);
  });
  const footer = (
    <>
      <Callout
        tone={form.failure ? "danger" : "news"}
        text={form.failure?.message ?? warning}
      />
      <WideColumns fitted>
        <Button
          compact={wide}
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
          disabled={form.submitting}
          onPress={form.dirty ? () => confirmDiscard(close) : close}
        />
      </WideColumns>
    </>
  );
  return (
    <Sheet title={title} intro={intro} footer={footer}>
      {children}
    </Sheet>
  );
}
