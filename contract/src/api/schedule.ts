import { z } from "zod";
import {
  clockTime,
  day,
  line,
  listOf,
  nothing,
  prose,
  requiredLine,
  weekday,
  wholeNumber,
} from "../fields";
import { defineRoutes, staffById } from "../route";

const capacity = wholeNumber(1, 10_000);
const instructor = line(60);
const room = line(60);
const changeNote = line(200);
const classTypeChoice = z.guid("Choose a class type");

export const classTypeInput = z.object({
  name: requiredLine(60),
  description: prose(1000).default(""),
  defaultCapacity: capacity,
  durationMin: wholeNumber(5, 720),
});

const classTypeSchema = z.object({
  id: z.string(),
  name: z.string(),
  description: z.string(),
  defaultCapacity: z.number(),
  durationMin: z.number(),
});
export type ClassType = z.infer<typeof classTypeSchema>;

const placement = {
  classTypeId: classTypeChoice,
  capacity: capacity.optional(),
  instructor: instructor.default(""),
  room: room.default(""),
};
export const templateClassFields = z.object({
  ...placement,
  weekday,
  time: clockTime,
});
export const classInput = z.object({
  ...placement,
  localDate: day,
  localTime: clockTime,
});

const planned = {
  id: z.string(),
  classTypeId: z.string(),
  name: z.string(),
  capacity: z.number(),
  instructor: z.string(),
  room: z.string(),
};

const templateClassSchema = z.object({
  ...planned,
  weekday: z.number(),
  time: z.string(),
});
export type TemplateClass = z.infer<typeof templateClassSchema>;

const weekSchema = z.object({
  id: z.string(),
  startDate: z.string(),
  status: z.enum(["draft", "published"]),
  publishedAt: z.string().nullable(),
});
export type Week = z.infer<typeof weekSchema>;

export const classSchema = z.object({
  ...planned,
  weekId: z.string(),
  description: z.string(),
  durationMin: z.number(),
  startsAt: z.string(),
  endsAt: z.string(),
  localDate: z.string(),
  localTime: z.string(),
  status: z.enum(["scheduled", "changed", "cancelled"]),
  changeNote: z.string().nullable(),
  freePlaces: z.number(),
  waiting: z.number(),
});
export type GymClass = z.infer<typeof classSchema>;

const enrolmentSchema = z.object({
  slotId: z.string(),
  memberId: z.string(),
  fullName: z.string(),
  name: z.string(),
  weekday: z.number(),
  time: z.string(),
  outcome: z.enum(["enrolled", "waitlisted", "skipped", "unmatched"]),
  why: z.string().nullable(),
});
export type Enrolment = z.infer<typeof enrolmentSchema>;

const staff = { access: "staff" } as const;

export const scheduleRoutes = defineRoutes({
  weeks: {
    method: "GET",
    url: "/weeks",
    summary:
      "The latest 104 published weeks, oldest first. Staff may include drafts",
    query: z.object({ include: z.literal("drafts").optional() }),
    reply: listOf(weekSchema),
  },
  classTypes: {
    ...staff,
    method: "GET",
    url: "/class-types",
    summary: "Class types",
    reply: listOf(classTypeSchema),
  },
  createClassType: {
    ...staff,
    method: "POST",
    url: "/class-types",
    summary: "Add a class type",
    body: classTypeInput,
    reply: classTypeSchema,
  },
  changeClassType: {
    ...staffById,
    method: "PUT",
    url: "/class-types/:id",
    summary:
      "Change a class type. Existing classes keep their length and capacity",
    body: classTypeInput,
    reply: classTypeSchema,
  },
  template: {
    ...staff,
    method: "GET",
    url: "/template",
    summary: "The weekly template",
    reply: listOf(templateClassSchema),
  },
  addTemplateClass: {
    ...staff,
    method: "POST",
    url: "/template",
    summary: "Add a class to the template",
    body: templateClassFields,
    reply: templateClassSchema,
  },
  changeTemplateClass: {
    ...staffById,
    method: "PUT",
    url: "/template/:id",
    summary: "Change a class of the template",
    body: templateClassFields,
    reply: templateClassSchema,
  },
  dropTemplateClass: {
    ...staffById,
    method: "DELETE",
    url: "/template/:id",
    summary: "Drop a class from the template",
    reply: nothing,
  },
  createWeek: {
    ...staff,
    method: "POST",
    url: "/weeks",
    summary: "Start a draft week, empty or from the template",
    body: z.object({
      startDate: day,
      fromTemplate: z.boolean().default(false),
    }),
    reply: weekSchema.extend({ leftOut: z.array(z.string()) }),
  },
  dropWeek: {
    ...staffById,
    method: "DELETE",
    url: "/weeks/:id",
    summary: "Discard a draft week",
    reply: nothing,
  },
  publishPreview: {
    ...staffById,
    method: "GET",
    url: "/weeks/:id/publish",
    summary: "What publishing would do with each fixed slot",
    reply: listOf(enrolmentSchema),
  },
  publish: {
    ...staffById,
    method: "POST",
    url: "/weeks/:id/publish",
    summary: "Publish a week and enrol its fixed slots",
    reply: weekSchema.extend({ enrolled: z.number(), waitlisted: z.number() }),
  },
  addClass: {
    ...staffById,
    method: "POST",
    url: "/weeks/:id/sessions",
    summary: "Add a class to a week",
    body: classInput,
    reply: classSchema,
  },
  changeClass: {
    ...staffById,
    method: "PATCH",
    url: "/sessions/:id",
    summary: "Change a class and alert those booked or waiting",
    body: z
      .object({
        localDate: day,
        localTime: clockTime,
        capacity,
        instructor,
        room,
        changeNote,
      })
      .partial(),
    reply: classSchema,
  },
  cancelClass: {
    ...staffById,
    method: "POST",
    url: "/sessions/:id/cancel",
    summary: "Cancel a class and refund everyone",
    body: z.object({ changeNote: changeNote.optional() }),
    reply: classSchema,
  },
  dropClass: {
    ...staffById,
    method: "DELETE",
    url: "/sessions/:id",
    summary: "Drop a class from a draft",
    reply: nothing,
  },
});
