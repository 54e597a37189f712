import { describe, expect, it } from "vitest";
import { dump } from "./support/gym";
import { alertsDuring, openTimetable, showing } from "./support/timetable";

const slotsOf = async (member) => (await member.get("/me/fixed-slots")).items;

describe("changing a template class", () => {
  it("moves its regulars with their seniority, and leaves built weeks alone unless asked", async () => {
    const gym = await openTimetable();
    const { desk, spin } = gym;
    const [first, second] = [await gym.regular(), await gym.regular()];
    const [out, draft] = [await gym.published(), await gym.build("2027-03-15")];
    const alerts = await alertsDuring([first], () =>
      desk.put(`/template/${spin.id}`, {
        ...spin,
        weekday: 4,
        time: "19:00",
        capacity: 1,
      }),
    );
    expect(alerts).toMatchObject([
      [
        {
          type: "fixed_slot_changed",
          body: "Your fixed slot in Spin (Wednesdays, 18:00) is now in Spin (Thursdays, 19:00). Classes already on the schedule stay as they are.",
        },
      ],
    ]);
    expect(await slotsOf(second)).toMatchObject([
      { weekday: 4, time: "19:00" },
    ]);
    expect(await gym.classesOf(out)).toMatchObject([
      { localTime: "18:00", status: "scheduled", freePlaces: 8 },
    ]);
    // The draft still has the old time, and its class is still theirs.
    expect((await gym.publish(draft)).enrolled).toBe(2);
    const later = await gym.published("2027-03-22");
    expect(await gym.classesOf(later, first)).toMatchObject([
      { localDate: "2027-03-25", booking: { source: "fixed" } },
    ]);
    expect(await gym.classesOf(later, second)).toMatchObject([
      { waitlistEntry: { position: 1 } },
    ]);
  });

  it("applies to built weeks from a date, with one alert each, as its preview says", async () => {
    const gym = await openTimetable();
    const { desk, spin, db } = gym;
    const [regular, guest] = [await gym.regular(), await desk.member()];
    const weeks = [];
    for (const monday of ["2027-03-01", "2027-03-08", "2027-03-15"])
      weeks.push(await gym.published(monday));
    for (const week of weeks) await guest.book((await gym.classesOf(week))[0]);
    const path = `/template/${spin.id}`;
    const change = { time: "19:00", applyFrom: "2027-03-08" };

    const untouched = await dump(db);
    const facts = await desk.patch(`${path}/preview`, change);
    expect(await dump(db)).toEqual(untouched);
    expect(facts).toEqual({
      before: { time: "18:00" },
      regulars: [regular.fullName],
      classes: 2,
      alerted: 2,
      leftOut: [],
    });
    const alerts = await alertsDuring([regular, guest], () =>
      desk.patch(path, change, showing(facts)),
    );
    expect(alerts.map((each) => each.length)).toEqual([1, 1]);
    expect(alerts[1][0].body).toMatch(/10 Mar, 19:00.*17 Mar, 19:00/);
    const seen = await Promise.all(weeks.map((w) => gym.classesOf(w, regular)));
    expect(seen.flat()).toMatchObject(
      ["18:00", "19:00", "19:00"].map((localTime) => ({
        localTime,
        booking: { status: "booked" },
      })),
    );
  });

  it("reaches a class that was added by hand, and keeps a week's own move and substitute", async () => {
    const gym = await openTimetable();
    const { desk, spin } = gym;
    const byHand = await desk.gymClass();
    const [moved] = await gym.classesOf(await gym.build());
    await desk.patch(`/sessions/${moved.id}`, {
      localTime: "07:00",
      instructor: "Nora",
    });
    await desk.patch(`/template/${spin.id}`, {
      time: "19:00",
      room: "Hall",
      applyFrom: "2027-03-01",
    });
    expect([await desk.sees(byHand), await desk.sees(moved)]).toMatchObject([
      { localTime: "19:00", room: "Hall" },
      { localTime: "07:00", room: "Hall", instructor: "Nora" },
    ]);
  });

  it("says which classes it cannot change: into the past, or to a time that the clocks skip", async () => {
    const gym = await openTimetable();
    const { desk, spin } = gym;
    await desk.patch("/settings", { timeZone: "Europe/Madrid" });
    await gym.published("2027-03-01");
    await gym.published("2027-03-22");
    const preview = (change) =>
      desk.patch(`/template/${spin.id}/preview`, {
        ...change,
        applyFrom: "2027-03-01",
      });
    expect(await preview({ weekday: 1, time: "07:00" })).toMatchObject({
      classes: 1,
      leftOut: [expect.stringContaining("already passed")],
    });
    expect(await preview({ weekday: 7, time: "02:30" })).toMatchObject({
      classes: 1,
      leftOut: [expect.stringContaining("clocks go forward")],
    });
  });

  it("leaves a member one slot where they would have two", async () => {
    const gym = await openTimetable();
    const member = await gym.regular();
    const [older] = await slotsOf(member);
    await gym.desk.post(`/members/${member.id}/fixed-slots`, {
      classTypeId: gym.spin.classTypeId,
      weekday: 4,
      time: "18:00",
    });
    await gym.desk.patch(`/template/${gym.spin.id}`, { weekday: 4 });
    expect(await slotsOf(member)).toMatchObject([{ id: older.id, weekday: 4 }]);
  });

  it("keeps each class's regulars when two of one type swap times", async () => {
    const gym = await openTimetable();
    const later = await gym.weekly({ time: "19:00" });
    const members = [await gym.regular(), await gym.regular({}, later)];
    await gym.desk.patch(`/template/${gym.spin.id}`, { time: "19:00" });
    const twins = await gym.classesOf(await gym.published());
    expect(twins.map(({ freePlaces }) => freePlaces)).toEqual([9, 9]);
    await gym.desk.patch(`/template/${later.id}`, { time: "18:00" });
    expect((await Promise.all(members.map(slotsOf))).flat()).toMatchObject([
      { time: "19:00" },
      { time: "18:00" },
    ]);
  });

  it("can end its slots when it is dropped", async () => {
    const gym = await openTimetable();
    const member = await gym.regular();
    await gym.desk.post(`/template/${gym.spin.id}/end`);
    expect(await slotsOf(member)).toEqual([]);
    expect(await member.noticeTypes()).toEqual(["fixed_slot_changed"]);
  });
});

describe("a fixed slot", () => {
  it("follows a class that is moved in one draft, however often", async () => {
    const gym = await openTimetable();
    const member = await gym.regular();
    const [built] = await gym.classesOf(await gym.build());
    const byHand = await gym.desk.gymClass({ draft: true });
    for (const gymClass of [built, byHand]) {
      for (const localTime of ["19:00", "20:00"])
        await gym.desk.patch(`/sessions/${gymClass.id}`, { localTime });
      expect((await gym.desk.publish(gymClass)).enrolled).toBe(1);
      expect((await member.sees(gymClass)).booking.source).toBe("fixed");
    }
  });

  it("that gets no place is named in its holder's one alert", async () => {
    const gym = await openTimetable();
    const { desk, spin } = gym;
    const member = await gym.regular();
    await desk.post(`/members/${member.id}/fixed-slots`, {
      classTypeId: spin.classTypeId,
      weekday: 5,
      time: "07:00",
    });
    await gym.published();
    expect(await member.notices()).toMatchObject([
      {
        type: "fixed_slot_missed",
        body: "There is no Spin, Fri 12 Mar, 07:00, so that slot has booked nothing. You are booked in 1 class in the week of 8 – 14 March.",
      },
    ]);
  });

  it("skips a pause in silence, and says when a weekly limit is why", async () => {
    const gym = await openTimetable();
    const { desk } = gym;
    const plan = await desk.post("/plans", {
      name: "Once a week",
      sessions: null,
      perWeek: 1,
    });
    const friday = await gym.weekly({ weekday: 5 });
    const [paused, limited] = [await gym.regular(), await gym.regular()];
    await desk.patch(`/members/${limited.id}/membership`, { planId: plan.id });
    await desk.post("/fixed-slots", {
      memberIds: [limited.id],
      templateIds: [friday.id],
    });
    await desk.post(`/members/${paused.id}/pauses`, {
      fromDate: "2027-03-08",
      toDate: "2027-03-14",
      extend: false,
    });
    expect(await alertsDuring([paused, limited], gym.published)).toMatchObject([
      [],
      [{ type: "fixed_slot_missed", body: expect.stringContaining("12 Mar") }],
    ]);
    expect([await paused.remaining(), await limited.remaining()]).toEqual([
      10, 10,
    ]);
  });

  it("rests while its holder is not a member", async () => {
    const gym = await openTimetable();
    const member = await gym.regular();
    const setRole = (role) => gym.desk.patch(`/members/${member.id}`, { role });
    await setRole("staff");
    expect((await gym.published()).enrolled).toBe(0);
    expect(
      (await gym.desk.get(`/template/${gym.spin.id}/regulars`)).items,
    ).toMatchObject([{ memberId: member.id, resting: true }]);
    await setRole("member");
    expect((await gym.published("2027-03-15")).enrolled).toBe(1);
  });

  it("books the weeks already published if asked, but no class twice and none that has started", async () => {
    const gym = await openTimetable();
    const { desk, spin } = gym;
    const member = await desk.member();
    await gym.published("2027-03-01");
    await member.book((await gym.classesOf(await gym.published()))[0]);
    await gym.published("2027-03-15");
    await gym.published("2027-03-22");
    gym.setClock("2027-03-04T09:00:00Z");
    const { classTypeId, weekday, time } = spin;
    const [alerts] = await alertsDuring([member], () =>
      desk.post(`/members/${member.id}/fixed-slots`, {
        ...{ classTypeId, weekday, time },
        bookPublished: true,
      }),
    );
    expect(alerts).toMatchObject([
      { body: "Your fixed slots have booked 2 more classes." },
    ]);
    expect(await member.remaining()).toBe(7);
  });

  it("is given to several members on several days at once, and not twice", async () => {
    const gym = await openTimetable();
    const { desk, spin } = gym;
    const { items } = await desk.post("/template/days", {
      classTypeId: spin.classTypeId,
      weekdays: [4, 2, 2],
      time: "07:00",
    });
    const body = {
      memberIds: (await desk.members(3)).map(({ id }) => id),
      templateIds: items.map(({ id }) => id),
    };
    expect(await desk.post("/fixed-slots", body)).toEqual({ added: 6 });
    expect(await desk.post("/fixed-slots", body)).toEqual({ added: 0 });
    expect((await desk.get("/template")).items).toMatchObject([
      { weekday: 2, regulars: 3 },
      { weekday: 3, regulars: 0 },
      { weekday: 4, regulars: 3 },
    ]);
  });
});

describe("a class type", () => {
  it("cannot be duplicated, and can be retired once the template has none of it", async () => {
    const { desk, spin } = await openTimetable();
    const type = { name: " SPIN", defaultCapacity: 5, durationMin: 30 };
    const path = `/class-types/${spin.classTypeId}`;
    const retire = () => desk.outcome("PATCH", path, { retired: true });
    expect(await desk.outcome("POST", "/class-types", type)).toBe(
      "409 CLASS_TYPE_EXISTS",
    );
    expect(await retire()).toBe("409 CLASS_TYPE_IN_TEMPLATE");
    await desk.delete(`/template/${spin.id}`);
    expect(await retire()).toBe("200");
    expect(await desk.outcome("POST", "/template", spin)).toBe(
      "409 CLASS_TYPE_RETIRED",
    );
    expect(await desk.patch(path, { retired: false })).toMatchObject({
      description: "All about Spin",
    });
    expect(await desk.outcome("POST", "/template", spin)).toBe("200");
  });
});
