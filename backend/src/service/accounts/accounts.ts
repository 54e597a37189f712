// Making and correcting accounts. Only staff and the server's own shell reach this.
import {
  can,
  msg,
  type AccountAction,
  type api,
  type BodyOf,
  type Member,
  type Role,
  type Wording,
} from "@gym/contract";
import { insertRows } from "../../db/bulk";
import { flagOf } from "../../db/columns";
import type { Scope, Store, Tx } from "../../db/store";
import {
  findMemberByEmail,
  hasAnyAccount,
  type MemberRow,
} from "../../repository/members";
import { newId, updateRow } from "../../repository/rows";
import {
  issueGeneratedPassword,
  issuePassword,
  type IssuedPassword,
} from "../../security/passwords";
import { refuseWeakPassword } from "../../security/strength";
import { foldText, searchTextOf } from "../../utils/folding";
import { invalidField, Refusal } from "../../utils/refusal";
import { openMemberships } from "../membership/ledger";
import { notify } from "../notices/notices";
import {
  NO_CREDENTIALS,
  resetPassword,
  temporaryPasswordColumns,
} from "./credentials";
import { recordAccountEvent, recordAccountEvents } from "./history";
import { unerasedMember } from "./lookup";
import { readMember, readOwnAccount } from "./memberViews";
import { refuseLosingLastStaff, setRole } from "./roles";
import { endSignIns } from "./signIns";

const DEFAULT_REMINDER_MINUTES = 60;

type NewMember = BodyOf<typeof api.createMember>;
type Changes = BodyOf<typeof api.changeMember>;

export interface NewAccount extends Omit<NewMember, "temporaryPassword"> {
  /** Without one, or without an address, the person has no sign-in. */
  passwordHash?: string | null;
  active?: boolean;
}

type Details = Pick<MemberRow, "fullName" | "email" | "phone" | "staffNote">;

/** A person's details, with the columns that sorting and search derive from them. */
export function detailColumns({
  fullName,
  email,
  phone,
  staffNote,
}: Details): Details & Pick<MemberRow, "foldedName" | "searchText"> {
  const details = { fullName, email, phone, staffNote };
  return {
    ...details,
    foldedName: foldText(fullName),
    searchText: searchTextOf({ ...details, note: staffNote }),
  };
}

/** In bulk, so that a large import holds up other writes only briefly. Returns the new ids. */
export async function insertAccounts(
  tx: Tx,
  accounts: NewAccount[],
  importId: string | null,
): Promise<string[]> {
  const people = accounts.map((account) => ({ ...account, id: newId() }));
  const members = people.map(({ id, email, passwordHash, ...person }) => ({
    id,
    authSubject: id,
    role: person.role,
    instructorName: person.instructorName || null,
    ...detailColumns({
      fullName: person.fullName,
      email: email ?? null,
      phone: person.phone || null,
      staffNote: person.note || null,
    }),
    ...(email && passwordHash
      ? temporaryPasswordColumns(tx, passwordHash)
      : NO_CREDENTIALS),
    active: flagOf(person.active ?? true),
    reminderMinutes: DEFAULT_REMINDER_MINUTES,
    calendarSync: 0 as const,
    createdAt: tx.now,
    importId,
  }));
  const terms = people.flatMap(({ id, membership }) =>
    membership ? [{ memberId: id, ...membership }] : [],
  );
  const ids = people.map(({ id }) => id);

  await insertRows(tx, "member", members);
  await openMemberships(tx, terms);
  await recordAccountEvents(
    tx,
    importId ? "imported" : "created",
    ids.map((memberId) => ({ memberId })),
  );
  return ids;
}

async function refuseTakenEmail(scope: Scope, email: string): Promise<void> {
  const holder = await findMemberByEmail(scope, email);
  if (!holder) return;
  const message = msg("access.emailTakenBy", { name: holder.fullName });
  throw new Refusal({
    code: "EMAIL_TAKEN",
    message,
    memberId: holder.id,
    fields: { email: message },
  });
}

/** The desk can act for a member, but nobody can do a coach's or staff's work for them. */
function refuseWithoutEmail(role: Role, email?: string | null): void {
  if (!email && !can(role, "holdPlaces"))
    throw invalidField("email", msg("access.roleNeedsEmail"));
}

export async function passwordForNewMember(
  scope: Scope,
  input: NewMember,
): Promise<IssuedPassword> {
  // Spaces at either end cannot be seen on a slip, so they are no part of the password.
  const typed = input.temporaryPassword?.trim().normalize("NFC");
  if (typed !== undefined) {
    if (!input.email) throw invalidField("email", msg("refusal.NO_EMAIL"));
    await refuseWeakPassword("temporaryPassword", typed, input, scope.gym.name);
  }
  return issuePassword(typed);
}

export async function createAccount(
  tx: Tx,
  account: NewAccount,
): Promise<Member> {
  refuseWithoutEmail(account.role, account.email);
  if (account.email) await refuseTakenEmail(tx, account.email);
  const [id = ""] = await insertAccounts(tx, [account], null);
  return readMember(tx, id);
}

/** On an empty database, makes the owner's account and returns its credentials. Of two servers, one does. */
export async function createFirstStaff(
  store: Store,
  askEmail: () => Promise<string>,
): Promise<{ email: string; password: string } | null> {
  if (await hasAnyAccount(await store.read())) return null;
  const email = await askEmail();
  const { password, passwordHash } = issueGeneratedPassword();
  return store.write(null, async (tx) => {
    if (await hasAnyAccount(tx)) return null;
    await createAccount(tx, {
      email,
      fullName: "Gym owner",
      role: "staff",
      passwordHash,
    });
    return { email, password };
  });
}

const EDITABLE = [
  ["fullName", "fullName", "name_changed"],
  ["email", "email", "email_changed"],
  ["phone", "phone", "phone_changed"],
  ["note", "staffNote", "note_changed"],
  ["instructorName", "instructorName", "instructor_changed"],
] as const satisfies [keyof Changes, keyof MemberRow, AccountAction][];

async function alertOwner(tx: Tx, id: string, body: Wording): Promise<void> {
  if (tx.actorId !== id)
    await notify(tx, id, { type: "account_changed", body });
}

/** Returns the row as it now is. Empty text clears a field. */
async function changeDetails(
  tx: Tx,
  member: MemberRow,
  changes: Changes,
): Promise<MemberRow> {
  const changed = { ...member };
  for (const [field, column, action] of EDITABLE) {
    const [from, to] = [member[column], changes[field] || null];
    if (changes[field] === undefined || from === to) continue;
    Object.assign(changed, { [column]: to });
    await recordAccountEvent(tx, member.id, action, { from, to });
  }
  const emailChanged = changed.email !== member.email;
  if (emailChanged && changed.email) await refuseTakenEmail(tx, changed.email);
  const columns = {
    ...detailColumns(changed),
    instructorName: changed.instructorName,
    ...(!changed.email && NO_CREDENTIALS),
  };
  await updateRow(tx, "member", member.id, columns);
  if (!changed.email) await endSignIns(tx, member.id, "access_removed");
  else if (emailChanged && member.lastSignInAt)
    await alertOwner(
      tx,
      member.id,
      msg("access.emailAlert", { email: changed.email }),
    );
  return { ...changed, ...columns };
}

/** Taking a member's address away also takes their sign-in. */
export async function changeAccount(
  tx: Tx,
  id: string,
  changes: Changes,
): Promise<Member> {
  const member = await changeDetails(tx, await unerasedMember(tx, id), changes);
  const role = changes.role ?? member.role;
  if (role !== member.role) {
    if (!member.passwordHash) throw new Refusal("NO_SIGN_IN");
    await refuseLosingLastStaff(tx, member);
    await setRole(tx, member, role);
    await alertOwner(tx, id, msg(`access.roleAlert.${role}`));
  }
  refuseWithoutEmail(role, member.email);
  return readMember(tx, id);
}

/** For a member who has had no sign-in until now. */
export async function giveAccess(
  tx: Tx,
  id: string,
  email: string,
  passwordHash: string,
): Promise<Member> {
  if ((await unerasedMember(tx, id)).passwordHash)
    throw new Refusal("HAS_SIGN_IN");
  await changeAccount(tx, id, { email });
  return resetPassword(tx, id, passwordHash);
}

export async function changePreferences(
  tx: Tx,
  id: string,
  input: BodyOf<typeof api.changePreferences>,
): Promise<Member> {
  await updateRow(tx, "member", id, {
    reminderMinutes: input.reminderMinutes,
    calendarSync: flagOf(input.calendarSync),
    language: input.language,
  });
  return readOwnAccount(tx, id);
}
