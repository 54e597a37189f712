import { z } from "zod";
import {
  byId,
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
import { defineRoutes } from "../route";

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

const planner = { access: "planClasses" } as const;

export const scheduleRoutes = defineRoutes({
  weeks: {
    method: "GET",
    url: "/weeks",
    access: "viewSchedule",
    follows: ["weeks"],
    summary:
      "The latest 104 published weeks, oldest first. Staff may include drafts",
    query: z.object({ include: z.literal("drafts").optional() }),
    reply: listOf(weekSchema),
  },
  classTypes: {
    ...planner,
    method: "GET",
    url: "/class-types",
    follows: ["planning"],
    summary: "Class types",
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
  changeClassType: {
    method: "PUT",
    url: "/class-types/:id",
    access: "planClasses",
    params: byId,
    summary:
      "Change a class type. Existing classes keep their length and capacity",
    body: classTypeInput,
    reply: classTypeSchema,
  },
  template: {
    ...planner,
    method: "GET",
    url: "/template",
    follows: ["planning"],
    summary: "The weekly template",
    reply: listOf(templateClassSchema),
  },
  addTemplateClass: {
    ...planner,
    method: "POST",
    url: "/template",
    summary: "Add a class to the template",
    body: templateClassFields,
    reply: templateClassSchema,
  },
  changeTemplateClass: {
    method: "PUT",
    url: "/template/:id",
    access: "planClasses",
    params: byId,
    summary: "Change a class of the template",
    body: templateClassFields,
    reply: templateClassSchema,
  },
  dropTemplateClass: {
    method: "DELETE",
    url: "/template/:id",
    access: "planClasses",
    params: byId,
    summary: "Drop a class from the template",
    reply: nothing,
  },
  createWeek: {
    ...planner,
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
    method: "DELETE",
    url: "/weeks/:id",
    access: "planClasses",
    params: byId,
    summary: "Discard a draft week",
    reply: nothing,
  },
  publishPreview: {
    method: "GET",
    url: "/weeks/:id/publish",
    access: "planClasses",
    follows: ["classes", "slots", "balance", "account"],
    params: byId,
    summary: "What publishing would do with each fixed slot",
    reply: listOf(enrolmentSchema),
  },
  publish: {
    method: "POST",
    url: "/weeks/:id/publish",
    access: "planClasses",
    params: byId,
    summary: "Publish a week and enrol its fixed slots",
    reply: weekSchema.extend({ enrolled: z.number(), waitlisted: z.number() }),
  },
  addClass: {
    method: "POST",
    url: "/weeks/:id/sessions",
    access: "planClasses",
    params: byId,
    summary: "Add a class to a week",
    body: classInput,
    reply: classSchema,
  },
  changeClass: {
    method: "PATCH",
    url: "/sessions/:id",
    access: "planClasses",
    params: byId,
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
    method: "POST",
    url: "/sessions/:id/cancel",
    access: "planClasses",
    params: byId,
    summary: "Cancel a class and refund everyone",
    body: z.object({ changeNote: changeNote.optional() }),
    reply: classSchema,
  },
  dropClass: {
    method: "DELETE",
    url: "/sessions/:id",
    access: "planClasses",
    params: byId,
    summary: "Drop a class from a draft",
    reply: nothing,
  },
});
