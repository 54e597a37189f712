import { describe, expect, it } from "vitest";
import { dump, HOUR, openGym } from "./support/gym";
import { showing } from "./support/timetable";

async function openClass() {
  const gym = await openGym();
  const [gymClass, member] = [
    await gym.desk.gymClass(),
    await gym.desk.member(),
  ];
  await member.book(gymClass);
  return { ...gym, gymClass, member, path: `/sessions/${gymClass.id}` };
}

describe("a change to a class", () => {
  it("keeps the notes of earlier ones that still hold, in each reader's language", async () => {
    const { desk, gymClass, member, path } = await openClass();
    await desk.patch(path, { localTime: "19:00" });
    await desk.patch(path, { room: "Hall" });
    await desk.patch(path, { localTime: "20:00" });
    expect(await desk.sees(gymClass)).toMatchObject({
      changeNote: "Now in Hall. Moved to Wed 3 Mar, 20:00.",
      sequence: 3,
    });
    await member.patch("/me", { language: "es" });
    const week = await member.get(`/weeks/${gymClass.weekId}/sessions`);
    for (const seen of [week.items[0], await member.sees(gymClass)])
      expect(seen.changeNote).toMatch(/^Ahora en Hall\./);
  });

  it("is refused if its field, or who is in the class, is no longer what staff were shown", async () => {
    const { desk, gymClass, path, db } = await openClass();
    const change = { room: "Hall" };
    const facts = await desk.patch(`${path}/preview`, change);
    expect(facts).toMatchObject({
      before: { room: "Studio 1" },
      alert: { booked: 1, waiting: 0, says: ["Now in Hall."] },
    });
    await desk.patch(path, { room: "Annex" });
    const before = await dump(db);
    expect(await desk.outcome("PATCH", path, change, showing(facts))).toBe(
      "409 FACTS_CHANGED",
    );
    expect(await dump(db)).toEqual(before);

    const audience = await desk.post(`${path}/cancel/preview`);
    await (await desk.member()).book(gymClass);
    expect(
      await desk.outcome("POST", `${path}/cancel`, {}, showing(audience)),
    ).toBe("409 FACTS_CHANGED");
  });

  it("that cancels it gives the reason in the app, but not in what a lock screen shows", async () => {
    const { desk, member, path } = await openClass();
    const cancelled = await desk.post(`${path}/cancel`, {
      changeNote: "Leo is unwell",
    });
    expect(cancelled.sequence).toBe(1);
    expect(await member.notices()).toMatchObject([
      {
        body: "Spin, Wed 3 Mar, 18:00. Your session is back.",
        detail: "Leo is unwell",
      },
    ]);
  });
});

describe("a class in the past", () => {
  it("cannot be added to a published week, and can be removed unless someone was in it", async () => {
    const { desk, gymClass, path, pass } = await openClass();
    const { classTypeId, weekId } = gymClass;
    const { status, body } = await desk.call(
      "POST",
      `/weeks/${weekId}/sessions`,
      { classTypeId, localDate: "2027-03-01", localTime: "07:00" },
    );
    expect([status, body.fields]).toEqual([
      400,
      { localTime: "That time has already passed" },
    ]);
    const empty = await desk.gymClass({ inDays: 1 });
    pass(72 * HOUR);
    expect([
      await desk.outcome("DELETE", `/sessions/${empty.id}`),
      await desk.outcome("DELETE", path),
    ]).toEqual(["200", "409 WEEK_PUBLISHED"]);
  });
});

describe("the time zone", () => {
  it("moves no class into the past, so a wrong one can be corrected", async () => {
    const { desk, member, gymClass, runJob, db } = await openClass();
    const tonight = await desk.gymClass({ inDays: 0 });
    await member.book(tonight);
    const wrong = { timeZone: "Pacific/Auckland" };
    const before = await dump(db);
    expect(await desk.patch("/settings/preview", wrong)).toEqual({
      timeZone: "UTC",
      rezoning: {
        moved: 1,
        kept: [{ name: "Spin", localDate: "2027-03-01", localTime: "18:00" }],
      },
    });
    expect(await dump(db)).toEqual(before);
    expect((await desk.get("/gym")).timeZone).toBe("UTC");
    await desk.patch("/settings", wrong);
    await runJob();
    await desk.patch("/settings", { timeZone: "Europe/Madrid" });
    expect([
      await member.sees(tonight),
      await member.sees(gymClass),
    ]).toMatchObject([
      { startsAt: "2027-03-01T17:00:00.000Z", booking: { status: "booked" } },
      { startsAt: "2027-03-03T17:00:00.000Z" },
    ]);
  });

  it("is offered from a list of real places, each of which is accepted", async () => {
    const { desk } = await openGym();
    const { items } = await desk.get("/time-zones");
    const ids = items.map(({ id }) => id);
    expect(ids).not.toContain("EST");
    expect(items).toContainEqual({
      id: "America/New_York",
      name: "Eastern Standard Time",
      utcOffsetMinutes: -300,
    });
    for (const timeZone of ["Asia/Kolkata", "Europe/Kyiv", "UTC"]) {
      expect(ids).toContain(timeZone);
      expect(await desk.patch("/settings", { timeZone })).toMatchObject({
        timeZone,
      });
    }
  });
});
