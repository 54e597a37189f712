// Taking and giving up a place in a class, with its payment. Every path to a booking ends here.
import {
  cancelOutcome,
  isLateCancel,
  type Booking,
  type CancelledBooking,
  type CancelTerms,
  type WaitlistEntry,
} from "@gym/contract";
import { flagOf } from "../../db/columns";
import type { Scope, Tx } from "../../db/store";
import type { BookingRow } from "../../repository/bookings";
import type { ClassToBook } from "../../repository/classes";
import { findRow, insertRow, newId, updateRow } from "../../repository/rows";
import { endOfQueue } from "../../repository/waitlists";
import { found } from "../../utils/refusal";
import {
  grantForLateCancel,
  readCredit,
  returnCredit,
} from "../requests/credits";
import { moveCredit, moveSessions } from "../membership/ledger";
import { type Claim } from "../membership/paying";

/** A booking reads as attended once its class is over and not before, whether or not it was marked Here. */
export function bookingView<T extends Pick<BookingRow, "status" | "endsAt">>(
  scope: Scope,
  row: T,
): T {
  if (row.status === "cancelled" || row.status === "no_show") return row;
  return { ...row, status: row.endsAt <= scope.now ? "attended" : "booked" };
}

export function pastCancelCutoff(scope: Scope, startsAt: string): boolean {
  return isLateCancel(startsAt, scope.nowMs, scope.gym.cancelCutoffMinutes);
}

/** The caller has checked that there is room and that the claim can be paid for. */
export async function takePlace(
  tx: Tx,
  { memberId, creditId, paidWith }: Claim & Pick<Booking, "paidWith">,
  gymClass: Pick<ClassToBook, "id" | "startsAt" | "endsAt">,
  source: Booking["source"],
): Promise<Booking> {
  const automatic = source === "waitlist" || source === "fixed";
  const row: BookingRow = {
    id: newId(),
    memberId,
    sessionId: gymClass.id,
    status: "booked",
    source,
    paidWith,
    creditId,
    endsAt: gymClass.endsAt,
    freeCancel: flagOf(automatic && pastCancelCutoff(tx, gymClass.startsAt)),
    createdAt: tx.now,
    cancelledAt: null,
    cancelledAs: null,
  };
  await insertRow(tx, "booking", row);
  const cause = { reason: "booked", bookingId: row.id } as const;
  if (creditId) await moveCredit(tx, { id: creditId, memberId }, "used", cause);
  else if (paidWith === "session")
    await moveSessions(tx, memberId, { used: 1 }, cause);
  return bookingView(tx, row);
}

export async function joinQueue(
  tx: Tx,
  { memberId, creditId, waived = [] }: Claim,
  sessionId: string,
): Promise<WaitlistEntry> {
  const { position, rank } = await endOfQueue(tx, sessionId);
  const entry: WaitlistEntry = {
    id: newId(),
    memberId,
    sessionId,
    position,
    status: "waiting",
    creditId,
    createdAt: tx.now,
  };
  await insertRow(tx, "waitlistEntry", {
    ...entry,
    offeredAt: null,
    pastUpcomingLimit: flagOf(waived.includes("UPCOMING_LIMIT")),
    leftWaiting: 0,
  });
  return { ...entry, position: rank };
}

type Cancellation =
  | { as: "early" | "late" | "excused" | "class" }
  | { as: "staff"; refund: boolean };

function termsOf(cancellation: Cancellation): CancelTerms {
  if (cancellation.as === "staff" && !cancellation.refund) return "forfeited";
  return cancellation.as === "late" ? "late" : "refunded";
}

/** Cancels a booking and refunds it in kind. The caller offers the place on. */
export async function cancelPlace(
  tx: Tx,
  booking: BookingRow,
  cancellation: Cancellation,
): Promise<CancelledBooking> {
  const changes = {
    status: "cancelled",
    cancelledAt: tx.now,
    cancelledAs: cancellation.as,
  } as const;
  await updateRow(tx, "booking", booking.id, changes);

  const refund = cancelOutcome(booking.paidWith, termsOf(cancellation));
  let creditId: string | undefined;
  if (refund === "session") {
    const cause = { reason: "refunded", bookingId: booking.id } as const;
    await moveSessions(tx, booking.memberId, { used: -1 }, cause);
  } else if (refund === "same_credit") {
    creditId = found(booking.creditId ?? undefined);
    const ownChoice = cancellation.as === "early" || cancellation.as === "late";
    await returnCredit(tx, creditId, booking.id, !ownChoice);
  } else if (refund === "new_credit") {
    const missed = found(await findRow(tx, "classSession", booking.sessionId));
    creditId = await grantForLateCancel(tx, booking, missed.localDate);
  }
  const credit = creditId ? await readCredit(tx, creditId) : null;
  return { ...booking, ...changes, refund, credit };
}
