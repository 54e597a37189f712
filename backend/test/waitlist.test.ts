import { describe, expect, it } from "vitest";
import { HOUR, openGym } from "./support/gym";

async function queueOf(count) {
  const gym = await openGym();
  const full = await gym.desk.fullClass();
  const waiting = await gym.desk.members(count);
  const entries = [];
  for (const member of waiting) entries.push(await member.queue(full.gymClass));
  return { ...gym, ...full, waiting, entries };
}

const wouldPay = async (member) =>
  (await member.get("/me/bookings")).waitlistEntries.map(
    ({ paysWith }) => paysWith,
  );

describe("the waitlist", () => {
  it("spends nothing, and shows the live rank", async () => {
    const { gymClass, waiting, entries } = await queueOf(3);
    expect(entries.map(({ position }) => position)).toEqual([1, 2, 3]);
    expect(await waiting[0].remaining()).toBe(10);
    expect(
      await waiting[0].outcome("POST", "/waitlist", { sessionId: gymClass.id }),
    ).toBe("409 ALREADY_WAITLISTED");
    await waiting[0].delete(`/waitlist/${entries[0].id}`);
    expect((await waiting[2].sees(gymClass)).waitlistEntry.position).toBe(2);
    expect((await waiting[0].queue(gymClass)).position).toBe(3);
  });

  it("books at once if a place has opened", async () => {
    const { desk } = await openGym();
    const [gymClass, member] = [await desk.gymClass(), await desk.member()];
    expect(await member.post("/waitlist", { sessionId: gymClass.id })).toEqual({
      booking: expect.objectContaining({ status: "booked" }),
    });
  });

  it("gives a freed place to the first in line, and tells their open app", async () => {
    const {
      gymClass,
      waiting: [first, second],
      entries,
      freeThePlace,
    } = await queueOf(2);
    const [stream, othersStream] = [
      await first.stream(),
      await second.stream(),
    ];
    await freeThePlace();
    await expect.poll(() => stream.topics).toContain("notices");
    expect(othersStream.topics).not.toContain("notices");
    expect(await first.sees(gymClass)).toMatchObject({
      freePlaces: 0,
      booking: { source: "waitlist" },
      waitlistEntry: null,
    });
    expect(await first.notices()).toMatchObject([
      { type: "waitlist_promoted", sessionId: gymClass.id },
    ]);
    expect(await first.remaining()).toBe(9);
    expect((await second.sees(gymClass)).waitlistEntry.position).toBe(1);
    expect(await first.outcome("DELETE", `/waitlist/${entries[0].id}`)).toBe(
      "409 NOT_WAITING",
    );
  });

  it("passes over someone who has run out of sessions, and tells them", async () => {
    const {
      desk,
      gymClass,
      waiting: [first, second],
      freeThePlace,
    } = await queueOf(2);
    await desk.post(`/members/${first.id}/sessions`, {
      count: -10,
      reason: "Test",
    });
    await freeThePlace();
    expect((await first.noticeTypes())[0]).toBe("waitlist_expired");
    expect(await first.sees(gymClass)).toMatchObject({
      booking: null,
      waitlistEntry: null,
    });
    expect((await second.sees(gymClass)).booking.status).toBe("booked");
  });

  it("promotes on the credit that was chosen", async () => {
    const { desk, gymClass, freeThePlace } = await queueOf(0);
    const member = await desk.member();
    await member.queue(gymClass, (await desk.grant(member)).id);
    await freeThePlace();
    expect(await member.balance()).toMatchObject({
      remaining: 10,
      credits: [{ status: "used" }],
    });
  });

  it("never spends a make-up for an entry that was made with a session", async () => {
    const { desk, gymClass, freeThePlace } = await queueOf(0);
    const member = await desk.member({ sessions: 1 });
    await desk.grant(member);
    await member.queue(gymClass);
    await member.book(await desk.gymClass());
    expect(await wouldPay(member)).toEqual([null]);
    await freeThePlace();
    expect((await member.balance()).credits[0].status).toBe("available");
    expect((await desk.sees(gymClass)).freePlaces).toBe(1);
  });

  it.each([
    [
      "another make-up",
      { sessions: 0, makeUps: 2 },
      "credit",
      "A make-up paid for it.",
    ],
    [
      "a session",
      { sessions: 24, makeUps: 1 },
      "session",
      "It took one session.",
    ],
  ])(
    "falls back on %s once the chosen make-up is spent, and says so",
    async (_, { sessions, makeUps }, paidWith, said) => {
      const { desk } = await openGym();
      const [first, second] = [
        await desk.fullClass(),
        await desk.fullClass({ inDays: 3 }),
      ];
      const member = await desk.member({ sessions });
      const chosen = await desk.grant(member);
      if (makeUps === 2) await desk.grant(member, 0, 12);
      for (const { gymClass } of [first, second])
        await member.queue(gymClass, chosen.id);
      expect(await wouldPay(member)).toEqual(["credit", "credit"]);
      await first.freeThePlace();
      expect(await wouldPay(member)).toEqual([paidWith]);
      await second.freeThePlace();
      expect((await member.sees(second.gymClass)).booking).toMatchObject({
        paidWith,
      });
      expect((await member.notices())[0].body).toContain(said);
    },
  );

  it.each([
    [
      "someone else cancels",
      ({ other, booking }) => other.delete(`/bookings/${booking.id}`),
    ],
    [
      "the capacity is raised",
      ({ desk, gymClass }) =>
        desk.patch(`/sessions/${gymClass.id}`, { capacity: 20 }),
    ],
  ])(
    "keeps a regular who waits beside free places when %s, and books her on renewal",
    async (_, change) => {
      const { desk } = await openGym();
      const gymClass = await desk.gymClass({ draft: true });
      const [regular, other] = [
        await desk.member({ sessions: 0 }),
        await desk.member(),
      ];
      await desk.post(`/members/${regular.id}/fixed-slots`, {
        classTypeId: gymClass.classTypeId,
        weekday: 3,
        time: "18:00",
      });
      await desk.publish(gymClass);
      await change({
        desk,
        gymClass,
        other,
        booking: await other.book(gymClass),
      });
      expect((await regular.sees(gymClass)).waitlistEntry.position).toBe(1);
      await desk.post(`/members/${regular.id}/renew`, { months: 3 });
      expect((await regular.sees(gymClass)).booking.status).toBe("booked");
    },
  );

  it("keeps someone who cannot pay when a full class grows", async () => {
    const {
      desk,
      gymClass,
      waiting: [member],
    } = await queueOf(1);
    await desk.post(`/members/${member.id}/sessions`, {
      count: -10,
      reason: "Test",
    });
    await desk.patch(`/sessions/${gymClass.id}`, { capacity: 2 });
    expect((await member.sees(gymClass)).waitlistEntry.position).toBe(1);
  });

  it("raising the capacity from 10 to 12 with three waiting books and tells the first two", async () => {
    const { desk, crowd } = await openGym();
    const [gymClass, people] = [
      await desk.gymClass({ capacity: 10 }),
      await crowd(13),
    ];
    for (const member of people) await member.queue(gymClass);
    await desk.patch(`/sessions/${gymClass.id}`, { capacity: 12 });
    const waited = people.slice(10);
    expect(
      await Promise.all(
        waited.map(async (member) =>
          (await member.noticeTypes()).includes("waitlist_promoted"),
        ),
      ),
    ).toEqual([true, true, false]);
    expect(
      await Promise.all(waited.map((member) => member.sees(gymClass))),
    ).toMatchObject([
      { booking: { status: "booked" } },
      { booking: { status: "booked" } },
      { waitlistEntry: { position: 1 } },
    ]);
  });

  it("a place freed after the start promotes no one", async () => {
    const {
      desk,
      gymClass,
      booking,
      waiting: [member],
      setClock,
    } = await queueOf(1);
    setClock(gymClass.startsAt);
    await desk.post(`/bookings/${booking.id}/remove`, { refund: true });
    expect(await member.sees(gymClass)).toMatchObject({
      freePlaces: 1,
      booking: null,
      waitlistEntry: null,
    });
    expect(await member.notices()).toEqual([]);
  });
});

describe("the waitlist cutoff", () => {
  async function cutOff(msBeforeStart) {
    const gym = await queueOf(2);
    await gym.desk.patch("/settings", { waitlistCutoffMinutes: 60 });
    gym.setClock(
      new Date(Date.parse(gym.gymClass.startsAt) - msBeforeStart).toISOString(),
    );
    await gym.freeThePlace();
    return gym;
  }

  it("still gives a place away exactly at the cutoff", async () => {
    const { gymClass, waiting } = await cutOff(HOUR);
    expect((await waiting[0].sees(gymClass)).booking.source).toBe("waitlist");
  });

  it("then tells everyone waiting, charges nobody, and lets the first to book have it", async () => {
    const {
      gymClass,
      waiting: [first, second],
    } = await cutOff(HOUR - 1);
    for (const member of [first, second]) {
      expect(await member.noticeTypes()).toEqual(["waitlist_place_open"]);
      expect(await member.remaining()).toBe(10);
    }
    await second.book(gymClass);
    expect((await second.get("/me/bookings")).waitlistEntries).toEqual([]);
    expect(await first.sees(gymClass)).toMatchObject({
      freePlaces: 0,
      waitlistEntry: { position: 1 },
    });
  });

  it("tells them once for each place, and books nobody who is given sessions", async () => {
    const {
      desk,
      gymClass,
      waiting: [first, second],
    } = await cutOff(HOUR / 2);
    const offers = async () =>
      (await first.noticeTypes()).filter(
        (type) => type === "waitlist_place_open",
      );
    await desk.post(`/members/${first.id}/sessions`, {
      count: 1,
      reason: "Test",
    });
    expect([await offers(), (await first.sees(gymClass)).booking]).toEqual([
      ["waitlist_place_open"],
      null,
    ]);
    await second.delete(`/bookings/${(await second.book(gymClass)).id}`);
    expect(await offers()).toHaveLength(2);
  });
});
