import { z } from "zod";
import { id, openEnum, wholeNumber } from "../fields";
import { problem } from "../messages/message";

export const PLAN_MONTHS = [3, 6, 12] as const;
export const planMonths = z.literal(
  PLAN_MONTHS,
  problem("membership.chooseMonths"),
);
export type PlanMonths = z.infer<typeof planMonths>;

/** Every gym has this plan. It is the default, and it cannot be deleted. */
export const FIRST_PLAN_ID = "00000000-0000-4000-8000-000000000001";

export const planSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** What a renewal of 3, 6 or 12 months adds. Null for an unlimited plan. */
  sessions: z
    .object({ 3: z.number(), 6: z.number(), 12: z.number() })
    .nullable(),
  /** The most classes from Monday to Sunday. Null for no limit. */
  perWeek: z.number().nullable(),
});
export type Plan = z.infer<typeof planSchema>;

export const pauseSchema = z.object({
  id: z.string(),
  memberId: z.string(),
  fromDate: z.string(),
  toDate: z.string(),
  /** Whether the end date moved by its length. */
  extend: z.boolean(),
});
export type Pause = z.infer<typeof pauseSchema>;

export const membershipSchema = z.object({
  id: z.string(),
  memberId: z.string(),
  startDate: z.string(),
  endDate: z.string(),
  sessionsTotal: z.number(),
  sessionsUsed: z.number(),
  status: openEnum(["active", "expired", "suspended"], "active"),
  planId: z.string(),
  plan: planSchema,
  /** Those that have not ended, earliest first. */
  pauses: z.array(pauseSchema),
});
export type Membership = z.infer<typeof membershipSchema>;

export const planSize = wholeNumber(0, 2000);

/** What staff choose for a renewal. The plan is the member's own and the sessions the plan's, unless they are given. */
export const renewalTerms = z.object({
  months: planMonths,
  planId: id.optional(),
  sessions: planSize.optional(),
});
export type RenewalTerms = z.infer<typeof renewalTerms>;

export const renewalFactsSchema = z.object({
  months: z.number(),
  /** What the member's pending request asked for, if this renewal closes one. */
  askedMonths: z.number().nullable(),
  planName: z.string(),
  unlimited: z.boolean(),
  /** Null where the months count from today. */
  endDateBefore: z.string().nullable(),
  endDate: z.string(),
  sessionsBefore: z.number(),
  sessionsAdded: z.number(),
  /** Classes that the member was waiting for, and now gets. */
  placesTaken: z.number(),
  /** Why the member still cannot book afterwards. */
  suspended: z.boolean(),
  deactivated: z.boolean(),
});
export type RenewalFacts = z.infer<typeof renewalFactsSchema>;

const classNamed = z.object({
  name: z.string(),
  localDate: z.string(),
  localTime: z.string(),
});

/** What a pause or a suspension takes away. */
export const lostPlacesSchema = z.object({
  bookings: z.array(classNamed),
  waits: z.array(classNamed),
  sessionsBack: z.number(),
  creditsBack: z.number(),
});
export type LostPlaces = z.infer<typeof lostPlacesSchema>;
