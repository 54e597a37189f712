import {
  DAY_MS,
  MEMBERSHIP_FILTERS,
  MONTH_END,
  plusDays,
  rolesThatCan,
  type Listing,
  type MemberQuery,
  type MembershipFilter,
  type MemberSort,
} from "@gym/contract";
import { sql, type RawBuilder } from "kysely";
import type { Scope } from "../db/store";
import { isoOf } from "../utils/clock";
import { wordsOf } from "../utils/folding";
import { accessState, type ListedMember } from "./members";
import { pageOf } from "./paging";

type Condition = RawBuilder<boolean>;

const sessionsLeft = sql<number>`("sessionsTotal" - "sessionsUsed")`;
const isUnlimited = sql<boolean>`plan.sessions3 is null`;

const canHoldPlaces = (): Condition =>
  sql`member.active = 1 and member.role in (${sql.join(rolesThatCan("holdPlaces"))})`;

/** A member's bookings that became visits, for the end of a subquery. */
const visits = (now: string): RawBuilder<unknown> =>
  sql`booking."memberId" = member.id and booking."endsAt" <= ${now} and booking.status in ('booked', 'attended')`;

function membershipConditions({
  today,
  now,
  nowMs,
}: Scope): Record<MembershipFilter, Condition> {
  const { endingDays, lowSessions, absentDays } = MONTH_END;
  const suspended: Condition = sql`membership.status = 'suspended'`;
  const ended: Condition = sql`not ${suspended} and "endDate" < ${today}`;
  const current: Condition = sql`not ${suspended} and "startDate" <= ${today} and "endDate" >= ${today}`;
  const onPause = sql`member.id in (select "memberId" from pause where "fromDate" <= ${today} and "toDate" >= ${today})`;
  const seenLately = sql`exists (
    select 1 from booking where ${visits(now)} and booking."endsAt" > ${isoOf(nowMs - absentDays * DAY_MS)}
  )`;
  return {
    current,
    ending: sql`${current} and "endDate" <= ${plusDays(today, endingDays)}`,
    low: sql`${current} and not ${isUnlimited} and ${sessionsLeft} <= ${lowSessions}`,
    absent: sql`${current} and "startDate" <= ${plusDays(today, -absentDays)} and not ${onPause} and not ${seenLately}`,
    paused: sql`${current} and ${onPause}`,
    ended,
    suspended,
    lapsed: sql`(${suspended} or "endDate" < ${today})`,
  };
}

function contains(column: string, text: string): Condition {
  const pattern = `%${text.replace(/[!%_]/g, "!$&")}%`;
  return sql`${sql.ref(column)} like ${pattern} escape '!'`;
}

/** Every word must be found, in any order. An address, or a search that is only punctuation, is taken as typed. */
function searchConditions(search: string): Condition[] {
  const parts = search.toLowerCase().split(/[\s,;]+/);
  const conditions = parts.flatMap((part) =>
    /.@|@./.test(part)
      ? [contains("email", part)]
      : wordsOf(part).map((word) => contains("searchText", word)),
  );
  return search && conditions.length === 0
    ? [sql`(${contains("foldedName", search)} or ${contains("email", search)})`]
    : conditions;
}

function conditionsOf(scope: Scope, query: MemberQuery): Condition[] {
  const { access, role, membership, notInClass } = query;
  const conditions = searchConditions(query.search ?? "");
  if (role) conditions.push(sql`member.role = ${role}`);
  if (access === "temporary")
    conditions.push(
      sql`(${accessState} = 'temporary' or (member.active = 1 and "temporaryUntil" <= ${scope.now}))`,
    );
  else if (access) conditions.push(sql`${accessState} = ${access}`);
  if (membership)
    conditions.push(canHoldPlaces(), membershipConditions(scope)[membership]);
  if (notInClass)
    conditions.push(
      canHoldPlaces(),
      sql`member.id not in (select "memberId" from booking where "sessionId" = ${notInClass} and "cancelledAt" is null)`,
    );
  return conditions;
}

const lastVisit = (
  now: string,
  column: RawBuilder<unknown>,
): RawBuilder<string | null> =>
  sql`(select ${column} from booking where ${visits(now)} order by booking."endsAt" desc limit 1)`;

/** Always text, which is what a cursor holds. Someone with no value sorts first, and an unlimited balance last. */
function sortKey(sort: MemberSort, now: string): RawBuilder<string> {
  const keys: Record<MemberSort, RawBuilder<unknown>> = {
    name: sql`''`,
    plan: sql`lower(plan.name)`,
    left: sql`case when plan.id is null then '' when ${isUnlimited} then '9' else cast(1000000000 + ${sessionsLeft} as text) end`,
    ends: sql`"endDate"`,
    last: lastVisit(now, sql`booking."endsAt"`),
  };
  return sql`coalesce(${keys[sort]}, '')`;
}

function withMemberships({ db }: Scope) {
  return db
    .selectFrom("member")
    .leftJoin("membership", "membership.memberId", "member.id")
    .leftJoin("plan", "plan.id", "membership.planId")
    .where("erasedAt", "is", null);
}

export type FoundMember = ListedMember & { lastClass: string | null };

export async function searchMembers(
  scope: Scope,
  query: MemberQuery,
): Promise<Listing<FoundMember> & { total: number }> {
  const { db, now } = scope;
  const matching = conditionsOf(scope, query).reduce(
    (found, one) => found.where(one),
    withMemberships(scope),
  );
  const { total } = await matching
    .select((eb) => eb.fn.countAll<number>().as("total"))
    .executeTakeFirstOrThrow();
  // Only keys are sorted. The rest is read for the one page.
  const keys = matching.select([
    "member.id",
    "foldedName",
    sortKey(query.sort, now).as("key"),
  ]);
  const byName = ["found.foldedName", "found.id"] as const;
  const { items, nextCursor } = await pageOf(
    db.selectFrom(keys.as("found")).selectAll().offset(query.offset),
    query.sort === "name" ? [...byName] : ["found.key", ...byName],
    query.order,
    query,
  );
  if (items.length === 0) return { items: [], total };

  const ids = items.map(({ id }) => id);
  const classDate = sql`(select "localDate" from "classSession" where "classSession".id = booking."sessionId")`;
  const rows = await db
    .selectFrom("member")
    .selectAll()
    .select([
      accessState.as("access"),
      lastVisit(now, classDate).as("lastClass"),
    ])
    .where("id", "in", ids)
    .execute();
  rows.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
  return { items: rows, nextCursor, total };
}

export async function countMemberships(
  scope: Scope,
): Promise<Record<MembershipFilter, number>> {
  const conditions = membershipConditions(scope);
  return withMemberships(scope)
    .where(canHoldPlaces())
    .select(
      MEMBERSHIP_FILTERS.map((filter) =>
        sql<number>`count(case when ${conditions[filter]} then 1 end)`.as(
          filter,
        ),
      ),
    )
    .executeTakeFirstOrThrow();
}
