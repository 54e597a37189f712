// The plain by-id queries that every table needs.
import type { Compilable, Kysely, Updateable } from "kysely";
import type { Sql } from "../db/engine";
import { prepared, type Prepared, type Slots } from "../db/prepared";
import type { Row, Tables } from "../db/tables";

/** Time-ordered, so that new rows land together in an index and ties sort by age. */
export { v7 as newId } from "uuid";

type Values = Record<string, unknown>;
type AnyDb = Kysely<Record<string, Values>>;
type Keyed = {
  [T in keyof Tables]: "id" extends keyof Tables[T] ? T : never;
}[keyof Tables];

const queries = new Map<string, Prepared<Values, unknown>>();

function shaped(
  key: string,
  build: (db: AnyDb, slots: Slots<Values>) => Compilable,
): Prepared<Values, unknown> {
  let query = queries.get(key);
  if (!query) {
    query = prepared((db, slots: Slots<Values>) =>
      build(db as unknown as AnyDb, slots),
    );
    queries.set(key, query);
  }
  return query;
}

const slotsFor = (columns: string[], slots: Slots<Values>): Values =>
  Object.fromEntries(columns.map((column) => [column, slots[column]]));

export function findRow<T extends Keyed>(
  on: Sql,
  table: T,
  id: string,
): Promise<Row<T> | undefined> {
  const query = shaped(`find ${table}`, (db, slots) =>
    db
      .selectFrom(table as string)
      .selectAll()
      .where("id", "=", slots.id),
  );
  return query.one(on, { id }) as Promise<Row<T> | undefined>;
}

type NewRow<T extends keyof Tables> = Omit<Row<T>, "seq">;

export async function insertRow<T extends keyof Tables>(
  on: Sql,
  table: T,
  row: NewRow<T>,
): Promise<NewRow<T>> {
  const columns = Object.keys(row);
  const query = shaped(`insert ${table} ${columns.join()}`, (db, slots) =>
    db.insertInto(table as string).values(slotsFor(columns, slots)),
  );
  await query.all(on, row as Values);
  return row;
}

/** Leaves alone the columns whose new value is undefined. */
export async function updateRow<T extends Keyed>(
  on: Sql,
  table: T,
  id: string,
  changes: Updateable<Tables[T]>,
): Promise<void> {
  const columns = Object.keys(changes).filter(
    (column) => (changes as Values)[column] !== undefined,
  );
  if (columns.length === 0) return;
  const query = shaped(`update ${table} ${columns.join()}`, (db, slots) =>
    db
      .updateTable(table as string)
      .set(slotsFor(columns, slots))
      .where("id", "=", slots.id),
  );
  await query.all(on, { ...changes, id });
}

export async function deleteRow(
  on: Sql,
  table: Keyed,
  id: string,
): Promise<void> {
  await on.db.deleteFrom(table).where("id", "=", id).execute();
}
