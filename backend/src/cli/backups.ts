import { existsSync } from "node:fs";
import { resolve } from "node:path";
import { readEnvironment } from "../config/environment";
import { newBackupFile } from "../db/backups/folder";
import { writeBackup } from "../db/backups/writing";
import { refuseMissingDatabase } from "../db/connect";
import { isoOf } from "../utils/clock";
import { print } from "./shell";

/** Does not migrate, so it is safe beside a server of an older version. */
export async function backUp(named: string | undefined): Promise<void> {
  const place = readEnvironment(process.env);
  refuseMissingDatabase(place);
  if (named && existsSync(named))
    throw new Error(`${named} already exists. Choose another name`);
  const file =
    named ?? (await newBackupFile(place, "manual", isoOf(Date.now())));
  await writeBackup(place, file).catch((error: Error) => {
    throw new Error(`No backup was written: ${error.message}`);
  });
  print(`Backup written to ${resolve(file)}, and checked`);
}
