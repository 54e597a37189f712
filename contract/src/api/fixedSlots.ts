import { z } from "zod";
import { byId, clockTime, id, listOf, nothing, weekday } from "../fields";
import { defineRoutes } from "../route";
import { memberAction } from "./members";

export const fixedSlotSchema = z.object({
  id: z.string(),
  memberId: z.string(),
  classTypeId: z.string(),
  name: z.string(),
  weekday: z.number(),
  time: z.string(),
  active: z.boolean(),
});
export type FixedSlot = z.infer<typeof fixedSlotSchema>;

export const fixedSlotRoutes = defineRoutes({
  myFixedSlots: {
    method: "GET",
    url: "/me/fixed-slots",
    access: "ownAccount",
    follows: ["slots", "planning"],
    summary: "The caller's fixed slots",
    reply: listOf(fixedSlotSchema),
  },
  fixedSlots: {
    method: "GET",
    url: "/members/:id/fixed-slots",
    access: "manageMembers",
    follows: ["slots", "planning"],
    params: byId,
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
    method: "DELETE",
    url: "/fixed-slots/:id",
    access: "manageMembers",
    params: byId,
    summary: "Remove a fixed slot. Its bookings stand",
    reply: nothing,
  },
});
