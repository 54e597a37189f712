// Asking someone who is signed in for their password again.
import { api, t } from "@gym/contract";
import { useEffect, useEffectEvent, type ReactElement } from "react";
import { call } from "../../../api/call";
import { failureOf } from "../../../api/failure";
import type { Send } from "../../../api/intent";
import type { ButtonLook } from "../../../components/Button";
import { PasswordField } from "../../../components/Field";
import { FormSheet } from "../../../components/FormSheet";
import { openSheet, useCloseSheet } from "../../../context/sheets";
import { useForm } from "../../../hooks/useForm";
import type { Outcome } from "../../../hooks/useWrite";

type Props = {
  title: string;
  intro: string;
  action: string;
  look?: ButtonLook;
  run: (body: { password: string }, send: Send) => Promise<Outcome>;
  /** Runs once the sheet has gone, with or without a password. */
  onClosed?: () => void;
};

export function AskPasswordSheet({
  run,
  onClosed,
  ...words
}: Props): ReactElement {
  const close = useCloseSheet();
  const form = useForm({
    initial: { password: "" },
    schema: api.beginSecondFactor.body,
    submit: (body, send) =>
      run(body, send).then((outcome) => (close(), outcome)),
  });
  const closed = useEffectEvent(() => onClosed?.());
  useEffect(() => () => closed(), []);
  return (
    // A half-typed password is not worth a question before it is dropped.
    <FormSheet form={{ ...form, dirty: false }} {...words}>
      <PasswordField
        label={t("password.yours")}
        autoFocus
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={form.submit}
        {...form.field("password")}
      />
    </FormSheet>
  );
}

/** Resolves at once if the password was entered in the last ten minutes, or else once it has been. Rejects if the person backs out. */
export async function requireRecentPassword(): Promise<void> {
  try {
    await call(api.confirmPassword, { body: {} });
  } catch (error) {
    if (!failureOf(error).is("PASSWORD_NEEDED")) throw error;
    await new Promise<void>((resolve, reject) =>
      openSheet(
        <AskPasswordSheet
          title={t("password.confirmTitle")}
          intro={t("password.confirmIntro")}
          action={t("access.continue")}
          run={(body) =>
            call(api.confirmPassword, { body }).then(() => resolve())
          }
          onClosed={() => reject(error)}
        />,
      ),
    );
  }
}
