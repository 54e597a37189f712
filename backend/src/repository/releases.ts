import type { StorePlatform } from "@gym/contract";
import type { Sql } from "../db/engine";
import type { Row } from "../db/tables";

/** Newest first. The first one is in force. */
export function releaseChanges(
  { db }: Sql,
  platform: StorePlatform,
  limit: number,
): Promise<(Row<"appRelease"> & { by: string | null })[]> {
  return db
    .selectFrom("appRelease")
    .leftJoin("member", "member.id", "appRelease.actorId")
    .selectAll("appRelease")
    .select("fullName as by")
    .where("platform", "=", platform)
    .orderBy("seq", "desc")
    .limit(limit)
    .execute();
}
