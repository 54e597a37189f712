import {
  FIRST_PLAN_ID,
  msg,
  type api,
  type BodyOf,
  type Plan,
  type PlanMonths,
} from "@gym/contract";
import type { Scope, Tx } from "../../db/store";
import {
  allPlans,
  findPlan,
  peopleOnPlan,
  planRow,
} from "../../repository/plans";
import { deleteRow, insertRow, newId, updateRow } from "../../repository/rows";
import { foldText } from "../../utils/folding";
import { found, invalidField, Refusal } from "../../utils/refusal";

export type PlanSessions = Record<PlanMonths, number>;

export async function readPlan(scope: Scope, id: string): Promise<Plan> {
  return found(await findPlan(scope, id));
}

/** The plan that a form names in its `planId` field. */
export async function chosenPlan(
  scope: Scope,
  planId = FIRST_PLAN_ID,
): Promise<Plan> {
  const plan = await findPlan(scope, planId);
  if (!plan) throw invalidField("planId", msg("plan.unknown"));
  return plan;
}

async function refuseTakenName(scope: Scope, plan: Plan): Promise<void> {
  const taken = (await allPlans(scope)).some(
    ({ id, name }) => id !== plan.id && foldText(name) === foldText(plan.name),
  );
  if (taken)
    throw new Refusal({
      code: "PLAN_NAME_TAKEN",
      fields: { name: msg("refusal.PLAN_NAME_TAKEN") },
    });
}

export async function addPlan(
  tx: Tx,
  { name, sessions, perWeek = null }: BodyOf<typeof api.addPlan>,
): Promise<Plan> {
  const plan = { id: newId(), name, sessions, perWeek };
  await refuseTakenName(tx, plan);
  await insertRow(tx, "plan", planRow(plan));
  return plan;
}

export async function savePlan(tx: Tx, plan: Plan): Promise<void> {
  // The settings give the default plan's three figures, and every app version reads them.
  if (plan.id === FIRST_PLAN_ID && !plan.sessions)
    throw invalidField("sessions", msg("plan.firstHasSessions"));
  await refuseTakenName(tx, plan);
  const { id, ...columns } = planRow(plan);
  await updateRow(tx, "plan", id, columns);
}

export async function deletePlan(tx: Tx, id: string): Promise<void> {
  await readPlan(tx, id);
  if (id === FIRST_PLAN_ID) throw new Refusal("PLAN_IN_USE");
  const people = await peopleOnPlan(tx, id);
  const count = people.filter(({ erasedAt }) => !erasedAt).length;
  if (count > 0)
    throw new Refusal({
      code: "PLAN_IN_USE",
      message: msg("plan.inUse", { count }),
    });
  for (const erased of people)
    await updateRow(tx, "membership", erased.id, { planId: FIRST_PLAN_ID });
  await deleteRow(tx, "plan", id);
}

/** The default plan's figures, which the settings show as `planSessions`. */
export async function firstPlanSessions(scope: Scope): Promise<PlanSessions> {
  return found((await readPlan(scope, FIRST_PLAN_ID)).sessions ?? undefined);
}

export async function changeFirstPlanSessions(
  tx: Tx,
  sessions: Partial<PlanSessions> = {},
): Promise<void> {
  await updateRow(tx, "plan", FIRST_PLAN_ID, {
    sessions3: sessions[3],
    sessions6: sessions[6],
    sessions12: sessions[12],
  });
}
