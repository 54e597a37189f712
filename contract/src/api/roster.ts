import { z } from "zod";
import { byId, id, line, listOf, openEnum } from "../fields";
import { defineRoutes } from "../route";
import {
  bookingSchema,
  cancelledSchema,
  placeOrEntrySchema,
  waitlistEntrySchema,
} from "./places";
import { classSchema } from "./schedule";

/** People can be marked Here from this long before the start, as they arrive. */
export const CHECK_IN_MINUTES = 60;

const MARKS = ["here", "no_show"] as const;
export type AttendanceMark = (typeof MARKS)[number];

const person = z.object({ memberId: z.string(), fullName: z.string() });

const personToRing = person.extend({
  phone: z.string().nullable().optional(),
  getsAlerts: z
    .boolean()
    .optional()
    .describe("Whether a push reaches any device of theirs"),
});
export type PersonToRing = z.infer<typeof personToRing>;

const rosterSchema = z.object({
  session: classSchema,
  published: z.boolean(),
  bookings: z.array(
    bookingSchema
      .partial({ paidWith: true, creditId: true, source: true })
      .extend({ ...person.shape, mark: openEnum(MARKS, "here").nullable() }),
  ),
  waitlistEntries: z.array(
    waitlistEntrySchema.partial({ creditId: true }).extend({
      ...person.shape,
      obstacle: z
        .string()
        .optional()
        .describe("Why they could not be given a place now"),
    }),
  ),
  wereBooked: z
    .array(personToRing)
    .describe("Who lost a place when the class was cancelled"),
  wereWaiting: z
    .array(personToRing)
    .describe("Who was still waiting when it started or was cancelled"),
  placesToGive: z
    .number()
    .describe("The free places, and those of no-shows, until the class ends"),
});
export type ClassRoster = z.infer<typeof rosterSchema>;

const deskClaim = z.object({
  memberId: id,
  withCredit: z.boolean().default(false),
});

export const rosterRoutes = defineRoutes({
  roster: {
    method: "GET",
    url: "/sessions/:id/roster",
    access: "viewRosters",
    follows: ["bookings", "classes", "account", "balance"],
    params: byId,
    summary:
      "Who is booked and who waits. A coach gets names only, and no drafts",
    reply: rosterSchema,
  },
  walkIns: {
    method: "GET",
    url: "/sessions/:id/walk-ins",
    access: "takeAttendance",
    follows: ["bookings", "account"],
    params: byId,
    summary: "The first few active members not in a class, found by name only",
    query: z.object({ search: line(100).default("") }),
    reply: listOf(person),
  },
  bookFor: {
    method: "POST",
    url: "/sessions/:id/roster",
    access: "takeAttendance",
    params: byId,
    summary:
      "Book a member in, as they would pay or on the make-up that ends first",
    body: deskClaim.extend({
      pastLimits: z
        .boolean()
        .default(false)
        .describe("Book past the weekly and upcoming limits. Staff only"),
    }),
    reply: bookingSchema,
  },
  queueFor: {
    method: "POST",
    url: "/sessions/:id/waitlist",
    access: "manageRosters",
    params: byId,
    summary: "Queue a member for a full class, or book them if it has a place",
    body: deskClaim,
    reply: placeOrEntrySchema,
  },
  removeBooking: {
    method: "POST",
    url: "/bookings/:id/remove",
    access: "manageRosters",
    params: byId,
    summary: "Take a member off a roster",
    body: z.object({ refund: z.boolean() }),
    reply: cancelledSchema,
  },
  removeWaiting: {
    method: "POST",
    url: "/waitlist/:id/remove",
    access: "manageRosters",
    params: byId,
    summary: "Take a member off a waitlist",
    reply: waitlistEntrySchema,
  },
  markAttendance: {
    method: "PUT",
    url: "/bookings/:id/attendance",
    access: "takeAttendance",
    params: byId,
    summary: "Mark someone Here or a no-show, or clear the mark with null",
    body: z.object({ mark: z.enum(MARKS).nullable() }),
    reply: bookingSchema,
  },
  markNoShow: {
    method: "PUT",
    url: "/bookings/:id/no-show",
    access: "takeAttendance",
    params: byId,
    summary: "Mark a no-show, or take the mark back",
    body: z.object({ noShow: z.boolean() }),
    reply: bookingSchema,
  },
});
