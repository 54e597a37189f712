import { existsSync } from "node:fs";
import { mkdir, writeFile } from "node:fs/promises";
import { join } from "node:path";
import type { Environment } from "../config/environment";
import { isoOf, type Clock } from "../utils/clock";
import { backUpNow } from "./backups";
import type { Engine } from "./engine";
import { migrate, SCHEMA_VERSION, schemaVersion } from "./migration";
import { IN_MEMORY, openSqlite } from "./sqlite";
import { Store } from "./store";
import { Writer } from "./writer";

type Place = Pick<Environment, "DATA_DIR" | "DATABASE_URL" | "PUSH_RELAY_URL">;

const sqliteFile = (place: Place): string => join(place.DATA_DIR, "gym.db");

async function connect(place: Place): Promise<Engine> {
  if (place.DATABASE_URL)
    return (await import("./postgres")).openPostgres(place.DATABASE_URL);
  await mkdir(place.DATA_DIR, { recursive: true, mode: 0o700 });
  // Made here for its mode, which SQLite gives to its side files too.
  if (!existsSync(sqliteFile(place)))
    await writeFile(sqliteFile(place), "", { mode: 0o600, flag: "a" });
  return openSqlite(sqliteFile(place));
}

/** Opens the gym's database and brings it up to date. */
export async function openStore(place: Place, clock: Clock): Promise<Store> {
  let engine: Engine | undefined;
  try {
    engine = await connect(place);
    const version = await schemaVersion(engine);
    if (version < SCHEMA_VERSION) {
      if (version > 0 && engine.dialect === "sqlite") {
        await backUpNow(
          engine,
          place.DATA_DIR,
          `before-format-${SCHEMA_VERSION}`,
          isoOf(clock()),
        );
      }
      await new Writer(engine).write(migrate);
    }
    return new Store(engine, clock, Boolean(place.PUSH_RELAY_URL));
  } catch (error) {
    await engine?.db.destroy();
    const { message, code } = error as NodeJS.ErrnoException;
    const where = place.DATABASE_URL
      ? "at DATABASE_URL"
      : `in ${place.DATA_DIR} (DATA_DIR)`;
    throw new Error(`Cannot open the database ${where}: ${message || code}`);
  }
}

/** For commands that only make sense on a gym that exists: a mistyped DATA_DIR must not start an empty one. */
export function openExistingStore(place: Place, clock: Clock): Promise<Store> {
  if (!place.DATABASE_URL && !existsSync(sqliteFile(place))) {
    throw new Error(
      `There is no database in ${place.DATA_DIR}. Set DATA_DIR as the server has it`,
    );
  }
  return openStore(place, clock);
}

export async function openMemoryStore(clock: Clock): Promise<Store> {
  const engine = openSqlite(IN_MEMORY);
  await new Writer(engine).write(migrate);
  return new Store(engine, clock);
}
