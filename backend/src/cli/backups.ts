import { existsSync } from "node:fs";
import { resolve } from "node:path";
import { readEnvironment } from "../config/environment";
import { backUpNow } from "../db/backups";
import { openStore } from "../db/open";
import { withSnapshot, writeSnapshot } from "../db/snapshots";
import { hasAnyAccount } from "../repository/members";
import { isoOf } from "../utils/clock";
import { print, withStore } from "./shell";

export function backUp(file: string | undefined): Promise<void> {
  if (file && existsSync(file))
    throw new Error(`${file} already exists. Choose another name`);
  return withStore(async ({ engine, clock }) => {
    if (file) await writeSnapshot(engine, file);
    const written = file
      ? resolve(file)
      : await backUpNow(
          engine,
          readEnvironment(process.env).DATA_DIR,
          "manual",
          isoOf(clock()),
        );
    print(`Backup written to ${written}`);
  });
}

export function restore(file: string, force: boolean): Promise<void> {
  const environment = readEnvironment(process.env);
  return withSnapshot(file, async (load) => {
    const store = await openStore(environment, Date.now);
    try {
      if (await hasAnyAccount(store.engine)) {
        if (!force)
          throw new Error(
            "The database already holds a gym. Add --force to replace it",
          );
        print(
          `What was there is kept in ${await backUpNow(store.engine, environment.DATA_DIR, "before-restore", isoOf(store.clock()))}`,
        );
      }
      await store.write(null, async (tx) => {
        await load(tx);
      });
      print(`Restored ${file}`);
    } finally {
      await store.close();
    }
  });
}
