import { existsSync } from "node:fs";
import { mkdir, readdir, rm } from "node:fs/promises";
import { join } from "node:path";
import type { Engine } from "./engine";
import { writeSnapshot } from "./snapshots";

const DAILY_BACKUPS_KEPT = 7;

const backupFolder = (dataDir: string): string => join(dataDir, "backups");

/** Writes DATA_DIR/backups/NAME.db, unless it is there already. */
async function keepBackup(
  engine: Engine,
  dataDir: string,
  name: string,
): Promise<string> {
  await mkdir(backupFolder(dataDir), { recursive: true, mode: 0o700 });
  const file = join(backupFolder(dataDir), `${name}.db`);
  if (!existsSync(file)) await writeSnapshot(engine, file);
  return file;
}

export function backUpNow(
  engine: Engine,
  dataDir: string,
  why: string,
  now: string,
): Promise<string> {
  return keepBackup(engine, dataDir, `${why}-${now.replaceAll(":", "")}`);
}

export async function keepDailyBackups(
  engine: Engine,
  dataDir: string,
  today: string,
): Promise<void> {
  await keepBackup(engine, dataDir, `daily-${today}`);
  const names = (await readdir(backupFolder(dataDir)))
    .filter((name) => name.startsWith("daily-"))
    .sort();
  const kept = names
    .filter((name) => name.endsWith(".db"))
    .slice(-DAILY_BACKUPS_KEPT);
  // This also clears what a server that was killed left half written on an earlier day.
  for (const name of names) {
    if (!kept.includes(name) && !name.includes(today))
      await rm(join(backupFolder(dataDir), name), { force: true });
  }
}
