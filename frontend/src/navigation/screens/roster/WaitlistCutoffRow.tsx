import { sayMinutes, settingsChange, t, type GymSettings } from "@gym/contract";
import type { ReactElement } from "react";
import { Field } from "../../../components/Field";
import { FormSheet } from "../../../components/FormSheet";
import { Row } from "../../../components/Rows";
import { openSheet } from "../../../context/sheets";
import { typedNumber, useForm } from "../../../hooks/useForm";
import { useSaveSettings, useSettings } from "../settings/useSaveSettings";

type Props = { settings: GymSettings };

function WaitlistCutoffSheet({ settings }: Props): ReactElement {
  const { waitlistCutoffMinutes } = useSettings(settings);
  const form = useForm({
    initial: { waitlistCutoffMinutes: String(waitlistCutoffMinutes ?? "") },
    schema: settingsChange,
    toInput: (values) => ({
      waitlistCutoffMinutes: typedNumber(values.waitlistCutoffMinutes) ?? null,
    }),
    submit: useSaveSettings(),
  });
  return (
    <FormSheet
      form={form}
      title={t("roster.cutoff")}
      intro={t("roster.cutoffIntro")}
      action={t("common.save")}
    >
      <Field
        label={t("roster.cutoffField")}
        inputMode="numeric"
        hint={t("roster.cutoffHint")}
        {...form.field("waitlistCutoffMinutes")}
      />
    </FormSheet>
  );
}

export function WaitlistCutoffRow({ settings }: Props): ReactElement {
  const minutes = settings.waitlistCutoffMinutes;
  return (
    <Row
      label={t("roster.cutoff")}
      value={minutes ? sayMinutes(minutes) : t("roster.cutoffOff")}
      onPress={() => openSheet(<WaitlistCutoffSheet settings={settings} />)}
    />
  );
}
