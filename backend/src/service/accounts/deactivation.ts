// Taking access away, giving it back, and erasing a person.
import { inLocale, msg, t, type Member } from "@gym/contract";
import type { Tx } from "../../db/store";
import { forgetTraces } from "../../repository/erasure";
import type { MemberRow } from "../../repository/members";
import { updateRow } from "../../repository/rows";
import { forgiveGuesses } from "../../security/throttling";
import { Refusal } from "../../utils/refusal";
import { detailColumns } from "./accounts";
import { releaseCommitments } from "./commitments";
import { NO_CREDENTIALS } from "./credentials";
import { recordAccountEvent, recordAccountEvents } from "./history";
import { unerasedMember } from "./lookup";
import { readMember } from "./memberViews";
import { refuseLosingLastStaff } from "./roles";
import { endEverySignIn, endSignIns, standingSignIns } from "./signIns";

export async function signOutEverywhere(tx: Tx, id: string): Promise<Member> {
  await unerasedMember(tx, id);
  await endSignIns(tx, id, "staff");
  await recordAccountEvent(tx, id, "signed_out_everywhere");
  return readMember(tx, id);
}

/** Spares the device that asks. Returns how many people and devices were signed out. */
export async function signEveryoneOut(
  tx: Tx,
  spare: string,
): Promise<{ people: number; devices: number }> {
  const ending = (await standingSignIns(tx)).filter(({ id }) => id !== spare);
  const people = [...new Set(ending.map(({ memberId }) => memberId))];
  await endEverySignIn(tx, "staff", spare);
  await recordAccountEvents(
    tx,
    "signed_out_everywhere",
    people.map((memberId) => ({ memberId })),
  );
  return { people: people.length, devices: ending.length };
}

/** Deactivates with no checks. */
export async function takeAccessAway(tx: Tx, { id }: MemberRow): Promise<void> {
  await updateRow(tx, "member", id, { active: 0 });
  await releaseCommitments(tx, id, msg("access.closedByDeactivation"));
  await endSignIns(tx, id, "deactivated");
  await recordAccountEvent(tx, id, "deactivated");
}

export async function deactivate(tx: Tx, id: string): Promise<Member> {
  const member = await unerasedMember(tx, id);
  if (member.active) {
    await refuseLosingLastStaff(tx, member);
    await takeAccessAway(tx, member);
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
  await forgiveGuesses(tx, member.email);
  await forgetTraces(tx, id);
  await updateRow(tx, "member", id, {
    ...detailColumns({
      fullName: inLocale(tx.gym, () => t("access.erasedName")),
      email: null,
      phone: null,
      staffNote: null,
    }),
    ...NO_CREDENTIALS,
    instructorName: null,
    deletionAskedAt: null,
    lastSignInAt: null,
    erasedAt: tx.now,
  });
  await recordAccountEvent(tx, id, "erased");
  return readMember(tx, id);
}
