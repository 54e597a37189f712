// Copies between SQLite files, page by page, with SQLite's online backup.
import { setTimeout as pause } from "node:timers/promises";
import Database from "better-sqlite3";

const PAGES_A_STEP = 2000;
const LOCK_WAIT_MS = 30_000;
const LOCK_RETRY_MS = 5;

/** The source may be in use. It is copied in one step, since a write between two steps would start the copy again. */
export async function copyPagesOut(from: string, to: string): Promise<void> {
  const source = new Database(from, { fileMustExist: true });
  await source
    .backup(to, { progress: ({ totalPages }) => 2 * totalPages })
    .finally(() => source.close());
}

/** Resolves to false, having changed nothing, where another process holds the target's write lock. */
async function tryToReplace(
  source: Database.Database,
  target: string,
  whileLocked: () => Promise<void>,
  onProgress: (share: number) => void,
): Promise<boolean> {
  let started = false;
  let outcome: { error?: unknown } | undefined;
  const { totalPages } = await source.backup(target, {
    // SQLite takes the target's lock in a first step that copies nothing, and keeps it until the last.
    progress: ({ totalPages, remainingPages }) => {
      if (!started)
        whileLocked().then(
          () => (outcome = {}),
          (error: unknown) => (outcome = { error }),
        );
      started = true;
      if (!outcome) return 0;
      if ("error" in outcome) throw outcome.error;
      onProgress(1 - remainingPages / totalPages);
      return PAGES_A_STEP;
    },
  });
  return totalPages > 0;
}

/**
 * Replaces all of a database in one transaction, also one that is damaged or that a server has open.
 * `whileLocked` runs first, when nobody else can write to the target any more. It may still change the source.
 */
export async function copyPagesOver(
  from: string,
  target: string,
  whileLocked: () => Promise<void>,
  onProgress: (share: number) => void,
): Promise<void> {
  // Waiting for the source's lock would block the very thread that holds it.
  const source = new Database(from, { timeout: 0 });
  const giveUpAt = performance.now() + LOCK_WAIT_MS;
  try {
    while (!(await tryToReplace(source, target, whileLocked, onProgress))) {
      if (performance.now() > giveUpAt)
        throw new Error("another program keeps the database locked");
      await pause(LOCK_RETRY_MS);
    }
  } finally {
    source.close();
  }
}
