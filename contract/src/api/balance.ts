import { z } from "zod";
import {
  clockTime,
  day,
  id,
  listOf,
  momentSchema,
  nothing,
  pageQuery,
  requiredLine,
  weekday,
  wholeNumber,
} from "../fields";
import { defineRoutes, staffById } from "../route";
import { memberAction, membershipSchema } from "./members";

export const creditSchema = z.object({
  id: z.string(),
  periodLabel: z.string(),
  validFrom: z.string(),
  expiresOn: z.string(),
  status: z.enum(["available", "used", "expired", "revoked"]),
  originBookingId: z.string().nullable(),
  requestId: z.string().nullable(),
  /** The class whose late cancel earned it. Null for a recovery. */
  missed: z.object({ name: z.string(), localDate: z.string() }).nullable(),
});
export type Credit = z.infer<typeof creditSchema>;

const balanceSchema = z.object({
  remaining: z.number(),
  attended: z.number(),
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

export const PLAN_MONTHS = [3, 6, 12] as const;
export const planMonths = z.literal(PLAN_MONTHS, "Choose 3, 6 or 12 months");
export type PlanMonths = z.infer<typeof planMonths>;

const fixedSlotSchema = z.object({
  id: z.string(),
  memberId: z.string(),
  classTypeId: z.string(),
  name: z.string(),
  weekday: z.number(),
  time: z.string(),
  active: z.boolean(),
});
export type FixedSlot = z.infer<typeof fixedSlotSchema>;

export const balanceRoutes = defineRoutes({
  balance: {
    method: "GET",
    url: "/me/sessions",
    summary:
      "Sessions left and attended, and the credits that end within the last 90 days or later",
    reply: balanceSchema,
  },
  myFixedSlots: {
    method: "GET",
    url: "/me/fixed-slots",
    summary: "The caller's fixed slots",
    reply: listOf(fixedSlotSchema),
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
    ...staffById,
    method: "GET",
    url: "/members/:id/ledger",
    summary: "Every change to a balance, newest first",
    query: pageQuery,
    reply: listOf(ledgerLineSchema),
  },
  fixedSlots: {
    ...staffById,
    method: "GET",
    url: "/members/:id/fixed-slots",
    summary: "A member's fixed slots",
    reply: listOf(fixedSlotSchema),
  },
  addFixedSlot: {
    ...memberAction,
    url: "/members/:id/fixed-slots",
    summary: "Add a fixed slot, from the next week published",
    body: z.object({ classTypeId: id, weekday, time: clockTime }),
    reply: fixedSlotSchema,
  },
  removeFixedSlot: {
    ...staffById,
    method: "DELETE",
    url: "/fixed-slots/:id",
    summary: "Remove a fixed slot. Its bookings stand",
    reply: nothing,
  },
});
