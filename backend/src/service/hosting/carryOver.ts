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

export interface AccountChange {
  /** As it is after the restore, or as it was if it is gone. */
  account: MemberRow;
  change: string;
}

export interface CarriedOver {
  /** False where the replaced database was empty, unreadable or another gym's. */
  known: boolean;
  kept: AccountChange[];
  undone: AccountChange[];
}

/** The address is half of a credential: the old one may be what a former owner of the account knows. */
async function carryEmail(
  tx: Tx,
  then: MemberRow,
  email: string | null,
): Promise<boolean> {
  if (email && (await findMemberByEmail(tx, email))) return false;
  await updateRow(tx, "member", then.id, detailColumns({ ...then, email }));
  return true;
}

/** Brings one account of the backup (`then`) up to the access that it has in the replaced database (`since`). */
async function carryAccount(
  tx: Tx,
  then: MemberRow,
  since: MemberRow,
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
  if (then.email !== since.email)
    note(
      (await carryEmail(tx, then, since.email)) ? kept : undone,
      "e-mail changed",
    );

  // A database of an older format has no value for the newer columns.
  const differs = (column: keyof MemberRow): boolean =>
    since[column] !== undefined && since[column] !== then[column];
  const changed = CREDENTIALS.filter(differs).map((column) => [
    column,
    since[column],
  ]);
  await updateRow(tx, "member", then.id, Object.fromEntries(changed));
  if (differs("passwordHash")) note(kept, "password changed");
  if (differs("factorSecret")) note(kept, "second factor changed");
}

async function carryAccounts(tx: Tx, replaced: Sql): Promise<CarriedOver> {
  const current = await allAccounts(replaced).catch(() => []);
  const changedSince = await lastAccountEvents(replaced).catch(() => undefined);
  const changedThen = await lastAccountEvents(tx);
  const backedUp = new Map((await allAccounts(tx)).map((row) => [row.id, row]));
  const known = current.some(({ id }) => backedUp.has(id));
  const result: CarriedOver = { known, kept: [], undone: [] };
  if (!known) return result;

  // Erasures go first, since they free addresses that other accounts may have taken.
  current.sort((a, b) => Number(!a.erasedAt) - Number(!b.erasedAt));
  for (const since of current) {
    const then = backedUp.get(since.id);
    // Restoring a backup that is newer than the database must not bring the database's older access back.
    const backupIsNewer =
      changedSince &&
      (changedThen.get(since.id) ?? "") > (changedSince.get(since.id) ?? "");
    if (!then) {
      if (!since.erasedAt)
        result.undone.push({ account: since, change: "account made" });
    } else if (!then.erasedAt && (since.erasedAt || !backupIsNewer))
      await carryAccount(tx, then, since, result);
  }
  return result;
}

/** The backups that exist and the time that has passed are not turned back either. */
async function carryServerRecords(tx: Tx, replaced: Sql): Promise<void> {
  const backups = await readBackupRecord(replaced).catch(() => undefined);
  const clock = await readClockRecord(replaced).catch(() => undefined);
  if (backups?.lastGoodOn) await saveBackupRecord(tx, backups);
  if (clock?.seenAt) await saveClockRecord(tx, clock);
}

/** `tx` is a write on the backup's working copy. Whatever cannot be read of the replaced database is left out. */
export async function carryOver(tx: Tx, replaced: Sql): Promise<CarriedOver> {
  const carried = await carryAccounts(tx, replaced);
  await endEverySignIn(tx, "restored");
  await carryServerRecords(tx, replaced);
  return carried;
}
