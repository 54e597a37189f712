import { describe, expect, it } from "vitest";
import { runUpkeep } from "../src/service/gym/upkeep";
import { NEXT_MONDAY, openTimetable, wholeWeeks } from "./support/timetable";

async function openPublisher(settings) {
  const gym = await openTimetable();
  await gym.desk.patch("/settings", settings);
  const weeks = async () => (await gym.desk.get("/weeks")).items;
  return {
    ...gym,
    weeks,
    /** Runs the timed job at an instant, and returns the Mondays that are published then. */
    runAt: async (instant) => {
      gym.setClock(instant);
      await gym.runJob();
      return (await weeks()).map(({ startDate }) => startDate);
    },
    staffAlerts: async (type) =>
      (await gym.desk.notices()).filter((notice) => notice.type === type),
  };
}

describe("publishing by itself", () => {
  it("keeps its weeks ahead, once across two servers, and tells staff", async () => {
    const gym = await openPublisher({ weeksAhead: 2 });
    const member = await gym.regular();
    const second = await gym.start();
    await Promise.all([gym.runJob(), runUpkeep(second.store)]);
    expect(await gym.weeks()).toHaveLength(3);
    expect(await member.remaining()).toBe(7);
    expect(await member.notices()).toMatchObject([
      { body: "Your fixed slots have booked 3 more classes." },
    ]);
    expect(await gym.staffAlerts("weeks_published")).toMatchObject([
      { body: expect.stringContaining("enrolled: 1") },
    ]);
    expect(await gym.desk.get("/outlook")).toMatchObject({
      publishedUntil: "2027-03-21",
      missingWeek: null,
      nextPublishing: { localDate: NEXT_MONDAY, localTime: "08:00" },
    });
  });

  it.each([
    ["spring", "2027-03-22", "2027-03-29T06:00", "2027-04-07T16:00"],
    ["autumn", "2027-10-25", "2027-11-01T07:00", "2027-11-10T17:00"],
    ["year's end", "2027-12-20", "2027-12-27T07:00", "2028-01-05T17:00"],
  ])(
    "waits for 08:00 on the gym's own Monday, at the %s",
    async (_, weekBefore, eight, classStart) => {
      const gym = await openPublisher({
        weeksAhead: 1,
        timeZone: "Europe/Madrid",
      });
      await gym.runAt(`${weekBefore}T12:00Z`);
      const minuteBefore = new Date(Date.parse(`${eight}Z`) - 60_000);
      expect(await gym.runAt(minuteBefore.toISOString())).toHaveLength(2);
      expect(await gym.runAt(`${eight}Z`)).toHaveLength(3);
      expect(await gym.classesOf((await gym.weeks()).at(-1))).toMatchObject([
        { localTime: "18:00", startsAt: `${classStart}:00.000Z` },
      ]);
    },
  );

  it("catches up after downtime by day, without the weeks and days that have gone", async () => {
    const gym = await openPublisher({ weeksAhead: 1 });
    await gym.weekly({ weekday: 6 });
    const member = await gym.regular();
    expect(await gym.runAt("2027-04-01T23:00Z")).toEqual([]);
    expect(await gym.runAt("2027-04-02T10:00Z")).toEqual([
      "2027-03-29",
      "2027-04-05",
    ]);
    expect(await gym.classesOf((await gym.weeks())[0])).toMatchObject([
      { localDate: "2027-04-03" },
    ]);
    expect(await member.notices()).toMatchObject([
      { body: expect.stringMatching(/31 Mar.*published after that day/) },
    ]);
    expect(await gym.staffAlerts("weeks_published")).toMatchObject([
      { body: expect.stringContaining("With no class: 0") },
    ]);
  });

  it("leaves the weeks before a gym's first to staff, and charges nobody for them", async () => {
    const gym = await openPublisher({ weeksAhead: 2 });
    const member = await gym.regular();
    await gym.published(NEXT_MONDAY);
    expect(await gym.runAt("2027-03-02T10:00Z")).toEqual([
      NEXT_MONDAY,
      "2027-03-15",
    ]);
    expect(await member.remaining()).toBe(8);
    expect((await gym.desk.get("/outlook")).missingWeek).toBe("2027-03-01");
  });

  it("warns a regular who runs low of the balance that all its bookings leave", async () => {
    const gym = await openPublisher({ weeksAhead: 1 });
    const member = await gym.regular({ sessions: 3 });
    await gym.runJob();
    expect(await member.notices()).toMatchObject([
      { type: "sessions_low", body: "You have 1 session left." },
      { type: "fixed_slots_booked" },
    ]);
  });

  it("publishes a closed week too, whose classes appear if it is reopened", async () => {
    const gym = await openPublisher({ weeksAhead: 1 });
    const member = await gym.regular();
    const closed = { ...wholeWeeks(NEXT_MONDAY), reason: "Holidays" };
    const { id } = await gym.desk.post("/closures", closed);
    expect(await gym.runAt("2027-03-01T10:00Z")).toContain(NEXT_MONDAY);
    expect(await member.remaining()).toBe(9);
    await gym.desk.delete(`/closures/${id}`);
    expect(await member.remaining()).toBe(8);
  });

  it("publishes an edited draft as it stands, but not an empty one", async () => {
    const gym = await openPublisher({ weeksAhead: 2 });
    const draft = await gym.build();
    const [gymClass] = await gym.classesOf(draft);
    await gym.desk.patch(`/sessions/${gymClass.id}`, { room: "Hall" });
    await gym.weekly({ weekday: 5 });
    await gym.desk.week("2027-03-15");
    expect(await gym.runAt("2027-03-01T10:00Z")).toEqual([
      "2027-03-01",
      NEXT_MONDAY,
    ]);
    expect(await gym.classesOf(draft)).toMatchObject([{ room: "Hall" }]);
  });
});

describe("with that off", () => {
  it("nothing is published, and staff are alerted once, from Thursday, that next week is missing", async () => {
    const gym = await openPublisher({});
    await gym.published("2027-03-01");
    await gym.build();
    expect((await gym.desk.get("/outlook")).missingWeek).toBe(NEXT_MONDAY);
    await gym.runAt("2027-03-03T12:00Z");
    expect(await gym.staffAlerts("week_missing")).toEqual([]);
    await gym.runAt("2027-03-04T12:00Z");
    expect(await gym.runAt("2027-03-05T12:00Z")).toEqual(["2027-03-01"]);
    expect(await gym.staffAlerts("week_missing")).toMatchObject([
      { body: "Members cannot book 8 – 14 March yet." },
    ]);
  });

  it("a week that is wholly closed is not missing", async () => {
    const gym = await openPublisher({});
    await gym.published("2027-03-01");
    const closed = { ...wholeWeeks(NEXT_MONDAY), reason: "Holidays" };
    await gym.desk.post("/closures", closed);
    await gym.runAt("2027-03-05T12:00Z");
    expect(await gym.staffAlerts("week_missing")).toEqual([]);
    expect((await gym.desk.get("/outlook")).missingWeek).toBeNull();
  });
});
