// Copies between PostgreSQL and a SQLite file, a batch of rows at a time, so that memory stays flat.
import { sql, type Kysely, type TableMetadata } from "kysely";
import { insertRows } from "../bulk";
import type { Engine, Sql } from "../engine";
import { schemaVersion, upgrade } from "../migration";
import { openSqlite } from "../sqlite";
import type { Tables } from "../tables";
import { inTransaction } from "../transaction";

const BATCH = 5000;

/** These describe a database and its open apps, not the gym, so each side keeps its own. */
const OWN_TABLES = ["migration", "revision", "signal"];

type AnyDb = Kysely<Record<string, Record<string, unknown>>>;

/** Asks the file, since it may be of an older format than this program's. */
async function tablesOf(file: Sql): Promise<TableMetadata[]> {
  return (await file.db.introspection.getTables()).filter(
    ({ name }) => !OWN_TABLES.includes(name),
  );
}

async function dumpTable(from: Sql, to: Sql, table: string): Promise<void> {
  await sql`delete from ${sql.table(table)}`.execute(to.db);
  await sql`declare dump no scroll cursor for select * from ${sql.table(table)}`.execute(
    from.db,
  );
  for (;;) {
    const { rows } = await sql`fetch ${sql.lit(BATCH)} from dump`.execute(
      from.db,
    );
    if (rows.length === 0) break;
    await insertRows(to, table as keyof Tables, rows as never[]);
  }
  await sql`close dump`.execute(from.db);
}

/** Writes PostgreSQL, as of one moment and in the format that it has, into an empty SQLite file. */
export async function copyRowsOut(engine: Engine, file: string): Promise<void> {
  const copy = openSqlite(file, { scratch: true });
  const snapshot = {
    begin: "begin isolation level repeatable read read only",
    commit: "commit",
  };
  await inTransaction(engine, snapshot, async (from) => {
    await upgrade(copy, await schemaVersion(from));
    // PostgreSQL has already checked them, and the tables can then come in any order.
    await sql`pragma foreign_keys = off`.execute(copy.db);
    // Each insert of many rows keeps a journal of its own, which is small and slow to write to disk.
    await sql`pragma temp_store = memory`.execute(copy.db);
    await inTransaction(copy, copy, async (to) => {
      for (const { name } of await tablesOf(to))
        await dumpTable(from, to, name);
    });
  }).finally(() => copy.db.destroy());
}

/** PostgreSQL checks a foreign key far faster for a whole table than for each row as it comes. */
async function withoutForeignKeys(
  { db }: Sql,
  work: () => Promise<void>,
): Promise<void> {
  const { rows: keys } = await sql<{ drop: string; add: string }>`
    select format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop,
      format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
    from pg_constraint where contype = 'f' and connamespace = current_schema()::regnamespace`.execute(
    db,
  );
  for (const key of keys) await sql.raw(key.drop).execute(db);
  await work();
  for (const key of keys) await sql.raw(key.add).execute(db);
}

async function loadTable(
  from: Sql,
  to: Sql,
  { name, columns }: TableMetadata,
  onRows: (count: number) => void,
): Promise<void> {
  const table = sql.table(name);
  for (let after = 0; ;) {
    const rows = await (from.db as unknown as AnyDb)
      .selectFrom(name)
      .selectAll()
      .select(sql<number>`rowid`.as("rowid"))
      .where("rowid", ">", after)
      .orderBy("rowid")
      .limit(BATCH)
      .execute();
    const last = rows.at(-1);
    if (!last) break;
    await sql`insert into ${table} select * from json_populate_recordset(null::${table}, ${JSON.stringify(rows)})`.execute(
      to.db,
    );
    after = last.rowid;
    onRows(rows.length);
  }
  if (columns.some((column) => column.name === "seq"))
    await sql`select setval(pg_get_serial_sequence(${`"${name}"`}, 'seq'), max(seq)) from ${table}`.execute(
      to.db,
    );
}

async function countRows({ db }: Sql, tables: string[]): Promise<number> {
  const counts = tables.map(
    (name) => sql`(select count(*) from ${sql.table(name)})`,
  );
  const { rows } = await sql<{
    total: number;
  }>`select ${sql.join(counts, sql` + `)} as total`.execute(db);
  return rows[0]?.total ?? 0;
}

/** Replaces the gym in PostgreSQL, inside an open transaction, with that in a SQLite file of the same format. */
export async function copyRowsOver(
  from: Sql,
  to: Sql,
  onProgress: (share: number) => void,
): Promise<void> {
  const tables = await tablesOf(from);
  const names = tables.map(({ name }) => name);
  const total = await countRows(from, names);
  let done = 0;
  await sql`truncate ${sql.join(names.map((name) => sql.table(name)))}`.execute(
    to.db,
  );
  await withoutForeignKeys(to, async () => {
    for (const table of tables)
      await loadTable(from, to, table, (count) =>
        onProgress((done += count) / total),
      );
  });
}
