import { randomUUID } from "node:crypto";
import { open, rename, rm } from "node:fs/promises";

/** What SQLite may keep beside a database, and the database itself. */
export const SQLITE_SUFFIXES = ["-wal", "-shm", "-journal", ""];

/** Makes a file that only its owner can read. It gets its name only when `fill` has succeeded and it is on disk. */
export async function writeWholeFile(
  file: string,
  fill: (partial: string) => Promise<void>,
): Promise<void> {
  const partial = `${file}.${randomUUID()}.partial`;
  const handle = await open(partial, "wx", 0o600);
  try {
    await fill(partial);
    await handle.sync();
    await rename(partial, file);
  } finally {
    await handle.close();
    for (const suffix of SQLITE_SUFFIXES)
      await rm(partial + suffix, { force: true });
  }
}
