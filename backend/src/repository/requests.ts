import type {
  DayRange,
  Listing,
  PageQuery,
  RequestStatus,
} from "@gym/contract";
import { sql, type Expression } from "kysely";
import type { Db, Sql } from "../db/engine";
import { prepared, type Slots } from "../db/prepared";
import type { Row } from "../db/tables";
import { pageOf } from "./paging";

/** `status` is as of today: a pending request past its last day is expired, whatever is stored. */
export type RequestRow = Row<"request"> & { memberName: string };

export type RecoveryRow = RequestRow & DayRange & { answerBy: string };

export function isRecovery(row: RequestRow): row is RecoveryRow {
  return row.kind === "recovery";
}

type Today = string | Expression<string>;

const statusOn = (today: Today) =>
  sql<RequestStatus>`case when request.status = 'pending' and "answerBy" < ${today} then 'expired' else request.status end`;

const requests = (db: Db, today: Today) =>
  db
    .selectFrom("request")
    .innerJoin("member", "member.id", "request.memberId")
    .select([
      "request.id",
      "request.kind",
      "request.memberId",
      "request.fromDate",
      "request.toDate",
      "request.answerBy",
      "request.sessionId",
      "request.missedBookingId",
      "request.note",
      "request.months",
      "request.grantedMonths",
      "request.reason",
      "request.decidedBy",
      "request.seenStatus",
      "request.remindedAt",
      "request.createdAt",
      "request.changedAt",
    ])
    .select(["fullName as memberName", statusOn(today).as("status")]);

const storedPending = (db: Db, today: Today) =>
  requests(db, today).where("request.status", "=", sql.lit("pending" as const));
const pending = (db: Db, today: Today) =>
  storedPending(db, today).where(statusOn(today), "=", "pending");

export function findRequest(
  { db }: Sql,
  id: string,
  today: string,
): Promise<RequestRow | undefined> {
  return requests(db, today).where("request.id", "=", id).executeTakeFirst();
}

const pendingQuery = prepared(
  (db, p: Slots<{ memberId: string; today: string }>) =>
    pending(db, p.today)
      .where("memberId", "=", p.memberId)
      .orderBy("request.id"),
);

/** Oldest first. */
export function pendingRequestsOf(
  on: Sql,
  memberId: string,
  today: string,
): Promise<RequestRow[]> {
  return pendingQuery.all(on, { memberId, today });
}

export async function pendingRecoveries(
  { db }: Sql,
  today: string,
): Promise<RecoveryRow[]> {
  return (await pending(db, today).execute()).filter(isRecovery);
}

/** Those that have expired, and are still stored as pending. */
export async function lapsedRequests(
  { db }: Sql,
  today: string,
): Promise<RecoveryRow[]> {
  const rows = await storedPending(db, today)
    .where(statusOn(today), "=", "expired")
    .execute();
  return rows.filter(isRecovery);
}

/** Active members' requests that are stored as expired although their last day has not passed. */
export function requestsExpiredEarly(
  { db }: Sql,
  today: string,
): Promise<RequestRow[]> {
  return requests(db, today)
    .where("request.status", "=", "expired")
    .where("request.changedAt", ">=", today)
    .where("answerBy", ">=", today)
    .where("active", "=", 1)
    .execute();
}

/** Removes the event and the alert that said that a request had expired. */
export async function forgetExpiry(
  { db }: Sql,
  { id, memberId }: RequestRow,
): Promise<void> {
  await db
    .deleteFrom("requestEvent")
    .where("requestId", "=", id)
    .where("status", "=", "expired")
    .execute();
  await db
    .deleteFrom("notice")
    .where("memberId", "=", memberId)
    .where("requestId", "=", id)
    .where("type", "=", "recovery_expired")
    .execute();
}

/** The pending and approved requests that name one of a member's missed classes. */
export function requestsForMisses(
  { db }: Sql,
  memberIds: string[],
  today: string,
): Promise<RequestRow[]> {
  return requests(db, today)
    .where("memberId", "in", memberIds)
    .where("missedBookingId", "is not", null)
    .where(statusOn(today), "in", ["pending", "approved"])
    .execute();
}

export async function countPending(
  { db }: Sql,
  today: string,
): Promise<number> {
  const { count } = await pending(db, today)
    .clearSelect()
    .select((eb) => eb.fn.countAll<number>().as("count"))
    .executeTakeFirstOrThrow();
  return count;
}

export function requestsOfMember(
  { db }: Sql,
  memberId: string,
  kind: RequestRow["kind"],
  page: PageQuery,
  today: string,
): Promise<Listing<RequestRow>> {
  const query = requests(db, today)
    .where("memberId", "=", memberId)
    .where("kind", "=", kind);
  return pageOf(query, ["request.createdAt", "request.id"], "desc", page);
}

export interface RequestFilter extends PageQuery {
  status?: RequestStatus | "closed";
  kind?: RequestRow["kind"];
}

export function filteredRequests(
  { db }: Sql,
  filter: RequestFilter,
  today: string,
): Promise<Listing<RequestRow>> {
  const { status, kind } = filter;
  let query = status === "pending" ? pending(db, today) : requests(db, today);
  if (status === "closed")
    query = query.where(statusOn(today), "<>", "pending");
  else if (status) query = query.where(statusOn(today), "=", status);
  if (kind) query = query.where("kind", "=", kind);
  return pageOf(
    query,
    ["request.changedAt", "request.id"],
    status === "pending" ? "asc" : "desc",
    filter,
  );
}

export async function eventsOfRequests(
  { db }: Sql,
  ids: string[],
): Promise<(Row<"requestEvent"> & { by: string | null })[]> {
  if (ids.length === 0) return [];
  return db
    .selectFrom("requestEvent")
    .leftJoin("member", "member.id", "requestEvent.actorId")
    .selectAll("requestEvent")
    .select("fullName as by")
    .where("requestId", "in", ids)
    .orderBy("seq")
    .execute();
}

export type MissRow = Pick<
  Row<"booking">,
  "id" | "memberId" | "creditId" | "status"
> &
  Pick<Row<"classSession">, "localDate" | "localTime"> & { name: string };

const withClass = (db: Db) =>
  db
    .selectFrom("booking")
    .innerJoin("classSession", "classSession.id", "booking.sessionId")
    .innerJoin("classType", "classType.id", "classSession.classTypeId")
    .select(["booking.id", "booking.memberId", "booking.creditId"])
    .select(["booking.status", "classType.name", "localDate", "localTime"]);

/** A member's late cancels and no-shows, newest first. */
export function missesOf(
  { db }: Sql,
  memberId: string,
  since: string,
): Promise<MissRow[]> {
  return withClass(db)
    .where("booking.memberId", "=", memberId)
    .where("booking.endsAt", ">=", since)
    .where((eb) =>
      eb("booking.status", "=", "no_show").or("cancelledAs", "=", "late"),
    )
    .orderBy("booking.endsAt", "desc")
    .execute();
}

export async function missesById(
  { db }: Sql,
  bookingIds: string[],
): Promise<MissRow[]> {
  return bookingIds.length
    ? withClass(db).where("booking.id", "in", bookingIds).execute()
    : [];
}
