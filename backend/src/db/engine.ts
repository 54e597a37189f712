import type { CompiledQuery, Kysely } from "kysely";
import type { Tables } from "./tables";

export type Db = Kysely<Tables>;

/** What a query runs on: the database itself, or the connection of an open write. */
export interface Sql {
  db: Db;
  dialect: "sqlite" | "postgres";
  /** Runs a query that is already built, by the shortest way that the driver has. */
  run: <R>(query: CompiledQuery<R>, parameters: unknown[]) => Promise<R[]>;
}

export function runOn(db: Db): Sql["run"] {
  return async <R>(query: CompiledQuery<R>, parameters: unknown[]) =>
    (await db.executeQuery<R>({ ...query, parameters })).rows;
}

/** All that differs between the two databases. */
export interface Engine extends Sql {
  /** What the queries of a transaction run on, given its connection. */
  within: (connection: Db) => Sql;
  /** Opens a transaction that no other writer can overlap. */
  begin: string;
  commit: string;
  /** As `begin`, without the time limits, for a migration or a restore. */
  beginLong: string;
  /** Moves recent commits into the main file, and leaves no older copy of a page beside it. */
  emptyLog?: () => Promise<void>;
  /** Calls back when another server may have committed. Returns how to stop. */
  onForeignCommit?: (listener: () => void) => () => Promise<void>;
}
