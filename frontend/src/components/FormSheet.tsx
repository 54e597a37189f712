import {
  useContext,
  useEffect,
  useEffectEvent,
  type ReactElement,
  type ReactNode,
} from "react";
import { guardSheet, SheetIdContext, useCloseSheet } from "../context/sheets";
import { appEvents } from "../device/appEvents";
import type { FormState } from "../hooks/useForm";
import { Button, type ButtonLook } from "./Button";
import { Callout } from "./Callout";
import { confirmDiscard } from "./Confirmation";
import { Sheet } from "./Sheet";

/** While `active`, swiping or tapping this sheet away runs `instead`. */
export function useSheetGuard(active: boolean, instead: () => void): void {
  const id = useContext(SheetIdContext);
  const guard = useEffectEvent(instead);
  useEffect(() => {
    guardSheet(id, active ? () => guard() : undefined);
    return active ? appEvents.askBeforeUnload?.() : undefined;
  }, [id, active]);
}

type Props = {
  form: FormState;
  title: string;
  intro?: string;
  action: string;
  look?: ButtonLook;
  /** Stops the form from being sent. */
  blocked?: boolean;
  cancel?: string;
  /** More buttons, under the main one. */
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
