import {
  plusDays,
  sessionsLeft,
  type Balance,
  type Membership,
} from "@gym/contract";
import { type Scope } from "../../db/store";
import { countAttended } from "../../repository/bookings";
import { upcomingPlaces } from "../../repository/limits";
import { findMembership } from "../../repository/memberships";
import { listCredits } from "../requests/credits";
import { countByWeek } from "./paying";

const OLD_CREDITS_SHOWN_DAYS = 90;

export function membershipView(
  _scope: Scope,
  row: Membership | undefined,
): Membership | null {
  return row ?? null;
}

export async function readMembership(
  scope: Scope,
  memberId: string,
): Promise<Membership | null> {
  return (await findMembership(scope, memberId)) ?? null;
}

export async function readBalance(
  scope: Scope,
  memberId: string,
): Promise<Balance> {
  const membership = await readMembership(scope, memberId);
  return {
    remaining: sessionsLeft(membership),
    attended: await countAttended(scope, memberId, scope.now),
    booked: (await upcomingPlaces(scope, memberId, scope.now)).length,
    usedByWeek: membership?.plan.perWeek
      ? await countByWeek(scope, memberId, scope.today)
      : {},
    membership,
    credits: await listCredits(
      scope,
      memberId,
      plusDays(scope.today, -OLD_CREDITS_SHOWN_DAYS),
    ),
  };
}
