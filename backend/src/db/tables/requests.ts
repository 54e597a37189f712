import type { Credit, PlanMonths, RequestStatus } from "@gym/contract";
import type { Generated } from "kysely";
import type { StoredWording } from "../columns";
import type { Signals } from "./signals";

export interface RequestsTables {
  request: {
    id: string;
    kind: "recovery" | "renewal";
    memberId: string;
    status: RequestStatus;
    fromDate: string | null;
    toDate: string | null;
    note: string;
    /** The day after which a pending recovery expires: `toDate`, or later where the gym is closed in its dates. */
    answerBy: string | null;
    /** The class that the member would like. */
    sessionId: string | null;
    /** The late cancel or no-show that a recovery is asked for. */
    missedBookingId: string | null;
    months: PlanMonths | null;
    grantedMonths: PlanMonths | null;
    /** The status that the member last saw. */
    seenStatus: RequestStatus;
    /** When staff were told that it was about to expire. */
    remindedAt: string | null;
    reason: StoredWording | null;
    decidedBy: string | null;
    createdAt: string;
    changedAt: string;
  };
  requestEvent: {
    seq: Generated<number>;
    requestId: string;
    status: RequestStatus;
    actorId: string | null;
    reason: StoredWording | null;
    at: string;
  };
  makeupCredit: Omit<Credit, "missed" | "periodLabel"> & {
    memberId: string;
    periodLabel: StoredWording;
    /** The last day that it would have if the gym never closed. */
    ownExpiresOn: string;
    createdAt: string;
    remindedAt: string | null;
  };
}

export const requestsTables: Signals<RequestsTables> = {
  request: { topic: "requests", member: "memberId" },
  // An event is only ever written with its request, whose signal covers it.
  requestEvent: null,
  makeupCredit: { topic: "balance", member: "memberId" },
};
