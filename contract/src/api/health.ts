import { z } from "zod";
import { defineRoutes } from "../route";

export const healthRoutes = defineRoutes({
  health: {
    method: "GET",
    url: "/health",
    access: "public",
    follows: [],
    summary: "Whether the server can reach its database",
    reply: z.object({ status: z.literal("ok"), version: z.string() }),
  },
});
