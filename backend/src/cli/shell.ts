// What the commands share.
import type { z } from "zod";
import { readEnvironment } from "../config/environment";
import { openExistingStore } from "../db/open";
import type { Store } from "../db/store";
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

/** Safe beside a running server: writes take the same lock as its own. */
export async function withStore(
  work: (store: Store) => Promise<void>,
): Promise<void> {
  const store = await openExistingStore(readEnvironment(process.env), Date.now);
  await work(store).finally(() => store.close());
}
