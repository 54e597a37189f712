import { scrubReport, type api, type BodyOf } from "@gym/contract";
import type { Tx } from "../../db/store";
import { addCrashReport, hasCrashReport } from "../../repository/crashReports";
import { digest } from "../../security/tokens";

/** Keeps the day but not the time, which could be matched against a sign-in. */
export async function storeCrashReport(
  tx: Tx,
  report: BodyOf<typeof api.reportCrash>,
  key?: string,
): Promise<void> {
  const keyHash = key ? digest(key) : null;
  if (keyHash && (await hasCrashReport(tx, keyHash))) return;
  await addCrashReport(tx, {
    keyHash,
    message: scrubReport(report.message),
    stack: scrubReport(report.stack),
    platform: report.platform ?? null,
    appVersion: report.appVersion ? scrubReport(report.appVersion) : null,
    day: tx.today,
  });
}
