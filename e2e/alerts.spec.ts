import {
  cpSync,
  readFileSync,
  renameSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from "node:fs";
import { join } from "node:path";
import { mockPushService } from "../backend/test/support/pushServices";
import { Desk } from "../testkit/desk";
import { DEMO_PASSWORD } from "../testkit/gyms";
import { DIST, ROOT, scratchFolder, startCommand } from "../testkit/process";
import { expect, MONDAY, test as base } from "./support/fixtures";

const IPHONE =
  "Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X) AppleWebKit/605.1.15 (KHTML, like Gecko) Version/18.0 Mobile/15E148 Safari/604.1";

const test = base.extend({
  /** A gym that may push to a mock on loopback, and a browser's place at that mock. */
  pushing: async ({}, provide) => {
    const service = await mockPushService();
    const server = await startCommand(["demo", "--empty"], {
      WEB_PUSH_ORIGINS: service.origin,
    });
    const desk = await new Desk(server.url, {
      email: "staff@demo.test",
      password: DEMO_PASSWORD,
    }).signIn();
    const inbox = service.newBrowser();
    const before = (page) =>
      page
        .context()
        .addInitScript(
          (json) => (window.pretendSubscription = { toJSON: () => json }),
          inbox.subscription,
        );
    await provide({ ...server, desk, inbox, before });
    service.close();
    await server.stop();
  },
});

/**
 * Hands a push to the service worker from a blank tab, as Chromium's push service would, and waits until it is shown.
 * Chromium forgets a notification if it is asked to list them before that.
 */
async function deliver(context, origin, data) {
  const [worker] = context.serviceWorkers();
  await worker.evaluate(() => {
    const { registration } = self;
    self.shown = new Promise((resolve) => {
      registration.showNotification = (...args) => {
        delete registration.showNotification;
        return registration.showNotification(...args).finally(resolve);
      };
    });
  });
  const cdp = await context.newCDPSession(await context.newPage());
  const registered = new Promise((resolve) =>
    cdp.on(
      "ServiceWorker.workerRegistrationUpdated",
      ({ registrations: [first] }) => first && resolve(first),
    ),
  );
  await cdp.send("ServiceWorker.enable");
  const { registrationId } = await registered;
  await cdp.send("ServiceWorker.deliverPushMessage", {
    origin,
    registrationId,
    data,
  });
  await worker.evaluate(() => self.shown);
}

const shownBy = (context) => () =>
  context
    .serviceWorkers()[0]
    .evaluate(async () =>
      (await self.registration.getNotifications())
        .map(({ title }) => title)
        .sort(),
    );

const keptBy = (page) =>
  page.evaluate(async () =>
    (await (await caches.open("app-files")).keys()).map(
      ({ url }) => new URL(url).pathname,
    ),
  );

/** The system's own tap cannot be made, so the worker gets its event, and this returns the window that it would open. */
const tapNotification = (context) =>
  context.serviceWorkers()[0].evaluate(async () => {
    const [notification] = await self.registration.getNotifications();
    return new Promise((resolve) => {
      self.clients.openWindow = resolve;
      self.WindowClient.prototype.focus = async () => resolve(null);
      const event = new self.NotificationEvent("notificationclick", {
        notification,
      });
      event.waitUntil = () => {};
      self.dispatchEvent(event);
    });
  });

test("a closed web app shows a cancelled class, and a tap opens it", async ({
  pushing,
  open,
}) => {
  const { gymClass, holder } = await pushing.desk.fullClass();
  const app = await open(pushing, holder, { before: pushing.before });
  await app.tab("Profile");
  await app.sees("They arrive even while the app is closed");
  const context = app.page.context();
  await app.page.close();

  await pushing.desk.post(`/sessions/${gymClass.id}/cancel`);
  await expect
    .poll(pushing.inbox.received)
    .toMatchObject([{ type: "class_cancelled" }]);
  await deliver(
    context,
    pushing.url,
    JSON.stringify(pushing.inbox.received()[0]),
  );
  await expect.poll(shownBy(context)).toEqual(["Class cancelled"]);

  const address = await tapNotification(context);
  app.page = await context.newPage();
  await app.page.goto(pushing.url + address);
  await app.isOn("ClassDetail");
  await expect(app.page).toHaveURL(`${pushing.url}/app/class/${gymClass.id}`);
  await expect.poll(async () => (await holder.notices())[0].seen).toBe(true);

  await deliver(context, pushing.url, "not JSON");
  await expect.poll(shownBy(context)).toEqual([new URL(pushing.url).host]);
});

test("staff are told of a request, and a tap takes their open window to its decision", async ({
  pushing,
  open,
}) => {
  const { desk, inbox } = pushing;
  const member = await desk.member();
  const app = await open(pushing, desk, { before: pushing.before });
  await app.goto("settings");
  await app.tap("Send a test alert");
  await expect.poll(inbox.received).toMatchObject([{ title: "Test alert" }]);

  await member.post("/recovery-requests", {
    fromDate: await desk.day(1),
    toDate: await desk.day(5),
    note: "Bad knee",
  });
  await app.seesToast("New request");
  await expect.poll(inbox.received).toHaveLength(2);
  const payload = JSON.stringify(inbox.received()[1]);
  expect(payload).not.toContain("knee");
  const context = app.page.context();
  await deliver(context, pushing.url, payload);
  await expect.poll(shownBy(context)).toHaveLength(1);
  expect(await tapNotification(context)).toBeNull();
  await app.isOn("Decision");
});

test("a browser is asked for notifications only by a tap", async ({
  demo,
  open,
}) => {
  const { holder } = await demo.desk.fullClass();
  const before = async (page) => {
    await page.clock.install({ time: MONDAY });
    await page.addInitScript(() => {
      Object.defineProperty(Notification, "permission", {
        get: () => (window.asked ? "granted" : "default"),
      });
      Notification.requestPermission = async () => (window.asked = true);
    });
  };
  const app = await open(demo, holder, { before });
  await app.sees("Get class reminders and alerts");
  await app.page.clock.runFor(10_000);
  expect(await app.page.evaluate(() => window.asked)).toBeUndefined();
  await app.tap("Turn on");
  await expect(app.part("notification-hint")).toHaveCount(0);
  await app.tab("Profile");
  await app.sees("This browser shows them only while the app is open");
});

test("an iPhone's browser is told of the Home Screen once there is a booking, until it is dismissed", async ({
  demo,
  open,
}) => {
  await demo.desk.gymClass({ inDays: 0 });
  const app = await open(demo, await demo.desk.member(), {
    userAgent: IPHONE,
    before: (page) => page.addInitScript(() => delete window.Notification),
  });
  await expect(app.button(/^Book Spin/)).toBeVisible();
  await expect(app.part("home-screen-hint")).toHaveCount(0);
  await app.tap(/^Book Spin/);
  await app.tap("How");
  await app.sees("Add to Home Screen");
  await app.page.keyboard.press("Escape");
  await app.tap("Dismiss", app.part("home-screen-hint"));
  await app.page.reload();
  await app.tab("Profile");
  await app.sees("Add this app to your Home Screen first");
  await expect(app.part("home-screen-hint")).toHaveCount(0);
});

test("the web app has a manifest with the gym's name, and keeps only the files that it has used", async ({
  demo,
  open,
}) => {
  const { page } = await open(demo);
  await page.evaluate(() => navigator.serviceWorker.ready);
  const cdp = await page.context().newCDPSession(page);
  const { errors, data } = await cdp.send("Page.getAppManifest");
  const manifest = JSON.parse(data);
  expect([errors, manifest.name, manifest.display]).toEqual([
    [],
    "Northside Gym",
    "standalone",
  ]);
  const touchIcon = await page
    .locator('[rel="apple-touch-icon"]')
    .getAttribute("href");
  for (const src of [touchIcon, ...manifest.icons.map(({ src }) => src)])
    expect(
      (await page.request.get(demo.url + src)).headers()["content-type"],
    ).toBe("image/png");

  const kept = await keptBy(page);
  const used = await page.evaluate(() =>
    performance
      .getEntriesByType("resource")
      .map(({ name }) => new URL(name).pathname),
  );
  const scripts = (urls) =>
    urls.filter((url) => /-[\da-f]{32}\.js$/.test(url)).sort();
  const languages = await (
    await page.request.get(`${demo.url}/app/languages.json`)
  ).json();
  expect(used).toEqual(expect.arrayContaining(scripts(kept)));
  expect(Object.keys(languages)).toEqual(["en", "es", "it"]);
  expect(
    Object.keys(languages).filter((name) => kept.includes(languages[name])),
  ).toEqual(["en"]);
});

test("with no worker in control, each file is kept once and the page goes quiet", async ({
  demo,
  open,
}) => {
  const app = await open(demo, undefined, { serviceWorkers: "block" });
  await expect.poll(() => keptBy(app.page)).not.toEqual([]);
  await app.quiet();
  const loads = await app.page.evaluate(() =>
    performance.getEntriesByType("resource").map(({ name }) => name),
  );
  const repeated = loads.filter(
    (name) =>
      name.endsWith(".js") &&
      loads.filter((other) => other === name).length > 2,
  );
  expect(repeated).toEqual([]);
});

test("a new build's worker fetches the language in use, and no other, before it takes over", async ({
  open,
}) => {
  const folder = scratchFolder();
  cpSync(DIST, join(folder, "dist"), {
    recursive: true,
    filter: (file) => !/\.(gz|br)$/.test(file),
  });
  symlinkSync(join(ROOT, "node_modules"), join(folder, "node_modules"));
  const web = (address) =>
    join(folder, "dist/web", address.replace("/app/", ""));
  const server = await startCommand(
    ["demo", "--empty"],
    {},
    join(folder, "dist/cli.mjs"),
  );
  try {
    const { page } = await open(server, undefined, { locale: "es-ES" });
    await page.evaluate(() => navigator.serviceWorker.ready);
    const earlier = JSON.parse(readFileSync(web("languages.json"), "utf8"));
    const rehashed = (address) => address.replace(/[\da-f]{4}\.js$/, "0000.js");
    for (const address of Object.values(earlier)) {
      renameSync(web(address), web(rehashed(address)));
      for (const file of [web("languages.json"), web("sw.js")])
        writeFileSync(
          file,
          readFileSync(file, "utf8").replace(address, rehashed(address)),
        );
    }
    await page.evaluate(
      async () => void (await (await navigator.serviceWorker.ready).update()),
    );
    const everyLanguage = Object.values(earlier).flatMap((address) => [
      address,
      rehashed(address),
    ]);
    await expect
      .poll(async () =>
        (await keptBy(page)).filter((address) =>
          everyLanguage.includes(address),
        ),
      )
      .toEqual([rehashed(earlier.es)]);
  } finally {
    await server.stop();
    rmSync(folder, { recursive: true });
  }
});

test("signing out offline ends the browser's subscription", async ({
  pushing,
  open,
}) => {
  const app = await open(pushing, await pushing.desk.member(), {
    before: pushing.before,
  });
  await app.tab("Profile");
  await app.sees("They arrive even while the app is closed");
  await app.page.evaluate(() => {
    PushManager.prototype.getSubscription = async () => ({
      unsubscribe: async () => (window.unsubscribed = true),
    });
  });
  await app.page.context().setOffline(true);
  await app.signOut();
  await expect
    .poll(() => app.page.evaluate(() => window.unsubscribed))
    .toBe(true);
});

test("Alerts marks what is new, shows a class's reason, and clears the mark on every device", async ({
  demo,
  open,
}) => {
  const { gymClass, holder } = await demo.desk.fullClass();
  const app = await open(demo, holder);
  await demo.desk.post(`/sessions/${gymClass.id}/cancel`, {
    changeNote: "The floor is wet",
  });
  await app.goto("alerts");
  const alert = app.part("alert").filter({ hasText: "Class cancelled" });
  await expect(alert).toContainText("The floor is wet");
  await expect
    .poll(async () => (await holder.notices()).every(({ seen }) => seen))
    .toBe(true);
  await expect(alert.getByText("New", { exact: true })).toBeVisible();
  await app.goto("schedule");
  await demo.desk.grant(holder);
  await app.seesToast("Recovery session approved");
  await app.goto("alerts");
  await expect(
    app
      .part("alert")
      .filter({ has: app.page.getByText("New", { exact: true }) }),
  ).toHaveText([/^Recovery session approved/]);
});

test("a membership that is ending offers a renewal in one tap", async ({
  demo,
  open,
}) => {
  const member = await demo.desk.member({ endDate: await demo.desk.day(15) });
  const app = await open(demo, member);
  await demo.setClock("2027-03-03T12:00:00Z");
  await app.goto("alerts");
  await app.tap("Ask for a renewal", app.part("alert"));
  await app.tap("Send request");
  await expect
    .poll(async () => (await member.get("/renewal-requests")).items)
    .toHaveLength(1);
});

test("an .ics keeps a lone CR inside its line, and a moved class's has a higher SEQUENCE", async ({
  demo,
  open,
}) => {
  const { desk } = demo;
  const details = {
    name: "Spin",
    description: "Bring water\rATTENDEE:nobody",
    defaultCapacity: 5,
    durationMin: 60,
  };
  desk.types.set("Spin", await desk.post("/class-types", details));
  const { gymClass, holder } = await desk.fullClass();
  const app = await open(demo, holder);
  const save = async (time) => {
    await app.goto(`class/${gymClass.id}`);
    await app.sees(time);
    const [download] = await Promise.all([
      app.page.waitForEvent("download"),
      app.tap("Add to calendar"),
    ]);
    return readFileSync(await download.path(), "utf8");
  };
  const sequenceOf = (ics) => Number(/^SEQUENCE:(\d+)/m.exec(ics)[1]);
  const first = await save("18:00");
  expect(first).toContain("Bring water\\nATTENDEE:nobody");
  expect(first).not.toMatch(/\r(?!\n)/);
  await desk.patch(`/sessions/${gymClass.id}`, { localTime: "20:00" });
  expect(sequenceOf(await save("20:00"))).toBeGreaterThan(sequenceOf(first));
});
