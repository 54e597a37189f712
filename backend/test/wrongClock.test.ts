import { describe, expect, it } from "vitest";
import { DAY, dump, openGym, storeAt } from "./support/gym";
import { watchClock } from "../src/service/hosting/clockWatch";
import { hostGym } from "./support/hosted";

/** A member with a make-up, a place on a waitlist, a request, alerts and a membership, which all end within a month. */
async function gymWithThingsThatEnd() {
  const gym = await hostGym();
  const { desk } = gym;
  const { gymClass } = await desk.fullClass();
  const member = await desk.member({ endDate: "2027-03-25" });
  await desk.grant(member);
  await member.queue(gymClass);
  await member.post("/recovery-requests", {
    fromDate: "2027-03-15",
    toDate: "2027-03-20",
  });
  await desk.post("/template", {
    classTypeId: gymClass.classTypeId,
    weekday: 3,
    time: "07:00",
    instructor: "Leo",
    room: "Studio 1",
  });
  await desk.patch("/settings", { weeksAhead: 1 });
  await gym.runOn("2027-03-01");
  const holdings = async () => {
    const { credits, membership, remaining } = await member.balance();
    return {
      credits,
      remaining,
      membership: membership.status,
      waiting: (await member.get("/me/bookings")).waitlistEntries,
      requests: (await member.get("/recovery-requests")).items.map(
        ({ id, status }) => [id, status],
      ),
    };
  };
  return { gym, member, holdings, db: (await storeAt(gym.place)).engine.db };
}

describe("a clock that was wrong, once corrected,", () => {
  it.each(["2028-03-01", "2026-03-01"])(
    "has changed no record after a start on %s",
    async (day) => {
      const { gym, db } = await gymWithThingsThatEnd();
      const records = async () => ({
        ...(await dump(db)),
        clockRecord: 0,
        backupRecord: 0,
      });
      const [before, backups] = [await records(), gym.backups()];
      await gym.runOn(day);
      expect(gym.server.output()).toContain("The clock has jumped");
      await gym.runOn("2027-03-01");
      expect(gym.server.output()).not.toContain("The clock has jumped");
      expect(await records()).toEqual(before);
      expect(gym.backups()).toEqual(expect.arrayContaining(backups));
    },
  );

  it.each([
    ["a month ahead", ["2027-03-31"]],
    ["a year ahead for a weekend", ["2028-03-01", "2028-03-03"]],
  ])("has destroyed nothing after being %s", async (_, days) => {
    const { gym, member, holdings } = await gymWithThingsThatEnd();
    await gym.restartAt("2027-03-01T09:03Z");
    const [before, alerts] = [await holdings(), await member.notices()];
    for (const day of days) await gym.runOn(day);
    await gym.runOn("2027-03-01");
    await gym.restartAt("2027-03-01T09:04Z");
    expect((await member.raw("GET", "/me")).status).toBe(200);
    expect(await holdings()).toEqual(before);
    expect(await member.notices()).toEqual(expect.arrayContaining(alerts));
  });
});

it("staff are shown a clock that is not believed", async () => {
  const gym = await hostGym();
  await gym.restartAt("2028-03-01T09:00Z");
  await gym.desk.signIn();
  await expect.poll(gym.status).toMatchObject({
    clockJump: { fromDate: "2027-03-01", toDate: "2028-03-01" },
  });
});

it("a server that was off for a month catches up by itself", async () => {
  const { gym, db } = await gymWithThingsThatEnd();
  const stored = async (table) =>
    (await db.selectFrom(table).select("status").execute()).map(
      ({ status }) => status,
    );
  await gym.runOn("2027-03-31");
  expect(await stored("makeupCredit")).toEqual(["expired"]);
  expect(await stored("request")).toContain("expired");
  expect(
    await db
      .selectFrom("week")
      .select("status")
      .where("startDate", "=", "2027-03-29")
      .execute(),
  ).toEqual([{ status: "published" }]);
  expect(gym.backups()).toContain("daily-2027-03-31.db");
  await gym.runOn("2027-04-08");
  expect(await stored("waitlistEntry")).toEqual(["expired"]);
});

it("a server that is switched off every night is never more than a week behind with what it deletes", async () => {
  const { store, pass } = await openGym();
  for (let night = 0; night < 30; night++) {
    const nowMs = pass(DAY);
    expect(nowMs - (await store.write(null, watchClock))).toBe(
      Math.min(night, 7) * DAY,
    );
  }
});
