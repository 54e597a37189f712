import {
  api,
  newMember,
  plusMonths,
  type GymSettings,
  type PlanMonths,
  type Role,
} from "@gym/contract";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { call } from "../../../api/call";
import { Button } from "../../../components/Button";
import { DayField } from "../../../components/DayPickers";
import { Field, VERBATIM } from "../../../components/Field";
import { FormSheet } from "../../../components/FormSheet";
import { Pills } from "../../../components/Pills";
import { openSheet, useCloseSheet } from "../../../context/sheets";
import { typedNumber, useForm } from "../../../hooks/useForm";
import { useGymClock } from "../../../hooks/useGymClock";
import { PLAN_OPTIONS } from "../membership/phrases";
import { HandoverSheet } from "./HandoverSheet";
import { EMAIL_FIELD, NAME_FIELD } from "./personFields";

const ROLES = [
  ["member", "Member"],
  ["staff", "Staff"],
] as const;

/** A name and an address are all that must be typed. */
export function NewMemberSheet({
  settings,
}: {
  settings: GymSettings;
}): ReactElement {
  const navigation = useNavigation();
  const close = useCloseSheet();
  const { today } = useGymClock();
  const termOf = (plan: PlanMonths, startDate: string) => ({
    plan,
    startDate,
    endDate: plusMonths(startDate, plan),
    sessionsTotal: String(settings.planSessions[plan]),
  });
  const form = useForm({
    initial: {
      fullName: "",
      email: "",
      temporaryPassword: "",
      role: "member" as Role,
      ...termOf(3, today),
    },
    schema: newMember,
    toInput: ({ startDate, endDate, sessionsTotal, ...person }) => ({
      ...person,
      temporaryPassword: person.temporaryPassword || undefined,
      membership:
        person.role === "member"
          ? { startDate, endDate, sessionsTotal: typedNumber(sessionsTotal) }
          : undefined,
    }),
    submit: async (body) => {
      const credentials = await call(api.createMember, { body });
      close();
      openSheet(<HandoverSheet {...credentials} />);
    },
  });
  const { role, plan, startDate } = form.values;
  const holderId = form.refusal?.refusal.memberId;
  const openHolder = (id: string): void => {
    close();
    navigation.navigate("MemberPage", { id });
  };
  return (
    <FormSheet
      form={form}
      title={role === "staff" ? "New staff account" : "New member"}
      action="Create and show password"
    >
      <Field {...NAME_FIELD} autoFocus {...form.field("fullName")} />
      <Field
        {...EMAIL_FIELD}
        onSubmitEditing={form.submit}
        {...form.field("email")}
      />
      {!!holderId && (
        <Button
          compact
          look="outline"
          label="Open that member"
          onPress={() => openHolder(holderId)}
        />
      )}
      <Pills label="Role" options={ROLES} {...form.field("role")} />
      {role === "member" && (
        <>
          <Pills
            label="Membership"
            options={PLAN_OPTIONS}
            value={plan}
            onChange={(months) => form.set(termOf(months, startDate))}
          />
          <Field
            label="Sessions"
            inputMode="numeric"
            {...form.field("sessionsTotal")}
          />
          <DayField
            label="Starts"
            value={startDate}
            onChange={(day) =>
              form.set({ startDate: day, endDate: plusMonths(day, plan) })
            }
          />
          <DayField
            label="Ends"
            earliest={startDate}
            {...form.field("endDate")}
          />
        </>
      )}
      <Field
        label="Temporary password"
        {...VERBATIM}
        autoComplete="off"
        placeholder="Made for you"
        hint="Leave it empty for one that is easy to read aloud."
        {...form.field("temporaryPassword")}
      />
    </FormSheet>
  );
}
