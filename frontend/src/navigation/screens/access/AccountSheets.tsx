// The forms that change someone's account.
import {
  api,
  t,
  worksAtGym,
  type BodyOf,
  type FactsOf,
  type Member,
} from "@gym/contract";
import type { ReactElement } from "react";
import { FormSheet } from "../../../components/FormSheet";
import { Loaded } from "../../../components/States";
import { openSheet, useCloseSheet } from "../../../context/sheets";
import { useFacts } from "../../../hooks/useFacts";
import { useForm, type Form } from "../../../hooks/useForm";
import { useMe } from "../../../hooks/useMe";
import { useServer } from "../../../hooks/useServer";
import { requireRecentPassword } from "./AskPasswordSheet";
import { CommitmentRows } from "./CommitmentRows";
import { HandoverSheet } from "./HandoverSheet";
import {
  EmailField,
  InstructorField,
  NameField,
  NoteField,
  orNull,
  PhoneField,
  RoleField,
} from "./PersonFields";

type Props = { member: Member };
type TextField = Exclude<keyof BodyOf<typeof api.changeMember>, "role">;

/** The member as they are now, for a sheet that was opened with `atFirst`. */
function useCurrent(atFirst: Member): Member {
  return useServer(api.member, { params: { id: atFirst.id } }).data ?? atFirst;
}

/** A form over some of a member's text. It sends only the fields that were changed. */
function useEditForm<F extends TextField>(
  atFirst: Member,
  fields: F[],
): Form<Record<F, string>> {
  const close = useCloseSheet();
  const member = useCurrent(atFirst);
  const forEachField = <T,>(value: (field: F) => T): Record<F, T> =>
    Object.fromEntries(fields.map((field) => [field, value(field)])) as Record<
      F,
      T
    >;
  return useForm({
    initial: forEachField((field) => member[field] ?? ""),
    schema: api.changeMember.body,
    toInput: (values) =>
      forEachField((field) =>
        field === "fullName" ? values[field] : orNull(values[field]),
      ),
    submit: async (_, send, { changes, shown }) => {
      if ("email" in changes) await requireRecentPassword();
      await send(api.changeMember, {
        params: { id: member.id },
        body: changes,
        shown,
      });
      close();
      return t("access.detailsSaved");
    },
  });
}

export function DetailsSheet({ member }: Props): ReactElement {
  const form = useEditForm(member, ["fullName", "email"]);
  const self = useMe().id === member.id;
  const losesSignIn =
    member.access !== "no_sign_in" &&
    !worksAtGym(member.role) &&
    orNull(form.values.email) === null;
  return (
    <FormSheet
      form={form}
      title={t("access.nameAndEmail")}
      action={t("common.save")}
      warning={losesSignIn ? t("access.losesSignIn") : undefined}
    >
      <NameField {...form.field("fullName")} />
      <EmailField
        hint={t(self ? "access.ownEmailHint" : "access.emailHint")}
        {...form.field("email")}
      />
    </FormSheet>
  );
}

export function ContactSheet({ member }: Props): ReactElement {
  const form = useEditForm(member, ["phone", "note"]);
  return (
    <FormSheet
      form={form}
      title={t("access.phoneAndNote")}
      action={t("common.save")}
    >
      <PhoneField {...form.field("phone")} />
      <NoteField {...form.field("note")} />
    </FormSheet>
  );
}

export function InstructorSheet({ member }: Props): ReactElement {
  const form = useEditForm(member, ["instructorName"]);
  return (
    <FormSheet
      form={form}
      title={t("access.ownClasses")}
      action={t("common.save")}
    >
      <InstructorField {...form.field("instructorName")} />
    </FormSheet>
  );
}

export function GiveAccessSheet({ member }: Props): ReactElement {
  const close = useCloseSheet();
  const form = useForm({
    initial: { email: useCurrent(member).email ?? "" },
    schema: api.giveAccess.body,
    submit: async (body, send) => {
      const params = { id: member.id };
      const credentials = await send(api.giveAccess, { params, body });
      close();
      openSheet(<HandoverSheet {...credentials} />);
    },
  });
  return (
    <FormSheet
      form={form}
      title={t("access.giveTitle", { name: member.fullName })}
      action={t("access.giveAndShow")}
    >
      <EmailField
        autoFocus
        hint={t("access.emailHint")}
        onSubmitEditing={form.submit}
        {...form.field("email")}
      />
    </FormSheet>
  );
}

export function RoleSheet({ member }: Props): ReactElement {
  const close = useCloseSheet();
  const self = useMe().id === member.id;
  const current = useCurrent(member).role;
  const form = useForm({
    initial: { role: current },
    schema: api.changeMember.body,
    submit: async (_, send): Promise<string> => {
      await requireRecentPassword();
      await facts.confirm(send);
      close();
      return t("access.roleChanged");
    },
  });
  const { role } = form.values;
  const changed = role !== current;
  const facts = useFacts(
    api.changeMember,
    { params: { id: member.id }, body: { role } },
    { enabled: changed },
  );
  const consequences = ({ givesUp }: FactsOf<typeof api.changeMember>) =>
    givesUp && !worksAtGym(current) && <CommitmentRows {...givesUp} />;
  const warning = !worksAtGym(current)
    ? t("access.joinsWarning")
    : self
      ? t("access.ownRoleWarning")
      : undefined;
  return (
    <FormSheet
      form={form}
      title={
        self
          ? t("access.ownRoleTitle")
          : t("access.roleTitle", { name: member.fullName })
      }
      action={t("access.changeRole")}
      blocked={!changed || !facts.ready}
      warning={changed ? (facts.warning ?? warning) : undefined}
    >
      <RoleField {...form.field("role")} />
      {changed && <Loaded query={facts}>{consequences}</Loaded>}
    </FormSheet>
  );
}
