import { api, t, type Plan } from "@gym/contract";
import type { ReactElement } from "react";
import { Pills } from "../../../components/Pills";
import { useServer } from "../../../hooks/useServer";

/** The gym's plans, the default first. Empty until they are read. */
export function usePlans(): Plan[] {
  return useServer(api.plans, {}).data?.items ?? [];
}

type Props = {
  /** The chosen plan's id. */
  value: string;
  onChange: (plan: Plan) => void;
  hint?: string;
  error?: string;
};

/** Shows nothing in a gym that has only one plan. */
export function PlanField({
  value,
  onChange,
  ...notes
}: Props): ReactElement | null {
  const plans = usePlans();
  if (plans.length < 2) return null;
  return (
    <Pills
      label={t("plan.label")}
      options={plans.map((plan) => [plan.id, plan.name] as const)}
      value={value}
      {...notes}
      onChange={(id) => {
        const plan = plans.find((each) => each.id === id);
        if (plan) onChange(plan);
      }}
    />
  );
}
