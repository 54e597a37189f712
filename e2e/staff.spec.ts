import { expect, test } from "./support/fixtures";
import { lookingAt } from "./support/looking";

const WEDNESDAY = {
  name: "Boxing",
  localDate: "2027-03-03",
  localTime: "07:30",
};

const DESK = { viewport: { width: 1366, height: 768 } };

test("from nothing to a published week", async ({ demo, open }) => {
  const [staff, app] = [
    await open(demo, demo.desk),
    await open(demo, await demo.desk.member()),
  ];
  await staff.sees("2 steps left");
  await staff.tap("Enter the weekly timetable");
  await staff.tap("Add to the template");
  await staff.fill("New class type", "Boxing");
  await staff.top.getByRole("checkbox", { name: "Wed" }).click();
  await staff.setTime("07:30");
  await staff.fill("Instructor", "Dana");
  await staff.tap("Save");
  await staff.tap(/^07:30 Boxing/);
  await staff.tap("Copy to other days");
  await staff.choose("Mon, Wed, Fri");
  await staff.sees("Dana already has Boxing then (Wednesdays, 07:30)");
  await staff.tap("Cancel");
  await staff.tap("Discard");
  await staff.tap("Back");
  await staff.sees("1 step left");
  await staff.tap("Build from template");
  await expect(staff.card(WEDNESDAY)).toContainText("Dana · 12 of 12 free");

  await staff.tap("Add class");
  await staff.choose("Boxing");
  await staff.choose("Fri 5");
  await staff.tap("Add class");
  await staff.tap(/^18:00/);
  await staff.tap("Drop from the draft");
  await staff.tap("Drop class");
  await app.sees("No schedule published yet");
  await staff.tap("Publish");
  await staff.tap("Publish week");
  await expect(app.button(/^Book /)).toHaveCount(1);
  await expect(app.card(WEDNESDAY)).toBeVisible();
  await staff.sees("Members cannot book 8 – 14 March yet");
  await expect(staff.text("Getting started")).toHaveCount(0);
});

test("a change says how many it affects, and alerts them", async ({
  demo,
  open,
}) => {
  const [{ gymClass }, waiter] = [
    await demo.desk.fullClass(),
    await demo.desk.member(),
  ];
  await waiter.queue(gymClass);
  const [staff, app] = [await open(demo, demo.desk), await open(demo, waiter)];
  await staff.tap(/^18:00/);
  await staff.tap(/^Edit class/);
  await staff.setTime("19:15");
  await staff.tap("Save changes");
  await staff.sees("2 people will be alerted at once: 1 booked and 1 waiting");
  await staff.sees("Moved to Wed 3 Mar, 19:15");
  await staff.tap("Change and alert");
  await staff.seesNoSheet();
  await app.seesToast("Moved to Wed 3 Mar, 19:15");
});

test("an edit changes only its own field, whatever another desk has done meanwhile", async ({
  demo,
  open,
}) => {
  const gymClass = await demo.desk.gymClass();
  const staff = await open(demo, demo.desk);
  await staff.tap(/^18:00/);
  await staff.tap(/^Edit class/);
  await staff.fill("Room", "Annex");
  const theirs = { localTime: "19:00", capacity: 4 };
  await demo.desk.patch(`/sessions/${gymClass.id}`, theirs);
  await expect(staff.field("Capacity")).toHaveValue("4");
  await staff.tap("Save changes");
  await staff.tap("Change and alert");
  await staff.seesNoSheet();
  expect(await demo.desk.sees(gymClass)).toMatchObject({
    ...theirs,
    room: "Annex",
    changeNote: "Moved to Wed 3 Mar, 19:00. Now in Annex.",
  });
});

test("cancelling asks again if someone has booked since the sheet opened", async ({
  demo,
  open,
}) => {
  const [gymClass, member] = [
    await demo.desk.gymClass(),
    await demo.desk.member(),
  ];
  const staff = await open(demo, demo.desk);
  await staff.tap(/^18:00/);
  await staff.tap("Cancel this class");
  await staff.sees("Nobody is booked or waiting");
  await member.book(gymClass);
  await staff.sees("1 person will be alerted");
  await staff.tap("Cancel class");
  await staff.sees("nothing was done");
  expect((await member.sees(gymClass)).status).toBe("scheduled");
  await staff.tap("Cancel class");
  await staff.seesNoSheet();
  expect((await member.sees(gymClass)).status).toBe("cancelled");
});

test("the browser's Back button asks before it drops an edit", async ({
  demo,
  open,
}) => {
  await demo.desk.gymClass();
  const staff = await open(demo, demo.desk);
  await staff.tap(/^18:00/);
  await staff.tap(/^Edit class/);
  await staff.fill("Room", "Annex");
  await staff.page.goBack();
  await staff.tap("Keep editing");
  await expect(staff.field("Room")).toHaveValue("Annex");
});

test("the week in view lasts through a reload and a change of tab", async ({
  demo,
  open,
}) => {
  const staff = await open(demo, demo.desk);
  await staff.tap("Later week");
  await expect(staff.page).toHaveURL(/2027-03-08/);
  await staff.page.reload();
  await staff.tab("Members");
  await staff.tab("Week");
  await staff.sees("8 – 14 March");
});

test("a new time zone is found by searching, and says first what it does", async ({
  demo,
  open,
}) => {
  await demo.desk.gymClass();
  await demo.desk.gymClass({ inDays: 0 });
  const staff = await open(demo, demo.desk);
  await staff.tap("Settings");
  await staff.tap(/^Time zone/);
  await staff.tap("Use Pacific/Auckland");
  await staff.sees("Spin, Mon 1 Mar, 18:00 cannot be at that time");
  await staff.tap(/^Time zone/);
  await staff.fill("Search zones", "est");
  await staff.tap(/^America\/New York/);
  await staff.sees("It is Mon 1 Mar, 04:00 there");
  await staff.sees("2 coming classes keep their clock times");
  await staff.tap("Save");
  await staff.seesNoSheet();
  expect((await demo.desk.get("/gym")).timeZone).toBe("America/New_York");
});

test("a coach sees published weeks, their own classes first, and nothing to change", async ({
  demo,
  open,
}) => {
  const { desk } = demo;
  await desk.gymClass({ inDays: 1 });
  await desk.gymClass({ name: "Yoga", inDays: 3, instructor: "Nora" });
  await desk.gymClass({ inDays: 8, draft: true });
  const coach = await open(
    demo,
    await desk.member({
      role: "coach",
      instructorName: "Nora",
      membership: undefined,
    }),
  );
  await coach.sees("Your classes");
  await expect(coach.button(/^18:00/)).toContainText(["Yoga", "Spin"]);
  await expect(coach.button(/^(Add class|Template|More)$/)).toHaveCount(0);
  await coach.tap("Later week");
  await coach.sees("That week is not published yet");
});

test("40 classes fit a 1366×768 window, with the roster beside them", async ({
  demo,
  open,
}) => {
  const { desk } = demo;
  const classTypeId = (await desk.classType()).id;
  const times = ["07:00", "09:30", "12:30", "17:00", "18:00", "19:00", "20:00"];
  for (const [index, time] of times.entries())
    await desk.post("/template/days", {
      classTypeId,
      time,
      instructor: "Leo",
      weekdays: index < 5 ? [1, 2, 3, 4, 5, 6] : [1, 2, 3, 4, 5],
    });
  const week = await desk.post("/weeks", {
    startDate: "2027-03-01",
    fromTemplate: true,
  });
  await desk.post(`/weeks/${week.id}/publish`);
  const last = (await desk.get(`/weeks/${week.id}/sessions`)).items.at(-1);
  const member = await desk.member();
  const staff = await open(demo, desk, DESK);
  const tiles = staff.button(/ of 10 booked/);
  await expect(tiles).toHaveCount(40);
  for (const tile of await tiles.all())
    await expect(tile).toBeInViewport({ ratio: 1 });
  await member.book(last);
  await expect(staff.card(last)).toContainText("1/10");
  await lookingAt("desk")(staff, "WeekGrid");
  await staff.card(last).click();
  await staff.sees(member.fullName);
  await expect(tiles.first()).toBeVisible();
  await staff.goto("template");
  await expect(staff.button(/10 places/)).toHaveCount(40);
  await lookingAt("desk")(staff, "TemplateGrid");
});
