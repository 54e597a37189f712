import { defineConfig } from "@playwright/test";
import { launchOptions } from "../testkit/chromium";
import { WORKERS } from "../testkit/workers";

export default defineConfig({
  fullyParallel: true,
  workers: WORKERS,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: "list",
  use: {
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    // Far from the gym's zone, so that any time shown in the phone's own zone would be wrong.
    timezoneId: "Pacific/Auckland",
    actionTimeout: 30_000,
    launchOptions: launchOptions(),
  },
});
