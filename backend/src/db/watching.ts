// Every statement of a write passes through here, and reports the rows that it changed. So a write cannot
// forget to tell open apps: nothing in the services sends a signal.
import {
  DummyDriver,
  Kysely,
  type CompiledQuery,
  type DatabaseConnection,
  type QueryResult,
} from "kysely";
import { LRUCache } from "lru-cache";
import type { ChangedRow } from "./changes";
import type { Db, Sql } from "./engine";
import { TABLE_SIGNALS } from "./tables";
import type { Signal } from "./tables/signals";

const WRITE =
  /^(?!\s*select\b).*?\b(?:insert into|update|delete from) "?(\w+)"?( as )?/is;

interface Reporting {
  signal: Signal;
  /** The statement, returning the columns that its signal names as well. */
  sql: string;
  returnsOwnRows: boolean;
}

function reportingFor(sql: string): Reporting | false {
  const [, table = "", aliased] = WRITE.exec(sql) ?? [];
  const signal = (TABLE_SIGNALS as Record<string, Signal | null>)[table];
  if (!signal) return false;
  const column = (name?: string): string =>
    name ? `${aliased ? "" : `"${table}".`}"${name}"` : "null";
  const returnsOwnRows = /\breturning\b/i.test(sql);
  const columns = `${column(signal.member)} as "signalMember", ${column(signal.class)} as "signalClass"`;
  return {
    signal,
    sql: `${sql}${returnsOwnRows ? "," : " returning"} ${columns}`,
    returnsOwnRows,
  };
}

const reportings = new LRUCache<string, Reporting | false>({
  max: 1000,
  memoMethod: reportingFor,
});

type Reported = { signalMember: string | null; signalClass: string | null };

/** A Kysely that builds queries like `like`, and hands each to `executeQuery`. */
function kyselyOver(
  like: Db,
  executeQuery: (query: CompiledQuery) => Promise<QueryResult<unknown>>,
): Db {
  const executor = like.getExecutor();
  const connection = { executeQuery } as DatabaseConnection;
  const driver = Object.assign(new DummyDriver(), {
    acquireConnection: async () => connection,
  });
  return new Kysely({
    dialect: {
      createDriver: () => driver,
      createAdapter: () => executor.adapter,
      createQueryCompiler: () => executor,
      createIntrospector: () => like.introspection,
    },
  });
}

/** The same connection, which calls back with the rows that each statement changed. */
export function watching(
  open: Sql,
  onChange: (signal: Signal, rows: ChangedRow[]) => void,
): Sql {
  function report<R>(
    { signal, returnsOwnRows }: Reporting,
    rows: unknown[],
  ): R[] {
    const reported = rows as Reported[];
    onChange(
      signal,
      reported.map((row) => ({
        member: row.signalMember,
        class: row.signalClass,
      })),
    );
    return returnsOwnRows
      ? reported.map(({ signalMember, signalClass, ...row }) => row as R)
      : [];
  }

  return {
    dialect: open.dialect,
    run: async <R>(query: CompiledQuery<R>, parameters: unknown[]) => {
      const reporting = reportings.memo(query.sql);
      if (!reporting) return open.run(query, parameters);
      const { sql } = reporting;
      return report<R>(
        reporting,
        await open.run({ ...query, sql }, parameters),
      );
    },
    db: kyselyOver(open.db, async (query) => {
      const reporting = reportings.memo(query.sql);
      if (!reporting) return open.db.executeQuery(query);
      const { sql } = reporting;
      const { rows } = await open.db.executeQuery({ ...query, sql });
      return {
        rows: report(reporting, rows),
        numAffectedRows: BigInt(rows.length),
      };
    }),
  };
}
