import { crashRoutes, gymRoutes } from "@gym/contract";
import { storeCrashReport } from "../service/gym/crashReports";
import {
  changeSettings,
  publicFacts,
  settingsOf,
} from "../service/gym/settings";
import { listTimeZones } from "../service/schedule/timeZone";
import { endpoints } from "./routing";

export const gymEndpoints = endpoints(gymRoutes, {
  gym: async ({ scope }) => publicFacts(scope),
  settings: async ({ scope }) => settingsOf(scope.gym),
  timeZones: async ({ scope }) => listTimeZones(scope),
  changeSettings: ({ confirmed, body }) =>
    confirmed((tx) => changeSettings(tx, body)),
});

export const crashEndpoints = endpoints(crashRoutes, {
  reportCrash: ({ perform, body }) =>
    perform((tx) => storeCrashReport(tx, body)),
});
