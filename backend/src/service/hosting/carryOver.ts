// A restore turns the gym's records back, but must not give back access that was taken away since the backup.
import type { Sql } from "../../db/engine";
import type { Tx } from "../../db/store";
import {
  readBackupRecord,
  readClockRecord,
  saveBackupRecord,
  saveClockRecord,
} from "../../repository/hosting";
import { findMemberByEmail, type MemberRow } from "../../repository/members";
import { allAccounts, lastAccountEvents } from "../../repository/restores";
import { updateRow } from "../../repository/rows";
import { detailColumns } from "../accounts/accounts";
import { NO_CREDENTIALS } from "../accounts/credentials";
import { erase, takeAccessAway } from "../accounts/deactivation";
import { setRole } from "../accounts/roles";
import { endEverySignIn } from "../accounts/signIns";

const CREDENTIALS = Object.keys(NO_CREDENTIALS) as (keyof MemberRow)[];

/** A database's accounts by id, each with the time of its last change. That is null where its history cannot be read. */
export type Accounts = Map<
  string,
  { row: MemberRow; changedAt: string | null }
>;

export interface AccountChange {
  account: MemberRow;
  change: string;
}

export interface CarriedOver {
  /** False where the replaced database was empty, unreadable or another gym's. */
  known: boolean;
  kept: AccountChange[];
  undone: AccountChange[];
  /** The backup's accounts of which nothing later is known. */
  unknown: MemberRow[];
}

/** One account as it is in the backup, and as it was last known. */
interface Pair {
  then: MemberRow;
  since: MemberRow;
}

/** None where they cannot be read. */
export async function readAccounts(on: Sql): Promise<Accounts> {
  const rows = await allAccounts(on).catch(() => []);
  const events = await lastAccountEvents(on).catch(() => null);
  return new Map(
    rows.map((row) => [
      row.id,
      { row, changedAt: events && (events.get(row.id) ?? "") },
    ]),
  );
}

/** An erasure is final. Otherwise the last change wins, and of two at one time, the first given. */
function latestOf(id: string, databases: Accounts[]): MemberRow {
  const states = databases.flatMap((accounts) => accounts.get(id) ?? []);
  const latest = states.reduce((best, state) =>
    best.changedAt !== null && (state.changedAt ?? "") > best.changedAt
      ? state
      : best,
  );
  return (states.find(({ row }) => row.erasedAt) ?? latest).row;
}

async function carryAccess(
  tx: Tx,
  { then, since }: Pair,
  { kept, undone }: CarriedOver,
): Promise<void> {
  const note = (list: AccountChange[], change: string): void =>
    void list.push({ account: since, change });

  if (then.active && !since.active) {
    await takeAccessAway(tx, then);
    if (!since.erasedAt) note(kept, "deactivated");
  }
  if (since.erasedAt) {
    await erase(tx, then.id);
    return note(kept, "erased");
  }
  if (!then.active && since.active) note(undone, "reactivated");
  if (then.role !== since.role) {
    await setRole(tx, then, since.role);
    note(kept, `role changed to ${since.role}`);
  }
  // A database of an older format has no value for the newer columns.
  const changed = CREDENTIALS.filter(
    (column) => since[column] !== undefined && since[column] !== then[column],
  );
  const values = changed.map((column) => [column, since[column]]);
  await updateRow(tx, "member", then.id, Object.fromEntries(values));
  if (changed.includes("passwordHash")) note(kept, "password changed");
  if (changed.includes("factorSecret")) note(kept, "second factor changed");
}

/** All the old addresses are cleared first, since one account may have taken over another's. */
async function carryEmails(
  tx: Tx,
  pairs: Pair[],
  { kept, undone }: CarriedOver,
): Promise<void> {
  const setEmail = (then: MemberRow, email: string | null): Promise<void> =>
    updateRow(tx, "member", then.id, detailColumns({ ...then, email }));
  const changed = pairs.filter(
    ({ then, since }) => !since.erasedAt && then.email !== since.email,
  );
  for (const { then } of changed) await setEmail(then, null);
  for (const { then, since } of changed) {
    if (since.email && (await findMemberByEmail(tx, since.email))) {
      const change = "e-mail now another account's, so this one has none";
      undone.push({ account: since, change });
    } else {
      await setEmail(then, since.email);
      kept.push({ account: since, change: "e-mail changed" });
    }
  }
}

async function carryAccounts(
  tx: Tx,
  replaced: Accounts,
  earlier: Accounts[],
): Promise<CarriedOver> {
  const backup = await readAccounts(tx);
  const known = [...replaced.keys()].some((id) => backup.has(id));
  const result: CarriedOver = { known, kept: [], undone: [], unknown: [] };
  const pairs: Pair[] = [];
  for (const [id, { row: then }] of backup) {
    if (then.erasedAt) continue;
    // The backup competes too: one that is newer than the database must not get that database's older access.
    const since = latestOf(id, [replaced, backup, ...earlier]);
    if (since !== then) pairs.push({ then, since });
    else if (!replaced.has(id)) result.unknown.push(then);
  }
  for (const pair of pairs) await carryAccess(tx, pair, result);
  await carryEmails(tx, pairs, result);
  for (const [id, { row }] of replaced)
    if (!backup.has(id) && !row.erasedAt)
      result.undone.push({ account: row, change: "account made" });
  return result;
}

/** The backups that exist and the time that has passed are not turned back either. */
async function carryServerRecords(tx: Tx, replaced: Sql): Promise<void> {
  const backups = await readBackupRecord(replaced).catch(() => undefined);
  const clock = await readClockRecord(replaced).catch(() => undefined);
  if (backups?.lastGoodOn) await saveBackupRecord(tx, backups);
  if (clock?.seenAt) await saveClockRecord(tx, clock);
}

/**
 * `tx` is a write on the backup's working copy. Whatever cannot be read of the replaced database is left out.
 * `earlier` holds the accounts that earlier restores replaced, which matter when one of those chose the wrong backup.
 */
export async function carryOver(
  tx: Tx,
  replaced: Sql,
  earlier: Accounts[],
): Promise<CarriedOver> {
  const carried = await carryAccounts(
    tx,
    await readAccounts(replaced),
    earlier,
  );
  await endEverySignIn(tx, "restored");
  await carryServerRecords(tx, replaced);
  return carried;
}
