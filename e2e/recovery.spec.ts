import { expect, test } from "./support/fixtures";

const NOTE = "<b>Flu</b> & <script>alert(1)</script>";

/** A member with a pending request for 2 – 5 March on screen, and staff on its decision screen. */
async function sideBySide(demo, open) {
  const member = await demo.desk.member();
  const request = await member.post("/recovery-requests", {
    fromDate: "2027-03-02",
    toDate: "2027-03-05",
    note: NOTE,
  });
  const [app, staff] = [await open(demo, member), await open(demo, demo.desk)];
  await app.tab("Sessions");
  await staff.tab("Requests");
  await staff.tap(new RegExp(`^${member.fullName}`));
  await staff.sees("Grants one extra session");
  return { member, request, app, staff };
}

test("reject, then ask again with the form filled in", async ({
  demo,
  open,
}) => {
  const { app, staff } = await sideBySide(demo, open);
  await staff.sees(NOTE);
  await staff.fill("Reason", "That week is full");
  await staff.tap("Reject");
  await expect(staff.field("Reason")).toHaveValue("That week is full");
  await staff.tap("Reject request");
  await staff.sees(/Sam Sample · 1 March 2027, 09:00\s+“That week is full”/);
  await app.tap("View");
  await app.isOn("Recovery");
  await expect(app.part("request")).toContainText(
    /Rejected.*That week is full/,
  );

  await app.tap("Ask again");
  await expect(app.field("Note (optional)")).toHaveValue(NOTE);
  await app.tap("Dates: 2 – 5 March");
  await app.tap("Wednesday 10 March");
  await app.tap("Friday 12 March");
  await app.tap("Use 10 – 12 March");
  await app.tap("Send request");
  await app.seesNoSheet();
  await app.tap("Back");
  await expect(app.part("request")).toContainText(/10 – 12 March.*Pending/);
  await app.tap("Show 1 earlier request");
  await expect(app.part("request")).toHaveCount(2);
});

test("withdraw, which staff see at once", async ({ demo, open }) => {
  const { app, staff, member } = await sideBySide(demo, open);
  await app.tap("Withdraw");
  await app.tap("Withdraw request");
  await expect(app.part("request")).toContainText("Withdrawn");
  await staff.sees(`Withdrawn by ${member.fullName}`);
  await expect(staff.button("Approve")).toHaveCount(0);
});

test("approve with a class, choosing again when the first has just filled", async ({
  demo,
  open,
}) => {
  const [spin, yoga] = [
    await demo.desk.gymClass({ capacity: 1 }),
    await demo.desk.gymClass({ name: "Yoga", inDays: 3 }),
  ];
  const { app, staff } = await sideBySide(demo, open);
  await staff.choose(/Spin/);
  await (await demo.desk.member()).book(spin);
  await staff.sees("Spin, Wed 3 Mar, 18:00 is full");
  await expect(staff.button("Approve")).toBeDisabled();
  await expect(app.part("request")).toContainText("Pending");

  await staff.choose(/Yoga/);
  await staff.sees("and books Yoga, Thu 4 Mar, 18:00");
  await staff.tap("Approve");
  await expect(app.part("request")).toContainText("Booked: Yoga");
  await app.seesFigure("Remaining", 10);
  await demo.setClock(yoga.endsAt);
  await expect(app.part("request")).toContainText("Attended");
  await app.tap("View class");
  await app.sees("A make-up");
});

test("approve for other dates, then revoke", async ({ demo, open }) => {
  const { app, staff, member } = await sideBySide(demo, open);
  await staff.tap("Change dates");
  await staff.tap("Monday 8 March");
  await staff.tap("Sunday 14 March");
  await staff.tap("Use 8 – 14 March");
  await staff.sees("Grants one extra session, for 8 – 14 March");
  await staff.tap("Approve");
  await expect(app.part("request")).toContainText(
    /8 – 14 March.*Asked for 2 – 5 March.*Book it by 14 March/,
  );

  await staff.tap(new RegExp(`^${member.fullName}.*Recovery, 8`, "s"));
  await expect(staff.part("request")).toContainText("Asked for 2 – 5 March");
  await staff.tap("Revoke approval");
  await staff.sees("loses the extra session for 8 – 14 March");
  await staff.fill("Reason", "Granted by mistake");
  await staff.tap("Revoke");
  await expect(app.part("request")).toContainText(
    /Revoked.*Granted by mistake/,
  );
  await app.seesFigure("Make-ups", 0);
});

test("a grant at the desk waits for its week, and with no sessions left the Schedule's tap spends it", async ({
  demo,
  open,
}) => {
  const [gymClass, member] = [
    await demo.desk.gymClass({ draft: true }),
    await demo.desk.member({ sessions: 0 }),
  ];
  const [app, staff] = [await open(demo, member), await open(demo, demo.desk)];
  await staff.openMember(member.fullName);
  await staff.tap("Grant a recovery session");
  await staff.tap("Grant recovery");
  await app.tap("View");
  await app.tap("Find a class");
  await app.sees("not published yet");
  await demo.desk.publish(gymClass);
  await app.seesToast("You can book your make-up");
  await expect(app.card(gymClass)).toBeVisible();
  await app.goto("schedule");
  await app.tap(/^Use make-up Spin/);
  await app.seesToast("Booked with a make-up");
});

test("Class Detail offers the make-up that expires first", async ({
  demo,
  open,
}) => {
  const [gymClass, member] = [
    await demo.desk.gymClass(),
    await demo.desk.member(),
  ];
  for (const days of [9, 4, 1]) await demo.desk.grant(member, 0, days);
  const app = await open(demo, member);
  await app.goto(`class/${gymClass.id}`);
  await app.sees("use by 5 March");
  await app.tap("Use make-up");
  await app.seesToast("Booked with a make-up");
  expect((await member.balance()).credits.map(({ status }) => status)).toEqual([
    "available",
    "used",
    "available",
  ]);
});

test("the form shows each rule before sending", async ({ demo, open }) => {
  const member = await demo.desk.member();
  const ask = (day) =>
    member.post("/recovery-requests", { fromDate: day, toDate: day });
  await ask("2027-03-02");
  const app = await open(demo, member);
  await app.tab("Sessions");
  await app.tap("Request recovery session");
  await expect(
    app.top.getByRole("radio", { name: "Next two weeks" }),
  ).toBeChecked();
  await app.choose("This week");
  await app.sees("already have a pending request for some of those days");
  await expect(app.button("Send request")).toBeDisabled();
  await Promise.all([ask("2027-03-25"), ask("2027-03-26")]);
  await app.sees("You have three requests waiting");
  await demo.desk.patch(`/members/${member.id}/membership`, {
    endDate: "2027-02-20",
  });
  await app.sees("The membership has ended");
  await app.tap("Ask for a renewal");
  await app.sees("Payment happens at the gym");
  await app.tap("Send request");
  await app.sees("Your renewal request is waiting for the gym");
  await expect(app.button("Ask for a renewal")).toHaveCount(0);
});

test("what was typed survives a failed send, and the retry makes one request", async ({
  demo,
  open,
}) => {
  const member = await demo.desk.member();
  const app = await open(demo, member, { serviceWorkers: "block" });
  await app.tab("Sessions");
  await app.tap("Request recovery session");
  await app.fill("Note (optional)", "Away for work");
  await app.loseNextReply("/recovery-requests");
  await app.tap("Send request");
  await app.sees("No connection to the gym");
  await expect(app.field("Note (optional)")).toHaveValue("Away for work");
  await app.tap("Send request");
  await app.seesToast("Request sent");
  expect((await member.get("/recovery-requests")).items).toHaveLength(1);
});

test("the queue flags a range about to end, and cards tell of time running out", async ({
  demo,
  open,
}) => {
  const member = await demo.desk.member();
  await demo.desk.grant(member, 0, 1);
  await member.post("/recovery-requests", {
    fromDate: "2027-03-02",
    toDate: "2027-03-02",
  });
  const [app, staff] = [await open(demo, member), await open(demo, demo.desk)];
  await staff.tab("Requests");
  await staff.sees("Ends tomorrow");
  await staff.choose("Renewals");
  await staff.sees("Nothing to decide");
  await app.tab("Sessions");
  await demo.setClock("2027-03-03T09:00:00Z");
  await app.sees("Expired with no decision");
  await app.sees("Not used by 2 March");
});
