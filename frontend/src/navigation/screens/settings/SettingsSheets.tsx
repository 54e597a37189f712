import {
  api,
  PLAN_MONTHS,
  settingsChange,
  type BodyOf,
  type GymSettings,
} from "@gym/contract";
import { getCalendars } from "expo-localization";
import type { ReactElement } from "react";
import { publicCache } from "../../../api/caches";
import { call } from "../../../api/call";
import { Button } from "../../../components/Button";
import { Callout } from "../../../components/Callout";
import { Field, VERBATIM } from "../../../components/Field";
import { FormSheet } from "../../../components/FormSheet";
import { useCloseSheet } from "../../../context/sheets";
import { useForm } from "../../../hooks/useForm";

type Props = { settings: GymSettings };

function useSave(): (
  body: BodyOf<typeof api.changeSettings>,
) => Promise<string> {
  const close = useCloseSheet();
  return async (body) => {
    await call(api.changeSettings, { body });
    void publicCache.invalidateQueries();
    close();
    return "Settings saved";
  };
}

export function GymIdentitySheet({ settings }: Props): ReactElement {
  const deviceZone = getCalendars()[0].timeZone ?? settings.timeZone;
  const { confirmed } = settings;
  const form = useForm({
    initial: confirmed
      ? { name: settings.name, timeZone: settings.timeZone }
      : { name: settings.name, timeZone: deviceZone },
    schema: settingsChange,
    submit: useSave(),
  });
  const { timeZone } = form.values;
  const words = confirmed
    ? { title: "Name and time zone", action: "Save" }
    : {
        title: "Set up your gym",
        intro: "Members see this name, and every class time is in this zone.",
        action: "Confirm",
        cancel: "Later",
      };
  return (
    <FormSheet form={form} {...words}>
      <Field
        label="Gym name"
        selectTextOnFocus={!confirmed}
        {...form.field("name")}
      />
      <Field
        label="Time zone"
        {...VERBATIM}
        hint={
          timeZone === deviceZone
            ? "This device's zone"
            : "For example Europe/Madrid"
        }
        {...form.field("timeZone")}
      />
      {timeZone !== deviceZone && (
        <Button
          compact
          look="outline"
          label={`Use ${deviceZone}`}
          onPress={() => form.set({ timeZone: deviceZone })}
        />
      )}
      <Callout
        tone="news"
        text={
          confirmed &&
          timeZone !== settings.timeZone &&
          "Coming classes keep their clock times: an 18:00 class stays at 18:00, now in the new zone, and reminders follow. Past classes do not change."
        }
      />
    </FormSheet>
  );
}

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
