import { z } from "zod";
import {
  byId,
  day,
  id,
  listOf,
  momentSchema,
  openEnum,
  pageQuery,
  requiredLine,
  wholeNumber,
} from "../fields";
import { problem } from "../messages/message";
import { defineRoutes } from "../route";
import { creditSchema } from "./credits";
import { memberAction } from "./members";
import {
  lostPlacesSchema,
  membershipSchema,
  renewalFactsSchema,
  renewalTerms,
} from "./memberships";

const balanceSchema = z.object({
  /** On an unlimited plan, the sessions kept from an earlier one. */
  remaining: z.number(),
  attended: z.number(),
  /** Places held in classes that have not started. */
  booked: z.number(),
  /** What counts against the plan's weekly limit, by Monday, from this week on. A week with nothing is left out. */
  usedByWeek: z.record(z.string(), z.number()),
  membership: membershipSchema.nullable(),
  credits: z.array(creditSchema),
  pendingRenewal: z.object({ id: z.string(), months: z.number() }).nullable(),
});
export type Balance = z.infer<typeof balanceSchema>;

const LEDGER_REASONS = [
  "opening",
  "booked",
  "refunded",
  "late_cancel",
  "renewed",
  "adjusted",
  "recovery_granted",
  "recovery_revoked",
  "credit_expired",
  "credit_restored",
] as const;
export type LedgerReason = (typeof LEDGER_REASONS)[number];

const ledgerLineSchema = momentSchema.extend({
  seq: z.number(),
  reason: openEnum(LEDGER_REASONS, "adjusted"),
  sessions: z.number(),
  credits: z.number(),
  note: z.string().nullable(),
  by: z.string().nullable(),
  session: z
    .object({ name: z.string(), localDate: z.string(), localTime: z.string() })
    .nullable(),
});
export type LedgerLine = z.infer<typeof ledgerLineSchema>;

export const MAX_SESSIONS_A_CHANGE = 2000;

const membershipChange = z
  .object({ endDate: day, suspended: z.boolean(), planId: id })
  .partial();

export const balanceRoutes = defineRoutes({
  balance: {
    method: "GET",
    url: "/me/sessions",
    access: "ownAccount",
    follows: ["balance", "bookings", "requests"],
    summary:
      "Sessions left, booked and attended, and the credits that end within the last 90 days or later",
    reply: balanceSchema,
  },
  myLedger: {
    method: "GET",
    url: "/me/ledger",
    access: "holdPlaces",
    follows: ["balance"],
    summary:
      "Every change to the caller's balance, newest first, without staff's names and reasons",
    query: pageQuery,
    reply: listOf(ledgerLineSchema),
  },
  memberBalance: {
    method: "GET",
    url: "/members/:id/sessions",
    access: "manageMembers",
    follows: ["balance", "bookings", "requests"],
    params: byId,
    summary: "A member's balance, as they see it",
    reply: balanceSchema,
  },
  renew: {
    ...memberAction,
    url: "/members/:id/renew",
    summary: "Renew at the desk. This closes the member's pending request",
    body: renewalTerms,
    facts: renewalFactsSchema,
    follows: ["balance", "requests", "account"],
  },
  adjustSessions: {
    ...memberAction,
    url: "/members/:id/sessions",
    summary: "Add sessions, or take some with a negative count",
    body: z.object({
      count: wholeNumber(-MAX_SESSIONS_A_CHANGE, MAX_SESSIONS_A_CHANGE).refine(
        (count) => count !== 0,
        problem("membership.notZero"),
      ),
      reason: requiredLine(200),
    }),
    facts: z.object({ sessionsBefore: z.number() }),
    follows: ["balance"],
  },
  changeMembership: {
    ...memberAction,
    method: "PATCH",
    url: "/members/:id/membership",
    summary: "Correct the end date, change the plan, suspend or resume",
    body: membershipChange,
    facts: z.object({
      /** What each field that is being changed holds now. */
      before: membershipChange,
      lost: lostPlacesSchema,
      /** Bookings for days after a new end date. They stay booked. */
      bookedPastEnd: z.number(),
    }),
    follows: ["balance", "bookings"],
  },
  ledger: {
    method: "GET",
    url: "/members/:id/ledger",
    access: "manageMembers",
    follows: ["balance", "account"],
    params: byId,
    summary: "Every change to a balance, newest first",
    query: pageQuery,
    reply: listOf(ledgerLineSchema),
  },
});
