import { expect, it } from "vitest";
import { openGym } from "./support/gym";

const RANGE = "fromDate=2027-03-01&toDate=2027-03-14";

/**
 * Wednesday 3 March, Spin, 2 places: Ann comes, Bo is a no-show, Cy is left waiting, Di joins the waitlist and leaves.
 * Thursday 4 March, Yoga, 10 places: Ann cancels early, Bo cancels late, Cy comes on a recovery's make-up.
 * Friday 5 March, Yoga: Ann books, and the gym cancels the class.
 * Wednesday 10 March, Spin, 2 places: Ann comes. Friday 12 March, Yoga: Ann has booked, and it is still to come.
 * Cy and Di are granted a recovery each, and Bo's request is rejected.
 */
async function twoWeeks() {
  const gym = await openGym();
  const { desk, setClock } = gym;
  const [ann, bo, cy, di] = await Promise.all(
    ["=Ann", "Bo", "Cy", "Di"].map((fullName) =>
      desk.member({ fullName, email: `${fullName.at(-1)}@example.com` }),
    ),
  );
  const spin = await desk.gymClass({ inDays: 2, capacity: 2 });
  const yoga = await desk.gymClass({ name: "Yoga", inDays: 3 });
  const cancelled = await desk.gymClass({ name: "Yoga", inDays: 4 });
  await ann.book(spin);
  const missed = await bo.book(spin);
  await cy.queue(spin);
  await di.delete(`/waitlist/${(await di.queue(spin)).id}`);
  await ann.delete(`/bookings/${(await ann.book(yoga)).id}`);
  const dropped = await bo.book(yoga);
  await cy.book(yoga, (await desk.grant(cy)).id);
  await desk.grant(di);
  const request = await bo.post("/recovery-requests", {
    fromDate: "2027-03-02",
    toDate: "2027-03-05",
    note: "",
  });
  await desk.post(`/requests/${request.id}/decision`, {
    decision: "reject",
    reason: "Not this month",
  });
  await ann.book(cancelled);
  await desk.post(`/sessions/${cancelled.id}/cancel`);
  await ann.book(await desk.gymClass({ inDays: 9, capacity: 2 }));
  await ann.book(await desk.gymClass({ name: "Yoga", inDays: 11 }));

  setClock("2027-03-04T17:00:00Z");
  await desk.put(`/bookings/${missed.id}/attendance`, { mark: "no_show" });
  await bo.delete(`/bookings/${dropped.id}`);
  setClock("2027-03-11T09:00:00Z");
  return { ...gym, ann };
}

it("counts each figure as defined, whether or not the timed job has run", async () => {
  const { desk, runJob } = await twoWeeks();
  const figures = await desk.get(`/insights?${RANGE}`);
  expect(figures).toMatchObject({
    classes: 3,
    places: 2 + 10 + 2,
    placesFilled: 2 + 1 + 1,
    visits: 3,
    noShows: 1,
    lateCancels: 1,
    leftWaiting: 1,
    weeks: [
      { startDate: "2027-03-01", visits: 2 },
      { startDate: "2027-03-08", visits: 1 },
    ],
    weeklyClasses: [
      {
        name: "Spin",
        weekday: 3,
        time: "18:00",
        classes: 2,
        fullClasses: 1,
        places: 4,
        placesFilled: 3,
        leftWaiting: 1,
      },
      { name: "Yoga", weekday: 4, classes: 1, places: 10, placesFilled: 1 },
    ],
    recoveries: { asked: 3, granted: 2, used: 1 },
  });
  await runJob();
  expect(await desk.get(`/insights?${RANGE}`)).toEqual(figures);
});

it("includes both ends of its range, and by default the last twelve weeks", async () => {
  const { desk } = await twoWeeks();
  expect(
    await desk.get("/insights?fromDate=2027-03-04&toDate=2027-03-10"),
  ).toMatchObject({ visits: 2, noShows: 0, recoveries: { asked: 0 } });
  const { weeks, toDate, visits } = await desk.get("/insights");
  expect([weeks.length, toDate, visits]).toEqual([12, "2027-03-11", 3]);
});

it("dates a recovery by the gym's day", async () => {
  const { desk, setClock } = await openGym();
  await desk.patch("/settings", { timeZone: "Pacific/Auckland" });
  setClock("2027-03-01T20:00:00Z");
  await desk.grant(await desk.newAccount());
  const asked = async (day) =>
    (await desk.get(`/insights?fromDate=${day}&toDate=${day}`)).recoveries
      .asked;
  expect([await asked("2027-03-01"), await asked("2027-03-02")]).toEqual([
    0, 1,
  ]);
});

it.each([
  "fromDate=2027-03-02&toDate=2027-03-01",
  "fromDate=2020-01-01&toDate=2027-01-01",
  "fromDate=2027-02-30",
])("refuses %s", async (query) => {
  const { desk } = await openGym();
  for (const path of ["/insights", "/bookings/export"])
    expect(await desk.outcome("GET", `${path}?${query}`)).toBe(
      "400 INVALID_INPUT",
    );
});

it("exports every booking with its outcome, for staff only", async () => {
  const { desk, ann } = await twoWeeks();
  const csv = await desk.get(`/bookings/export?${RANGE}`);
  expect(csv.trim().split("\r\n")).toEqual([
    "Member,Email,Date,Time,Class,Instructor,Outcome,Paid with,Booked through",
    `"'=Ann",n@example.com,2027-03-03,18:00,Spin,Leo,Attended,Session,Booking`,
    "Bo,o@example.com,2027-03-03,18:00,Spin,Leo,No-show,Session,Booking",
    `"'=Ann",n@example.com,2027-03-04,18:00,Yoga,Leo,Cancelled,Session,Booking`,
    "Bo,o@example.com,2027-03-04,18:00,Yoga,Leo,Late cancel,Session,Booking",
    "Cy,y@example.com,2027-03-04,18:00,Yoga,Leo,Attended,Make-up,Make-up",
    `"'=Ann",n@example.com,2027-03-05,18:00,Yoga,Leo,Class cancelled,Session,Booking`,
    `"'=Ann",n@example.com,2027-03-10,18:00,Spin,Leo,Attended,Session,Booking`,
    `"'=Ann",n@example.com,2027-03-12,18:00,Yoga,Leo,Booked,Session,Booking`,
  ]);
  expect(await ann.outcome("GET", "/bookings/export")).toBe("403 STAFF_ONLY");
});
