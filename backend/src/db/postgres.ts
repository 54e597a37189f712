import {
  Kysely,
  PostgresDialect,
  type PostgresPool,
  type PostgresPoolClient,
} from "kysely";
import pg from "pg";
import { runOn, type Db, type Engine, type Sql } from "./engine";

const GYM_LOCK = 4_961_001;
const CHANNEL = "gym_commit";
const RECONNECT_MS = 1000;

const BEGIN = "begin isolation level read committed";
// One lock for the whole gym matches SQLite's single writer and cannot deadlock.
const TAKE_LOCK = `select pg_advisory_xact_lock(${GYM_LOCK})`;

// A write gives up waiting for the lock, and PostgreSQL takes the lock back from a server that has frozen.
const TIME_LIMITS = `set local lock_timeout = '5s'; set local idle_in_transaction_session_timeout = '10s'; set local statement_timeout = '60s'`;
const LONG_TIME_LIMITS = `set local lock_timeout = '10min'; set local idle_in_transaction_session_timeout = '10min'`;

// A lost connection also fails the query that needs it, which is where it is reported.
const ignore = (): void => {};

function listenForCommits(
  config: pg.ClientConfig,
  listener: () => void,
): () => Promise<void> {
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  const connect = (): void => {
    const attempt = (client = new pg.Client(config));
    attempt.on("error", ignore).on("notification", listener);
    attempt.once("end", () => {
      retry = setTimeout(connect, RECONNECT_MS);
    });
    attempt
      .connect()
      .then(() => attempt.query(`listen ${CHANNEL}`))
      .catch(() => attempt.end());
  };
  connect();
  return async () => {
    clearTimeout(retry);
    await client.removeAllListeners("end").end();
  };
}

/** Names the statements in `names`, so that PostgreSQL plans each once a connection. */
function namingPool(pool: pg.Pool, names: Map<string, string>): PostgresPool {
  return {
    end: () => pool.end(),
    connect: async () => {
      const client = await pool.connect();
      const query = (text: string, values: unknown[]) =>
        client.query({ name: names.get(text), text, values });
      return {
        release: () => client.release(),
        query: query as unknown as PostgresPoolClient["query"],
      };
    },
  };
}

export function openPostgres(connectionString: string): Engine {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const config = {
    connectionString,
    types,
    connectionTimeoutMillis: 5000,
    keepAlive: true,
  };
  const pool = new pg.Pool(config);
  pool
    .on("error", ignore)
    .on("connect", (client) => client.on("error", ignore));
  const names = new Map<string, string>();
  const within = (db: Db): Sql => ({
    db,
    dialect: "postgres",
    run: (query, parameters) => {
      if (!names.has(query.sql)) names.set(query.sql, `q${names.size}`);
      return runOn(db)(query, parameters);
    },
  });
  return {
    ...within(
      new Kysely({
        dialect: new PostgresDialect({ pool: namingPool(pool, names) }),
      }),
    ),
    within,
    begin: `${BEGIN}; ${TIME_LIMITS}; ${TAKE_LOCK}`,
    beginLong: `${BEGIN}; ${LONG_TIME_LIMITS}; ${TAKE_LOCK}`,
    commit: `notify ${CHANNEL}; commit`,
    onForeignCommit: (listener) => listenForCommits(config, listener),
  };
}
