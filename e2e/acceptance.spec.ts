// The spec's acceptance checks, against the real server. Check 11 needs a phone's calendar, and is in frontend/test.
import { plusMonths, sayDay, weekdayOf } from "@gym/contract";
import { expect, test } from "./support/fixtures";

test("Acceptance check 1: new member sign-in", async ({ gym, open }) => {
  const member = await gym.desk.newAccount();
  const app = await open(gym, member);
  await app.tap("Later");
  await app.sees("No schedule published yet");
  await app.tab("Profile");
  await app.tap("Sign out");
  await app.tap("Sign out anyway");
  await app.isOn("SignIn");
  await app.page.reload();
  await expect(app.field("E-mail")).toHaveValue(member.email);
  await expect(app.field("Password")).toHaveValue("");
});

test("Acceptance check 2: no sign-up path", async ({ gym, open }) => {
  const app = await open(gym);
  for (const path of ["", "sign-up", "members", "schedule"]) {
    await app.goto(path);
    await app.sees("Northside Gym");
    await app.sees("Ask the gym for access");
    await expect(app.page.getByRole("button")).toHaveCount(3);
    await expect(app.button(/^(Show password|Sign in|Privacy)$/)).toHaveCount(
      3,
    );
    await expect(app.page.getByRole("link")).toHaveCount(0);
  }
});

test("Acceptance check 3: booking", async ({ gym, open }) => {
  const gymClass = await gym.desk.gymClass({ capacity: 10 });
  for (const other of await gym.desk.members(3)) await other.book(gymClass);
  const app = await open(gym, await gym.desk.member({ sessions: 10 }));
  await expect(app.card(gymClass)).toContainText(/18:00.*7 of 10 free/);
  await app.tap(/^Book Spin/);
  await app.seesToast("Booked");
  await expect(app.card(gymClass)).toContainText(/6 of 10 free.*Booked/);
  await app.tab("Sessions");
  await app.seesFigure("Remaining", 9);
});

test("Acceptance check 4: waitlist join", async ({ gym, open }) => {
  const { gymClass } = await gym.desk.fullClass();
  const app = await open(gym, await gym.desk.member({ sessions: 10 }));
  await app.tap(/^Waitlist Spin/);
  await app.seesToast("Class full – added to waitlist");
  await expect(app.card(gymClass)).toContainText("Waitlisted #1");
  await app.sees("10 sessions left");
});

test("Acceptance check 5: waitlist promotion", async ({ gym, open }) => {
  const [{ gymClass, holder }, waiter] = [
    await gym.desk.fullClass(),
    await gym.desk.member(),
  ];
  await waiter.queue(gymClass);
  const [a, b] = [await open(gym, holder), await open(gym, waiter)];
  await expect(b.card(gymClass)).toContainText("Waitlisted #1");
  await a.tab("My Bookings");
  await a.tap(/^Cancel Spin/);
  await a.sees("You get your session back");
  await a.tap("Cancel booking");
  await b.seesToast("You got a place");
  await expect(b.card(gymClass)).toContainText("Booked");
  await b.tap("View");
  await b.isOn("ClassDetail");
});

test("Acceptance check 6: auto-enrolment", async ({ demo, open }) => {
  const [tuesday, member] = [
    await demo.desk.gymClass({ inDays: 1, draft: true }),
    await demo.desk.member(),
  ];
  expect([weekdayOf(tuesday.localDate), tuesday.localTime]).toEqual([
    2,
    "18:00",
  ]);
  const [staff, app] = [await open(demo, demo.desk), await open(demo, member)];
  await staff.openMember(member.fullName);
  await staff.tap("Add a fixed slot");
  await staff.choose("Spin");
  await staff.choose("Tue");
  await staff.tap("Add slot");
  await staff.sees("Tuesdays, 18:00");
  await staff.tap("Back");
  await app.sees("No schedule published yet");

  await staff.tab("Week");
  await staff.tap("Publish");
  await staff.seesFigure("Enrolled", 1);
  await staff.tap("Publish week");
  await expect(app.card(tuesday)).toContainText("Booked");
  expect((await member.sees(tuesday)).booking.source).toBe("fixed");
  await app.tab("Profile");
  await app.sees("Tuesdays, 18:00");

  await staff.openMember(member.fullName);
  await staff.tap("Remove Spin, Tuesdays, 18:00");
  await staff.tap("Remove slot");
  await expect(app.text("Tuesdays, 18:00")).toHaveCount(0);
  expect((await member.sees(tuesday)).booking.status).toBe("booked");
});

test("Acceptance check 7: gym cancellation", async ({ gym, open }) => {
  const { gymClass, holder } = await gym.desk.fullClass();
  const [staff, app] = [await open(gym, gym.desk), await open(gym, holder)];
  await app.sees("9 sessions left");
  await staff.goto(`roster/${gymClass.id}`);
  await staff.tap("Cancel this class");
  await staff.sees("1 person will be alerted");
  await staff.fill("Reason (optional)", "Instructor unwell");
  await staff.tap("Cancel class");
  await app.seesToast("Class cancelled");
  await app.sees("10 sessions left");
  await app.tab("My Bookings");
  await expect(app.card(gymClass)).toContainText(
    /Instructor unwell.*Cancelled by gym/,
  );
});

test("Acceptance check 8: late cancel", async ({ gym, open }) => {
  const [gymClass, member] = [
    await gym.desk.gymClass({ inMinutes: 60 }),
    await gym.desk.member({ sessions: 10 }),
  ];
  await member.book(gymClass);
  const app = await open(gym, member);
  await app.tap(new RegExp(`^${gymClass.localTime}`));
  await app.tap("Cancel booking");
  await app.sees("the session is not refunded. You get a make-up instead");
  await app.tap("Cancel booking");
  await app.seesToast("You have a make-up");
  await app.tap("Back");
  await app.tab("Sessions");
  await app.seesFigure("Remaining", 9);
  await app.sees(`Make-ups · ${sayDay(gymClass.localDate, "month")}`);
  await app.sees(
    `Use by ${sayDay((await member.balance()).credits[0].expiresOn)}`,
  );
});

test("Acceptance check 9: recovery request", async ({ gym, open }) => {
  const gymClass = await gym.desk.gymClass({ inDays: 8 });
  const member = await gym.desk.member({ sessions: 10 });
  const [app, staff] = [await open(gym, member), await open(gym, gym.desk)];
  await app.tab("Sessions");
  await app.tap("Request recovery session");
  await app.choose("Next two weeks");
  await app.tap("Send request");
  await expect(app.part("request")).toContainText("Pending");

  await staff.tab("Requests, 1 waiting");
  await staff.tap(new RegExp(`^${member.fullName}`));
  await staff.sees("Grants one extra session");
  await staff.tap("Approve");
  await app.seesToast("Recovery session approved");
  await expect(app.part("request")).toContainText("Approved");

  await app.tap("Find a class");
  await app.tap(/^Book Spin/);
  await expect(app.part("request")).toContainText(
    `Booked: Spin, ${sayDay(gymClass.localDate, "short")}`,
  );
  await app.seesFigure("Make-ups", 0);
  await app.seesFigure("Remaining", 10);
});

test("Acceptance check 10: renewal", async ({ gym, open }) => {
  const endDate = await gym.desk.day(20);
  const member = await gym.desk.member({ endDate });
  const [app, staff] = [await open(gym, member), await open(gym, gym.desk)];
  await app.tab("Profile");
  await app.tap("Ask for a renewal");
  await app.sees("Payment happens at the gym");
  await app.choose("6 months");
  await expect(app.page.getByRole("textbox")).toHaveCount(0);
  await app.tap("Send request");

  await staff.tab("Requests");
  await staff.tap(/Renewal, 6 months/);
  await staff.sees(sayDay(plusMonths(endDate, 6), "full"));
  await staff.tap("Approve");
  await app.sees(`Active until ${sayDay(plusMonths(endDate, 6))}`);
  await expect(app.part("request")).toContainText("Approved");
  await Promise.all([
    app.seesNoSheet(),
    staff.seesNoSheet(),
    staff.isOn("Requests"),
  ]);
});

test("Acceptance check 12: offline", async ({ gym, open }) => {
  const gymClass = await gym.desk.gymClass();
  const app = await open(gym, await gym.desk.member());
  await app.keptForOffline(gymClass);
  await app.page.context().setOffline(true);
  await app.page.reload();
  await app.sees("Offline");
  await expect(app.card(gymClass)).toContainText("10 of 10 free");
  await expect(app.button(/^Book Spin/)).toBeDisabled();
  await app.page.context().setOffline(false);
  await expect(app.button(/^Book Spin/)).toBeEnabled();
  await expect(app.part("offline")).toHaveCount(0);
});
