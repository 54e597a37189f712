import { insightRoutes } from "@gym/contract";
import { Readable } from "node:stream";
import { bookingsAsCsv } from "../service/insights/bookingExport";
import { readInsights } from "../service/insights/figures";
import { rangeAskedFor } from "../service/insights/ranges";
import { sendCsv } from "./csvReply";
import { endpoints } from "./routing";

export const insightEndpoints = endpoints(insightRoutes, {
  insights: ({ scope, query }) =>
    readInsights(scope, rangeAskedFor(query, scope.today)),
  exportBookings: async ({ scope, query, reply }) => {
    const lines = bookingsAsCsv(scope, rangeAskedFor(query, scope.today));
    return sendCsv(reply, "bookings.csv", Readable.from(lines));
  },
});
