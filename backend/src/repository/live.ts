// What the live hub reads.
import type { Role } from "@gym/contract";
import { sql } from "kysely";
import type { Sql } from "../db/engine";
import { prepared, type Slots } from "../db/prepared";
import type { Row } from "../db/tables";
import { freePlaces } from "./bookings";

const signalsQuery = prepared((db, p: Slots<{ seq: number }>) =>
  db.selectFrom("signal").selectAll().where("seq", ">", p.seq).orderBy("seq"),
);

export function signalsAfter(on: Sql, seq: number): Promise<Row<"signal">[]> {
  return signalsQuery.all(on, { seq });
}

export interface ClassCounts {
  id: string;
  weekId: string;
  freePlaces: number;
  /** Those waiting, first in line first. */
  queue: { id: string; memberId: string }[];
}

const countsQuery = prepared((db, p: Slots<{ id: string }>) =>
  db
    .selectFrom("classSession")
    .innerJoin("week", "week.id", "classSession.weekId")
    .select(["classSession.id", "weekId", freePlaces.as("freePlaces")])
    .where("classSession.id", "=", p.id)
    .where("week.status", "=", "published"),
);

const queueQuery = prepared((db, p: Slots<{ id: string }>) =>
  db
    .selectFrom("waitlistEntry")
    .select(["id", "memberId"])
    .where("sessionId", "=", p.id)
    .where("status", "=", sql.lit("waiting" as const))
    .orderBy("position"),
);

/** Undefined for a class that members cannot see. */
export async function countsOfClass(
  on: Sql,
  id: string,
): Promise<ClassCounts | undefined> {
  const counts = await countsQuery.one(on, { id });
  return counts && { ...counts, queue: await queueQuery.all(on, { id }) };
}

const holderQuery = prepared((db, p: Slots<{ signInId: string }>) =>
  db
    .selectFrom("signIn")
    .innerJoin("member", "member.id", "signIn.memberId")
    .select("role")
    .where("signIn.id", "=", p.signInId)
    .where("endedAs", "is", null)
    .where("active", "=", 1),
);

/** Undefined once the sign-in has ended. */
export async function roleOfSignIn(
  on: Sql,
  signInId: string,
): Promise<Role | undefined> {
  return (await holderQuery.one(on, { signInId }))?.role;
}
