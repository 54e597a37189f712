import { z } from "zod";
import { defineRoutes } from "../route";

export const liveRoutes = defineRoutes({
  stream: {
    method: "GET",
    url: "/me/stream",
    access: "ownAccount",
    follows: [],
    summary:
      "Server-sent events. The data of each is ready (first), notices (there is a new alert), or JSON that names what has changed",
    produces: "text/event-stream",
    reply: z.string(),
  },
});
