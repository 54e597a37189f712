import { msg, type Listing, type PageQuery } from "@gym/contract";
import { sql, type SelectQueryBuilder } from "kysely";
import { invalidField } from "../utils/refusal";

const SEPARATOR = "\n";

export function readCursor(
  cursor: string,
  columns: string[],
): (string | number)[] {
  const values = Buffer.from(cursor, "base64url").toString().split(SEPARATOR);
  const numeric = columns[0]?.endsWith("seq");
  const shape = numeric ? /^\d{1,15}$/ : /^[^\0]*$/;
  if (
    values.length !== columns.length ||
    !values.every((value) => shape.test(value))
  ) {
    throw invalidField("cursor", msg("field.cursor"));
  }
  return numeric ? values.map(Number) : values;
}

/** One page of a query, in the order of `columns`: a `seq`, or text columns that together are unique. */
export async function pageOf<DB, TB extends keyof DB, R>(
  query: SelectQueryBuilder<DB, TB, R>,
  columns: `${TB & string}.${keyof R & string}`[],
  direction: "asc" | "desc",
  { cursor, limit }: PageQuery,
): Promise<Listing<R>> {
  const refs = columns.map((column) => sql.ref(column));
  let page = refs
    .reduce((ordered, ref) => ordered.orderBy(ref, direction), query)
    .limit(limit + 1);
  if (cursor) {
    const beyond = sql.raw(direction === "asc" ? ">" : "<");
    page = page.where(
      sql<boolean>`(${sql.join(refs)}) ${beyond} (${sql.join(readCursor(cursor, columns))})`,
    );
  }
  const rows = await page.execute();
  const items = rows.slice(0, limit) as R[];
  const last = items.at(-1);
  if (!last || rows.length <= limit) return { items };
  const values = columns.map((column) => last[column.split(".")[1] as keyof R]);
  return {
    items,
    nextCursor: Buffer.from(values.join(SEPARATOR)).toString("base64url"),
  };
}

export function mapPage<T, U>(
  page: Listing<T>,
  convert: (item: T) => U,
): Listing<U> {
  return { ...page, items: page.items.map(convert) };
}
