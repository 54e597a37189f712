// Where backups are kept, what they are called, and how many stay.
import { constants, existsSync } from "node:fs";
import { copyFile, mkdir, readdir, rm } from "node:fs/promises";
import { join } from "node:path";
import { mondayOf } from "@gym/contract";
import type { Place } from "../connect";
import { writeWholeFile } from "./files";

/** docs/hosting.md and docs/privacy.md state these counts. */
const SERIES = [
  { name: "daily", kept: 7, startOf: (day: string) => day },
  { name: "weekly", kept: 4, startOf: mondayOf },
  { name: "monthly", kept: 6, startOf: (day: string) => day.slice(0, 7) },
];

const dayIn = (name: string): string => /\d{4}-\d\d-\d\d/.exec(name)?.[0] ?? "";

export const backupFolder = (place: Place): string =>
  place.BACKUP_DIR ?? join(place.DATA_DIR, "backups");

async function fileNamed(place: Place, name: string): Promise<string> {
  await mkdir(backupFolder(place), { recursive: true, mode: 0o700 });
  return join(backupFolder(place), `${name}.db`);
}

export const dailyBackupFile = (place: Place, day: string): Promise<string> =>
  fileNamed(place, `daily-${day}`);

/** The name for a backup outside the series. These stay until someone deletes them. */
export const newBackupFile = (
  place: Place,
  why: string,
  now: string,
): Promise<string> => fileNamed(place, `${why}-${now.replaceAll(":", "")}`);

async function namesIn(folder: string): Promise<string[]> {
  return existsSync(folder) ? (await readdir(folder)).sort() : [];
}

/** The files that `newBackupFile` has named for one reason. */
export async function backupsMade(
  place: Place,
  why: string,
): Promise<string[]> {
  return (await namesIn(backupFolder(place)))
    .filter((name) => name.startsWith(`${why}-`) && name.endsWith(".db"))
    .map((name) => join(backupFolder(place), name));
}

/** Also looks in DATA_DIR, where the backups were before BACKUP_DIR was set. */
export async function newestBackup(place: Place): Promise<string | undefined> {
  for (const folder of [backupFolder(place), join(place.DATA_DIR, "backups")]) {
    const newest = (await namesIn(folder))
      .filter((name) => name.endsWith(".db") && dayIn(name))
      .sort((a, b) => dayIn(a).localeCompare(dayIn(b)))
      .at(-1);
    if (newest) return join(folder, newest);
  }
  return undefined;
}

/** Oldest first. A copy dated after today is in no series, since either it or today's date is wrong. */
async function copiesOf(
  place: Place,
  series: string,
  today: string,
): Promise<string[]> {
  return (await namesIn(backupFolder(place))).filter(
    (name) => name === `${series}-${dayIn(name)}.db` && dayIn(name) <= today,
  );
}

/** Today's daily backup is also this week's and this month's, if they have none yet. */
export async function fillSeries(place: Place, today: string): Promise<void> {
  const daily = await dailyBackupFile(place, today);
  for (const { name, startOf } of SERIES) {
    const latest = (await copiesOf(place, name, today)).at(-1);
    if (latest && dayIn(latest) >= startOf(today)) continue;
    await writeWholeFile(await fileNamed(place, `${name}-${today}`), (file) =>
      copyFile(daily, file, constants.COPYFILE_FICLONE),
    );
  }
}

/** Goes by count and never by age, so an old copy goes only when a checked one has taken its place. */
export async function pruneBackups(place: Place, today: string): Promise<void> {
  const surplus = (await namesIn(backupFolder(place))).filter(
    // What a process that was killed left half written on an earlier day.
    (name) => name.includes(".partial") && dayIn(name) && dayIn(name) < today,
  );
  for (const { name, kept } of SERIES)
    surplus.push(...(await copiesOf(place, name, today)).slice(0, -kept));
  for (const name of surplus)
    await rm(join(backupFolder(place), name), { force: true });
}
