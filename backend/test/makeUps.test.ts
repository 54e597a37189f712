// A make-up's dates, through moved classes, closures and a wrong clock.
import { rangeOn, lastDayPastClosures, plusDays } from "@gym/contract";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { DAY, openGym } from "./support/gym";

const march = (day) => plusDays("2027-02-28", day);
const days = (from, to) => ({ fromDate: march(from), toDate: march(to) });
const close = (desk, from, to) =>
  desk.post("/closures", {
    ...days(from, to),
    reason: "Works",
    extendMemberships: false,
  });
const creditOf = async (member) => (await member.balance()).credits[0];

describe("a returned make-up", () => {
  it("keeps its dates when its member cancels", async () => {
    const { desk } = await openGym();
    const [gymClass, member] = [await desk.gymClass(), await desk.member()];
    const credit = await desk.grant(member, 0, 3);
    await member.delete(
      `/bookings/${(await member.book(gymClass, credit.id)).id}`,
    );
    expect(await creditOf(member)).toEqual(credit);
  });

  it("can be used after its class was moved past its last day", async () => {
    const { desk, pass } = await openGym();
    const [gymClass, member] = [await desk.gymClass(), await desk.member()];
    const credit = await desk.grant(member, 0, 2);
    const booking = await member.book(gymClass, credit.id);
    await desk.patch(`/sessions/${gymClass.id}`, { localDate: march(7) });
    pass(4 * DAY);
    await member.delete(`/bookings/${booking.id}`);
    expect(await creditOf(member)).toMatchObject({
      status: "available",
      expiresOn: march(19),
    });
    await member.book(await desk.gymClass({ name: "Yoga" }), credit.id);
  });
});

describe("a closure", () => {
  it("leaves a range with as many open days as it had days", () => {
    const range = fc
      .tuple(fc.integer({ min: 1, max: 60 }), fc.integer({ min: 0, max: 20 }))
      .map(([from, more]) => ({
        ...days(from, from + more),
        length: more + 1,
      }));
    fc.assert(
      fc.property(range, fc.array(range, { maxLength: 4 }), (own, closures) => {
        const open = Array.from({ length: 200 }, (_, offset) =>
          plusDays(own.fromDate, offset),
        ).filter((day) => !rangeOn(closures, day));
        expect(lastDayPastClosures(own, closures)).toBe(open[own.length - 1]);
      }),
    );
  });

  it("extends the make-ups that it overlaps, and its removal takes that back", async () => {
    const { desk } = await openGym();
    const [covered, clear] = [await desk.member(), await desk.member()];
    await desk.grant(covered, 0, 9);
    await desk.grant(clear, 0, 3);
    const lastDays = async () => [
      (await creditOf(covered)).expiresOn,
      (await creditOf(clear)).expiresOn,
    ];
    const first = await close(desk, 8, 14);
    expect(await lastDays()).toEqual([march(17), march(4)]);
    const second = await close(desk, 17, 18);
    expect(await lastDays()).toEqual([march(19), march(4)]);
    await desk.delete(`/closures/${first.id}`);
    expect(await lastDays()).toEqual([march(10), march(4)]);
    await desk.delete(`/closures/${second.id}`);
    expect(await lastDays()).toEqual([march(10), march(4)]);
  });

  it("gives back a make-up booked in its days with 14 open days to use it", async () => {
    const { desk } = await openGym();
    const [gymClass, member] = [await desk.gymClass(), await desk.member()];
    await member.book(gymClass, (await desk.grant(member, 0, 2)).id);
    await close(desk, 2, 21);
    expect(await creditOf(member)).toMatchObject({
      status: "available",
      expiresOn: "2027-04-04",
    });
  });

  it("does not invite a make-up's holder to book in a week that it has emptied", async () => {
    const { desk } = await openGym();
    const gymClass = await desk.gymClass({ inDays: 8, draft: true });
    const member = await desk.member();
    await desk.grant(member);
    await close(desk, 8, 14);
    await desk.publish(gymClass);
    expect(await member.noticeTypes()).not.toContain("credit_week_published");
  });

  it.each([
    ["before it", 1],
    ["during it", 12],
    ["after it", 16],
  ])("keeps a request pending, to be approved %s", async (_, today) => {
    const { desk, setClock, runJob } = await openGym();
    const gymClass = await desk.gymClass({ inDays: 8 });
    const member = await desk.member();
    const { id } = await member.post("/recovery-requests", {
      ...days(8, 10),
      sessionId: gymClass.id,
    });
    await close(desk, 8, 14);
    setClock(`${march(today)}T09:00:00Z`);
    await runJob();
    expect(await desk.get(`/requests/${id}`)).toMatchObject({
      status: "pending",
      answerBy: march(17),
    });
    expect(
      await desk.post(`/requests/${id}/decision`, { decision: "approve" }),
    ).toMatchObject({ place: null, credit: { expiresOn: march(17) } });
  });
});

it("a clock that was a month ahead leaves no make-up or request expired", async () => {
  const { desk, pass, runJob } = await openGym();
  const member = await desk.member();
  await desk.grant(member);
  const { id } = await member.post("/recovery-requests", days(2, 9));
  pass(30 * DAY);
  await runJob();
  expect(await member.noticeTypes()).toContain("recovery_expired");
  pass(-30 * DAY);
  await runJob();
  expect((await creditOf(member)).status).toBe("available");
  expect(await member.get(`/recovery-requests/${id}`)).toMatchObject({
    status: "pending",
    timeline: [{ status: "pending" }],
  });
  expect(await member.noticeTypes()).not.toContain("recovery_expired");
});

it("a period's label is worded for its reader", async () => {
  const { desk } = await openGym();
  const member = await desk.member();
  expect((await desk.grant(member)).periodLabel).toBe("March 2027");
  await member.patch("/me", { language: "it" });
  expect((await creditOf(member)).periodLabel).toMatch(/^marzo 2027$/i);
});

it.each([
  ["MEMBERSHIP_SUSPENDED", "PATCH", "membership", { suspended: true }],
  ["MEMBERSHIP_ENDED", "PATCH", "membership", { endDate: "2027-02-20" }],
  ["MEMBERSHIP_PAUSED", "POST", "pauses", { ...days(1, 20), extend: false }],
])("Find a class says %s", async (code, method, part, body) => {
  const { desk } = await openGym();
  const member = await desk.member();
  await desk.gymClass();
  const credit = await desk.grant(member);
  await desk.ok(method, `/members/${member.id}/${part}`, body);
  expect(await member.get(`/me/credits/${credit.id}/sessions`)).toMatchObject({
    items: [],
    awaitsPublishing: false,
    obstacle: { code },
  });
});
