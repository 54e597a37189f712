import { api, settingsChange, t, type GymSettings } from "@gym/contract";
import type { ReactElement } from "react";
import { FormSheet } from "../../../components/FormSheet";
import { Pills } from "../../../components/Pills";
import { Row } from "../../../components/Rows";
import { openSheet } from "../../../context/sheets";
import { useForm } from "../../../hooks/useForm";
import { useServer } from "../../../hooks/useServer";
import { useSaveSettings } from "../settings/useSaveSettings";

const WEEKS_OFFERED = [null, 1, 2, 3, 4, 6, 8];

const sayWeeksAhead = (count: number | null): string =>
  count ? t("planning.auto.weeks", { count }) : t("planning.auto.off");

export function AutoPublishSheet(): ReactElement {
  const weeksAhead = useServer(api.settings, {}).data?.weeksAhead ?? null;
  const form = useForm({
    initial: { weeksAhead },
    schema: settingsChange,
    submit: useSaveSettings(),
  });
  return (
    <FormSheet
      form={form}
      title={t("planning.auto.title")}
      intro={t("planning.auto.intro", { time: "08:00" })}
      action={t("common.save")}
      blocked={!form.dirty}
    >
      <Pills
        label={t("planning.auto.ahead")}
        hint={t(
          form.values.weeksAhead
            ? "planning.auto.onHint"
            : "planning.auto.offHint",
        )}
        options={[...new Set([...WEEKS_OFFERED, weeksAhead])].map(
          (count) => [count, sayWeeksAhead(count)] as const,
        )}
        {...form.field("weeksAhead")}
      />
    </FormSheet>
  );
}

export function AutoPublishRow({
  settings,
}: {
  settings: GymSettings;
}): ReactElement {
  return (
    <Row
      label={t("planning.auto.title")}
      value={sayWeeksAhead(settings.weeksAhead)}
      onPress={() => openSheet(<AutoPublishSheet />)}
    />
  );
}
