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

const LOCK_WAIT_MS = 5000;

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

const SAFE_PRAGMAS = [
  "journal_mode = WAL",
  // The driver's default under WAL loses acknowledged writes in a power cut.
  "synchronous = FULL",
  "temp_store = MEMORY",
  // A rush changes the same index pages over and over. A longer log copies each back fewer times.
  "wal_autocheckpoint = 20000",
];

/** A scratch file is thrown away after a crash, so it need not wait for the disk. */
const SCRATCH_PRAGMAS = ["journal_mode = DELETE", "synchronous = OFF"];

export function openSqlite(file: string, { scratch = false } = {}): Engine {
  const connection = new Database(file, { timeout: LOCK_WAIT_MS });
  try {
    for (const pragma of scratch ? SCRATCH_PRAGMAS : SAFE_PRAGMAS)
      connection.pragma(pragma);
    connection.pragma("foreign_keys = ON");
    connection.pragma("secure_delete = ON");
  } catch (error) {
    connection.close();
    throw error;
  }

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
    beginLong: "begin immediate",
    // Taking Kysely's one connection keeps this out of an open write. If another process is in the way, it gives up until the next call.
    emptyLog: () =>
      db.connection().execute(async () => {
        connection.pragma("busy_timeout = 0");
        try {
          connection.pragma("wal_checkpoint(TRUNCATE)");
        } finally {
          connection.pragma(`busy_timeout = ${LOCK_WAIT_MS}`);
        }
      }),
  };
}
