import type { Sql } from "../db/engine";
import { prepared, type Slots } from "../db/prepared";

const answerQuery = prepared(
  (db, p: Slots<{ memberId: string; key: string }>) =>
    db
      .selectFrom("storedAnswer")
      .select(["fingerprint", "answer"])
      .where("key", "=", p.key)
      .where("memberId", "=", p.memberId),
);

export function findStoredAnswer(
  on: Sql,
  memberId: string,
  key: string,
): ReturnType<typeof answerQuery.one> {
  return answerQuery.one(on, { memberId, key });
}
