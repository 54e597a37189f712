import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { DAY, dump, HOUR, keyed, MINUTE, openGym, tally } from "./support/gym";

const booking = (gymClass, creditId) => [
  "POST",
  "/bookings",
  { sessionId: gymClass.id, creditId },
];

describe("booking", () => {
  it("takes a place and spends a session", async () => {
    const { desk } = await openGym();
    const [gymClass, member] = [await desk.gymClass(), await desk.member()];
    const { id } = await member.book(gymClass);
    const { items } = await member.get(`/weeks/${gymClass.weekId}/sessions`);
    expect(items).toEqual([await member.sees(gymClass)]);
    expect(items[0]).toMatchObject({
      name: "Spin",
      localTime: "18:00",
      freePlaces: 9,
      booking: { id, status: "booked", source: "manual" },
      waitlistEntry: null,
    });
    expect(await member.remaining()).toBe(9);
  });

  it("never serves a stale count, even after a write by another server", async () => {
    const gym = await openGym();
    const [gymClass, member] = [
      await gym.desk.gymClass(),
      await gym.desk.member(),
    ];
    const freePlaces = async () =>
      (await gym.desk.get(`/weeks/${gymClass.weekId}/sessions`)).items[0]
        .freePlaces;
    expect(await freePlaces()).toBe(10);
    member.base = (await gym.start()).url;
    await member.book(gymClass);
    expect(await freePlaces()).toBe(9);
  });

  it("never serves a stale class, or one worded for another reader", async () => {
    const { desk } = await openGym();
    const [gymClass, [ana, bob]] = [
      await desk.gymClass(),
      await desk.members(2),
    ];
    const read = async (member) =>
      (await member.get(`/weeks/${gymClass.weekId}/sessions`)).items[0];
    await ana.book(gymClass);
    expect([
      (await read(ana)).booking?.status,
      (await read(bob)).booking,
    ]).toEqual(["booked", null]);
    await desk.patch(`/sessions/${gymClass.id}`, {
      localTime: "19:00",
      capacity: 4,
    });
    expect(await read(bob)).toMatchObject({
      freePlaces: 3,
      changeNote: expect.stringContaining("19:00"),
    });
    await desk.patch("/settings", { clock: 12 });
    expect((await read(bob)).changeNote).toContain("7:00");
  });

  it("refuses what the rules forbid, and changes nothing", async () => {
    const { desk, db, pass } = await openGym();
    const [open, started, cancelled] = [
      await desk.gymClass(),
      await desk.gymClass({ inMinutes: 1 }),
      await desk.gymClass(),
    ];
    const [draft, { gymClass: full }] = [
      await desk.gymClass({ inDays: 9, draft: true }),
      await desk.fullClass(),
    ];
    const [member, suspended] = await desk.members(2);
    const [broke, ending, ended] = [
      await desk.member({ sessions: 0 }),
      await desk.member({ endDate: "2027-03-02" }),
      await desk.member({ endDate: "2027-02-28" }),
    ];
    await desk.post(`/sessions/${cancelled.id}/cancel`);
    await desk.patch(`/members/${suspended.id}/membership`, {
      suspended: true,
    });
    await member.book(open);
    pass(MINUTE);

    const before = await dump(db);
    for (const [who, gymClass, refusal] of [
      [member, open, "409 ALREADY_BOOKED"],
      [member, full, "409 CLASS_FULL"],
      [member, started, "409 CLASS_STARTED"],
      [member, cancelled, "409 CLASS_CANCELLED"],
      [member, draft, "404 NOT_FOUND"],
      [member, { id: randomUUID() }, "404 NOT_FOUND"],
      [broke, open, "409 NO_SESSIONS"],
      [ending, open, "409 OUTSIDE_MEMBERSHIP"],
      [ended, open, "409 MEMBERSHIP_ENDED"],
      [suspended, open, "409 MEMBERSHIP_SUSPENDED"],
      [desk, open, "403 NOT_ALLOWED"],
    ]) {
      expect(await who.outcome(...booking(gymClass), keyed(refusal))).toBe(
        refusal,
      );
    }
    expect(
      await broke.outcome("POST", "/waitlist", { sessionId: full.id }),
    ).toBe("409 NO_SESSIONS");
    expect(await dump(db)).toEqual(before);
  });

  it("allows a class on the membership's last day", async () => {
    const { desk } = await openGym();
    const member = await desk.member({ endDate: "2027-03-03" });
    expect(await member.outcome(...booking(await desk.gymClass()))).toBe("200");
  });

  it("never overfills a class under simultaneous taps", async () => {
    const { desk, crowd } = await openGym();
    const gymClass = await desk.gymClass({ capacity: 5 });
    const outcomes = await Promise.all(
      (await crowd(60)).map((member) => member.outcome(...booking(gymClass))),
    );
    expect(tally(outcomes)).toEqual({ 200: 5, "409 CLASS_FULL": 55 });
  });

  it("lets one last session pay for only one of several simultaneous bookings", async () => {
    const { desk } = await openGym();
    const member = await desk.member({ sessions: 1 });
    const classes = [
      await desk.gymClass(),
      await desk.gymClass(),
      await desk.gymClass(),
    ];
    expect(
      tally(
        await Promise.all(
          classes.map((each) => member.outcome(...booking(each))),
        ),
      ),
    ).toEqual({ 200: 1, "409 NO_SESSIONS": 2 });
  });

  it("spends one session on a booking that is sent again, and gives the first answer", async () => {
    const { desk } = await openGym();
    const [gymClass, member] = [await desk.gymClass(), await desk.member()];
    const answers = await Promise.all(
      [1, 2, 3].map(() => member.ok(...booking(gymClass), keyed("tap"))),
    );
    expect(answers).toEqual([answers[0], answers[0], answers[0]]);
    expect(await member.remaining()).toBe(9);
    expect(
      await member.outcome(...booking(await desk.gymClass()), keyed("tap")),
    ).toBe("409 IDEMPOTENCY_KEY_REUSED");
    expect(
      (await (await desk.member()).ok(...booking(gymClass), keyed("tap")))
        .booking.id,
    ).not.toBe(answers[0].booking.id);
  });

  it("counts a class as attended once it ends, with or without the timed job", async () => {
    const { desk, setClock, runJob } = await openGym();
    const [gymClass, member] = [await desk.gymClass(), await desk.member()];
    await member.book(gymClass);
    setClock(gymClass.startsAt);
    expect((await member.balance()).attended).toBe(0);
    setClock(gymClass.endsAt);
    for (const step of [() => {}, runJob]) {
      await step();
      expect((await member.balance()).attended).toBe(1);
      expect((await member.get("/me/bookings?when=past")).items).toMatchObject([
        { status: "attended" },
      ]);
      expect((await member.sees(gymClass)).freePlaces).toBe(9);
    }
  });

  it("keeps the count of attended classes true through no-shows and removals", async () => {
    const { desk, setClock } = await openGym();
    const [past, member] = [await desk.gymClass(), await desk.member()];
    const { id } = await member.book(past);
    await member.book(await desk.gymClass({ inDays: 4 }));
    setClock(past.endsAt);
    const counts = [];
    for (const noShow of [true, true, false, false, true]) {
      await desk.put(`/bookings/${id}/no-show`, { noShow });
      counts.push((await member.balance()).attended);
    }
    await desk.post(`/bookings/${id}/remove`, { refund: false });
    counts.push((await member.balance()).attended);
    expect(counts).toEqual([0, 0, 1, 1, 0, 0]);
  });

  it("pages past attendance, latest first, with no gap or repeat", async () => {
    const { desk, pass } = await openGym();
    const member = await desk.member();
    const ids = [];
    for (const inDays of [1, 2, 2, 3, 4])
      ids.unshift((await member.book(await desk.gymClass({ inDays }))).id);
    pass(6 * DAY);
    const first = await member.get("/me/bookings?when=past&limit=3");
    const second = await member.get(
      `/me/bookings?when=past&limit=3&cursor=${first.nextCursor}`,
    );
    expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(ids);
    expect(second.nextCursor).toBeUndefined();
  });
});

describe("cancelling", () => {
  async function booked(details) {
    const gym = await openGym();
    const [gymClass, member] = [
      await gym.desk.gymClass(),
      await gym.desk.member(details),
    ];
    const path = `/bookings/${(await member.book(gymClass)).id}`;
    return {
      ...gym,
      gymClass,
      member,
      path,
      clockBefore: (ms) =>
        gym.setClock(
          new Date(Date.parse(gymClass.startsAt) - ms).toISOString(),
        ),
    };
  }

  it("refunds exactly at the cutoff, and lets the member book again", async () => {
    const { member, path, gymClass, clockBefore } = await booked();
    clockBefore(2 * HOUR);
    expect(await member.delete(path)).toMatchObject({
      status: "cancelled",
      refund: "session",
      credit: null,
    });
    expect(await member.remaining()).toBe(10);
    expect((await member.book(gymClass)).status).toBe("booked");
  });

  it("gives a credit in place of the session a moment later, until the end of next month", async () => {
    const { member, path, clockBefore } = await booked();
    clockBefore(2 * HOUR - 1);
    expect((await member.delete(path)).refund).toBe("new_credit");
    expect(await member.balance()).toMatchObject({
      remaining: 9,
      credits: [
        {
          periodLabel: "March 2027",
          expiresOn: "2027-04-30",
          status: "available",
          missed: { name: "Spin", localDate: "2027-03-03" },
        },
      ],
    });
  });

  it("follows the gym's own cutoff", async () => {
    const { desk, member, path } = await booked();
    await desk.patch("/settings", { cancelCutoffMinutes: 72 * 60 });
    expect((await member.delete(path)).refund).toBe("new_credit");
  });

  it("dates the credit by the class's month in the gym's zone", async () => {
    const { desk, setClock } = await openGym();
    await desk.patch("/settings", { timeZone: "Pacific/Auckland" });
    const [gymClass, member] = [
      await desk.gymClass({ localDate: "2027-04-01", localTime: "00:30" }),
      await desk.member(),
    ];
    const { id } = await member.book(gymClass);
    setClock("2027-03-31T10:30:00Z");
    expect((await member.delete(`/bookings/${id}`)).credit).toMatchObject({
      periodLabel: "April 2027",
      expiresOn: "2027-05-31",
    });
  });

  it("is refused once the class has started", async () => {
    const { member, path, clockBefore } = await booked();
    clockBefore(0);
    expect(await member.outcome("DELETE", path)).toBe("409 CLASS_STARTED");
  });

  it("refunds once, however often it is sent", async () => {
    const { member, path } = await booked();
    expect(
      tally(
        await Promise.all(
          [1, 2, 3, 4].map(() => member.outcome("DELETE", path)),
        ),
      ),
    ).toEqual({ 200: 1, "409 ALREADY_CANCELLED": 3 });
    expect(await member.remaining()).toBe(10);
  });

  it("stays open to a member whose membership has ended", async () => {
    const { desk, member, path } = await booked();
    await desk.patch(`/members/${member.id}/membership`, {
      endDate: "2027-02-28",
    });
    expect((await (await member.onAnotherDevice()).delete(path)).refund).toBe(
      "session",
    );
    expect((await member.post("/renewal-requests", { months: 3 })).status).toBe(
      "pending",
    );
  });
});

describe("credits", () => {
  async function credited(sessions) {
    const gym = await openGym();
    const member = await gym.desk.member({ sessions });
    return { ...gym, member, credit: await gym.desk.grant(member, 0, 3) };
  }

  it("book with no session left, within their dates, and only for their owner", async () => {
    const { desk, member, credit } = await credited(0);
    const [lastDay, tooLate] = [
      await desk.gymClass({ inDays: 3 }),
      await desk.gymClass({ inDays: 4 }),
    ];
    expect(await member.outcome(...booking(lastDay))).toBe("409 NO_SESSIONS");
    expect(await member.outcome(...booking(tooLate, credit.id))).toBe(
      "409 CREDIT_NOT_VALID",
    );
    expect(
      await (await desk.member()).outcome(...booking(lastDay, credit.id)),
    ).toBe("404 NOT_FOUND");
    expect(await member.book(lastDay, credit.id)).toMatchObject({
      source: "makeup",
      paidWith: "credit",
    });
    expect(await member.balance()).toMatchObject({
      remaining: 0,
      credits: [{ status: "used" }],
    });
  });

  it("pay for one class only, even when sent for several at once", async () => {
    const { desk, member, credit } = await credited(5);
    const classes = [
      await desk.gymClass(),
      await desk.gymClass(),
      await desk.gymClass(),
    ];
    expect(
      tally(
        await Promise.all(
          classes.map((each) => member.outcome(...booking(each, credit.id))),
        ),
      ),
    ).toEqual({ 200: 1, "409 CREDIT_NOT_VALID": 2 });
  });

  it.each([
    ["early", 600],
    ["late", 30],
  ])("come back as they were after an %s cancel", async (_, inMinutes) => {
    const { desk, member, credit } = await credited(5);
    const { id } = await member.book(
      await desk.gymClass({ inMinutes }),
      credit.id,
    );
    expect((await member.delete(`/bookings/${id}`)).refund).toBe("same_credit");
    expect(await member.balance()).toMatchObject({
      remaining: 5,
      credits: [credit],
    });
  });

  it("last at least 14 more days when the gym cancels", async () => {
    const { desk, member, credit } = await credited(5);
    const gymClass = await desk.gymClass();
    await member.book(gymClass, credit.id);
    await desk.post(`/sessions/${gymClass.id}/cancel`);
    expect(await member.balance()).toMatchObject({
      remaining: 5,
      credits: [
        { id: credit.id, status: "available", expiresOn: "2027-03-15" },
      ],
    });
  });

  it("keep their booking when its class moves outside their dates", async () => {
    const { desk, member, credit } = await credited(5);
    const gymClass = await desk.gymClass();
    await member.book(gymClass, credit.id);
    await desk.patch(`/sessions/${gymClass.id}`, { localDate: "2027-03-07" });
    expect((await member.sees(gymClass)).booking.status).toBe("booked");
  });

  it("read as expired the day after their last, before the job has run", async () => {
    const { member, setClock } = await credited(5);
    setClock("2027-03-04T23:59:59Z");
    expect((await member.balance()).credits[0].status).toBe("available");
    setClock("2027-03-05T00:00:00Z");
    expect((await member.balance()).credits[0].status).toBe("expired");
  });
});
