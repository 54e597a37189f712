import {
  sql,
  type Compilable,
  type CompiledQuery,
  type Expression,
} from "kysely";
import type { Db, Sql } from "./engine";

class Slot {
  constructor(readonly name: string) {}
}

export type Slots<P> = { [K in keyof P]: Expression<P[K]> };

const slots: unknown = new Proxy(
  {},
  { get: (_, name) => sql.val(new Slot(String(name))) },
);

export interface Prepared<P, R> {
  all: (on: Sql, values: P) => Promise<R[]>;
  one: (on: Sql, values: P) => Promise<R | undefined>;
}

/** A query that is built once. On the hot paths, building costs several times more than running. */
export function prepared<P extends object, R>(
  build: (db: Db, slots: Slots<P>) => Compilable<R>,
): Prepared<P, R> {
  const compiled: Partial<Record<Sql["dialect"], CompiledQuery<R>>> = {};
  const all = (on: Sql, values: P): Promise<R[]> => {
    const query = (compiled[on.dialect] ??= build(
      on.db,
      slots as Slots<P>,
    ).compile());
    const parameters = query.parameters.map((value) =>
      value instanceof Slot ? values[value.name as keyof P] : value,
    );
    return on.run(query, parameters);
  };
  return { all, one: async (on, values) => (await all(on, values))[0] };
}
