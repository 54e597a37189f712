import { z } from "zod";
import { byId, day, listOf, nothing } from "../fields";
import { defineRoutes } from "../route";
import { lostPlacesSchema, pauseSchema } from "./memberships";

const pauseFacts = z.object({
  /** The pause's days before and after the change. Null where there is no pause. */
  daysBefore: pauseSchema.pick({ fromDate: true, toDate: true }).nullable(),
  days: pauseSchema.pick({ fromDate: true, toDate: true }).nullable(),
  endDateBefore: z.string(),
  endDate: z.string(),
  lost: lostPlacesSchema,
  /** Make-ups whose last day falls in the pause. */
  creditsEnding: z.number(),
  /** Classes that fixed slots get again, in days that are no longer paused. */
  slotsBooked: z.number(),
  /** Bookings for days after an end date that has moved back. They stay booked. */
  bookedPastEnd: z.number(),
});
export type PauseFacts = z.infer<typeof pauseFacts>;

const pauseChange = {
  access: "manageMembers",
  follows: ["balance", "bookings"],
  params: byId,
  facts: pauseFacts,
} as const;

export const pauseRoutes = defineRoutes({
  pauses: {
    method: "GET",
    url: "/members/:id/pauses",
    access: "manageMembers",
    follows: ["balance"],
    params: byId,
    summary: "A member's pauses, past and coming, earliest first",
    reply: listOf(pauseSchema),
  },
  addPause: {
    ...pauseChange,
    method: "POST",
    url: "/members/:id/pauses",
    summary:
      "Pause a membership. Its bookings in those days are refunded, and `extend` moves its end date",
    body: z.object({
      fromDate: day,
      toDate: day,
      extend: z.boolean().default(false),
    }),
    reply: pauseSchema,
  },
  changePause: {
    ...pauseChange,
    method: "PATCH",
    url: "/pauses/:id",
    summary: "Shorten or lengthen a pause",
    body: z.object({ toDate: day }),
    reply: pauseSchema,
  },
  deletePause: {
    ...pauseChange,
    method: "DELETE",
    url: "/pauses/:id",
    summary:
      "Delete a pause. One that has begun ends yesterday instead, and keeps the days that it used",
    reply: nothing,
  },
});
