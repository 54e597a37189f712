import { can, msg, type Role } from "@gym/contract";
import type { Tx } from "../../db/store";
import { countActive, type MemberRow } from "../../repository/members";
import { updateRow } from "../../repository/rows";
import { Refusal } from "../../utils/refusal";
import { releaseCommitments } from "./commitments";
import { recordAccountEvent } from "./history";

/** Someone must be left who can give access to others. */
export async function refuseLosingLastStaff(
  tx: Tx,
  member: MemberRow,
): Promise<void> {
  if (
    member.active &&
    can(member.role, "manageMembers") &&
    (await countActive(tx, member.role)) <= 1
  )
    throw new Refusal("LAST_STAFF");
}

/** Makes the change with no checks. Their password and their balance stay as they are. */
export async function setRole(
  tx: Tx,
  member: MemberRow,
  role: Role,
): Promise<void> {
  const holdsPlaces = can(role, "holdPlaces");
  await updateRow(tx, "member", member.id, {
    role,
    instructorName: holdsPlaces ? null : undefined,
  });
  if (!holdsPlaces)
    await releaseCommitments(tx, member.id, msg("access.closedByRole"));
  await recordAccountEvent(tx, member.id, `made_${role}`, {
    from: member.role,
    to: role,
  });
}
