import { describe, expect, it } from "vitest";
import { DAY, HOUR, openGym } from "./support/gym";
import { memberOnPlan } from "./support/onPlan";

/** A full class with one person waiting. */
async function busy() {
  const gym = await openGym();
  const [full, waiter] = [await gym.desk.fullClass(), await gym.desk.member()];
  const entry = await waiter.queue(full.gymClass);
  const path = `/sessions/${full.gymClass.id}`;
  const mark = (by, value) =>
    by.outcome("PUT", `/bookings/${full.booking.id}/attendance`, {
      mark: value,
    });
  return { ...gym, ...full, waiter, entry, path, mark };
}

const names = (people) => people.map(({ fullName }) => fullName);

describe("the desk", () => {
  it.each([
    [true, 10],
    [false, 9],
  ])(
    "passes a place on when staff remove someone, refund %s",
    async (refund, remaining) => {
      const { desk, path, booking, holder, waiter } = await busy();
      await desk.post(`/bookings/${booking.id}/remove`, { refund });
      expect(await holder.remaining()).toBe(remaining);
      expect(await holder.noticeTypes()).toEqual(["removed_by_staff"]);
      expect(
        (await desk.get(`/members/${waiter.id}/ledger`)).items[0],
      ).toMatchObject({ reason: "booked", by: null });
      expect(await desk.get(`${path}/roster`)).toMatchObject({
        bookings: [{ fullName: waiter.fullName }],
        waitlistEntries: [],
      });
    },
  );

  it("lets the desk book someone and clear a waitlist entry, but not overfill it", async () => {
    const { desk, path, entry, waiter, freeThePlace } = await busy();
    await desk.post(`/waitlist/${entry.id}/remove`);
    expect(
      await desk.outcome("POST", `${path}/roster`, { memberId: waiter.id }),
    ).toBe("409 CLASS_FULL");
    await freeThePlace();
    await desk.post(`${path}/roster`, { memberId: waiter.id });
    expect([await waiter.remaining(), await waiter.noticeTypes()]).toEqual([
      9,
      ["booked_by_staff", "removed_by_staff"],
    ]);
  });

  it("lets the desk spend a member's make-up, but only when told to", async () => {
    const { desk } = await openGym();
    const [gymClass, member] = [
      await desk.gymClass(),
      await desk.member({ sessions: 0 }),
    ];
    const booking = (withCredit) =>
      desk.outcome("POST", `/sessions/${gymClass.id}/roster`, {
        memberId: member.id,
        withCredit,
      });
    expect(await booking(true)).toBe("409 CREDIT_NOT_VALID");
    await desk.grant(member);
    expect([await booking(false), await booking(true)]).toEqual([
      "409 NO_SESSIONS",
      "200",
    ]);
  });

  it("takes a no-show only after the start. It earns nothing and still holds its place", async () => {
    const { desk, gymClass, booking, holder, pass, runJob } = await busy();
    const mark = ["PUT", `/bookings/${booking.id}/no-show`, { noShow: true }];
    expect(await desk.outcome(...mark)).toBe("409 CLASS_NOT_STARTED");
    pass(3 * DAY);
    await desk.ok(...mark);
    await runJob();
    expect(await holder.balance()).toMatchObject({
      remaining: 9,
      attended: 0,
      credits: [],
    });
    expect(await holder.sees(gymClass)).toMatchObject({
      freePlaces: 0,
      booking: { status: "no_show" },
    });
  });

  it("books and queues someone with no sign-in", async () => {
    const { desk, path, entry, freeThePlace } = await busy();
    const { id: memberId, fullName } = await desk.newAccount({
      email: undefined,
    });
    const { waitlistEntry } = await desk.post(`${path}/waitlist`, { memberId });
    expect(waitlistEntry.position).toBe(2);
    expect(await desk.outcome("POST", `${path}/waitlist`, { memberId })).toBe(
      "409 ALREADY_WAITLISTED",
    );
    await desk.post(`/waitlist/${entry.id}/remove`);
    await freeThePlace();
    expect(names((await desk.get(`${path}/roster`)).bookings)).toEqual([
      fullName,
    ]);
    const { id } = await desk.gymClass({ inDays: 3 });
    expect(
      await desk.outcome("POST", `/sessions/${id}/roster`, { memberId }),
    ).toBe("200");
  });

  it("books past a weekly limit only when it says so, which a coach cannot", async () => {
    const { desk } = await openGym();
    const [member, coach] = [
      await memberOnPlan(desk, { perWeek: 1 }),
      await desk.member({ role: "coach", membership: undefined }),
    ];
    await member.book(await desk.gymClass());
    const { id } = await desk.gymClass({ inDays: 3 });
    const book = (by, pastLimits) =>
      by.outcome("POST", `/sessions/${id}/roster`, {
        memberId: member.id,
        pastLimits,
      });
    expect([
      await book(desk),
      await book(coach, true),
      await book(desk, true),
    ]).toEqual(["409 WEEKLY_LIMIT", "403 STAFF_ONLY", "200"]);
  });

  it("sees whom to ring when a class is cancelled", async () => {
    const { desk, path, holder, waiter } = await busy();
    const gone = await desk.member();
    await gone.delete(
      `/waitlist/${(await gone.queue({ id: path.split("/")[2] })).id}`,
    );
    await desk.patch(`/members/${holder.id}`, { phone: "555 0101" });
    await desk.post(`${path}/cancel`);
    expect(await desk.get(`${path}/roster`)).toMatchObject({
      wereBooked: [
        { memberId: holder.id, phone: "555 0101", getsAlerts: false },
      ],
      wereWaiting: [{ memberId: waiter.id, phone: null, getsAlerts: false }],
      placesToGive: 0,
    });
  });
});

describe("attendance", () => {
  it("opens an hour before the start, and Here counts only once the class is over", async () => {
    const { desk, gymClass, holder, path, mark, setClock, pass } = await busy();
    setClock(new Date(Date.parse(gymClass.startsAt) - HOUR - 1).toISOString());
    expect(await mark(desk, "here")).toBe("409 CLASS_NOT_STARTED");
    pass(1);
    expect([await mark(desk, "here"), await mark(desk, "no_show")]).toEqual([
      "200",
      "409 CLASS_NOT_STARTED",
    ]);
    expect((await desk.get(`${path}/roster`)).bookings).toMatchObject([
      { mark: "here", status: "booked" },
    ]);
    expect((await holder.balance()).attended).toBe(0);
    setClock(gymClass.endsAt);
    expect((await holder.balance()).attended).toBe(1);
  });

  it("keeps someone who is marked Here from cancelling, until the mark is cleared", async () => {
    const { desk, gymClass, booking, holder, mark, setClock } = await busy();
    const cancel = () => holder.outcome("DELETE", `/bookings/${booking.id}`);
    setClock(new Date(Date.parse(gymClass.startsAt) - HOUR).toISOString());
    await mark(desk, "here");
    expect(await cancel()).toBe("409 ALREADY_HERE");
    await mark(desk, null);
    expect(await cancel()).toBe("200");
  });

  it("gives a no-show's place to someone who was waiting, and never two people one place", async () => {
    const { desk, gymClass, waiter, path, mark, setClock, runJob } =
      await busy();
    const walkIn = () =>
      desk.outcome("POST", `${path}/roster`, { memberId: waiter.id });
    setClock(gymClass.startsAt);
    for (const step of [() => {}, runJob]) {
      await step();
      expect(names((await desk.get(`${path}/roster`)).wereWaiting)).toEqual([
        waiter.fullName,
      ]);
    }
    expect(await walkIn()).toBe("409 CLASS_FULL");
    await mark(desk, "no_show");
    expect(await walkIn()).toBe("200");
    expect(await desk.get(`${path}/roster`)).toMatchObject({
      session: { freePlaces: 0 },
      placesToGive: 0,
      wereWaiting: [],
    });
    expect([await mark(desk, "here"), await mark(desk, null)]).toEqual([
      "409 CLASS_FULL",
      "409 CLASS_FULL",
    ]);
  });
});

describe("a coach", () => {
  const coachOf = (desk) =>
    desk.member({ role: "coach", membership: undefined });

  it("sees names only, and no drafts", async () => {
    const { desk, path, holder } = await busy();
    const [coach, draft] = [
      await coachOf(desk),
      await desk.gymClass({ inDays: 9, draft: true }),
    ];
    await desk.patch(`/members/${holder.id}`, { phone: "555 0101" });
    const running = await coach.call("GET", `${path}/roster`);
    await desk.post(`${path}/cancel`);
    for (const { text } of [
      running,
      await coach.call("GET", `${path}/roster`),
    ]) {
      expect(text).toContain(holder.fullName);
      expect(text).not.toMatch(/phone|getsAlerts|paidWith|creditId|@/);
    }
    for (const hidden of [
      `/sessions/${draft.id}/roster`,
      `/weeks/${draft.weekId}/sessions`,
    ])
      expect(await coach.outcome("GET", hidden)).toBe("404 NOT_FOUND");
  });

  it("takes attendance and books a walk-in found by name, but removes and queues nobody", async () => {
    const { desk, gymClass, booking, path, mark, setClock } = await busy();
    const coach = await coachOf(desk);
    const { id: memberId } = await desk.newAccount({
      fullName: "Zoë O'Brien",
      email: "secret@example.com",
    });
    const find = async (search) =>
      (await coach.get(`${path}/walk-ins?search=${encodeURIComponent(search)}`))
        .items;
    expect(await find("obrien, zoe")).toEqual([
      { memberId, fullName: "Zoë O'Brien" },
    ]);
    expect(await find("secret")).toEqual([]);
    expect([
      await coach.outcome("POST", `/bookings/${booking.id}/remove`, {
        refund: true,
      }),
      await coach.outcome("POST", `${path}/waitlist`, { memberId }),
    ]).toEqual(["403 STAFF_ONLY", "403 STAFF_ONLY"]);
    setClock(gymClass.startsAt);
    expect(await mark(coach, "no_show")).toBe("200");
    await coach.post(`${path}/roster`, { memberId });
    expect(await find("zoe")).toEqual([]);
  });
});
