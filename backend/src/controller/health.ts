import { healthRoutes } from "@gym/contract";
import { VERSION } from "../config/environment";
import { endpoints } from "./routing";

export const healthEndpoints = endpoints(healthRoutes, {
  health: async () => ({ status: "ok" as const, version: VERSION }),
});
