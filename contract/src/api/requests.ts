import { z } from "zod";
import {
  byId,
  day,
  id,
  listOf,
  momentSchema,
  nothing,
  openEnum,
  pageQuery,
  prose,
} from "../fields";
import { problem } from "../messages/message";
import { defineRoutes } from "../route";
import { MAX_NOTE_LENGTH, REQUEST_STATUSES } from "../rules/recovery";
import { myClassSchema } from "./bookings";
import { creditSchema } from "./credits";
import { memberSchema } from "./members";
import { planMonths, renewalFactsSchema, renewalTerms } from "./memberships";
import { classSchema } from "./schedule";

const requestStatus = openEnum(REQUEST_STATUSES, "expired");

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
  /** Whether its member has yet to see its status. */
  unseen: z.boolean(),
};

const namedClass = z.object({
  name: z.string(),
  localDate: z.string(),
  localTime: z.string(),
});

/** A late cancel or a no-show. */
const missedClassSchema = namedClass.extend({
  bookingId: z.string(),
  lateCancel: z.boolean(),
  earnedMakeUp: z.boolean(),
  /** A recovery has been granted for it. */
  recovered: z.boolean(),
  /** A request for it is waiting. */
  pending: z.boolean(),
});
export type MissedClass = z.infer<typeof missedClassSchema>;

const recoverySchema = z.object({
  ...common,
  kind: z.literal("recovery"),
  fromDate: z.string(),
  toDate: z.string(),
  /** The last day on which it can be decided. Closed days move it past `toDate`. */
  answerBy: z.string(),
  note: z.string(),
  sessionId: z.string().nullable(),
  /** The class that the member would like. */
  session: classSchema.nullable(),
  /** The class that the member is asking to recover. */
  missed: missedClassSchema.nullable(),
  /** What the approval granted. Its dates may differ from those asked for. */
  credit: creditSchema.nullable(),
  /** The class that the credit has paid for, or is queued for. */
  place: z
    .object({
      status: openEnum(
        ["booked", "cancelled", "attended", "no_show", "waiting"],
        "booked",
      ),
      session: classSchema,
    })
    .nullable(),
});
export type RecoveryRequest = z.infer<typeof recoverySchema>;

const renewalSchema = z.object({
  ...common,
  kind: z.literal("renewal"),
  months: z.number(),
  /** The months that staff renewed for, which may not be those asked for. */
  grantedMonths: z.number().nullable(),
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
  sessionId: id.nullish(),
  missedBookingId: id.nullish(),
});

const grantTerms = {
  reason: note.optional(),
  /** The class to book. Left out, it is the one that the member named, if that can be booked. Null books none. */
  sessionId: id.nullish(),
  /** Puts the member on the waitlist where that class is full. */
  queue: z.boolean().optional(),
};

/** What granting a recovery will do. */
const grantFacts = z.object({
  validFrom: z.string(),
  expiresOn: z.string(),
  place: namedClass.extend({ queued: z.boolean() }).nullable(),
});
export type GrantFacts = z.infer<typeof grantFacts>;

/** What a decision will do. Each part is null unless it approves a request of that kind. */
const decisionFacts = z.object({
  recovery: grantFacts.nullable(),
  renewal: renewalFactsSchema.nullable(),
});
export type DecisionFacts = z.infer<typeof decisionFacts>;

const memberRecordSchema = z.object({
  member: memberSchema,
  unusedCredits: z.array(creditSchema),
  lateCancels: z.number(),
  noShows: z.number(),
  recoveriesGranted: z.number(),
  pendingRequests: z.array(recoverySchema),
  /** The coming classes in these days that the member is not booked in, full ones too. */
  classes: z.array(myClassSchema),
  /** Those with a free place, which is what the 1.0.0 app reads. */
  classesWithRoom: z.array(classSchema),
});
export type MemberRecord = z.infer<typeof memberRecordSchema>;

const dayRange = z.object({ fromDate: day, toDate: day });

/** All that a grant depends on. */
const GRANT_TOPICS = [
  "requests",
  "account",
  "balance",
  "bookings",
  "classes",
  "weeks",
] as const;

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
    follows: ["requests", "balance", "bookings", "classes"],
    summary: "The caller's recovery requests, newest first",
    query: pageQuery,
    reply: listOf(recoverySchema),
  },
  myRecovery: {
    method: "GET",
    url: "/recovery-requests/:id",
    access: "ownAccount",
    follows: ["requests", "balance", "bookings", "classes"],
    summary: "One of the caller's recovery requests",
    params: byId,
    reply: recoverySchema,
  },
  recoveryChoices: {
    method: "GET",
    url: "/me/recovery-choices",
    access: "holdPlaces",
    follows: ["requests", "bookings", "classes", "weeks"],
    summary:
      "The classes that the caller can name in a request: coming ones in these days, and missed ones",
    query: dayRange,
    reply: z.object({
      classes: z.array(classSchema),
      misses: z.array(missedClassSchema),
    }),
  },
  markRequestSeen: {
    method: "PUT",
    url: "/me/requests/:id/seen",
    access: "holdPlaces",
    whenOutdated: true,
    summary:
      "Record that the caller has seen a request of theirs in this status",
    params: byId,
    body: z.object({ status: z.enum(REQUEST_STATUSES) }),
    reply: nothing,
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
      status: z.enum([...REQUEST_STATUSES, "closed"]).optional(),
      kind: z.enum(["recovery", "renewal"]).optional(),
    }),
    // An older app reads a kind of request that it does not know as null, and lists the rest.
    reply: listOf(requestSchema.nullable().catch(null)).extend({
      pendingCount: z.number(),
    }),
  },
  request: {
    method: "GET",
    url: "/requests/:id",
    access: "decideRequests",
    follows: ["requests", "account", "balance", "bookings", "classes"],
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
      ...renewalTerms.partial().shape,
      decision: z.enum(["approve", "reject"]),
      fromDate: day.optional(),
      toDate: day.optional(),
    }),
    facts: decisionFacts,
    follows: [...GRANT_TOPICS, "gym"],
    reply: requestSchema,
  },
  revoke: {
    method: "POST",
    url: "/requests/:id/revoke",
    access: "decideRequests",
    params: byId,
    summary: "Take back an approved recovery whose credit is unused",
    body: z.object({ reason: note.min(1, problem("request.reasonNeeded")) }),
    facts: z.object({
      validFrom: z.string(),
      expiresOn: z.string(),
      /** The classes whose waitlist the member leaves, because nothing else of theirs can pay. */
      queuedFor: z.array(namedClass),
    }),
    follows: ["requests", "balance", "bookings"],
    reply: requestSchema,
  },
  recoveryFacts: {
    method: "GET",
    url: "/members/:id/recovery-facts",
    access: "decideRequests",
    follows: GRANT_TOPICS,
    params: byId,
    summary: "What bears on granting a member a recovery for these days",
    query: dayRange,
    reply: memberRecordSchema,
  },
  grantRecovery: {
    method: "POST",
    url: "/members/:id/recoveries",
    access: "decideRequests",
    params: byId,
    summary: "Grant a recovery that was asked for at the desk",
    body: dayRange.extend({
      ...grantTerms,
      /** The pending request that it answers. Left out, it is one for the same days, or else the oldest. Null answers none. */
      requestId: id.nullish(),
    }),
    facts: grantFacts.extend({
      /** The pending request that it closes. */
      closes: z
        .object({ id: z.string(), fromDate: z.string(), toDate: z.string() })
        .nullable(),
      /** Changes when a colleague grants one meanwhile. */
      recoveriesGranted: z.number(),
    }),
    follows: GRANT_TOPICS,
    reply: requestSchema,
  },
  memberCredits: {
    method: "GET",
    url: "/members/:id/credits",
    access: "manageMembers",
    follows: ["balance", "requests"],
    params: byId,
    summary:
      "A member's pending recoveries, and their make-ups that end within the last 90 days or later",
    reply: listOf(creditSchema).extend({
      pendingRequests: z.array(recoverySchema),
    }),
  },
  creditClasses: {
    method: "GET",
    url: "/me/credits/:id/sessions",
    access: "ownAccount",
    follows: ["balance", "bookings", "classes", "weeks"],
    summary: "The coming classes that a credit can pay for",
    params: byId,
    reply: listOf(myClassSchema).extend({
      awaitsPublishing: z.boolean(),
      /** Why the membership allows a class on none of the credit's days. */
      obstacle: z.object({ code: z.string(), message: z.string() }).nullable(),
    }),
  },
});
