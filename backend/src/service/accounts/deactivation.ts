// Taking access away, giving it back, and erasing a person.
import type { api, Member, ReplyOf } from "@gym/contract";
import type { Scope, Tx } from "../../db/store";
import { unstartedBookings } from "../../repository/bookings";
import { forgetTraces } from "../../repository/members";
import { pendingRequestsOf } from "../../repository/requests";
import { updateRow } from "../../repository/rows";
import { entriesOfMember } from "../../repository/waitlists";
import { forgiveGuesses } from "../../security/throttling";
import { Refusal } from "../../utils/refusal";
import { withdrawFromClasses } from "../booking/promotion";
import { moveRequest } from "../requests/requestStates";
import { detailColumns, refuseLosingLastStaff } from "./accounts";
import { NO_PASSWORD } from "./credentials";
import { recordAccountEvent } from "./history";
import { unerasedMember } from "./lookup";
import { readMember } from "./memberViews";
import { endSignIns, listDevices } from "./signIns";

export async function countCommitments(
  scope: Scope,
  id: string,
): Promise<ReplyOf<typeof api.commitments>> {
  await unerasedMember(scope, id);
  return {
    bookings: (await unstartedBookings(scope, id, scope.now)).length,
    waitlistEntries: (await entriesOfMember(scope, id, scope.now)).length,
    requests: (await pendingRequestsOf(scope, id, scope.today)).length,
    devices: (await listDevices(scope, id)).length,
  };
}

export async function signOutEverywhere(tx: Tx, id: string): Promise<Member> {
  await unerasedMember(tx, id);
  await endSignIns(tx, id, "staff");
  await recordAccountEvent(tx, id, "signed_out_everywhere");
  return readMember(tx, id);
}

export async function deactivate(tx: Tx, id: string): Promise<Member> {
  const member = await unerasedMember(tx, id);
  if (member.active) {
    await refuseLosingLastStaff(tx, member);
    await updateRow(tx, "member", id, { active: 0 });
    await withdrawFromClasses(tx, id);
    for (const request of await pendingRequestsOf(tx, id, tx.today)) {
      await moveRequest(tx, request, "rejected", "The account was deactivated");
    }
    await endSignIns(tx, id, "deactivated");
    await recordAccountEvent(tx, id, "deactivated");
  }
  return readMember(tx, id);
}

export async function reactivate(tx: Tx, id: string): Promise<Member> {
  if (!(await unerasedMember(tx, id)).active) {
    await updateRow(tx, "member", id, { active: 1 });
    await recordAccountEvent(tx, id, "reactivated");
  }
  return readMember(tx, id);
}

/** Bookings and ledger rows stay, under no name, so that rosters and totals still add up. */
export async function erase(tx: Tx, id: string): Promise<Member> {
  const member = await unerasedMember(tx, id);
  if (member.active) throw new Refusal("MEMBER_ACTIVE");
  if (member.email) await forgiveGuesses(tx, member.email);
  await forgetTraces(tx, id);
  await updateRow(tx, "member", id, {
    ...detailColumns({
      fullName: "Erased member",
      email: null,
      phone: null,
      staffNote: null,
    }),
    ...NO_PASSWORD,
    lastSignInAt: null,
    erasedAt: tx.now,
  });
  await recordAccountEvent(tx, id, "erased");
  return readMember(tx, id);
}
