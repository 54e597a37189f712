import { z } from "zod";
import { byId, clockTime, id, listOf, nothing, weekday } from "../fields";
import { problem } from "../messages/message";
import { defineRoutes } from "../route";
import { classTypeChoice } from "./schedule/fields";
import { enrolmentSchema } from "./schedule/weeks";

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

const regularSchema = fixedSlotSchema.extend({
  fullName: z.string(),
  /** The slot books nothing, because its holder is deactivated or is not a member. */
  resting: z.boolean(),
});
export type Regular = z.infer<typeof regularSchema>;

const bookPublished = z.boolean().default(false);

const newSlots = {
  method: "POST",
  access: "manageMembers",
  follows: ["slots", "planning", "weeks", "classes", "bookings", "balance"],
  /** What the slots get in the weeks already published. */
  facts: z.object({ enrolments: z.array(enrolmentSchema) }),
} as const;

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
  regulars: {
    method: "GET",
    url: "/template/:id/regulars",
    access: "manageMembers",
    follows: ["slots", "planning", "account"],
    params: byId,
    summary:
      "Who has a fixed slot in a class of the template, oldest slot first",
    reply: listOf(regularSchema),
  },
  addFixedSlot: {
    ...newSlots,
    url: "/members/:id/fixed-slots",
    params: byId,
    summary:
      "Add a fixed slot, from the next week published, or with `bookPublished` in those already out too",
    body: z.object({
      classTypeId: classTypeChoice,
      weekday,
      time: clockTime,
      bookPublished,
    }),
    reply: fixedSlotSchema,
  },
  addRegulars: {
    ...newSlots,
    url: "/fixed-slots",
    summary:
      "Give several members a fixed slot in each of several classes of the template",
    body: z.object({
      memberIds: z.array(id).min(1, problem("planning.chooseMembers")).max(200),
      templateIds: z.array(id).min(1, problem("planning.chooseDays")).max(20),
      bookPublished,
    }),
    reply: z.object({ added: z.number() }),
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
