import {
  mustHaveSecondFactor,
  worksAtGym,
  type Member,
  type Membership,
} from "@gym/contract";
import type { Scope } from "../../db/store";
import { findMember, type ListedMember } from "../../repository/members";
import { findMembership } from "../../repository/memberships";
import { hasSecondFactor, recoveryHashes } from "../../security/oneTimeCodes";
import { temporaryHasExpired } from "../../security/tokens";
import { found } from "../../utils/refusal";
import { momentAt } from "../../utils/zone";

function firstStepOf(scope: Scope, row: ListedMember): Member["firstStep"] {
  const unfit = row.temporaryUntil !== null || row.shortPassword === 1;
  if (temporaryHasExpired(row, scope.now) || (worksAtGym(row.role) && unfit))
    return "password";
  const required = mustHaveSecondFactor(
    row.role,
    scope.gym.staffNeedSecondFactor === 1,
  );
  return required && !hasSecondFactor(row) ? "second_factor" : null;
}

// Field by field, because this also becomes a stored answer, which must never hold the password's hash.
export function memberView(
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
    phone: row.phone,
    note: row.staffNote,
    instructorName: row.instructorName,
    role: row.role,
    active: row.active === 1,
    reminderMinutes: row.reminderMinutes,
    calendarSync: row.calendarSync === 1,
    language: row.language,
    createdAt: row.createdAt,
    access: row.access,
    temporaryUntil: moment(row.temporaryUntil),
    temporaryExpired: temporaryHasExpired(row, scope.now),
    firstStep: firstStepOf(scope, row),
    secondFactor: hasSecondFactor(row),
    recoveryCodesLeft: recoveryHashes(row).length,
    deletionAsked: moment(row.deletionAskedAt),
    lastSignIn: moment(row.lastSignInAt),
    erased: row.erasedAt !== null,
    membership: membership ?? null,
  };
}

/** A person's own record, which leaves out what staff have noted about them. */
export async function readOwnAccount(
  scope: Scope,
  id: string,
): Promise<Member> {
  return { ...(await readMember(scope, id)), note: undefined };
}

export async function readMember(scope: Scope, id: string): Promise<Member> {
  return memberView(
    scope,
    found(await findMember(scope, id)),
    await findMembership(scope, id),
  );
}
