// How a pending request of either kind ends: staff decide it, or its member withdraws it.
import type { api, BodyOf, MemberRequest } from "@gym/contract";
import type { Tx } from "../../db/store";
import { ownedBy, Refusal } from "../../utils/refusal";
import { notify } from "../notices/notices";
import { approveRecovery } from "./recoveries";
import { renew } from "../membership/renewals";
import { moveRequest, requestRow } from "./requestStates";
import { readRequest } from "./requestViews";

export async function decide(
  tx: Tx,
  id: string,
  input: BodyOf<typeof api.decide>,
): Promise<MemberRequest> {
  const request = await requestRow(tx, id);
  if (input.decision === "reject") {
    await moveRequest(tx, request, "rejected", input.reason);
    await notify(tx, request.memberId, {
      type: `${request.kind}_decided`,
      title:
        request.kind === "recovery"
          ? "Recovery session not approved"
          : "Renewal not approved",
      body: "Open the request to see the gym's answer.",
      requestId: id,
    });
  } else if (request.months) {
    await moveRequest(tx, request, "approved", input.reason);
    await renew(tx, request.memberId, request.months, id);
  } else {
    await approveRecovery(tx, request, input);
  }
  return readRequest(tx, id);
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
