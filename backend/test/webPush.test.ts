import { createPublicKey, verify } from "node:crypto";
import { msg } from "@gym/contract";
import { describe, expect, it, onTestFinished } from "vitest";
import {
  membersWithAlerts,
  notify,
  notifyMany,
} from "../src/service/notices/notices";
import { isPushService } from "../src/service/notices/webPush";
import { DAY, dump, HOUR, MINUTE, openGym } from "./support/gym";
import { mockPushService } from "./support/pushServices";

const SLOW = { timeout: 5000 };
const subscribe = (person, { subscription }, options) =>
  person.put("/me/device-token", { platform: "web", subscription }, options);

async function withService() {
  const service = await mockPushService();
  const gym = await openGym({ WEB_PUSH_ORIGINS: service.origin });
  onTestFinished(service.close);
  const jobs = () => gym.db.selectFrom("pushJob").selectAll().execute();
  return {
    ...gym,
    service,
    jobs,
    allSent: () => expect.poll(jobs, SLOW).toEqual([]),
  };
}

/** A member with a subscribed browser, booked for Wednesday at 18:00. */
async function withSubscriber(details) {
  const gym = await withService();
  const full = await gym.desk.fullClass(details);
  const browser = gym.service.newBrowser();
  await subscribe(full.holder, browser, {
    headers: { origin: "https://gym.example" },
  });
  const cancelClass = (body) =>
    gym.desk.post(`/sessions/${full.gymClass.id}/cancel`, body);
  return { ...gym, ...full, browser, cancelClass };
}

function claimsSignedWith(publicKey, authorization) {
  const [, signed, signature, sender] = /^vapid t=(.+)\.([\w-]+), k=(.+)$/.exec(
    authorization,
  );
  const point = Buffer.from(publicKey, "base64url");
  const [x, y] = [point.subarray(1, 33), point.subarray(33)].map((half) =>
    half.toString("base64url"),
  );
  const key = createPublicKey({
    format: "jwk",
    key: { kty: "EC", crv: "P-256", x, y },
  });
  const genuine = verify(
    "sha256",
    Buffer.from(signed),
    { key, dsaEncoding: "ieee-p1363" },
    Buffer.from(signature, "base64url"),
  );
  expect([genuine, sender]).toEqual([true, publicKey]);
  return JSON.parse(Buffer.from(signed.split(".")[1], "base64url"));
}

describe("a push to a browser", () => {
  it("is encrypted for it, signed with the server's key, and kept only until its class starts", async () => {
    const { browser, cancelClass, gymClass, nobody, service, holder } =
      await withSubscriber();
    await cancelClass();
    const [{ id }] = await holder.notices();
    await expect.poll(browser.received).toMatchObject([
      {
        id,
        type: "class_cancelled",
        title: "Class cancelled",
        sessionId: gymClass.id,
      },
    ]);
    const [{ headers }] = browser.requests;
    expect(headers).toMatchObject({
      "content-encoding": "aes128gcm",
      ttl: String(57 * 3600),
      urgency: "high",
    });
    const { publicKey } = await nobody.get("/push-key");
    expect(claimsSignedWith(publicKey, headers.authorization)).toMatchObject({
      aud: service.origin,
      sub: "https://gym.example",
    });
  });

  it("leaves out the notice's detail, and fits however long its text is", async () => {
    const { browser, holder, store } = await withSubscriber();
    const body = "🏋".repeat(2000);
    await store.write(null, (tx) =>
      notify(tx, holder.id, { type: "test", body, detail: "Bad knee" }),
    );
    await expect.poll(browser.received).toHaveLength(1);
    expect(JSON.stringify(browser.received())).not.toContain("knee");
    expect((await holder.notices())[0]).toMatchObject({
      body,
      detail: "Bad knee",
    });
  });

  it.each([404, 410])("drops the subscription on %i", async (status) => {
    const { browser, cancelClass, store, holder } = await withSubscriber();
    const reached = async () => [
      ...(await membersWithAlerts(await store.read(), [holder.id])),
    ];
    expect(await reached()).toEqual([holder.id]);
    browser.status = status;
    await cancelClass();
    await expect.poll(reached).toEqual([]);
  });

  it.each(["600", "Mon, 01 Mar 2027 09:10:00 GMT"])(
    "waits for a Retry-After of %s, as do later ones",
    async (wait) => {
      const { browser, cancelClass, pass, db, desk, holder, service } =
        await withSubscriber();
      Object.assign(browser, { status: 429, headers: { "retry-after": wait } });
      await cancelClass();
      await expect
        .poll(() =>
          db.selectFrom("deviceToken").select("pausedUntil").execute(),
        )
        .toEqual([{ pausedUntil: "2027-03-01T09:10:00.000Z" }]);
      browser.status = 201;
      pass(9 * MINUTE);
      await desk.grant(holder);
      // Pushes go in order, so once a later one has arrived elsewhere these have had their chance.
      const elsewhere = service.newBrowser();
      await subscribe(desk, elsewhere);
      await desk.post("/me/test-alert");
      await expect.poll(elsewhere.received).toHaveLength(1);
      expect(browser.requests).toHaveLength(1);
      pass(MINUTE);
      await expect.poll(browser.received, SLOW).toHaveLength(2);
    },
  );

  it("stops once its sign-in has lapsed", async () => {
    const { browser, holder, store, pass, allSent } = await withSubscriber();
    pass(200 * DAY);
    await store.write(null, (tx) =>
      notify(tx, holder.id, { type: "test", body: "Hello" }),
    );
    await allSent();
    expect([
      browser.requests,
      (await membersWithAlerts(await store.read(), [holder.id])).size,
    ]).toEqual([[], 0]);
  });

  it("is given up once its class has started", async () => {
    const { browser, cancelClass, setClock, gymClass, allSent } =
      await withSubscriber();
    browser.status = 503;
    await cancelClass();
    await expect.poll(() => browser.requests).toHaveLength(1);
    setClock(gymClass.startsAt);
    await allSent();
    expect(browser.requests).toHaveLength(1);
  });

  it("follows no redirect", async () => {
    const { browser, cancelClass, service, allSent } = await withSubscriber();
    Object.assign(browser, {
      status: 307,
      headers: { location: `${service.origin}/elsewhere` },
    });
    await cancelClass();
    await allSent();
    expect([browser.requests.length, service.strays]).toEqual([1, []]);
  });

  it.each([
    [
      "signing out",
      (member) =>
        member.post("/auth/logout", { refreshToken: member.refreshToken }),
    ],
    [
      "turning notifications off",
      (member) => member.delete("/me/device-token"),
    ],
  ])("stops on %s", async (_, stop) => {
    const { browser, cancelClass, holder, allSent } = await withSubscriber();
    await stop(holder);
    await cancelClass();
    await allSent();
    expect(browser.requests).toEqual([]);
  });

  it("as a test goes only to the device that asked, and is not listed", async () => {
    const { browser, holder, service, allSent } = await withSubscriber();
    const other = service.newBrowser();
    await subscribe(await holder.onAnotherDevice(), other);
    expect(await holder.post("/me/test-alert")).toEqual({ sent: true });
    await allSent();
    const tests = (each) =>
      each.received().filter(({ type }) => type === "test").length;
    expect([tests(browser), tests(other)]).toEqual([1, 0]);
    expect(await holder.noticeTypes()).not.toContain("test");
  });
});

it("the server's key is made once, and shared by its servers", async () => {
  const { nobody, start } = await openGym();
  const second = await start();
  const keys = await Promise.all([
    nobody.get("/push-key"),
    fetch(`${second.url}/push-key`).then((reply) => reply.json()),
  ]);
  expect(keys[0]).toEqual({ publicKey: expect.stringMatching(/^[\w-]{87}$/) });
  expect(keys[1]).toEqual(keys[0]);
});

it("only the browsers' own push services are allowed", () => {
  const allowed = [
    "https://fcm.googleapis.com/fcm/send/a",
    "https://updates.push.services.mozilla.com/wpush/v2/a",
    "https://web.push.apple.com/a",
    "https://wns2-par02p.notify.windows.com/w/?token=a",
  ];
  const refused = [
    "http://fcm.googleapis.com/a",
    "https://fcm.googleapis.com:8443/a",
    "https://fcm.googleapis.com.example/a",
    "https://fcm.googleapis.com@gym.example/a",
    "https://user@fcm.googleapis.com/a",
    "blob:https://fcm.googleapis.com/a",
    "https://gym.example/web.push.apple.com",
    "not an address",
  ];
  expect(
    [...allowed, ...refused].filter((endpoint) => isPushService(endpoint, [])),
  ).toEqual(allowed);
});

it("a subscription that cannot be used is refused at registration, and the earlier one stays", async () => {
  const { holder, browser, db } = await withSubscriber();
  const unlisted = await mockPushService();
  onTestFinished(unlisted.close);
  const { endpoint, keys } = browser.subscription;
  const before = (await dump(db)).deviceToken;
  for (const body of [
    { subscription: unlisted.newBrowser().subscription },
    {
      subscription: {
        endpoint,
        keys: { ...keys, p256dh: `B${"A".repeat(86)}` },
      },
    },
    { subscription: { endpoint, keys: { ...keys, auth: "short" } } },
    { subscription: { endpoint, keys }, platform: "ios" },
    {},
  ])
    expect(
      await holder.outcome("PUT", "/me/device-token", {
        platform: "web",
        ...body,
      }),
    ).toBe("400 INVALID_INPUT");
  expect((await dump(db)).deviceToken).toEqual(before);
});

it("2,000 members each get their push once, and a booking is answered meanwhile", async () => {
  const { crowd, service, store, desk, jobs, db } = await withService();
  const [members, gymClass] = [await crowd(2000), await desk.gymClass()];
  const browsers = members.map(() => service.newBrowser());
  for (let from = 0; from < members.length; from += 200)
    await Promise.all(
      members
        .slice(from, from + 200)
        .map((member, n) => subscribe(member, browsers[from + n])),
    );
  const draft = { type: "test", body: msg("notices.testBody") };
  await store.write(null, (tx) =>
    notifyMany(
      tx,
      members.map(({ id }) => ({ ...draft, memberId: id })),
    ),
  );
  await members[0].book(gymClass);
  expect((await jobs()).length).toBeGreaterThan(1000);
  await expect
    .poll(() => db.selectFrom("pushJob").select("id").limit(1).execute(), {
      timeout: 90_000,
    })
    .toEqual([]);
  expect(new Set(browsers.map(({ requests }) => requests.length))).toEqual(
    new Set([1]),
  );
}, 150_000);

describe("a browser's reminder", () => {
  async function withReminders(details) {
    const gym = await withSubscriber(details);
    /** The reminders that have arrived by an instant. */
    const remindersAt = async (instant) => {
      if (instant) gym.setClock(instant);
      await gym.runJob();
      await gym.allSent();
      return gym.browser
        .received()
        .filter(({ type }) => type === "reminder")
        .map(({ title }) => title);
    };
    return { ...gym, remindersAt };
  }

  it("comes once, at the lead time, and is not listed in Alerts", async () => {
    const { remindersAt, browser, holder } = await withReminders();
    expect(await remindersAt("2027-03-03T16:59:00Z")).toEqual([]);
    expect(await remindersAt("2027-03-03T17:00:00Z")).toEqual([
      "Spin in 1 hour",
    ]);
    expect(await remindersAt("2027-03-03T17:01:00Z")).toHaveLength(1);
    expect([
      browser.received().at(-1).body,
      browser.requests.at(-1).headers.ttl,
    ]).toEqual(["Starts at 18:00 · Studio 1 · Leo", "3600"]);
    expect(await holder.noticeTypes()).not.toContain("reminder");
  });

  it("follows a move", async () => {
    const { remindersAt, desk, gymClass } = await withReminders();
    await desk.patch(`/sessions/${gymClass.id}`, { localTime: "20:00" });
    expect(await remindersAt("2027-03-03T17:00:00Z")).toEqual([]);
    expect(await remindersAt("2027-03-03T19:00:00Z")).toHaveLength(1);
  });

  it("does not come when reminders are off, or after a cancel", async () => {
    const { remindersAt, holder, freeThePlace } = await withReminders({
      inMinutes: 90,
    });
    await holder.patch("/me", { reminderMinutes: 0 });
    expect(await remindersAt("2027-03-01T09:30:00Z")).toEqual([]);
    await freeThePlace();
    await holder.patch("/me", { reminderMinutes: 60 });
    expect(await remindersAt()).toEqual([]);
  });

  it("that is waiting for another try is dropped by a cancel", async () => {
    const { remindersAt, browser, freeThePlace, pass, runJob } =
      await withReminders({ inMinutes: 60 });
    browser.status = 503;
    await runJob();
    await expect.poll(() => browser.requests).toHaveLength(1);
    await freeThePlace();
    browser.status = 201;
    pass(MINUTE);
    expect(await remindersAt()).toEqual([]);
  });

  it("is not lost to a longer lead time whose moment has passed", async () => {
    const { remindersAt, holder, pass } = await withReminders();
    pass(2 * DAY + 6 * HOUR);
    await holder.patch("/me", { reminderMinutes: 1440 });
    expect(await remindersAt()).toEqual(["Reminder: Spin, Wed 3 Mar, 18:00"]);
  });

  it("takes a shorter lead time for a class booked inside the chosen one", async () => {
    const { remindersAt } = await withReminders({ inMinutes: 45 });
    expect(await remindersAt()).toEqual([]);
    expect(await remindersAt("2027-03-01T09:15:00Z")).toEqual([
      "Spin in 30 minutes",
    ]);
  });

  it("is in its reader's language, on the gym's clock", async () => {
    const { remindersAt, holder, desk, browser } = await withReminders();
    await desk.patch("/settings", { language: "it", clock: 12 });
    await holder.patch("/me", { language: "es" });
    expect((await remindersAt("2027-03-03T17:00:00Z"))[0]).toMatch(
      /^Spin dentro de/,
    );
    expect(browser.received().at(-1).body).toMatch(/^Hora de inicio: 6:00/);
  });
});

it("an alert is new until its own reader has seen it", async () => {
  const { desk } = await openGym();
  const [member, other] = await desk.members(2);
  await desk.grant(member);
  const [{ id, seen }] = await member.notices();
  await other.put("/me/notices/seen", { ids: [id] });
  expect([seen, (await member.notices())[0].seen]).toEqual([false, false]);
  const markSeen = () => member.put("/me/notices/seen", { ids: [id] });
  expect([await markSeen(), await markSeen()]).toEqual([
    { ids: [id] },
    { ids: [] },
  ]);
  expect((await member.notices())[0].seen).toBe(true);
});

it("the manifest has the gym's name and language", async () => {
  const { desk, nobody } = await openGym();
  await desk.patch("/settings", { name: "Gimnasio Sol", language: "es" });
  const { headers, text } = await nobody.raw(
    "GET",
    "/app/manifest.webmanifest",
  );
  expect(headers["content-type"]).toContain("application/manifest+json");
  expect(JSON.parse(text)).toMatchObject({
    name: "Gimnasio Sol",
    description: "Reserva tus clases en Gimnasio Sol",
    lang: "es",
    display: "standalone",
  });
});
