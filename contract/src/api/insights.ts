import { z } from "zod";
import { day } from "../fields";
import { defineRoutes } from "../route";
import { mondayOf, plusDays, type DayRange } from "../rules/days";

export const DEFAULT_INSIGHT_WEEKS = 12;
export const MAX_INSIGHT_YEARS = 5;

/** So many weeks, of which the last is that of `toDate` and ends with it. */
export function weeksUpTo(toDate: string, weeks: number): DayRange {
  return { fromDate: plusDays(mondayOf(toDate), -7 * (weeks - 1)), toDate };
}

const rangeQuery = z.object({
  fromDate: day
    .optional()
    .describe(`By default, ${DEFAULT_INSIGHT_WEEKS} weeks up to toDate's`),
  toDate: day.optional().describe("By default, today"),
});

const attendance = {
  /** Classes that have ended, in a published week, and were not cancelled. */
  classes: z.number(),
  places: z.number(),
  /** Bookings held at the end of those classes, no-shows too, up to each one's capacity. */
  placesFilled: z.number(),
  /** Those classes with every place filled. */
  fullClasses: z.number(),
  visits: z.number(),
  noShows: z.number(),
  lateCancels: z.number(),
  /** People who were still on a class's waitlist when it started, and got no place. */
  leftWaiting: z.number(),
};

const weeklyClassSchema = z.object({
  classTypeId: z.string(),
  name: z.string(),
  weekday: z.number(),
  time: z.string(),
  ...attendance,
});
export type WeeklyClassFigures = z.infer<typeof weeklyClassSchema>;

const insightsSchema = z.object({
  fromDate: z.string(),
  toDate: z.string(),
  ...attendance,
  weeks: z.array(z.object({ startDate: z.string(), visits: z.number() })),
  weeklyClasses: z.array(weeklyClassSchema),
  /** Requests made in the range, and how far those same requests have come. */
  recoveries: z.object({
    asked: z.number(),
    granted: z.number(),
    used: z.number(),
  }),
});
export type InsightFigures = z.infer<typeof insightsSchema>;
export type Attendance = Pick<InsightFigures, keyof typeof attendance>;

export const insightRoutes = defineRoutes({
  insights: {
    method: "GET",
    url: "/insights",
    access: "viewInsights",
    follows: ["bookings", "classes", "requests"],
    summary:
      "Visits, how full classes ran, and recoveries, by the class's date",
    query: rangeQuery,
    reply: insightsSchema,
  },
  exportBookings: {
    method: "GET",
    url: "/bookings/export",
    access: "viewInsights",
    follows: [],
    summary: "Every booking of the classes in a range, as CSV",
    query: rangeQuery,
    produces: "text/csv",
    reply: z.string(),
  },
});
