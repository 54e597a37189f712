import { copyFileSync } from "node:fs";
import { join } from "node:path";
import Database from "better-sqlite3";
import { expect, it, onTestFinished } from "vitest";
import { sqlitePlace } from "./support/database";
import { dump, MINUTE, openGym, storeAt } from "./support/gym";
import { mockRelay } from "./support/pushServices";

const APP_ID = "org.example.gym";
const WORDS = {
  title: "You got a place",
  message: expect.stringContaining("Spin, Wed 3 Mar, 18:00"),
};

async function withRelay(platform = "ios") {
  const relay = await mockRelay();
  const gym = await openGym({ PUSH_RELAY_URL: relay.url, APP_ID });
  onTestFinished(relay.close);
  const [full, member] = [await gym.desk.fullClass(), await gym.desk.member()];
  await member.put("/me/device-token", { token: "phone-1", platform });
  await member.queue(full.gymClass);
  const jobs = () => gym.db.selectFrom("pushJob").selectAll().execute();
  const pushed = async () => (await member.notices())[0].pushed;
  return { ...gym, ...full, relay, member, jobs, pushed };
}

it("an iPhone's push has the app's topic, expires with its class, and has its data where expo-notifications reads it", async () => {
  const { relay, freeThePlace, gymClass, pushed, member } =
    await withRelay("ios");
  await freeThePlace();
  await expect
    .poll(() => relay.accepted)
    .toMatchObject([
      {
        platform: 1,
        tokens: ["phone-1"],
        topic: APP_ID,
        expiration: Date.parse(gymClass.startsAt) / 1000,
        ...WORDS,
        data: { body: { type: "waitlist_promoted", sessionId: gymClass.id } },
      },
    ]);
  await expect.poll(pushed).toBe(true);
  const elsewhere = await (await member.onAnotherDevice()).notices();
  expect(elsewhere.filter((notice) => notice.pushed)).toEqual([]);
});

it("an Android push is data only, urgent, on the app's channel, and no broadcast", async () => {
  const { relay, freeThePlace, gymClass } = await withRelay("android");
  await freeThePlace();
  await expect
    .poll(() => relay.accepted)
    .toMatchObject([
      {
        platform: 2,
        android: { priority: "high", ttl: `${57 * 3600}s` },
        data: { ...WORDS, channelId: "classes" },
      },
    ]);
  const [{ title, data }] = relay.accepted;
  expect([title, JSON.parse(data.body).sessionId, relay.broadcasts]).toEqual([
    undefined,
    gymClass.id,
    [],
  ]);
});

it.each([
  [{ error: "ServiceUnavailable" }, "ServiceUnavailable"],
  [{ enabled: false }, "ios.enabled"],
])(
  "a 200 from a relay with %o is logged, is not taken for delivery, and is tried again",
  async (fault, logged) => {
    const { relay, freeThePlace, pass, log, pushed } = await withRelay();
    Object.assign(relay, fault);
    await freeThePlace();
    await expect.poll(() => log.join()).toContain(logged);
    expect(await pushed()).toBe(false);
    Object.assign(relay, { error: "", enabled: true });
    pass(15_000);
    await expect.poll(pushed, { timeout: 5000 }).toBe(true);
    expect(relay.accepted).toHaveLength(1);
  },
);

it.each([
  ["ios", "Unregistered"],
  ["android", "Requested entity was not found."],
])(
  "a dead %s token is deleted, and its alert stays for the app to show",
  async (platform, error) => {
    const { relay, freeThePlace, db, member } = await withRelay(platform);
    relay.error = error;
    await freeThePlace();
    await expect.poll(async () => (await dump(db)).deviceToken).toEqual([]);
    expect((await member.notices())[0]).toMatchObject({
      type: "waitlist_promoted",
      pushed: false,
      seen: false,
    });
  },
);

it("a push is tried again after growing waits, across a restart, and by only one of two servers", async () => {
  const { relay, freeThePlace, pass, stop, start, jobs } = await withRelay();
  relay.status = 503;
  await freeThePlace();
  await expect.poll(() => relay.tries).toBe(1);
  expect(await jobs()).toMatchObject([{ dueAt: "2027-03-01T09:00:15.000Z" }]);
  pass(15_000);
  await expect.poll(() => relay.tries, { timeout: 5000 }).toBe(2);
  expect(await jobs()).toMatchObject([{ dueAt: "2027-03-01T09:00:45.000Z" }]);
  await stop();
  const servers = await Promise.all([start(), start()]);
  relay.status = 200;
  pass(30_000);
  await expect
    .poll(async () => (await dump(servers[0].store.engine.db)).pushJob, {
      timeout: 5000,
    })
    .toEqual([]);
  await Promise.all(servers.map((server) => server.stop()));
  expect([relay.tries, relay.accepted.length]).toEqual([3, 1]);
});

it("a relay that hangs holds up no booking", async () => {
  const { relay, freeThePlace, desk, member } = await withRelay();
  relay.status = 0;
  await freeThePlace();
  await expect.poll(() => relay.tries).toBe(1);
  expect((await member.book(await desk.gymClass())).status).toBe("booked");
});

it("a token gets pushes only for the last person who signed in on that device", async () => {
  const { relay, freeThePlace, desk, pass } = await withRelay();
  relay.status = 503;
  await freeThePlace();
  await expect.poll(() => relay.tries).toBe(1);
  const next = await desk.member();
  await next.put("/me/device-token", { token: "phone-1", platform: "ios" });
  relay.status = 200;
  pass(MINUTE);
  await desk.grant(next);
  await expect
    .poll(() => relay.accepted.map(({ data }) => data.body.type))
    .toEqual(["recovery_decided"]);
});

it.each(["ios", "web"])(
  "without a relay, a token from %s is accepted and nothing is queued",
  async (platform) => {
    const { desk, db } = await openGym();
    const member = await desk.member();
    expect(
      await member.put("/me/device-token", { token: "phone-1", platform }),
    ).toEqual({ relayed: false });
    await desk.grant(member);
    expect(await member.post("/me/test-alert")).toEqual({ sent: false });
    expect((await dump(db)).pushJob).toEqual([]);
  },
);

it("a push that was waiting in a format 4 database is still waiting, with its notice's words", async () => {
  const place = sqlitePlace();
  const file = join(place.DATA_DIR, "gym.db");
  copyFileSync(join(__dirname, "fixtures/format-4.db"), file);
  const old = new Database(file);
  old.exec(`
    delete from "deviceToken";
    insert into "deviceToken" select 'phone', "memberId", id, 'token', 'ios', "createdAt" from "signIn" limit 1;
    insert into "pushJob" select 'job', id, 'phone', 2, at from notice order by seq limit 1`);
  old.close();
  const { db } = (await storeAt(place)).engine;
  const { id, type, title, body, at } = await db
    .selectFrom("notice")
    .selectAll()
    .orderBy("seq")
    .executeTakeFirstOrThrow();
  expect(await db.selectFrom("pushJob").selectAll().execute()).toMatchObject([
    {
      id: "job",
      noticeId: id,
      deviceTokenId: "phone",
      type,
      title,
      body,
      attempts: 2,
      dueAt: at,
    },
  ]);
});
