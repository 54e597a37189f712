import type { PersonToRing, WaitlistEntry } from "@gym/contract";
import { sql } from "kysely";
import type { Db, Sql } from "../db/engine";
import { prepared, type Slots } from "../db/prepared";
import type { Row } from "../db/tables";

/** An entry that is still waiting. `position` is its live rank. */
export type LiveEntry = WaitlistEntry &
  Pick<Row<"waitlistEntry">, "pastUpcomingLimit">;

// Written into the query, not bound, so that SQLite can use its partial indexes.
const WAITING = sql.lit("waiting" as const);

const rank = sql<number>`(
  select count(*) from "waitlistEntry" as ahead
  where ahead."sessionId" = entry."sessionId" and ahead.status = 'waiting' and ahead.position <= entry.position)`;

/** Entries still waiting for a class that has not started. `position` is the live rank. */
const live = (db: Db, now: Slots<{ now: string }>["now"] | string) =>
  db
    .selectFrom("waitlistEntry as entry")
    .innerJoin("classSession", "classSession.id", "entry.sessionId")
    .select([
      "entry.id",
      "entry.memberId",
      "sessionId",
      "entry.status",
      "creditId",
      "pastUpcomingLimit",
      "entry.createdAt",
      rank.as("position"),
    ])
    .where("entry.status", "=", WAITING)
    .where("startsAt", ">", now);

const memberQuery = prepared(
  (db, p: Slots<{ memberId: string; now: string }>) =>
    live(db, p.now).where("memberId", "=", p.memberId).orderBy("startsAt"),
);

export function entriesOfMember(
  on: Sql,
  memberId: string,
  now: string,
): Promise<LiveEntry[]> {
  return memberQuery.all(on, { memberId, now });
}

export async function entriesOnCredits(
  { db }: Sql,
  creditIds: string[],
  now: string,
): Promise<WaitlistEntry[]> {
  return creditIds.length
    ? live(db, now)
        .where("creditId", "in", creditIds)
        .orderBy("startsAt", "desc")
        .execute()
    : [];
}

const entryQuery = prepared(
  (db, p: Slots<{ memberId: string; sessionId: string }>) =>
    db
      .selectFrom("waitlistEntry")
      .select("id")
      .where("memberId", "=", p.memberId)
      .where("sessionId", "=", p.sessionId)
      .where("status", "=", WAITING),
);

export function findWaiting(
  on: Sql,
  memberId: string,
  sessionId: string,
): Promise<{ id: string } | undefined> {
  return entryQuery.one(on, { memberId, sessionId });
}

const queueQuery = prepared((db, p: Slots<{ sessionId: string }>) =>
  db
    .selectFrom("waitlistEntry as entry")
    .innerJoin("member", "member.id", "entry.memberId")
    .selectAll("entry")
    .select("fullName")
    .where("sessionId", "=", p.sessionId)
    .where("entry.status", "=", WAITING)
    .orderBy("position"),
);

export async function queueOfClass(
  on: Sql,
  sessionId: string,
): Promise<(Row<"waitlistEntry"> & { fullName: string })[]> {
  const entries = await queueQuery.all(on, { sessionId });
  return entries.map((entry, index) => ({ ...entry, position: index + 1 }));
}

const tailQuery = prepared((db, p: Slots<{ sessionId: string }>) => {
  const entries = db
    .selectFrom("waitlistEntry")
    .where("sessionId", "=", p.sessionId);
  return db.selectNoFrom([
    entries.select((eb) => eb.fn.max("position").as("last")).as("last"),
    entries
      .select((eb) => eb.fn.countAll<number>().as("count"))
      .where("status", "=", WAITING)
      .as("count"),
  ]);
});

/** The stored position and the live rank that the next entry gets. */
export async function endOfQueue(
  on: Sql,
  sessionId: string,
): Promise<{ position: number; rank: number }> {
  const tail = await tailQuery.one(on, { sessionId });
  return { position: (tail?.last ?? 0) + 1, rank: (tail?.count ?? 0) + 1 };
}

export async function expireStartedEntries(
  { db }: Sql,
  now: string,
): Promise<void> {
  await db
    .updateTable("waitlistEntry")
    .set({ status: "expired", leftWaiting: 1 })
    .where("status", "=", WAITING)
    .where((eb) =>
      eb(
        eb
          .selectFrom("classSession")
          .select("startsAt")
          .whereRef("classSession.id", "=", "waitlistEntry.sessionId"),
        "<=",
        now,
      ),
    )
    .execute();
}

/** For a class that has started or is cancelled: who was waiting then, in their order. */
export function peopleLeftWaiting(
  { db }: Sql,
  sessionId: string,
): Promise<PersonToRing[]> {
  return db
    .selectFrom("waitlistEntry as entry")
    .innerJoin("member", "member.id", "entry.memberId")
    .select(["memberId", "fullName", "phone"])
    .where("sessionId", "=", sessionId)
    .where((eb) => eb("entry.status", "=", "waiting").or("leftWaiting", "=", 1))
    .orderBy("position")
    .execute();
}

/** For someone who was left waiting at the start, and then got a place at the door. */
export async function promoteLapsedEntry(
  { db }: Sql,
  memberId: string,
  sessionId: string,
): Promise<void> {
  await db
    .updateTable("waitlistEntry")
    .set({ status: "promoted", leftWaiting: 0 })
    .where("sessionId", "=", sessionId)
    .where("memberId", "=", memberId)
    .where("leftWaiting", "=", 1)
    .execute();
}
