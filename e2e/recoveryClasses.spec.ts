// One ask, one approval, and the member is in the class.
import { expect, test } from "./support/fixtures";

const DATES = { fromDate: "2027-03-02", toDate: "2027-03-05" };
const WIDE = { viewport: { width: 1366, height: 768 } };

async function deciding(demo, open, { id }, options) {
  const staff = await open(demo, demo.desk, options);
  await staff.goto(`request/${id}`);
  return staff;
}

test("a member asks from a class's page, and Approve books them, beside the list", async ({
  demo,
  open,
}) => {
  const gymClass = await demo.desk.gymClass();
  const [member, other] = await demo.desk.members(2);
  await other.post("/recovery-requests", DATES);
  const app = await open(demo, member);
  await app.goto(`class/${gymClass.id}`);
  await app.tap("Ask for it as a recovery session");
  await app.tap("Send request");
  await app.tap("See your request for this class");

  const staff = await open(demo, demo.desk, WIDE);
  await staff.goto("requests");
  await staff.tap(new RegExp(`^${other.fullName}`));
  await staff.sees("Grants one extra session, for 2 – 5 March.");
  await staff.tap(new RegExp(`^${member.fullName}.*Would like Spin`, "s"));
  await staff.sees("and books Spin, Wed 3 Mar, 18:00");
  await staff.isOn("Requests");
  await staff.tap("Approve");
  await staff.sees("1 waiting");
  await expect(app.part("request")).toContainText("Booked: Spin");
  expect(await member.remaining()).toBe(10);
});

test("the form names a wanted and a missed class, and staff can queue the member for a full one", async ({
  demo,
  open,
}) => {
  await demo.desk.fullClass();
  const member = await demo.desk.member();
  const soon = await demo.desk.gymClass({ name: "Yoga", inMinutes: 60 });
  await member.delete(`/bookings/${(await member.book(soon)).id}`);
  const app = await open(demo, member);
  await app.tab("Sessions");
  await app.tap("Request recovery session");
  await app.tap(/^Class you would like/);
  await app.choose(/Spin/);
  await app.tap(/^Class you missed/);
  await app.choose(/Late cancel: Yoga/);
  await app.tap("Send request");
  await app.seesToast("Request sent");

  const [request] = (await member.get("/recovery-requests")).items;
  const staff = await deciding(demo, open, request);
  await staff.sees("It already earned a make-up");
  await expect(staff.button("Approve")).toBeDisabled();
  await staff.tap("Put them on its waitlist");
  await staff.sees("and puts them on the waitlist for Spin");
  await staff.tap("Approve");
  await expect(app.part("request")).toContainText("On the waitlist for Spin");
});

test("a desk grant closes the pending request, and a lost reply makes one make-up", async ({
  demo,
  open,
}) => {
  const [gymClass, member] = [
    await demo.desk.gymClass(),
    await demo.desk.member(),
  ];
  await member.post("/recovery-requests", { ...DATES, note: "Flu" });
  const staff = await open(demo, demo.desk, { serviceWorkers: "block" });
  await staff.openMember(member.fullName);
  await expect(staff.button(/^Recovery request.*Pending/s)).toBeVisible();
  await staff.tap("Grant a recovery session");
  await staff.sees("“Flu”");
  await staff.choose(/Spin/);
  await staff.sees("and books Spin");
  await staff.loseNextReply(`/members/${member.id}/recoveries`);
  await staff.tap("Grant recovery");
  await staff.sees("can no longer be picked");
  await staff.tap("Retry");
  await staff.seesToast("Recovery session granted");
  await expect(staff.button(/^Recovery session.*Used/s)).toHaveCount(0);
  await staff.tap("Show 1 earlier make-up");
  await expect(staff.button(/^Recovery session.*Used/s)).toHaveCount(1);
  expect((await member.get("/recovery-requests")).items).toMatchObject([
    { status: "approved", place: { session: { id: gymClass.id } } },
  ]);
});

test("an answer to an older request stays in view until it has been seen", async ({
  demo,
  open,
}) => {
  const member = await demo.desk.member();
  const { id } = await member.post("/recovery-requests", DATES);
  await member.post("/recovery-requests", {
    fromDate: "2027-03-10",
    toDate: "2027-03-12",
  });
  await demo.desk.post(`/requests/${id}/decision`, { decision: "reject" });
  // With no live stream, the list still calls the answer unseen on the way back.
  const app = await open(demo, member, {
    before: (page) => page.route("**/me/stream", () => {}),
  });
  await app.tab("Sessions");
  await expect
    .poll(async () => (await member.get(`/recovery-requests/${id}`)).unseen)
    .toBe(false);
  const answered = app.part("request").filter({ hasText: "Rejected" });
  await expect(answered).toContainText("New");
  await answered.click({ position: { x: 60, y: 30 } });
  await app.isOn("Recovery");
  await app.tap("Back");
  await app.sees("Show 1 earlier request");
  await expect(answered).toHaveCount(0);
});

test("Find a class says what is in the way, and its make-up pays on the class's page", async ({
  demo,
  open,
}) => {
  const [gymClass, member] = [
    await demo.desk.gymClass(),
    await demo.desk.member(),
  ];
  const credit = await demo.desk.grant(member);
  const change = (body) =>
    demo.desk.patch(`/members/${member.id}/membership`, body);
  await change({ suspended: true });
  const app = await open(demo, member);
  await app.goto(`make-up/${credit.id}`);
  await app.sees("suspended");
  await app.sees("Ask at the desk");
  await change({ suspended: false, endDate: "2027-02-20" });
  await expect(app.button("Ask for a renewal")).toBeVisible();
  await change({ endDate: "2027-06-01" });
  await app.tap(/^18:00/, app.card(gymClass));
  await app.isOn("ClassDetail");
  await app.tap("Book");
  await app.seesToast("Booked with a make-up");
  expect(await member.remaining()).toBe(10);
});

test("a make-up that ends at midnight leaves an open screen", async ({
  demo,
  open,
}) => {
  const member = await demo.desk.member();
  const credit = await demo.desk.grant(member, 0, 0);
  const app = await open(demo, member);
  await app.goto(`make-up/${credit.id}`);
  await app.sees("It costs no session");
  await demo.setClock("2027-03-02T00:00:00Z");
  await app.sees("This make-up has expired");
});
