import { bookingRoutes } from "@gym/contract";
import { readBookingDays } from "../service/booking/bookingDays";
import {
  book,
  bookableClass,
  bookOrQueue,
  cancelOwnBooking,
  leaveOwnQueue,
  listBookings,
  moveOwnBooking,
} from "../service/booking/bookings";
import { readMyClass } from "../service/booking/classViews";
import { repeatBooking } from "../service/booking/repeating";
import {
  bookAtDesk,
  markAttendance,
  queueAtDesk,
  removeFromQueue,
  removeFromRoster,
} from "../service/booking/rosters";
import { findWalkIns, readRoster } from "../service/booking/rosterViews";
import { readWeekClasses } from "../service/booking/weekClasses";
import { classesJson } from "./classesJson";
import { endpoints } from "./routing";

export const bookingEndpoints = endpoints(bookingRoutes, {
  book: ({
    write,
    caller: { memberId },
    body: { sessionId, creditId = null },
  }) =>
    write(async (tx) => ({
      booking: await book(
        tx,
        { memberId, creditId },
        await bookableClass(tx, sessionId),
      ),
    })),
  joinWaitlist: ({
    write,
    caller: { memberId },
    body: { sessionId, creditId = null },
  }) =>
    write(async (tx) =>
      bookOrQueue(
        tx,
        { memberId, creditId },
        await bookableClass(tx, sessionId),
      ),
    ),
  repeatBooking: ({ confirmed, caller, body }) =>
    confirmed(async (tx) => {
      const answer = { items: await repeatBooking(tx, caller.memberId, body) };
      return { facts: answer, answer };
    }),
  cancelBooking: ({ confirmed, caller, params }) =>
    confirmed((tx) => cancelOwnBooking(tx, caller.memberId, params.id)),
  moveBooking: ({ confirmed, caller, params, body }) =>
    confirmed((tx) =>
      moveOwnBooking(tx, caller.memberId, params.id, body.sessionId),
    ),
  leaveWaitlist: ({ write, caller, params }) =>
    write((tx) => leaveOwnQueue(tx, caller.memberId, params.id)),
  myBookings: ({ scope, caller, query }) =>
    listBookings(scope, caller.memberId, query),
  memberBookings: ({ scope, params, query }) =>
    listBookings(scope, params.id, query),
  bookingDays: async ({ scope, caller, query }) => ({
    items: await readBookingDays(scope, caller.memberId, query.weekOf),
  }),
  weekClasses: async ({ scope, caller, params, reply }) =>
    reply
      .type("application/json")
      .send(classesJson(await readWeekClasses(scope, caller, params.id))),
  gymClass: ({ scope, caller, params }) =>
    readMyClass(scope, caller, params.id),

  roster: ({ scope, caller, params }) => readRoster(scope, caller, params.id),
  walkIns: async ({ scope, params, query }) => ({
    items: await findWalkIns(scope, params.id, query.search),
  }),
  bookFor: ({ write, caller, params, body }) =>
    write((tx) => bookAtDesk(tx, caller, params.id, body)),
  queueFor: ({ write, params, body }) =>
    write((tx) => queueAtDesk(tx, params.id, body)),
  removeBooking: ({ write, params, body }) =>
    write((tx) => removeFromRoster(tx, params.id, body.refund)),
  removeWaiting: ({ write, params }) =>
    write((tx) => removeFromQueue(tx, params.id)),
  markAttendance: ({ write, params, body }) =>
    write((tx) => markAttendance(tx, params.id, body.mark)),
  markNoShow: ({ write, params, body }) =>
    write((tx) =>
      markAttendance(tx, params.id, body.noShow ? "no_show" : null),
    ),
});
