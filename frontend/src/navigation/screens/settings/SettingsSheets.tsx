import { PLAN_MONTHS, settingsChange, type GymSettings } from "@gym/contract";
import type { ReactElement } from "react";
import { Field } from "../../../components/Field";
import { FormSheet } from "../../../components/FormSheet";
import { useForm } from "../../../hooks/useForm";
import { useSave } from "./useSaveSettings";

export type Props = { settings: GymSettings };

/** An empty box must be refused, not read as "leave it as it is". */
const requiredNumber = (text: string): number =>
  text.trim() === "" ? NaN : Number(text);

export function GymRulesSheet({ settings }: Props): ReactElement {
  const { cancelCutoffMinutes, planSessions } = settings;
  const form = useForm({
    initial: {
      cancelCutoffMinutes: String(cancelCutoffMinutes),
      "3": String(planSessions[3]),
      "6": String(planSessions[6]),
      "12": String(planSessions[12]),
    },
    schema: settingsChange,
    toInput: (values) => ({
      cancelCutoffMinutes: requiredNumber(values.cancelCutoffMinutes),
      planSessions: Object.fromEntries(
        PLAN_MONTHS.map((months) => [months, requiredNumber(values[months])]),
      ),
    }),
    submit: useSave(),
  });
  return (
    <FormSheet form={form} title="Cancelling and plans" action="Save">
      <Field
        label="Cancel cutoff, minutes"
        inputMode="numeric"
        hint="A later cancel gives a make-up in place of a refund."
        {...form.field("cancelCutoffMinutes")}
      />
      {PLAN_MONTHS.map((months) => (
        <Field
          key={months}
          label={`Sessions in ${months} months`}
          inputMode="numeric"
          {...form.field(`${months}`)}
        />
      ))}
    </FormSheet>
  );
}
