import { useMutation } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";
import { openSheet, useCloseSheet } from "../context/sheets";
import { makeChange, type Outcome } from "../hooks/useWrite";
import { Button, type ButtonLook } from "./Button";
import { Callout } from "./Callout";
import { Sheet } from "./Sheet";

export interface Choice {
  label: string;
  look?: ButtonLook;
  run: () => Promise<Outcome> | Outcome;
}

type Props = {
  title: string;
  /** Says what will happen, before it does. */
  intro?: string;
  choices: Choice[];
  keep?: string;
  children?: ReactNode;
};

/** A failure shows here, and the same button tries again. */
export function Confirmation({
  title,
  intro,
  choices,
  keep = "Not now",
  children,
}: Props): ReactElement {
  const close = useCloseSheet();
  const { mutate, isPending, variables, error } = useMutation({
    mutationFn: (choice: Choice) => makeChange(async () => choice.run()),
    onSuccess: close,
  });
  const footer = (
    <>
      <Callout text={error?.message} />
      {choices.map((choice) => (
        <Button
          key={choice.label}
          label={choice.label}
          look={choice.look}
          pending={isPending && variables.label === choice.label}
          disabled={isPending && variables.label !== choice.label}
          onPress={() => mutate(choice)}
        />
      ))}
      <Button look="quiet" label={keep} onPress={close} />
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
    title: "Discard what you entered?",
    keep: "Keep editing",
    choices: [{ label: "Discard", look: "danger", run: discard }],
  });
}
