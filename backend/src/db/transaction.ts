import { CompiledQuery, SelectQueryNode, type RootOperationNode } from "kysely";
import type { Engine, Sql } from "./engine";

export async function inTransaction<T>(
  engine: Engine,
  { begin, commit }: Pick<Engine, "begin" | "commit">,
  work: (tx: Sql) => Promise<T>,
): Promise<T> {
  return engine.db.connection().execute(async (db) => {
    const run = (text: string) => db.executeQuery(CompiledQuery.raw(text));
    try {
      await run(begin);
      const result = await work(engine.within(db));
      await run(commit);
      return result;
    } catch (error) {
      // The first error is the one to report; after it there may be nothing left to roll back.
      await run("rollback").catch(() => {});
      throw error;
    }
  });
}

/** The same connection, which calls back before each query that is not a select. */
export function watchingWrites(tx: Sql, onWrite: () => void): Sql {
  const see = (node: RootOperationNode): RootOperationNode => {
    if (!SelectQueryNode.is(node)) onWrite();
    return node;
  };
  return {
    dialect: tx.dialect,
    db: tx.db.withPlugin({
      transformQuery: ({ node }) => see(node),
      transformResult: async ({ result }) => result,
    }),
    run: (query, parameters) => {
      see(query.query);
      return tx.run(query, parameters);
    },
  };
}
