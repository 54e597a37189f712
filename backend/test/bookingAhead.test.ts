import { describe, expect, it } from "vitest";
import { openGym } from "./support/gym";
import { memberOnPlan } from "./support/onPlan";

describe("repeating a class", () => {
  const repeat = async (member, { id }, path = "") =>
    (await member.post(`/bookings/repeat${path}`, { sessionId: id })).items.map(
      ({ outcome, note }) => [outcome, note],
    );

  it("books, queues or leaves out each week, exactly as its preview said", async () => {
    const { desk } = await openGym();
    const [first, member] = [await desk.gymClass(), await desk.member()];
    await desk.fullClass({ inDays: 9 });
    await desk.post(
      `/sessions/${(await desk.gymClass({ inDays: 16 })).id}/cancel`,
    );
    await desk.gymClass({ inDays: 23, draft: true });
    await member.book(
      await desk.gymClass({ name: "Yoga", localTime: "18:30" }),
    );
    const expected = [
      ["booked", "Overlaps Yoga"],
      ["queued", null],
      ["refused", "The gym has cancelled this class"],
      ["refused", "That week is not published yet"],
    ];
    expect(await repeat(member, first, "/preview")).toEqual(expected);
    expect(await member.remaining()).toBe(9);
    expect(await repeat(member, first)).toEqual(expected);
    expect(await member.remaining()).toBe(8);
  });

  it("starts after a class already held, keeps its time over a clock change, and spends no make-up", async () => {
    const { desk } = await openGym();
    await desk.patch("/settings", { timeZone: "Europe/Madrid" });
    const classes = [];
    for (const inDays of [16, 23, 30, 37, 44])
      classes.push(await desk.gymClass({ inDays }));
    const member = await desk.member({ sessions: 4 });
    await desk.grant(member, 35, 45);
    for (const held of classes.slice(0, 2)) await member.book(held);
    expect(await repeat(member, classes[0])).toEqual([
      ["held", null],
      ["booked", null],
      ["booked", null],
      ["refused", "No sessions left"],
    ]);
    expect((await member.balance()).credits[0].status).toBe("available");
  });
});

describe("the days of a week", () => {
  const daysOf = async (member, weekOf = "2027-03-03") =>
    (await member.get(`/me/booking-days?weekOf=${weekOf}`)).items;

  it("say where only a make-up could pay, and where a renewal is needed", async () => {
    const { desk } = await openGym();
    const member = await desk.member({ sessions: 0, endDate: "2027-03-05" });
    const { id } = await desk.grant(member, 1, 2);
    expect(
      (await daysOf(member)).map(({ obstacle, creditId }) => [
        obstacle.code,
        obstacle.needsRenewal,
        creditId,
      ]),
    ).toEqual([
      ["NO_SESSIONS", true, null],
      ["NO_SESSIONS", true, id],
      ["NO_SESSIONS", true, id],
      ["NO_SESSIONS", true, null],
      ["NO_SESSIONS", true, null],
      ["OUTSIDE_MEMBERSHIP", true, null],
      ["OUTSIDE_MEMBERSHIP", true, null],
    ]);
  });

  it("give the very refusal that a booking would get", async () => {
    const { desk } = await openGym();
    const member = await memberOnPlan(desk, { perWeek: 1 });
    await member.book(await desk.gymClass());
    const { id } = await desk.gymClass({ inDays: 3 });
    const { body } = await member.call("POST", "/bookings", { sessionId: id });
    expect(body.code).toBe("WEEKLY_LIMIT");
    expect((await daysOf(member))[3].obstacle).toEqual({
      ...body,
      needsRenewal: false,
    });
    expect((await daysOf(member, "2027-03-08"))[3].obstacle).toBeNull();
  });
});
