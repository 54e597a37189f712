// The desk's side of a request.
import { z } from "zod";
import { byId, day, id, listOf, pageQuery } from "../../fields";
import { problem } from "../../messages/message";
import { defineRoutes } from "../../route";
import { REQUEST_STATUSES } from "../../rules/recovery";
import { myClassSchema } from "../bookings";
import { creditSchema } from "../credits";
import { memberSchema } from "../members";
import { renewalFactsSchema, renewalTerms } from "../memberships";
import { classSchema } from "../schedule";
import {
  dayRange,
  namedClass,
  note,
  recoverySchema,
  requestSchema,
} from "./fields";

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

/** All that a grant depends on. */
const GRANT_TOPICS = [
  "requests",
  "account",
  "balance",
  "bookings",
  "classes",
  "weeks",
] as const;

export const decidingRoutes = defineRoutes({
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
});
