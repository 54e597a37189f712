// What staff see of a member's recoveries and make-ups.
import {
  DAY_MS,
  GRANTS_COUNTED_DAYS,
  stillUsable,
  type api,
  type DayRange,
  type MemberRecord,
  type RecoveryRequest,
  type ReplyOf,
} from "@gym/contract";
import type { Scope } from "../../db/store";
import { countRecoveriesSince } from "../../repository/credits";
import { findRow } from "../../repository/rows";
import { isoOf } from "../../utils/clock";
import { found } from "../../utils/refusal";
import { readMember } from "../accounts/memberViews";
import { listCredits } from "./credits";
import { recentMisses } from "./misses";
import { classesOpenTo, pendingRecoveriesOf } from "./recoveries";
import { requestViews } from "./requestViews";

export function recoveriesGranted(
  scope: Scope,
  memberId: string,
): Promise<number> {
  const since = isoOf(scope.nowMs - GRANTS_COUNTED_DAYS * DAY_MS);
  return countRecoveriesSince(scope, memberId, since);
}

export async function readMemberCredits(
  scope: Scope,
  memberId: string,
): Promise<ReplyOf<typeof api.memberCredits>> {
  found(await findRow(scope, "member", memberId));
  const pending = await pendingRecoveriesOf(scope, memberId);
  return {
    items: await listCredits(scope, memberId),
    pendingRequests: (await requestViews(scope, pending)) as RecoveryRequest[],
  };
}

export async function readMemberRecord(
  scope: Scope,
  memberId: string,
  range: DayRange,
): Promise<MemberRecord> {
  const { items, pendingRequests } = await readMemberCredits(scope, memberId);
  const misses = await recentMisses(scope, memberId);
  const classes = await classesOpenTo(scope, memberId, range);
  const lateCancels = misses.filter(({ lateCancel }) => lateCancel).length;
  return {
    member: await readMember(scope, memberId),
    unusedCredits: stillUsable(items, scope.today),
    lateCancels,
    noShows: misses.length - lateCancels,
    recoveriesGranted: await recoveriesGranted(scope, memberId),
    pendingRequests,
    classes,
    classesWithRoom: classes.filter(({ freePlaces }) => freePlaces > 0),
  };
}
