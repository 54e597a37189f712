import {
  api,
  MIN_PASSWORD_LENGTH,
  passwordLengthProblem,
  say,
  sayDay,
} from "@gym/contract";
import type { ReactElement } from "react";
import { z } from "zod";
import { call } from "../../../api/call";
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
      : z.string("Enter your current password"),
    newPassword: z.string().superRefine((password, check) => {
      const problem = passwordLengthProblem(password, role);
      if (problem) check.addIssue(say(problem));
    }),
  });
  return useForm({
    initial: { currentPassword: "", newPassword: "" },
    schema,
    toInput: (values) => ({
      ...values,
      currentPassword: values.currentPassword || undefined,
    }),
    submit: async (body) => {
      updateMember(await call(api.changePassword, { body }));
      onDone?.();
      return temporaryUntil
        ? "Password saved"
        : "Password changed. Your other devices are signed out";
    },
  });
}

export function NewPasswordField({
  form,
}: {
  form: Form<Values>;
}): ReactElement {
  const least = MIN_PASSWORD_LENGTH[useMe().role];
  return (
    <PasswordField
      label="New password"
      hint={`At least ${least} characters. A few unrelated words work well.`}
      autoComplete="new-password"
      passwordRules={`minlength: ${least};`}
      returnKeyType="done"
      onSubmitEditing={form.submit}
      {...form.field("newPassword")}
    />
  );
}

/** Someone on a temporary password has just typed it, so they are not asked for it again. */
export function PasswordSheet(): ReactElement {
  const { temporaryUntil } = useMe();
  const form = usePasswordForm(useCloseSheet());
  const words = temporaryUntil
    ? {
        title: "Choose your password",
        intro: `Your temporary one works until ${sayDay(temporaryUntil.localDate)}.`,
        cancel: "Later",
      }
    : { title: "Change password", intro: "This signs out your other devices." };
  return (
    <FormSheet form={form} action="Save password" {...words}>
      {!temporaryUntil && (
        <PasswordField
          label="Current password"
          autoComplete="current-password"
          {...form.field("currentPassword")}
        />
      )}
      <NewPasswordField form={form} />
    </FormSheet>
  );
}
