import { randomUUID } from "node:crypto";
import { copyFile, link, mkdtemp, open, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { sql } from "kysely";
import { insertRows } from "./bulk";
import type { Engine, Sql } from "./engine";
import { migrate, schemaVersion } from "./migration";
import { openSqlite } from "./sqlite";
import { DATA_TABLES } from "./tables";
import { inTransaction } from "./transaction";
import { Writer } from "./writer";

/** Replaces every row of `to` with those of `from`. */
async function copyTables(from: Sql, to: Sql): Promise<void> {
  for (const table of DATA_TABLES.toReversed())
    await to.db.deleteFrom(table).execute();
  for (const table of DATA_TABLES) {
    const rows = await from.db.selectFrom(table).selectAll().execute();
    await insertRows(to, table, rows);
    if (to.dialect === "postgres" && rows[0] && "seq" in rows[0]) {
      await sql`select setval(pg_get_serial_sequence(${`"${table}"`}, 'seq'), max(seq)) from ${sql.table(table)}`.execute(
        to.db,
      );
    }
  }
}

async function copyPostgresInto(engine: Engine, file: string): Promise<void> {
  const copy = openSqlite(file);
  try {
    await new Writer(copy).write(async (to) => {
      await migrate(to);
      await inTransaction(
        engine,
        { begin: engine.beginSnapshot, commit: "commit" },
        (from) => copyTables(from, to),
      );
    });
  } finally {
    await copy.db.destroy();
  }
}

/** Writes the database, as of one moment, to a new SQLite file that only its owner can read. */
export async function writeSnapshot(
  engine: Engine,
  file: string,
): Promise<void> {
  const partial = `${file}.${randomUUID()}.partial`;
  const handle = await open(partial, "wx", 0o600);
  try {
    await (engine.copyInto
      ? engine.copyInto(partial)
      : copyPostgresInto(engine, partial));
    await handle.sync();
    // Unlike a rename, a link fails where the name is taken.
    await link(partial, file);
  } finally {
    await handle.close();
    await rm(partial);
  }
}

async function checkedCopy(file: string): Promise<Engine> {
  const copy = openSqlite(file);
  const { rows } = await sql<{
    integrity_check: string;
  }>`pragma integrity_check`.execute(copy.db);
  if (rows[0]?.integrity_check !== "ok") throw new Error("the file is damaged");
  if ((await schemaVersion(copy)) === 0)
    throw new Error("it is not a gym-booking backup");
  await new Writer(copy).write(migrate);
  return copy;
}

/** Checks a backup and brings a private copy of it up to date. `work` gets a function that loads it into a write. */
export async function withSnapshot(
  file: string,
  work: (load: (tx: Sql) => Promise<void>) => Promise<void>,
): Promise<void> {
  const folder = await mkdtemp(join(tmpdir(), "gym-restore-"));
  try {
    const copy = await copyFile(file, join(folder, "copy.db"))
      .then(() => checkedCopy(join(folder, "copy.db")))
      .catch((error: Error) =>
        Promise.reject(new Error(`Cannot restore ${file}: ${error.message}`)),
      );
    await work((tx) => copyTables(copy, tx)).finally(() => copy.db.destroy());
  } finally {
    await rm(folder, { recursive: true });
  }
}
