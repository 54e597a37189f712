// Giving free places to those who wait for them.
import {
  msg,
  objectionWording,
  pastWaitlistCutoff,
  type Booking,
  type GymClass,
  type WaitlistEntry,
  type Wording,
} from "@gym/contract";
import type { Scope, Tx } from "../../db/store";
import { excuseMovedBookings } from "../../repository/bookings";
import { findClassToBook, type ClassToBook } from "../../repository/classes";
import { updateRow } from "../../repository/rows";
import {
  entriesOfMember,
  queueOfClass,
  type LiveEntry,
} from "../../repository/waitlists";
import { found } from "../../utils/refusal";
import { judgeClaim, type Claim, type Payment } from "../membership/paying";
import { notify } from "../notices/notices";
import { creditThatWouldPay } from "../requests/credits";
import { takePlace } from "./places";

export async function expireEntry(
  tx: Tx,
  entry: WaitlistEntry,
  gymClass: ClassToBook,
  why: Wording,
): Promise<void> {
  await updateRow(tx, "waitlistEntry", entry.id, { status: "expired" });
  await notify(tx, entry.memberId, {
    type: "waitlist_expired",
    body: msg("booking.alert.expired", { gymClass, why }),
    sessionId: gymClass.id,
  });
}

/** How an entry would pay now. One made with a make-up uses that one, else another that fits, else the membership. */
export async function judgeEntry(
  scope: Scope,
  entry: LiveEntry,
  classDate: string,
): Promise<Claim & Payment> {
  const { memberId, creditId: chosen, pastUpcomingLimit } = entry;
  const credit = chosen
    ? await creditThatWouldPay(scope, memberId, classDate, chosen)
    : undefined;
  const claim: Claim = {
    memberId,
    creditId: credit?.id ?? null,
    waived: pastUpcomingLimit ? ["UPCOMING_LIMIT"] : [],
  };
  return { ...claim, ...(await judgeClaim(scope, claim, classDate)) };
}

/** After the waitlist cutoff nobody is booked unasked. Each hears once, and again if the class has filled since. */
async function announcePlace(
  tx: Tx,
  gymClass: ClassToBook,
  wasFull: boolean,
): Promise<void> {
  for (const entry of await queueOfClass(tx, gymClass.id)) {
    if (entry.offeredAt && !wasFull) continue;
    await updateRow(tx, "waitlistEntry", entry.id, { offeredAt: tx.now });
    await notify(tx, entry.memberId, {
      type: "waitlist_place_open",
      body: msg("booking.alert.placeOpen", { gymClass }),
      sessionId: gymClass.id,
    });
  }
}

async function promoteEntry(
  tx: Tx,
  entry: WaitlistEntry,
  claim: Claim & Pick<Booking, "paidWith">,
  gymClass: ClassToBook,
): Promise<void> {
  await updateRow(tx, "waitlistEntry", entry.id, { status: "promoted" });
  // The ledger must not name whoever freed the place as the one who booked this member.
  const byServer = { ...tx, actorId: null };
  const { paidWith } = await takePlace(byServer, claim, gymClass, "waitlist");
  await notify(tx, entry.memberId, {
    type: "waitlist_promoted",
    body: [
      msg("booking.alert.promoted", { gymClass }),
      msg(`booking.paid.${paidWith}`),
    ],
    sessionId: gymClass.id,
  });
}

/** How many places have just come free, if any, and whether by a cancel. */
interface Opening {
  places: number;
  byCancel?: true;
}

async function promote(
  tx: Tx,
  sessionId: string,
  opening: Opening = { places: 0 },
): Promise<void> {
  const gymClass = found(await findClassToBook(tx, sessionId));
  let free = gymClass.startsAt > tx.now ? gymClass.freePlaces : 0;
  if (free <= 0) return;
  const wasFull = free <= opening.places;
  if (
    pastWaitlistCutoff(
      gymClass.startsAt,
      tx.nowMs,
      tx.gym.waitlistCutoffMinutes,
    )
  )
    return announcePlace(tx, gymClass, wasFull);

  for (const entry of await queueOfClass(tx, sessionId)) {
    const claim = await judgeEntry(tx, entry, gymClass.localDate);
    if (!claim.objection) {
      await promoteEntry(tx, entry, claim, gymClass);
      if (--free === 0) return;
    } else if (wasFull && opening.byCancel) {
      await expireEntry(tx, entry, gymClass, objectionWording(claim.objection));
    }
  }
}

/** Call after one booking is cancelled. Only where the class was full does someone who cannot pay lose their turn. */
export function fillPlaces(tx: Tx, sessionId: string): Promise<void> {
  return promote(tx, sessionId, { places: 1, byCancel: true });
}

/** Call when a member may have become able to pay. No place has appeared, so nobody loses their turn. */
export async function offerPlacesTo(tx: Tx, memberId: string): Promise<void> {
  for (const entry of await entriesOfMember(tx, memberId, tx.now))
    await promote(tx, entry.sessionId);
}

type ClassShape = Pick<GymClass, "id" | "startsAt" | "endsAt" | "capacity">;

/** Call after changing a published class. On another day it may be one that a waiting member can pay for. */
export async function followClassChange(
  tx: Tx,
  before: ClassShape,
  after: ClassShape,
): Promise<void> {
  if (after.startsAt !== before.startsAt)
    await excuseMovedBookings(tx, after.id, after.endsAt);
  await promote(tx, after.id, { places: after.capacity - before.capacity });
}
