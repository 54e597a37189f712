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

function installationEnds(worker: ServiceWorker): Promise<void> {
  return new Promise((resolve) => {
    const check = (): void => {
      if (worker.state === "activated" || worker.state === "redundant")
        resolve();
    };
    worker.addEventListener("statechange", check);
    check();
  });
}

/**
 * Runs only on a tap, so it cannot loop. The new build's worker must take over first, or the old one would serve
 * the old files again. Unregistering the worker would do that too, but would also end this device's push subscription.
 */
async function reloadIntoNewBuild(): Promise<void> {
  const registration = await workers?.getRegistration();
  await registration?.update().catch(() => {});
  const incoming = registration?.installing ?? registration?.waiting;
  if (incoming) await installationEnds(incoming);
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
