import {
  api,
  renewedEndDate,
  sayCount,
  sayDay,
  sessionsLeft,
  type Member,
  type Membership,
  type PlanMonths,
} from "@gym/contract";
import type { ReactElement } from "react";
import { call } from "../../../api/call";
import { DayField } from "../../../components/DayPickers";
import { Field } from "../../../components/Field";
import { FormSheet } from "../../../components/FormSheet";
import { Pills } from "../../../components/Pills";
import { Row, RowGroup } from "../../../components/Rows";
import { Loaded } from "../../../components/States";
import { useCloseSheet } from "../../../context/sheets";
import { useForm } from "../../../hooks/useForm";
import { useGymClock } from "../../../hooks/useGymClock";
import { useServer } from "../../../hooks/useServer";
import { firstName } from "../../../utils/phrases";
import { PLAN_OPTIONS } from "./phrases";

/** What a renewal will do, before it is confirmed. */
export function RenewalResult({
  membership,
  months,
}: {
  membership: Membership | null;
  months: PlanMonths;
}): ReactElement {
  const { today } = useGymClock();
  const left = sessionsLeft(membership);
  return (
    <Loaded query={useServer(api.settings, {})}>
      {({ planSessions }) => (
        <RowGroup>
          <Row
            label="New end date"
            detail={
              membership && membership.endDate >= today
                ? `Now ${sayDay(membership.endDate, "full")}`
                : "Counted from today"
            }
            value={sayDay(
              renewedEndDate(membership?.endDate, months, today),
              "full",
            )}
          />
          <Row
            label="Sessions left"
            detail={`${left} now, plus ${planSessions[months]}`}
            value={String(left + planSessions[months])}
          />
        </RowGroup>
      )}
    </Loaded>
  );
}

export function RenewSheet({ member }: { member: Member }): ReactElement {
  const close = useCloseSheet();
  const form = useForm({
    initial: { months: 3 as PlanMonths },
    schema: api.renew.body,
    submit: (body) =>
      call(api.renew, { params: { id: member.id }, body })
        .then(close)
        .then(() => "Membership renewed"),
  });
  return (
    <FormSheet
      form={{ ...form, dirty: false }}
      title={`Renew ${firstName(member.fullName)}`}
      action={`Renew ${form.values.months} months`}
    >
      <Pills label="Plan" options={PLAN_OPTIONS} {...form.field("months")} />
      <RenewalResult
        membership={member.membership}
        months={form.values.months}
      />
    </FormSheet>
  );
}

export function SessionsSheet({
  membership,
}: {
  membership: Membership;
}): ReactElement {
  const close = useCloseSheet();
  const form = useForm({
    initial: { sign: 1, count: "", reason: "" },
    schema: api.adjustSessions.body,
    toInput: ({ sign, count, reason }) => ({
      count: sign * Number(count),
      reason,
    }),
    submit: (body) =>
      call(api.adjustSessions, { params: { id: membership.memberId }, body })
        .then(close)
        .then(() => "Sessions changed"),
  });
  return (
    <FormSheet
      form={form}
      title="Add or take sessions"
      intro={`${sayCount(sessionsLeft(membership), "session")} left now.`}
      action={form.values.sign > 0 ? "Add sessions" : "Take sessions"}
    >
      <Pills
        label="Change"
        options={[
          [1, "Add"],
          [-1, "Take"],
        ]}
        {...form.field("sign")}
      />
      <Field label="How many" inputMode="numeric" {...form.field("count")} />
      <Field
        label="Reason"
        hint="Kept in the member's history."
        {...form.field("reason")}
      />
    </FormSheet>
  );
}

export function EndDateSheet({
  membership,
}: {
  membership: Membership;
}): ReactElement {
  const close = useCloseSheet();
  const form = useForm({
    initial: { endDate: membership.endDate },
    schema: api.changeMembership.body,
    submit: (body) =>
      call(api.changeMembership, { params: { id: membership.memberId }, body })
        .then(close)
        .then(() => "End date saved"),
  });
  return (
    <FormSheet
      form={form}
      title="Correct the end date"
      intro="Sessions and existing bookings stay as they are."
      action="Save"
    >
      <DayField
        label="Last day"
        earliest={membership.startDate}
        {...form.field("endDate")}
      />
    </FormSheet>
  );
}
