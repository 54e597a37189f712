import { objectionText, sayClass, type WaitlistEntry } from "@gym/contract";
import type { Tx } from "../../db/store";
import { unstartedBookings } from "../../repository/bookings";
import { findClassToBook, type ClassToBook } from "../../repository/classes";
import { updateRow } from "../../repository/rows";
import { entriesOfMember, queueOfClass } from "../../repository/waitlists";
import { found } from "../../utils/refusal";
import { payingObjection } from "../membership/paying";
import { notify } from "../notices/notices";
import { cancelPlace, takePlace } from "./places";

export async function expireEntry(
  tx: Tx,
  entry: WaitlistEntry,
  gymClass: ClassToBook,
  why: string,
): Promise<void> {
  await updateRow(tx, "waitlistEntry", entry.id, { status: "expired" });
  await notify(tx, entry.memberId, {
    type: "waitlist_expired",
    title: "You are off the waitlist",
    body: `${sayClass(gymClass)}. ${why}.`,
    sessionId: gymClass.id,
  });
}

async function promote(
  tx: Tx,
  sessionId: string,
  whoCannotPay: "expires" | "keeps waiting",
): Promise<void> {
  const gymClass = found(await findClassToBook(tx, sessionId));
  let free = gymClass.startsAt > tx.now ? gymClass.freePlaces : 0;
  if (free <= 0) return;
  for (const entry of await queueOfClass(tx, sessionId)) {
    const objection = await payingObjection(tx, entry, gymClass.localDate);
    if (objection) {
      if (whoCannotPay === "expires")
        await expireEntry(tx, entry, gymClass, objectionText(objection));
      continue;
    }
    await updateRow(tx, "waitlistEntry", entry.id, { status: "promoted" });
    // Whoever freed the place did not book this person.
    await takePlace({ ...tx, actorId: null }, entry, gymClass, "waitlist");
    await notify(tx, entry.memberId, {
      type: "waitlist_promoted",
      title: "You got a place",
      body: `You are now booked in ${sayClass(gymClass)}.`,
      sessionId,
    });
    if (--free === 0) return;
  }
}

/** Call when a place appears in a class. */
export function fillPlaces(tx: Tx, sessionId: string): Promise<void> {
  return promote(tx, sessionId, "expires");
}

/** Call when a member's means grow. No place has appeared, so nobody else loses their turn. */
export async function offerPlacesTo(tx: Tx, memberId: string): Promise<void> {
  for (const entry of await entriesOfMember(tx, memberId, tx.now))
    await promote(tx, entry.sessionId, "keeps waiting");
}

/** Takes a member out of every queue and coming class, with refunds, and passes their places on. */
export async function withdrawFromClasses(
  tx: Tx,
  memberId: string,
): Promise<void> {
  for (const entry of await entriesOfMember(tx, memberId, tx.now)) {
    await updateRow(tx, "waitlistEntry", entry.id, { status: "left" });
  }
  for (const booking of await unstartedBookings(tx, memberId, tx.now)) {
    await cancelPlace(tx, booking, { as: "staff", refund: true });
    await fillPlaces(tx, booking.sessionId);
  }
}
