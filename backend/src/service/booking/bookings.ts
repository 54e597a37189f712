import {
  type api,
  type Booking,
  type CancelledBooking,
  type ReplyOf,
  type WaitlistEntry,
} from "@gym/contract";
import type { Scope, Tx } from "../../db/store";
import {
  bookingsOfMember,
  holdsPlace,
  type BookingFilter,
} from "../../repository/bookings";
import { findClassToBook, type ClassToBook } from "../../repository/classes";
import { findRow, updateRow } from "../../repository/rows";
import { entriesOfMember, findWaiting } from "../../repository/waitlists";
import { found, ownedBy, Refusal, refuseIf } from "../../utils/refusal";
import { payingObjection, type Claim } from "../membership/paying";
import { withClasses } from "./classViews";
import {
  bookingView,
  joinQueue,
  cancelPlace,
  pastCancelCutoff,
  takePlace,
} from "./places";
import { fillPlaces, offerPlacesTo } from "./promotion";

/** A class that members may book now. To them, a draft does not exist. */
export async function bookableClass(
  tx: Tx,
  sessionId: string,
): Promise<ClassToBook> {
  const gymClass = found(await findClassToBook(tx, sessionId));
  if (gymClass.weekStatus === "draft") throw new Refusal("NOT_FOUND");
  if (gymClass.status === "cancelled") throw new Refusal("CLASS_CANCELLED");
  if (gymClass.startsAt <= tx.now) throw new Refusal("CLASS_STARTED");
  return gymClass;
}

/** Books the place, or returns null where the class is full and the member is free to queue. */
async function bookIfRoom(
  tx: Tx,
  claim: Claim,
  gymClass: ClassToBook,
): Promise<Booking | null> {
  if (await holdsPlace(tx, claim.memberId, gymClass.id))
    throw new Refusal("ALREADY_BOOKED");
  refuseIf(await payingObjection(tx, claim, gymClass.localDate));
  const waiting = await findWaiting(tx, claim.memberId, gymClass.id);
  if (gymClass.freePlaces <= 0) {
    if (waiting) throw new Refusal("ALREADY_WAITLISTED");
    return null;
  }
  // Someone queued for lack of sessions can still take a free place with a credit.
  if (waiting)
    await updateRow(tx, "waitlistEntry", waiting.id, { status: "promoted" });
  return takePlace(tx, claim, gymClass, claim.creditId ? "makeup" : "manual");
}

export async function book(
  tx: Tx,
  claim: Claim,
  gymClass: ClassToBook,
): Promise<Booking> {
  const booking = await bookIfRoom(tx, claim, gymClass);
  if (!booking) throw new Refusal("CLASS_FULL");
  return booking;
}

export async function bookOrQueue(
  tx: Tx,
  claim: Claim,
  gymClass: ClassToBook,
): Promise<ReplyOf<typeof api.joinWaitlist>> {
  const booking = await bookIfRoom(tx, claim, gymClass);
  return booking
    ? { booking }
    : { waitlistEntry: await joinQueue(tx, claim, gymClass.id) };
}

export async function cancelOwnBooking(
  tx: Tx,
  memberId: string,
  bookingId: string,
): Promise<CancelledBooking> {
  const booking = ownedBy(memberId, await findRow(tx, "booking", bookingId));
  if (booking.cancelledAt) throw new Refusal("ALREADY_CANCELLED");
  const gymClass = await bookableClass(tx, booking.sessionId);
  const timing = pastCancelCutoff(tx, gymClass.startsAt) ? "late" : "early";
  const cancelled = await cancelPlace(tx, booking, {
    as: booking.freeCancel ? "excused" : timing,
  });
  await fillPlaces(tx, gymClass.id);
  await offerPlacesTo(tx, memberId);
  return cancelled;
}

export async function leaveQueue(
  tx: Tx,
  entry: WaitlistEntry,
): Promise<WaitlistEntry> {
  const live = (await entriesOfMember(tx, entry.memberId, tx.now)).find(
    ({ id }) => id === entry.id,
  );
  if (!live) {
    const promoted = entry.status === "promoted";
    throw new Refusal({
      code: "NOT_WAITING",
      message: promoted
        ? "A place came free first, and it is now booked"
        : undefined,
    });
  }
  await updateRow(tx, "waitlistEntry", entry.id, { status: "left" });
  return { ...live, status: "left" };
}

export async function leaveOwnQueue(
  tx: Tx,
  memberId: string,
  entryId: string,
): Promise<WaitlistEntry> {
  return leaveQueue(
    tx,
    ownedBy(memberId, await findRow(tx, "waitlistEntry", entryId)),
  );
}

export async function listBookings(
  scope: Scope,
  memberId: string,
  filter: BookingFilter,
): Promise<ReplyOf<typeof api.myBookings>> {
  found(await findRow(scope, "member", memberId));
  const page = await bookingsOfMember(scope, memberId, filter, scope.now);
  const entries =
    filter.when === "past"
      ? []
      : await entriesOfMember(scope, memberId, scope.now);
  const bookings = page.items.map((row) => bookingView(scope, row));
  return {
    ...page,
    items: await withClasses(scope, bookings),
    waitlistEntries: await withClasses(scope, entries),
  };
}
