import { LANGUAGES, settingsChange, t, type GymSettings } from "@gym/contract";
import type { ReactElement } from "react";
import { Field } from "../../../components/Field";
import { FormSheet } from "../../../components/FormSheet";
import { Pills } from "../../../components/Pills";
import { typedNumber, useForm } from "../../../hooks/useForm";
import { LANGUAGE_NAMES } from "./LanguageRow";
import { useSaveSettings, useSettings } from "./useSaveSettings";

type Props = { settings: GymSettings };

export function CancelCutoffSheet({ settings }: Props): ReactElement {
  const form = useForm({
    initial: {
      cancelCutoffMinutes: String(useSettings(settings).cancelCutoffMinutes),
    },
    schema: settingsChange,
    // An empty box must be refused, not read as "leave it as it is".
    toInput: (values) => ({
      cancelCutoffMinutes: typedNumber(values.cancelCutoffMinutes) ?? NaN,
    }),
    submit: useSaveSettings(),
  });
  return (
    <FormSheet
      form={form}
      title={t("settings.cancelCutoff")}
      action={t("common.save")}
    >
      <Field
        label={t("settings.cancelCutoffMinutes")}
        inputMode="numeric"
        hint={t("settings.cancelCutoffHint")}
        {...form.field("cancelCutoffMinutes")}
      />
    </FormSheet>
  );
}

export function GymLanguageSheet({ settings }: Props): ReactElement {
  const { language, clock } = useSettings(settings);
  const form = useForm({
    initial: { language, clock },
    schema: settingsChange,
    submit: useSaveSettings(),
  });
  return (
    <FormSheet
      form={form}
      title={t("settings.languageAndClock")}
      action={t("common.save")}
    >
      <Pills
        label={t("settings.language")}
        options={LANGUAGES.map((each) => [each, LANGUAGE_NAMES[each]] as const)}
        hint={t("settings.languageHint")}
        {...form.field("language")}
      />
      <Pills
        label={t("settings.clock")}
        options={([24, 12] as const).map(
          (each) => [each, t(`settings.clock${each}`)] as const,
        )}
        {...form.field("clock")}
      />
    </FormSheet>
  );
}
