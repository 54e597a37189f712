import {
  chunksOf,
  type Listing,
  type PageQuery,
  type Role,
} from "@gym/contract";
import type { Sql } from "../db/engine";
import { prepared, type Slots } from "../db/prepared";
import type { Row } from "../db/tables";
import { pageOf } from "./paging";

export function noticesOfMember(
  { db }: Sql,
  memberId: string,
  page: PageQuery,
): Promise<Listing<Row<"notice">>> {
  return pageOf(
    db.selectFrom("notice").selectAll().where("memberId", "=", memberId),
    ["notice.seq"],
    "desc",
    page,
  );
}

const signalsQuery = prepared((db, p: Slots<{ seq: number }>) =>
  db.selectFrom("signal").selectAll().where("seq", ">", p.seq).orderBy("seq"),
);

export function signalsAfter(on: Sql, seq: number): Promise<Row<"signal">[]> {
  return signalsQuery.all(on, { seq });
}

export async function lastSignalSeq({ db }: Sql): Promise<number> {
  const row = await db
    .selectFrom("signal")
    .select("seq")
    .orderBy("seq", "desc")
    .limit(1)
    .executeTakeFirst();
  return row?.seq ?? 0;
}

/** Well below either database's limit on the values in one statement. */
const ROWS_A_STATEMENT = 500;

export async function insertNotices(
  { db }: Sql,
  rows: Omit<Row<"notice">, "seq">[],
): Promise<void> {
  for (const chunk of chunksOf(rows, ROWS_A_STATEMENT))
    await db.insertInto("notice").values(chunk).execute();
}

/** The devices that a push can reach: browsers that have subscribed, and phones where there is a relay. */
export async function reachableDevices(
  { db }: Sql,
  memberIds: string[],
  relaying: boolean,
): Promise<Pick<Row<"deviceToken">, "id" | "memberId">[]> {
  const devices = [];
  for (const chunk of chunksOf(memberIds, ROWS_A_STATEMENT)) {
    const found = await db
      .selectFrom("deviceToken")
      .select(["id", "memberId"])
      .where("memberId", "in", chunk)
      .where((eb) => {
        const subscribed = eb("p256dh", "is not", null);
        return relaying ? subscribed.or("platform", "<>", "web") : subscribed;
      })
      .execute();
    devices.push(...found);
  }
  return devices;
}

export function deviceTokensLike(
  { db }: Sql,
  token: string,
  signInId: string,
): Promise<Row<"deviceToken">[]> {
  return db
    .selectFrom("deviceToken")
    .selectAll()
    .where((eb) => eb("token", "=", token).or("signInId", "=", signInId))
    .execute();
}

export type DuePush = Row<"pushJob"> &
  Pick<Row<"deviceToken">, "token" | "platform"> & {
    jobId: string;
    attempts: number;
  };

const dueQuery = prepared((db, p: Slots<{ now: string; limit: number }>) =>
  db
    .selectFrom("pushJob")
    .innerJoin("deviceToken", "deviceToken.id", "pushJob.deviceTokenId")
    .selectAll("pushJob")
    .select(["pushJob.id as jobId", "token", "platform"])
    .where("dueAt", "<=", p.now)
    .orderBy("pushJob.id")
    .limit(p.limit),
);

export function duePushes(
  on: Sql,
  now: string,
  limit: number,
): Promise<DuePush[]> {
  return dueQuery.all(on, { now, limit });
}

export function activeAccounts(
  { db }: Sql,
  roles: Role[],
): Promise<{ id: string }[]> {
  return db
    .selectFrom("member")
    .select("id")
    .where("active", "=", 1)
    .where("role", "in", roles)
    .execute();
}
