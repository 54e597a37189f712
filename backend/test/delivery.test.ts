import { describe, expect, it } from "vitest";
import { DAY, dump, openGym, tally } from "./support/gym";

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
        keyHash: null,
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
