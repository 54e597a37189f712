import { constants, existsSync } from "node:fs";
import { chmod, copyFile, mkdir, mkdtemp, rename, rm } from "node:fs/promises";
import { join } from "node:path";
import { sql } from "kysely";
import { connect, sqliteFile, type Place } from "../connect";
import type { Engine, Sql } from "../engine";
import { migrate, schemaVersion, upgrade } from "../migration";
import { outageOf } from "../outages";
import { openSqlite } from "../sqlite";
import { announceEverything } from "../store";
import { inTransaction } from "../transaction";
import { checkFile } from "./checking";
import { SQLITE_SUFFIXES } from "./files";
import { copyPagesOver } from "./pages";
import { copyRowsOver } from "./rows";
import { runInThread } from "./thread";

/** A backup's private copy, in the current format. Changing it leaves the backup as it is. */
export interface WorkingCopy {
  engine: Engine;
  file: string;
  /** The backup's full check, which goes on in another thread meanwhile. */
  checked: Promise<void>;
}

async function copyInto(file: string, backup: string): Promise<string> {
  // A gym.db that was moved away keeps its latest commits in the second file.
  const suffixes = existsSync(`${backup}-wal`) ? ["", "-wal"] : [""];
  for (const suffix of suffixes) {
    await copyFile(backup + suffix, file + suffix, constants.COPYFILE_FICLONE);
    await chmod(file + suffix, 0o600);
  }
  return file;
}

export async function withWorkingCopy(
  place: Place,
  { backup, script }: { backup: string; script: string },
  work: (copy: WorkingCopy) => Promise<void>,
): Promise<void> {
  // Not in the system's temporary folder, which is often held in memory.
  await mkdir(place.DATA_DIR, { recursive: true, mode: 0o700 });
  const folder = await mkdtemp(join(place.DATA_DIR, "restoring-"));
  let checkEnded: Promise<unknown> | undefined;
  let engine: Engine | undefined;
  try {
    const check = await copyInto(join(folder, "check.db"), backup);
    const checked = runInThread(script, { check });
    checkEnded = Promise.allSettled([checked]);
    const file = await copyInto(join(folder, "copy.db"), backup);
    checkFile(file, { quick: true });
    engine = openSqlite(file, { scratch: true });
    await upgrade(engine);
    await work({ engine, file, checked });
  } finally {
    await Promise.all([engine?.db.destroy(), checkEnded]);
    await rm(folder, { recursive: true });
  }
}

/** Undefined where SQLite's file is too damaged to open. Refuses a database from a newer version. */
export async function connectIfReadable(
  place: Place,
): Promise<Engine | undefined> {
  let engine: Engine | undefined;
  try {
    engine = await connect(place);
    await schemaVersion(engine);
    return engine;
  } catch (error) {
    await engine?.db.destroy();
    if (place.DATABASE_URL || outageOf(error) !== "damaged") throw error;
    return undefined;
  }
}

/** Renames SQLite's files, and returns the database's new name. */
export async function moveAside(place: Place, now: string): Promise<string> {
  const file = sqliteFile(place);
  const aside = `${file}.damaged-${now.replaceAll(":", "")}`;
  for (const suffix of SQLITE_SUFFIXES)
    if (existsSync(file + suffix)) await rename(file + suffix, aside + suffix);
  return aside;
}

async function lastSignal({ db }: Sql): Promise<number> {
  const { rows } = await sql<{
    seq: number;
  }>`select seq from sqlite_sequence where name = 'signal'`.execute(db);
  return rows[0]?.seq ?? 0;
}

/** A running server waits for signals past the last that it saw, so the copy must count on from there. */
async function continueSignals(live: Sql, copy: Sql): Promise<void> {
  const seq = Math.max(
    await lastSignal(live).catch(() => 0),
    await lastSignal(copy),
  );
  await copy.db.deleteFrom("signal").execute();
  await sql`delete from sqlite_sequence where name = 'signal'`.execute(copy.db);
  await sql`insert into sqlite_sequence values ('signal', ${sql.lit(seq)})`.execute(
    copy.db,
  );
}

interface Replacement {
  copy: WorkingCopy;
  /** Runs once nobody else can write, and before anything is replaced. It may read the database and change the copy. */
  whileLocked: () => Promise<void>;
  onProgress: (share: number) => void;
}

/** Puts the copy in the database's place, all or nothing, also under running servers. */
export async function replaceDatabase(
  place: Place,
  live: Engine,
  { copy, whileLocked, onProgress }: Replacement,
): Promise<void> {
  if (live.dialect === "postgres") {
    const { beginLong: begin, commit } = live;
    return inTransaction(live, { begin, commit }, async (tx) => {
      await whileLocked();
      await migrate(tx);
      await copyRowsOver(copy.engine, tx, onProgress);
      await announceEverything(tx);
      await copy.checked;
    });
  }
  const prepare = async (): Promise<void> => {
    await whileLocked();
    await continueSignals(live, copy.engine);
    await announceEverything(copy.engine);
    await copy.checked;
  };
  await copyPagesOver(copy.file, sqliteFile(place), prepare, onProgress);
  // The pages were written without waiting for the disk, which this does.
  await live.emptyLog?.();
}
