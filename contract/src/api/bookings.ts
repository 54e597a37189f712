import { z } from "zod";
import {
  byId,
  day,
  id,
  listOf,
  openEnum,
  pageQuery,
  wholeNumber,
} from "../fields";
import { defineRoutes } from "../route";
import {
  bookingSchema,
  cancelledSchema,
  myClassSchema,
  paidWith,
  placeOrEntrySchema,
  refund,
  waitlistEntrySchema,
} from "./places";
import { rosterRoutes } from "./roster";
import { classSchema } from "./schedule";

export * from "./places";
export * from "./roster";

export const REPEAT_WEEKS = 4;

const placeInput = z.object({ sessionId: id, creditId: id.nullish() });

const withClass = { session: classSchema };

const heldPlaces = {
  follows: ["bookings", "classes", "balance"],
  query: pageQuery.extend({ when: z.enum(["upcoming", "past"]).optional() }),
  reply: listOf(bookingSchema.extend(withClass)).extend({
    waitlistEntries: z.array(
      waitlistEntrySchema.extend({
        ...withClass,
        paysWith: paidWith
          .nullable()
          .describe(
            "What would pay if a place came now. Null if nothing could",
          ),
      }),
    ),
  }),
} as const;

const cancelFacts = z.object({
  session: classSchema.pick({ name: true, localDate: true, localTime: true }),
  timing: openEnum(["early", "late", "excused"], "early").describe(
    "Excused is after the cutoff, for a time that the member did not choose",
  ),
  cutoffMinutes: z.number(),
  refund,
  credit: z.object({ validFrom: z.string(), expiresOn: z.string() }).nullable(),
});
/** What a member is told before they give up a place. */
export type CancelFacts = z.infer<typeof cancelFacts>;

const givesUpPlace = {
  access: "holdPlaces",
  params: byId,
  facts: cancelFacts,
  follows: ["bookings", "classes", "gym"],
} as const;

const repeatedWeek = z.object({
  localDate: z.string(),
  localTime: z.string(),
  outcome: openEnum(
    ["booked", "queued", "held", "refused"],
    "refused",
  ).describe(
    "Held is a class that the member was already booked in or waiting for",
  ),
  note: z
    .string()
    .nullable()
    .describe("Why it is refused, or which booking it overlaps"),
});
export type RepeatedWeek = z.infer<typeof repeatedWeek>;
const repeatedWeeks = z.object({ items: z.array(repeatedWeek) });

const obstacleSchema = z.object({
  code: z.string(),
  message: z.string(),
  needsRenewal: z.boolean(),
});
export type Obstacle = z.infer<typeof obstacleSchema>;

const bookingDay = z.object({
  date: z.string(),
  obstacle: obstacleSchema
    .nullable()
    .describe("Why a booking without a make-up would be refused"),
  creditId: z
    .string()
    .nullable()
    .describe("The make-up that could pay that day, the soonest to end"),
});
export type BookingDay = z.infer<typeof bookingDay>;

export const bookingRoutes = defineRoutes({
  ...rosterRoutes,
  book: {
    method: "POST",
    url: "/bookings",
    access: "holdPlaces",
    summary: "Book a place on the membership, or with the credit given",
    body: placeInput,
    reply: z.object({ booking: bookingSchema }),
  },
  joinWaitlist: {
    method: "POST",
    url: "/waitlist",
    access: "holdPlaces",
    summary: "Queue for a full class, or book it if a place has opened",
    body: placeInput,
    reply: placeOrEntrySchema,
  },
  repeatBooking: {
    method: "POST",
    url: "/bookings/repeat",
    access: "holdPlaces",
    summary:
      "Book or queue for a class week after week, from the next week if the caller already has this one",
    body: z.object({
      sessionId: id,
      weeks: wholeNumber(1, 12).default(REPEAT_WEEKS),
    }),
    facts: repeatedWeeks,
    follows: ["bookings", "classes", "weeks", "balance"],
    reply: repeatedWeeks,
  },
  cancelBooking: {
    ...givesUpPlace,
    method: "DELETE",
    url: "/bookings/:id",
    whenOutdated: true,
    summary: "Cancel one of the caller's bookings",
    reply: cancelledSchema,
  },
  moveBooking: {
    ...givesUpPlace,
    method: "POST",
    url: "/bookings/:id/move",
    summary:
      "Swap a booking for another class, all or nothing. What the cancel gives back pays for the new one",
    body: z.object({ sessionId: id }),
    reply: z.object({ booking: bookingSchema }),
  },
  leaveWaitlist: {
    method: "DELETE",
    url: "/waitlist/:id",
    access: "holdPlaces",
    whenOutdated: true,
    summary: "Leave a waitlist",
    params: byId,
    reply: waitlistEntrySchema,
  },
  myBookings: {
    ...heldPlaces,
    method: "GET",
    url: "/me/bookings",
    access: "ownAccount",
    summary:
      "The caller's bookings, latest class first, and their waitlist entries",
  },
  memberBookings: {
    ...heldPlaces,
    method: "GET",
    url: "/members/:id/bookings",
    access: "manageMembers",
    params: byId,
    summary:
      "A member's bookings, latest class first, and their waitlist entries",
  },
  bookingDays: {
    method: "GET",
    url: "/me/booking-days",
    access: "holdPlaces",
    follows: ["balance", "bookings", "gym"],
    summary: "Whether the caller could pay for a class, for each day of a week",
    query: z.object({ weekOf: day }),
    reply: listOf(bookingDay),
  },
  weekClasses: {
    method: "GET",
    url: "/weeks/:id/sessions",
    access: "viewSchedule",
    follows: ["classes", "bookings"],
    summary: "A week's classes, with the caller's place in each",
    params: byId,
    reply: listOf(myClassSchema),
  },
  gymClass: {
    method: "GET",
    url: "/sessions/:id",
    access: "viewSchedule",
    follows: ["classes", "bookings"],
    summary: "One class",
    params: byId,
    reply: myClassSchema,
  },
});
