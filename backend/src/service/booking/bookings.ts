// A member booking, queueing, cancelling and swapping.
import {
  msg,
  type api,
  type Booking,
  type CancelFacts,
  type CancelledBooking,
  type Objection,
  type PlaceOrEntry,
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
import { judgeClaim, type Claim } from "../membership/paying";
import { withClasses } from "./classViews";
import {
  bookingView,
  cancelPlace,
  joinQueue,
  pastCancelCutoff,
  takePlace,
} from "./places";
import { fillPlaces, judgeEntry, offerPlacesTo } from "./promotion";

export function classObjection(
  scope: Scope,
  gymClass: Pick<ClassToBook, "status" | "startsAt">,
): Objection | null {
  if (gymClass.status === "cancelled") return { code: "CLASS_CANCELLED" };
  return gymClass.startsAt <= scope.now ? { code: "CLASS_STARTED" } : null;
}

/** A class that members may book now. To them, a draft does not exist. */
export async function bookableClass(
  tx: Tx,
  sessionId: string,
): Promise<ClassToBook> {
  const gymClass = found(await findClassToBook(tx, sessionId));
  if (gymClass.weekStatus === "draft") throw new Refusal("NOT_FOUND");
  refuseIf(classObjection(tx, gymClass));
  return gymClass;
}

type Wanted = Omit<ClassToBook, "weekStatus">;

/** Books the place, or returns null where the class is full and the member is free to queue. */
async function bookIfRoom(
  tx: Tx,
  claim: Claim,
  gymClass: Wanted,
): Promise<Booking | null> {
  if (await holdsPlace(tx, claim.memberId, gymClass.id))
    throw new Refusal("ALREADY_BOOKED");
  const payment = await judgeClaim(tx, claim, gymClass.localDate);
  if (payment.objection) throw new Refusal(payment.objection);
  if (gymClass.freePlaces <= 0) return null;
  // Someone can wait beside a free place: for lack of sessions, or after the waitlist cutoff.
  const waiting = await findWaiting(tx, claim.memberId, gymClass.id);
  if (waiting)
    await updateRow(tx, "waitlistEntry", waiting.id, { status: "promoted" });
  const source = claim.creditId ? "makeup" : "manual";
  return takePlace(tx, { ...claim, ...payment }, gymClass, source);
}

async function refuseIfWaiting(
  tx: Tx,
  { memberId }: Claim,
  { id }: Wanted,
): Promise<void> {
  if (await findWaiting(tx, memberId, id))
    throw new Refusal("ALREADY_WAITLISTED");
}

export async function book(
  tx: Tx,
  claim: Claim,
  gymClass: Wanted,
): Promise<Booking> {
  const booking = await bookIfRoom(tx, claim, gymClass);
  if (booking) return booking;
  await refuseIfWaiting(tx, claim, gymClass);
  throw new Refusal("CLASS_FULL");
}

export async function bookOrQueue(
  tx: Tx,
  claim: Claim,
  gymClass: Wanted,
): Promise<PlaceOrEntry> {
  const booking = await bookIfRoom(tx, claim, gymClass);
  if (booking) return { booking };
  await refuseIfWaiting(tx, claim, gymClass);
  return { waitlistEntry: await joinQueue(tx, claim, gymClass.id) };
}

interface Confirmed<T> {
  facts: CancelFacts;
  answer: T;
}

/** Cancels, and leaves it to the caller to pass the place on. */
async function giveUpPlace(
  tx: Tx,
  memberId: string,
  bookingId: string,
): Promise<Confirmed<CancelledBooking>> {
  const booking = ownedBy(memberId, await findRow(tx, "booking", bookingId));
  if (booking.cancelledAt) throw new Refusal("ALREADY_CANCELLED");
  const session = await bookableClass(tx, booking.sessionId);
  if (booking.status === "attended") throw new Refusal("ALREADY_HERE");
  const late = pastCancelCutoff(tx, session.startsAt);
  const as = booking.freeCancel ? "excused" : late ? "late" : "early";
  const answer = await cancelPlace(tx, booking, { as });
  const facts: CancelFacts = {
    session,
    timing: late ? as : "early",
    cutoffMinutes: tx.gym.cancelCutoffMinutes,
    refund: answer.refund,
    credit: answer.credit,
  };
  return { facts, answer };
}

/** Offers a cancelled booking's place to those who wait, and its refund to the member's own waitlist entries. */
export async function passOn(
  tx: Tx,
  { sessionId, memberId }: Pick<Booking, "sessionId" | "memberId">,
): Promise<void> {
  await fillPlaces(tx, sessionId);
  await offerPlacesTo(tx, memberId);
}

export async function cancelOwnBooking(
  tx: Tx,
  memberId: string,
  bookingId: string,
): Promise<Confirmed<CancelledBooking>> {
  const cancel = await giveUpPlace(tx, memberId, bookingId);
  await passOn(tx, cancel.answer);
  return cancel;
}

/** What the cancel gives back pays for the new class, before any waitlist entry of the member's can spend it. */
export async function moveOwnBooking(
  tx: Tx,
  memberId: string,
  bookingId: string,
  sessionId: string,
): Promise<Confirmed<{ booking: Booking }>> {
  const { facts, answer: old } = await giveUpPlace(tx, memberId, bookingId);
  if (old.sessionId === sessionId) throw new Refusal("ALREADY_BOOKED");
  const claim = { memberId, creditId: old.credit?.id ?? null };
  const booking = await bookIfRoom(
    tx,
    claim,
    await bookableClass(tx, sessionId),
  );
  if (!booking) throw new Refusal("CLASS_FULL");
  await passOn(tx, old);
  return { facts, answer: { booking } };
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
      message: promoted ? msg("booking.promotedFirst") : undefined,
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
  const waiting =
    filter.when === "past"
      ? []
      : await entriesOfMember(scope, memberId, scope.now);
  const waitlistEntries = [];
  for (const entry of await withClasses(scope, waiting)) {
    const { paidWith } = await judgeEntry(
      scope,
      entry,
      entry.session.localDate,
    );
    waitlistEntries.push({ ...entry, paysWith: paidWith });
  }
  const bookings = page.items.map((row) => bookingView(scope, row));
  return {
    ...page,
    items: await withClasses(scope, bookings),
    waitlistEntries,
  };
}
