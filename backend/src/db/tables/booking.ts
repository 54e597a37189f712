import type { Booking, WaitlistEntry } from "@gym/contract";
import type { Signals } from "./signals";

export interface BookingTables {
  booking: Omit<Booking, "paidWith"> & {
    /** A copy of the class's, so that one index serves a member's whole history. */
    endsAt: string;
    cancelledAs: "early" | "late" | "class" | "staff" | null;
  };
  waitlistEntry: WaitlistEntry;
}

export const bookingTables: Signals<BookingTables> = {
  booking: { topic: "bookings", member: "memberId", class: "sessionId" },
  waitlistEntry: { topic: "bookings", member: "memberId", class: "sessionId" },
};
