import { z } from "zod";
import {
  line,
  nothing,
  platformSchema,
  prose,
  requiredLine,
  wholeNumber,
} from "../fields";
import { defineRoutes } from "../route";

const planSize = wholeNumber(0, 2000);
const planSessions = z.object({ 3: planSize, 6: planSize, 12: planSize });

const settingsSchema = z.object({
  name: z.string(),
  timeZone: z.string(),
  cancelCutoffMinutes: z.number(),
  planSessions,
  /** False until staff have confirmed the name and time zone. */
  confirmed: z.boolean(),
});
export type GymSettings = z.infer<typeof settingsSchema>;

export const settingsChange = z
  .object({
    name: requiredLine(60),
    timeZone: requiredLine(64),
    cancelCutoffMinutes: wholeNumber(0, 10_080),
    planSessions: planSessions.partial(),
  })
  .partial();

export const gymRoutes = defineRoutes({
  gym: {
    method: "GET",
    url: "/gym",
    access: "public",
    summary: "The gym's name, clock and cancel cutoff",
    reply: z.object({
      name: z.string(),
      timeZone: z.string(),
      cancelCutoffMinutes: z.number(),
      now: z.string(),
      today: z.string(),
      utcOffsetMinutes: z.number(),
    }),
  },
  settings: {
    method: "GET",
    url: "/settings",
    access: "staff",
    summary: "The gym's settings",
    reply: settingsSchema,
  },
  changeSettings: {
    method: "PATCH",
    url: "/settings",
    access: "staff",
    summary:
      "Change settings. In a new zone, coming classes keep their clock times",
    body: settingsChange,
    reply: settingsSchema,
  },
});

export const crashRoutes = defineRoutes({
  reportCrash: {
    method: "POST",
    url: "/diagnostics",
    access: "public",
    whenOutdated: true,
    summary: "Store an anonymous crash report",
    body: z.object({
      message: prose(1000).min(1),
      stack: prose(8000).default(""),
      platform: platformSchema.optional(),
      appVersion: line(60).optional(),
    }),
    reply: nothing,
  },
});
