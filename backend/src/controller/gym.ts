import { crashRoutes, gymRoutes } from "@gym/contract";
import { storeCrashReport } from "../service/gym/crashReports";
import {
  changeSettings,
  publicFacts,
  settingsOf,
} from "../service/gym/settings";
import { endpoints } from "./routing";

export const gymEndpoints = endpoints(gymRoutes, {
  gym: async ({ scope }) => publicFacts(scope),
  // The gate has just read the database.
  settings: async ({ scope }) => settingsOf(scope.gym),
  changeSettings: ({ write, body }) => write((tx) => changeSettings(tx, body)),
});

export const crashEndpoints = endpoints(crashRoutes, {
  reportCrash: ({ perform, body }) =>
    perform((tx) => storeCrashReport(tx, body)),
});
