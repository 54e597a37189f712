import {
  api,
  newMember,
  plusMonths,
  t,
  worksAtGym,
  type Plan,
  type PlanMonths,
  type Role,
} from "@gym/contract";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Button } from "../../../components/Button";
import { DayField } from "../../../components/DayPickers";
import { Field, VERBATIM } from "../../../components/Field";
import { FormSheet } from "../../../components/FormSheet";
import { Pills } from "../../../components/Pills";
import { openSheet, useCloseSheet } from "../../../context/sheets";
import { typedNumber, useForm, type Form } from "../../../hooks/useForm";
import { useGymClock } from "../../../hooks/useGymClock";
import { monthOptions } from "../membership/phrases";
import { PlanField, usePlans } from "../membership/PlanField";
import { requireRecentPassword } from "./AskPasswordSheet";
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

const BLANK = {
  fullName: "",
  email: "",
  phone: "",
  note: "",
  instructorName: "",
  temporaryPassword: "",
  role: "member" as Role,
  planId: "",
  months: 3 as PlanMonths,
  startDate: "",
  /** These two are null until staff set them, and meanwhile follow the plan, the months and the start. */
  endDate: null as string | null,
  sessionsTotal: null as string | null,
};
type Values = typeof BLANK;

function termOf(values: Values, plans: Plan[]) {
  const { months, startDate, endDate, sessionsTotal } = values;
  const plan = plans.find(({ id }) => id === values.planId) ?? plans[0];
  return {
    plan,
    endDate: endDate ?? plusMonths(startDate, months),
    sessionsTotal: sessionsTotal ?? String(plan?.sessions?.[months] ?? 0),
  };
}

function toNewMember(values: Values, plans: Plan[]): unknown {
  const { plan, endDate, sessionsTotal } = termOf(values, plans);
  const email = orNull(values.email);
  return {
    ...values,
    email,
    temporaryPassword: (email && values.temporaryPassword) || undefined,
    ...(!worksAtGym(values.role) && {
      instructorName: null,
      membership: {
        planId: plan?.id,
        startDate: values.startDate,
        endDate,
        // An emptied field is an error here, though the server would take it as none.
        sessionsTotal: typedNumber(sessionsTotal) ?? NaN,
      },
    }),
  };
}

function MembershipFields({ form }: { form: Form<Values> }): ReactElement {
  const { plan, endDate, sessionsTotal } = termOf(form.values, usePlans());
  return (
    <>
      <PlanField
        value={plan?.id ?? ""}
        error={form.field("planId").error}
        onChange={({ id }) => form.set({ planId: id, sessionsTotal: null })}
      />
      <Pills
        label={t("newMember.membership")}
        options={monthOptions()}
        value={form.values.months}
        onChange={(months) =>
          form.set({ months, endDate: null, sessionsTotal: null })
        }
      />
      {plan?.sessions && (
        <Field
          label={t("newMember.sessions")}
          inputMode="numeric"
          {...form.field("sessionsTotal")}
          value={sessionsTotal}
        />
      )}
      <DayField label={t("newMember.starts")} {...form.field("startDate")} />
      <DayField
        label={t("newMember.ends")}
        earliest={form.values.startDate}
        {...form.field("endDate")}
        value={endDate}
      />
    </>
  );
}

/** A name is all that must be typed. With an address too, the person gets a sign-in. */
export function NewMemberSheet(): ReactElement {
  const navigation = useNavigation();
  const close = useCloseSheet();
  const plans = usePlans();
  const form = useForm({
    initial: { ...BLANK, startDate: useGymClock().today },
    schema: newMember,
    toInput: (values) => toNewMember(values, plans),
    submit: async (body, send) => {
      // Otherwise anyone at an unattended desk could make themselves an account.
      if (worksAtGym(body.role)) await requireRecentPassword();
      const credentials = await send(api.createMember, { body });
      close();
      if (!body.email) return t("newMember.added", { name: body.fullName });
      return openSheet(<HandoverSheet {...credentials} />);
    },
  });
  const { role } = form.values;
  const isMember = !worksAtGym(role);
  const signsIn = !isMember || orNull(form.values.email) !== null;
  const holderId = form.refusal?.refusal.memberId;
  const openHolder = (id: string): void => {
    close();
    navigation.navigate("MemberPage", { id });
  };
  return (
    <FormSheet
      form={form}
      title={t(`newMember.title.${role}`)}
      action={t(signsIn ? "newMember.create" : "newMember.createWithout")}
      blocked={isMember && plans.length === 0}
    >
      <NameField autoFocus {...form.field("fullName")} />
      <EmailField
        hint={t(isMember ? "access.emailOptional" : "access.emailHint")}
        onSubmitEditing={form.submit}
        {...form.field("email")}
      />
      {!!holderId && (
        <Button
          compact
          look="outline"
          label={t("newMember.openHolder")}
          onPress={() => openHolder(holderId)}
        />
      )}
      <PhoneField {...form.field("phone")} />
      <RoleField {...form.field("role")} />
      {isMember ? (
        <MembershipFields form={form} />
      ) : (
        <InstructorField {...form.field("instructorName")} />
      )}
      <NoteField {...form.field("note")} />
      {signsIn && (
        <Field
          label={t("access.temporaryPassword")}
          {...VERBATIM}
          autoComplete="off"
          placeholder={t("newMember.passwordPlaceholder")}
          hint={t("newMember.passwordHint")}
          {...form.field("temporaryPassword")}
        />
      )}
    </FormSheet>
  );
}
