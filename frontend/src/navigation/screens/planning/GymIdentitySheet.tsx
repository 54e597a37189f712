import { settingsChange } from "@gym/contract";
import { getCalendars } from "expo-localization";
import { type ReactElement } from "react";
import { Button } from "../../../components/Button";
import { Callout } from "../../../components/Callout";
import { Field, VERBATIM } from "../../../components/Field";
import { FormSheet } from "../../../components/FormSheet";
import { useForm } from "../../../hooks/useForm";
import { type Props } from "../settings/SettingsSheets";
import { useSave } from "../settings/useSaveSettings";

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
