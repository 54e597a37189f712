import { describe, expect, it } from "vitest";
import { PASSWORD } from "../../testkit/desk";
import { Person } from "../../testkit/person";
import { CROWD_PASSWORD, openGym, tally } from "./support/gym";
import { login } from "./support/signingIn";

/** A network, as a proxy on this machine would report it. */
const via = (address) => ({ headers: { "x-forwarded-for": address } });

async function guess(who, email, times, options) {
  for (let n = 0; n < times; n++)
    expect(await who.outcome(...login(email, "wrong", options))).toBe(
      "401 BAD_CREDENTIALS",
    );
}

describe("guessing", () => {
  it("meets waits that grow, say how long, and hold across a restart", async () => {
    const { desk, nobody, pass, start, stop } = await openGym();
    await guess(nobody, desk.email, 5);
    const { status, headers, body } = await nobody.raw(
      ...login(desk.email, PASSWORD),
    );
    expect([status, headers["retry-after"], body.code, body.message]).toEqual([
      429,
      "30",
      "TOO_MANY_ATTEMPTS",
      expect.stringContaining("30 seconds"),
    ]);
    pass(30_000);
    await guess(nobody, desk.email, 1);
    await stop();
    const later = new Person((await start()).url);
    expect(
      (await later.raw(...login(desk.email, PASSWORD))).body.retryAfterSeconds,
    ).toBe(60);
    pass(60_000);
    expect(await later.outcome(...login(desk.email, PASSWORD))).toBe("200");
    await guess(later, desk.email, 5);
  });

  it.each(["owner@example.com", "unknown@example.com"])(
    "gains nothing from sending all at once to two servers, for %s",
    async (email) => {
      const { nobody, start } = await openGym();
      const servers = [nobody, new Person((await start()).url)];
      const outcomes = await Promise.all(
        Array.from({ length: 30 }, (_, n) =>
          servers[n % 2].outcome(...login(email, `wrong ${n}`)),
        ),
      );
      expect(tally(outcomes)).toEqual({
        "401 BAD_CREDENTIALS": 5,
        "429 TOO_MANY_ATTEMPTS": 25,
      });
    },
  );

  it("locks the member out of no other network", async () => {
    const { desk, nobody } = await openGym({ TRUST_PROXY: "true" });
    await guess(nobody, desk.email, 5);
    expect(
      await nobody.outcome(...login(desk.email, PASSWORD, via("203.0.113.7"))),
    ).toBe("200");
  });

  it("gets 50 tries at one account with forged addresses, then about one a minute, and stops no device of the member's", async () => {
    const { desk, nobody, pass } = await openGym({ TRUST_PROXY: "true" });
    const member = await desk.member();
    const forge = (from, count) =>
      Promise.all(
        Array.from({ length: count }, (_, n) =>
          nobody.outcome(
            ...login(member.email, "wrong", via(`198.51.100.${from + n}`)),
          ),
        ),
      );
    expect(tally(await forge(0, 60))).toEqual({
      "401 BAD_CREDENTIALS": 50,
      "429 TOO_MANY_ATTEMPTS": 10,
    });
    pass(120_000);
    expect(tally(await forge(60, 10))["401 BAD_CREDENTIALS"]).toBe(2);
    const withKey = (deviceKey) =>
      nobody.outcome(...login(member.email, PASSWORD, {}, { deviceKey }));
    expect(await withKey(desk.deviceKey)).toBe("429 TOO_MANY_ATTEMPTS");
    expect(await withKey(member.deviceKey)).toBe("200");
    expect(
      await nobody.outcome("POST", "/auth/refresh", {
        refreshToken: member.refreshToken,
      }),
    ).toBe("200");
    expect(
      await member.outcome("PUT", "/me/password", {
        currentPassword: PASSWORD,
        newPassword: "seven-green-lanterns",
      }),
    ).toBe("200");
  });

  it("cannot dodge the wait with a forwarded address, unless a proxy is trusted", async () => {
    const { desk, nobody } = await openGym();
    await guess(nobody, desk.email, 5, via("198.51.100.1"));
    expect(
      await nobody.outcome(...login(desk.email, "wrong", via("198.51.100.2"))),
    ).toBe("429 TOO_MANY_ATTEMPTS");
  });

  it("behind a proxy, counts the address that the proxy saw, and an IPv6 /64 as one", async () => {
    const { desk, nobody } = await openGym({ TRUST_PROXY: "true" });
    await guess(nobody, desk.email, 5, via("2001:db8::1"));
    expect(
      await nobody.outcome(
        ...login(desk.email, "wrong", via("203.0.113.9, 2001:db8::2")),
      ),
    ).toBe("429 TOO_MANY_ATTEMPTS");
  });

  it("is slowed across many accounts from one network, by a short wait that drains and spares a known device", async () => {
    const { desk, nobody, pass } = await openGym();
    const outcomes = await Promise.all(
      Array.from({ length: 210 }, (_, n) =>
        nobody.outcome(...login(`n${n}@example.com`, "wrong")),
      ),
    );
    expect(tally(outcomes)).toEqual({
      "401 BAD_CREDENTIALS": 200,
      "429 TOO_MANY_ATTEMPTS": 10,
    });
    for (let n = 0; n < 8; n++) {
      const { body } = await nobody.raw(...login(desk.email, PASSWORD));
      expect(body.retryAfterSeconds).toBe(15);
      await desk.signIn();
      pass(15_000);
      await guess(nobody, `late${n}@example.com`, 1);
    }
    pass(60_000);
    await guess(nobody, "typo@example.com", 4);
  });

  it("is slowed at the current password of a signed-in device", async () => {
    const { desk } = await openGym();
    const outcomes = [];
    for (let n = 0; n < 6; n++)
      outcomes.push(
        await desk.outcome("PUT", "/me/password", {
          currentPassword: "wrong",
          newPassword: PASSWORD,
        }),
      );
    expect(tally(outcomes)).toEqual({
      "403 WRONG_PASSWORD": 5,
      "429 TOO_MANY_ATTEMPTS": 1,
    });
  });

  it("is forgiven by a reset at the desk", async () => {
    const { desk, nobody } = await openGym();
    const member = await desk.member();
    await guess(nobody, member.email, 5);
    const { temporaryPassword } = await desk.post(
      `/members/${member.id}/reset-password`,
    );
    expect(
      await nobody.outcome(...login(member.email, temporaryPassword)),
    ).toBe("200");
  });

  it("lets in all of 200 members who sign in together from one address", async () => {
    const { nobody, crowd } = await openGym();
    const outcomes = await Promise.all(
      (await crowd(200)).map(({ email }) =>
        nobody.outcome(...login(email, CROWD_PASSWORD)),
      ),
    );
    expect(tally(outcomes)).toEqual({ 200: 200 });
  });
});
