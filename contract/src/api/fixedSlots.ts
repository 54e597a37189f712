import { z } from "zod";
import { clockTime, id, listOf, nothing, weekday } from "../fields";
import { defineRoutes, staffById } from "../route";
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
    summary: "The caller's fixed slots",
    reply: listOf(fixedSlotSchema),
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
