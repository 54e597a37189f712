import {
  chunksOf,
  groupedBy,
  rolesThatCan,
  type DayRange,
  type Membership,
  type Pause,
} from "@gym/contract";
import type { Db, Sql } from "../db/engine";
import { prepared, type Slots } from "../db/prepared";
import type { Scope } from "../db/store";
import type { Row } from "../db/tables";
import { planOf } from "./plans";

const IDS_A_QUERY = 5000;

/** One row for each of a membership's pauses that has not ended, or one with no pause. */
function withPlanAndPauses(db: Db, today: string | Slots<Scope>["today"]) {
  return db
    .selectFrom("membership")
    .innerJoin("member", "member.id", "membership.memberId")
    .innerJoin("plan", "plan.id", "membership.planId")
    .leftJoin("pause", (join) =>
      join
        .onRef("pause.memberId", "=", "membership.memberId")
        .on("pause.toDate", ">=", today),
    )
    .select(["membership.id", "membership.memberId", "planId", "status"])
    .select(["startDate", "endDate", "sessionsTotal", "sessionsUsed"])
    .select(["name", "sessions3", "sessions6", "sessions12", "perWeek"])
    .select(["pause.id as pauseId", "fromDate", "toDate", "extend"])
    .select(["active", "role"]);
}

const oneMemberQuery = prepared(
  (db, p: Slots<{ memberId: string; today: string }>) =>
    withPlanAndPauses(db, p.today).where(
      "membership.memberId",
      "=",
      p.memberId,
    ),
);

type Joined = Awaited<ReturnType<typeof oneMemberQuery.all>>[number];

function pausesIn(rows: Joined[]): Pause[] {
  return rows
    .flatMap(({ pauseId: id, memberId, fromDate, toDate, extend }) =>
      id && fromDate && toDate
        ? [{ id, memberId, fromDate, toDate, extend: extend === 1 }]
        : [],
    )
    .sort((a, b) => a.fromDate.localeCompare(b.fromDate));
}

/** The status follows the end date, whether or not the timed job has stored it yet. */
function membershipOf(row: Joined, rows: Joined[], today: string): Membership {
  const byDate = row.endDate < today ? "expired" : "active";
  return {
    id: row.id,
    memberId: row.memberId,
    startDate: row.startDate,
    endDate: row.endDate,
    sessionsTotal: row.sessionsTotal,
    sessionsUsed: row.sessionsUsed,
    status: row.status === "suspended" ? row.status : byDate,
    planId: row.planId,
    plan: planOf({ ...row, id: row.planId }),
    pauses: pausesIn(rows),
  };
}

export interface MembershipHolder extends Pick<
  Row<"member">,
  "active" | "role"
> {
  membership: Membership;
}

/** A membership and the state of its account, in one query. */
export async function findHolder(
  scope: Scope,
  memberId: string,
): Promise<MembershipHolder | undefined> {
  const { today } = scope;
  const rows = await oneMemberQuery.all(scope, { memberId, today });
  const [row] = rows;
  if (!row) return undefined;
  const { active, role } = row;
  return { active, role, membership: membershipOf(row, rows, today) };
}

export async function findMembership(
  scope: Scope,
  memberId: string,
): Promise<Membership | undefined> {
  return (await findHolder(scope, memberId))?.membership;
}

export async function membershipsOf(
  { db, today }: Scope,
  memberIds: string[],
): Promise<Membership[]> {
  const memberships: Membership[] = [];
  for (const ids of chunksOf(memberIds, IDS_A_QUERY)) {
    const joined = await withPlanAndPauses(db, today)
      .where("membership.memberId", "in", ids)
      .execute();
    for (const rows of groupedBy(joined, (row) => row.id).values())
      if (rows[0]) memberships.push(membershipOf(rows[0], rows, today));
  }
  return memberships;
}

export type Term = Pick<
  Row<"membership">,
  "id" | "memberId" | "startDate" | "endDate" | "status" | "warnedOfEnd"
>;

function termsQuery(db: Db) {
  return db
    .selectFrom("membership")
    .innerJoin("member", "member.id", "membership.memberId")
    .select(["membership.id", "memberId", "startDate", "endDate"])
    .select(["status", "warnedOfEnd"]);
}

function termsOfActiveMembers(db: Db) {
  return termsQuery(db)
    .where("active", "=", 1)
    .where("role", "in", rolesThatCan("holdPlaces"));
}

function extendedBy(db: Db, causeId: string) {
  return db
    .selectFrom("extension")
    .select("extension.memberId")
    .where("causeId", "=", causeId);
}

/** The memberships of active members that cover a day of a closure, and that it has not extended yet. */
export function termsOwedBy(
  { db }: Sql,
  { id, fromDate, toDate }: DayRange & { id: string },
): Promise<Term[]> {
  return termsOfActiveMembers(db)
    .where("startDate", "<=", toDate)
    .where("endDate", ">=", fromDate)
    .where("memberId", "not in", extendedBy(db, id))
    .execute();
}

/** The memberships of active members that end on one of these days. */
export function termsEnding(
  { db }: Sql,
  { fromDate, toDate }: DayRange,
): Promise<Term[]> {
  return termsOfActiveMembers(db)
    .where("endDate", ">=", fromDate)
    .where("endDate", "<=", toDate)
    .execute();
}

export function termsExtendedBy({ db }: Sql, causeId: string): Promise<Term[]> {
  return termsQuery(db)
    .where("memberId", "in", extendedBy(db, causeId))
    .execute();
}

/** Gives many memberships the same end date. One that was stored as expired is judged afresh. */
export async function setEndDates(
  { db }: Sql,
  memberIds: string[],
  endDate: string,
): Promise<void> {
  for (const ids of chunksOf(memberIds, IDS_A_QUERY))
    await db
      .updateTable("membership")
      .set((eb) => ({
        endDate,
        status: eb
          .case("status")
          .when("expired")
          .then("active" as const)
          .else(eb.ref("status"))
          .end(),
      }))
      .where("memberId", "in", ids)
      .execute();
}

/** Also undoes what a clock that ran ahead marked. */
export async function markEndedMemberships(
  { db }: Sql,
  today: string,
): Promise<void> {
  await db
    .updateTable("membership")
    .set({ status: "expired" })
    .where("status", "=", "active")
    .where("endDate", "<", today)
    .execute();
  await db
    .updateTable("membership")
    .set({ status: "active" })
    .where("status", "=", "expired")
    .where("endDate", ">=", today)
    .execute();
}
