import { describe, expect, it } from "vitest";
import { openGym } from "./support/gym";

async function queueOf(count) {
  const gym = await openGym();
  const full = await gym.desk.fullClass();
  const waiting = await gym.desk.members(count);
  const entries = [];
  for (const member of waiting) entries.push(await member.queue(full.gymClass));
  return { ...gym, ...full, waiting, entries };
}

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
    expect(await first.noticeTypes()).toEqual(["waitlist_expired"]);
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

  it("never swaps a credit that has gone for a session, or a session for a credit", async () => {
    const { desk, gymClass, freeThePlace } = await queueOf(0);
    const [withCredit, withSession] = [
      await desk.member(),
      await desk.member({ sessions: 1 }),
    ];
    const [credit, elsewhere] = [
      await desk.grant(withCredit),
      await desk.gymClass(),
    ];
    await desk.grant(withSession);
    await withCredit.queue(gymClass, credit.id);
    await withSession.queue(gymClass);
    await withCredit.book(elsewhere, credit.id);
    await withSession.book(elsewhere);
    await freeThePlace();
    expect(await withCredit.remaining()).toBe(10);
    expect((await withCredit.noticeTypes())[0]).toBe("waitlist_expired");
    expect((await withSession.balance()).credits[0].status).toBe("available");
    expect((await desk.sees(gymClass)).freePlaces).toBe(1);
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
