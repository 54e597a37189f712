// How a pending request of either kind ends: staff decide it, or its member withdraws it.
import {
  msg,
  type api,
  type BodyOf,
  type DecisionFacts,
  type MemberRequest,
  type RequestStatus,
} from "@gym/contract";
import type { Tx } from "../../db/store";
import { isRecovery, type RequestRow } from "../../repository/requests";
import { updateRow } from "../../repository/rows";
import { ownedBy, Refusal } from "../../utils/refusal";
import { approveRenewal } from "../membership/renewals";
import { notify } from "../notices/notices";
import { approveRecovery } from "./grants";
import { moveRequest, requestRow } from "./requestStates";
import { readRequest } from "./requestViews";

type Decision = BodyOf<typeof api.decide>;

async function reject(
  tx: Tx,
  request: RequestRow,
  { reason }: Decision,
): Promise<void> {
  await moveRequest(tx, request, "rejected", reason);
  await notify(tx, request.memberId, {
    type: `${request.kind}_decided`,
    title: msg(`request.alert.${request.kind}Rejected`),
    body: msg("request.alert.seeAnswer"),
    requestId: request.id,
  });
}

export async function decide(
  tx: Tx,
  id: string,
  decision: Decision,
): Promise<{ facts: DecisionFacts; answer: MemberRequest }> {
  const request = await requestRow(tx, id);
  const facts: DecisionFacts = { recovery: null, renewal: null };
  if (decision.decision === "reject") await reject(tx, request, decision);
  else if (isRecovery(request))
    facts.recovery = await approveRecovery(tx, request, decision);
  else facts.renewal = await approveRenewal(tx, request, decision);
  return { facts, answer: await readRequest(tx, id) };
}

export async function withdraw<K extends MemberRequest["kind"]>(
  tx: Tx,
  memberId: string,
  kind: K,
  id: string,
): Promise<Extract<MemberRequest, { kind: K }>> {
  const request = ownedBy(memberId, await requestRow(tx, id));
  if (request.kind !== kind) throw new Refusal("NOT_FOUND");
  await moveRequest(tx, request, "withdrawn");
  return readRequest<K>(tx, id);
}

/** A status that the request has since left is ignored, so that its newer answer still counts as unseen. */
export async function markSeen(
  tx: Tx,
  memberId: string,
  id: string,
  status: RequestStatus,
): Promise<void> {
  const request = ownedBy(memberId, await requestRow(tx, id));
  if (request.status === status && request.seenStatus !== status)
    await updateRow(tx, "request", id, { seenStatus: status });
}
