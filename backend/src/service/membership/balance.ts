import {
  type LedgerLine,
  type Listing,
  type PageQuery,
  sessionsLeft,
  type Balance,
  type Membership,
} from "@gym/contract";
import { sayStored } from "../../db/columns";
import { type Scope } from "../../db/store";
import { countAttended } from "../../repository/bookings";
import { ledgerLines } from "../../repository/ledger";
import { upcomingPlaces } from "../../repository/placeCounts";
import { findMembership } from "../../repository/memberships";
import { mapPage } from "../../repository/paging";
import { pendingRequestsOf, type RequestRow } from "../../repository/requests";
import { findRow } from "../../repository/rows";
import { found } from "../../utils/refusal";
import { momentAt } from "../../utils/zone";
import { listCredits } from "../requests/credits";
import { countByWeek } from "./paying";

export async function readMembership(
  scope: Scope,
  memberId: string,
): Promise<Membership | null> {
  return (await findMembership(scope, memberId)) ?? null;
}

export async function pendingRenewal(
  scope: Scope,
  memberId: string,
): Promise<RequestRow | undefined> {
  return (await pendingRequestsOf(scope, memberId, scope.today)).find(
    ({ kind }) => kind === "renewal",
  );
}

export async function readBalance(
  scope: Scope,
  memberId: string,
): Promise<Balance> {
  const membership = await readMembership(scope, memberId);
  const asked = await pendingRenewal(scope, memberId);
  return {
    pendingRenewal: asked?.months
      ? { id: asked.id, months: asked.months }
      : null,
    remaining: sessionsLeft(membership),
    attended: await countAttended(scope, memberId, scope.now),
    booked: (await upcomingPlaces(scope, memberId, scope.now)).length,
    usedByWeek: membership?.plan.perWeek
      ? await countByWeek(scope, memberId, scope.today)
      : {},
    membership,
    credits: await listCredits(scope, memberId),
  };
}

export async function readMemberBalance(
  scope: Scope,
  memberId: string,
): Promise<Balance> {
  found(await findRow(scope, "member", memberId));
  return readBalance(scope, memberId);
}

export async function listLedger(
  scope: Scope,
  memberId: string,
  page: PageQuery,
): Promise<Listing<LedgerLine>> {
  found(await findRow(scope, "member", memberId));
  return mapPage(
    await ledgerLines(scope, memberId, page),
    ({ name, localDate, localTime, ...row }) => ({
      ...row,
      note: row.note && sayStored(scope.locale, row.note),
      ...momentAt(row.at, scope.gym.timeZone),
      session:
        name && localDate && localTime ? { name, localDate, localTime } : null,
    }),
  );
}

/** Staff type their reasons for one another, so a member sees only a renewal's note, which is its months. */
export async function listOwnLedger(
  scope: Scope,
  memberId: string,
  page: PageQuery,
): Promise<Listing<LedgerLine>> {
  return mapPage(await listLedger(scope, memberId, page), (line) => ({
    ...line,
    by: null,
    note: line.reason === "renewed" ? line.note : null,
  }));
}
