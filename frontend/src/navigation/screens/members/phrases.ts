import { sayCount, sessionsLeft, type Member } from "@gym/contract";
import { joined } from "../../../utils/phrases";
import { sayAccess } from "../access/phrases";
import { sayMembership } from "../membership/phrases";

/** "Active" is kept for someone who can both sign in and book. */
export function sayMemberLine(member: Member, today: string): string {
  const lapsed =
    member.active &&
    member.role === "member" &&
    member.membership?.status !== "active";
  return joined(
    !(lapsed && member.access === "active") && sayAccess(member),
    lapsed && sayMembership(member.membership, today),
    member.role === "staff"
      ? "Staff"
      : sayCount(sessionsLeft(member.membership), "session"),
  );
}
