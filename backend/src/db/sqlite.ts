import Database from "better-sqlite3";
import { Kysely, SqliteDialect, type SqliteDatabase } from "kysely";
import { LRUCache } from "lru-cache";
import type { Engine } from "./engine";

export const IN_MEMORY = ":memory:";

const PAGES_A_STEP = 100;

/** A write by another process sends SQLite's copy back to its start. Then it takes the rest in one step, or it might never end. */
function copyInSteps(
  connection: Database.Database,
  target: string,
): Promise<unknown> {
  let pagesLeft = Infinity;
  return connection.backup(target, {
    progress: ({ totalPages, remainingPages }) => {
      const restarted = remainingPages >= pagesLeft;
      pagesLeft = remainingPages;
      return restarted ? 2 * totalPages : PAGES_A_STEP;
    },
  });
}

export function openSqlite(file: string): Engine {
  const connection = new Database(file);
  connection.pragma("journal_mode = WAL");
  // The driver's default under WAL loses acknowledged writes in a power cut.
  connection.pragma("synchronous = FULL");
  connection.pragma("foreign_keys = ON");
  connection.pragma("secure_delete = ON");
  connection.pragma("temp_store = MEMORY");
  connection.pragma("cache_size = -48000");
  // A rush changes the same index pages over and over. A longer log copies each back fewer times.
  connection.pragma("wal_autocheckpoint = 10000");

  const statements = new LRUCache<string, Database.Statement>({
    max: 500,
    memoMethod: (text) => connection.prepare(text),
  });
  const database: SqliteDatabase = {
    prepare: (text) => statements.memo(text),
    close: () => connection.close(),
    get inTransaction() {
      return connection.inTransaction;
    },
  };
  return {
    db: new Kysely({ dialect: new SqliteDialect({ database }) }),
    dialect: "sqlite",
    // A plain "begin" fails, rather than waits, when a second process is writing.
    begin: "begin immediate",
    commit: "commit",
    beginSnapshot: "begin",
    copyInto: (target) => copyInSteps(connection, target),
  };
}
