import { z } from "zod";
import {
  byId,
  day,
  id,
  listOf,
  momentSchema,
  pageQuery,
  prose,
} from "../fields";
import { defineRoutes } from "../route";
import { MAX_NOTE_LENGTH, requestStatus } from "../rules/recovery";
import { planMonths } from "./balance";
import { bookingStatus, myClassSchema } from "./bookings";
import { creditSchema } from "./credits";
import { memberSchema } from "./members";
import { classSchema } from "./schedule";

const requestStepSchema = momentSchema.extend({
  status: requestStatus,
  /** Null where time alone made the change. */
  by: z.string().nullable(),
  reason: z.string().nullable(),
});
export type RequestStep = z.infer<typeof requestStepSchema>;

const common = {
  id: z.string(),
  memberId: z.string(),
  memberName: z.string(),
  status: requestStatus,
  reason: z.string().nullable(),
  decidedBy: z.string().nullable(),
  createdAt: z.string(),
  timeline: z.array(requestStepSchema),
};

const recoverySchema = z.object({
  ...common,
  kind: z.literal("recovery"),
  fromDate: z.string(),
  toDate: z.string(),
  note: z.string(),
  /** What the approval granted. Its dates may differ from those asked for. */
  credit: creditSchema.nullable(),
  /** The class that the credit has paid for, or is queued for. */
  place: z
    .object({
      status: z.enum([...bookingStatus.options, "waiting"]),
      session: classSchema,
    })
    .nullable(),
});
export type RecoveryRequest = z.infer<typeof recoverySchema>;

const renewalSchema = z.object({
  ...common,
  kind: z.literal("renewal"),
  months: planMonths,
});
export type RenewalRequest = z.infer<typeof renewalSchema>;

const requestSchema = z.discriminatedUnion("kind", [
  recoverySchema,
  renewalSchema,
]);
export type MemberRequest = z.infer<typeof requestSchema>;

const note = prose(MAX_NOTE_LENGTH);
export const recoveryInput = z.object({
  fromDate: day,
  toDate: day,
  note: note.default(""),
});

const grantTerms = { reason: note.optional(), sessionId: id.optional() };

const factsSchema = z.object({
  member: memberSchema,
  unusedCredits: z.array(creditSchema),
  lateCancels: z.number(),
  noShows: z.number(),
  recoveriesGranted: z.number(),
  classesWithRoom: z.array(classSchema),
});
export type RecoveryFacts = z.infer<typeof factsSchema>;

export const requestRoutes = defineRoutes({
  askRecovery: {
    method: "POST",
    url: "/recovery-requests",
    access: "holdPlaces",
    summary: "Ask for a recovery session",
    body: recoveryInput,
    reply: recoverySchema,
  },
  myRecoveries: {
    method: "GET",
    url: "/recovery-requests",
    access: "ownAccount",
    follows: ["requests", "balance", "bookings"],
    summary: "The caller's recovery requests, newest first",
    query: pageQuery,
    reply: listOf(recoverySchema),
  },
  withdrawRecovery: {
    method: "DELETE",
    url: "/recovery-requests/:id",
    access: "holdPlaces",
    summary: "Withdraw a pending request",
    params: byId,
    reply: recoverySchema,
  },
  askRenewal: {
    method: "POST",
    url: "/renewal-requests",
    access: "holdPlaces",
    summary: "Ask for a renewal. Payment happens at the gym",
    body: z.object({ months: planMonths }),
    reply: renewalSchema,
  },
  myRenewals: {
    method: "GET",
    url: "/renewal-requests",
    access: "ownAccount",
    follows: ["requests"],
    summary: "The caller's renewal requests, newest first",
    query: pageQuery,
    reply: listOf(renewalSchema),
  },
  withdrawRenewal: {
    method: "DELETE",
    url: "/renewal-requests/:id",
    access: "holdPlaces",
    summary: "Withdraw a pending request",
    params: byId,
    reply: renewalSchema,
  },
  requests: {
    method: "GET",
    url: "/requests",
    access: "decideRequests",
    follows: ["requests", "account", "balance"],
    summary:
      "Pending requests, oldest first; with any other status, or none, the latest change first",
    query: pageQuery.extend({
      status: z.enum([...requestStatus.options, "closed"]).optional(),
      kind: z.enum(["recovery", "renewal"]).optional(),
    }),
    reply: listOf(requestSchema).extend({ pendingCount: z.number() }),
  },
  request: {
    method: "GET",
    url: "/requests/:id",
    access: "decideRequests",
    follows: ["requests", "account", "balance", "bookings"],
    params: byId,
    summary: "One request",
    reply: requestSchema,
  },
  decide: {
    method: "POST",
    url: "/requests/:id/decision",
    access: "decideRequests",
    params: byId,
    summary:
      "Approve or reject. An approval may change the dates and book a class",
    body: z.object({
      ...grantTerms,
      decision: z.enum(["approve", "reject"]),
      fromDate: day.optional(),
      toDate: day.optional(),
    }),
    reply: requestSchema,
  },
  revoke: {
    method: "POST",
    url: "/requests/:id/revoke",
    access: "decideRequests",
    params: byId,
    summary: "Take back an approved recovery whose credit is unused",
    body: z.object({ reason: note.min(1, "Give the member a reason") }),
    reply: requestSchema,
  },
  recoveryFacts: {
    method: "GET",
    url: "/members/:id/recovery-facts",
    access: "decideRequests",
    follows: ["account", "balance", "bookings", "classes", "weeks"],
    params: byId,
    summary: "What bears on granting a member a recovery for these days",
    query: z.object({ fromDate: day, toDate: day }),
    reply: factsSchema,
  },
  grantRecovery: {
    method: "POST",
    url: "/members/:id/recoveries",
    access: "decideRequests",
    params: byId,
    summary: "Grant a recovery that was asked for at the desk",
    body: z.object({ ...grantTerms, fromDate: day, toDate: day }),
    reply: requestSchema,
  },
  creditClasses: {
    method: "GET",
    url: "/me/credits/:id/sessions",
    access: "ownAccount",
    follows: ["balance", "bookings", "classes", "weeks"],
    summary: "The coming classes that a credit can pay for",
    params: byId,
    reply: listOf(myClassSchema).extend({ awaitsPublishing: z.boolean() }),
  },
});
