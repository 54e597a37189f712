import { api, renewedEndDate, t, type PlanMonths } from "@gym/contract";
import type { ReactElement } from "react";
import { Button } from "../../../components/Button";
import { Callout } from "../../../components/Callout";
import { Confirmation } from "../../../components/Confirmation";
import { FormSheet } from "../../../components/FormSheet";
import { Pills } from "../../../components/Pills";
import { openSheet, useCloseSheet } from "../../../context/sheets";
import { useForm } from "../../../hooks/useForm";
import { useGymClock } from "../../../hooks/useGymClock";
import { useMe } from "../../../hooks/useMe";
import { useServer } from "../../../hooks/useServer";
import { monthOptions } from "./phrases";

export const LATEST_RENEWAL = { query: { limit: 1 } };

/** A member asks for a renewal. With one already pending, it says so instead. */
export function RenewalSheet(): ReactElement {
  const close = useCloseSheet();
  const { membership } = useMe();
  const { today } = useGymClock();
  const pending = useServer(api.balance, {}).data?.pendingRenewal;
  const form = useForm({
    initial: { months: 3 as PlanMonths },
    schema: api.askRenewal.body,
    submit: async (body, send) => {
      await send(api.askRenewal, { body });
      close();
      return t("renewal.requested");
    },
  });
  if (pending && !form.submitting)
    return (
      <Confirmation
        title={t("renewal.requested")}
        intro={t("renewal.waiting", { months: pending.months })}
        choices={[]}
        keep={t("common.close")}
      />
    );
  const day = renewedEndDate(membership?.endDate, form.values.months, today);
  return (
    <FormSheet
      form={{ ...form, dirty: false }}
      title={t("renewal.ask")}
      intro={t("renewal.paymentNote")}
      action={t("renewal.send")}
    >
      <Pills
        label={t("renewal.howLong")}
        options={monthOptions()}
        hint={t("renewal.wouldRun", { day })}
        {...form.field("months")}
      />
      <Callout
        tone="news"
        text={
          membership?.status === "suspended" && t("renewal.youStaySuspended")
        }
      />
    </FormSheet>
  );
}

export function AskForRenewalButton({
  compact,
}: {
  compact?: boolean;
}): ReactElement {
  return (
    <Button
      needsServer
      compact={compact}
      look="outline"
      label={t("renewal.ask")}
      onPress={() => openSheet(<RenewalSheet />)}
    />
  );
}
