import {
  indexedBy,
  plusDays,
  sessionsLeft,
  type api,
  type Balance,
  type Member,
  type Membership,
  type PageQuery,
  type ReplyOf,
} from "@gym/contract";
import type { Scope } from "../../db/store";
import { countAttended } from "../../repository/bookings";
import {
  accountEvents,
  countActive,
  findMember,
  searchMembers,
  type ListedMember,
  type MemberFilter,
} from "../../repository/members";
import { findMembership, membershipsOf } from "../../repository/memberships";
import { mapPage } from "../../repository/paging";
import { temporaryHasExpired } from "../../security/tokens";
import { found } from "../../utils/refusal";
import { momentAt } from "../../utils/zone";
import { listCredits } from "../membership/credits";

const OLD_CREDITS_SHOWN_DAYS = 90;

function membershipView(
  scope: Scope,
  row: Membership | undefined,
): Membership | null {
  if (!row || row.status === "suspended") return row ?? null;
  return { ...row, status: row.endDate < scope.today ? "expired" : "active" };
}

// Field by field, because this also becomes a stored answer, which must never hold the password's hash.
function memberView(
  scope: Scope,
  row: ListedMember,
  membership: Membership | undefined,
): Member {
  const moment = (at: string | null) =>
    at ? momentAt(at, scope.gym.timeZone) : null;
  return {
    id: row.id,
    authSubject: row.authSubject,
    email: row.email,
    fullName: row.fullName,
    role: row.role,
    active: row.active === 1,
    reminderMinutes: row.reminderMinutes,
    calendarSync: row.calendarSync === 1,
    createdAt: row.createdAt,
    access: row.access,
    temporaryUntil: moment(row.temporaryUntil),
    temporaryExpired: temporaryHasExpired(row, scope.now),
    lastSignIn: moment(row.lastSignInAt),
    erased: row.erasedAt !== null,
    membership: membershipView(scope, membership),
  };
}

export async function readMember(scope: Scope, id: string): Promise<Member> {
  return memberView(
    scope,
    found(await findMember(scope, id)),
    await findMembership(scope, id),
  );
}

export async function readMembership(
  scope: Scope,
  memberId: string,
): Promise<Membership | null> {
  return membershipView(scope, await findMembership(scope, memberId));
}

export async function listMembers(
  scope: Scope,
  filter: MemberFilter,
): Promise<ReplyOf<typeof api.members>> {
  const page = await searchMembers(scope, filter, scope.today);
  const ids = page.items.map(({ id }) => id);
  const memberships = indexedBy(
    await membershipsOf(scope, ids),
    (row) => row.memberId,
  );
  return {
    ...mapPage(page, (row) => memberView(scope, row, memberships.get(row.id))),
    activeCount: await countActive(scope, "member"),
  };
}

export async function listAccountHistory(
  scope: Scope,
  id: string,
  page: PageQuery,
): Promise<ReplyOf<typeof api.accountHistory>> {
  found(await findMember(scope, id));
  return mapPage(await accountEvents(scope, id, page), (row) => ({
    ...row,
    ...momentAt(row.at, scope.gym.timeZone),
  }));
}

export async function readBalance(
  scope: Scope,
  memberId: string,
): Promise<Balance> {
  const membership = await readMembership(scope, memberId);
  return {
    remaining: sessionsLeft(membership),
    attended: await countAttended(scope, memberId, scope.now),
    membership,
    credits: await listCredits(
      scope,
      memberId,
      plusDays(scope.today, -OLD_CREDITS_SHOWN_DAYS),
    ),
  };
}
