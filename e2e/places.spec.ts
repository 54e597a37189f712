// Booking, cancelling and swapping, as a member does them.
import { expect, test } from "./support/fixtures";

const before = ({ startsAt }, minutes) =>
  new Date(Date.parse(startsAt) - minutes * 60_000).toISOString();

/** Counts the taps from now on. */
async function tapCounter({ page }) {
  await page.evaluate(() => {
    window.taps = 0;
    addEventListener("pointerdown", () => window.taps++, true);
  });
  return () => page.evaluate(() => window.taps);
}

test("a cancel asks again if the cutoff passes while it is open", async ({
  demo,
  open,
}) => {
  const { gymClass, holder } = await demo.desk.fullClass({ inMinutes: 121 });
  const app = await open(demo, holder);
  await app.tab("My Bookings");
  await app.tap(/^Cancel Spin/);
  await app.sees("You get your session back");
  await demo.setClock(before(gymClass, 119));
  await app.tap("Cancel booking");
  await app.sees("nothing was done");
  await app.sees("You get a make-up instead");
  expect((await holder.sees(gymClass)).booking.status).toBe("booked");
  await app.tap("Cancel booking");
  await app.seesToast("You have a make-up");
});

test("a class opened from Find a class is booked with the make-up", async ({
  demo,
  open,
}) => {
  const [gymClass, member] = [
    await demo.desk.gymClass(),
    await demo.desk.member(),
  ];
  const credit = await demo.desk.grant(member);
  const app = await open(demo, member);
  await app.goto(`make-up/${credit.id}`);
  await app.tap(/^18:00/);
  await app.tap("Book");
  await app.seesToast("Booked with a make-up");
  expect((await member.sees(gymClass)).booking.paidWith).toBe("credit");
  expect(await member.remaining()).toBe(10);
});

test("the Booked toast leaves Add to calendar in reach on a small phone", async ({
  demo,
  open,
}) => {
  await demo.desk.gymClass();
  const app = await open(demo, await demo.desk.member(), {
    viewport: { width: 320, height: 568 },
  });
  await app.tap(/^18:00/);
  await app.tap("Book");
  await app.seesToast("Booked");
  const button = await app.button("Add to calendar").boundingBox();
  await expect
    .poll(async () => (await app.part("toast").boundingBox()).y)
    .toBeLessThan(568 - 72 - 56);
  expect(button.y + button.height).toBeLessThan(
    (await app.part("toast").boundingBox()).y,
  );
});

test("a retry after a lost reply finds the member queued once, where the class filled under the tap", async ({
  demo,
  open,
}) => {
  const gymClass = await demo.desk.gymClass({ capacity: 1 });
  const [member, rival] = await demo.desk.members(2);
  const app = await open(demo, member, { serviceWorkers: "block" });
  await app.page.route(
    "**/bookings",
    (route) => rival.book(gymClass).then(() => route.continue()),
    { times: 1 },
  );
  await app.loseNextReply("/waitlist");
  await app.tap(/^Book Spin/);
  await app.tap("Retry");
  await app.seesToast("You are #1");
});

test("an overlapping class is marked, and asks once", async ({
  demo,
  open,
}) => {
  const { holder } = await demo.desk.fullClass();
  const overlapping = await demo.desk.gymClass({
    name: "Yoga",
    localTime: "18:30",
  });
  const adjoining = await demo.desk.gymClass({
    name: "Core",
    localTime: "17:00",
  });
  const app = await open(demo, holder);
  await expect(app.card(overlapping)).toContainText("Overlaps Spin");
  await expect(app.card(adjoining)).not.toContainText("Overlaps");
  await app.tap(/^Book Yoga/);
  await app.tap("Book anyway");
  await expect(app.card(overlapping)).toContainText("Booked");
});

test("Schedule says when this week is not published, and which days need a renewal", async ({
  demo,
  open,
}) => {
  await demo.desk.gymClass({ inDays: 7 });
  await demo.desk.gymClass({ inDays: 9, name: "Yoga" });
  const member = await demo.desk.member({ sessions: 0 });
  await demo.desk.grant(member, 7, 8);
  const app = await open(demo, member);
  await app.sees("This week, 1 – 7 March, is not published");
  await expect(app.button(/^Use make-up Spin/)).toBeVisible();
  await app.sees("You have no sessions left.");
  await app.tap("Ask for a renewal");
  await app.sees("Payment happens at the gym");
});

test("four weeks of a class take three taps, with one summary", async ({
  demo,
  open,
}) => {
  for (const inDays of [2, 9]) await demo.desk.gymClass({ inDays });
  await demo.desk.fullClass({ inDays: 16 });
  const member = await demo.desk.member();
  const app = await open(demo, member);
  await app.isOn("Schedule");
  const taps = await tapCounter(app);
  await app.tap(/^18:00/);
  await app.tap("Book 4 weeks of this class");
  await app.sees("That week is not published yet");
  await app.tap("Book these");
  await app.seesToast("2 booked · 1 waitlisted · 1 left out");
  expect([await taps(), await member.remaining()]).toEqual([3, 8]);
});

test("a swap takes three taps and no spare session, and says when it is late", async ({
  demo,
  open,
}) => {
  const soon = await demo.desk.gymClass({ inMinutes: 60 });
  const other = await demo.desk.gymClass({ name: "Yoga" });
  const member = await demo.desk.member({ sessions: 1 });
  await member.book(soon);
  const app = await open(demo, member);
  await app.isOn("Schedule");
  const taps = await tapCounter(app);
  await app.tap(/^10:00/);
  await app.tap("Swap class");
  await app.sees("this is a late cancel");
  await app.tap(/^Swap for Yoga/);
  await app.seesToast("Swapped");
  expect(await taps()).toBe(3);
  expect([
    (await member.sees(soon)).booking,
    (await member.sees(other)).booking.paidWith,
  ]).toEqual([null, "credit"]);
  await expect(app.page.getByRole("heading", { name: "Yoga" })).toBeVisible();
});

test("a class type or an instructor takes two taps, and stays chosen with the weekday in the next week", async ({
  demo,
  open,
}) => {
  const spin = await demo.desk.gymClass();
  const yoga = await demo.desk.gymClass({
    name: "Yoga",
    instructor: "Nora",
    localTime: "19:00",
  });
  const nextMonday = await demo.desk.gymClass({
    name: "Yoga",
    instructor: "Nora",
    inDays: 7,
  });
  const nextWednesday = await demo.desk.gymClass({
    name: "Yoga",
    instructor: "Nora",
    inDays: 9,
  });
  const nextSpin = await demo.desk.gymClass({ inDays: 9, localTime: "19:00" });
  const app = await open(demo, await demo.desk.member());
  await expect(app.card(spin)).toBeVisible();
  const taps = await tapCounter(app);
  await app.tap("All instructors");
  await app.choose("Nora");
  await expect(app.card(spin)).toHaveCount(0);
  await expect(app.card(yoga)).toBeVisible();
  expect(await taps()).toBe(2);
  await app.seesNoSheet();
  await app.choose("Wednesday 3 March");
  await app.tap("Later week");
  await expect(app.card(nextWednesday)).toBeVisible();
  for (const hidden of [nextMonday, nextSpin])
    await expect(app.card(hidden)).toHaveCount(0);
});

test("after the waitlist cutoff, someone waiting takes a free place with one tap", async ({
  demo,
  open,
}) => {
  await demo.desk.patch("/settings", { waitlistCutoffMinutes: 60 });
  const { gymClass, freeThePlace } = await demo.desk.fullClass({
    inMinutes: 30,
  });
  const member = await demo.desk.member();
  await member.queue(gymClass);
  const app = await open(demo, member);
  await expect(app.card(gymClass)).toContainText("Waitlisted #1");
  await freeThePlace();
  await app.tap(/^Book Spin/);
  await expect(app.card(gymClass)).toContainText("Booked");
});
