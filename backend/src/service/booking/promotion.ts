// Giving free places to those who wait for them.
import {
  bestCredit,
  isLateCancel,
  msg,
  objectionWording,
  type GymClass,
  type WaitlistEntry,
  type Wording,
} from "@gym/contract";
import type { Scope, Tx } from "../../db/store";
import { excuseMovedBookings } from "../../repository/bookings";
import { findClassToBook, type ClassToBook } from "../../repository/classes";
import { updateRow } from "../../repository/rows";
import { entriesOfMember, queueOfClass } from "../../repository/waitlists";
import { found } from "../../utils/refusal";
import { listCredits } from "../membership/credits";
import { payingObjection, type Claim } from "../membership/paying";
import { notify } from "../notices/notices";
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

/** An entry made with a make-up pays with that one, else with another that fits, else as any booking would. */
async function claimOfEntry(
  scope: Scope,
  { memberId, creditId }: WaitlistEntry,
  classDate: string,
): Promise<Claim> {
  if (!creditId) return { memberId, creditId };
  const credits = await listCredits(scope, memberId, scope.today);
  const chosen = credits.filter(({ id }) => id === creditId);
  const credit =
    bestCredit(chosen, classDate) ?? bestCredit(credits, classDate);
  return { memberId, creditId: credit?.id ?? null };
}

export function pastWaitlistCutoff(scope: Scope, startsAt: string): boolean {
  const cutoff = scope.gym.waitlistCutoffMinutes;
  return cutoff !== null && isLateCancel(startsAt, scope.nowMs, cutoff);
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
  claim: Claim,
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

/** What has just made places free, if anything has. */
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
  if (pastWaitlistCutoff(tx, gymClass.startsAt))
    return announcePlace(tx, gymClass, wasFull);

  for (const entry of await queueOfClass(tx, sessionId)) {
    const claim = await claimOfEntry(tx, entry, gymClass.localDate);
    const objection = await payingObjection(tx, claim, gymClass.localDate);
    if (!objection) {
      await promoteEntry(tx, entry, claim, gymClass);
      if (--free === 0) return;
    } else if (wasFull && opening.byCancel) {
      await expireEntry(tx, entry, gymClass, objectionWording(objection));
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

export { withdrawFromClasses } from "./withdrawals";
