import { recentCrashReports } from "../repository/crashReports";
import { print, withStore } from "./shell";

const REPORTS_LISTED = 50;

export function listCrashReports(): Promise<void> {
  return withStore(async (store) => {
    const reports = await recentCrashReports(store.engine, REPORTS_LISTED);
    if (reports.length === 0) print("No crash reports.");
    for (const { day, platform, appVersion, message, stack } of reports) {
      // Anyone can send a report, so none may pass for another or rewrite a line.
      const lines = `${message}\n${stack}`
        .split(/[\r\n]+/)
        .map((line) => `  ${line}`);
      print(`${day} ${platform ?? "unknown"} ${appVersion ?? ""}`, ...lines);
    }
  });
}
