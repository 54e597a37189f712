// The late cancels and no-shows that a recovery can be asked for.
import { DAY_MS, MISSES_COUNTED_DAYS, type MissedClass } from "@gym/contract";
import type { Scope } from "../../db/store";
import { creditsOfBookings } from "../../repository/credits";
import {
  missesOf,
  requestsForMisses,
  type MissRow,
} from "../../repository/requests";
import { isoOf } from "../../utils/clock";

export async function missViews(
  scope: Scope,
  rows: MissRow[],
): Promise<MissedClass[]> {
  if (rows.length === 0) return [];
  const credits = await creditsOfBookings(
    scope,
    rows.map(({ id }) => id),
  );
  const requests = await requestsForMisses(
    scope,
    rows.map(({ memberId }) => memberId),
    scope.today,
  );
  return rows.map(({ id, status, creditId, name, localDate, localTime }) => {
    const lateCancel = status === "cancelled";
    const asked = requests.filter((request) => request.missedBookingId === id);
    return {
      bookingId: id,
      name,
      localDate,
      localTime,
      lateCancel,
      // Where a make-up paid, a late cancel gave that same one back.
      earnedMakeUp:
        lateCancel &&
        (!!creditId || credits.some((credit) => credit.originBookingId === id)),
      recovered: asked.some((request) => request.status === "approved"),
      pending: asked.some((request) => request.status === "pending"),
    };
  });
}

export async function recentMisses(
  scope: Scope,
  memberId: string,
): Promise<MissedClass[]> {
  const since = isoOf(scope.nowMs - MISSES_COUNTED_DAYS * DAY_MS);
  return missViews(scope, await missesOf(scope, memberId, since));
}
