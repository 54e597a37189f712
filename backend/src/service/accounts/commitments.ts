// What a member holds, and gives up on being deactivated or given another role.
import type { Commitments, Wording } from "@gym/contract";
import type { Scope, Tx } from "../../db/store";
import { unstartedBookings } from "../../repository/bookings";
import { pendingRequestsOf } from "../../repository/requests";
import { entriesOfMember } from "../../repository/waitlists";
import { withdrawFromClasses } from "../booking/withdrawals";
import { moveRequest } from "../requests/requestStates";
import { unerasedMember } from "./lookup";
import { standingSignIns } from "./signIns";

export async function countCommitments(
  scope: Scope,
  id: string,
): Promise<Commitments> {
  await unerasedMember(scope, id);
  return {
    bookings: (await unstartedBookings(scope, id, scope.now)).length,
    waitlistEntries: (await entriesOfMember(scope, id, scope.now)).length,
    requests: (await pendingRequestsOf(scope, id, scope.today)).length,
    devices: (await standingSignIns(scope, id)).length,
  };
}

/** Refunds their bookings, ends their waits and closes their requests, with this reason. */
export async function releaseCommitments(
  tx: Tx,
  id: string,
  reason: Wording,
): Promise<void> {
  await withdrawFromClasses(tx, id);
  for (const request of await pendingRequestsOf(tx, id, tx.today))
    await moveRequest(tx, request, "rejected", reason);
}
