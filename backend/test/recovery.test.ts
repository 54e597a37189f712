import { describe, expect, it } from "vitest";
import { DAY, dump, HOUR, keyed, openGym, tally } from "./support/gym";

const march = (from, to) => ({
  fromDate: `2027-03-${String(from).padStart(2, "0")}`,
  toDate: `2027-03-${String(to).padStart(2, "0")}`,
});
const asking = (range, note) => [
  "POST",
  "/recovery-requests",
  { ...range, note },
];

async function asked(note = "I was ill") {
  const gym = await openGym();
  const member = await gym.desk.member({ sessions: 0 });
  const request = await member.ok(...asking(march(2, 10), note));
  const deciding = (decision, terms) => [
    "POST",
    `/requests/${request.id}/decision`,
    { decision, ...terms },
  ];
  const own = async () => (await member.get("/recovery-requests")).items[0];
  return { ...gym, member, request, deciding, own };
}

describe("asking", () => {
  it("keeps to the rules of the range", async () => {
    const { desk } = await openGym();
    const member = await desk.member({ endDate: "2027-04-15" });
    for (const [range, outcome, note] of [
      [{ fromDate: "2027-02-28", toDate: "2027-03-02" }, "400 INVALID_INPUT"],
      [march(5, 4), "400 INVALID_INPUT"],
      [{ fromDate: "2027-03-01", toDate: "2027-04-01" }, "400 INVALID_INPUT"],
      [
        { fromDate: "2027-04-10", toDate: "2027-04-16" },
        "409 OUTSIDE_MEMBERSHIP",
      ],
      [march(1, 2), "400 INVALID_INPUT", "x".repeat(501)],
      [march(1, 31), "200", "🏋".repeat(500)],
      [march(31, 31), "409 RANGE_OVERLAPS"],
      [{ fromDate: "2027-04-01", toDate: "2027-04-01" }, "200"],
      [{ fromDate: "2027-04-15", toDate: "2027-04-15" }, "200"],
      [
        { fromDate: "2027-04-05", toDate: "2027-04-06" },
        "409 TOO_MANY_PENDING",
      ],
    ]) {
      expect(
        await member.outcome(...asking(range, note)),
        JSON.stringify(range),
      ).toBe(outcome);
    }
  });

  it("points an ended membership to renewal", async () => {
    const { desk } = await openGym();
    const { body } = await (
      await desk.member({ endDate: "2027-02-20" })
    ).call(...asking(march(2, 3)));
    expect(body).toEqual({
      code: "MEMBERSHIP_ENDED",
      message: expect.stringContaining("renewal"),
    });
  });

  it("makes one request from a retried send, and tells staff's open app", async () => {
    const { desk } = await openGym();
    const [member, stream] = [await desk.member(), await desk.stream()];
    await Promise.all(
      [1, 2].map(() => member.ok(...asking(march(2, 3)), keyed("send"))),
    );
    expect(await desk.get("/requests?status=pending")).toMatchObject({
      pendingCount: 1,
      items: [{ memberName: member.fullName }],
    });
    await expect.poll(() => stream.topics).toContain("requests");
  });

  it("expires after its last day, before the job has run, and then no longer counts", async () => {
    const { desk, deciding, own, setClock, runJob } = await asked();
    setClock("2027-03-11T00:00:00Z");
    const expired = await own();
    expect(expired).toMatchObject({
      status: "expired",
      timeline: [
        { status: "pending" },
        { status: "expired", by: null, localDate: "2027-03-11" },
      ],
    });
    expect(await desk.outcome(...deciding("approve", march(12, 14)))).toBe(
      "409 ALREADY_DECIDED",
    );
    expect(await desk.get("/requests?status=pending")).toEqual({
      items: [],
      pendingCount: 0,
    });
    await runJob();
    expect(await own()).toEqual(expired);
  });
});

describe("deciding", () => {
  it("grants exactly one credit for the dates, and keeps the words out of the notice", async () => {
    const { desk, member, request, deciding, own } =
      await asked("private note");
    await desk.ok(...deciding("approve", { reason: "private reason" }));
    expect(await own()).toMatchObject({
      status: "approved",
      reason: "private reason",
      timeline: [
        { by: member.fullName },
        { by: "Gym owner", localTime: "09:00" },
      ],
    });
    expect(await member.balance()).toMatchObject({
      remaining: 0,
      credits: [
        {
          validFrom: "2027-03-02",
          expiresOn: "2027-03-10",
          status: "available",
        },
      ],
    });
    const notices = await member.notices();
    expect(notices).toMatchObject([
      { type: "recovery_decided", requestId: request.id },
    ]);
    expect(JSON.stringify(notices)).not.toContain("private");
  });

  it("can change the dates, within the same rules", async () => {
    const { desk, deciding } = await asked();
    expect(
      await desk.outcome(...deciding("approve", { toDate: "2027-05-01" })),
    ).toBe("400 INVALID_INPUT");
    expect(
      (await desk.ok(...deciding("approve", march(15, 20)))).credit,
    ).toMatchObject({ validFrom: "2027-03-15", expiresOn: "2027-03-20" });
  });

  it("approves and books as one, or does neither if the class has filled", async () => {
    const { desk, db, deciding, own, pass } = await asked();
    const { gymClass, freeThePlace } = await desk.fullClass();
    const before = await dump(db);
    expect(
      await desk.outcome(...deciding("approve", { sessionId: gymClass.id })),
    ).toBe("409 CLASS_FULL");
    expect(await dump(db)).toEqual(before);
    await freeThePlace();
    await desk.ok(...deciding("approve", { sessionId: gymClass.id }));
    expect(await own()).toMatchObject({
      credit: { status: "used" },
      place: { status: "booked", session: { id: gymClass.id } },
    });
    pass(3 * DAY);
    expect((await own()).place.status).toBe("attended");
  });

  it("has one winner in a race, and tells each loser who that was", async () => {
    const { desk, member, request, deciding, own } = await asked();
    const colleague = await desk.member({
      role: "staff",
      fullName: "Dana Desk",
    });
    const replies = await Promise.all([
      desk.call(...deciding("approve")),
      colleague.call(...deciding("approve")),
      colleague.call(...deciding("reject")),
      member.call("DELETE", `/recovery-requests/${request.id}`),
    ]);
    expect(tally(replies.map(({ status }) => status))).toEqual({
      200: 1,
      409: 3,
    });
    const { status, timeline } = await own();
    for (const { body } of replies.filter((reply) => reply.status === 409)) {
      expect(body).toEqual({
        code: "ALREADY_DECIDED",
        message: expect.stringContaining(`${timeline[1].by} already`),
      });
    }
    expect((await member.balance()).credits).toHaveLength(
      status === "approved" ? 1 : 0,
    );
  });

  it("can be revoked, with a reason, only while the credit is unused", async () => {
    const { desk, member, request, deciding, own } = await asked();
    const revoking = (reason) => [
      "POST",
      `/requests/${request.id}/revoke`,
      { reason },
    ];
    expect(await desk.outcome(...revoking("Too soon"))).toBe(
      "409 NOT_APPROVED",
    );
    const { credit } = await desk.ok(...deciding("approve"));
    const [open, { gymClass: full }] = [
      await desk.gymClass(),
      await desk.fullClass(),
    ];
    const { id } = await member.book(open, credit.id);
    expect(await desk.outcome(...revoking("A mistake"))).toBe(
      "409 CREDIT_IN_USE",
    );
    await member.delete(`/bookings/${id}`);
    await member.queue(full, credit.id);
    expect((await own()).place.status).toBe("waiting");
    expect(await desk.outcome(...revoking(""))).toBe("400 INVALID_INPUT");
    await desk.ok(...revoking("A mistake"));
    expect(await own()).toMatchObject({
      status: "revoked",
      reason: "A mistake",
      credit: { status: "revoked" },
      place: null,
    });
    expect(
      await member.outcome("POST", "/bookings", {
        sessionId: open.id,
        creditId: credit.id,
      }),
    ).toBe("409 CREDIT_NOT_VALID");
  });

  it("lists the queue oldest first, by kind, and the history latest first", async () => {
    const { desk, member, request, deciding, pass } = await asked();
    pass(HOUR);
    const renewal = await member.post("/renewal-requests", { months: 3 });
    const ids = async (query) =>
      (await desk.get(`/requests?${query}`)).items.map(({ id }) => id);
    expect([
      await ids("status=pending"),
      await ids("status=pending&kind=renewal"),
    ]).toEqual([[request.id, renewal.id], [renewal.id]]);
    await desk.post(`/requests/${renewal.id}/decision`, { decision: "reject" });
    pass(HOUR);
    await desk.ok(...deciding("approve"));
    expect([await ids("status=closed"), await ids("status=rejected")]).toEqual([
      [request.id, renewal.id],
      [renewal.id],
    ]);
  });

  it("has the member's recent record in front of it", async () => {
    const { desk, pass } = await openGym();
    const member = await desk.member();
    await member.delete(
      `/bookings/${(await member.book(await desk.gymClass({ inMinutes: 30 }))).id}`,
    );
    const missed = await member.book(await desk.gymClass({ inMinutes: 60 }));
    await desk.grant(member);
    const [open, booked] = [
      await desk.gymClass(),
      await desk.gymClass(),
      await desk.fullClass(),
      await desk.gymClass({ inDays: 6 }),
    ];
    await member.book(booked);
    pass(DAY);
    await desk.put(`/bookings/${missed.id}/no-show`, { noShow: true });
    const facts = () =>
      desk.get(
        `/members/${member.id}/recovery-facts?fromDate=2027-03-02&toDate=2027-03-05`,
      );
    expect(await facts()).toMatchObject({
      lateCancels: 1,
      noShows: 1,
      recoveriesGranted: 1,
      unusedCredits: [{}, {}],
      classesWithRoom: [{ id: open.id }],
    });
    pass(30 * DAY);
    expect(await facts()).toMatchObject({
      lateCancels: 0,
      noShows: 0,
      recoveriesGranted: 1,
    });
    pass(60 * DAY);
    expect((await facts()).recoveriesGranted).toBe(0);
  });
});

describe("the credit", () => {
  it("says when its weeks are not published, and its holder is told when they are", async () => {
    const { desk } = await openGym();
    const [gymClass, member] = [
      await desk.gymClass({ draft: true }),
      await desk.member(),
    ];
    await desk.gymClass({ inDays: 6, draft: true });
    const credit = await desk.grant(member, 1, 4);
    const classes = () => member.get(`/me/credits/${credit.id}/sessions`);
    expect(await classes()).toEqual({
      items: [],
      awaitsPublishing: true,
      obstacle: null,
    });
    await desk.publish(gymClass);
    expect(await classes()).toMatchObject({
      items: [{ id: gymClass.id }],
      awaitsPublishing: false,
    });
    expect((await member.notices())[0]).toMatchObject({
      type: "credit_week_published",
      creditId: credit.id,
    });
  });

  it("gets one reminder, three days before its end, in the daytime, unless it is used", async () => {
    const { desk, setClock, runJob } = await openGym();
    const [idle, keen] = await desk.members(2);
    await desk.grant(idle, 0, 9);
    await keen.book(
      await desk.gymClass({ inDays: 9 }),
      (await desk.grant(keen, 0, 9)).id,
    );
    const reminders = async (member) =>
      (await member.noticeTypes()).filter((type) => type === "credit_ending")
        .length;
    for (const [instant, count] of [
      ["06T20:00", 0],
      ["07T03:00", 0],
      ["07T08:00", 1],
      ["08T12:00", 1],
    ]) {
      setClock(`2027-03-${instant}:00Z`);
      await runJob();
      expect([await reminders(idle), await reminders(keen)]).toEqual([
        count,
        0,
      ]);
    }
  });
});
