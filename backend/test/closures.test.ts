import { describe, expect, it } from "vitest";
import { dump, keyed } from "./support/gym";
import {
  alertsDuring,
  NEXT_MONDAY,
  openTimetable,
  showing,
  wholeWeeks,
} from "./support/timetable";

const REPAIRS = {
  ...wholeWeeks(NEXT_MONDAY, 2),
  reason: "Floor repairs",
  extendMemberships: true,
};

const endDateOf = async (member) => (await member.balance()).membership.endDate;

describe("a closure", () => {
  it("cancels and refunds its days, extends everyone, and alerts each member once, however often it is sent", async () => {
    const gym = await openTimetable();
    const { desk, db } = gym;
    const regular = await gym.regular({ endDate: "2027-06-30" });
    const idle = await desk.member({ endDate: "2027-06-30" });
    const weeks = [await gym.published(), await gym.published("2027-03-15")];
    const open = await gym.published("2027-03-22");
    const credit = await desk.grant(idle, 0, 10);

    const untouched = await dump(db);
    const facts = await desk.post("/closures/preview", REPAIRS);
    expect(await dump(db)).toEqual(untouched);
    expect(facts).toEqual({ classes: 2, refunds: 2, extended: 2, alerted: 2 });
    const alerts = await alertsDuring([regular, idle], async () => {
      await desk.post("/closures", REPAIRS, keyed("once"));
      await desk.post("/closures", REPAIRS, keyed("once"));
    });
    expect(alerts).toMatchObject(
      ["2 bookings", "make-up"].map((part) => [
        {
          type: "gym_closed",
          body: expect.stringContaining(part),
          detail: "Floor repairs",
        },
      ]),
    );
    expect(await regular.remaining()).toBe(9);
    expect(await endDateOf(idle)).toBe("2027-07-14");
    expect((await idle.balance()).credits[0].expiresOn > credit.expiresOn).toBe(
      true,
    );
    expect(await gym.classesOf(weeks[1], idle)).toMatchObject([
      { status: "cancelled", changeNote: "Floor repairs" },
    ]);
    expect(await gym.classesOf(open)).toMatchObject([{ status: "scheduled" }]);
    expect((await idle.get("/closures")).items).toMatchObject([REPAIRS]);
  });

  it("extends, once, those who renew or join after it was entered, by the days still to come", async () => {
    const { desk, runJob, setClock } = await openTimetable();
    const [renewer, returner, leaver] = await desk.members(3, {
      endDate: "2027-03-05",
    });
    await desk.post("/closures", REPAIRS);
    const renew = ({ id }) => desk.post(`/members/${id}/renew`, { months: 3 });
    await renew(renewer);
    const joiner = await desk.member({ endDate: "2027-06-30" });
    const [alerts] = await alertsDuring([renewer], async () => {
      await runJob();
      await runJob();
    });
    expect(alerts).toMatchObject([
      {
        body: expect.stringMatching(/8 – 21 March.*19 June/),
        detail: "Floor repairs",
      },
    ]);

    setClock("2027-03-19T09:00Z");
    await renew(returner);
    await runJob();
    setClock("2027-03-22T09:00Z");
    await renew(leaver);
    await runJob();
    expect(
      await Promise.all([renewer, joiner, returner, leaver].map(endDateOf)),
    ).toEqual(["2027-06-19", "2027-07-14", "2027-06-22", "2027-06-22"]);
  });

  it("is not made if someone has booked since its preview", async () => {
    const gym = await openTimetable();
    const member = await gym.desk.member();
    const [gymClass] = await gym.classesOf(await gym.published());
    const facts = await gym.desk.post("/closures/preview", REPAIRS);
    await member.book(gymClass);
    expect(
      await gym.desk.outcome("POST", "/closures", REPAIRS, showing(facts)),
    ).toBe("409 FACTS_CHANGED");
    expect((await member.sees(gymClass)).booking.status).toBe("booked");
  });

  it("has no class built, added, moved or enrolled in it, and tells no regular of that", async () => {
    const gym = await openTimetable();
    const { desk, spin } = gym;
    await gym.weekly({ weekday: 5 });
    const regular = await gym.regular();
    const early = await gym.build("2027-03-15");
    for (const day of ["2027-03-10", "2027-03-17"])
      await desk.post("/closures", {
        fromDate: day,
        toDate: day,
        reason: "Holiday",
      });
    const late = await gym.build();
    const [friday, ...others] = await gym.classesOf(late);
    expect([friday.localDate, others, late.leftOut]).toEqual([
      "2027-03-12",
      [],
      [],
    ]);
    const closedDay = { localDate: "2027-03-10", localTime: "09:00" };
    expect([
      await desk.outcome("POST", `/weeks/${late.id}/sessions`, {
        classTypeId: spin.classTypeId,
        ...closedDay,
      }),
      await desk.outcome("PATCH", `/sessions/${friday.id}`, closedDay),
    ]).toEqual(["409 GYM_CLOSED", "409 GYM_CLOSED"]);
    expect(
      await alertsDuring([regular], async () => {
        for (const week of [early, late]) await gym.publish(week);
      }),
    ).toEqual([[]]);
    expect(await regular.remaining()).toBe(10);
  });

  it("is removed before it begins: classes and regulars come back, and the extension goes", async () => {
    const gym = await openTimetable();
    const { desk } = gym;
    const regular = await gym.regular({ endDate: "2027-06-30" });
    const [quitter, guest] = [await gym.regular(), await desk.member()];
    const before = await gym.published();
    const [gymClass] = await gym.classesOf(before, quitter);
    await quitter.delete(`/bookings/${gymClass.booking.id}`);
    await guest.book(gymClass);
    await desk.patch(`/sessions/${gymClass.id}`, { room: "Hall" });
    const closure = await desk.post("/closures", REPAIRS);
    const during = await gym.published("2027-03-15");

    const alerts = await alertsDuring([regular, guest], () =>
      desk.delete(`/closures/${closure.id}`),
    );
    expect(alerts).toMatchObject(Array(2).fill([{ type: "gym_reopened" }]));
    expect(await endDateOf(regular)).toBe("2027-06-30");
    expect(await regular.sees(gymClass)).toMatchObject({
      status: "changed",
      changeNote: "Now in Hall.",
      freePlaces: 9,
      booking: { source: "fixed" },
    });
    expect(await gym.classesOf(during)).toMatchObject([{ freePlaces: 8 }]);
    expect((await guest.get("/me/bookings?when=upcoming")).items).toEqual([]);
    expect((await guest.book(gymClass)).status).toBe("booked");
  });

  it("stays once it has begun, and spares a class that has started", async () => {
    const gym = await openTimetable();
    const [gymClass] = await gym.classesOf(await gym.published());
    gym.setClock("2027-03-10T18:10:00Z");
    const today = { fromDate: "2027-03-10", toDate: "2027-03-10" };
    const { id } = await gym.desk.post("/closures", { ...REPAIRS, ...today });
    expect((await gym.desk.sees(gymClass)).status).toBe("scheduled");
    expect(await gym.desk.outcome("DELETE", `/closures/${id}`)).toBe(
      "409 CLOSURE_BEGUN",
    );
  });

  it("that ends early gives back its last days, and keeps the extension for the others", async () => {
    const gym = await openTimetable();
    const member = await gym.regular({ endDate: "2027-06-30" });
    const weeks = [await gym.published(), await gym.published("2027-03-15")];
    const { id } = await gym.desk.post("/closures", REPAIRS);
    gym.setClock("2027-03-12T09:00:00Z");
    const end = (reopensOn) =>
      gym.desk.outcome("POST", `/closures/${id}/end`, { reopensOn });
    expect([await end("2027-03-11"), await end("2027-03-22")]).toEqual(
      Array(2).fill("400 INVALID_INPUT"),
    );
    expect(await alertsDuring([member], () => end("2027-03-13"))).toMatchObject(
      [[{ body: expect.stringContaining("5 July") }]],
    );
    expect(await endDateOf(member)).toBe("2027-07-05");
    expect(
      (await Promise.all(weeks.map((w) => gym.classesOf(w, member)))).flat(),
    ).toMatchObject([
      { status: "cancelled" },
      { booking: { source: "fixed" } },
    ]);
  });

  it("brings its classes back with the changes that were made meanwhile", async () => {
    const gym = await openTimetable();
    const { desk, spin } = gym;
    const week = await gym.published();
    const { id } = await desk.post("/closures", REPAIRS);
    await desk.patch(`/template/${spin.id}`, {
      time: "19:00",
      applyFrom: NEXT_MONDAY,
    });
    await desk.post("/substitutions", {
      ...wholeWeeks(NEXT_MONDAY),
      instructor: "Leo",
      substitute: "Mia",
    });
    expect(await gym.classesOf(week)).toMatchObject([{ status: "cancelled" }]);
    await desk.delete(`/closures/${id}`);
    expect(await gym.classesOf(week)).toMatchObject([
      { status: "changed", localTime: "19:00", instructor: "Mia" },
    ]);
  });

  it("that overlaps another extends no day twice, and its removal leaves the other's days closed", async () => {
    const gym = await openTimetable();
    const { desk } = gym;
    const member = await desk.member({ endDate: "2027-06-30" });
    const weeks = [await gym.published(), await gym.published("2027-03-15")];
    const first = await desk.post("/closures", REPAIRS);
    await desk.post("/closures", {
      ...REPAIRS,
      ...wholeWeeks("2027-03-15", 2),
      reason: "Painting",
    });
    expect(await endDateOf(member)).toBe("2027-07-21");
    await desk.delete(`/closures/${first.id}`);
    expect(await endDateOf(member)).toBe("2027-07-14");
    expect(
      (await Promise.all(weeks.map((week) => gym.classesOf(week)))).flat(),
    ).toMatchObject([
      { status: "scheduled", changeNote: null },
      { status: "cancelled", changeNote: "Painting" },
    ]);
  });

  it.each([
    ["the spring clock change", "2027-03-27", "2027-03-29", "2028-07-03"],
    ["the autumn clock change", "2027-10-30", "2027-11-01", "2028-07-03"],
    ["a year's end", "2027-12-24", "2028-01-02", "2028-07-10"],
  ])("counts whole days across %s", async (_, fromDate, toDate, endDate) => {
    const { desk } = await openTimetable();
    await desk.patch("/settings", { timeZone: "Europe/Madrid" });
    const member = await desk.member({ endDate: "2028-06-30" });
    const last = await desk.gymClass({ localDate: toDate, localTime: "23:30" });
    await desk.post("/closures", { ...REPAIRS, fromDate, toDate });
    expect(await endDateOf(member)).toBe(endDate);
    expect((await desk.sees(last)).status).toBe("cancelled");
  });

  it.each([
    [{ toDate: "2027-03-07" }, "toDate"],
    [{ toDate: "2029-01-01" }, "toDate"],
    [{ fromDate: "2027-02-01", toDate: "2027-02-02" }, "toDate"],
    [{ fromDate: "2027-02-01" }, "fromDate"],
    [{ fromDate: "soon" }, "fromDate"],
    [{ reason: " " }, "reason"],
  ])("refuses %o", async (wrong, field) => {
    const { desk } = await openTimetable();
    const { status, body } = await desk.call("POST", "/closures", {
      ...REPAIRS,
      ...wrong,
    });
    expect([status, field in body.fields]).toEqual([400, true]);
  });
});

describe("a substitution", () => {
  it("changes one instructor's classes on its days, in weeks built later too, with one alert each", async () => {
    const gym = await openTimetable();
    const { desk } = gym;
    await gym.weekly({ weekday: 5 });
    await gym.weekly({ name: "Yoga", weekday: 5, instructor: "Nora" });
    const member = await desk.member();
    const week = await gym.published();
    for (const gymClass of await gym.classesOf(week))
      await member.book(gymClass);
    const sick = {
      fromDate: NEXT_MONDAY,
      toDate: "2027-03-17",
      instructor: "leo",
      substitute: "Nora",
    };
    expect(await desk.post("/substitutions/preview", sick)).toMatchObject({
      classes: [{ clashes: false }, { clashes: true }],
      alerted: 1,
    });
    expect(
      await alertsDuring([member], () => desk.post("/substitutions", sick)),
    ).toMatchObject([
      [
        {
          type: "class_changed",
          body: "Spin, Wed 10 Mar, 18:00. Now with Nora. Spin, Fri 12 Mar, 18:00. Now with Nora.",
        },
      ],
    ]);
    const later = await gym.classesOf(await gym.build("2027-03-15"));
    expect(later.map(({ instructor }) => instructor)).toEqual([
      "Nora",
      "Leo",
      "Nora",
    ]);
  });
});

describe("an announcement", () => {
  it("alerts every active member, shows until its day, and can be withdrawn", async () => {
    const { desk, setClock } = await openTimetable();
    const [member, gone] = await desk.members(2);
    await desk.post(`/members/${gone.id}/deactivate`);
    const shown = async () => (await member.get("/announcements")).items;
    const body = { text: "New {{bikes}} <b>today</b>", until: "2027-03-02" };
    expect(await desk.post("/announcements/preview", body)).toEqual({
      alerted: 1,
    });
    expect(await member.outcome("POST", "/announcements", body)).toMatch(
      /^403/,
    );
    await desk.post("/announcements", body);
    expect(await member.notices()).toMatchObject([
      { type: "announcement", body: body.text },
    ]);
    const other = await desk.post("/announcements", { ...body, text: "Oops" });
    await desk.delete(`/announcements/${other.id}`);
    setClock("2027-03-02T23:59:00Z");
    expect(await shown()).toMatchObject([body]);
    setClock("2027-03-03T00:00:00Z");
    expect(await shown()).toEqual([]);
    expect(await desk.outcome("POST", "/announcements", body)).toBe(
      "400 INVALID_INPUT",
    );
  });
});
