// The only code that opens a request or changes its state.
import {
  msg,
  plusDays,
  REQUEST_MOVES,
  type PlanMonths,
  type RequestStatus,
  type Wording,
} from "@gym/contract";
import { storeWording, type StoredWording } from "../../db/columns";
import type { Scope, Tx } from "../../db/store";
import {
  eventsOfRequests,
  findRequest,
  forgetExpiry,
  isRecovery,
  lapsedRequests,
  requestsExpiredEarly,
  type RequestRow,
} from "../../repository/requests";
import { insertRow, newId, updateRow } from "../../repository/rows";
import { found, Refusal } from "../../utils/refusal";
import { startOfDay } from "../../utils/zone";
import { notify, notifyThoseWhoCan } from "../notices/notices";
import { extendedLastDay } from "./closedDays";

export async function requestRow(
  scope: Scope,
  id: string,
): Promise<RequestRow> {
  return found(await findRequest(scope, id, scope.today));
}

async function record(
  tx: Tx,
  requestId: string,
  status: RequestStatus,
  reason: StoredWording | null,
  at: string,
): Promise<void> {
  const { actorId } = tx;
  await insertRow(tx, "requestEvent", {
    requestId,
    status,
    actorId,
    reason,
    at,
  });
}

type Asked = Pick<RequestRow, "kind" | "memberId"> &
  Partial<
    Pick<
      RequestRow,
      | "fromDate"
      | "toDate"
      | "sessionId"
      | "missedBookingId"
      | "note"
      | "months"
    >
  >;

/** Stores a request without alerting anyone, for staff who are about to decide it themselves. */
export async function storeRequest(tx: Tx, asked: Asked): Promise<RequestRow> {
  const { kind, memberId, fromDate = null, toDate = null } = asked;
  const id = newId();
  await insertRow(tx, "request", {
    id,
    kind,
    memberId,
    fromDate,
    toDate,
    answerBy:
      fromDate && toDate && (await extendedLastDay(tx, { fromDate, toDate })),
    sessionId: asked.sessionId ?? null,
    missedBookingId: asked.missedBookingId ?? null,
    note: asked.note ?? "",
    months: asked.months ?? null,
    grantedMonths: null,
    reason: null,
    decidedBy: null,
    status: "pending",
    seenStatus: "pending",
    remindedAt: null,
    createdAt: tx.now,
    changedAt: tx.now,
  });
  await record(tx, id, "pending", null, tx.now);
  return requestRow(tx, id);
}

/** The alert to staff leaves the member's name out, so that erasing the member leaves none behind. */
export async function openRequest(tx: Tx, asked: Asked): Promise<RequestRow> {
  const request = await storeRequest(tx, asked);
  await notifyThoseWhoCan(tx, "decideRequests", {
    type: "request_received",
    body: isRecovery(request)
      ? msg("request.alert.recoveryAsked", { range: request })
      : msg("request.alert.renewalAsked", { months: request.months ?? 0 }),
    requestId: request.id,
  });
  return request;
}

/** Tells whoever lost a race what happened, and who did it. */
export async function refuseUnlessAllowed(
  scope: Scope,
  request: RequestRow,
  to: RequestStatus,
): Promise<void> {
  const { status } = request;
  if (REQUEST_MOVES[status].includes(to)) return;
  if (status === "pending") throw new Refusal("NOT_APPROVED");
  const by =
    (await eventsOfRequests(scope, [request.id])).at(-1)?.by ??
    msg("request.theGym");
  throw new Refusal({
    code: "ALREADY_DECIDED",
    message:
      status === "expired"
        ? msg("request.already.expired")
        : msg(`request.already.${status}`, { by }),
  });
}

/** `why` is what staff typed, or a message of the server's own. */
export async function moveRequest(
  tx: Tx,
  request: RequestRow,
  to: RequestStatus,
  why?: Wording,
  granted: { grantedMonths?: PlanMonths } = {},
): Promise<void> {
  await refuseUnlessAllowed(tx, request, to);
  const reason = why ? storeWording(why) : null;
  const byMember = to === "withdrawn";
  await updateRow(tx, "request", request.id, {
    ...granted,
    status: to,
    seenStatus: byMember ? to : undefined,
    reason,
    decidedBy: byMember ? null : tx.actorId,
    changedAt: tx.now,
  });
  await record(tx, request.id, to, reason, tx.now);
}

/** The instant at which an unanswered request expires. */
export function expiryOf(scope: Scope, answerBy: string): string {
  return startOfDay(plusDays(answerBy, 1), scope.gym.timeZone);
}

/** Stores what reads already show, and tells each member. It reopens what a clock that was set ahead expired too soon. */
export async function expireRequests(tx: Tx): Promise<void> {
  for (const request of await requestsExpiredEarly(tx, tx.today)) {
    await forgetExpiry(tx, request);
    await updateRow(tx, "request", request.id, {
      status: "pending",
      seenStatus: "pending",
      changedAt: request.createdAt,
    });
  }
  for (const request of await lapsedRequests(tx, tx.today)) {
    const at = expiryOf(tx, request.answerBy);
    await updateRow(tx, "request", request.id, {
      status: "expired",
      changedAt: at,
    });
    await record(tx, request.id, "expired", null, at);
    await notify(tx, request.memberId, {
      type: "recovery_expired",
      body: msg("request.alert.expired", { range: request }),
      requestId: request.id,
    });
  }
}
