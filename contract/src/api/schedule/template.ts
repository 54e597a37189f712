import { z } from "zod";
import {
  byId,
  clockTime,
  day,
  listOf,
  nothing,
  prose,
  requiredLine,
  weekday,
  wholeNumber,
} from "../../fields";
import { problem } from "../../messages/message";
import { defineRoutes } from "../../route";
import {
  capacity,
  classTypeChoice,
  instructor,
  placed,
  placement,
  planner,
  room,
} from "./fields";

const description = prose(1000);

export const classTypeInput = z.object({
  name: requiredLine(60),
  description: description.default(""),
  defaultCapacity: capacity,
  durationMin: wholeNumber(5, 720),
});

const classTypeSchema = z.object({
  id: z.string(),
  name: z.string(),
  description: z.string(),
  defaultCapacity: z.number(),
  durationMin: z.number(),
  /** No longer offered for new classes. */
  retired: z.boolean(),
});
export type ClassType = z.infer<typeof classTypeSchema>;

const templateClassInput = z.object({
  ...placement,
  weekday,
  time: clockTime,
});

const templateClassSchema = z.object({
  ...placed,
  weekday: z.number(),
  time: z.string(),
  regulars: z.number(),
});
export type TemplateClass = z.infer<typeof templateClassSchema>;

const templateChange = {
  ...planner,
  url: "/template/:id",
  follows: ["planning", "slots", "weeks", "classes", "bookings"],
  params: byId,
  facts: z.object({
    before: templateClassSchema.omit({ id: true, regulars: true }).partial(),
    /** The members whose fixed slots move with it. */
    regulars: z.array(z.string()),
    /** How many classes change in the weeks already built. */
    classes: z.number(),
    alerted: z.number(),
    /** Why each of the other classes stays as it is. */
    leftOut: z.array(z.string()),
  }),
  reply: templateClassSchema,
} as const;

const templateRemoval = {
  ...planner,
  follows: ["planning", "slots"],
  params: byId,
  facts: z.object({
    name: z.string(),
    weekday: z.number(),
    time: z.string(),
    regulars: z.array(z.string()),
  }),
  reply: nothing,
} as const;

export const templateRoutes = defineRoutes({
  classTypes: {
    ...planner,
    method: "GET",
    url: "/class-types",
    follows: ["planning"],
    summary: "Class types, retired ones included",
    reply: listOf(classTypeSchema),
  },
  createClassType: {
    ...planner,
    method: "POST",
    url: "/class-types",
    summary: "Add a class type",
    body: classTypeInput,
    reply: classTypeSchema,
  },
  replaceClassType: {
    ...planner,
    method: "PUT",
    url: "/class-types/:id",
    params: byId,
    summary:
      "Replace a class type's details. Existing classes keep their length and capacity",
    body: classTypeInput,
    reply: classTypeSchema,
  },
  changeClassType: {
    ...planner,
    method: "PATCH",
    url: "/class-types/:id",
    follows: ["planning"],
    params: byId,
    summary: "Change some of a class type's details, or retire it",
    body: classTypeInput
      .extend({ description, retired: z.boolean() })
      .partial(),
    facts: classTypeSchema.omit({ id: true }).partial(),
    reply: classTypeSchema,
  },
  template: {
    ...planner,
    method: "GET",
    url: "/template",
    follows: ["planning", "slots", "account"],
    summary: "The weekly template",
    reply: listOf(templateClassSchema),
  },
  addTemplateClass: {
    ...planner,
    method: "POST",
    url: "/template",
    summary: "Add a class to the template",
    body: templateClassInput,
    reply: templateClassSchema,
  },
  addTemplateDays: {
    ...planner,
    method: "POST",
    url: "/template/days",
    summary: "Add a class to the template on several days",
    body: z.object({
      ...placement,
      weekdays: z.array(weekday).min(1, problem("planning.chooseDays")).max(7),
      time: clockTime,
    }),
    reply: listOf(templateClassSchema),
  },
  replaceTemplateClass: {
    ...templateChange,
    method: "PUT",
    summary:
      "Replace a class of the template. Its fixed slots follow, and so do the weeks built from `applyFrom` on",
    body: templateClassInput.extend({ applyFrom: day.optional() }),
  },
  changeTemplateClass: {
    ...templateChange,
    method: "PATCH",
    summary:
      "Change some details of a class of the template. Its fixed slots follow, and so do the weeks built from `applyFrom` on",
    body: z
      .object({
        classTypeId: classTypeChoice,
        weekday,
        time: clockTime,
        capacity,
        instructor,
        room,
        applyFrom: day,
      })
      .partial(),
  },
  dropTemplateClass: {
    ...templateRemoval,
    method: "DELETE",
    url: "/template/:id",
    summary:
      "Drop a class from the template. Its fixed slots and the weeks already built stay",
  },
  endTemplateClass: {
    ...templateRemoval,
    method: "POST",
    url: "/template/:id/end",
    summary:
      "Drop a class from the template, end its fixed slots and tell their holders",
  },
});
