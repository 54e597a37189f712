import {
  api,
  FIRST_PLAN_ID,
  PLAN_MONTHS,
  settingsChange,
  t,
  type GymSettings,
  type Plan,
} from "@gym/contract";
import type { ReactElement } from "react";
import { Button } from "../../../components/Button";
import { confirm } from "../../../components/Confirmation";
import { Field } from "../../../components/Field";
import { FormSheet } from "../../../components/FormSheet";
import { Row, RowGroup, SwitchRow } from "../../../components/Rows";
import { Section } from "../../../components/Section";
import { Loaded } from "../../../components/States";
import { openSheet, useCloseSheet } from "../../../context/sheets";
import { typedNumber, useForm } from "../../../hooks/useForm";
import { useServer } from "../../../hooks/useServer";
import { useSaveSettings, useSettings } from "../settings/useSaveSettings";
import { sayPlanTerms } from "./phrases";
import { usePlans } from "./PlanField";

function confirmDeletion({ id, name }: Plan): void {
  confirm({
    title: t("plan.deleteTitle", { name }),
    intro: t("plan.deleteIntro"),
    choices: [
      {
        label: t("plan.delete"),
        look: "danger",
        run: async (send) => {
          await send(api.deletePlan, { params: { id } });
          return t("plan.deleted");
        },
      },
    ],
  });
}

/** Without an id, it adds a plan. */
function PlanSheet({ id }: { id?: string }): ReactElement {
  const close = useCloseSheet();
  const plan = usePlans().find((each) => each.id === id);
  const form = useForm({
    initial: {
      name: plan?.name ?? "",
      unlimited: plan?.sessions === null,
      "3": String(plan?.sessions?.[3] ?? ""),
      "6": String(plan?.sessions?.[6] ?? ""),
      "12": String(plan?.sessions?.[12] ?? ""),
      perWeek: String(plan?.perWeek ?? ""),
    },
    schema: api.addPlan.body,
    toInput: (values) => ({
      name: values.name.trim(),
      sessions: values.unlimited
        ? null
        : Object.fromEntries(
            PLAN_MONTHS.map((months) => [months, typedNumber(values[months])]),
          ),
      perWeek: typedNumber(values.perWeek) ?? null,
    }),
    submit: async (body, send, { changes, shown }) => {
      if (id)
        await send(api.changePlan, { params: { id }, body: changes, shown });
      else await send(api.addPlan, { body });
      close();
      return t("plan.saved");
    },
  });
  const isDefault = id === FIRST_PLAN_ID;
  return (
    <FormSheet
      form={form}
      title={t(id ? "plan.edit" : "plan.add")}
      intro={id && t("plan.editIntro")}
      action={t("common.save")}
      extra={
        plan &&
        !isDefault && (
          <Button
            compact
            look="caution"
            label={t("plan.delete")}
            disabled={form.submitting}
            onPress={() => {
              close();
              confirmDeletion(plan);
            }}
          />
        )
      }
    >
      <Field label={t("plan.name")} autoFocus={!id} {...form.field("name")} />
      {!isDefault && (
        <RowGroup>
          <SwitchRow
            label={t("membership.unlimited")}
            detail={t("plan.unlimitedHint")}
            {...form.field("unlimited")}
          />
        </RowGroup>
      )}
      {!form.values.unlimited &&
        PLAN_MONTHS.map((months) => (
          <Field
            key={months}
            label={t("plan.sessionsIn", { months })}
            inputMode="numeric"
            {...form.field(`${months}`)}
          />
        ))}
      <Field
        label={t("plan.perWeek")}
        inputMode="numeric"
        placeholder={t("plan.noLimit")}
        hint={t("plan.perWeekHint")}
        {...form.field("perWeek")}
      />
    </FormSheet>
  );
}

export function PlansSection(): ReactElement {
  return (
    <Section label={t("plan.plans")} footnote={t("plan.footnote")}>
      <Loaded query={useServer(api.plans, {})}>
        {({ items }) => (
          <RowGroup>
            {items.map((plan) => (
              <Row
                key={plan.id}
                label={plan.name}
                detail={sayPlanTerms(plan)}
                onPress={() => openSheet(<PlanSheet id={plan.id} />)}
              />
            ))}
            <Row
              label={t("plan.add")}
              onPress={() => openSheet(<PlanSheet />)}
            />
          </RowGroup>
        )}
      </Loaded>
    </Section>
  );
}

type Props = { settings: GymSettings };

function UpcomingLimitSheet({ settings }: Props): ReactElement {
  const { maxUpcomingBookings } = useSettings(settings);
  const form = useForm({
    initial: { maxUpcomingBookings: String(maxUpcomingBookings ?? "") },
    schema: settingsChange,
    toInput: (values) => ({
      maxUpcomingBookings: typedNumber(values.maxUpcomingBookings) ?? null,
    }),
    submit: useSaveSettings(),
  });
  return (
    <FormSheet
      form={form}
      title={t("upcomingLimit.label")}
      intro={t("upcomingLimit.intro")}
      action={t("common.save")}
    >
      <Field
        label={t("upcomingLimit.field")}
        inputMode="numeric"
        placeholder={t("plan.noLimit")}
        hint={t("upcomingLimit.hint")}
        {...form.field("maxUpcomingBookings")}
      />
    </FormSheet>
  );
}

export function UpcomingLimitRow({ settings }: Props): ReactElement {
  const count = settings.maxUpcomingBookings;
  return (
    <Row
      label={t("upcomingLimit.label")}
      value={count ? t("common.classes", { count }) : t("plan.noLimit")}
      onPress={() => openSheet(<UpcomingLimitSheet settings={settings} />)}
    />
  );
}
