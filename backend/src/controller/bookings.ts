import { bookingRoutes } from "@gym/contract";
import {
  book,
  bookOrQueue,
  cancelOwnBooking,
  leaveOwnQueue,
  listBookings,
  bookableClass,
} from "../service/booking/bookings";
import { readMyClass } from "../service/booking/classViews";
import {
  bookAtDesk,
  markNoShow,
  readRoster,
  removeFromQueue,
  removeFromRoster,
} from "../service/booking/rosters";
import { weekJson } from "../service/booking/weekJson";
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
  cancelBooking: ({ write, caller, params }) =>
    write((tx) => cancelOwnBooking(tx, caller.memberId, params.id)),
  leaveWaitlist: ({ write, caller, params }) =>
    write((tx) => leaveOwnQueue(tx, caller.memberId, params.id)),
  myBookings: ({ scope, caller, query }) =>
    listBookings(scope, caller.memberId, query),
  memberBookings: ({ scope, params, query }) =>
    listBookings(scope, params.id, query),
  roster: ({ scope, params }) => readRoster(scope, params.id),
  bookFor: ({ write, params, body }) =>
    write((tx) => bookAtDesk(tx, params.id, body)),
  removeBooking: ({ write, params, body }) =>
    write((tx) => removeFromRoster(tx, params.id, body.refund)),
  removeWaiting: ({ write, params }) =>
    write((tx) => removeFromQueue(tx, params.id)),
  markNoShow: ({ write, params, body }) =>
    write((tx) => markNoShow(tx, params.id, body.noShow)),
  weekClasses: async ({ scope, caller, params, reply }) => {
    const json = await weekJson(scope, caller, params.id);
    return reply.type("application/json; charset=utf-8").send(json);
  },
  gymClass: ({ scope, caller, params }) =>
    readMyClass(scope, caller, params.id),
});
