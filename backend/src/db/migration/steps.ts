import { sql } from "kysely";
import type { Sql } from "../engine";

/** SQL, whose statements end with a semicolon and a line break, or code for what SQL cannot do on both databases. */
export type Step = string | ((tx: Sql) => Promise<void>);

/** `serial` is the column type of a key that counts up. */
export type Migration = (serial: string) => Step | Step[];

/** Turns a column of plain text into stored wording that reads the same. */
export function textToWording(table: string, column: string): Step {
  return async ({ db, dialect }) => {
    const name = sql.id(column);
    const quoted =
      dialect === "sqlite"
        ? sql`json_quote(${name})`
        : sql`to_json(${name})::text`;
    await sql`update ${sql.table(table)} set ${name} = ${quoted} where ${name} is not null`.execute(
      db,
    );
  };
}
