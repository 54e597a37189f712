import { scrubReport, type api, type BodyOf } from "@gym/contract";
import type { Tx } from "../../db/store";
import { addCrashReport } from "../../repository/crashReports";

/** Keeps the day but not the time, which could be matched against a sign-in. */
export function storeCrashReport(
  tx: Tx,
  report: BodyOf<typeof api.reportCrash>,
): Promise<void> {
  return addCrashReport(tx, {
    message: scrubReport(report.message),
    stack: scrubReport(report.stack),
    platform: report.platform ?? null,
    appVersion: report.appVersion ? scrubReport(report.appVersion) : null,
    day: tx.today,
  });
}
