import {
  api,
  MIN_PASSWORD_LENGTH,
  passwordLengthProblem,
  problem,
  say,
  t,
} from "@gym/contract";
import type { ReactElement } from "react";
import { z } from "zod";
import { PasswordField } from "../../../components/Field";
import { FormSheet } from "../../../components/FormSheet";
import { updateMember } from "../../../context/account";
import { useCloseSheet } from "../../../context/sheets";
import { useForm, type Form } from "../../../hooks/useForm";
import { useMe } from "../../../hooks/useMe";

type Values = { currentPassword: string; newPassword: string };

export function usePasswordForm(onDone?: () => void): Form<Values> {
  const { role, temporaryUntil } = useMe();
  const schema = z.object({
    currentPassword: temporaryUntil
      ? z.undefined()
      : z.string(problem("password.enterCurrent")),
    newPassword: z.string().superRefine((password, check) => {
      const lengthProblem = passwordLengthProblem(password, role);
      if (lengthProblem) check.addIssue(say(lengthProblem));
    }),
  });
  return useForm({
    initial: { currentPassword: "", newPassword: "" },
    schema,
    toInput: (values) => ({
      ...values,
      currentPassword: values.currentPassword || undefined,
    }),
    submit: async (body, send) => {
      updateMember(await send(api.changePassword, { body }));
      onDone?.();
      return t(temporaryUntil ? "password.saved" : "password.changed");
    },
  });
}

/** Someone on a temporary password has just given it, so they are not asked for it again. */
export function PasswordFields({ form }: { form: Form<Values> }): ReactElement {
  const { role, temporaryUntil } = useMe();
  const min = MIN_PASSWORD_LENGTH[role];
  return (
    <>
      {!temporaryUntil && (
        <PasswordField
          label={t("password.current")}
          autoComplete="current-password"
          {...form.field("currentPassword")}
        />
      )}
      <PasswordField
        label={t("password.new")}
        hint={t("password.hint", { min })}
        autoComplete="new-password"
        passwordRules={`minlength: ${min};`}
        returnKeyType="done"
        onSubmitEditing={form.submit}
        {...form.field("newPassword")}
      />
    </>
  );
}

type Props = { onSaved?: () => void };

export function PasswordSheet({ onSaved }: Props): ReactElement {
  const { temporaryUntil, email } = useMe();
  const close = useCloseSheet();
  const form = usePasswordForm(() => {
    close();
    onSaved?.();
  });
  const words = temporaryUntil
    ? {
        title: t("password.choose"),
        intro: t("password.chooseIntro", {
          day: temporaryUntil.localDate,
          email: email ?? "",
        }),
        cancel: t("common.later"),
      }
    : { title: t("password.change"), intro: t("password.changeIntro") };
  return (
    <FormSheet form={form} action={t("password.save")} {...words}>
      <PasswordFields form={form} />
    </FormSheet>
  );
}
