// What an import would do with each row. Nothing here writes.
import {
  can,
  groupedBy,
  inLocale,
  msg,
  t,
  type ImportOptions,
  type ImportReport,
  type ImportRow,
  type Message,
  type TemplateClass,
} from "@gym/contract";
import type { Scope } from "../../../db/store";
import {
  everyAccount,
  everyFixedSlot,
  type Account,
  type HeldSlot,
} from "../../../repository/memberLists";
import { templateClasses } from "../../../repository/planning";
import { allPlans } from "../../../repository/plans";
import type { ListedPerson } from "../reading/people";
import { fixedDaysReader, type FixedDays } from "./fixedDays";
import { matchPeople, type Match } from "./matching";
import { choosePlans } from "./plans";
import { statusOf, unknownStatuses } from "./statuses";
import {
  changesFor,
  newTerm,
  type Changes,
  type Term,
  type Understood,
} from "./terms";

export interface Step {
  person: ListedPerson;
  action: ImportRow["action"];
  /** The address that the member will have. */
  email: string | null;
  memberId?: string;
  term?: Term;
  changes?: Omit<Changes, "remarks">;
  slots: TemplateClass[];
  getsPassword: boolean;
  differs: boolean;
  doubtful: boolean;
  remarks: Message[];
}

interface Context extends Pick<ImportOptions, "update" | "reissue"> {
  today: string;
  /** Who has each address: the gym's accounts, and the rows so far. */
  holders: Map<string | null, string>;
  slotsHeld: Map<string, HeldSlot[]>;
  readFixedDays: (cells: string[]) => FixedDays;
}

function skipped(person: ListedPerson, ...remarks: Message[]): Step {
  return {
    person,
    action: "skip",
    email: person.email,
    slots: [],
    getsPassword: false,
    differs: false,
    doubtful: false,
    remarks,
  };
}

/** Gives the row its address, unless somebody has it already. */
function takeAddress(
  { email, fullName }: ListedPerson,
  { holders }: Context,
): string | null {
  if (!email || holders.has(email)) return null;
  holders.set(email, fullName);
  return email;
}

function newMemberStep(row: Understood, context: Context): Step {
  const { person } = row;
  const email = takeAddress(person, context);
  const { term, remarks } = newTerm(row, context.today);
  if (!person.email) remarks.unshift(msg("members.row.noAddress"));
  else if (!email) {
    const name = context.holders.get(person.email) ?? "";
    remarks.unshift(msg("members.row.sharedAddress", { name }));
  }
  const { classes, unmatched } = context.readFixedDays(person.fixedDays);
  return {
    ...skipped(person),
    action: "create",
    email,
    term,
    slots: classes,
    getsPassword: !!email,
    remarks: [
      ...remarks,
      ...person.remarks,
      ...unmatched.map((text) => msg("members.row.noSuchClass", { text })),
    ],
  };
}

function missingSlots(
  { person }: Understood,
  memberId: string,
  { readFixedDays, slotsHeld }: Context,
): TemplateClass[] {
  const held = slotsHeld.get(memberId) ?? [];
  return readFixedDays(person.fixedDays).classes.filter(
    ({ classTypeId, weekday, time }) =>
      !held.some(
        (slot) =>
          slot.classTypeId === classTypeId &&
          slot.weekday === weekday &&
          slot.time === time,
      ),
  );
}

function knownMemberStep(
  row: Understood,
  member: Account,
  context: Context,
): Step {
  const { person, status } = row;
  const known = (...remarks: Message[]): Step => ({
    ...skipped(person, msg("members.row.known"), ...remarks),
    memberId: member.id,
    email: member.email,
  });
  if (!member.active) return known(msg("members.row.staysDeactivated"));
  if (!can(member.role, "holdPlaces")) return known();
  if (status === "left") return known(msg("members.row.staysActive"));
  if (!status) return known(msg("members.row.unknownStatus"));

  // An account that has been used keeps its address: changing that is done on its own page, with a password.
  const isFree = !!person.email && !context.holders.has(person.email);
  const email = member.lastSignInAt ? null : takeAddress(person, context);
  const { remarks, ...changes } = changesFor(row, member, email, context.today);
  const slots = missingSlots(row, member.id, context);
  if (slots.length > 0) remarks.push(msg("members.differs.slots"));
  const differs = remarks.length > 0;
  if (isFree && !email) remarks.push(msg("members.row.keepsAddress"));

  const reissued = context.reissue && member.passwordUnused === 1;
  const step = { ...known(...remarks), differs };
  if (differs && context.update)
    return {
      ...step,
      action: "update",
      email: email ?? member.email,
      changes,
      slots,
      getsPassword: reissued || !!email,
    };
  return reissued ? { ...step, action: "reissue", getsPassword: true } : step;
}

function resemblance(other: Account | ListedPerson): Message {
  if ("line" in other)
    return msg("members.row.sameAsLine", { line: other.line });
  const { fullName: name, email } = other;
  return email
    ? msg("members.row.mayBe", { name, email })
    : msg("members.row.mayBeNoAddress", { name });
}

function stepFor(
  row: Understood,
  { member, resembles, answer, namesake }: Match<Account>,
  context: Context,
): Step {
  const { person, status } = row;
  if (member)
    return { ...knownMemberStep(row, member, context), doubtful: !!resembles };
  if (status === "left") return skipped(person, msg("members.row.left"));
  if (!status) return skipped(person, msg("members.row.unknownStatus"));
  if (resembles && answer !== "different")
    return { ...skipped(person, resemblance(resembles)), doubtful: true };
  const step = { ...newMemberStep(row, context), doubtful: !!resembles };
  if (namesake)
    step.remarks.push(msg("members.row.namesake", { line: namesake.line }));
  return step;
}

export type Steps = Pick<ImportReport, "unknownStatuses" | "unknownPlans"> & {
  steps: Step[];
};

export async function stepsFor(
  scope: Scope,
  people: ListedPerson[],
  { choices, update, reissue }: ImportOptions,
): Promise<Steps> {
  const accounts = await everyAccount(scope);
  const statuses = new Map(
    people.map((person) => [person, statusOf(person, choices.statuses)]),
  );
  // Those who have left come last, so that a returning member's old row does not take the place of the new one.
  const staying = people.filter((person) => statuses.get(person) !== "left");
  const gone = people.filter((person) => statuses.get(person) === "left");
  const matches = matchPeople([...staying, ...gone], accounts, choices.people);
  const { planOf, unknownPlans } = choosePlans(
    staying,
    await allPlans(scope),
    choices.plans,
    inLocale(scope.locale, () => t("members.unlimited")),
  );
  const context: Context = {
    update,
    reissue,
    today: scope.today,
    holders: new Map(accounts.map(({ email, fullName }) => [email, fullName])),
    slotsHeld: groupedBy(await everyFixedSlot(scope), (slot) => slot.memberId),
    readFixedDays: fixedDaysReader(await templateClasses(scope)),
  };
  return {
    unknownPlans,
    unknownStatuses: unknownStatuses(people),
    steps: people.map((person) =>
      stepFor(
        { person, status: statuses.get(person), plan: planOf(person) },
        matches.get(person) ?? {},
        context,
      ),
    ),
  };
}
