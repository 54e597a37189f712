import { describe, expect, it } from "vitest";
import { PASSWORD } from "../../testkit/desk";
import { saveClockRecord } from "../src/repository/hosting";
import { DAY, dump, MINUTE, openGym, tally } from "./support/gym";
import { login, refreshing } from "./support/signingIn";

const YEAR = 365 * DAY;
const times = (count, call) => Promise.all(Array.from({ length: count }, call));

describe("one account in a loop", () => {
  it("meets a limit on sign-ins that drains, and keeps the device that it really uses", async () => {
    const { desk, nobody, db, pass } = await openGym();
    const member = await desk.member();
    const again = () => nobody.outcome(...login(member.email, PASSWORD));
    expect(tally(await times(105, again))).toEqual({
      200: 99,
      "429 TOO_MANY_ATTEMPTS": 6,
    });
    expect(await nobody.outcome(...login(desk.email, PASSWORD))).toBe("200");
    pass(5 * MINUTE);
    expect(tally(await times(30, again))).toEqual({ 200: 30 });
    const rows = (await dump(db)).signIn.filter((row) =>
      row.includes(member.id),
    );
    expect(rows).toHaveLength(120);
    expect((await member.raw("GET", "/me")).status).toBe(200);
  });

  it("meets a limit on replaying one refresh token, which stores little", async () => {
    const { desk, nobody, db } = await openGym();
    const replay = () => nobody.outcome(...refreshing(desk.refreshToken));
    expect(tally(await times(210, replay))).toEqual({
      200: 200,
      "429 TOO_MANY_ATTEMPTS": 10,
    });
    expect((await dump(db)).tokenPair).toHaveLength(21);
  });

  it("keeps no row for a spent token, and still knows one", async () => {
    const { desk, nobody, db } = await openGym();
    const first = desk.refreshToken;
    for (let turn = 0; turn < 20; turn++)
      Object.assign(desk, await nobody.ok(...refreshing(desk.refreshToken)));
    expect((await dump(db)).tokenPair).toHaveLength(2);
    expect(await nobody.outcome(...refreshing(first))).toBe("401 SIGNED_OUT");
    expect((await desk.raw("GET", "/me")).body.code).toBe("SIGNED_OUT");
  });
});

it("the first part of a refresh token ends its sign-in, and continues none", async () => {
  const { desk, nobody } = await openGym();
  const other = await desk.onAnotherDevice();
  const familyOf = ({ refreshToken }) => refreshToken.split(".")[0];
  expect(await nobody.outcome(...refreshing(familyOf(other)))).toBe(
    "401 SIGNED_OUT",
  );
  await nobody.post("/auth/logout", { refreshToken: familyOf(desk) });
  expect((await desk.raw("GET", "/me")).body.code).toBe("SIGNED_OUT");
});

describe("under a wrong clock", () => {
  it("a wait does not grow when the clock is put back", async () => {
    const { desk, nobody, pass } = await openGym();
    await times(5, () => nobody.outcome(...login(desk.email, "wrong")));
    pass(-20_000);
    const { body } = await nobody.raw(...login(desk.email, PASSWORD));
    expect(body.retryAfterSeconds).toBe(30);
    pass(-DAY);
    expect(await nobody.outcome(...login(desk.email, PASSWORD))).toBe("200");
  });

  it("no device is told that its sign-in has lapsed while the clock is in doubt", async () => {
    const { desk, nobody, store, pass } = await openGym();
    const member = await desk.member();
    pass(YEAR);
    await store.write(null, (tx) => saveClockRecord(tx, { doubtedAt: tx.now }));
    expect(await nobody.outcome(...refreshing(member.refreshToken))).toBe(
      "503 UNAVAILABLE",
    );
    pass(-YEAR);
    expect(await nobody.outcome(...refreshing(member.refreshToken))).toBe(
      "200",
    );
  });

  it("a sign-in that was used a year behind still stands", async () => {
    const { desk, nobody, pass } = await openGym();
    pass(-YEAR);
    const { refreshToken } = await nobody.ok(...refreshing(desk.refreshToken));
    pass(YEAR);
    expect(await nobody.outcome(...refreshing(refreshToken))).toBe("200");
  });

  it("an access token from a year ahead lasts 15 minutes, and its password is recent for ten", async () => {
    const { desk, pass, runJob } = await openGym();
    pass(YEAR);
    await desk.signIn();
    pass(-YEAR);
    await runJob();
    pass(10 * MINUTE);
    expect(await desk.outcome("POST", "/me/password/confirm")).toBe(
      "403 PASSWORD_NEEDED",
    );
    pass(5 * MINUTE);
    expect((await desk.raw("GET", "/me")).body.code).toBe("TOKEN_INVALID");
  });
});

describe("a sign-in on a new device", () => {
  it("alerts the member, and one on a known device does not", async () => {
    const { desk, nobody } = await openGym();
    const member = await desk.member();
    await member.signIn();
    expect(await member.noticeTypes()).toEqual([]);
    const tablet = { deviceName: "Tablet", deviceKey: "the tablet's own key" };
    for (let turn = 0; turn < 2; turn++)
      await nobody.ok(...login(member.email, PASSWORD, {}, tablet));
    expect(await member.notices()).toMatchObject([
      { type: "new_device", body: expect.stringContaining("Tablet") },
    ]);
  });

  it("knows a device that first gave its key with a refresh", async () => {
    const { desk, nobody } = await openGym();
    const deviceKey = "a key made after an update";
    const { refreshToken } = await nobody.ok(...login(desk.email, PASSWORD));
    await nobody.ok(...refreshing(refreshToken, { deviceKey }));
    await nobody.ok(...login(desk.email, PASSWORD, {}, { deviceKey }));
    expect(await desk.noticeTypes()).toEqual(["new_device"]);
  });
});
