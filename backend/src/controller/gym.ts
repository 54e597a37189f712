import { gymRoutes } from "@gym/contract";
import {
  changeSettings,
  publicFacts,
  readSettings,
} from "../service/gym/settings";
import { listTimeZones } from "../service/schedule/timeZone";
import { endpoints } from "./routing";

export const gymEndpoints = endpoints(gymRoutes, {
  gym: async ({ scope }) => publicFacts(scope),
  settings: ({ scope }) => readSettings(scope),
  timeZones: async ({ scope }) => listTimeZones(scope),
  changeSettings: ({ confirmed, body }) =>
    confirmed((tx) => changeSettings(tx, body)),
});
