import { z } from "zod";
import { byId, listOf, nothing, requiredLine } from "../../fields";
import { defineRoutes } from "../../route";
import { dayRange, namedClass, planner, SOUND_RANGE } from "./fields";

const substitutionSchema = z.object({
  id: z.string(),
  fromDate: z.string(),
  toDate: z.string(),
  instructor: z.string(),
  substitute: z.string(),
});
export type Substitution = z.infer<typeof substitutionSchema>;

export const substitutionRoutes = defineRoutes({
  substitutions: {
    ...planner,
    method: "GET",
    url: "/substitutions",
    follows: ["planning"],
    summary: "Substitutions that have not ended",
    reply: listOf(substitutionSchema),
  },
  replaceInstructor: {
    ...planner,
    method: "POST",
    url: "/substitutions",
    follows: ["weeks", "classes", "bookings"],
    summary:
      "Give an instructor's classes on some days to another, in weeks built later too, and alert each member once",
    body: dayRange
      .extend({ instructor: requiredLine(60), substitute: requiredLine(60) })
      .check(...SOUND_RANGE),
    facts: z.object({
      /** `clashes` marks a class at a time when the substitute already has one. */
      classes: z.array(namedClass.extend({ clashes: z.boolean() })),
      alerted: z.number(),
    }),
    reply: substitutionSchema.extend({ classes: z.number() }),
  },
  endSubstitution: {
    ...planner,
    method: "DELETE",
    url: "/substitutions/:id",
    params: byId,
    summary:
      "Stop a substitution from applying to weeks built later. Classes that it has changed stay changed",
    reply: nothing,
  },
});
