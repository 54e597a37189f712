import type { Role } from "@gym/contract";
import type { Flag } from "../db/columns";
import type { Db, Sql } from "../db/engine";
import { prepared, type Slots } from "../db/prepared";
import type { Row, SignInEnd } from "../db/tables";

export type OpenSignIn = Row<"signIn"> & { role: Role };

const withRole = (db: Db) =>
  db
    .selectFrom("signIn")
    .innerJoin("member", "member.id", "signIn.memberId")
    .selectAll("signIn")
    .select("role");

const accessQuery = prepared((db, p: Slots<{ hash: string }>) =>
  db
    .selectFrom("tokenPair")
    .innerJoin("signIn", "signIn.id", "tokenPair.signInId")
    .innerJoin("member", "member.id", "signIn.memberId")
    .crossJoin("revision")
    .select((eb) => [
      "signInId",
      "memberId",
      "role",
      "active",
      "endedAs",
      "used",
      "signIn.platform",
      "appVersion",
      "accessUntil",
      "temporaryUntil",
      eb("recoveryCodes", "is not", null).as("secondFactor"),
      "language",
      "stamp as revision",
    ])
    .where("accessHash", "=", p.hash),
);

export function findByAccessHash(
  on: Sql,
  hash: string,
): ReturnType<typeof accessQuery.one> {
  return accessQuery.one(on, { hash });
}

/** A spent token's own row may be gone. It is then known by its family, and has no generation. */
export function findByRefreshToken(
  { db }: Sql,
  { refreshHash, familyHash }: { refreshHash: string; familyHash: string },
): Promise<
  | (OpenSignIn & {
      signInId: string;
      active: Flag;
      tokenGeneration: number | null;
    })
  | undefined
> {
  const pair = db
    .selectFrom("tokenPair")
    .where("refreshHash", "=", refreshHash);
  return withRole(db)
    .select([
      "signIn.id as signInId",
      "active",
      pair.select("tokenPair.generation").as("tokenGeneration"),
    ])
    .where((eb) =>
      eb.or([
        eb("signIn.id", "=", pair.select("tokenPair.signInId")),
        eb("familyHash", "=", familyHash),
      ]),
    )
    .executeTakeFirst();
}

/** One account's, or everyone's. The last used comes first. */
export function openSignIns(
  { db }: Sql,
  memberId?: string,
): Promise<OpenSignIn[]> {
  const open = withRole(db)
    .where("endedAs", "is", null)
    .orderBy("lastUsedAt", "desc")
    .orderBy("signIn.id", "desc");
  return (memberId ? open.where("memberId", "=", memberId) : open).execute();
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

export async function markEverySignInEnded(
  { db }: Sql,
  endedAs: SignInEnd,
  spare = "",
): Promise<void> {
  await db
    .updateTable("signIn")
    .set({ endedAs })
    .where("endedAs", "is", null)
    .where("id", "!=", spare)
    .execute();
  await db.deleteFrom("deviceToken").where("signInId", "!=", spare).execute();
}

/** Deletes all but `kept` of an account's sign-ins: first the ended, then the unused, then the longest idle. */
export async function trimSignIns(
  { db }: Sql,
  memberId: string,
  kept: number,
): Promise<void> {
  const worthKeeping = db
    .selectFrom("signIn")
    .select("id")
    .where("memberId", "=", memberId)
    .orderBy((eb) => eb("endedAs", "is", null), "desc")
    .orderBy("used", "desc")
    .orderBy("lastUsedAt", "desc")
    .limit(kept);
  await db
    .deleteFrom("signIn")
    .where("memberId", "=", memberId)
    .where("id", "not in", worthKeeping)
    .execute();
}

/** Keeps the newest `kept` pairs of this generation, and the generation before, whose access tokens may be in flight. */
export async function trimTokenPairs(
  { db }: Sql,
  signInId: string,
  generation: number,
  kept: number,
): Promise<void> {
  const newest = db
    .selectFrom("tokenPair")
    .select("accessHash")
    .where("signInId", "=", signInId)
    .where("generation", "=", generation)
    .orderBy("accessUntil", "desc")
    .limit(kept);
  await db
    .deleteFrom("tokenPair")
    .where("signInId", "=", signInId)
    .where("generation", "!=", generation - 1)
    .where("accessHash", "not in", newest)
    .execute();
}

export async function shortenAccess(
  { db }: Sql,
  now: string,
  until: string,
): Promise<void> {
  await db
    .updateTable("signIn")
    .set({ passwordEnteredAt: now })
    .where("passwordEnteredAt", ">", now)
    .execute();
  await db
    .updateTable("tokenPair")
    .set({ accessUntil: until })
    .where("accessUntil", ">", until)
    .execute();
}
