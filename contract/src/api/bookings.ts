import { z } from "zod";
import { byId, id, listOf, pageQuery } from "../fields";
import { defineRoutes } from "../route";
import { creditSchema } from "./credits";
import { classSchema } from "./schedule";

export const bookingStatus = z.enum([
  "booked",
  "cancelled",
  "attended",
  "no_show",
]);
export const bookingSource = z.enum(["manual", "fixed", "waitlist", "makeup"]);
export const paidWith = z.enum(["session", "credit", "plan"]);

export const myPlaceSchema = z.object({
  booking: z
    .object({
      id: z.string(),
      status: bookingStatus,
      source: bookingSource,
      paidWith,
    })
    .nullable(),
  waitlistEntry: z.object({ id: z.string(), position: z.number() }).nullable(),
});
export type MyPlace = z.infer<typeof myPlaceSchema>;

export const myClassSchema = classSchema.extend(myPlaceSchema.shape);
/** A class, with where the caller stands in it. */
export type MyClass = z.infer<typeof myClassSchema>;

const placeInput = z.object({ sessionId: id, creditId: id.nullish() });

const held = {
  id: z.string(),
  memberId: z.string(),
  sessionId: z.string(),
  creditId: z.string().nullable(),
  createdAt: z.string(),
};

const bookingSchema = z.object({
  ...held,
  status: bookingStatus,
  source: bookingSource,
  paidWith,
  cancelledAt: z.string().nullable(),
});
export type Booking = z.infer<typeof bookingSchema>;

const waitlistEntrySchema = z.object({
  ...held,
  status: z.enum(["waiting", "promoted", "left", "expired"]),
  /** The live rank among those still waiting. */
  position: z.number(),
});
export type WaitlistEntry = z.infer<typeof waitlistEntrySchema>;

const withClass = { session: classSchema };
const withName = { fullName: z.string() };

const cancelledSchema = bookingSchema.extend({
  refund: z.enum(["session", "same_credit", "new_credit", "none"]),
  credit: creditSchema.nullable(),
});
export type CancelledBooking = z.infer<typeof cancelledSchema>;

const heldPlaces = {
  query: pageQuery.extend({ when: z.enum(["upcoming", "past"]).optional() }),
  reply: listOf(bookingSchema.extend(withClass)).extend({
    waitlistEntries: z.array(waitlistEntrySchema.extend(withClass)),
  }),
};

export const bookingRoutes = defineRoutes({
  book: {
    method: "POST",
    url: "/bookings",
    access: "holdPlaces",
    summary: "Book a place with a session, or with the credit given",
    body: placeInput,
    reply: z.object({ booking: bookingSchema }),
  },
  joinWaitlist: {
    method: "POST",
    url: "/waitlist",
    access: "holdPlaces",
    summary: "Queue for a full class, or book it if a place has opened",
    body: placeInput,
    reply: z.object({
      booking: bookingSchema.optional(),
      waitlistEntry: waitlistEntrySchema.optional(),
    }),
  },
  cancelBooking: {
    method: "DELETE",
    url: "/bookings/:id",
    access: "holdPlaces",
    whenOutdated: true,
    summary: "Cancel one of the caller's bookings",
    params: byId,
    reply: cancelledSchema,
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
    method: "GET",
    url: "/me/bookings",
    access: "ownAccount",
    follows: ["bookings", "classes"],
    summary:
      "The caller's bookings, latest class first, and their waitlist entries",
    ...heldPlaces,
  },
  memberBookings: {
    method: "GET",
    url: "/members/:id/bookings",
    access: "manageMembers",
    follows: ["bookings", "classes"],
    params: byId,
    summary:
      "A member's bookings, latest class first, and their waitlist entries",
    ...heldPlaces,
  },
  roster: {
    method: "GET",
    url: "/sessions/:id/roster",
    access: "viewRosters",
    follows: ["bookings", "classes", "account"],
    params: byId,
    summary: "Who is booked and who waits",
    reply: z.object({
      ...withClass,
      published: z.boolean(),
      bookings: z.array(bookingSchema.extend(withName)),
      waitlistEntries: z.array(waitlistEntrySchema.extend(withName)),
      wereBooked: z
        .array(z.object({ memberId: z.string(), ...withName }))
        .describe("Who lost a place when the class was cancelled"),
    }),
  },
  bookFor: {
    method: "POST",
    url: "/sessions/:id/roster",
    access: "takeAttendance",
    params: byId,
    summary: "Book a member in, on a session or on the make-up that ends first",
    body: z.object({ memberId: id, withCredit: z.boolean().default(false) }),
    reply: bookingSchema,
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
  markNoShow: {
    method: "PUT",
    url: "/bookings/:id/no-show",
    access: "takeAttendance",
    params: byId,
    summary: "Mark a no-show, or take the mark back",
    body: z.object({ noShow: z.boolean() }),
    reply: bookingSchema,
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
