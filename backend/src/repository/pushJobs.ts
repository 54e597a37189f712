import type { AppPlatform, Language } from "@gym/contract";
import type { Sql } from "../db/engine";
import { prepared, type Slots } from "../db/prepared";
import type { Row } from "../db/tables";

export type DuePush = Row<"pushJob"> &
  Pick<
    Row<"deviceToken">,
    "token" | "platform" | "p256dh" | "auth" | "site"
  > & {
    language: Language | null;
  };

type DueSlots = { now: string; platform: AppPlatform; limit: number };

const dueQuery = prepared((db, p: Slots<DueSlots>) =>
  db
    .selectFrom("pushJob")
    .innerJoin("deviceToken", "deviceToken.id", "pushJob.deviceTokenId")
    .innerJoin("member", "member.id", "deviceToken.memberId")
    .selectAll("pushJob")
    .select(["token", "platform", "p256dh", "auth", "site", "language"])
    .where("dueAt", "<=", p.now)
    .where("platform", "=", p.platform)
    .orderBy("dueAt")
    .orderBy("pushJob.id")
    .limit(p.limit),
);

export function duePushes(on: Sql, wanted: DueSlots): Promise<DuePush[]> {
  return dueQuery.all(on, wanted);
}

/** Holds back everything that is waiting for one device. */
export async function postponePushes(
  { db }: Sql,
  deviceTokenId: string,
  until: string,
): Promise<void> {
  await db
    .updateTable("pushJob")
    .set({ dueAt: until })
    .where("deviceTokenId", "=", deviceTokenId)
    .where("dueAt", "<", until)
    .execute();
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
