import { z } from "zod";
import { openEnum } from "../fields";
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
