// The gym taking places away in bulk. Everything is refunded, and the caller tells those who lost a place.
import type {
  CancelledBooking,
  DayRange,
  GymClass,
  WaitlistEntry,
} from "@gym/contract";
import type { Tx } from "../../db/store";
import { bookingsOfClass, unstartedBookings } from "../../repository/bookings";
import { updateRow } from "../../repository/rows";
import { entriesOfMember, queueOfClass } from "../../repository/waitlists";
import { withClasses } from "./classViews";
import { cancelPlace } from "./places";
import { fillPlaces, offerPlacesTo } from "./promotion";

type WithClass = { session: GymClass };

export interface Withdrawal {
  bookings: (CancelledBooking & WithClass)[];
  entries: (WaitlistEntry & WithClass)[];
}

/** Takes a member out of the queues and coming classes of these days, or of all days, and passes their places on. */
export async function withdrawFromClasses(
  tx: Tx,
  memberId: string,
  days?: DayRange,
): Promise<Withdrawal> {
  const inDays = ({ session: { localDate } }: WithClass): boolean =>
    !days || (days.fromDate <= localDate && localDate <= days.toDate);

  const waiting = await entriesOfMember(tx, memberId, tx.now);
  const entries = (await withClasses(tx, waiting)).filter(inDays);
  for (const { id } of entries)
    await updateRow(tx, "waitlistEntry", id, { status: "left" });

  const held = await unstartedBookings(tx, memberId, tx.now);
  const bookings: Withdrawal["bookings"] = [];
  for (const booking of (await withClasses(tx, held)).filter(inDays)) {
    const refunded = { as: "staff", refund: true } as const;
    const cancelled = await cancelPlace(tx, booking, refunded);
    bookings.push({ ...cancelled, session: booking.session });
    await fillPlaces(tx, booking.sessionId);
  }
  // The refunds may pay for a class that they still wait for, on another day.
  await offerPlacesTo(tx, memberId);
  return { bookings, entries };
}

/** Empties a class that the gym has cancelled. Once all such classes are empty, call `offerPlacesTo` for those refunded. */
export async function emptyClass(
  tx: Tx,
  sessionId: string,
): Promise<{ bookings: CancelledBooking[]; entries: WaitlistEntry[] }> {
  const entries = await queueOfClass(tx, sessionId);
  for (const { id } of entries)
    await updateRow(tx, "waitlistEntry", id, {
      status: "expired",
      leftWaiting: 1,
    });
  const bookings: CancelledBooking[] = [];
  for (const booking of await bookingsOfClass(tx, sessionId))
    bookings.push(await cancelPlace(tx, booking, { as: "class" }));
  return { bookings, entries };
}
