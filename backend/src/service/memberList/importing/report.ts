import {
  fingerprintOf,
  inLocale,
  say,
  type ImportReport,
  type ImportRow,
  type Locale,
} from "@gym/contract";
import type { MemberList } from "../reading";
import type { ImportPlan } from "./plans";
import type { Step, Steps } from "./steps";

/** The plans that these steps need and the gym lacks. */
export function plansToAdd(steps: Step[]): ImportPlan[] {
  const plans = steps.map(
    ({ term, changes }) =>
      (term ?? changes?.opened ?? changes?.corrected)?.plan,
  );
  return [...new Set(plans)].flatMap((plan) => (plan && !plan.id ? plan : []));
}

function rowOf(step: Step): ImportRow {
  const { person, term } = step;
  return {
    line: person.line,
    fullName: person.fullName,
    email: step.email,
    phone: person.phone,
    plan: term?.plan?.name ?? null,
    unlimited: term?.plan?.sessions === null,
    endDate: term?.endDate ?? person.endDate,
    sessionsLeft: person.sessionsLeft,
    suspended: term?.suspended ?? false,
    fixedSlots: step.slots.map(({ weekday, time }) => ({ weekday, time })),
    action: step.action,
    remark: say(step.remarks) || null,
    differs: step.differs,
    doubtful: step.doubtful,
    memberId: step.memberId ?? null,
    getsPassword: step.getsPassword,
  };
}

export function reportOf(
  { layout, passedOver }: MemberList,
  { steps, ...questions }: Steps,
  locale: Locale,
): ImportReport {
  const count = (action: Step["action"]): number =>
    steps.filter((step) => step.action === action).length;
  return {
    ...layout,
    ...questions,
    passedOver,
    rows: inLocale(locale, () => steps.map(rowOf)),
    newPlans: plansToAdd(steps).map(({ name }) => name),
    facts: {
      created: count("create"),
      updated: count("update"),
      skipped: count("skip"),
      passwords: steps.filter((step) => step.getsPassword).length,
      digest: fingerprintOf(steps.filter((step) => step.action !== "skip")),
    },
    job: null,
  };
}
