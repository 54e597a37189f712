import { expect, test } from "./support/fixtures";

async function atPageOf(demo, open, member) {
  const staff = await open(demo, demo.desk);
  await staff.goto(`member/${member.id}`);
  await staff.isOn("MemberPage");
  return staff;
}

test("a member's page: sessions, end date, renewal, suspension and their history", async ({
  demo,
  open,
}) => {
  const member = await demo.desk.member({ endDate: "2027-03-20" });
  const staff = await atPageOf(demo, open, member);
  await staff.tap(/^Add or take sessions/);
  await staff.choose("Take");
  await staff.fill("How many", "-3");
  await staff.fill("Reason", "Paper card used");
  await staff.tap("Take sessions");
  await staff.sees("Enter a whole number from 1 to 2000");
  await staff.fill("How many", "11");
  await staff.sees("Only 10 sessions left to take");
  await staff.fill("How many", "3");
  await staff.sees("That leaves 7 sessions.");
  await staff.tap("Take sessions");
  await staff.seesFigure("Remaining", 7);
  await staff.tap(/^End date/);
  await staff.tap(/^Last day/);
  await staff.tap("Wednesday 31 March");
  await staff.tap("Save");
  await staff.sees("Active until 31 March");
  await staff.tap("Suspend membership");
  await staff.tap("Suspend");
  await staff.tap("Renew");
  await staff.choose("6 months");
  await staff.sees("30 September 2027");
  await staff.sees("7 now, plus 48");
  await staff.sees("The membership stays suspended");
  await staff.tap("Renew 6 months");
  await staff.seesToast("Renewed, but still suspended");
  await staff.sees("Suspended, ends 30 September");
  await staff.tap(/^History/);
  await staff.sees("Changed by staff · Paper card used");
  await staff.sees("+48 sessions");
  await staff.sees(/20 March 2027.*31 March 2027/);
});

test("Renew opens on the request, and asks again after a colleague has renewed", async ({
  demo,
  open,
}) => {
  const member = await demo.desk.member({ endDate: "2027-03-20" });
  await member.post("/renewal-requests", { months: 12 });
  const staff = await atPageOf(demo, open, member);
  await staff.sees("Asked for a 12-month renewal");
  await staff.tap("Renew");
  await staff.sees("20 March 2028");
  await staff.choose("3 months");
  await staff.sees("They asked for 12 months. This gives 3.");

  await demo.desk.post(`/members/${member.id}/renew`, { months: 3 });
  await staff.sees("20 September 2027");
  await staff.tap("Renew 3 months");
  await staff.sees("nothing was done");
  expect((await member.balance()).membership.endDate).toBe("2027-06-20");
  await staff.tap("Renew 3 months");
  await staff.sees("Active until 20 September");
});

test("a new plan is sold on a renewal request, and its member sees the week's use", async ({
  demo,
  open,
}) => {
  const member = await demo.desk.member({ endDate: "2027-03-10" });
  const app = await open(demo, member);
  await app.tab("Sessions");
  await app.sees("Your membership ends on 10 March.");
  await app.tap("Ask for a renewal");
  await app.tap("Send request");
  await app.seesToast("Renewal requested");

  const staff = await open(demo, demo.desk);
  await staff.goto("settings");
  await staff.tap("Add a plan");
  await staff.fill("Name", "2 a week");
  await staff.tap("Save");
  await staff.sees("Enter a whole number from 0 to 2000");
  await staff.top.getByRole("switch", { name: "Unlimited" }).click();
  await staff.fill("Classes a week", "2");
  await staff.tap("Save");
  await staff.sees("Unlimited · 2 classes a week");
  await staff.goto(`member/${member.id}`);
  await staff.tap("Asked for a 3-month renewal");
  await staff.choose("2 a week");
  await staff.sees("10 sessions kept for later");
  await staff.tap("Approve");
  await staff.seesToast(member.fullName);

  await member.book(await demo.desk.gymClass());
  await app.sees("1 of 2 this week · 1 class booked ahead");
  await app.tap(/^History/);
  await app.sees("Renewed · 3 months");
});

test("a pause says what it refunds first, and can be shortened and deleted", async ({
  demo,
  open,
}) => {
  const member = await demo.desk.member({ endDate: "2027-06-01" });
  await member.book(await demo.desk.gymClass());
  const staff = await atPageOf(demo, open, member);
  await staff.tap(/^Pause/);
  await staff.sees("Cancels 1 booking · 1 session back");
  await staff.sees("15 June 2027");
  await staff.tap("Pause 1 – 14 March");
  await staff.sees("Paused until 14 March");
  await staff.seesFigure("Remaining", 10);

  await staff.tap(/^Pause 1 – 14 March/);
  await staff.tap(/^Last day/);
  await staff.tap("Sunday 7 March");
  await staff.sees("8 June 2027");
  await staff.tap("Save");
  await staff.tap(/^Pause 1 – 7 March/);
  await staff.tap("Delete pause");
  await staff.sees("Now 8 June 2027");
  await staff.tap("Delete pause");
  await staff.sees("Active until 1 June");
});

test("Settings edits only what was changed in a plan, and limits bookings ahead", async ({
  demo,
  open,
}) => {
  const staff = await open(demo, demo.desk);
  await staff.goto("settings");
  await staff.tap(/^Standard/);
  await staff.fill("Name", "Classic");
  await demo.desk.patch("/settings", { planSessions: { 6: 50 } });
  await staff.tap("Save");
  await expect(staff.button(/^Classic/)).toContainText("24, 50 or 96 sessions");
  await staff.tap(/^Bookings ahead/);
  await staff.fill("Most classes at a time", "3");
  await staff.tap("Save");
  await expect(staff.button(/^Bookings ahead/)).toContainText("3 classes");
});

test("from a name to their class and back, also once it is cancelled", async ({
  demo,
  open,
}) => {
  const [gymClass, member] = [
    await demo.desk.gymClass(),
    await demo.desk.member({ fullName: "Ann Lee" }),
  ];
  await member.book(gymClass);
  const staff = await atPageOf(demo, open, member);
  await staff.tap(/^Spin Wed 3 Mar/);
  await staff.tap(/^Ann Lee/);
  await staff.tap("Open member");
  await staff.isOn("MemberPage");
  await demo.desk.post(`/sessions/${gymClass.id}/cancel`);
  await staff.sees("Nothing booked");
});
