import { z } from "zod";

export const membershipSchema = z.object({
  id: z.string(),
  memberId: z.string(),
  startDate: z.string(),
  endDate: z.string(),
  sessionsTotal: z.number(),
  sessionsUsed: z.number(),
  status: z.enum(["active", "expired", "suspended"]),
});
export type Membership = z.infer<typeof membershipSchema>;
