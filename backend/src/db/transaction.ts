import { CompiledQuery } from "kysely";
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
