import { t, type AppPlatform } from "@gym/contract";
import Constants from "expo-constants";
import type { InstalledApp } from "./installedApp";
import { forgetKeptPage } from "./offlineFiles.web";

// Only the demo's /demo/phone page sets this.
const pretend = JSON.parse(
  sessionStorage.getItem("pretend-phone") ?? "null",
) as { platform: AppPlatform; version: string } | null;

/** What a user agent says, and the system's name. An iPhone's also says "Mac", and Android's "Linux", so order matters. */
const SYSTEMS = [
  ["iPhone", "iPhone"],
  ["iPad", "iPad"],
  ["Android", "Android"],
  ["CrOS", "ChromeOS"],
  ["Windows", "Windows"],
  ["Mac", "Mac"],
  ["Linux", "Linux"],
] as const;

/** Runs only on a tap, so it cannot loop. */
async function reloadIntoNewBuild(): Promise<void> {
  await forgetKeptPage();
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
  get deviceName() {
    const [, system] =
      SYSTEMS.find(([mark]) => navigator.userAgent.includes(mark)) ?? [];
    return system ? t("browser.on", { system }) : t("browser.unknown");
  },
  // Always the server that served the page, which is all that its Content-Security-Policy allows.
  serverUrl: "",
  webAddress: location.origin,
  update: pretend ? openStore : reloadIntoNewBuild,
};
