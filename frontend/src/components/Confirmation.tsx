import { t } from "@gym/contract";
import type { ReactElement, ReactNode } from "react";
import type { Send } from "../api/intent";
import { openSheet, useCloseSheet } from "../context/sheets";
import { useSheetWrite } from "../hooks/useSheetWrite";
import type { Outcome } from "../hooks/useWrite";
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
  const { run, pendingWith, failure } = useSheetWrite(
    async (choice: Choice, send) => choice.run(send),
  );
  const footer = (
    <>
      <Callout
        tone={failure ? "danger" : "news"}
        text={failure?.message ?? warning}
      />
      {choices.map((choice) => (
        <Button
          key={choice.label}
          label={choice.label}
          look={choice.look}
          pending={pendingWith?.label === choice.label}
          disabled={pendingWith && pendingWith.label !== choice.label}
          onPress={() => run(choice)}
        />
      ))}
      <Button
        look="quiet"
        label={keep}
        disabled={!!pendingWith}
        onPress={close}
      />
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
