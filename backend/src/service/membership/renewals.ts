import type { Member, PlanMonths, RenewalRequest } from "@gym/contract";
import type { Tx } from "../../db/store";
import { pendingRequestsOf, type RequestRow } from "../../repository/requests";
import { Refusal } from "../../utils/refusal";
import { extendMembership } from "./memberships";
import { readMember } from "../accounts/memberViews";
import { notify } from "../notices/notices";
import { offerPlacesTo } from "../booking/promotion";
import { moveRequest, openRequest } from "../requests/requestStates";
import { readRequest } from "../requests/requestViews";

async function pendingRenewal(
  tx: Tx,
  memberId: string,
): Promise<RequestRow | undefined> {
  return (await pendingRequestsOf(tx, memberId, tx.today)).find(
    ({ kind }) => kind === "renewal",
  );
}

export async function askForRenewal(
  tx: Tx,
  memberId: string,
  months: PlanMonths,
): Promise<RenewalRequest> {
  if (await pendingRenewal(tx, memberId)) throw new Refusal("RENEWAL_PENDING");
  const { id } = await openRequest(tx, { kind: "renewal", memberId, months });
  return readRequest<"renewal">(tx, id);
}

export async function renew(
  tx: Tx,
  memberId: string,
  months: PlanMonths,
  requestId: string | undefined,
): Promise<void> {
  const body = await extendMembership(tx, memberId, months);
  await notify(tx, memberId, {
    type: "renewal_decided",
    title: "Membership renewed",
    body,
    requestId,
  });
  await offerPlacesTo(tx, memberId);
}

/** Closes the member's own request, so that it cannot be approved on top. */
export async function renewAtDesk(
  tx: Tx,
  memberId: string,
  months: PlanMonths,
): Promise<Member> {
  const request = await pendingRenewal(tx, memberId);
  if (request)
    await moveRequest(
      tx,
      request,
      "approved",
      `Renewed at the desk for ${months} months`,
    );
  await renew(tx, memberId, months, request?.id);
  return readMember(tx, memberId);
}
