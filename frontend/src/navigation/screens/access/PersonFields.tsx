// The fields of someone else's details, so the device must not offer its owner's.
import { api, ROLES, t, type Role } from "@gym/contract";
import type { ReactElement } from "react";
import { Field, VERBATIM, type FieldProps } from "../../../components/Field";
import { Pills } from "../../../components/Pills";
import type { FieldControl } from "../../../hooks/useForm";
import { useServer } from "../../../hooks/useServer";

type Props = Omit<FieldProps, "label">;

/** An empty field means that there is no value. */
export const orNull = (text: string): string | null => text.trim() || null;

export function NameField(props: Props): ReactElement {
  return (
    <Field
      label={t("access.fullName")}
      autoCapitalize="words"
      autoComplete="off"
      {...props}
    />
  );
}

export function EmailField(props: Props): ReactElement {
  return (
    <Field
      label={t("access.email")}
      {...VERBATIM}
      inputMode="email"
      autoComplete="off"
      {...props}
    />
  );
}

export function PhoneField(props: Props): ReactElement {
  return (
    <Field
      label={t("access.phone")}
      inputMode="tel"
      autoComplete="off"
      {...props}
    />
  );
}

export function NoteField(props: Props): ReactElement {
  return (
    <Field
      label={t("access.note")}
      hint={t("access.noteHint")}
      multiline
      {...props}
    />
  );
}

export function RoleField(props: FieldControl<Role>): ReactElement {
  return (
    <Pills
      label={t("access.role")}
      options={ROLES.map((role) => [role, t(`role.${role}`)] as const)}
      hint={t(`role.${props.value}.can`)}
      {...props}
    />
  );
}

/** Offers the template's instructors, since the name must match theirs. */
export function InstructorField(props: FieldControl<string>): ReactElement {
  const template = useServer(api.template, {}).data?.items ?? [];
  const names = [...new Set(template.map(({ instructor }) => instructor))]
    .filter(Boolean)
    .sort();
  return (
    <>
      <Field
        label={t("access.instructor")}
        hint={t("access.instructorHint")}
        autoCapitalize="words"
        autoComplete="off"
        {...props}
      />
      {names.length > 0 && (
        <Pills
          filter
          label={t("access.instructors")}
          options={names.map((name) => [name, name] as const)}
          value={props.value}
          onChange={props.onChange}
        />
      )}
    </>
  );
}
