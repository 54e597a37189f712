import { chunksOf } from "@gym/contract";
import { sql, type CompiledQuery, type Insertable } from "kysely";
import type { Sql } from "./engine";
import type { Tables } from "./tables";

export const ROWS_AN_INSERT = 200;

/** For rows that all have the same columns. The statement is built once for each size of chunk. */
export async function insertRows<T extends keyof Tables>(
  on: Sql,
  table: T,
  rows: Insertable<Tables[T]>[],
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {}) as (keyof Insertable<Tables[T]> &
    string)[];
  const blankRow = sql`(${sql.join(columns.map(() => null))})`;
  let query: CompiledQuery | undefined;
  for (const chunk of chunksOf(rows, ROWS_AN_INSERT)) {
    const values = chunk.flatMap((row) => columns.map((column) => row[column]));
    if (query?.parameters.length !== values.length)
      query =
        sql`insert into ${sql.table(table)} (${sql.join(columns.map((column) => sql.id(column)))}) values ${sql.join(chunk.map(() => blankRow))}`.compile(
          on.db,
        );
    await on.db.executeQuery({ ...query, parameters: values });
  }
}
