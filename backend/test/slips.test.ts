import { describe, expect, it } from "vitest";
import { PASSWORD } from "../../testkit/desk";
import { updateRow } from "../src/repository/rows";
import { hashPassword } from "../src/security/passwords";
import { DAY, openGym, tally } from "./support/gym";
import { login, refreshing } from "./support/signingIn";

const AS_PEOPLE_TYPE = {
  "a trailing space": (slip) => `${slip} `,
  "a capital": (slip) => slip.replace(/[a-z]/, (first) => first.toUpperCase()),
  "all capitals": (slip) => slip.toUpperCase(),
  "no hyphens": (slip) => slip.replaceAll("-", ""),
  "spaces for hyphens": (slip) => slip.replaceAll("-", " "),
  "a phone's dashes": (slip) => slip.replaceAll("-", "–"),
};

describe("a slip as people type it", () => {
  it("is accepted, also where version 1.0.0 issued it", async () => {
    const { desk, nobody, store } = await openGym();
    const [fresh, old] = [await desk.newAccount(), await desk.newAccount()];
    const passwordHash = await hashPassword(old.password);
    await store.write(null, (tx) =>
      updateRow(tx, "member", old.id, { passwordHash }),
    );
    for (const { email, password } of [fresh, old]) {
      for (const [how, typed] of Object.entries(AS_PEOPLE_TYPE))
        expect(
          await nobody.outcome(...login(email, typed(password))),
          how,
        ).toBe("200");
      expect(await nobody.outcome(...login(email, password.slice(1)))).toBe(
        "401 BAD_CREDENTIALS",
      );
    }
  });

  it("loosens nothing for a password of one's own that looks like one", async () => {
    const { desk, nobody } = await openGym();
    const member = await (await desk.newAccount()).signIn();
    const own = "x7kq-m2vd-9rtc-hw4e";
    await member.put("/me/password", { newPassword: own });
    for (const typed of [own.toUpperCase(), `${own} `])
      expect(await nobody.outcome(...login(member.email, typed))).toBe(
        "401 BAD_CREDENTIALS",
      );
  });

  it("cannot become one's own password in another spelling", async () => {
    const { desk } = await openGym();
    const member = await (await desk.newAccount()).signIn();
    const { body } = await member.raw("PUT", "/me/password", {
      newPassword: member.password.toUpperCase(),
    });
    expect(body.fields.newPassword).toContain("temporary password");
  });

  it("hands a typed password over exactly as it is accepted", async () => {
    const { desk, nobody } = await openGym();
    const { email, password } = await desk.newAccount({
      temporaryPassword: " Amber ladder puddle ",
    });
    expect(password).toBe("Amber ladder puddle");
    expect(await nobody.outcome(...login(email, password))).toBe("200");
  });
});

describe("a used slip", () => {
  it("signs in no other device while that sign-in stands, and says why", async () => {
    const { desk, nobody } = await openGym();
    const member = await (await desk.newAccount()).signIn();
    await member.get("/me");
    const second = login(member.email, member.password);
    const { status, body } = await nobody.raw(...second);
    expect([status, body.code]).toEqual([403, "TEMPORARY_PASSWORD_IN_USE"]);
    expect(body.message).toContain("another device");
    expect(await member.outcome("GET", "/me")).toBe("200");

    await nobody.post("/auth/logout", { refreshToken: member.refreshToken });
    expect(await nobody.outcome(...second)).toBe("200");
  });

  it("is claimed by a refresh too, and is free again once that sign-in has lapsed", async () => {
    const { desk, nobody, pass } = await openGym();
    const coach = await (await desk.newAccount({ role: "coach" })).signIn();
    await nobody.ok(...refreshing(coach.refreshToken));
    const second = login(coach.email, coach.password);
    expect(await nobody.outcome(...second)).toBe(
      "403 TEMPORARY_PASSWORD_IN_USE",
    );
    pass(DAY);
    expect(await nobody.outcome(...second)).toBe("200");
  });

  it("is not claimed by a sign-in whose reply was lost", async () => {
    const { desk, nobody } = await openGym();
    const member = await desk.newAccount();
    await nobody.ok(...login(member.email, member.password));
    await member.signIn();
    expect((await member.get("/me/devices")).items).toHaveLength(1);
  });

  it("goes to one of several devices that sign in at the same moment", async () => {
    const { desk } = await openGym();
    const member = await desk.newAccount();
    const devices = await Promise.all(
      [1, 2, 3].map(() => member.onAnotherDevice()),
    );
    const outcomes = await Promise.all(
      devices.map((device) => device.outcome("GET", "/me")),
    );
    expect(tally(outcomes)).toEqual({ 200: 1, "401 SIGNED_OUT": 2 });
  });

  it("still signs in the device that used it, which may have lost its tokens", async () => {
    const { desk } = await openGym();
    const member = await (await desk.newAccount()).signIn();
    await member.get("/me");
    await member.signIn();
    expect((await member.get("/me/devices")).items).toHaveLength(1);
  });

  it("stops mattering once its owner has chosen a password", async () => {
    const { desk, nobody } = await openGym();
    const member = await desk.member();
    expect(await nobody.outcome(...login(member.email, PASSWORD))).toBe("200");
  });
});

it("staff and coaches must choose a password first, and members may wait", async () => {
  const { desk } = await openGym();
  const steps = [];
  for (const role of ["member", "coach", "staff"]) {
    const person = await (await desk.newAccount({ role })).signIn();
    steps.push((await person.get("/me")).firstStep);
    const chosen = await person.put("/me/password", { newPassword: PASSWORD });
    expect(chosen.firstStep).toBeNull();
  }
  expect(steps).toEqual([null, "password", "password"]);
});
