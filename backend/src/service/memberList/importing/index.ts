// An import is one write, so it is all or nothing.
import {
  inLocale,
  t,
  type ImportOptions,
  type ImportReport,
} from "@gym/contract";
import { setImmediate as nextTurn } from "node:timers/promises";
import type { Scope, Tx } from "../../../db/store";
import { newId } from "../../../repository/rows";
import {
  issueGeneratedPassword,
  type IssuedPassword,
} from "../../../security/passwords";
import { found } from "../../../utils/refusal";
import { changeAccount, insertAccounts } from "../../accounts/accounts";
import {
  replaceUnusedPassword,
  resetPassword,
} from "../../accounts/credentials";
import { openMemberships, type NewMembership } from "../../membership/ledger";
import { correctMembership } from "../../membership/memberships";
import { addPlan } from "../../membership/plans";
import { giveFixedSlot } from "../../schedule/fixedSlots";
import type { MemberList } from "../reading";
import type { ImportPlan } from "./plans";
import { plansToAdd, reportOf } from "./report";
import { stepsFor, type Step } from "./steps";
import type { Term } from "./terms";

const PASSWORDS_A_TURN = 100;

/** By line. They are never stored, and join the answer only after that is. */
export type Passwords = Map<number, IssuedPassword>;

/** One for every row, made before the write so that it holds up no other. Those that are not needed are dropped. */
export async function passwordsFor({ people }: MemberList): Promise<Passwords> {
  const passwords: Passwords = new Map();
  for (const { line } of people) {
    passwords.set(line, issueGeneratedPassword());
    if (passwords.size % PASSWORDS_A_TURN === 0) await nextTurn();
  }
  return passwords;
}

export function withPasswords(
  report: ImportReport,
  passwords: Passwords,
): ImportReport {
  const rows = report.rows.map((row) =>
    row.getsPassword
      ? { ...row, temporaryPassword: found(passwords.get(row.line)).password }
      : row,
  );
  return { ...report, rows };
}

export async function previewImport(
  scope: Scope,
  list: MemberList,
  options: ImportOptions,
): Promise<ImportReport> {
  const steps = await stepsFor(scope, list.people, options);
  return reportOf(list, steps, scope.locale);
}

type PlanIds = (plan: ImportPlan | undefined) => string | undefined;

async function addPlans(tx: Tx, steps: Step[]): Promise<PlanIds> {
  const added = new Map<ImportPlan, string>();
  for (const plan of plansToAdd(steps))
    added.set(plan, (await addPlan(tx, plan)).id);
  return (plan) => plan && (plan.id ?? added.get(plan));
}

function membershipOf(
  { plan, sessionsLeft: sessionsTotal, ...term }: Term,
  idOf: PlanIds,
): Omit<NewMembership, "memberId"> & { sessionsTotal: number } {
  return { ...term, sessionsTotal, planId: idOf(plan) };
}

async function applyChanges(
  tx: Tx,
  memberId: string,
  { details, opened, corrected }: NonNullable<Step["changes"]>,
  idOf: PlanIds,
): Promise<void> {
  if (Object.keys(details).length > 0)
    await changeAccount(tx, memberId, details);
  if (opened)
    await openMemberships(tx, [{ memberId, ...membershipOf(opened, idOf) }]);
  if (corrected) {
    const { plan, ...rest } = corrected;
    await correctMembership(tx, memberId, { ...rest, planId: idOf(plan) });
  }
}

export async function runImport(
  tx: Tx,
  list: MemberList,
  options: ImportOptions,
  passwords: Passwords,
): Promise<ImportReport> {
  const planned = await stepsFor(tx, list.people, options);
  const report = reportOf(list, planned, tx.locale);
  const { steps } = planned;
  const hashFor = ({ person }: Step): string =>
    found(passwords.get(person.line)).passwordHash;
  const idOf = await addPlans(tx, steps);

  const importId = newId();
  const newcomers = steps.filter(({ action }) => action === "create");
  const ids = await insertAccounts(
    tx,
    newcomers.map((step) => ({
      role: "member",
      fullName: step.person.fullName,
      email: step.email,
      phone: step.person.phone,
      note: step.person.note,
      passwordHash: step.getsPassword ? hashFor(step) : null,
      membership: step.term && membershipOf(step.term, idOf),
    })),
    importId,
  );
  const newIds = new Map(
    newcomers.map(({ person }, n) => [person.line, ids[n]]),
  );

  for (const step of steps.filter(({ action }) => action !== "skip")) {
    const memberId = found(step.memberId ?? newIds.get(step.person.line));
    if (step.changes) await applyChanges(tx, memberId, step.changes, idOf);
    if (step.memberId && step.getsPassword)
      await resetPassword(tx, memberId, hashFor(step));
    for (const slot of step.slots) await giveFixedSlot(tx, memberId, slot);
  }

  const total = steps.length - report.facts.skipped;
  return {
    ...report,
    rows: report.rows.map((row) => ({
      ...row,
      memberId: row.memberId ?? newIds.get(row.line) ?? null,
    })),
    job: { id: importId, status: "done", done: total, total, message: null },
  };
}

/** For a repeated call, whose first passwords nobody may have seen. Those that have been used stand. */
export async function replaceLostPasswords(
  tx: Tx,
  first: ImportReport,
  passwords: Passwords,
): Promise<ImportReport> {
  const remark = inLocale(tx.locale, () => t("members.row.signedIn"));
  const rows: ImportReport["rows"] = [];
  for (const row of first.rows) {
    const { passwordHash } = found(passwords.get(row.line));
    const isUsed =
      row.getsPassword &&
      !(await replaceUnusedPassword(tx, row.memberId ?? "", passwordHash));
    rows.push(
      isUsed ? { ...row, action: "skip", getsPassword: false, remark } : row,
    );
  }
  return { ...first, rows };
}
