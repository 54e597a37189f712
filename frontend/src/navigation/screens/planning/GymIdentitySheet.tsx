import {
  api,
  settingsChange,
  t,
  type FactsOf,
  type GymSettings,
} from "@gym/contract";
import { getCalendars } from "expo-localization";
import type { ReactElement } from "react";
import { Button } from "../../../components/Button";
import { Field } from "../../../components/Field";
import { FormSheet } from "../../../components/FormSheet";
import { useCloseSheet } from "../../../context/sheets";
import { useFacts } from "../../../hooks/useFacts";
import { useForm } from "../../../hooks/useForm";
import { useSettings } from "../settings/useSaveSettings";
import { sayConsequences } from "./consequences";
import { TimeZoneField } from "./TimeZoneField";

function sayRezoning({
  rezoning,
}: FactsOf<typeof api.changeSettings>): string[] {
  const { moved = 0, kept = [] } = rezoning ?? {};
  const [gymClass] = kept;
  return [
    moved > 0 ? t("planning.gym.zoneMoves", { count: moved }) : "",
    gymClass
      ? t("planning.gym.zoneKeeps", { count: kept.length, gymClass })
      : "",
  ];
}

/** The gym's name and zone. A new gym starts from this device's zone, and confirms it. */
export function GymIdentitySheet(props: {
  settings: GymSettings;
}): ReactElement {
  const close = useCloseSheet();
  const settings = useSettings(props.settings);
  const deviceZone = getCalendars()[0].timeZone ?? settings.timeZone;
  const { confirmed } = props.settings;
  const form = useForm({
    initial: {
      name: settings.name,
      timeZone: confirmed ? settings.timeZone : deviceZone,
    },
    schema: settingsChange,
    submit: async (input, send, { changes, shown }): Promise<string> => {
      const timeZone = setsZone ? input.timeZone : undefined;
      await send(api.changeSettings, {
        body: { name: changes.name, timeZone },
        shown: { name: shown.name, ...(setsZone && facts.data) },
      });
      close();
      return t("settings.saved");
    },
  });
  const { timeZone } = form.values;
  const setsZone: boolean = !confirmed || timeZone !== settings.timeZone;
  const facts = useFacts(
    api.changeSettings,
    { body: { timeZone } },
    { enabled: setsZone },
  );
  const words = confirmed
    ? { title: t("planning.gym.title"), action: t("common.save") }
    : {
        title: t("planning.setUp.title"),
        intro: t("planning.gym.intro"),
        action: t("planning.gym.confirm"),
        cancel: t("common.later"),
      };
  return (
    <FormSheet
      form={form}
      {...words}
      blocked={setsZone && !facts.ready}
      warning={setsZone ? sayConsequences(facts, sayRezoning) : undefined}
    >
      <Field
        label={t("planning.gym.name")}
        selectTextOnFocus={!confirmed}
        {...form.field("name")}
      />
      <TimeZoneField {...form.field("timeZone")} />
      {timeZone !== deviceZone && (
        <Button
          compact
          look="outline"
          label={t("planning.gym.useZone", { zone: deviceZone })}
          onPress={() => form.set({ timeZone: deviceZone })}
        />
      )}
    </FormSheet>
  );
}
