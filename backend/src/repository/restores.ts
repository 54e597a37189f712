// What a restore reads of the backup and of the database that it replaces, which may be of an older format.
import type { Sql } from "../db/engine";
import type { Row } from "../db/tables";

export function allAccounts({ db }: Sql): Promise<Row<"member">[]> {
  return db.selectFrom("member").selectAll().orderBy("id").execute();
}

/** When each account last changed, by its id. */
export async function lastAccountEvents({
  db,
}: Sql): Promise<Map<string, string>> {
  const rows = await db
    .selectFrom("accountEvent")
    .select((eb) => ["memberId", eb.fn.max("at").as("at")])
    .groupBy("memberId")
    .execute();
  return new Map(rows.map(({ memberId, at }) => [memberId, at]));
}

export interface Totals {
  bookings: number;
  cancellations: number;
  waitlistEntries: number;
  requests: number;
  classes: number;
  ledgerLines: number;
}

export function totals({ db }: Sql): Promise<Totals> {
  const count = db.fn.countAll<number>().as("count");
  return db
    .selectNoFrom([
      db.selectFrom("booking").select(count).as("bookings"),
      db
        .selectFrom("booking")
        .select(count)
        .where("cancelledAt", "is not", null)
        .as("cancellations"),
      db.selectFrom("waitlistEntry").select(count).as("waitlistEntries"),
      db.selectFrom("request").select(count).as("requests"),
      db.selectFrom("classSession").select(count).as("classes"),
      db.selectFrom("ledger").select(count).as("ledgerLines"),
    ])
    .$castTo<Totals>()
    .executeTakeFirstOrThrow();
}
