import Database from "better-sqlite3";
import {
  Kysely,
  SqliteDialect,
  type SqliteDatabase,
  type SqliteStatement,
} from "kysely";
import { LRUCache } from "lru-cache";
import { runOn, type Db, type Engine, type Sql } from "./engine";

export const IN_MEMORY = ":memory:";

const PAGES_A_STEP = 100;
const LOCK_WAIT_MS = 5000;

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

/** The driver is slow to make row objects, so it gives arrays, which are named here. */
function withFastRows(statement: Database.Statement): SqliteStatement {
  const { reader } = statement;
  const names = reader ? statement.columns().map(({ name }) => name) : [];
  const named = (values: unknown): unknown => {
    const row: Record<string, unknown> = {};
    for (let n = 0; n < names.length; n++)
      row[names[n] as string] = (values as unknown[])[n];
    return row;
  };
  if (reader) statement.raw();
  return {
    reader,
    run: (parameters) => statement.run(...parameters),
    all: (parameters) => statement.all(...parameters).map(named),
    *iterate(parameters) {
      for (const values of statement.iterate(...parameters))
        yield named(values);
    },
  };
}

export function openSqlite(file: string): Engine {
  const connection = new Database(file, { timeout: LOCK_WAIT_MS });
  connection.pragma("journal_mode = WAL");
  // The driver's default under WAL loses acknowledged writes in a power cut.
  connection.pragma("synchronous = FULL");
  connection.pragma("foreign_keys = ON");
  connection.pragma("secure_delete = ON");
  connection.pragma("temp_store = MEMORY");
  // A rush changes the same index pages over and over. A longer log copies each back fewer times.
  connection.pragma("wal_autocheckpoint = 20000");

  const statements = new LRUCache<string, SqliteStatement>({ max: 500 });
  const prepare = (text: string): SqliteStatement => {
    let statement = statements.get(text);
    if (!statement) {
      statement = withFastRows(connection.prepare(text));
      statements.set(text, statement);
    }
    return statement;
  };
  const database: SqliteDatabase = {
    prepare,
    close: () => connection.close(),
    get inTransaction() {
      return connection.inTransaction;
    },
  };
  const db: Db = new Kysely({ dialect: new SqliteDialect({ database }) });
  const runAtOnce = (async ({ sql }, parameters) => {
    const statement = prepare(sql);
    if (statement.reader) return statement.all(parameters);
    statement.run(parameters);
    return [];
  }) as Sql["run"];
  const runInTurn = runOn(db);
  return {
    db,
    dialect: "sqlite",
    // There is one connection, so a read waits for an open write, or it would see what may yet be undone.
    run: (query, parameters) =>
      (connection.inTransaction ? runInTurn : runAtOnce)(query, parameters),
    within: (open) => ({ db: open, dialect: "sqlite", run: runAtOnce }),
    // A plain "begin" fails, rather than waits, when a second process is writing.
    begin: "begin immediate",
    commit: "commit",
    beginSnapshot: "begin",
    // Kysely's turn keeps it out of an open write. It waits for no other process: the next call will do.
    emptyLog: () =>
      db.connection().execute(async () => {
        connection.pragma("busy_timeout = 0");
        try {
          connection.pragma("wal_checkpoint(TRUNCATE)");
        } finally {
          connection.pragma(`busy_timeout = ${LOCK_WAIT_MS}`);
        }
      }),
    copyInto: (target) => copyInSteps(connection, target),
  };
}
