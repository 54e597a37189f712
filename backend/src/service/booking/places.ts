// Taking and giving up a place in a class, with its payment. Every path to a booking ends here.
import {
  cancelOutcome,
  type Booking,
  type CancelledBooking,
  type WaitlistEntry,
} from "@gym/contract";
import type { Scope, Tx } from "../../db/store";
import {
  changeBooking,
  insertBooking,
  type BookingRow,
} from "../../repository/bookings";
import type { ClassToBook } from "../../repository/classes";
import { insertRow, newId } from "../../repository/rows";
import { endOfQueue } from "../../repository/waitlists";
import {
  grantForLateCancel,
  readCredit,
  returnCredit,
} from "../membership/credits";
import { moveCredit, moveSessions } from "../membership/ledger";
import { type Claim } from "../membership/paying";

/** A booking is attended once its class is over, whatever is stored. */
export function bookingView<
  T extends Pick<BookingRow, "status" | "endsAt" | "creditId">,
>(scope: Scope, row: T): T & Pick<Booking, "paidWith"> {
  const over = row.status === "booked" && row.endsAt <= scope.now;
  return {
    paidWith: row.creditId ? "credit" : "session",
    ...row,
    status: over ? "attended" : row.status,
  };
}

/** The caller has checked that there is room and that the claim can be paid for. */
export async function takePlace(
  tx: Tx,
  { memberId, creditId }: Claim,
  gymClass: Pick<ClassToBook, "id" | "endsAt">,
  source: Booking["source"],
): Promise<Booking> {
  const row: BookingRow = {
    id: newId(),
    memberId,
    sessionId: gymClass.id,
    status: "booked",
    source,
    creditId,
    endsAt: gymClass.endsAt,
    createdAt: tx.now,
    cancelledAt: null,
    cancelledAs: null,
  };
  await insertBooking(tx, row);
  const cause = { reason: "booked", bookingId: row.id } as const;
  if (creditId) await moveCredit(tx, { id: creditId, memberId }, "used", cause);
  else await moveSessions(tx, memberId, { used: 1 }, cause);
  return bookingView(tx, row);
}

export async function joinQueue(
  tx: Tx,
  { memberId, creditId }: Claim,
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
  await insertRow(tx, "waitlistEntry", entry);
  return { ...entry, position: rank };
}

type Cancellation =
  | { as: "early" | "class" }
  | { as: "late"; classDate: string }
  | { as: "staff"; refund: boolean };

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
  const cancelled = bookingView(tx, await changeBooking(tx, booking, changes));
  if (cancellation.as === "staff" && !cancellation.refund)
    return { ...cancelled, refund: "none", credit: null };

  let creditId = booking.creditId;
  if (creditId)
    await returnCredit(
      tx,
      creditId,
      booking.id,
      cancellation.as === "class" || cancellation.as === "staff",
    );
  else if (cancellation.as === "late")
    creditId = await grantForLateCancel(tx, booking, cancellation.classDate);
  else
    await moveSessions(
      tx,
      booking.memberId,
      { used: -1 },
      { reason: "refunded", bookingId: booking.id },
    );

  const refund = cancelOutcome(cancelled.paidWith, cancellation.as === "late");
  return {
    ...cancelled,
    refund,
    credit: creditId ? await readCredit(tx, creditId) : null,
  };
}
