import { memberOnPlan } from "../backend/test/support/onPlan";
import { expect, test } from "./support/fixtures";

async function openRoster(open, demo, gymClass, person = demo.desk) {
  const app = await open(demo, person);
  await app.goto(`roster/${gymClass.id}`);
  return app;
}

const markOf = (app, name, mark) =>
  app.page
    .getByRole("radiogroup", { name: `Attendance of ${name}` })
    .getByRole("radio", { name: mark });

test("the desk books someone past a page of deactivated members, removes someone, and queues someone", async ({
  demo,
  open,
}) => {
  const gymClass = await demo.desk.gymClass({ capacity: 2 });
  for (let n = 0; n < 10; n++) {
    const { id } = await demo.desk.newAccount({ fullName: `Aaron ${n}` });
    await demo.desk.post(`/members/${id}/deactivate`);
  }
  const zoe = await demo.desk.member({ fullName: "Zoë Müller" });
  const sam = await demo.desk.member({ fullName: "Sam Lee" });
  await demo.desk.newAccount({ fullName: "Old Tom", email: undefined });
  await sam.book(gymClass);
  const staff = await openRoster(open, demo, gymClass);
  await staff.tap("Book someone");
  await expect(staff.button(/^Zoë Müller/)).toBeVisible();
  await expect(staff.button(/^Sam Lee/)).toHaveCount(0);
  await staff.fill("Search members", "muller");
  await expect(staff.button(/^Old Tom/)).toHaveCount(0);
  await staff.tap(/^Zoë Müller/);
  await staff.seesFigure("Booked", 2);
  await staff.tap("Add to waitlist");
  await staff.tap(/^Old Tom/);
  await staff.seesFigure("Waiting", 1);
  await staff.tap("Sam Lee");
  await staff.tap("Remove and refund");
  await expect(staff.button("Old Tom From the waitlist")).toBeVisible();
  expect([await zoe.remaining(), await sam.remaining()]).toEqual([9, 10]);
});

test("the desk is warned before it books past a weekly limit", async ({
  demo,
  open,
}) => {
  const member = await memberOnPlan(demo.desk, { perWeek: 1 });
  await member.book(await demo.desk.gymClass());
  const staff = await openRoster(
    open,
    demo,
    await demo.desk.gymClass({ inDays: 3 }),
  );
  await staff.tap("Book someone");
  await staff.tap(new RegExp(`^${member.fullName}`));
  await staff.tap("Book past the limit");
  await staff.seesFigure("Booked", 1);
});

test("a coach marks each person with one tap, and gives a no-show's place to a walk-in", async ({
  demo,
  open,
}) => {
  const gymClass = await demo.desk.gymClass({ inMinutes: 5, capacity: 2 });
  const [came, absent, waiter] = await demo.desk.members(3);
  for (const member of [came, absent, waiter]) await member.queue(gymClass);
  await demo.desk.newAccount({ fullName: "Walk In" });
  const account = await demo.desk.member({
    role: "coach",
    membership: undefined,
  });
  await demo.setClock(gymClass.startsAt);
  const coach = await openRoster(open, demo, gymClass, account);
  await markOf(coach, came.fullName, "Here").click();
  await markOf(coach, absent.fullName, "No-show").click();
  await coach.sees("1 of 2 here");
  await coach.sees("Were waiting");
  await expect(coach.button(/^Edit class/)).toHaveCount(0);
  await coach.tap("Book someone");
  await coach.fill("Search members", "walk");
  await coach.tap("Walk In");
  await coach.seesFigure("Booked", 3);
  expect((await absent.sees(gymClass)).booking.status).toBe("no_show");
});

test("a roster prints names as text, and a cancelled class says whom to ring", async ({
  demo,
  open,
}) => {
  const gymClass = await demo.desk.gymClass();
  const member = await demo.desk.member({
    fullName: "<b>Ann</b>",
    phone: "555 0101",
  });
  await member.book(gymClass);
  const staff = await openRoster(open, demo, gymClass);
  await staff.page.evaluate(() => void (window.print = () => {}));
  await staff.tap("Print roster");
  await expect(staff.page.locator("#printed")).toContainText("<b>Ann</b>");
  await demo.desk.post(`/sessions/${gymClass.id}/cancel`);
  await staff.sees("1 person has no device that gets alerts");
  await staff.sees("555 0101");
});
