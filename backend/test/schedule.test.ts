import { sql } from "kysely";
import { describe, expect, it } from "vitest";
import { dump, openGym } from "./support/gym";

async function addSlot(
  desk,
  member,
  { classTypeId },
  weekday = 3,
  time = "18:00",
) {
  return desk.post(`/members/${member.id}/fixed-slots`, {
    classTypeId,
    weekday,
    time,
  });
}

describe("drafts", () => {
  it("are hidden from members, and can be dropped until published", async () => {
    const { desk } = await openGym();
    const [gymClass, spare, member] = [
      await desk.gymClass({ draft: true }),
      await desk.gymClass({ draft: true }),
      await desk.member(),
    ];
    const classes = `/weeks/${gymClass.weekId}/sessions`;
    expect((await desk.get(classes)).items).toHaveLength(2);
    expect((await member.get("/weeks?include=drafts")).items).toEqual([]);
    expect([
      await member.outcome("GET", classes),
      await member.outcome("GET", `/sessions/${gymClass.id}`),
    ]).toEqual(["404 NOT_FOUND", "404 NOT_FOUND"]);
    await desk.delete(`/sessions/${spare.id}`);
    await desk.publish(gymClass);
    expect((await member.get(classes)).items).toHaveLength(1);
    expect(await desk.outcome("DELETE", `/sessions/${gymClass.id}`)).toBe(
      "409 WEEK_PUBLISHED",
    );
    expect(await desk.outcome("DELETE", `/weeks/${gymClass.weekId}`)).toBe(
      "409 WEEK_PUBLISHED",
    );
  });

  it("start on a Monday, once, and hold only their own days", async () => {
    const { desk } = await openGym();
    await desk.week("2027-03-01");
    expect(
      await desk.outcome("POST", "/weeks", { startDate: "2027-03-02" }),
    ).toBe("400 INVALID_INPUT");
    expect(
      await desk.outcome("POST", "/weeks", { startDate: "2027-03-01" }),
    ).toBe("409 WEEK_EXISTS");
    const { id } = await desk.gymClass();
    expect(
      await desk.outcome("PATCH", `/sessions/${id}`, {
        localDate: "2027-03-08",
      }),
    ).toBe("400 INVALID_INPUT");
  });

  it("keep an 18:00 class at 18:00 when the clocks change, and refuse a time that they skip", async () => {
    const { desk } = await openGym();
    await desk.patch("/settings", { timeZone: "europe/madrid" });
    const classTypeId = (await desk.classType()).id;
    for (const [weekday, time] of [
      [6, "18:00"],
      [7, "02:30"],
      [7, "18:00"],
    ])
      await desk.post("/template", { classTypeId, weekday, time });
    const week = await desk.post("/weeks", {
      startDate: "2027-03-22",
      fromTemplate: true,
    });
    expect((await desk.get(`/weeks/${week.id}/sessions`)).items).toMatchObject([
      {
        localTime: "18:00",
        startsAt: "2027-03-27T17:00:00.000Z",
        capacity: 10,
      },
      { localTime: "18:00", startsAt: "2027-03-28T16:00:00.000Z" },
    ]);
    expect(week.leftOut).toEqual([
      expect.stringContaining("02:30 does not exist"),
    ]);
    const { status, body } = await desk.call(
      "POST",
      `/weeks/${week.id}/sessions`,
      { classTypeId, localDate: "2027-03-28", localTime: "02:30" },
    );
    expect([status, body.fields.localTime]).toEqual([
      400,
      expect.stringContaining("clocks go forward"),
    ]);
  });

  it("keep the clock times of coming classes in a new zone, and leave past ones alone", async () => {
    const { desk } = await openGym();
    const [past, coming] = [
      await desk.gymClass({ inMinutes: -120 }),
      await desk.gymClass(),
    ];
    expect(
      await desk.outcome("PATCH", "/settings", { timeZone: "Mars/Olympus" }),
    ).toBe("400 INVALID_INPUT");
    await desk.patch("/settings", { timeZone: "America/New_York" });
    expect(await desk.sees(coming)).toMatchObject({
      localTime: "18:00",
      startsAt: "2027-03-03T23:00:00.000Z",
    });
    expect((await desk.sees(past)).startsAt).toBe(past.startsAt);
  });
});

describe("publishing", () => {
  it("does what its preview says, oldest slot first, and nothing the second time", async () => {
    const { desk, db } = await openGym();
    const gymClass = await desk.gymClass({ draft: true, capacity: 1 });
    const [broke, uncovered] = [
      await desk.member({ sessions: 0 }),
      await desk.member({ endDate: "2027-03-02" }),
    ];
    const [first, second, suspended, gone, unmatched] = await desk.members(5);
    for (const member of [broke, uncovered, first, second, suspended, gone])
      await addSlot(desk, member, gymClass);
    await addSlot(desk, unmatched, gymClass, 4);
    await desk.patch(`/members/${suspended.id}/membership`, {
      suspended: true,
    });
    await desk.post(`/members/${gone.id}/deactivate`);

    const before = await dump(db);
    const { items } = await desk.get(`/weeks/${gymClass.weekId}/publish`);
    expect(await dump(db)).toEqual(before);
    expect(
      items.map(({ memberId, outcome, why }) => [memberId, outcome, why]),
    ).toEqual([
      [broke.id, "waitlisted", "No sessions left"],
      [uncovered.id, "waitlisted", expect.stringContaining("ends on 2 March")],
      [first.id, "enrolled", null],
      [second.id, "waitlisted", "This class is full"],
      [suspended.id, "skipped", "The membership is suspended"],
      [unmatched.id, "unmatched", null],
    ]);

    expect(await desk.publish(gymClass)).toMatchObject({
      status: "published",
      enrolled: 1,
      waitlisted: 3,
    });
    expect((await first.sees(gymClass)).booking.source).toBe("fixed");
    expect(await second.noticeTypes()).toEqual(["waitlisted_at_publish"]);
    await addSlot(desk, unmatched, gymClass);
    const published = await dump(db);
    await desk.publish(gymClass);
    expect(await dump(db)).toEqual(published);
  });

  it("spends a last session on the earlier class, and skips started and cancelled ones", async () => {
    const { desk } = await openGym();
    const member = await desk.member({ sessions: 1 });
    const draft = (inDays, localTime = "18:00") =>
      desk.gymClass({ inDays, localTime, draft: true });
    const [friday, wednesday, started, cancelled] = [
      await draft(4),
      await draft(2),
      await draft(0, "07:00"),
      await draft(1),
    ];
    for (const [weekday, time] of [[5], [3], [1, "07:00"], [2]])
      await addSlot(desk, member, friday, weekday, time);
    await desk.post(`/sessions/${cancelled.id}/cancel`);
    await desk.publish(friday);
    expect(
      await Promise.all(
        [started, cancelled, wednesday, friday].map(member.sees),
      ),
    ).toMatchObject([
      { booking: null, waitlistEntry: null },
      { booking: null, waitlistEntry: null },
      { booking: { source: "fixed" } },
      { waitlistEntry: { position: 1 } },
    ]);
  });

  it("books someone who waited for lack of sessions once they get some, and keeps the others waiting", async () => {
    const { desk } = await openGym();
    const [gymClass, [first, second]] = [
      await desk.gymClass({ draft: true }),
      await desk.members(2, { sessions: 0 }),
    ];
    for (const member of [first, second]) await addSlot(desk, member, gymClass);
    await desk.publish(gymClass);
    await desk.post(`/members/${second.id}/renew`, { months: 3 });
    expect((await second.sees(gymClass)).booking.source).toBe("waitlist");
    expect((await first.sees(gymClass)).waitlistEntry.position).toBe(1);
  });

  it("leaves the draft untouched if it fails halfway", async () => {
    const { desk, db } = await openGym();
    const gymClass = await desk.gymClass({ draft: true });
    for (const member of await desk.members(4))
      await addSlot(desk, member, gymClass);
    await sql`create unique index only_one_booking on booking (source)`.execute(
      db,
    );
    const before = await dump(db);
    expect(
      await desk.outcome("POST", `/weeks/${gymClass.weekId}/publish`),
    ).toBe("500 SERVER_FAULT");
    expect(await dump(db)).toEqual(before);
    await sql`drop index only_one_booking`.execute(db);
    expect((await desk.publish(gymClass)).enrolled).toBe(4);
  });
});

describe("a published class", () => {
  async function busy() {
    const gym = await openGym();
    const [full, waiter] = [
      await gym.desk.fullClass(),
      await gym.desk.member(),
    ];
    return {
      ...gym,
      ...full,
      waiter,
      entry: await waiter.queue(full.gymClass),
      path: `/sessions/${full.gymClass.id}`,
    };
  }

  it.each([
    [{ localTime: "19:30" }, "Moved to Wed 3 Mar, 19:30."],
    [{ room: "Hall" }, "Now in Hall."],
    [{ instructor: "Nora" }, "Now with Nora."],
  ])(
    "keeps its people when changed by %o, and alerts them all",
    async (change, changeNote) => {
      const { desk, path, gymClass, holder, waiter } = await busy();
      await desk.patch(path, { ...change, capacity: 1 });
      await desk.patch(path, change);
      expect(await holder.sees(gymClass)).toMatchObject({
        ...change,
        status: "changed",
        changeNote,
        booking: { status: "booked" },
      });
      expect((await waiter.sees(gymClass)).waitlistEntry.position).toBe(1);
      expect([await holder.noticeTypes(), await waiter.noticeTypes()]).toEqual([
        ["class_changed"],
        ["class_changed"],
      ]);
    },
  );

  it("cannot shrink below the number booked, or move into the past", async () => {
    const { desk, path } = await busy();
    await desk.patch(path, { capacity: 2 });
    expect(await desk.outcome("PATCH", path, { capacity: 1 })).toBe(
      "409 CAPACITY_TOO_LOW",
    );
    expect(
      await desk.outcome("PATCH", path, {
        localDate: "2027-03-01",
        localTime: "08:00",
      }),
    ).toBe("400 INVALID_INPUT");
  });

  it("refunds everyone once when cancelled, clears the waitlist and tells them", async () => {
    const { desk, path, holder, waiter } = await busy();
    await desk.post(`${path}/cancel`, { changeNote: "Instructor unwell" });
    expect(await desk.outcome("POST", `${path}/cancel`)).toBe(
      "409 CLASS_CANCELLED",
    );
    expect(
      (await holder.get("/me/bookings?when=upcoming")).items,
    ).toMatchObject([
      { status: "cancelled", session: { changeNote: "Instructor unwell" } },
    ]);
    expect((await waiter.get("/me/bookings")).waitlistEntries).toEqual([]);
    expect((await desk.get(`${path}/roster`)).wereBooked).toMatchObject([
      { memberId: holder.id, fullName: holder.fullName },
    ]);
    expect([await holder.remaining(), await waiter.remaining()]).toEqual([
      10, 10,
    ]);
    expect([await holder.noticeTypes(), await waiter.noticeTypes()]).toEqual([
      ["class_cancelled"],
      ["class_cancelled"],
    ]);
  });
});
