import { FIRST_PLAN_ID } from "@gym/contract";
import { describe, expect, it } from "vitest";
import { DAY, HOUR, openGym } from "./support/gym";

const UNLIMITED = { name: "Unlimited", sessions: null };
const TEN_PACK = { name: "10 classes", sessions: { 3: 10, 6: 20, 12: 40 } };

async function putOn(desk, member, terms) {
  const plan = await desk.post("/plans", terms);
  await desk.patch(`/members/${member.id}/membership`, { planId: plan.id });
  return plan;
}

async function classesIn(desk, ...days) {
  const classes = [];
  for (const inDays of days) classes.push(await desk.gymClass({ inDays }));
  return classes;
}

const tryBooking = (member, { id }, creditId) =>
  member.outcome("POST", "/bookings", { sessionId: id, creditId });

describe("plans", () => {
  it("start as the settings' three figures, and the two stay one", async () => {
    const { desk } = await openGym();
    await desk.patch("/settings", { planSessions: { 6: 40 } });
    expect((await desk.get("/plans")).items).toEqual([
      {
        id: FIRST_PLAN_ID,
        name: "Standard",
        sessions: { 3: 24, 6: 40, 12: 96 },
        perWeek: null,
      },
    ]);
    const sessions = { 3: 1, 6: 2, 12: 3 };
    await desk.patch(`/plans/${FIRST_PLAN_ID}`, { sessions });
    expect((await desk.get("/settings")).planSessions).toEqual(sessions);
  });

  it("refuse a second of one name, bad figures, and deleting one that is in use", async () => {
    const { desk } = await openGym();
    const member = await desk.member();
    const { id } = await putOn(desk, member, TEN_PACK);
    const first = `/plans/${FIRST_PLAN_ID}`;
    expect([
      await desk.outcome("POST", "/plans", { ...TEN_PACK, name: "10 CLASSES" }),
      await desk.outcome("POST", "/plans", { ...UNLIMITED, perWeek: 0 }),
      await desk.outcome("POST", "/plans", { name: "A", sessions: { 3: 1 } }),
      await desk.outcome("PATCH", first, { sessions: null }),
      await desk.outcome("DELETE", first),
      await desk.outcome("DELETE", `/plans/${id}`),
      await desk.outcome("POST", `/members/${member.id}/renew`, {
        months: 3,
        planId: member.id,
      }),
      await member.outcome("GET", "/plans"),
    ]).toEqual([
      "409 PLAN_NAME_TAKEN",
      "400 INVALID_INPUT",
      "400 INVALID_INPUT",
      "400 INVALID_INPUT",
      "409 PLAN_IN_USE",
      "409 PLAN_IN_USE",
      "400 INVALID_INPUT",
      "403 STAFF_ONLY",
    ]);
    await desk.patch(`/members/${member.id}/membership`, {
      planId: FIRST_PLAN_ID,
    });
    await desk.delete(`/plans/${id}`);
    expect((await desk.get("/plans")).items).toHaveLength(1);
  });

  it("give a renewal its sessions, unless staff choose another plan or number", async () => {
    const { desk } = await openGym();
    const pack = await desk.post("/plans", TEN_PACK);
    const member = await desk.member({
      membership: {
        startDate: "2027-03-01",
        endDate: "2027-06-01",
        sessionsTotal: 0,
        planId: pack.id,
      },
    });
    const renew = async (terms) => {
      await desk.post(`/members/${member.id}/renew`, { months: 3, ...terms });
      const { remaining, membership } = await member.balance();
      return [remaining, membership.plan.name];
    };
    expect([
      await renew({}),
      await renew({ sessions: 5 }),
      await renew({ planId: FIRST_PLAN_ID }),
    ]).toEqual([
      [10, "10 classes"],
      [15, "10 classes"],
      [39, "Standard"],
    ]);
  });
});

describe("an unlimited plan", () => {
  it("spends no session, earns no make-up, and keeps earlier sessions for later", async () => {
    const { desk } = await openGym();
    const member = await desk.member({ sessions: 3 });
    await putOn(desk, member, UNLIMITED);
    const booking = await member.book(await desk.gymClass({ inMinutes: 30 }));
    expect(booking.paidWith).toBe("plan");
    await member.delete(`/bookings/${booking.id}`);
    expect(await member.balance()).toMatchObject({ remaining: 3, credits: [] });
  });

  it("refunds in kind after a change of plan, either way", async () => {
    const { desk } = await openGym();
    const member = await desk.member({ sessions: 3 });
    const [first, second] = await classesIn(desk, 2, 3);
    const bySession = await member.book(first);
    await putOn(desk, member, UNLIMITED);
    const byPlan = await member.book(second);
    await member.delete(`/bookings/${bySession.id}`);
    expect(await member.remaining()).toBe(3);
    await putOn(desk, member, TEN_PACK);
    await member.delete(`/bookings/${byPlan.id}`);
    expect(await member.remaining()).toBe(3);
  });
});

describe("a weekly limit", () => {
  it("counts no-shows and late cancels, but not make-ups, early cancels or other weeks", async () => {
    const { desk, pass } = await openGym();
    const member = await desk.member();
    await putOn(desk, member, { ...TEN_PACK, perWeek: 2 });
    const [wednesday, sunday, monday] = await classesIn(desk, 2, 6, 7);
    await member.delete(`/bookings/${(await member.book(wednesday)).id}`);
    const missed = await member.book(await desk.gymClass({ inMinutes: 10 }));
    const late = await member.book(await desk.gymClass({ inMinutes: 100 }));
    const { credit } = await member.delete(`/bookings/${late.id}`);
    pass(2 * HOUR);
    await desk.put(`/bookings/${missed.id}/no-show`, { noShow: true });
    expect([
      await tryBooking(member, sunday),
      await tryBooking(member, sunday, credit.id),
      await tryBooking(member, monday),
    ]).toEqual(["409 WEEKLY_LIMIT", "200", "200"]);
    expect(await member.balance()).toMatchObject({
      booked: 2,
      usedByWeek: { "2027-03-01": 2, "2027-03-08": 1 },
    });
  });

  it("binds promotion and fixed slots, and a higher limit gives the free place", async () => {
    const { desk } = await openGym();
    const member = await desk.member();
    const plan = await putOn(desk, member, { ...UNLIMITED, perWeek: 1 });
    const { gymClass } = await desk.fullClass({ inDays: 3 });
    await member.queue(gymClass);
    await member.book(await desk.gymClass({ inDays: 4 }));
    await desk.patch(`/sessions/${gymClass.id}`, { capacity: 2 });
    expect((await member.sees(gymClass)).booking).toBeNull();

    const slots = [];
    for (const weekday of [1, 2]) {
      slots.push(await desk.gymClass({ inDays: 6 + weekday, draft: true }));
      await desk.post(`/members/${member.id}/fixed-slots`, {
        classTypeId: gymClass.classTypeId,
        weekday,
        time: "18:00",
      });
    }
    await desk.publish(slots[0]);
    const booked = () =>
      Promise.all(
        slots.map(async (each) => !!(await member.sees(each)).booking),
      );
    expect(await booked()).toEqual([true, false]);
    await desk.patch(`/plans/${plan.id}`, { perWeek: 2 });
    expect((await member.sees(gymClass)).booking.source).toBe("waitlist");
  });
});

it("the limit on upcoming bookings leaves out fixed slots, make-ups and classes that have started", async () => {
  const { desk, pass } = await openGym();
  await desk.patch("/settings", { maxUpcomingBookings: 1 });
  const member = await desk.member();
  const [tuesday, thursday, friday] = await classesIn(desk, 1, 3, 4);
  await member.book(tuesday);
  const regular = await desk.gymClass({ inDays: 7, draft: true });
  await desk.post(`/members/${member.id}/fixed-slots`, {
    classTypeId: regular.classTypeId,
    weekday: 1,
    time: "18:00",
  });
  await desk.publish(regular);
  expect([
    (await member.sees(regular)).booking.source,
    await tryBooking(member, thursday),
    await tryBooking(member, thursday, (await desk.grant(member)).id),
  ]).toEqual(["fixed", "409 UPCOMING_LIMIT", "200"]);
  pass(2 * DAY);
  expect(await tryBooking(member, friday)).toBe("200");
});

it("a fixed slot's place does not count as upcoming after a wait for it", async () => {
  const { desk } = await openGym();
  await desk.patch("/settings", { maxUpcomingBookings: 1 });
  const member = await desk.member({ sessions: 0 });
  const regular = await desk.gymClass({ draft: true });
  await desk.post(`/members/${member.id}/fixed-slots`, {
    classTypeId: regular.classTypeId,
    weekday: 3,
    time: "18:00",
  });
  await desk.publish(regular);
  await desk.post(`/members/${member.id}/renew`, { months: 3 });
  const [thursday, friday] = await classesIn(desk, 3, 4);
  expect([
    (await member.sees(regular)).booking.source,
    await tryBooking(member, thursday),
    await tryBooking(member, friday),
  ]).toEqual(["waitlist", "200", "409 UPCOMING_LIMIT"]);
});

describe("a member is warned once", () => {
  const count = async (member, type) =>
    (await member.noticeTypes()).filter((each) => each === type).length;

  it("when two sessions are left, and again only after more were added", async () => {
    const { desk } = await openGym();
    const member = await desk.member({ sessions: 4 });
    const [a, b, c] = await classesIn(desk, 2, 3, 4);
    await member.book(a);
    expect(await count(member, "sessions_low")).toBe(0);
    await member.delete(`/bookings/${(await member.book(b)).id}`);
    await member.book(b);
    expect(await member.notices()).toMatchObject([
      { type: "sessions_low", body: "You have 2 sessions left." },
    ]);
    await desk.post(`/members/${member.id}/renew`, { months: 3, sessions: 1 });
    await member.book(c);
    expect(await count(member, "sessions_low")).toBe(2);
  });

  it("at their first booking, if they start with two sessions", async () => {
    const { desk } = await openGym();
    const member = await desk.member({ sessions: 2 });
    for (const gymClass of await classesIn(desk, 2, 3))
      await member.book(gymClass);
    expect(await member.notices()).toMatchObject([
      { body: "You have 1 session left." },
    ]);
  });

  it("14 days before the end, not at night, and again before the next end", async () => {
    const { desk, setClock, runJob } = await openGym();
    const member = await desk.member({ endDate: "2027-03-20" });
    const warningsAt = async (instant) => {
      setClock(instant);
      await runJob();
      return count(member, "membership_ending");
    };
    expect([
      await warningsAt("2027-03-05T12:00:00Z"),
      await warningsAt("2027-03-06T03:00:00Z"),
      await warningsAt("2027-03-06T08:00:00Z"),
    ]).toEqual([0, 0, 1]);
    await desk.patch(`/members/${member.id}/membership`, {
      endDate: "2027-03-22",
    });
    expect(await warningsAt("2027-03-10T12:00:00Z")).toBe(1);
    await desk.post(`/members/${member.id}/renew`, { months: 3 });
    expect(await warningsAt("2027-04-10T12:00:00Z")).toBe(1);
    await warningsAt("2027-06-08T12:00:00Z");
    expect((await member.notices())[0]).toMatchObject({
      type: "membership_ending",
      body: "Its last day is Tuesday 22 June.",
    });
  });
});
