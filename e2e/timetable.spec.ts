// The desk's larger jobs, each within its number of taps on a phone. A filled field counts as one tap.
import { expect, test } from "./support/fixtures";
import { lookingAt } from "./support/looking";

const look = lookingAt("timetable");

/** Counts every step that it passes on to the app. */
function counted(app) {
  const steps = {
    tap: app.tap,
    choose: app.choose,
    fill: app.fill,
    setTime: app.setTime,
    tick: (name) => app.top.getByRole("checkbox", { name }).click(),
    flip: (name) => app.top.getByRole("switch", { name, exact: true }).click(),
  };
  const desk = { taps: 0 };
  for (const [name, step] of Object.entries(steps))
    desk[name] = (...args) => {
      desk.taps += 1;
      return step(...args);
    };
  return desk;
}

/** Leo's Spin on Tuesdays and Thursdays, with its regulars, published for three weeks. */
async function runningGym({ desk }, regulars = 1) {
  const { items: template } = await desk.post("/template/days", {
    classTypeId: (await desk.classType()).id,
    weekdays: [2, 4],
    time: "18:00",
    instructor: "Leo",
  });
  const members = await desk.members(regulars, { endDate: "2027-06-30" });
  await desk.post("/fixed-slots", {
    memberIds: members.map(({ id }) => id),
    templateIds: template.map(({ id }) => id),
  });
  for (const startDate of ["2027-03-01", "2027-03-08", "2027-03-15"]) {
    const week = await desk.post("/weeks", { startDate, fromTemplate: true });
    await desk.post(`/weeks/${week.id}/publish`);
  }
  return members;
}

const comingClassesOf = async (member) =>
  (await member.get("/me/bookings?when=upcoming")).items
    .map(({ session }) => session)
    .sort((a, b) => a.startsAt.localeCompare(b.startsAt));

const TIMETABLE = [
  ["Spin", "07:00", ["Mon – Fri"], "Leo", "Bike room"],
  ["Spin", "19:00", ["Mon, Wed, Fri", "Sun"]],
  ["Yoga", "09:30", ["Mon – Fri"], "Nora", "Studio 2"],
  ["Yoga", "20:00", ["Tue, Thu"]],
  ["Yoga", "11:00", ["Sat, Sun"]],
  ["Pilates", "12:30", ["Mon – Fri"]],
  ["Strength", "18:00", ["Mon – Fri"], "Sam", "Main floor"],
  ["Strength", "08:00", ["Mon – Fri", "Sat"]],
  ["Boxing", "20:00", ["Mon, Wed, Fri"], "Dana", "Studio 1"],
  ["Boxing", "10:00", ["Sat, Sun", "Fri"]],
];

test("a timetable of 40 classes, in 70 taps", async ({ demo, open }) => {
  const staff = await open(demo, demo.desk);
  const desk = counted(staff);
  await desk.tap("Template");
  await desk.tap("Add to the template");
  let last;
  for (const row of TIMETABLE) {
    const [name, time, [days, extraDay], instructor, room] = row;
    if (name !== last) await desk.fill("New class type", name);
    await desk.choose(days);
    if (extraDay) await desk.tick(extraDay);
    await desk.setTime(time);
    if (instructor) await desk.fill("Instructor", instructor);
    if (room) await desk.fill("Room", room);
    if (row === TIMETABLE[2]) await look(staff, "AddToTemplate");
    await desk.tap(row === TIMETABLE.at(-1) ? "Save" : "Save and add another");
    await expect(
      staff.top.getByRole("checkbox", { checked: true }),
    ).toHaveCount(0);
    last = name;
  }
  await staff.seesNoSheet();
  const { items } = await demo.desk.get("/template");
  expect(items).toHaveLength(40);
  expect(items.filter(({ instructor }) => instructor === "Nora")).toHaveLength(
    14,
  );
  expect(desk.taps).toBeLessThanOrEqual(70);
});

test("a weekly class moves with its nine regulars, in 6 taps", async ({
  demo,
  open,
}) => {
  const members = await runningGym(demo, 9);
  const staff = await open(demo, demo.desk);
  const desk = counted(staff);
  await desk.tap("Template");
  await staff
    .button(/^18:00 Spin/)
    .first()
    .click();
  desk.taps += 1;
  await desk.choose("Wed");
  await desk.setTime("19:00");
  await look(staff, "TemplateClass");
  await desk.tap("Save");
  await staff.sees("9 regulars move with it");
  await staff.sees("3 classes change in the weeks already built");
  await desk.tap("Change class");
  await staff.seesNoSheet();
  for (const member of members)
    expect((await comingClassesOf(member))[4]).toMatchObject({
      localDate: "2027-03-17",
      localTime: "19:00",
    });
  expect(desk.taps).toBeLessThanOrEqual(6);
});

test("60 regulars get two slots each, in 200 taps", async ({ demo, open }) => {
  const classTypeId = (await demo.desk.classType()).id;
  const times = ["07:00", "09:00", "12:00", "17:00", "18:00", "19:00"];
  for (const time of times)
    await demo.desk.post("/template/days", {
      classTypeId,
      weekdays: [2, 4],
      time,
    });
  const names = Array.from({ length: 60 }, (_, n) => `Regular ${100 + n}`);
  for (const fullName of names) await demo.desk.post("/members", { fullName });
  const staff = await open(demo, demo.desk);
  const desk = counted(staff);
  await desk.tap("Template");
  for (const [index, time] of times.entries()) {
    await staff
      .button(new RegExp(`^${time} Spin`))
      .first()
      .click();
    desk.taps += 1;
    await desk.tap("Add regulars");
    await desk.tick("Thu");
    for (const name of names.slice(10 * index, 10 * index + 10)) {
      await desk.fill("Search members", name);
      await desk.flip(name);
    }
    if (index === 0) await look(staff, "AddRegulars");
    await desk.tap("Add 10 regulars");
    await expect(staff.button(/^Remove Regular/)).toHaveCount(10);
    await desk.tap("Close");
  }
  const { items } = await demo.desk.get("/template");
  expect(items.map(({ regulars }) => regulars)).toEqual(Array(12).fill(10));
  expect(desk.taps).toBeLessThanOrEqual(200);
});

test("a public holiday, in 6 taps, and members see why", async ({
  demo,
  open,
}) => {
  const [member] = await runningGym(demo);
  const [staff, app] = [await open(demo, demo.desk), await open(demo, member)];
  const desk = counted(staff);
  await desk.tap("More");
  await desk.tap("Close dates");
  await desk.fill("Reason", "Public holiday");
  await desk.tap("Thursday 4 March");
  await staff.sees("1 class is cancelled. 1 booking is refunded.");
  await look(staff, "Closure");
  await desk.tap("Close 4 March");
  await app.sees("Public holiday");
  expect(await member.remaining()).toBe(5);
  expect(desk.taps).toBeLessThanOrEqual(6);

  await staff.seesNoSheet();
  await staff.tap("Reopen 4 March");
  await staff.sees("1 class is back on");
  await staff.tap("Reopen");
  await expect.poll(member.remaining).toBe(4);
});

test("two weeks closed and everyone extended, in 8 taps", async ({
  demo,
  open,
}) => {
  const members = await runningGym(demo, 2);
  const staff = await open(demo, demo.desk);
  const desk = counted(staff);
  await desk.tap("More");
  await desk.tap("Close dates");
  await desk.fill("Reason", "Floor repairs");
  await desk.tap("Monday 8 March");
  await desk.tap("Sunday 21 March");
  await desk.flip("Extend every membership");
  await staff.sees("2 memberships are extended");
  await desk.tap("Close 8 – 21 March");
  await staff.seesNoSheet();
  for (const member of members)
    expect((await member.balance()).membership.endDate).toBe("2027-07-14");
  expect(desk.taps).toBeLessThanOrEqual(8);
});

test("an instructor off for a week, in 7 taps", async ({ demo, open }) => {
  const [member] = await runningGym(demo);
  const staff = await open(demo, demo.desk);
  const desk = counted(staff);
  await desk.tap("More");
  await desk.tap("Replace instructor");
  await desk.choose("Leo");
  await desk.fill("Substitute", "Nora");
  await desk.tap("Monday 8 March");
  await desk.tap("Sunday 14 March");
  await staff.sees("2 classes change now");
  await look(staff, "Substitution");
  await desk.tap("Replace and alert");
  await staff.seesNoSheet();
  expect(
    (await comingClassesOf(member)).map(({ instructor }) => instructor),
  ).toEqual(["Leo", "Leo", "Nora", "Nora", "Leo", "Leo"]);
  expect(desk.taps).toBeLessThanOrEqual(7);
});

test("all members are told something, in 4 taps", async ({ demo, open }) => {
  const [member] = await runningGym(demo);
  const [staff, app] = [await open(demo, demo.desk), await open(demo, member)];
  const desk = counted(staff);
  await desk.tap("More");
  await desk.tap("Announce");
  await desk.fill("Message", "New bikes are in");
  await look(staff, "Announce");
  await desk.tap("Send to everyone");
  await expect(app.part("announcements")).toHaveText("New bikes are in");
  expect(desk.taps).toBeLessThanOrEqual(4);

  await staff.seesNoSheet();
  await staff.tap("Withdraw");
  await staff.sees("Withdraw this announcement?");
  await staff.tap("Withdraw");
  await expect(app.part("announcements")).toHaveCount(0);
});

test("next week is published with no tap, once the gym has chosen that", async ({
  demo,
  open,
}) => {
  await runningGym(demo);
  const staff = await open(demo, demo.desk);
  await staff.tap("Settings");
  await staff.tap(/^Publish by itself/);
  await staff.choose("2 weeks");
  await staff.tap("Save");
  await staff.seesNoSheet();
  await staff.tap("Back");
  await staff.sees("The next week goes out by itself on Mon 8 Mar, 08:00");
  await demo.setClock("2027-03-08T08:00:00Z");
  expect((await demo.desk.get("/weeks")).items.at(-1).startDate).toBe(
    "2027-03-22",
  );
});
