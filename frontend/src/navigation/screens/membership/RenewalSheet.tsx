import { api, renewedEndDate, sayDay, type PlanMonths } from "@gym/contract";
import type { ReactElement } from "react";
import { call } from "../../../api/call";
import { FormSheet } from "../../../components/FormSheet";
import { Pills } from "../../../components/Pills";
import { useCloseSheet } from "../../../context/sheets";
import { useForm } from "../../../hooks/useForm";
import { useGymClock } from "../../../hooks/useGymClock";
import { useMe } from "../../../hooks/useMe";
import { PLAN_OPTIONS } from "./phrases";

export const PAYMENT_NOTE = "Payment happens at the gym, not in the app.";

export const LATEST_RENEWAL = { query: { limit: 1 } };

export function RenewalSheet(): ReactElement {
  const close = useCloseSheet();
  const { membership } = useMe();
  const { today } = useGymClock();
  const form = useForm({
    initial: { months: 3 as PlanMonths },
    schema: api.askRenewal.body,
    submit: (body) =>
      call(api.askRenewal, { body })
        .then(close)
        .then(() => "Renewal requested"),
  });
  const endDate = renewedEndDate(
    membership?.endDate,
    form.values.months,
    today,
  );
  return (
    <FormSheet
      form={{ ...form, dirty: false }}
      title="Ask for a renewal"
      intro={PAYMENT_NOTE}
      action="Send request"
    >
      <Pills
        label="How long"
        options={PLAN_OPTIONS}
        hint={`Approved today, it would run until ${sayDay(endDate, "full")}.`}
        {...form.field("months")}
      />
    </FormSheet>
  );
}
