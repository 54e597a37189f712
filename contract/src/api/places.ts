// Bookings and waitlist entries, as the members' routes and the desk's both answer with them.
import { z } from "zod";
import { openEnum } from "../fields";
import { creditSchema } from "./credits";
import { classSchema, type GymClass } from "./schedule";

export const paidWith = openEnum(["session", "credit", "plan"], "session");
export const refund = openEnum(
  ["session", "same_credit", "new_credit", "none"],
  "none",
);

const held = {
  id: z.string(),
  memberId: z.string(),
  sessionId: z.string(),
  creditId: z.string().nullable(),
  createdAt: z.string(),
};

export const bookingSchema = z.object({
  ...held,
  status: openEnum(["booked", "cancelled", "attended", "no_show"], "booked"),
  source: openEnum(["manual", "fixed", "waitlist", "makeup"], "manual"),
  paidWith,
  cancelledAt: z.string().nullable(),
});
export type Booking = z.infer<typeof bookingSchema>;

export const waitlistEntrySchema = z.object({
  ...held,
  status: openEnum(["waiting", "promoted", "left", "expired"], "waiting"),
  position: z.number().describe("The live rank among those still waiting"),
});
export type WaitlistEntry = z.infer<typeof waitlistEntrySchema>;

export const cancelledSchema = bookingSchema.extend({
  refund,
  credit: creditSchema.nullable(),
});
export type CancelledBooking = z.infer<typeof cancelledSchema>;

/** One of the two, whichever the member got. */
export const placeOrEntrySchema = z.object({
  booking: bookingSchema.optional(),
  waitlistEntry: waitlistEntrySchema.optional(),
});
export type PlaceOrEntry = z.infer<typeof placeOrEntrySchema>;

const myPlaceSchema = z.object({
  booking: bookingSchema
    .pick({ id: true, status: true, source: true, paidWith: true })
    .nullable(),
  waitlistEntry: waitlistEntrySchema
    .pick({ id: true, position: true })
    .nullable(),
});
export type MyPlace = z.infer<typeof myPlaceSchema>;

export const myClassSchema = classSchema.extend(myPlaceSchema.shape);
/** A class, with the caller's booking or waitlist entry in it. */
export type MyClass = z.infer<typeof myClassSchema>;

type Timed = Pick<GymClass, "id" | "startsAt" | "endsAt">;

/** Whether two different classes run at the same time. One may start as the other ends. */
export function classesOverlap(a: Timed, b: Timed): boolean {
  return a.id !== b.id && a.startsAt < b.endsAt && b.startsAt < a.endsAt;
}
