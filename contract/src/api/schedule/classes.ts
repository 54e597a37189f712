import { z } from "zod";
import { byId, clockTime, day, line, nothing, openEnum } from "../../fields";
import { defineRoutes } from "../../route";
import {
  capacity,
  instructor,
  namedClass,
  placed,
  placement,
  planner,
  room,
} from "./fields";

const changeNote = line(200);

export const classInput = z.object({
  ...placement,
  localDate: day,
  localTime: clockTime,
});

export const classSchema = z.object({
  ...placed,
  weekId: z.string(),
  description: z.string(),
  startsAt: z.string(),
  endsAt: z.string(),
  localDate: z.string(),
  localTime: z.string(),
  status: openEnum(["scheduled", "changed", "cancelled"], "changed"),
  /** What has changed since it was published, or why it was cancelled. */
  changeNote: z.string().nullable(),
  /** Rises with each change, so that a calendar knows which copy is the newer. */
  sequence: z.number(),
  freePlaces: z.number(),
  waiting: z.number(),
});
export type GymClass = z.infer<typeof classSchema>;

/** A class, and how many people an alert about it reaches. */
const audienceSchema = namedClass.extend({
  booked: z.number(),
  waiting: z.number(),
});
export type ClassAudience = z.infer<typeof audienceSchema>;

export const classRoutes = defineRoutes({
  addClass: {
    ...planner,
    method: "POST",
    url: "/weeks/:id/sessions",
    params: byId,
    summary: "Add a class to a week",
    body: classInput,
    reply: classSchema,
  },
  changeClass: {
    ...planner,
    method: "PATCH",
    url: "/sessions/:id",
    follows: ["classes", "bookings", "weeks"],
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
    facts: z.object({
      before: classSchema
        .pick({
          localDate: true,
          localTime: true,
          capacity: true,
          instructor: true,
          room: true,
        })
        .partial(),
      /** Missing for a draft, whose changes nobody hears of. */
      alert: audienceSchema.extend({ says: z.array(z.string()) }).optional(),
    }),
    reply: classSchema,
  },
  cancelClass: {
    ...planner,
    method: "POST",
    url: "/sessions/:id/cancel",
    follows: ["classes", "bookings"],
    params: byId,
    summary: "Cancel a class and refund everyone",
    body: z.object({ changeNote: changeNote.optional() }),
    facts: audienceSchema,
    reply: classSchema,
  },
  dropClass: {
    ...planner,
    method: "DELETE",
    url: "/sessions/:id",
    params: byId,
    summary:
      "Drop a class from a draft, or one that has started with nobody ever booked or waiting",
    reply: nothing,
  },
});
