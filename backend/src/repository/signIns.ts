import type { Role, StorePlatform } from "@gym/contract";
import type { Db, Sql } from "../db/engine";
import { prepared, type Slots } from "../db/prepared";
import type { Row, SignInEnd } from "../db/tables";

const holders = (db: Db) =>
  db
    .selectFrom("tokenPair")
    .innerJoin("signIn", "signIn.id", "tokenPair.signInId")
    .innerJoin("member", "member.id", "signIn.memberId")
    .select([
      "signInId",
      "memberId",
      "role",
      "active",
      "endedAs",
      "signIn.platform",
      "appVersion",
    ]);

const accessQuery = prepared((db, p: Slots<{ hash: string }>) =>
  holders(db)
    .crossJoin("revision")
    .select(["accessUntil", "temporaryUntil", "language", "stamp as revision"])
    .where("accessHash", "=", p.hash),
);

export function findByAccessHash(
  on: Sql,
  hash: string,
): ReturnType<typeof accessQuery.one> {
  return accessQuery.one(on, { hash });
}

const refreshQuery = prepared((db, p: Slots<{ hash: string }>) =>
  holders(db)
    .select([
      "tokenPair.generation as tokenGeneration",
      "signIn.generation",
      "lastSpentHash",
      "signIn.createdAt",
      "lastUsedAt",
    ])
    .where("refreshHash", "=", p.hash),
);

export function findByRefreshHash(
  on: Sql,
  hash: string,
): ReturnType<typeof refreshQuery.one> {
  return refreshQuery.one(on, { hash });
}

export function openSignIns(
  { db }: Sql,
  memberId: string,
): Promise<(Row<"signIn"> & { role: Role })[]> {
  return db
    .selectFrom("signIn")
    .innerJoin("member", "member.id", "signIn.memberId")
    .selectAll("signIn")
    .select("role")
    .where("memberId", "=", memberId)
    .where("endedAs", "is", null)
    .orderBy("lastUsedAt", "desc")
    .execute();
}

/** The rows stay, so that each device can be told why. Their push tokens go. */
export async function markSignInsEnded(
  { db }: Sql,
  ids: string[],
  endedAs: SignInEnd,
): Promise<void> {
  if (ids.length === 0) return;
  await db
    .updateTable("signIn")
    .set({ endedAs })
    .where("id", "in", ids)
    .execute();
  await db.deleteFrom("deviceToken").where("signInId", "in", ids).execute();
}

export function devicesByVersion(
  { db }: Sql,
  platform: StorePlatform,
  since: string,
): Promise<{ version: string; count: number }[]> {
  return db
    .selectFrom("signIn")
    .select((eb) => [
      eb.ref("appVersion").$notNull().as("version"),
      eb.fn.countAll<number>().as("count"),
    ])
    .where("platform", "=", platform)
    .where("appVersion", "is not", null)
    .where("endedAs", "is", null)
    .where("lastUsedAt", ">=", since)
    .groupBy("appVersion")
    .execute();
}
