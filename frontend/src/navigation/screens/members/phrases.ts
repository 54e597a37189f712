import {
  can,
  isUnlimited,
  rangeOn,
  t,
  type Member,
  type Role,
} from "@gym/contract";
import { joined } from "../../../utils/phrases";
import { sayAccess } from "../access/phrases";
import { sayLeft, sayMembership } from "../membership/phrases";

const sayRole = (role: Role): string | false =>
  role !== "member" && t(`members.role.${role}`);

/** Whatever sets a person apart from an ordinary member who can book, if anything does. */
export function sayExceptions(member: Member, today: string): string {
  const { active, membership, role } = member;
  return joined(
    sayRole(role),
    !active && t("members.status.deactivated"),
    active &&
      !!rangeOn(membership?.pauses ?? [], today) &&
      t("members.show.paused"),
    !!member.deletionAsked && t("members.asksDeletion"),
  );
}

/** The plan, what is left of it and when it ends. With `withAccess`, also how they sign in. */
export function sayMemberLine(
  member: Member,
  today: string,
  withAccess = false,
): string {
  const { active, membership, role } = member;
  const books = active && can(role, "holdPlaces");
  const counted = membership?.status === "active" && !isUnlimited(membership);
  return joined(
    sayExceptions(member, today),
    active && withAccess && sayAccess(member),
    books && membership?.plan.name,
    books && counted && sayLeft(membership),
    books && sayMembership(membership, today),
  );
}
