import type { api, BodyOf, MemberRequest } from "@gym/contract";
import type { Tx } from "../db/store";
import { notify } from "./notices";
import { approveRecovery } from "./recoveries";
import { renew } from "./renewals";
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
