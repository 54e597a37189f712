import { describe, expect, it } from "vitest";
import { DAY, dump, openGym } from "./support/gym";

const march = (from, to) => ({
  fromDate: `2027-03-${String(from).padStart(2, "0")}`,
  toDate: `2027-03-${String(to).padStart(2, "0")}`,
});

async function withMember() {
  const gym = await openGym();
  const { desk } = gym;
  const member = await desk.member({ endDate: "2027-06-01" });
  const path = `/members/${member.id}/pauses`;
  return {
    ...gym,
    member,
    path,
    pause: (days, extend = true) => desk.post(path, { ...days, extend }),
    close: (days) =>
      desk.post("/closures", {
        ...days,
        reason: "Floor repairs",
        extendMemberships: true,
      }),
    endDate: async (who = member) => (await who.balance()).membership.endDate,
  };
}

describe("a pause", () => {
  it("previews its refunds, makes them, passes the place on and tells the member once", async () => {
    const { desk, db, member, path, pause } = await withMember();
    const inside = await desk.gymClass({ inDays: 2, capacity: 1 });
    const outside = await desk.gymClass({ inDays: 5 });
    const full = await desk.fullClass({ inDays: 3 });
    const waiter = await desk.member();
    await member.book(inside);
    await member.book(outside);
    await member.queue(full.gymClass);
    await waiter.queue(inside);

    const before = await dump(db);
    expect(
      await desk.post(`${path}/preview`, { ...march(3, 5), extend: true }),
    ).toMatchObject({
      endDateBefore: "2027-06-01",
      endDate: "2027-06-04",
      lost: {
        bookings: [{ localDate: "2027-03-03" }],
        waits: [{ localDate: "2027-03-04" }],
        sessionsBack: 1,
      },
    });
    expect(await dump(db)).toEqual(before);

    await pause(march(3, 5));
    expect(await member.balance()).toMatchObject({
      remaining: 9,
      booked: 1,
      membership: { endDate: "2027-06-04", pauses: [march(3, 5)] },
    });
    expect((await waiter.sees(inside)).booking.source).toBe("waitlist");
    expect((await member.notices()).map(({ body }) => body)).toEqual([
      "It is paused for 3 – 5 March. 1 booking was cancelled. 1 session is back. You are off 1 waitlist. Your membership now runs until 4 June 2027.",
    ]);
  });

  it("refuses its days, with a make-up too, is skipped by fixed slots, and ends by itself", async () => {
    const { desk, member, pause, pass, endDate } = await withMember();
    const credit = await desk.grant(member);
    const paused = await desk.gymClass({ inDays: 2, draft: true });
    await desk.post(`/members/${member.id}/fixed-slots`, {
      classTypeId: paused.classTypeId,
      weekday: 3,
      time: "18:00",
    });
    await pause(march(1, 3), false);
    const told = await member.noticeTypes();
    await desk.publish(paused);
    expect(await member.sees(paused)).toMatchObject({
      booking: null,
      waitlistEntry: null,
    });
    expect(
      (await member.noticeTypes()).filter((type) => !type.startsWith("credit")),
    ).toEqual(told);
    for (const creditId of [undefined, credit.id])
      expect(
        await member.outcome("POST", "/waitlist", {
          sessionId: paused.id,
          creditId,
        }),
      ).toBe("409 MEMBERSHIP_PAUSED");
    await member.book(await desk.gymClass({ inDays: 3 }));
    pass(3 * DAY);
    expect((await member.balance()).membership.pauses).toEqual([]);
    expect(await endDate()).toBe("2027-06-01");
  });

  it("takes back only the days that were not used", async () => {
    const { desk, pause, pass, endDate, path } = await withMember();
    const { id } = await pause(march(3, 12));
    await desk.patch(`/pauses/${id}`, { toDate: "2027-03-10" });
    expect(await endDate()).toBe("2027-06-09");
    pass(5 * DAY);
    expect(
      await desk.outcome("PATCH", `/pauses/${id}`, { toDate: "2027-03-04" }),
    ).toBe("400 INVALID_INPUT");
    await desk.delete(`/pauses/${id}`);
    expect(await endDate()).toBe("2027-06-04");
    expect(await desk.outcome("DELETE", `/pauses/${id}`)).toBe(
      "409 PAUSE_OVER",
    );
    await desk.delete(`/pauses/${(await pause(march(6, 20))).id}`);
    expect(await endDate()).toBe("2027-06-04");
    expect((await desk.get(path)).items).toMatchObject([march(3, 5)]);
  });

  it("gives a regular her classes back when it is deleted, but not one that she had cancelled", async () => {
    const { desk, member, pause } = await withMember();
    const classes = [];
    for (const weekday of [3, 4]) {
      classes.push(await desk.gymClass({ inDays: weekday - 1, draft: true }));
      await desk.post(`/members/${member.id}/fixed-slots`, {
        classTypeId: classes[0].classTypeId,
        weekday,
        time: "18:00",
      });
    }
    await desk.publish(classes[0]);
    const bookings = () =>
      Promise.all(
        classes.map(async (each) => (await member.sees(each)).booking),
      );
    await member.delete(`/bookings/${(await bookings())[1].id}`);
    const { id } = await pause(march(2, 6));
    expect(await bookings()).toEqual([null, null]);
    await desk.delete(`/pauses/${id}`);
    expect(await bookings()).toMatchObject([{ source: "fixed" }, null]);
    expect((await member.notices())[0].body).toContain("Spin, Wed 3 Mar");
  });

  it("previews the make-ups that end in it, and the bookings that deleting it leaves past the end", async () => {
    const { desk, member, path, pause } = await withMember();
    await desk.patch(`/members/${member.id}/membership`, {
      endDate: "2027-03-10",
    });
    await desk.grant(member, 1, 3);
    expect(await desk.post(`${path}/preview`, march(2, 6))).toMatchObject({
      creditsEnding: 1,
    });
    const { id } = await pause(march(2, 6));
    await member.book(await desk.gymClass({ inDays: 12 }));
    expect(await desk.delete(`/pauses/${id}/preview`)).toMatchObject({
      endDate: "2027-03-10",
      bookedPastEnd: 1,
    });
  });

  it("is refused over another, in the past, backwards, too long or outside the membership", async () => {
    const { desk, db, path, pause } = await withMember();
    const { id } = await pause(march(3, 5));
    await pause(march(6, 8));
    const before = await dump(db);
    expect([
      await desk.outcome("POST", path, march(8, 9)),
      await desk.outcome("PATCH", `/pauses/${id}`, { toDate: "2027-03-06" }),
      await desk.outcome("POST", path, {
        ...march(1, 2),
        fromDate: "2027-02-28",
      }),
      await desk.outcome("POST", path, march(20, 19)),
      await desk.outcome("POST", path, {
        ...march(20, 20),
        toDate: "2028-04-01",
      }),
      await desk.outcome("POST", path, {
        fromDate: "2027-07-01",
        toDate: "2027-07-02",
      }),
    ]).toEqual([
      "409 PAUSE_OVERLAPS",
      "409 PAUSE_OVERLAPS",
      "400 INVALID_INPUT",
      "400 INVALID_INPUT",
      "400 INVALID_INPUT",
      "409 OUTSIDE_MEMBERSHIP",
    ]);
    expect(await dump(db)).toEqual(before);
  });
});

describe("a closure's extension", () => {
  it("counts a day once beside a pause or another closure, whichever is removed first", async () => {
    const { desk, pause, close, endDate } = await withMember();
    const ends = [];
    const step = async (change) => {
      const made = await change;
      ends.push(await endDate());
      return made;
    };
    const paused = await step(pause(march(10, 14)));
    const first = await step(close(march(13, 16)));
    const second = await step(close(march(16, 17)));
    await step(desk.delete(`/pauses/${paused.id}`));
    await step(desk.delete(`/closures/${first.id}`));
    await step(desk.delete(`/closures/${second.id}`));
    expect(ends.map((day) => Number(day.slice(-2)) - 1)).toEqual([
      5, 7, 8, 5, 2, 0,
    ]);
  });

  it("goes to those whose membership covers one of its days, and is in their history", async () => {
    const { desk, close, endDate } = await withMember();
    const term = (startDate, endDate) =>
      desk.member({ membership: { startDate, endDate, sessionsTotal: 5 } });
    const people = [
      await term("2027-01-01", "2027-03-09"),
      await term("2027-01-01", "2027-03-11"),
      await term("2027-03-18", "2027-05-01"),
      await term("2027-03-20", "2027-05-01"),
    ];
    await close(march(10, 19));
    expect(await Promise.all(people.map(endDate))).toEqual([
      "2027-03-09",
      "2027-03-21",
      "2027-05-03",
      "2027-05-01",
    ]);
    expect(
      (await desk.get(`/members/${people[1].id}/history`)).items[0],
    ).toMatchObject({
      action: "extended",
      from: "2027-03-11",
      to: "2027-03-21",
    });
  });

  it("reaches 2,000 members, and is taken back from them all", async () => {
    const { desk, db, crowd, close } = await withMember();
    await crowd(2000);
    const ending = async (day) =>
      (
        await db
          .selectFrom("membership")
          .select("id")
          .where("endDate", "=", day)
          .execute()
      ).length;
    const { id } = await close(march(8, 21));
    expect(await ending("2099-01-15")).toBe(2000);
    await desk.delete(`/closures/${id}`);
    expect(await ending("2099-01-01")).toBe(2000);
  });
});
