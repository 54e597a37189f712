import { z } from "zod";
import {
  line,
  listOf,
  nothing,
  openEnum,
  platformSchema,
  prose,
  requiredLine,
  wholeNumber,
} from "../fields";
import { LANGUAGES } from "../messages/locale";
import { defineRoutes } from "../route";
import { namedClass } from "./schedule/fields";

const planSize = wholeNumber(0, 2000);
const planSessions = z.object({ 3: planSize, 6: planSize, 12: planSize });

const clock = z.literal([12, 24]);

/** The settings that every app needs. Null means that the gym has not turned one on. */
const publicSettings = z.object({
  name: z.string(),
  timeZone: z.string(),
  language: openEnum(LANGUAGES, "en"),
  clock: clock.catch(24),
  cancelCutoffMinutes: z.number(),
  waitlistCutoffMinutes: z.number().nullable(),
  maxUpcomingBookings: z.number().nullable(),
});

const settingsSchema = publicSettings.extend({
  weeksAhead: z.number().nullable(),
  staffNeedSecondFactor: z.boolean(),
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
    language: z.enum(LANGUAGES),
    clock,
    waitlistCutoffMinutes: wholeNumber(0, 10_080).nullable(),
    maxUpcomingBookings: wholeNumber(0, 200).nullable(),
    weeksAhead: wholeNumber(0, 12).nullable(),
    staffNeedSecondFactor: z.boolean(),
  })
  .partial();

const timeZoneSchema = z.object({
  /** The IANA name, such as Europe/Madrid. */
  id: z.string(),
  /** What its time in January is called, in the caller's language. */
  name: z.string(),
  utcOffsetMinutes: z.number(),
});
export type TimeZoneChoice = z.infer<typeof timeZoneSchema>;

export const gymRoutes = defineRoutes({
  gym: {
    method: "GET",
    url: "/gym",
    access: "public",
    follows: ["gym"],
    summary: "The gym's name, clock and cancel cutoff",
    reply: publicSettings.extend({
      now: z.string(),
      today: z.string(),
      utcOffsetMinutes: z.number(),
    }),
  },
  settings: {
    method: "GET",
    url: "/settings",
    access: "manageSettings",
    follows: ["gym"],
    summary: "The gym's settings",
    reply: settingsSchema,
  },
  timeZones: {
    method: "GET",
    url: "/time-zones",
    access: "manageSettings",
    follows: [],
    summary: "The time zones that a gym can be in",
    reply: listOf(timeZoneSchema),
  },
  changeSettings: {
    method: "PATCH",
    url: "/settings",
    access: "manageSettings",
    summary:
      "Change settings. In a new zone, coming classes keep their clock times",
    follows: ["gym", "classes"],
    body: settingsChange,
    /** What each changed setting holds now and, for a new zone, what becomes of the coming classes. */
    facts: settingsSchema
      .extend({
        language: z.string(),
        clock: z.number(),
        rezoning: z.object({ moved: z.number(), kept: z.array(namedClass) }),
      })
      .partial(),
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
