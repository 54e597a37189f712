import { URI } from "otpauth";
import { describe, expect, it } from "vitest";
import { PASSWORD } from "../../testkit/desk";
import { dump, keyed, MINUTE, openGym, tally } from "./support/gym";
import { addSecondFactor, login } from "./support/signingIn";

const STEP = 30_000;

async function gymWithFactor(details) {
  const gym = await openGym();
  const member = await gym.desk.member(details);
  const factor = await addSecondFactor(member, gym.pass(0));
  const withCode = (code, more) =>
    gym.nobody.outcome(...login(member.email, PASSWORD, {}, { code, ...more }));
  return { ...gym, ...factor, member, withCode };
}

describe("setting it up", () => {
  it("needs the password, and counts for nothing until a code is proved", async () => {
    const { desk, nobody } = await openGym();
    expect(
      await desk.outcome("POST", "/me/second-factor", { password: "wrong" }),
    ).toBe("403 WRONG_PASSWORD");
    const { uri } = await desk.post("/me/second-factor", {
      password: PASSWORD,
    });
    expect(uri).toMatch(/^otpauth:\/\/totp\/Northside%20Gym:owner%40example/);
    expect(
      await desk.outcome("PUT", "/me/second-factor", { code: "12345" }),
    ).toBe("400 INVALID_INPUT");
    expect(await nobody.outcome(...login(desk.email, PASSWORD))).toBe("200");
  });

  it("cannot replace one that is on", async () => {
    const { member } = await gymWithFactor();
    expect(
      await member.outcome("POST", "/me/second-factor", { password: PASSWORD }),
    ).toBe("409 SECOND_FACTOR_ON");
  });

  it("survives lost replies, and stores no recovery code", async () => {
    const { desk, nobody, db, pass } = await openGym();
    const begin = () =>
      desk.post("/me/second-factor", { password: PASSWORD }, keyed("begin"));
    const { uri } = await begin();
    expect(await begin()).toEqual({ uri });
    const code = URI.parse(uri).generate({ timestamp: pass(0) });
    const finish = () => desk.put("/me/second-factor", { code }, keyed("end"));
    const [lost, seen] = [await finish(), await finish()];
    const withCode = ({ recoveryCodes: [code] }) =>
      nobody.outcome(...login(desk.email, PASSWORD, {}, { code }));
    expect(JSON.stringify(await dump(db))).not.toContain(seen.recoveryCodes[0]);
    expect([await withCode(lost), await withCode(seen)]).toEqual([
      "401 SECOND_FACTOR_REQUIRED",
      "200",
    ]);
  });
});

describe("signing in with it", () => {
  it("asks for a code only after the right password", async () => {
    const { nobody, member, withCode, codeAt, pass } = await gymWithFactor();
    const code = codeAt(pass(STEP));
    expect(
      await nobody.outcome(...login(member.email, "wrong", {}, { code })),
    ).toBe("401 BAD_CREDENTIALS");
    expect(await withCode(undefined)).toBe("401 SECOND_FACTOR_REQUIRED");
    expect(await withCode(`${code.slice(0, 3)} ${code.slice(3)}`)).toBe("200");
  });

  it("takes a code once, also when sent twice at once, and no old one", async () => {
    const { withCode, codeAt, pass } = await gymWithFactor();
    expect(await withCode(codeAt(pass(0)))).toBe("401 SECOND_FACTOR_REQUIRED");
    const now = pass(10 * STEP);
    expect(await withCode(codeAt(now - 2 * STEP))).toBe(
      "401 SECOND_FACTOR_REQUIRED",
    );
    const code = codeAt(now - STEP);
    expect(tally(await Promise.all([withCode(code), withCode(code)]))).toEqual({
      200: 1,
      "401 SECOND_FACTOR_REQUIRED": 1,
    });
  });

  it("takes each recovery code once, however it is typed", async () => {
    const { member, withCode, recoveryCodes } = await gymWithFactor();
    const typed = recoveryCodes[3].toUpperCase().replaceAll("-", "");
    expect([await withCode(typed), await withCode(typed)]).toEqual([
      "200",
      "401 SECOND_FACTOR_REQUIRED",
    ]);
    expect((await member.get("/me")).recoveryCodesLeft).toBe(9);
    await member.post("/me/second-factor/recovery-codes", {
      password: PASSWORD,
    });
    expect(await withCode(recoveryCodes[0])).toBe("401 SECOND_FACTOR_REQUIRED");
  });

  it("slows guesses at the code, but not for the owner's own device or a recovery code", async () => {
    const { member, withCode, codeAt, recoveryCodes, pass } =
      await gymWithFactor();
    const code = codeAt(pass(MINUTE));
    const outcomes = [];
    for (let n = 0; n < 7; n++) {
      outcomes.push(await withCode(`wrong${n}`));
      // The right password with no code must not clear the count.
      await withCode(undefined);
    }
    expect(tally(outcomes)).toEqual({
      "401 SECOND_FACTOR_REQUIRED": 5,
      "429 TOO_MANY_ATTEMPTS": 2,
    });
    expect(await withCode(code)).toBe("429 TOO_MANY_ATTEMPTS");
    expect(await withCode(code, { deviceKey: member.deviceKey })).toBe("200");
    expect(await withCode(recoveryCodes[0])).toBe("200");
  });
});

describe("ending it", () => {
  it("is done by its owner with their password", async () => {
    const { member, withCode } = await gymWithFactor();
    const off = (password) =>
      member.outcome("POST", "/me/second-factor/off", { password });
    expect([await off("wrong"), await off(PASSWORD)]).toEqual([
      "403 WRONG_PASSWORD",
      "200",
    ]);
    expect(await withCode(undefined)).toBe("200");
  });

  it("cannot be done by resetting oneself at an unattended desk", async () => {
    const { member, pass } = await gymWithFactor({ role: "staff" });
    pass(10 * MINUTE);
    expect(
      await member.outcome("POST", `/members/${member.id}/reset-password`),
    ).toBe("403 PASSWORD_NEEDED");
  });

  it("comes with a reset at the desk, which says so first", async () => {
    const { desk, nobody, member } = await gymWithFactor();
    const reset = `/members/${member.id}/reset-password`;
    expect(await desk.post(`${reset}/preview`)).toEqual({
      devices: 1,
      secondFactor: true,
    });
    const { temporaryPassword } = await desk.post(reset);
    expect(
      await nobody.outcome(...login(member.email, temporaryPassword)),
    ).toBe("200");
  });
});

it("the gym can require it of staff, who can then only set it up", async () => {
  const { desk, pass } = await openGym();
  const [member, coach] = [
    await desk.member(),
    await desk.member({ role: "coach" }),
  ];
  await desk.patch("/settings", { staffNeedSecondFactor: true });
  expect(await desk.outcome("GET", "/members")).toBe(
    "403 SECOND_FACTOR_SETUP_REQUIRED",
  );
  expect((await desk.get("/me")).firstStep).toBe("second_factor");
  for (const other of [member, coach])
    expect(await other.outcome("GET", "/weeks")).toBe("200");

  await addSecondFactor(desk, pass(0));
  expect(await desk.outcome("GET", "/members")).toBe("200");
  expect(
    await desk.outcome("POST", "/me/second-factor/off", { password: PASSWORD }),
  ).toBe("409 SECOND_FACTOR_MANDATORY");
});
