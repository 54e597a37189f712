import { DAY_MS, type AppPlatform, type Language } from "@gym/contract";
import type { Sql } from "../db/engine";
import { prepared, type Slots } from "../db/prepared";
import type { Row } from "../db/tables";
import { isoOf } from "../utils/clock";

export type DuePush = Row<"pushJob"> &
  Pick<
    Row<"deviceToken">,
    "token" | "platform" | "p256dh" | "auth" | "site"
  > & {
    language: Language | null;
  };

type DueSlots = {
  now: string;
  latestPause: string;
  platform: AppPlatform;
  limit: number;
};

const dueQuery = prepared((db, p: Slots<DueSlots>) =>
  db
    .selectFrom("pushJob")
    .innerJoin("deviceToken", "deviceToken.id", "pushJob.deviceTokenId")
    .innerJoin("member", "member.id", "deviceToken.memberId")
    .selectAll("pushJob")
    .select(["token", "platform", "p256dh", "auth", "site", "language"])
    .where("dueAt", "<=", p.now)
    .where("platform", "=", p.platform)
    .where((eb) =>
      eb.or([
        eb("pausedUntil", "is", null),
        eb("pausedUntil", "<=", p.now),
        eb("pausedUntil", ">", p.latestPause),
      ]),
    )
    .orderBy("dueAt")
    .orderBy("pushJob.id")
    .limit(p.limit),
);

/** A push service cannot ask for longer. A pause that reaches further was set by a wrong clock, and is passed over. */
export const LONGEST_PAUSE_MS = DAY_MS;

export function duePushes(
  on: Sql,
  nowMs: number,
  platform: AppPlatform,
  limit: number,
): Promise<DuePush[]> {
  const [now, latestPause] = [isoOf(nowMs), isoOf(nowMs + LONGEST_PAUSE_MS)];
  return dueQuery.all(on, { now, latestPause, platform, limit });
}

/** Records nothing if the job has gone meanwhile, as it does with its notice or its device. */
export async function insertReceipt({ db }: Sql, jobId: string): Promise<void> {
  await db
    .insertInto("pushReceipt")
    .columns(["noticeId", "deviceTokenId"])
    .expression(
      db
        .selectFrom("pushJob")
        .select(["noticeId", "deviceTokenId"])
        .where("id", "=", jobId)
        .where("noticeId", "is not", null),
    )
    .execute();
}
