import {
  cpSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from "node:fs";
import { join } from "node:path";
import manifest from "../package.json";
import { DIST, ROOT, scratchFolder, startCommand } from "../testkit/process";
import { expect, test } from "./support/fixtures";
import { tour } from "./support/tour";

const STORE = "https://apps.example.com/gym";
const announce = ({ desk }, latest, minimum = "1.0") =>
  desk.put("/app-version/ios", {
    latest,
    minimum,
    storeUrl: STORE,
    notes: ["Faster booking"],
  });

/** Lets a test run the page's timers ahead, to show that no card was about to open. */
const steerClock = (page) => page.clock.install();

test("the banner is on every screen in the navigator, and covers none of them", async ({
  sample,
  open,
}) => {
  test.slow();
  const cardSeen = (page) =>
    page.addInitScript(
      () =>
        (localStorage.device ??= JSON.stringify({
          state: { versionCardsSeen: ["1.3.0"] },
          version: 0,
        })),
    );
  await tour(
    sample,
    open,
    { phone: "1.2.0", before: cardSeen },
    async (app, name) => {
      await expect(app.part("update-banner"), name).toContainText(
        "Version 1.3 is available",
      );
      const [banner, screen] = [
        await app.part("update-banner").boundingBox(),
        await app.part(name).boundingBox(),
      ];
      expect(banner.y + banner.height, name).toBeLessThanOrEqual(screen.y);
    },
  );
});

test("the card shows once for each version, and the banner reopens it", async ({
  demo,
  open,
}) => {
  const app = await open(demo, await demo.desk.member(), {
    phone: "1.9.0",
    before: steerClock,
  });
  await announce(demo, "1.10.0");
  await app.sees("Version 1.10 is here");
  await app.sees("Faster booking");
  await app.tap("Not now");
  await app.page.reload();
  await app.sees("Version 1.10 is available");
  await app.page.clock.runFor(5000);
  await app.seesNoSheet();
  await app.tap("Version 1.10 is available");
  await app.tap("Not now");
  await announce(demo, "1.11.0");
  await app.sees("Version 1.11 is here");
});

test("the latest, a beta and the served web build see nothing, and Profile says so", async ({
  demo,
  open,
}) => {
  await announce(demo, "2.0", "2.0");
  const member = await demo.desk.member();
  for (const phone of ["2.0.0", "2.1.0-beta", undefined]) {
    const app = await open(demo, member, { phone });
    await app.tab("Profile");
    await app.sees(phone ?? manifest.version);
    await app.tap("Check for updates");
    await app.sees("You have the latest version");
    await expect(app.part("update-banner")).toHaveCount(0);
  }
});

test("a wrong minimum blocks an open app, which can still cancel, and an earlier announcement frees it", async ({
  demo,
  open,
}) => {
  const { holder } = await demo.desk.fullClass();
  await announce(demo, "1.0");
  const [app, staff] = [
    await open(demo, holder, { phone: "1.0.0" }),
    await open(demo, demo.desk),
  ];
  await staff.tap("Settings");
  await staff.tap("App versions");
  await staff.fill("Minimum", "2.0");
  await staff.tap("Save");
  await staff.sees("The minimum cannot be above the latest");
  await staff.fill("Latest", "2.0");
  await staff.fill("What is new", "Dark mode");
  await expect(staff.part("preview")).toContainText(
    /Version 2.0 is available.*Dark mode/,
  );
  await staff.tap("Save");
  await staff.sees("1 of 1 device active in the last 30 days will be blocked");
  await staff.tap("It is live. Raise the minimum");

  await app.isOn("UpdateRequired");
  await app.goto("schedule");
  await app.tap("See or cancel my bookings");
  await app.tap(/^Cancel Spin/);
  await app.tap("Cancel booking");
  await app.seesToast("Your session is back");
  await app.tap("Back");
  await app.isOn("UpdateRequired");

  await staff.fill("What is new", "Dark mode, mended");
  await staff.tap("Save");
  await staff.tap("It is live. Announce it");
  await staff.seesNoSheet();
  await staff.tap("Restore: Latest 1.0, minimum 1.0");
  await staff.sees("Nobody will be blocked");
  await staff.tap("Restore");
  await app.sees("10 sessions left");
});

test("blocked staff can reach the version settings, and anyone can sign out", async ({
  demo,
  open,
}) => {
  const staff = await open(demo, demo.desk, { phone: "1.0.0" });
  await announce(demo, "3.0", "3.0");
  await staff.tap("Sign out");
  await staff.tap("Sign in to see your bookings");
  await staff.tap("Back");
  await staff.tap("Sign in to see your bookings");
  await staff.signIn(demo.desk);
  await staff.tap("App versions");
  await staff.tap("Withdraw the notice");
  await staff.tap("Withdraw");
  await staff.isOn("Week");
});

test("a failed, malformed or hanging check blocks nobody, and a 426 still shows the notice", async ({
  demo,
  open,
}) => {
  await demo.desk.gymClass();
  await announce(demo, "2.0", "2.0");
  const member = await demo.desk.member();
  for (const answer of [
    (route) => route.abort(),
    (route) => route.fulfill({ json: { minimum: 7 } }),
    () => {},
  ]) {
    const app = await open(demo, member, {
      phone: "1.0.0",
      serviceWorkers: "block",
      before: (page) => page.route("**/app-version?*", answer),
    });
    await app.sees("10 sessions left");
    await expect(app.part("offline")).toHaveCount(0);
    await app.tap(/^Book Spin/);
    await app.isOn("UpdateRequired");
  }
});

test("the banner survives offline, above the Offline label, and a store that will not open gives its address", async ({
  demo,
  open,
}) => {
  await announce(demo, "1.1");
  const app = await open(demo, undefined, {
    phone: "1.0.0",
    before: (page) => page.addInitScript(() => (window.open = () => null)),
  });
  await app.page.evaluate(() => navigator.serviceWorker.ready);
  await expect
    .poll(async () => (await app.storage())["public-cache"])
    .toContain(STORE);
  await app.page.context().setOffline(true);
  await app.page.reload();
  await app.sees("Offline");
  const [banner, label] = [
    await app.part("update-banner").boundingBox(),
    await app.part("offline").boundingBox(),
  ];
  expect(banner.y + banner.height).toBeLessThanOrEqual(label.y);
  await app.tap("Update");
  await app.tap("Copy store address");
  expect(await app.page.evaluate(() => navigator.clipboard.readText())).toBe(
    STORE,
  );
});

test("an open web app notices a new build, keeps unsaved work, and reloads into it once", async ({
  open,
}) => {
  const folder = scratchFolder();
  cpSync(DIST, join(folder, "dist"), { recursive: true });
  symlinkSync(join(ROOT, "node_modules"), join(folder, "node_modules"));
  const web = (...path) => join(folder, "dist/web", ...path);
  const server = await startCommand(["demo"], {}, join(folder, "dist/cli.mjs"));
  try {
    const member = {
      email: "member@demo.test",
      password: "demo-gym-open-door",
    };
    const app = await open(server, member, { before: steerClock });
    await app.page.evaluate(() => navigator.serviceWorker.ready);
    let loads = 0;
    app.page.on("load", () => loads++);
    await app.tab("Sessions");
    await app.tap("Request recovery session");
    await app.fill("Note (optional)", "Half written");

    const page = readFileSync(web("index.html"), "utf8");
    const [, script] = /<script src="\/app\/([^"]+)"/.exec(page);
    const renamed = script.replace(/[\da-f]{32}/, "f".repeat(32));
    cpSync(web(script), web(renamed));
    writeFileSync(web("index.html"), page.replaceAll(script, renamed));
    await app.page.clock.fastForward("01:00:00");
    await expect(app.part("update-banner")).toContainText("An update is ready");
    await expect(app.field("Note (optional)")).toHaveValue("Half written");
    await app.tap("Cancel");
    await app.tap("Discard");
    await app.seesNoSheet();

    await Promise.all([
      app.page.waitForEvent("load"),
      app.page.waitForResponse("**/app-version?*"),
      app.tap("Update"),
    ]);
    await app.isOn("Sessions");
    await expect(app.page.locator(`script[src="/app/${renamed}"]`)).toHaveCount(
      1,
    );
    await app.page.clock.runFor(5000);
    await expect(app.part("update-banner")).toHaveCount(0);
    expect(loads).toBe(1);
  } finally {
    await server.stop();
    rmSync(folder, { recursive: true });
  }
});
