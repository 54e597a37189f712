import { rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { startNewGym } from "../testkit/gyms";
import { scratchFolder } from "../testkit/process";
import { expect, test } from "./support/fixtures";
import { lookingAt, windowsOf } from "./support/looking";

const look = lookingAt("server");

test("Settings shows the last good backup", async ({ gym, open }) => {
  const app = await open(gym, gym.desk);
  await app.goto("settings");
  const { today } = await gym.desk.get("/gym");
  await expect(app.page.getByText("All well")).toBeVisible();
  await expect(
    app.page.getByText("Last good backup").locator("../.."),
  ).toContainText(today.slice(0, 4));
  await app.page.getByText("Last good backup").scrollIntoViewIfNeeded();
  await look(app, "well");
});

for (const { label, options } of windowsOf(["dark", 320]))
  test(`Settings shows a failed backup and an untrusted proxy, ${label}`, async ({
    open,
  }) => {
    const DATA_DIR = scratchFolder();
    const BACKUP_DIR = join(DATA_DIR, "a file");
    writeFileSync(BACKUP_DIR, "");
    const gym = await startNewGym({ DATA_DIR, BACKUP_DIR });
    try {
      const app = await open(gym, gym.desk, {
        ...options,
        extraHTTPHeaders: { "x-forwarded-for": "203.0.113.9" },
      });
      await app.goto("settings");
      for (const text of [
        "could not be written",
        "a proxy at 127.0.0.1",
        "Needs attention",
        "None yet",
      ])
        await expect(app.page.getByText(text)).toBeVisible();
      await app.page.getByText("Last good backup").scrollIntoViewIfNeeded();
      await look(app, `trouble-${label}`);
    } finally {
      await gym.stop();
      rmSync(DATA_DIR, { recursive: true });
    }
  });
