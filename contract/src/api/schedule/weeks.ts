import { z } from "zod";
import { byId, day, listOf, nothing, openEnum } from "../../fields";
import { defineRoutes } from "../../route";
import { planner } from "./fields";

const weekSchema = z.object({
  id: z.string(),
  startDate: z.string(),
  status: openEnum(["draft", "published"], "published"),
  publishedAt: z.string().nullable(),
});
export type Week = z.infer<typeof weekSchema>;

export const enrolmentSchema = z.object({
  memberId: z.string(),
  fullName: z.string(),
  name: z.string(),
  weekday: z.number(),
  time: z.string(),
  outcome: openEnum(
    ["enrolled", "waitlisted", "skipped", "unmatched"],
    "skipped",
  ),
  why: z.string().nullable(),
});
export type Enrolment = z.infer<typeof enrolmentSchema>;

const outlookSchema = z.object({
  /** The last day of the unbroken run of published weeks that starts with this one. */
  publishedUntil: z.string().nullable(),
  /** This week or next, if members cannot book it and it will not go out by itself. */
  missingWeek: z.string().nullable(),
  /** When the next week goes out by itself, if the gym has turned that on. */
  nextPublishing: z
    .object({ localDate: z.string(), localTime: z.string() })
    .nullable(),
  /** Which of a new gym's first steps are done. */
  setUp: z.object({
    gym: z.boolean(),
    template: z.boolean(),
    members: z.boolean(),
    week: z.boolean(),
  }),
});
export type Outlook = z.infer<typeof outlookSchema>;

const ENROLLING = ["weeks", "classes", "slots", "balance", "account"] as const;

export const weekRoutes = defineRoutes({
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
  outlook: {
    ...planner,
    method: "GET",
    url: "/outlook",
    follows: ["weeks", "gym", "planning", "account"],
    summary: "How far ahead the gym has published, and what is left to set up",
    reply: outlookSchema,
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
    ...planner,
    method: "DELETE",
    url: "/weeks/:id",
    follows: ["weeks", "classes"],
    params: byId,
    summary: "Discard a draft week",
    facts: z.object({ classes: z.number() }),
    reply: nothing,
  },
  publishPreview: {
    ...planner,
    method: "GET",
    url: "/weeks/:id/publish",
    follows: ENROLLING,
    params: byId,
    summary: "What publishing would do with each fixed slot",
    reply: listOf(enrolmentSchema.extend({ slotId: z.string() })),
  },
  publish: {
    ...planner,
    method: "POST",
    url: "/weeks/:id/publish",
    follows: ENROLLING,
    params: byId,
    summary: "Publish a week and enrol its fixed slots",
    facts: z.object({
      classes: z.number(),
      enrolments: z.array(enrolmentSchema),
    }),
    reply: weekSchema.extend({ enrolled: z.number(), waitlisted: z.number() }),
  },
});
