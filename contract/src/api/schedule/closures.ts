import { z } from "zod";
import { byId, day, listOf, nothing, requiredLine } from "../../fields";
import { defineRoutes } from "../../route";
import { dayRange, planner, SOUND_RANGE } from "./fields";

const closureSchema = z.object({
  id: z.string(),
  fromDate: z.string(),
  toDate: z.string(),
  reason: z.string(),
  extendMemberships: z.boolean(),
});
export type Closure = z.infer<typeof closureSchema>;

const CLOSING = ["weeks", "classes", "bookings", "balance", "account"] as const;

const reopening = {
  ...planner,
  follows: CLOSING,
  params: byId,
  facts: z.object({
    classes: z.number(),
    enrolled: z.number(),
    shortened: z.number(),
    alerted: z.number(),
  }),
  reply: nothing,
} as const;

export const closureRoutes = defineRoutes({
  closures: {
    method: "GET",
    url: "/closures",
    access: "viewSchedule",
    follows: ["closures"],
    summary: "The gym's closures, from two years ago on, earliest first",
    reply: listOf(closureSchema),
  },
  closeDates: {
    ...planner,
    method: "POST",
    url: "/closures",
    follows: CLOSING,
    summary:
      "Close the gym for some days: cancel their classes, refund everyone and alert each member once",
    body: dayRange
      .extend({
        reason: requiredLine(200),
        extendMemberships: z.boolean().default(false),
      })
      .check(...SOUND_RANGE),
    facts: z.object({
      classes: z.number(),
      refunds: z.number(),
      extended: z.number(),
      alerted: z.number(),
    }),
    reply: closureSchema,
  },
  reopenDates: {
    ...reopening,
    method: "DELETE",
    url: "/closures/:id",
    summary:
      "Remove a closure that has not begun: put its classes back on and take its extension back",
  },
  endClosure: {
    ...reopening,
    method: "POST",
    url: "/closures/:id/end",
    summary:
      "End a closure early: do the same for its days from `reopensOn` on",
    body: z.object({ reopensOn: day }),
  },
});
