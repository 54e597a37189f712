import { randomUUID } from "node:crypto";
import { expect, it } from "vitest";
import { Person } from "../../testkit/person";
import { dump, keyed, serveProcess, storeAt, tally } from "./support/gym";
import { hostGym } from "./support/hosted";

const change = (person, n) =>
  person.raw(
    "PATCH",
    "/me",
    { reminderMinutes: 15 + (n % 2) * 15 },
    keyed(randomUUID()),
  );

const burst = (person, count, from) =>
  Promise.all(
    Array.from({ length: count }, (_, n) => change(person, from + n)),
  );

it("an account that writes in a loop is refused on all its devices, holds up nobody else, and recovers", async () => {
  const { desk } = await hostGym();
  const [looper, bystander] = await desk.members(2);
  const second = await looper.onAnotherDevice();
  const replies = [];
  while (replies.length < 1000)
    replies.push(...(await burst(looper, 50, replies.length)));

  expect(tally(replies.slice(0, 550).map(({ status }) => status))).toEqual({
    200: 550,
  });
  expect(replies.filter(({ status }) => status === 200).length).toBeLessThan(
    700,
  );
  expect(
    (await burst(second, 20, 0)).find(({ status }) => status !== 200),
  ).toMatchObject({
    status: 429,
    headers: { "retry-after": "1" },
    body: {
      code: "TOO_MANY_ATTEMPTS",
      message: expect.stringContaining("too many changes"),
    },
  });
  expect([
    (await change(bystander, 0)).status,
    await looper.outcome("GET", "/me"),
  ]).toEqual([200, "200"]);
  await expect.poll(async () => (await change(looper, 0)).status).toBe(200);
});

it("a loop on a stolen token does not stop the owner from changing their password", async () => {
  const owner = await (await hostGym()).desk.member();
  const thief = await owner.onAnotherDevice();
  const loopUntil = async (status) => {
    while (
      !(await burst(thief, 20, 0)).some((reply) => reply.status === status)
    );
  };
  await loopUntil(429);
  const shutOut = loopUntil(401);
  await owner.put("/me/password", {
    currentPassword: owner.password,
    newPassword: "copper-lantern-meadow",
  });
  await shutOut;
});

it("the desk can make thousands of changes without a pause", async () => {
  const { desk } = await hostGym();
  for (let made = 0; made < 3000; made += 50)
    expect(
      tally((await burst(desk, 50, made)).map(({ status }) => status)),
    ).toEqual({ 200: 50 });
});

it("a body nested 30,000 deep is refused, with or without a key", async () => {
  const { desk } = await hostGym();
  const body = `{"extra":${"[".repeat(30_000)}${"]".repeat(30_000)}}`;
  for (const path of ["/members", `/members/${desk.id}/reactivate`])
    for (const options of [{}, keyed("deep")])
      expect(await desk.outcome("POST", path, body, options)).toBe(
        "400 INVALID_INPUT",
      );
});

it("a crash report's key is honoured, and leaves no time behind", async () => {
  const { server, place } = await hostGym();
  const { db } = (await storeAt(place)).engine;
  const before = await dump(db);
  for (let n = 0; n < 2; n++)
    await new Person(server.url).post(
      "/diagnostics",
      { message: "It broke" },
      keyed("crash-1"),
    );
  const after = await dump(db);
  expect(after.storedAnswer).toEqual(before.storedAnswer);
  expect(after.crashReport).toEqual([
    expect.not.stringMatching(/\d\d:\d\d|crash-1/),
  ]);
});

it("the demo's clock refuses a call that came through a proxy", async () => {
  const { url } = await serveProcess({ TRUST_PROXY: "true" }, [
    "demo",
    "--empty",
  ]);
  const nobody = new Person(url);
  for (const headers of [
    { "x-forwarded-for": "127.0.0.1" },
    { "x-real-ip": "203.0.113.9" },
    { forwarded: "for=203.0.113.9" },
  ])
    expect(
      await nobody.outcome(
        "PUT",
        "/demo/clock",
        { now: "2131-05-05T10:00:00Z" },
        { headers },
      ),
    ).toBe("403 NOT_ALLOWED");
  expect((await nobody.get("/gym")).today).not.toBe("2131-05-05");
});
