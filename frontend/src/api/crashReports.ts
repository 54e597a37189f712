import { api, scrubReport } from "@gym/contract";
import { useDeviceMemory } from "../device/deviceMemory";
import { installedApp } from "../device/installedApp";
import { call } from "./call";

let reportsLeft = 5;

/** Goes to the gym's own server only, with no token and nothing that names the person or the device. */
export function reportCrash(error: unknown): void {
  if (!useDeviceMemory.getState().sendsCrashReports || reportsLeft-- <= 0)
    return;
  const { message, stack = "" } =
    error instanceof Error ? error : { message: String(error) };
  const fit = (text: string, length: number): string =>
    scrubReport(text.slice(0, 2 * length))
      .replace(/[^\P{Cc}\n]/gu, " ")
      .slice(0, length);
  const body = {
    message: fit(message, 1000) || "No message",
    stack: fit(stack, 8000),
    platform: installedApp.platform,
    appVersion: installedApp.version ?? undefined,
  };
  call(api.reportCrash, { body }).catch(() => {});
}
