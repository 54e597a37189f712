import type { api, FactsOf, Listing, TimeZoneChoice } from "@gym/contract";
import type { Scope, Tx } from "../../db/store";
import { moveBookingEnds } from "../../repository/bookings";
import { comingClasses, type ClassRow } from "../../repository/classes";
import { updateRow } from "../../repository/rows";
import { Refusal } from "../../utils/refusal";
import { namedZones, utcOffsetMinutes } from "../../utils/zone";
import { instantsOf, type Instants } from "./timing";

export function listTimeZones({
  locale,
  nowMs,
}: Scope): Listing<TimeZoneChoice> {
  return {
    items: namedZones(locale.language).map((zone) => ({
      ...zone,
      utcOffsetMinutes: utcOffsetMinutes(nowMs, zone.id),
    })),
  };
}

function instantsIn(zone: string, gymClass: ClassRow): Instants | undefined {
  try {
    return instantsOf(gymClass, zone);
  } catch (error) {
    // The new zone's clocks skip the class's time.
    if (error instanceof Refusal) return undefined;
    throw error;
  }
}

type Rezoning = NonNullable<FactsOf<typeof api.changeSettings>["rezoning"]>;

/**
 * An 18:00 class stays at 18:00, in the new zone. Classes that have started stay put, and so does one whose
 * time has passed in the new zone: it would end for good, even if the zone was a mistake and is then corrected.
 */
export async function rezoneClasses(tx: Tx, zone: string): Promise<Rezoning> {
  const rezoning: Rezoning = { moved: 0, kept: [] };
  for (const gymClass of await comingClasses(tx, tx.now)) {
    const instants = instantsIn(zone, gymClass);
    if (!instants || instants.startsAt <= tx.now) {
      if (gymClass.status !== "cancelled") rezoning.kept.push(gymClass);
    } else if (instants.startsAt !== gymClass.startsAt) {
      await updateRow(tx, "classSession", gymClass.id, {
        ...instants,
        sequence: gymClass.sequence + 1,
      });
      await moveBookingEnds(tx, gymClass.id, instants.endsAt);
      if (gymClass.status !== "cancelled") rezoning.moved += 1;
    }
  }
  return rezoning;
}
