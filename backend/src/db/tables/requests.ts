import type { Credit, PlanMonths, RequestStatus } from "@gym/contract";
import type { Generated } from "kysely";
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
    months: PlanMonths | null;
    reason: string | null;
    decidedBy: string | null;
    createdAt: string;
    changedAt: string;
  };
  requestEvent: {
    seq: Generated<number>;
    requestId: string;
    status: RequestStatus;
    actorId: string | null;
    reason: string | null;
    at: string;
  };
  makeupCredit: Omit<Credit, "missed"> & {
    memberId: string;
    createdAt: string;
    remindedAt: string | null;
  };
}

export const requestsTables: Signals<RequestsTables> = {
  request: { topic: "requests", member: "memberId" },
  requestEvent: { topic: "requests" },
  makeupCredit: { topic: "balance", member: "memberId" },
};
