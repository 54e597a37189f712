import type { DayRange, LedgerReason, Membership, Pause } from "@gym/contract";
import type { Generated } from "kysely";
import type { Flag, StoredWording } from "../columns";
import type { Signals } from "./signals";

export interface MembershipTables {
  /** The three session counts are null together, for an unlimited plan. */
  plan: {
    id: string;
    name: string;
    sessions3: number | null;
    sessions6: number | null;
    sessions12: number | null;
    perWeek: number | null;
  };
  membership: Omit<Membership, "plan" | "pauses"> & {
    /** The day on which the member was last warned that the membership ends. */
    warnedOfEnd: Generated<string | null>;
    /** Whether the member was warned that few sessions are left, since sessions were last added. */
    warnedOfLow: Generated<Flag>;
  };
  pause: Omit<Pause, "extend"> & { extend: Flag };
  /** Days by which a membership was extended. A day in several of a member's rows counts once. */
  extension: DayRange & {
    memberId: string;
    /** The pause or the closure. */
    causeId: string;
  };
  ledger: {
    seq: Generated<number>;
    memberId: string;
    reason: LedgerReason;
    sessions: number;
    credits: number;
    bookingId: string | null;
    creditId: string | null;
    note: StoredWording | null;
    actorId: string | null;
    at: string;
  };
}

export const membershipTables: Signals<MembershipTables> = {
  plan: { topic: ["gym", "balance"], everyone: true },
  membership: { topic: "balance", member: "memberId" },
  pause: { topic: "balance", member: "memberId" },
  extension: null,
  ledger: { topic: "balance", member: "memberId" },
};
