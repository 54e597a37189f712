// The places that a pause or a suspension takes away.
import {
  msg,
  type DayRange,
  type GymClass,
  type LostPlaces,
  type Wording,
} from "@gym/contract";
import type { Tx } from "../../db/store";
import { withdrawFromClasses } from "../booking/withdrawals";

export const NOTHING_LOST: LostPlaces = {
  bookings: [],
  waits: [],
  sessionsBack: 0,
  creditsBack: 0,
};

function classesOf(held: { session: GymClass }[]): LostPlaces["bookings"] {
  return held
    .map(({ session }) => session)
    .sort((a, b) => (a.startsAt + a.id).localeCompare(b.startsAt + b.id))
    .map(({ name, localDate, localTime }) => ({ name, localDate, localTime }));
}

export async function takePlacesAway(
  tx: Tx,
  memberId: string,
  days?: DayRange,
): Promise<LostPlaces> {
  const { bookings, entries } = await withdrawFromClasses(tx, memberId, days);
  const paidWith = (means: string): number =>
    bookings.filter((booking) => booking.paidWith === means).length;
  return {
    bookings: classesOf(bookings),
    waits: classesOf(entries),
    sessionsBack: paidWith("session"),
    creditsBack: paidWith("credit"),
  };
}

/** For the member's alert. */
export function lostSentences(lost: LostPlaces): Wording[] {
  const counts = [
    ["membership.alert.cancelled", lost.bookings.length],
    ["membership.alert.sessionsBack", lost.sessionsBack],
    ["membership.alert.creditsBack", lost.creditsBack],
    ["membership.alert.waitsEnded", lost.waits.length],
  ] as const;
  return counts.flatMap(([key, count]) => (count ? [msg(key, { count })] : []));
}
