import type { Booking, WaitlistEntry } from "@gym/contract";
import type { Flag } from "../columns";
import type { Signals } from "./signals";

export interface BookingTables {
  booking: Booking & {
    /** A copy of the class's, so that one index serves a member's whole history. */
    endsAt: string;
    /** Set where the member never chose the time, so that no cancel of theirs is late. */
    freeCancel: Flag;
    /** The first three are the member's own cancels. "excused" is one of a booking with `freeCancel`. */
    cancelledAs: "early" | "late" | "excused" | "class" | "staff" | null;
  };
  waitlistEntry: WaitlistEntry & {
    /** When the member was last told of a free place after the waitlist cutoff. */
    offeredAt: string | null;
    /** Set for a fixed slot's entry, which the limit on upcoming bookings does not bind. */
    pastUpcomingLimit: Flag;
    /** Set for an entry that was still waiting when its class started or was cancelled. */
    leftWaiting: Flag;
  };
}

export const bookingTables: Signals<BookingTables> = {
  booking: { topic: "bookings", member: "memberId", class: "sessionId" },
  waitlistEntry: { topic: "bookings", member: "memberId", class: "sessionId" },
};
