import type { AppPlatform } from "@gym/contract";
import Constants from "expo-constants";
import { osName } from "expo-device";
import type { InstalledApp } from "./installedApp";

// Only the demo's /demo/phone page sets this.
const pretend = JSON.parse(
  sessionStorage.getItem("pretend-phone") ?? "null",
) as { platform: AppPlatform; version: string } | null;

// The service worker keeps the app's files, so that it opens offline. Plain http has none.
const workers =
  "serviceWorker" in navigator && !__DEV__
    ? navigator.serviceWorker
    : undefined;
workers?.register("/app/sw.js").catch(() => {});

/** Runs only on a tap, so it cannot loop. Without the worker, the reload must come from the server. */
async function reloadIntoNewBuild(): Promise<void> {
  await (await workers?.getRegistration())?.unregister();
  location.reload();
}

async function openStore(storeUrl: string | null): Promise<void> {
  const tab = open(storeUrl ?? "");
  if (!tab) throw new Error("The browser would not open a tab");
  tab.opener = null;
}

export const installedApp: InstalledApp = {
  platform: pretend?.platform ?? "web",
  version: pretend ? pretend.version : (Constants.expoConfig?.version ?? null),
  deviceName: osName ? `Browser on ${osName}` : "Browser",
  // Always the server that served the page, which is all that its Content-Security-Policy allows.
  serverUrl: "",
  webAddress: location.origin,
  update: pretend ? openStore : reloadIntoNewBuild,
};
