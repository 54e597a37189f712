import { type Tx } from "../../db/store";
import { moveBookingEnds } from "../../repository/bookings";
import { comingClasses } from "../../repository/classes";
import { updateRow } from "../../repository/rows";
import { instantsOf } from "./classes";

/** An 18:00 class stays at 18:00, in the new zone. Classes that have started are history, and stay put. */
export async function rezoneClasses(tx: Tx, zone: string): Promise<void> {
  for (const gymClass of await comingClasses(tx, tx.now)) {
    const instants = instantsOf(gymClass, zone);
    await updateRow(tx, "classSession", gymClass.id, instants);
    await moveBookingEnds(tx, gymClass.id, instants.endsAt);
  }
}
