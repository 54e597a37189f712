// What the timetable's routes have in common.
import { z } from "zod";
import { day, line, wholeNumber } from "../../fields";
import { problem } from "../../messages/message";
import { daysApart, type DayRange } from "../../rules/days";

const LONGEST_RANGE_DAYS = 366;

export const planner = { access: "planClasses" } as const;

export const capacity = wholeNumber(1, 10_000);
export const instructor = line(60);
export const room = line(60);
export const classTypeChoice = z.guid(problem("planning.chooseClassType"));

/** What staff give for a class, in the template or in a week. */
export const placement = {
  classTypeId: classTypeChoice,
  capacity: capacity.optional(),
  instructor: instructor.default(""),
  room: room.default(""),
};

/** The same, in a reply. */
export const placed = {
  id: z.string(),
  classTypeId: z.string(),
  name: z.string(),
  durationMin: z.number(),
  capacity: z.number(),
  instructor: z.string(),
  room: z.string(),
};

export const namedClass = z.object({
  name: z.string(),
  localDate: z.string(),
  localTime: z.string(),
});

export const dayRange = z.object({ fromDate: day, toDate: day });

export const SOUND_RANGE = [
  z.refine<DayRange>(({ fromDate, toDate }) => fromDate <= toDate, {
    ...problem("planning.rangeBackwards"),
    path: ["toDate"],
  }),
  z.refine<DayRange>(
    ({ fromDate, toDate }) =>
      !(daysApart(fromDate, toDate) >= LONGEST_RANGE_DAYS),
    { ...problem("planning.rangeTooLong"), path: ["toDate"] },
  ),
];
