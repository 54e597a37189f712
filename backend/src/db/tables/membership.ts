import type { LedgerReason, Membership } from "@gym/contract";
import type { Generated } from "kysely";
import type { Signals } from "./signals";

export interface MembershipTables {
  membership: Membership & {
    lastLedgerSeq: number | null;
    /** Its bookings, past and coming, that are neither cancelled nor no-shows. */
    placesHeld: number;
  };
  ledger: {
    seq: Generated<number>;
    /** The same member's line before this one. */
    previousSeq: number | null;
    memberId: string;
    reason: LedgerReason;
    sessions: number;
    credits: number;
    bookingId: string | null;
    creditId: string | null;
    note: string | null;
    actorId: string | null;
    at: string;
  };
}

export const membershipTables: Signals<MembershipTables> = {
  membership: { topic: "balance", member: "memberId" },
  ledger: { topic: "balance", member: "memberId" },
};
