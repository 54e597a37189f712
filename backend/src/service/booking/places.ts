// Taking and giving up a place in a class, with its payment. Every path to a booking ends here.
import {
  cancelOutcome,
  coverObjection,
  creditFits,
  sessionsLeft,
  type Booking,
  type CancelledBooking,
  type Objection,
  type WaitlistEntry,
} from "@gym/contract";
import type { Scope, Tx } from "../../db/store";
import {
  changeBooking,
  insertBooking,
  type BookingRow,
} from "../../repository/bookings";
import type { Venue } from "../../repository/classes";
import { findPayer } from "../../repository/memberships";
import { findRow, insertRow, newId } from "../../repository/rows";
import { endOfQueue } from "../../repository/waitlists";
import {
  grantForLateCancel,
  readCredit,
  returnCredit,
} from "../membership/credits";
import { moveCredit, moveSessions } from "../membership/ledger";

/** Who wants a place, and the credit that they chose to pay with, if any. */
export interface Claim {
  memberId: string;
  creditId: string | null;
}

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

/** Why a claim cannot be paid for, if it cannot. */
export async function payingObjection(
  scope: Scope,
  { memberId, creditId }: Claim,
  classDate: string,
): Promise<Objection | null> {
  const payer = await findPayer(scope, memberId);
  if (!payer) return { code: "NO_MEMBERSHIP" };
  if (!payer.active) return { code: "MEMBER_INACTIVE" };
  const uncovered = coverObjection(
    payer,
    { fromDate: classDate, toDate: classDate },
    scope.today,
  );
  if (uncovered) return uncovered;
  if (!creditId)
    return sessionsLeft(payer) > 0 ? null : { code: "NO_SESSIONS" };
  const credit = await findRow(scope, "makeupCredit", creditId);
  if (credit?.memberId !== memberId) return { code: "NOT_FOUND" };
  return creditFits(credit, classDate) ? null : { code: "CREDIT_NOT_VALID" };
}

/** The caller has checked that there is room and that the claim can be paid for. */
export async function takePlace(
  tx: Tx,
  { memberId, creditId }: Claim,
  venue: Pick<Venue, "id" | "endsAt">,
  source: Booking["source"],
): Promise<Booking> {
  const row: BookingRow = {
    id: newId(),
    memberId,
    sessionId: venue.id,
    status: "booked",
    source,
    creditId,
    endsAt: venue.endsAt,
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

type Release =
  | { as: "early" | "class" }
  | { as: "late"; classDate: string }
  | { as: "staff"; refund: boolean };

/** Cancels a booking and refunds it in kind. The caller offers the place on. */
export async function releasePlace(
  tx: Tx,
  booking: BookingRow,
  release: Release,
): Promise<CancelledBooking> {
  const changes = {
    status: "cancelled",
    cancelledAt: tx.now,
    cancelledAs: release.as,
  } as const;
  const cancelled = bookingView(tx, await changeBooking(tx, booking, changes));
  if (release.as === "staff" && !release.refund)
    return { ...cancelled, refund: "none", credit: null };

  let creditId = booking.creditId;
  if (creditId)
    await returnCredit(
      tx,
      creditId,
      booking.id,
      release.as === "class" || release.as === "staff",
    );
  else if (release.as === "late")
    creditId = await grantForLateCancel(tx, booking, release.classDate);
  else
    await moveSessions(
      tx,
      booking.memberId,
      { used: -1 },
      { reason: "refunded", bookingId: booking.id },
    );

  const refund = cancelOutcome(cancelled.paidWith, release.as === "late");
  return {
    ...cancelled,
    refund,
    credit: creditId ? await readCredit(tx, creditId) : null,
  };
}
