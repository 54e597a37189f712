import { type Listing, type PageQuery, type Role } from "@gym/contract";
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

const phonesQuery = prepared((db, p: Slots<{ memberId: string }>) =>
  db
    .selectFrom("deviceToken")
    .select("id")
    .where("memberId", "=", p.memberId)
    .where("platform", "<>", "web"),
);

export function phoneTokensOf(
  on: Sql,
  memberId: string,
): Promise<{ id: string }[]> {
  return phonesQuery.all(on, { memberId });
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

export type DuePush = Row<"notice"> &
  Pick<Row<"deviceToken">, "token" | "platform"> & {
    jobId: string;
    attempts: number;
  };

const dueQuery = prepared((db, p: Slots<{ now: string; limit: number }>) =>
  db
    .selectFrom("pushJob")
    .innerJoin("notice", "notice.id", "pushJob.noticeId")
    .innerJoin("deviceToken", "deviceToken.id", "pushJob.deviceTokenId")
    .selectAll("notice")
    .select(["pushJob.id as jobId", "attempts", "token", "platform"])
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
