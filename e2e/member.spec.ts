import { readFileSync } from "node:fs";
import { startCommand } from "../testkit/process";
import { expect, test } from "./support/fixtures";

test("one tap queues for a class that filled since the screen was drawn", async ({
  gym,
  open,
}) => {
  const gymClass = await gym.desk.gymClass({ capacity: 1 });
  const [app, rival] = [
    await open(gym, await gym.desk.member(), { serviceWorkers: "block" }),
    await gym.desk.member(),
  ];
  // The rival gets in between the tap and its arrival.
  await app.page.route(
    "**/bookings",
    async (route) => {
      await rival.book(gymClass);
      await route.continue();
    },
    { times: 1 },
  );
  await app.tap(/^Book Spin/);
  await app.seesToast("can come, and be charged, until the class starts");
  await expect(app.card(gymClass)).toContainText("Waitlisted #1");
  await app.tap(/^18:00/);
  await app.tap("Leave waitlist");
  await app.tap("Leave waitlist");
  await expect(app.button("Join waitlist")).toBeVisible();
});

test("a class's page says what it is, and once it is over it counts as attended", async ({
  demo,
  open,
}) => {
  const { gymClass, holder } = await demo.desk.fullClass();
  const app = await open(demo, holder);
  await app.tap(/^18:00/);
  await expect(app.part("ClassDetail")).toContainText(
    /All about Spin.*InstructorLeo.*RoomStudio 1/,
  );
  await app.seesFigure("Minutes", 60);

  await demo.setClock(`${gymClass.localDate}T21:00:00Z`);
  await app.goto("sessions");
  await app.seesFigure("Attended", 1);
  await app.tab("My Bookings");
  await expect(app.card(gymClass)).toContainText("Attended");
});

test("in the evening, Schedule opens on what is still to come", async ({
  demo,
  open,
}) => {
  const [noon, evening] = [
    await demo.desk.gymClass({ inDays: 0, localTime: "12:00" }),
    await demo.desk.gymClass({ inDays: 0 }),
  ];
  await demo.setClock(`${noon.localDate}T17:00:00Z`);
  const app = await open(demo, await demo.desk.member());
  await expect(app.card(evening)).toBeVisible();
  await expect(app.card(noon)).toHaveCount(0);
  await app.choose(/^Monday/);
  await expect(app.card(noon)).toContainText("Ended");
});

test("the app follows the system from light to dark", async ({ gym, open }) => {
  const app = await open(gym, await gym.desk.member(), {
    colorScheme: "light",
  });
  const title = app.top.getByRole("heading", { name: "Schedule", exact: true });
  await expect(title).toHaveCSS("color", "rgb(0, 0, 0)");
  await app.page.emulateMedia({ colorScheme: "dark" });
  await expect(title).toHaveCSS("color", "rgb(255, 255, 255)");
});

test("a refusal is plain text", async ({ gym, open }) => {
  await gym.desk.gymClass();
  const app = await open(gym, await gym.desk.member({ sessions: 0 }));
  await app.tap(/^Book Spin/);
  await app.seesToast("No sessions left");
});

test("a tap shows as pending, times out after 15 s, and its retry spends one session", async ({
  gym,
  open,
}) => {
  await gym.desk.gymClass();
  const member = await gym.desk.member();
  const app = await open(gym, member, { serviceWorkers: "block" });
  await app.page.route("**/bookings", (route) => route.fetch(), { times: 1 });
  await app.tap(/^Book Spin/);
  await expect(app.button(/^Book Spin/)).toHaveAttribute("aria-busy", "true");
  await expect(app.part("toast")).toContainText("taking too long", {
    timeout: 20_000,
  });
  await app.tap("Retry");
  await app.seesToast("Booked");
  expect(await member.remaining()).toBe(9);
});

test("a swipe asks before it cancels, and does not open the class", async ({
  gym,
  open,
}) => {
  const { gymClass, holder } = await gym.desk.fullClass();
  const app = await open(gym, holder);
  await app.page.evaluate(() => {
    window.cancelButtons = new Set();
    new MutationObserver(() =>
      document
        .querySelectorAll('[aria-label^="Cancel Spin"]')
        .forEach((button) => window.cancelButtons.add(button)),
    ).observe(document.body, { childList: true, subtree: true });
  });
  await app.tab("My Bookings");
  await expect(app.button(/^Cancel Spin/)).toBeVisible();
  const { x, y } = await app.card(gymClass).boundingBox();
  const { mouse } = app.page;
  await mouse.move(x + 220, y + 30);
  await mouse.down();
  await mouse.move(x + 40, y + 30, { steps: 12 });
  await mouse.up();
  await app.tap("Cancel booking");
  await app.sees("Nothing booked yet");
  // A row that was mounted twice would have been replaced under the finger.
  expect(await app.page.evaluate(() => window.cancelButtons.size)).toBe(1);
});

test("everything can be done by keyboard, and focus never enters a hidden screen", async ({
  gym,
  open,
}) => {
  await gym.desk.gymClass();
  const app = await open(gym, await gym.desk.member());
  const press = async (target, key) => {
    await expect(target).toBeVisible();
    for (
      let stops = 0;
      stops < 40 &&
      !(await target.evaluate((node) => node === document.activeElement));
      stops++
    ) {
      await app.page.keyboard.press("Tab");
      expect(
        await app.page.evaluate(() =>
          document.activeElement
            .closest("[aria-hidden=true]")
            ?.outerHTML.slice(0, 200),
        ),
      ).toBeUndefined();
    }
    await expect(target).toBeFocused();
    await app.page.keyboard.press(key);
  };
  await press(app.button(/^Book Spin/), "Space");
  await press(app.page.getByRole("tab", { name: "My Bookings" }), "Enter");
  await press(app.button(/^Cancel Spin/), "Enter");
  await press(app.button("Cancel booking"), "Enter");
  await app.sees("Nothing booked yet");
  await press(app.page.getByRole("tab", { name: "Profile" }), "Space");
  await press(app.top.getByRole("radio", { name: "2 hours" }), "Space");
  await expect(app.top.getByRole("radio", { name: "2 hours" })).toBeChecked();
});

test("with the server down, a cold start days later shows the saved copy; missed alerts come once it is back", async ({
  gym,
  open,
}) => {
  const [gymClass, member] = [
    await gym.desk.gymClass({ inDays: 12 }),
    await gym.desk.member(),
  ];
  await gym.desk.gymClass({ inMinutes: 30 });
  await member.book(gymClass);
  await member.post("/recovery-requests", {
    fromDate: gymClass.localDate,
    toDate: gymClass.localDate,
    note: "Kept offline",
  });
  const app = await open(gym, member);
  await app.keptForOffline(gymClass);
  await gym.stop();
  await app.page.clock.install({ time: Date.now() + 8 * 86_400_000 });
  await app.page.reload();
  await app.sees("Offline");
  await expect(app.card(gymClass)).toContainText("Booked");
  await app.tap(/^18:00/);
  await expect(app.button("Cancel booking")).toBeDisabled();
  await app.tap("Back");
  await app.tab("My Bookings");
  await expect(app.button(/^Cancel Spin/)).toBeDisabled();
  await app.tab("Sessions");
  await app.sees("Kept offline");

  const elsewhere = await startCommand(["serve"], { DATA_DIR: gym.DATA_DIR });
  gym.desk.base = elsewhere.url;
  await gym.desk
    .post(`/sessions/${gymClass.id}/cancel`)
    .finally(() => elsewhere.stop());
  const back = await startCommand(["serve"], {
    DATA_DIR: gym.DATA_DIR,
    PORT: gym.port,
  });
  try {
    await app.seesToast("Class cancelled");
    await app.seesFigure("Remaining", 10);
    await app.page.reload();
    await app.tab("My Bookings");
    await app.tap("Alerts, some new");
    await app.sees("Your session is back");
    await expect(app.part("toast")).toHaveCount(0);
  } finally {
    await back.stop();
  }
});

test("an open page reminds at the lead time", async ({ gym, open }) => {
  const { holder } = await gym.desk.fullClass({ inMinutes: 45 });
  const app = await open(gym, holder, {
    before: (page) => page.clock.install(),
  });
  await app.tab("Profile");
  await app.choose("30 minutes");
  await expect
    .poll(async () => (await holder.get("/me")).reminderMinutes)
    .toBe(30);
  await expect(
    app.top.getByRole("radio", { name: "30 minutes" }),
  ).toBeChecked();
  await app.page.clock.fastForward("16:00");
  await app.seesToast("Spin in 30 minutes");
});

test("Add to calendar saves an .ics file", async ({ demo, open }) => {
  const { gymClass, holder } = await demo.desk.fullClass({
    name: "Spin, Core; More",
  });
  const app = await open(demo, holder);
  await app.goto(`class/${gymClass.id}`);
  const [download] = await Promise.all([
    app.page.waitForEvent("download"),
    app.tap("Add to calendar"),
  ]);
  const lines = readFileSync(await download.path(), "utf8").split("\r\n");
  expect(lines).toEqual(
    expect.arrayContaining([
      "SUMMARY:Spin\\, Core\\; More",
      "DTSTART:20270303T180000Z",
      "DTEND:20270303T190000Z",
    ]),
  );
});

test("a screen that crashes is reported anonymously, and has a way back", async ({
  gym,
  open,
}) => {
  const gymClass = await gym.desk.gymClass();
  const app = await open(gym, await gym.desk.member(), { expectsErrors: true });
  await app.keptForOffline(gymClass);
  // Only for the next load, so that the way back must get rid of the damaged copy.
  await app.page.addInitScript(() => {
    if (sessionStorage.damaged) return;
    sessionStorage.damaged = true;
    localStorage["personal:cache"] = localStorage["personal:cache"].replaceAll(
      '"name":"Spin"',
      '"name":{}',
    );
  });
  const [report] = await Promise.all([
    app.page.waitForRequest("**/diagnostics"),
    app.page.reload(),
  ]);
  expect([
    report.headers().authorization,
    Object.keys(report.postDataJSON()),
  ]).toEqual([undefined, ["message", "stack", "platform", "appVersion"]]);
  await app.tap("Back to the app");
  await expect(app.card(gymClass)).toBeVisible();
});

test("a member with no sessions is told before any tap, and can ask for a renewal and withdraw it", async ({
  demo,
  open,
}) => {
  await demo.desk.gymClass();
  const app = await open(demo, await demo.desk.member({ sessions: 0 }));
  await app.sees("You have no sessions left.");
  await app.tap("Ask for a renewal");
  await app.tap("Send request");
  await app.sees("Your renewal request is with the gym");
  await app.tap("Dismiss message");
  await expect(app.part("toast")).toHaveCount(0);
  await app.tab("Profile");
  await app.tap("Withdraw");
  await app.tap("Withdraw request");
  await expect(app.button("Ask for a renewal")).toBeVisible();
});

test("a cancellation leads the alerts that were missed, which stay marked until they are read", async ({
  demo,
  open,
}) => {
  const [first, second, member] = [
    await demo.desk.gymClass(),
    await demo.desk.gymClass({ inDays: 3 }),
    await demo.desk.member(),
  ];
  for (const gymClass of [first, second]) await member.book(gymClass);
  const app = await open(demo, member);
  await expect.poll(app.storage).toHaveProperty(["personal:shownNotices"]);
  await app.page.goto("about:blank");
  await demo.desk.post(`/sessions/${first.id}/cancel`);
  await demo.desk.patch(`/sessions/${second.id}`, { room: "Annex" });
  await app.goto();
  await app.seesToast("Class cancelled, and 1 more");
  await app.tab("My Bookings, new alerts");
  await app.tap("Alerts, some new");
  await app.sees("Now in Annex");
  await app.tap("Back");
  await expect(app.button("Alerts")).toBeVisible();
});
