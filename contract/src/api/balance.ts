import { z } from "zod";
import {
  byId,
  day,
  listOf,
  momentSchema,
  pageQuery,
  requiredLine,
  wholeNumber,
} from "../fields";
import { defineRoutes } from "../route";
import { creditSchema } from "./credits";
import { memberAction } from "./members";
import { membershipSchema, planMonths } from "./memberships";
import { planRoutes } from "./plans";

export { planMonths };

const balanceSchema = z.object({
  remaining: z.number(),
  attended: z.number(),
  /** Places held in classes that have not started. */
  booked: z.number(),
  /** What counts against the plan's weekly limit, from this week on. A week with nothing is left out. */
  usedByWeek: z.record(z.string(), z.number()),
  membership: membershipSchema.nullable(),
  credits: z.array(creditSchema),
});
export type Balance = z.infer<typeof balanceSchema>;

const ledgerReasonSchema = z.enum([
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
]);
export type LedgerReason = z.infer<typeof ledgerReasonSchema>;

const ledgerLineSchema = momentSchema.extend({
  seq: z.number(),
  reason: ledgerReasonSchema,
  sessions: z.number(),
  credits: z.number(),
  note: z.string().nullable(),
  by: z.string().nullable(),
  session: z
    .object({ name: z.string(), localDate: z.string(), localTime: z.string() })
    .nullable(),
});
export type LedgerLine = z.infer<typeof ledgerLineSchema>;

export const balanceRoutes = defineRoutes({
  ...planRoutes,
  balance: {
    method: "GET",
    url: "/me/sessions",
    access: "ownAccount",
    follows: ["balance", "bookings"],
    summary:
      "Sessions left and attended, and the credits that end within the last 90 days or later",
    reply: balanceSchema,
  },
  renew: {
    ...memberAction,
    url: "/members/:id/renew",
    summary: "Renew at the desk",
    body: z.object({ months: planMonths }),
  },
  adjustSessions: {
    ...memberAction,
    url: "/members/:id/sessions",
    summary: "Add sessions, or take some with a negative count",
    body: z.object({
      count: wholeNumber(-2000, 2000).refine(
        (count) => count !== 0,
        "Enter a number other than 0",
      ),
      reason: requiredLine(200),
    }),
  },
  changeMembership: {
    ...memberAction,
    method: "PATCH",
    url: "/members/:id/membership",
    summary: "Correct the end date, suspend or resume",
    body: z.object({ endDate: day, suspended: z.boolean() }).partial(),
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
