import {
  bestCredit,
  PAYMENT_WORDS,
  sayClass,
  type api,
  type BodyOf,
  type Booking,
  type CancelledBooking,
  type ReplyOf,
  type WaitlistEntry,
} from "@gym/contract";
import type { Scope, Tx } from "../../db/store";
import {
  bookingsOfClass,
  peopleCancelledWith,
  type BookingRow,
} from "../../repository/bookings";
import { findClassToBook, type ClassToBook } from "../../repository/classes";
import { findRow, updateRow } from "../../repository/rows";
import { queueOfClass } from "../../repository/waitlists";
import { found, Refusal } from "../../utils/refusal";
import { book, leaveQueue } from "./bookings";
import { readClass } from "./classViews";
import { listCredits } from "../membership/credits";
import { notify } from "../notices/notices";
import { bookingView, cancelPlace } from "./places";
import { fillPlaces, offerPlacesTo } from "./promotion";

export async function readRoster(
  scope: Scope,
  sessionId: string,
): Promise<ReplyOf<typeof api.roster>> {
  const session = await readClass(scope, sessionId);
  return {
    session,
    published:
      found(await findRow(scope, "week", session.weekId)).status ===
      "published",
    bookings: (await bookingsOfClass(scope, sessionId)).map((row) =>
      bookingView(scope, row),
    ),
    waitlistEntries:
      session.startsAt > scope.now ? await queueOfClass(scope, sessionId) : [],
    wereBooked:
      session.status === "cancelled"
        ? await peopleCancelledWith(scope, sessionId)
        : [],
  };
}

/** Unlike a member, the desk can add a walk-in until the class ends. */
export async function bookAtDesk(
  tx: Tx,
  sessionId: string,
  { memberId, withCredit }: BodyOf<typeof api.bookFor>,
): Promise<Booking> {
  const gymClass = found(await findClassToBook(tx, sessionId));
  found(await findRow(tx, "member", memberId));
  if (gymClass.weekStatus === "draft") throw new Refusal("WEEK_NOT_PUBLISHED");
  if (gymClass.status === "cancelled") throw new Refusal("CLASS_CANCELLED");
  if (gymClass.endsAt <= tx.now) throw new Refusal("CLASS_ENDED");
  const credit = withCredit
    ? bestCredit(await listCredits(tx, memberId, tx.today), gymClass.localDate)
    : undefined;
  if (withCredit && !credit)
    throw new Refusal({
      code: "CREDIT_NOT_VALID",
      message: "No make-up of theirs fits this class",
    });
  const booking = await book(
    tx,
    { memberId, creditId: credit?.id ?? null },
    gymClass,
  );
  await notify(tx, memberId, {
    type: "booked_by_staff",
    title: "The gym booked you in",
    body: `${sayClass(gymClass)}.`,
    sessionId,
  });
  return booking;
}

async function placeOnRoster(
  tx: Tx,
  bookingId: string,
): Promise<[BookingRow, ClassToBook]> {
  const booking = found(await findRow(tx, "booking", bookingId));
  if (booking.cancelledAt) throw new Refusal("ALREADY_CANCELLED");
  return [booking, found(await findClassToBook(tx, booking.sessionId))];
}

function tellOfRemoval(
  tx: Tx,
  memberId: string,
  gymClass: ClassToBook,
  detail: string,
): Promise<void> {
  const body = `${sayClass(gymClass)}. ${detail}`;
  return notify(tx, memberId, {
    type: "removed_by_staff",
    title: "The gym took you off a class",
    body,
    sessionId: gymClass.id,
  });
}

export async function removeFromRoster(
  tx: Tx,
  bookingId: string,
  refund: boolean,
): Promise<CancelledBooking> {
  const [booking, gymClass] = await placeOnRoster(tx, bookingId);
  const cancelled = await cancelPlace(tx, booking, { as: "staff", refund });
  await tellOfRemoval(
    tx,
    booking.memberId,
    gymClass,
    `Your ${PAYMENT_WORDS[cancelled.paidWith]} ${refund ? "is back" : "was not refunded"}.`,
  );
  await fillPlaces(tx, gymClass.id);
  await offerPlacesTo(tx, booking.memberId);
  return cancelled;
}

export async function removeFromQueue(
  tx: Tx,
  entryId: string,
): Promise<WaitlistEntry> {
  const entry = await leaveQueue(
    tx,
    found(await findRow(tx, "waitlistEntry", entryId)),
  );
  await tellOfRemoval(
    tx,
    entry.memberId,
    found(await findClassToBook(tx, entry.sessionId)),
    "You are no longer on its waitlist.",
  );
  return entry;
}

export async function markNoShow(
  tx: Tx,
  bookingId: string,
  noShow: boolean,
): Promise<Booking> {
  const [booking, gymClass] = await placeOnRoster(tx, bookingId);
  if (gymClass.startsAt > tx.now) throw new Refusal("CLASS_NOT_STARTED");
  const status = noShow ? "no_show" : "booked";
  await updateRow(tx, "booking", bookingId, { status });
  return bookingView<BookingRow>(tx, { ...booking, status });
}
