import { existsSync } from "node:fs";
import { mkdir, writeFile } from "node:fs/promises";
import { join } from "node:path";
import type { Environment } from "../config/environment";
import type { Engine } from "./engine";
import { openSqlite } from "./sqlite";

/** Where a gym's database and backups are. */
export type Place = Pick<
  Environment,
  "DATA_DIR" | "DATABASE_URL" | "BACKUP_DIR"
>;

export const sqliteFile = (place: Place): string =>
  join(place.DATA_DIR, "gym.db");

/** Leaves out PostgreSQL's address, which may hold a password. */
export const whereIs = (place: Place): string =>
  place.DATABASE_URL ? "at DATABASE_URL" : `in ${place.DATA_DIR} (DATA_DIR)`;

/** Connects to the database as it is, and makes SQLite's file where there is none. */
export async function connect(place: Place): Promise<Engine> {
  if (place.DATABASE_URL)
    return (await import("./postgres")).openPostgres(place.DATABASE_URL);
  await mkdir(place.DATA_DIR, { recursive: true, mode: 0o700 });
  // Made here for its mode, which SQLite gives to its side files too.
  if (!existsSync(sqliteFile(place)))
    await writeFile(sqliteFile(place), "", { mode: 0o600, flag: "a" });
  return openSqlite(sqliteFile(place));
}

/** For commands that only make sense on a gym that exists: a mistyped DATA_DIR must not start an empty one. */
export function refuseMissingDatabase(place: Place): void {
  if (!place.DATABASE_URL && !existsSync(sqliteFile(place)))
    throw new Error(
      `There is no database in ${place.DATA_DIR}. Set DATA_DIR as the server has it`,
    );
}
