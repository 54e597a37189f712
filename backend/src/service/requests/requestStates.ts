// The only code that opens a request or changes its state.
import { plusDays, REQUEST_MOVES, type RequestStatus } from "@gym/contract";
import type { Scope, Tx } from "../../db/store";
import {
  eventsOfRequests,
  findRequest,
  lapsedRequests,
  type RequestRow,
} from "../../repository/requests";
import { insertRow, newId, updateRow } from "../../repository/rows";
import { found, Refusal } from "../../utils/refusal";
import { startOfDay } from "../../utils/zone";

export async function requestRow(
  scope: Scope,
  id: string,
): Promise<RequestRow> {
  return found(await findRequest(scope, id, scope.today));
}

async function record(
  tx: Tx,
  request: { id: string; memberId: string },
  status: RequestStatus,
  reason: string | null,
  at: string,
): Promise<void> {
  await insertRow(tx, "requestEvent", {
    requestId: request.id,
    status,
    actorId: tx.actorId,
    reason,
    at,
  });
}

type Asked = Pick<RequestRow, "kind" | "memberId"> &
  Partial<Pick<RequestRow, "fromDate" | "toDate" | "note" | "months">>;

export async function openRequest(tx: Tx, asked: Asked): Promise<RequestRow> {
  const blank = {
    fromDate: null,
    toDate: null,
    note: "",
    months: null,
    reason: null,
    decidedBy: null,
  };
  const row = await insertRow(tx, "request", {
    id: newId(),
    ...blank,
    ...asked,
    status: "pending",
    createdAt: tx.now,
    changedAt: tx.now,
  });
  await record(tx, row, "pending", null, tx.now);
  return requestRow(tx, row.id);
}

const PAST_TENSE = {
  approved: "approved",
  rejected: "rejected",
  withdrawn: "withdrew",
  revoked: "revoked",
};

/** Tells whoever lost a race what happened, and who did it. */
export async function refuseUnlessAllowed(
  scope: Scope,
  request: RequestRow,
  to: RequestStatus,
): Promise<void> {
  const { status } = request;
  if (REQUEST_MOVES[status].includes(to)) return;
  if (status === "pending") throw new Refusal({ code: "NOT_APPROVED" });
  if (status === "expired")
    throw new Refusal({
      code: "ALREADY_DECIDED",
      message: "This request expired: its last day has passed",
    });
  const by =
    (await eventsOfRequests(scope, [request.id])).at(-1)?.by ?? "The gym";
  throw new Refusal({
    code: "ALREADY_DECIDED",
    message: `${by} already ${PAST_TENSE[status]} this request`,
  });
}

export async function moveRequest(
  tx: Tx,
  request: RequestRow,
  to: RequestStatus,
  given?: string,
): Promise<void> {
  await refuseUnlessAllowed(tx, request, to);
  const reason = given || null;
  const decidedBy = to === "withdrawn" ? null : tx.actorId;
  await updateRow(tx, "request", request.id, {
    status: to,
    reason,
    decidedBy,
    changedAt: tx.now,
  });
  await record(tx, request, to, reason, tx.now);
}

export function expiryOf(scope: Scope, toDate: string): string {
  return startOfDay(plusDays(toDate, 1), scope.gym.timeZone);
}

/** Stores what reads already show. */
export async function expireRequests(tx: Tx): Promise<void> {
  for (const request of await lapsedRequests(tx, tx.today)) {
    const at = expiryOf(tx, request.toDate ?? tx.today);
    await updateRow(tx, "request", request.id, {
      status: "expired",
      changedAt: at,
    });
    await record(tx, request, "expired", null, at);
  }
}
