// Which plan each row of a list is on.
import {
  api,
  FIRST_PLAN_ID,
  groupedBy,
  indexedBy,
  msg,
  type ImportChoices,
  type ImportReport,
  type Plan,
} from "@gym/contract";
import { foldText, keyOf } from "../../../utils/folding";
import { invalidField } from "../../../utils/refusal";
import { UNLIMITED, type ListedPerson } from "../reading/people";

const MAX_PLAN_NAME = 40;
const WEEKS_A_QUARTER = 13;
const TIMES: Record<string, number> = { once: 1, twice: 2 };
const PER_WEEK =
  /\b(\d\d?|once|twice) ?(x|times?|days?|class(es)?|sessions?|dias?|vez|veces|clases?|volt[ae]|giorni|lezion[ei]|ingress[oi])? ?(a la|alla|a|per|por|\/)? ?(week|wk|semana|settimana)/;
const PACK =
  /\b(\d{1,3})[ -]?(class|session|visit|credit|pack|punch|clase|sesion|ingress|lezion|entrat)|\b(?:bono|pack|carnet|pacchetto) (?:de |da )?(\d{1,3})\b(?! ?(month|mes))/;

/** With no id, the gym does not have it yet. */
export type ImportPlan = Omit<Plan, "id"> & { id?: string };

type Terms = Pick<Plan, "sessions" | "perWeek">;

const planName = (text: string): string =>
  [...text].slice(0, MAX_PLAN_NAME).join("").trim();

const validTerms = (terms: Terms): Terms | undefined =>
  api.addPlan.body.omit({ name: true }).safeParse(terms).success
    ? terms
    : undefined;

/** The terms as the export writes them beside each member. */
function statedTerms({
  planSessions,
  weeklyLimit,
}: ListedPerson): Terms | undefined {
  if (!planSessions) return undefined;
  const [three = NaN, six = NaN, twelve = NaN] = planSessions
    .split("|")
    .map(Number);
  return validTerms({
    sessions: UNLIMITED.test(foldText(planSessions))
      ? null
      : { 3: three, 6: six, 12: twelve },
    perWeek: weeklyLimit ? Number(weeklyLimit) : null,
  });
}

const saysUnlimited = (name: string, people: ListedPerson[]): boolean =>
  UNLIMITED.test(foldText(name)) || people.every((row) => row.unlimited);

/** What a name such as "2 a week" or "10 classes" suggests. Staff see it before they add the plan. */
function suggestedTerms(
  name: string,
  people: ListedPerson[],
): Terms | undefined {
  const times = PER_WEEK.exec(foldText(name))?.[1];
  const perWeek = times ? (TIMES[times] ?? Number(times)) : null;
  const hasNoBalances = people.every((row) => row.sessionsLeft === null);
  if (saysUnlimited(name, people) || (perWeek && hasNoBalances))
    return validTerms({ sessions: null, perWeek });
  if (perWeek) {
    const quarter = perWeek * WEEKS_A_QUARTER;
    const sessions = { 3: quarter, 6: 2 * quarter, 12: 4 * quarter };
    return validTerms({ sessions, perWeek });
  }
  const pack = PACK.exec(foldText(name));
  const size = Number(pack?.[1] ?? pack?.[3]);
  return validTerms({ sessions: { 3: size, 6: size, 12: size }, perWeek });
}

export interface PlanChoices {
  unknownPlans: ImportReport["unknownPlans"];
  /** Undefined where the row does not settle it. */
  planOf: (person: ListedPerson) => ImportPlan | undefined;
}

/** `unlimitedName` names the plan that is added for rows which say "Unlimited" and no more. */
export function choosePlans(
  people: ListedPerson[],
  gymPlans: Plan[],
  chosen: ImportChoices["plans"] = {},
  unlimitedName: string,
): PlanChoices {
  const byId = indexedBy(gymPlans, ({ id }) => id);
  const byKey = indexedBy<ImportPlan, string>(gymPlans, ({ name }) =>
    keyOf(name),
  );
  const keyOfRow = ({ plan }: ListedPerson): string =>
    keyOf(planName(plan ?? ""));
  const unknownPlans: PlanChoices["unknownPlans"] = [];

  for (const [key, rows] of groupedBy(people, keyOfRow)) {
    const [first] = rows;
    if (!first?.plan || byKey.has(key)) continue;
    const name = planName(first.plan);
    const stated = statedTerms(first);
    const suggested = stated ??
      suggestedTerms(name, rows) ?? {
        sessions: byId.get(FIRST_PLAN_ID)?.sessions ?? null,
        perWeek: null,
      };
    unknownPlans.push({ key, text: name, rows: rows.length, suggested });
    const isSure = stated || saysUnlimited(name, rows);
    const answer = Object.hasOwn(chosen, key) ? chosen[key] : isSure && "new";
    if (!answer) continue;
    const plan = answer === "new" ? { name, ...suggested } : byId.get(answer);
    if (!plan) throw invalidField("choices", msg("plan.unknown"));
    byKey.set(key, plan);
  }

  const unlimited = gymPlans.find((plan) => !plan.sessions && !plan.perWeek) ??
    byKey.get(keyOf(unlimitedName)) ?? {
      name: unlimitedName,
      sessions: null,
      perWeek: null,
    };
  return {
    unknownPlans,
    planOf: (person) =>
      byKey.get(keyOfRow(person)) ?? (person.unlimited ? unlimited : undefined),
  };
}
