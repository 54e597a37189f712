// What the commands share.
import type { z } from "zod";
import { readEnvironment } from "../config/environment";
import { newestBackup } from "../db/backups/folder";
import { refuseMissingDatabase, whereIs, type Place } from "../db/connect";
import { openStore } from "../db/open";
import type { Store } from "../db/store";
import { hasAnyAccount } from "../repository/members";
import { invalidInput } from "../utils/refusal";

export function print(...lines: string[]): void {
  process.stdout.write(`${lines.join("\n")}\n`);
}

export function printCredentials(email: string, password: string): void {
  print(`Staff account: ${email}`, `Temporary password: ${password}`);
}

export function checked<T extends z.ZodType>(
  schema: T,
  input: unknown,
): z.output<T> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  throw invalidInput(
    result.error.issues.map((issue) => [issue.path.join("."), issue.message]),
  );
}

/** An empty database beside backups is a gym that was lost, not a new one. */
export async function openGym(place: Place): Promise<Store> {
  // Looked for first, since a second server may be making this gym and its first backup right now.
  const backup = await newestBackup(place).catch(() => undefined);
  const store = await openStore(place, Date.now);
  if (!backup || (await hasAnyAccount(store.engine))) return store;
  await store.close();
  throw new Error(
    `The database ${whereIs(place)} is empty, but there are backups. To bring the gym back, run "gym-booking restore ${backup}". To start a new gym, move the backups away first`,
  );
}

/** Safe beside a running server: writes take the same lock as its own. */
export async function withStore(
  work: (store: Store) => Promise<void>,
): Promise<void> {
  const environment = readEnvironment(process.env);
  refuseMissingDatabase(environment);
  const store = await openGym(environment);
  await work(store).finally(() => store.close());
}
