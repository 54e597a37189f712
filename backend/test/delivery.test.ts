import { once } from "node:events";
import { createServer } from "node:http";
import { json } from "node:stream/consumers";
import { setTimeout as sleep } from "node:timers/promises";
import { describe, expect, it, onTestFinished } from "vitest";
import { DAY, dump, MINUTE, openGym, tally } from "./support/gym";

/** Stands in for gorush, on loopback. It answers with `relay.status`, or hangs while that is 0. */
async function mockRelay() {
  const relay = { status: 200, tries: 0, accepted: [] };
  const server = createServer(async (request, response) => {
    const { notifications } = await json(request);
    relay.tries += 1;
    if (relay.status === 200) relay.accepted.push(...notifications);
    if (relay.status)
      response
        .writeHead(relay.status)
        .end('{"counts":1,"logs":[],"success":"ok"}');
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => server.close());
  return Object.assign(relay, {
    url: `http://127.0.0.1:${server.address().port}/api/push`,
    hangUp: () => server.closeAllConnections(),
  });
}

async function withRelay(platform = "ios") {
  const relay = await mockRelay();
  const gym = await openGym({ PUSH_RELAY_URL: relay.url });
  const [full, member] = [await gym.desk.fullClass(), await gym.desk.member()];
  await member.put("/me/device-token", { token: "phone-1", platform });
  await member.queue(full.gymClass);
  return { ...gym, ...full, relay, member };
}

describe("the push relay", () => {
  const words = {
    title: "You got a place",
    message: "You are now booked in Spin, Wed 3 Mar, 18:00.",
  };

  it("gets an iOS notice in gorush's format, with the data where expo-notifications reads it", async () => {
    const { relay, freeThePlace, gymClass } = await withRelay("ios");
    await freeThePlace();
    await expect
      .poll(() => relay.accepted)
      .toMatchObject([
        {
          platform: 1,
          tokens: ["phone-1"],
          ...words,
          data: { body: { type: "waitlist_promoted", sessionId: gymClass.id } },
        },
      ]);
  });

  it("gets an Android notice as data only", async () => {
    const { relay, freeThePlace, gymClass } = await withRelay("android");
    await freeThePlace();
    await expect
      .poll(() => relay.accepted)
      .toMatchObject([{ platform: 2, data: words }]);
    expect([
      relay.accepted[0].title,
      JSON.parse(relay.accepted[0].data.body).sessionId,
    ]).toEqual([undefined, gymClass.id]);
  });

  it("is tried again after growing waits, across a restart, and by only one of two servers", async () => {
    const { relay, freeThePlace, pass, stop, start } = await withRelay();
    relay.status = 503;
    await freeThePlace();
    await expect.poll(() => relay.tries).toBe(1);
    pass(15_000);
    await expect.poll(() => relay.tries).toBe(2);
    await stop();
    await Promise.all([start(), start()]);
    relay.status = 200;
    pass(15_000);
    await sleep(1500);
    expect(relay.tries).toBe(2);
    pass(15_000);
    await expect.poll(() => relay.tries).toBe(3);
    await sleep(1500);
    expect([relay.tries, relay.accepted.length]).toEqual([3, 1]);
  });

  it("holds up no booking while it hangs", async () => {
    const { relay, freeThePlace, desk, member } = await withRelay();
    relay.status = 0;
    await freeThePlace();
    await expect.poll(() => relay.tries).toBe(1);
    expect((await member.book(await desk.gymClass())).status).toBe("booked");
    relay.hangUp();
  });

  it("sends to a token only for the last person who signed in on that device", async () => {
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
      .poll(() => relay.accepted.map(({ title }) => title))
      .toEqual(["Recovery session approved"]);
  });

  it("is off by default", async () => {
    const { desk, db } = await openGym();
    const member = await desk.member();
    expect(
      await member.put("/me/device-token", {
        token: "phone-1",
        platform: "ios",
      }),
    ).toEqual({ relayed: false });
    await desk.grant(member);
    expect((await dump(db)).pushJob).toEqual([]);
  });
});

it("a notice made on one server reaches a stream held by another", async () => {
  const { desk, start } = await openGym();
  const member = await desk.member();
  member.base = (await start()).url;
  const stream = await member.stream();
  await desk.grant(member);
  await expect.poll(() => stream.topics).toContain("notices");
});

describe("crash reports", () => {
  it("are stored with no one's name, token, id or address, and only for 30 days", async () => {
    const { desk, db, pass, runJob } = await openGym();
    await desk.post("/diagnostics", {
      message: `${desk.email} failed on ${desk.id}`,
      stack: `Bearer ${desk.accessToken} at 203.0.113.4`,
      platform: "ios",
    });
    expect(await db.selectFrom("crashReport").selectAll().execute()).toEqual([
      {
        seq: 1,
        message: "[e-mail] failed on [id]",
        stack: "[token] at [address]",
        platform: "ios",
        appVersion: null,
        day: "2027-03-01",
      },
    ]);
    pass(31 * DAY);
    await runJob();
    expect((await dump(db)).crashReport).toEqual([]);
  });

  it("are capped in size and rate", async () => {
    const { nobody } = await openGym();
    expect(
      await nobody.outcome("POST", "/diagnostics", {
        message: "x".repeat(1001),
      }),
    ).toBe("400 INVALID_INPUT");
    const outcomes = await Promise.all(
      Array.from({ length: 25 }, () =>
        nobody.outcome("POST", "/diagnostics", { message: "Oops" }),
      ),
    );
    expect(tally(outcomes)).toEqual({ 200: 19, "429 TOO_MANY_ATTEMPTS": 6 });
  });
});

it("serves the web app with a strict policy, and caches only files with a hash in their name", async () => {
  const { nobody } = await openGym();
  const { headers, text } = await nobody.raw("GET", "/app/class/anything");
  expect(headers["cache-control"]).toBe("no-cache");
  expect(headers["content-security-policy"]).toMatch(
    /default-src 'none';script-src 'self';.*connect-src 'self'.*frame-ancestors 'none'/,
  );
  const script = await nobody.raw(
    "GET",
    /<script src="([^"]+)"/.exec(text)[1],
    undefined,
    { headers: { "accept-encoding": "gzip" } },
  );
  expect(script.headers).toMatchObject({
    "content-encoding": "gzip",
    "cache-control": expect.stringContaining("immutable"),
  });
  expect((await nobody.raw("GET", "/app/sw.js")).headers["cache-control"]).toBe(
    "no-cache",
  );
  expect(
    (await nobody.raw("GET", `/app/gone-${"0".repeat(32)}.js`)).headers[
      "cache-control"
    ],
  ).toBe("no-store");
  expect((await nobody.raw("GET", "/")).headers.location).toBe("/app/");
});
