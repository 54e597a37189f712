// Making and correcting accounts. Only staff and the server's own shell reach this.
import type { api, BodyOf, Member } from "@gym/contract";
import { insertRows } from "../../db/bulk";
import { flagOf } from "../../db/columns";
import type { Scope, Store, Tx } from "../../db/store";
import {
  countActive,
  findMemberByEmail,
  hasAnyAccount,
  type MemberRow,
} from "../../repository/members";
import { newId, updateRow } from "../../repository/rows";
import { issuePassword, type IssuedPassword } from "../../security/passwords";
import { refuseWeakPassword } from "../../security/strength";
import { foldText, searchTextOf } from "../../utils/folding";
import { Refusal } from "../../utils/refusal";
import { openMemberships } from "../membership/ledger";
import {
  NO_PASSWORD,
  temporaryDeadline,
  temporaryPasswordColumns,
} from "./credentials";
import { recordAccountEvent } from "./history";
import { unerasedMember } from "./lookup";
import { readMember, readOwnAccount } from "./memberViews";

const DEFAULT_REMINDER_MINUTES = 60;

type NewMember = BodyOf<typeof api.createMember>;

export interface NewAccount extends Omit<NewMember, "temporaryPassword"> {
  /** Without one, the person has no sign-in. */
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
      : NO_PASSWORD),
    active: flagOf(person.active ?? true),
    reminderMinutes: DEFAULT_REMINDER_MINUTES,
    calendarSync: 0 as const,
    createdAt: tx.now,
    importId,
  }));
  const terms = people.flatMap(({ id, membership }) =>
    membership ? [{ memberId: id, ...membership }] : [],
  );
  const action = importId ? ("imported" as const) : ("created" as const);

  await insertRows(tx, "member", members);
  await openMemberships(tx, terms);
  await insertRows(
    tx,
    "accountEvent",
    people.map(({ id }) => ({
      memberId: id,
      action,
      actorId: tx.actorId,
      at: tx.now,
    })),
  );
  return people.map(({ id }) => id);
}

async function refuseTakenEmail(scope: Scope, email: string): Promise<void> {
  const holder = await findMemberByEmail(scope, email);
  if (!holder) return;
  const message = `${holder.fullName} already has that e-mail address`;
  throw new Refusal({
    code: "EMAIL_TAKEN",
    message,
    memberId: holder.id,
    fields: { email: message },
  });
}

export async function passwordForNewMember(
  scope: Scope,
  input: NewMember,
): Promise<IssuedPassword> {
  const typed = input.temporaryPassword;
  if (typed !== undefined)
    await refuseWeakPassword("temporaryPassword", typed, input, scope.gym.name);
  return issuePassword(typed);
}

export async function createAccount(
  tx: Tx,
  account: NewAccount,
): Promise<Member> {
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
  const { password, passwordHash } = await issuePassword();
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

export async function refuseLosingLastStaff(
  tx: Tx,
  member: MemberRow,
): Promise<void> {
  if (
    member.role === "staff" &&
    member.active &&
    (await countActive(tx, "staff")) <= 1
  )
    throw new Refusal("LAST_STAFF");
}

export async function changeAccount(
  tx: Tx,
  id: string,
  { fullName, email, role }: BodyOf<typeof api.changeMember>,
): Promise<Member> {
  const member = await unerasedMember(tx, id);
  if (fullName && fullName !== member.fullName) {
    await updateRow(tx, "member", id, detailColumns({ ...member, fullName }));
    await recordAccountEvent(tx, id, "name_changed");
  }
  if (email && email !== member.email) {
    await refuseTakenEmail(tx, email);
    await updateRow(tx, "member", id, { email });
    await recordAccountEvent(tx, id, "email_changed");
  }
  if (role && role !== member.role) {
    await refuseLosingLastStaff(tx, member);
    // A member's password may be too short for staff, so it becomes temporary.
    const temporaryUntil =
      role === "staff"
        ? (member.temporaryUntil ?? temporaryDeadline(tx))
        : undefined;
    await updateRow(tx, "member", id, { role, temporaryUntil });
    await recordAccountEvent(
      tx,
      id,
      role === "staff" ? "made_staff" : "made_member",
    );
  }
  return readMember(tx, id);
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
