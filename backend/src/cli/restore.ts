import { can, worksAtGym } from "@gym/contract";
import { readEnvironment } from "../config/environment";
import { backupsMade, newBackupFile } from "../db/backups/folder";
import {
  connectIfReadable,
  moveAside,
  replaceDatabase,
  withWorkingCopy,
  type WorkingCopy,
} from "../db/backups/restoring";
import { writeUncheckedCopy } from "../db/backups/writing";
import { connect, type Place } from "../db/connect";
import type { Engine, Sql } from "../db/engine";
import { schemaVersion } from "../db/migration";
import { openSqlite } from "../db/sqlite";
import { Store } from "../db/store";
import { hasAnyAccount, type MemberRow } from "../repository/members";
import { allAccounts, totals, type Totals } from "../repository/restores";
import {
  carryOver,
  readAccounts,
  type Accounts,
  type AccountChange,
  type CarriedOver,
} from "../service/hosting/carryOver";
import { isoOf } from "../utils/clock";
import { print } from "./shell";

const KEPT_AS = "before-restore";
const NEEDS_FORCE =
  "the database already holds a gym. Add --force to replace it";

const TOTAL_NAMES: Record<keyof Totals, string> = {
  bookings: "bookings made",
  cancellations: "bookings cancelled",
  waitlistEntries: "waitlist entries",
  requests: "requests",
  classes: "classes added",
  ledgerLines: "changes to a balance",
};

const section = (heading: string, lines: string[]): string[] =>
  lines.length ? [heading, ...lines.map((line) => `  ${line}`)] : [];

const nameOf = ({ id, fullName, email, erasedAt }: MemberRow): string =>
  erasedAt ? `Member ${id}` : email ? `${fullName} <${email}>` : fullName;

const linesOf = (changes: AccountChange[]): string[] =>
  changes.map(({ account, change }) => `${nameOf(account)}: ${change}`);

async function countUndone(backup: Sql, replaced: Sql): Promise<string[]> {
  const [then, since] = [
    await totals(backup),
    await totals(replaced).catch(() => undefined),
  ];
  if (!since) return ["Bookings could not be counted: the database is damaged"];
  return (Object.keys(TOTAL_NAMES) as (keyof Totals)[])
    .filter((total) => since[total] > then[total])
    .map((total) => `${TOTAL_NAMES[total]}: ${since[total] - then[total]}`);
}

function reportOf(
  { known, kept, undone, unknown }: CarriedOver,
  counts: string[],
  accounts: MemberRow[],
): string[] {
  // With no database to compare, that would be every member, so only those who can see others are named.
  const toCheck = unknown.filter(
    ({ active, role }) => active && (known || worksAtGym(role)),
  );
  const hasStaff = accounts.some(
    ({ active, role }) => active && can(role, "manageMembers"),
  );
  return [
    ...section("Kept, from after the backup:", linesOf(kept)),
    ...section("Undone:", known ? [...linesOf(undone), ...counts] : []),
    ...section(
      "What happened to some accounts after the backup cannot be known. Deactivate or erase again anyone who has left since, and reset passwords that were changed. Check these accounts first:",
      toCheck.map((account) => `${nameOf(account)}: ${account.role}`),
    ),
    ...(hasStaff
      ? []
      : ['No staff account is active. Make one with "staff add".']),
    "Everyone must sign in again.",
  ];
}

/** Prints each tenth once. */
function progressPrinter(): (share: number) => void {
  let printed = -1;
  return (share) => {
    const tenths = Math.floor(share * 10);
    if (tenths > printed) print(`Loading: ${tenths * 10}%`);
    printed = tenths;
  };
}

async function openTarget(place: Place, force: boolean): Promise<Engine> {
  const live = await connectIfReadable(place);
  if (live) return live;
  if (!force)
    throw new Error("the database is damaged. Add --force to replace it");
  print(
    `The database could not be opened, and is now ${await moveAside(place, isoOf(Date.now()))}. If a server is running, restart it afterwards.`,
  );
  return connect(place);
}

async function keepWhatIsThere(
  place: Place,
  live: Sql,
  force: boolean,
): Promise<void> {
  // A gym whose members cannot be read is still a gym.
  const holdsGym =
    (await schemaVersion(live)) > 0 &&
    (await hasAnyAccount(live).catch(() => true));
  if (!holdsGym) return;
  if (!force) throw new Error(NEEDS_FORCE);
  const file = await newBackupFile(place, KEPT_AS, isoOf(Date.now()));
  await writeUncheckedCopy(place, file);
  print(`What was there is kept in ${file}`);
}

async function accountsIn(file: string): Promise<Accounts> {
  const engine = openSqlite(file, { scratch: true });
  return readAccounts(engine).finally(() => engine.db.destroy());
}

/** Passes over a copy that is too damaged to open. */
async function accountsBeforeEarlierRestores(
  place: Place,
): Promise<Accounts[]> {
  const files = await backupsMade(place, KEPT_AS).catch(() => []);
  const results = await Promise.allSettled(files.map(accountsIn));
  return results.flatMap((result) =>
    result.status === "fulfilled" ? [result.value] : [],
  );
}

async function load(
  place: Place,
  copy: WorkingCopy,
  force: boolean,
): Promise<void> {
  const earlier = await accountsBeforeEarlierRestores(place);
  const live = await openTarget(place, force);
  let report: string[] = [];
  // With the lock held, every write that was acknowledged is in the kept copy, and none can follow it.
  const whileLocked = async (): Promise<void> => {
    await keepWhatIsThere(place, live, force);
    const counts = await countUndone(copy.engine, live);
    report = await new Store(copy.engine, Date.now).write(null, async (tx) =>
      reportOf(
        await carryOver(tx, live, earlier),
        counts,
        await allAccounts(tx),
      ),
    );
  };
  await replaceDatabase(place, live, {
    copy,
    whileLocked,
    onProgress: progressPrinter(),
  }).finally(() => live.db.destroy());
  print(...report);
}

export async function restore(
  file: string,
  force: boolean,
  script: string,
): Promise<void> {
  const place = readEnvironment(process.env);
  print(`Checking ${file}`);
  await withWorkingCopy(place, { backup: file, script }, (copy) =>
    load(place, copy, force),
  ).catch((error: Error) => {
    throw new Error(`Cannot restore ${file}: ${error.message}`);
  });
  print(`Restored ${file}`);
}
