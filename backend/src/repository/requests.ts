import type { Listing, PageQuery, RequestStatus } from "@gym/contract";
import { sql } from "kysely";
import type { Db, Sql } from "../db/engine";
import type { Row } from "../db/tables";
import { pageOf } from "./paging";

/** `status` is as of today: a pending request past its last day is expired, whatever is stored. */
export type RequestRow = Row<"request"> & { memberName: string };

const statusOn = (today: string) =>
  sql<RequestStatus>`case when request.status = 'pending' and "toDate" < ${today} then 'expired' else request.status end`;

const requests = (db: Db, today: string) =>
  db
    .selectFrom("request")
    .innerJoin("member", "member.id", "request.memberId")
    .select([
      "request.id",
      "kind",
      "memberId",
      "fromDate",
      "toDate",
      "note",
      "months",
      "reason",
      "decidedBy",
    ])
    .select([
      "request.createdAt",
      "changedAt",
      "fullName as memberName",
      statusOn(today).as("status"),
    ]);

const storedPending = (db: Db, today: string) =>
  requests(db, today).where("request.status", "=", "pending");
const pending = (db: Db, today: string) =>
  storedPending(db, today).where(statusOn(today), "=", "pending");

export function findRequest(
  { db }: Sql,
  id: string,
  today: string,
): Promise<RequestRow | undefined> {
  return requests(db, today).where("request.id", "=", id).executeTakeFirst();
}

export function pendingRequestsOf(
  { db }: Sql,
  memberId: string,
  today: string,
): Promise<RequestRow[]> {
  return pending(db, today).where("memberId", "=", memberId).execute();
}

export function lapsedRequests(
  { db }: Sql,
  today: string,
): Promise<RequestRow[]> {
  return storedPending(db, today).where("toDate", "<", today).execute();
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
