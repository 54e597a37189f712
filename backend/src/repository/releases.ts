import type { StorePlatform } from "@gym/contract";
import type { Db, Sql } from "../db/engine";
import type { Row } from "../db/tables";

export type ReleaseRow = Row<"appRelease">;

const newestFirst = (db: Db, platform: StorePlatform) =>
  db
    .selectFrom("appRelease")
    .selectAll("appRelease")
    .where("platform", "=", platform)
    .orderBy("seq", "desc");

/** The announcement that is in force. */
export function lastAnnouncement(
  { db }: Sql,
  platform: StorePlatform,
): Promise<ReleaseRow | undefined> {
  return newestFirst(db, platform).limit(1).executeTakeFirst();
}

/** Newest first. */
export function announcements(
  { db }: Sql,
  platform: StorePlatform,
): Promise<(ReleaseRow & { by: string | null })[]> {
  return newestFirst(db, platform)
    .leftJoin("member", "member.id", "appRelease.actorId")
    .select("fullName as by")
    .execute();
}

export async function markReminded(
  { db }: Sql,
  seq: number,
  remindedAt: string,
): Promise<void> {
  await db
    .updateTable("appRelease")
    .set({ remindedAt })
    .where("seq", "=", seq)
    .execute();
}

export interface Phone {
  memberId: string;
  fullName: string;
  version: string;
  lastUsedAt: string;
}

/** Every signed-in device of a platform that has said which version it runs, by its owner's name. */
export function signedInPhones(
  { db }: Sql,
  platform: StorePlatform,
): Promise<Phone[]> {
  return db
    .selectFrom("signIn")
    .innerJoin("member", "member.id", "signIn.memberId")
    .select(["signIn.memberId", "fullName", "signIn.lastUsedAt"])
    .select((eb) => eb.ref("appVersion").$notNull().as("version"))
    .where("platform", "=", platform)
    .where("appVersion", "is not", null)
    .where("endedAs", "is", null)
    .orderBy("foldedName")
    .orderBy("signIn.id")
    .execute();
}
