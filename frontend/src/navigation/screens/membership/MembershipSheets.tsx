// Staff's corrections to a membership. Each sheet reads the member itself, so that it follows another desk's changes.
import {
  api,
  MAX_SESSIONS_A_CHANGE,
  sessionsLeft,
  t,
  wholeNumber,
  type Membership,
} from "@gym/contract";
import type { ReactElement } from "react";
import { Callout } from "../../../components/Callout";
import { confirmFacts } from "../../../components/ConfirmFacts";
import { DayField } from "../../../components/DayPickers";
import { Field } from "../../../components/Field";
import { FormSheet } from "../../../components/FormSheet";
import { Pills } from "../../../components/Pills";
import { useCloseSheet } from "../../../context/sheets";
import { useFacts } from "../../../hooks/useFacts";
import { typedNumber, useForm } from "../../../hooks/useForm";
import { useServer } from "../../../hooks/useServer";
import { awaitingFacts } from "./awaitingFacts";
import { LostPlacesList } from "./LostPlacesList";
import { sayPlanTerms } from "./phrases";
import { PlanField, usePlans } from "./PlanField";

type Props = { membership: Membership };

function useLatest(membership: Membership): Membership {
  const params = { id: membership.memberId };
  return useServer(api.member, { params }).data?.membership ?? membership;
}

/** Add or Take gives the sign, so a typed minus is refused. */
const typedChange = api.adjustSessions.body.extend({
  count: wholeNumber(1, MAX_SESSIONS_A_CHANGE),
});

export function SessionsSheet({ membership }: Props): ReactElement {
  const close = useCloseSheet();
  const params = { id: membership.memberId };
  const form = useForm({
    initial: { sign: 1, count: "", reason: "" },
    schema: typedChange,
    toInput: ({ count, reason }) => ({ count: typedNumber(count), reason }),
    submit: async ({ reason }, send): Promise<string> => {
      await facts.confirm(send, { params, body: { count, reason } });
      close();
      return t("sessions.changed");
    },
  });
  const { sign } = form.values;
  const typed = typedChange.shape.count.safeParse(
    typedNumber(form.values.count),
  );
  const count: number = sign * (typed.data ?? 0);
  // The reason has no bearing on the facts, so typing it asks for no new preview.
  const facts = useFacts(
    api.adjustSessions,
    { params, body: { count, reason: "preview" } },
    { enabled: typed.success },
  );
  const left = sessionsLeft(useLatest(membership));
  return (
    <FormSheet
      form={form}
      title={t("sessions.addOrTake")}
      intro={t("sessions.leftNow", { count: left })}
      action={t(sign > 0 ? "sessions.addAction" : "sessions.takeAction")}
      {...awaitingFacts(facts, typed.success)}
    >
      <Pills
        label={t("sessions.change")}
        options={[
          [1, t("sessions.add")],
          [-1, t("sessions.take")],
        ]}
        {...form.field("sign")}
      />
      <Field
        label={t("sessions.howMany")}
        inputMode="numeric"
        hint={
          facts.ready && facts.data
            ? t("sessions.leftAfter", {
                count: facts.data.sessionsBefore + count,
              })
            : undefined
        }
        {...form.field("count")}
      />
      <Field
        label={t("sessions.reason")}
        hint={t("sessions.reasonHint")}
        {...form.field("reason")}
      />
    </FormSheet>
  );
}

/** A form over one field of a membership. Saving it unchanged sends nothing. */
function useMembershipEdit<V extends { endDate: string } | { planId: string }>(
  memberId: string,
  initial: V,
  done: string,
) {
  const close = useCloseSheet();
  const form = useForm({
    initial,
    schema: api.changeMembership.body,
    submit: async (_body, send): Promise<string | undefined> => {
      if (!changed) return void close();
      await facts.confirm(send);
      close();
      return done;
    },
  });
  const changed: boolean = form.dirty;
  const facts = useFacts(
    api.changeMembership,
    { params: { id: memberId }, body: form.values },
    { enabled: changed },
  );
  return {
    form,
    facts: facts.ready ? facts.data : undefined,
    sheet: { form, action: t("common.save"), ...awaitingFacts(facts, changed) },
  };
}

export function EndDateSheet({ membership }: Props): ReactElement {
  const { memberId, startDate, endDate } = useLatest(membership);
  const { form, facts, sheet } = useMembershipEdit(
    memberId,
    { endDate },
    t("endDate.saved"),
  );
  const count = facts?.bookedPastEnd ?? 0;
  return (
    <FormSheet {...sheet} title={t("endDate.title")} intro={t("endDate.intro")}>
      <DayField
        label={t("membership.lastDay")}
        earliest={startDate}
        hint={
          form.dirty ? t("membership.endsNow", { day: endDate }) : undefined
        }
        {...form.field("endDate")}
      />
      <Callout
        tone="news"
        text={count > 0 && t("endDate.bookedPast", { count })}
      />
    </FormSheet>
  );
}

export function MemberPlanSheet({ membership }: Props): ReactElement {
  const { memberId, planId } = useLatest(membership);
  const { form, sheet } = useMembershipEdit(
    memberId,
    { planId },
    t("plan.changed"),
  );
  const chosen = usePlans().find(({ id }) => id === form.values.planId);
  return (
    <FormSheet
      {...sheet}
      title={t("plan.change")}
      intro={t("plan.changeIntro")}
    >
      <PlanField
        value={form.values.planId}
        hint={chosen && sayPlanTerms(chosen)}
        onChange={({ id }) => form.set({ planId: id })}
      />
    </FormSheet>
  );
}

export function confirmSuspension({ memberId, status }: Membership): void {
  const suspended = status !== "suspended";
  const act = suspended ? "suspend" : "resume";
  confirmFacts({
    route: api.changeMembership,
    input: { params: { id: memberId }, body: { suspended } },
    title: t(`${act}.title`),
    intro: ({ before }) =>
      t(before.suspended === suspended ? `${act}.already` : `${act}.intro`),
    children: ({ lost }) => suspended && <LostPlacesList lost={lost} />,
    action: t(`${act}.action`),
    look: suspended ? "danger" : "main",
    onDone: () => t(`${act}.done`),
  });
}
