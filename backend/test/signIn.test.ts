import { describe, expect, it } from "vitest";
import { PASSWORD } from "../../testkit/desk";
import { Person } from "../../testkit/person";
import { DAY, dump, HOUR, keyed, MINUTE, openGym, tally } from "./support/gym";
import { login, refreshing } from "./support/signingIn";

const changing = (newPassword, currentPassword) => [
  "PUT",
  "/me/password",
  { newPassword, currentPassword },
];
const me = async (person) => (await person.raw("GET", "/me")).status;

describe("signing in", () => {
  it("ignores case and stray spaces in the e-mail", async () => {
    const { desk, nobody } = await openGym();
    const member = await desk.member({ email: "Maya@Example.com " });
    expect(
      (await nobody.ok(...login("  MAYA@example.COM ", PASSWORD))).member,
    ).toMatchObject({ id: member.id, email: "maya@example.com" });
  });

  it("answers an unknown address as it does a wrong password", async () => {
    const { desk, nobody } = await openGym();
    const [known, unknown] = [
      await nobody.raw(...login(desk.email, "wrong")),
      await nobody.raw(...login("who@example.com", "wrong")),
    ];
    expect([
      known.status,
      known.body.code,
      unknown.status,
      unknown.text,
    ]).toEqual([401, "BAD_CREDENTIALS", 401, known.text]);
  });

  it("reveals deactivation and expiry only after the right password", async () => {
    const { desk, nobody, pass } = await openGym();
    const [gone, late] = [await desk.member(), await desk.newAccount()];
    await desk.post(`/members/${gone.id}/deactivate`);
    pass(14 * DAY);
    for (const { email } of [gone, late])
      expect(await nobody.outcome(...login(email, "wrong"))).toBe(
        "401 BAD_CREDENTIALS",
      );
    expect((await nobody.raw(...login(gone.email, PASSWORD))).body).toEqual({
      code: "ACCOUNT_INACTIVE",
      message: "Ask the gym for access",
    });
    expect(await nobody.outcome(...login(late.email, late.password))).toBe(
      "403 TEMPORARY_PASSWORD_EXPIRED",
    );
  });

  it("keeps no token, password or note in the database's clear or in the log", async () => {
    const { desk, db, log } = await openGym();
    const { member, temporaryPassword } = await desk.post(
      "/members",
      { fullName: "Maya", email: "maya@example.com" },
      keyed("new"),
    );
    const maya = await new Person(desk.base, {
      email: member.email,
      password: temporaryPassword,
    }).signIn();
    await maya.ok(...changing("seven-green-lanterns"), keyed("change"));
    await maya.raw("POST", "/recovery-requests", '{"note": "secret note", ');
    const stored = await dump(db);
    for (const secret of [
      temporaryPassword,
      "seven-green-lanterns",
      maya.accessToken,
      maya.refreshToken,
      "secret note",
    ]) {
      expect(JSON.stringify([stored, log])).not.toContain(secret);
    }
    expect(stored.storedAnswer.join()).not.toContain("argon2");
  });
});

describe("a temporary password", () => {
  it("works for 14 days, after which a device that is on it can only choose its own", async () => {
    const { desk, nobody, pass } = await openGym();
    const member = await desk.newAccount();
    expect(member.password).toMatch(
      /^([a-hjkmnp-z2-9]{4}-){3}[a-hjkmnp-z2-9]{4}$/,
    );
    pass(14 * DAY - MINUTE);
    await member.signIn();
    expect(await member.outcome("GET", "/weeks")).toBe("200");
    pass(DAY);
    Object.assign(member, await nobody.ok(...refreshing(member.refreshToken)));
    expect(await member.outcome("GET", "/weeks")).toBe(
      "403 PASSWORD_CHANGE_REQUIRED",
    );
    expect((await member.get("/me")).temporaryExpired).toBe(true);
    expect(await member.outcome(...changing(member.password))).toBe(
      "400 INVALID_INPUT",
    );
    await member.ok(...changing(PASSWORD));
    expect(await member.outcome("GET", "/weeks")).toBe("200");
  });
});

describe("choosing a password", () => {
  it.each([
    ["member", "nine char", "at least 10"],
    ["staff", "fourteen chars", "at least 15"],
    ["member", "x".repeat(257), "at most 256"],
    ["staff", "zzzzzzzzzzzzzzzzz", "over and over"],
    ["member", "contraseña123", "easy to guess"],
    ["staff", "everydayimrusselin", "leaked"],
    ["member", "Password123", "most common"],
    ["staff", "123456789012345", "easy to guess"],
    ["member", "1q2w3e4r5t6y7u8i", "easy to guess"],
    ["member", "ZoeMuller-2027", "your name"],
    ["member", "northside gym 1!", "gym's name"],
  ])(
    "refuses a %s's %s, with the reason, from them or from the desk",
    async (role, password, reason) => {
      const { desk } = await openGym();
      const person = await (
        await desk.newAccount({ role, fullName: "Zoë Müller" })
      ).signIn();
      expect(
        (await person.raw(...changing(password))).body.fields.newPassword,
      ).toContain(reason);
      const typed = await desk.raw("POST", "/members", {
        role,
        fullName: "Zoë Müller",
        email: "z@example.com",
        temporaryPassword: password,
      });
      expect(typed.body.fields.temporaryPassword).toContain(reason);
    },
  );

  it("has no composition rules, allows long ones, and compares in NFC", async () => {
    const { desk, nobody } = await openGym();
    const person = await (
      await desk.newAccount({ temporaryPassword: "only lower case" })
    ).signIn();
    const phrase = "café crème à volonté ".repeat(5);
    await person.ok(...changing(phrase.normalize("NFD")));
    expect(
      await nobody.outcome(...login(person.email, phrase.normalize("NFC"))),
    ).toBe("200");
    expect(
      await nobody.outcome(...login(person.email, phrase.slice(0, -1))),
    ).toBe("401 BAD_CREDENTIALS");
  });

  it("needs the current one, signs out other devices, and survives a lost reply", async () => {
    const { desk } = await openGym();
    const member = await desk.member();
    const other = await member.onAnotherDevice();
    expect(await member.outcome(...changing("seven-green-lanterns"))).toBe(
      "400 INVALID_INPUT",
    );
    expect(
      await member.outcome(...changing("seven-green-lanterns", "wrong")),
    ).toBe("403 WRONG_PASSWORD");
    expect(
      (await member.raw(...changing(PASSWORD, PASSWORD))).body.fields
        .newPassword,
    ).toContain("your current password");
    for (let send = 0; send < 2; send++)
      await member.ok(
        ...changing("seven-green-lanterns", PASSWORD),
        keyed("change"),
      );
    expect(await me(member)).toBe(200);
    expect((await other.raw("GET", "/me")).body).toEqual({
      code: "SIGNED_OUT",
      message: expect.stringContaining("changed on another device"),
    });
  });
});

describe("tokens", () => {
  it("give access for 15 minutes", async () => {
    const { desk, pass } = await openGym();
    pass(15 * MINUTE - 1);
    expect(await me(desk)).toBe(200);
    pass(1);
    expect(await me(desk)).toBe(401);
  });

  it("survive a refresh whose reply is lost, however often and however late", async () => {
    const { desk, nobody, pass } = await openGym();
    const member = await desk.member();
    await nobody.ok(...refreshing(member.refreshToken));
    pass(20 * DAY);
    await nobody.ok(...refreshing(member.refreshToken));
    const pair = await nobody.ok(...refreshing(member.refreshToken));
    expect(
      await me(
        Object.assign(
          member,
          await nobody.ok(...refreshing(pair.refreshToken)),
        ),
      ),
    ).toBe(200);
  });

  it("end that one sign-in on any other reuse", async () => {
    const { desk, nobody } = await openGym();
    const member = await desk.member();
    const [other, stolen] = [
      await member.onAnotherDevice(),
      member.refreshToken,
    ];
    for (let turn = 0; turn < 2; turn++)
      Object.assign(
        member,
        await nobody.ok(...refreshing(member.refreshToken)),
      );
    expect(await nobody.outcome(...refreshing(stolen))).toBe("401 SIGNED_OUT");
    expect([
      await me(member),
      await nobody.outcome(...refreshing(member.refreshToken)),
      await me(other),
    ]).toEqual([401, "401 SIGNED_OUT", 200]);
  });

  it.each([
    ["member", "web", 90 * DAY, 365 * DAY],
    ["staff", "ios", 14 * DAY, 30 * DAY],
    ["staff", "web", 12 * HOUR, 30 * DAY],
  ])(
    "lapse for %s on %s when idle, and at a fixed age",
    async (role, platform, idle, total) => {
      const { desk, nobody, pass } = await openGym();
      const device = { headers: { "x-app-platform": platform } };
      const person = await desk.member({ role });
      const [busy, resting] = [
        await person.onAnotherDevice(device),
        await person.onAnotherDevice(device),
      ];
      for (let age = idle - 1; age < total; age += idle - 1) {
        pass(idle - 1);
        Object.assign(busy, await nobody.ok(...refreshing(busy.refreshToken)));
        if (age > idle)
          expect(
            await nobody.outcome(...refreshing(resting.refreshToken)),
          ).toBe("401 SIGNED_OUT");
      }
      pass(idle - 1);
      expect(await nobody.outcome(...refreshing(busy.refreshToken))).toBe(
        "401 SIGNED_OUT",
      );
    },
  );

  it("end on all other devices at once, after a recent password", async () => {
    const { desk, pass } = await openGym();
    const other = await desk.onAnotherDevice();
    pass(10 * MINUTE);
    expect(await desk.outcome("DELETE", "/me/devices")).toBe(
      "403 PASSWORD_NEEDED",
    );
    await desk.post("/me/password/confirm", { password: PASSWORD });
    await desk.delete("/me/devices");
    expect([await me(desk), await me(other)]).toEqual([200, 401]);
  });

  it("end on sign-out, or from another of the member's devices", async () => {
    const { desk, nobody } = await openGym();
    const member = await desk.member();
    const [tablet, laptop] = [
      await member.onAnotherDevice({
        headers: { "x-app-platform": "android" },
      }),
      await member.onAnotherDevice(),
    ];
    await nobody.post("/auth/logout", { refreshToken: laptop.refreshToken });
    const { items } = await member.get("/me/devices");
    expect(tally(items.map(({ current }) => current))).toEqual({
      true: 1,
      false: 1,
    });
    await member.delete(
      `/me/devices/${items.find(({ platform }) => platform === "android").id}`,
    );
    expect([await me(member), await me(tablet), await me(laptop)]).toEqual([
      200, 401, 401,
    ]);
  });
});
