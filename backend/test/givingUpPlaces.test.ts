import { fingerprintOf, SHOWN_HEADER } from "@gym/contract";
import { describe, expect, it } from "vitest";
import { dump, HOUR, keyed, MINUTE, openGym } from "./support/gym";
import { memberOnPlan } from "./support/onPlan";

const shown = (facts) => ({
  headers: { [SHOWN_HEADER]: fingerprintOf(facts) },
});

async function openWithClass(details) {
  const gym = await openGym();
  const gymClass = await gym.desk.gymClass(details);
  const clockBefore = (ms, { startsAt } = gymClass) =>
    gym.setClock(new Date(Date.parse(startsAt) - ms).toISOString());
  return { ...gym, gymClass, clockBefore };
}

describe("a cancel", () => {
  it("is asked again if the cutoff passes while it is being confirmed", async () => {
    const { desk, gymClass, clockBefore, pass } = await openWithClass();
    const member = await desk.member();
    const path = `/bookings/${(await member.book(gymClass)).id}`;
    clockBefore(2 * HOUR + MINUTE);
    const facts = await member.delete(`${path}/preview`);
    expect(facts).toMatchObject({ timing: "early", refund: "session" });
    pass(70_000);
    const { body } = await member.call("DELETE", path, undefined, shown(facts));
    expect(body).toMatchObject({
      code: "FACTS_CHANGED",
      facts: { timing: "late", credit: { expiresOn: "2027-04-30" } },
    });
    expect((await member.sees(gymClass)).booking.status).toBe("booked");
    const late = await member.delete(`${path}/preview`);
    expect((await member.delete(path, shown(late))).refund).toBe("new_credit");
  });

  it("gives back a make-up that can be used, after the gym moved its class past its last day", async () => {
    const { desk, gymClass, setClock } = await openWithClass();
    const member = await desk.member();
    const { id } = await member.book(
      gymClass,
      (await desk.grant(member, 0, 2)).id,
    );
    await desk.patch(`/sessions/${gymClass.id}`, { localDate: "2027-03-07" });
    setClock("2027-03-06T09:00:00Z");
    const { credit } = await member.delete(`/bookings/${id}`);
    expect(credit).toMatchObject({
      status: "available",
      expiresOn: "2027-03-20",
    });
  });

  it("is not late where the gym moved the class after the booking, and is for whoever booked the new time", async () => {
    const { desk, gymClass } = await openWithClass();
    const [before, after] = await desk.members(2);
    const first = await before.book(gymClass);
    await desk.patch(`/sessions/${gymClass.id}`, {
      localDate: "2027-03-01",
      localTime: "10:00",
    });
    const second = await after.book(gymClass);
    expect(await before.delete(`/bookings/${first.id}/preview`)).toMatchObject({
      timing: "excused",
    });
    expect((await before.delete(`/bookings/${first.id}`)).refund).toBe(
      "session",
    );
    expect((await after.delete(`/bookings/${second.id}`)).refund).toBe(
      "new_credit",
    );
  });

  it("is still late where the gym changed only the room", async () => {
    const { desk, gymClass } = await openWithClass({ inMinutes: 30 });
    const member = await desk.member();
    const { id } = await member.book(gymClass);
    await desk.patch(`/sessions/${gymClass.id}`, { room: "Annex" });
    expect((await member.delete(`/bookings/${id}`)).refund).toBe("new_credit");
  });

  it.each([
    [5 * MINUTE, "session"],
    [2 * HOUR, "new_credit"],
  ])(
    "of a place that the waitlist gave %i ms before the start gives %s",
    async (ms, refund) => {
      const { desk, clockBefore } = await openWithClass();
      const { gymClass, freeThePlace } = await desk.fullClass();
      const member = await desk.member();
      await member.queue(gymClass);
      clockBefore(ms);
      await freeThePlace();
      clockBefore(MINUTE);
      const { booking } = await member.sees(gymClass);
      expect((await member.delete(`/bookings/${booking.id}`)).refund).toBe(
        refund,
      );
    },
  );

  it("is not late for a fixed slot that was published inside the cutoff", async () => {
    const { desk, gymClass } = await openWithClass({
      inMinutes: 60,
      draft: true,
    });
    const member = await desk.member();
    await desk.post(`/members/${member.id}/fixed-slots`, {
      classTypeId: gymClass.classTypeId,
      weekday: 1,
      time: "10:00",
    });
    await desk.publish(gymClass);
    const { booking } = await member.sees(gymClass);
    expect((await member.delete(`/bookings/${booking.id}`)).refund).toBe(
      "session",
    );
  });

  it.each([[600], [30]])(
    "%i minutes before gives nothing for a place that a plan paid for, even after a change of plan",
    async (inMinutes) => {
      const { desk, gymClass } = await openWithClass({ inMinutes });
      const member = await memberOnPlan(desk);
      const booking = await member.book(gymClass);
      expect(booking.paidWith).toBe("plan");
      const counted = (await desk.get("/plans")).items.find(
        ({ sessions }) => sessions,
      );
      await desk.patch(`/members/${member.id}/membership`, {
        planId: counted.id,
      });
      expect((await member.delete(`/bookings/${booking.id}`)).refund).toBe(
        "none",
      );
      expect(await member.balance()).toMatchObject({
        remaining: 10,
        credits: [],
      });
    },
  );
});

describe("a swap", () => {
  async function lastSessionSpent(details) {
    const gym = await openWithClass({ capacity: 1, ...details });
    const member = await gym.desk.member({ sessions: 1 });
    const { id } = await member.book(gym.gymClass);
    const swap = (other) => [
      "POST",
      `/bookings/${id}/move`,
      { sessionId: other.id },
    ];
    return { ...gym, member, id, swap };
  }

  it("needs no spare session, passes the old place on, and acts once", async () => {
    const { desk, gymClass, member, swap } = await lastSessionSpent();
    const [other, waiter] = [
      await desk.gymClass({ inDays: 3 }),
      await desk.member(),
    ];
    await waiter.queue(gymClass);
    const answer = await member.ok(...swap(other), keyed("tap"));
    expect(answer.booking).toMatchObject({
      sessionId: other.id,
      paidWith: "session",
    });
    expect(await member.ok(...swap(other), keyed("tap"))).toEqual(answer);
    expect(await member.remaining()).toBe(0);
    expect((await waiter.sees(gymClass)).booking.status).toBe("booked");
  });

  it("changes nothing if the other class cannot be had", async () => {
    const { desk, db, gymClass, member, swap } = await lastSessionSpent();
    const { gymClass: full } = await desk.fullClass({ inDays: 3 });
    const [draft, stranger] = [
      await desk.gymClass({ inDays: 9, draft: true }),
      await desk.member(),
    ];
    await stranger.queue(gymClass);
    const before = await dump(db);
    expect([
      await member.outcome(...swap(full)),
      await member.outcome(...swap(draft)),
      await member.outcome(...swap(gymClass)),
      await stranger.outcome(...swap(full)),
    ]).toEqual([
      "409 CLASS_FULL",
      "404 NOT_FOUND",
      "409 ALREADY_BOOKED",
      "404 NOT_FOUND",
    ]);
    expect(await dump(db)).toEqual(before);
  });

  it("inside the cutoff is a late cancel, whose make-up pays for the new class", async () => {
    const { desk, member, id, swap } = await lastSessionSpent({
      inMinutes: 30,
    });
    const facts = await member.delete(`/bookings/${id}/preview`);
    expect(facts.timing).toBe("late");
    const { booking } = await member.ok(
      ...swap(await desk.gymClass()),
      shown(facts),
    );
    expect(booking.paidWith).toBe("credit");
    expect(await member.balance()).toMatchObject({
      remaining: 0,
      credits: [{ originBookingId: id, status: "used" }],
    });
  });

  it("works at a weekly limit", async () => {
    const { desk, gymClass } = await openWithClass();
    const member = await memberOnPlan(desk, { perWeek: 1 });
    const [{ id }, other] = [
      await member.book(gymClass),
      await desk.gymClass({ inDays: 3 }),
    ];
    expect(
      await member.outcome("POST", `/bookings/${id}/move`, {
        sessionId: other.id,
      }),
    ).toBe("200");
  });
});
