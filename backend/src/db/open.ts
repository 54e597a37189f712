import { rm } from "node:fs/promises";
import type { Environment } from "../config/environment";
import { isoOf, type Clock } from "../utils/clock";
import { newBackupFile } from "./backups/folder";
import { writeBackup } from "./backups/writing";
import { connect, whereIs, type Place } from "./connect";
import type { Engine } from "./engine";
import { SCHEMA_VERSION, schemaVersion, upgrade } from "./migration";
import { outageOf } from "./outages";
import { IN_MEMORY, openSqlite } from "./sqlite";
import { Store } from "./store";

async function backUpAndUpgrade(
  place: Place,
  engine: Engine,
  clock: Clock,
): Promise<void> {
  const why = `before-format-${SCHEMA_VERSION}`;
  const file = await newBackupFile(place, why, isoOf(clock()));
  await writeBackup(place, file);
  await upgrade(engine).catch(async (error: unknown) => {
    // The database is unchanged, and a service that keeps restarting would fill the disk with these.
    await rm(file);
    throw error;
  });
}

/** Opens the gym's database and brings it up to date, after a backup. */
export async function openStore(
  place: Place & Pick<Environment, "PUSH_RELAY_URL">,
  clock: Clock,
): Promise<Store> {
  let engine: Engine | undefined;
  try {
    engine = await connect(place);
    const version = await schemaVersion(engine);
    if (version === 0) await upgrade(engine);
    else if (version < SCHEMA_VERSION)
      await backUpAndUpgrade(place, engine, clock);
    return new Store(engine, clock, Boolean(place.PUSH_RELAY_URL));
  } catch (error) {
    await engine?.db.destroy();
    const { message, code } = error as NodeJS.ErrnoException;
    const remedy =
      outageOf(error) === "damaged"
        ? '. Go back to a backup with "gym-booking restore <file> --force"'
        : "";
    throw new Error(
      `Cannot open the database ${whereIs(place)}: ${message || code}${remedy}`,
    );
  }
}

export async function openMemoryStore(clock: Clock): Promise<Store> {
  const engine = openSqlite(IN_MEMORY);
  await upgrade(engine);
  return new Store(engine, clock);
}
