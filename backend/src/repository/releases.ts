import type { StorePlatform } from "@gym/contract";
import type { Sql } from "../db/engine";
import { prepared, type Slots } from "../db/prepared";
import type { Row } from "../db/tables";

const changesQuery = prepared(
  (db, p: Slots<{ platform: StorePlatform; limit: number }>) =>
    db
      .selectFrom("appRelease")
      .leftJoin("member", "member.id", "appRelease.actorId")
      .selectAll("appRelease")
      .select("fullName as by")
      .where("platform", "=", p.platform)
      .orderBy("seq", "desc")
      .limit(p.limit),
);

/** Newest first. The first one is in force. */
export function releaseChanges(
  on: Sql,
  platform: StorePlatform,
  limit: number,
): Promise<(Row<"appRelease"> & { by: string | null })[]> {
  return changesQuery.all(on, { platform, limit });
}
