import { t } from "@gym/contract";
import { useMutation } from "@tanstack/react-query";
import { useRef, type ReactElement, type ReactNode } from "react";
import type { Send } from "../api/intent";
import { openSheet, useCloseSheet } from "../context/sheets";
import { useIntent } from "../hooks/useIntent";
import { useSheetGuard } from "../hooks/useSheetGuard";
import { makeChange, type Outcome } from "../hooks/useWrite";
import { Button, type ButtonLook } from "./Button";
import { Callout } from "./Callout";
import { Sheet } from "./Sheet";

export interface Choice {
  label: string;
  look?: ButtonLook;
  run: (send: Send) => Promise<Outcome> | Outcome;
}

type Props = {
  title: string;
  /** Says what will happen, before it does. */
  intro?: string;
  choices: Choice[];
  keep?: string;
  /** Shown above the choices, until a failure takes its place. */
  warning?: string;
  children?: ReactNode;
};

/** A failure shows here, and the same button tries again. */
export function Confirmation({
  title,
  intro,
  choices,
  keep = t("common.notNow"),
  warning,
  children,
}: Props): ReactElement {
  const close = useCloseSheet();
  const send = useIntent();
  // Set at once, unlike the pending state, so that a double tap sends one call.
  const underWay = useRef(false);
  const { mutate, isPending, variables, error } = useMutation({
    mutationFn: (choice: Choice) => makeChange(async () => choice.run(send)),
    onSuccess: close,
    onError: () => (underWay.current = false),
  });
  const choose = (choice: Choice): void => {
    if (underWay.current) return;
    underWay.current = true;
    mutate(choice);
  };
  // A write cannot be called back, so the sheet stays until it has an answer.
  useSheetGuard(isPending, () => {});
  const footer = (
    <>
      <Callout
        tone={error ? "danger" : "news"}
        text={error?.message ?? warning}
      />
      {choices.map((choice) => (
        <Button
          key={choice.label}
          label={choice.label}
          look={choice.look}
          pending={isPending && variables.label === choice.label}
          disabled={isPending && variables.label !== choice.label}
          onPress={() => choose(choice)}
        />
      ))}
      <Button look="quiet" label={keep} disabled={isPending} onPress={close} />
    </>
  );
  return (
    <Sheet title={title} intro={intro} footer={footer}>
      {children}
    </Sheet>
  );
}

export function confirm(props: Props): void {
  openSheet(<Confirmation {...props} />);
}

export function confirmDiscard(discard: () => void): void {
  confirm({
    title: t("common.discardTitle"),
    keep: t("common.keepEditing"),
    choices: [{ label: t("common.discard"), look: "danger", run: discard }],
  });
}
