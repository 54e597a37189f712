import type { Plan } from "@gym/contract";
import type { Sql } from "../db/engine";
import type { Row } from "../db/tables";
import { findRow } from "./rows";

export function planOf(row: Row<"plan">): Plan {
  const { id, name, sessions3, sessions6, sessions12, perWeek } = row;
  const unlimited =
    sessions3 === null || sessions6 === null || sessions12 === null;
  return {
    id,
    name,
    sessions: unlimited ? null : { 3: sessions3, 6: sessions6, 12: sessions12 },
    perWeek,
  };
}

export function planRow({ sessions, ...plan }: Plan): Row<"plan"> {
  return {
    ...plan,
    sessions3: sessions?.[3] ?? null,
    sessions6: sessions?.[6] ?? null,
    sessions12: sessions?.[12] ?? null,
  };
}

export async function findPlan(on: Sql, id: string): Promise<Plan | undefined> {
  const row = await findRow(on, "plan", id);
  return row && planOf(row);
}

/** Oldest first, so the default leads. */
export async function allPlans({ db }: Sql): Promise<Plan[]> {
  const rows = await db.selectFrom("plan").selectAll().orderBy("id").execute();
  return rows.map(planOf);
}

export function peopleOnPlan(
  { db }: Sql,
  planId: string,
): Promise<{ id: string; memberId: string; erasedAt: string | null }[]> {
  return db
    .selectFrom("membership")
    .innerJoin("member", "member.id", "membership.memberId")
    .select(["membership.id", "memberId", "erasedAt"])
    .where("planId", "=", planId)
    .execute();
}
