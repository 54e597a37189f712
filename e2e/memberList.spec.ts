import { readFileSync } from "node:fs";
import { Person } from "../testkit/person";
import { expect, test } from "./support/fixtures";

const WIDE = { viewport: { width: 1366, height: 768 } };

async function choose(staff, text) {
  const [chooser] = await Promise.all([
    staff.page.waitForEvent("filechooser"),
    staff.tap(/^Choose/),
  ]);
  await chooser.setFiles({
    name: "members.csv",
    mimeType: "text/csv",
    buffer: Buffer.from(text, "latin1"),
  });
}

async function saved(staff, button) {
  const [download] = await Promise.all([
    staff.page.waitForEvent("download"),
    staff.tap(button),
  ]);
  return readFileSync(await download.path(), "utf8");
}

const answer = (staff, question, name) =>
  staff.page
    .getByRole("radiogroup", { name: question })
    .getByRole("radio", { name, exact: true })
    .click();

const listOf = (count) =>
  `Name,Email,End date,Sessions\n${Array.from({ length: count }, (_, n) => `Listed ${1000 + n},l${n}@example.com,2098-01-01,${n}`).join("\n")}`;

const importList = (desk, file) =>
  desk.post("/members/import", file, {
    headers: { "content-type": "text/csv" },
  });

const withoutPrinting = (page) =>
  page.addInitScript(() => (window.print = () => {}));

async function passwordOnSlip(staff) {
  const slips = await saved(staff, "Save or share slips");
  return /Temporary password: (\S+)/.exec(slips)[1];
}

test("import: problems, questions, a column mapped, slips, and an export", async ({
  gym,
  open,
}) => {
  const staff = await open(gym, gym.desk, { before: withoutPrinting });
  await staff.tab("Members");
  await staff.tap("Import or export");
  await choose(staff, "Name;Email\n;ann@example.com\nBo;bo@example");
  await staff.sees(/On line 2: no name.\s+On line 3: "bo@example" is not/);
  await choose(
    staff,
    "Name;Email;End date;Pts\nInés <b>Muñoz</b>;ines@example.com;03/04/2098;12",
  );
  await staff.choose("Day first");
  await staff.sees("Read as Western: Inés <b>Muñoz</b>");
  await expect(staff.button("Import 1 member")).toBeDisabled();
  await staff.choose("Western");
  await staff.sees(`The slips will lead to ${gym.url}, which only`);
  await staff.tap(/^Pts/);
  await staff.choose("Sessions left");
  await staff.sees("Until 3 April 2098 · 12 sessions");
  await staff.tap("Import 1 member");
  await staff.tap("Print slips");
  await expect(staff.page.locator("#printed")).toContainText(
    "Inés <b>Muñoz</b>",
  );
  const ines = new Person(gym.url, {
    email: "ines@example.com",
    password: await passwordOnSlip(staff),
  });
  expect(await (await ines.signIn()).remaining()).toBe(12);

  await staff.tap("Back");
  await staff.tap("Leave");
  await staff.tap("Import or export");
  expect(await saved(staff, "Export members as CSV")).toMatch(
    /^\ufeffFull name.*Inés <b>Muñoz<\/b>,ines@example.com,2098-04-03,12/s,
  );
});

test("a double tap and a lost reply import once, keep the passwords, and stay in sight", async ({
  gym,
  open,
}) => {
  const staff = await open(gym, gym.desk);
  await staff.goto("import");
  await choose(staff, listOf(300));
  await staff.sees("Listed 1000");
  await staff.page.mouse.move(200, 400);
  await staff.page.mouse.wheel(0, 5000);
  await expect(staff.button("Choose another file")).not.toBeInViewport();

  let sent = 0;
  await staff.page.route(/\/members\/import/, async (route) => {
    if ((sent += 1) > 1) return route.continue();
    await route.fetch();
    await route.abort();
  });
  await staff.button("Import 300 members").evaluate((button) => {
    button.click();
    button.click();
  });
  await expect(staff.text("The import may have gone through")).toBeInViewport();
  await staff.tap("Try again");
  await expect(staff.text("300 temporary passwords")).toBeInViewport();
  await expect(staff.button("Print slips")).toBeInViewport();
  const password = await passwordOnSlip(staff);
  await new Person(gym.url, { email: "l0@example.com", password }).signIn();
  expect([sent, (await gym.desk.get("/members")).activeCount]).toEqual([
    2, 300,
  ]);
});

test("an import asks again when a colleague has added one of its members", async ({
  gym,
  open,
}) => {
  const staff = await open(gym, gym.desk);
  await staff.goto("import");
  await choose(staff, listOf(3));
  await expect(staff.button("Import 3 members")).toBeEnabled();
  await gym.desk.newAccount({
    fullName: "Listed 1000",
    email: "l0@example.com",
  });
  await staff.tap("Import 3 members");
  await staff.sees("so nothing was done");
  await staff.tap("Import 2 members");
  await staff.sees("Done: 2 new");
});

test("300 members with three plans, families and 60 regulars are in within 15 taps", async ({
  gym,
  open,
}) => {
  const { desk } = gym;
  const classTypeId = (await desk.classType()).id;
  for (const weekday of [2, 4])
    await desk.post("/template", {
      classTypeId,
      weekday,
      time: "18:00",
      capacity: 60,
      instructor: "Leo",
      room: "Studio",
    });
  const PLANS = [
    ["Unlimited", "Unlimited"],
    ["2 a week", 14],
    ["10 classes", 6],
  ];
  // Every tenth member shares the address of the one before.
  const rows = Array.from({ length: 300 }, (_, n) =>
    [
      `José ${1000 + n}`,
      `home${n % 10 === 9 ? n - 1 : n}@example.com`,
      n === 7 ? "Trial" : n === 8 ? "Frozen" : "Active",
      ...PLANS[n % 3],
      "03/04/2098",
      n < 60 ? "Tue 18:00, Thu 18:00" : "",
    ].join(";"),
  );
  const staff = await open(gym, desk, { before: withoutPrinting });
  await staff.page.evaluate(() => {
    window.taps = 0;
    addEventListener("pointerdown", () => (window.taps += 1), true);
  });

  await staff.tab("Members");
  await staff.tap("Import a list");
  await choose(
    staff,
    ["Name;Email;Status;Plan;Remaining;Expires;Fixed days", ...rows].join(
      "\r\n",
    ),
  );
  await staff.choose("Day first");
  await staff.choose("Western");
  await answer(staff, 'Status "Trial"', "Active");
  for (const [plan] of PLANS)
    await answer(staff, `Plan "${plan}"`, "Add this plan");
  await staff.tap("Import 300 members");
  await staff.tap("Print slips");
  const IN_THE_FILE_DIALOG = 2;
  expect(
    (await staff.page.evaluate(() => window.taps)) + IN_THE_FILE_DIALOG,
  ).toBeLessThanOrEqual(15);

  await staff.sees("270 temporary passwords");
  const lines = (await desk.get("/members/export"))
    .trim()
    .split("\r\n")
    .slice(1);
  const countOf = (text) => lines.filter((line) => line.includes(text)).length;
  expect(
    [
      ",2098-04-03,Unlimited,0,Active,Unlimited,",
      ",2098-04-03,14,0,Active,2 a week,",
      ",2098-04-03,6,0,Active,10 classes,",
      ",Suspended,",
      "Tue 18:00 Spin; Thu 18:00 Spin",
      "@example.com",
      "José",
    ].map(countOf),
  ).toEqual([100, 100, 99, 1, 60, 270, 300]);
});

test("Members draws and refetches only what is near the screen, and a search starts at the top", async ({
  gym,
  open,
}) => {
  await importList(gym.desk, listOf(600));
  const neverIdle = (page) =>
    page.addInitScript(() => (window.requestIdleCallback = () => 1));
  const staff = await open(gym, gym.desk, { before: neverIdle });
  await staff.tab("Members");
  await staff.sees("600 current");
  await staff.page.mouse.move(200, 500);
  await expect(async () => {
    await staff.page.mouse.wheel(0, 4000);
    await expect(staff.text("Listed 1599")).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [100] });
  expect(await staff.button(/^Listed/).count()).toBeLessThan(60);

  const offsets = new Set();
  staff.page.on("request", (request) => {
    const { pathname, searchParams } = new URL(request.url());
    if (pathname === "/members") offsets.add(searchParams.get("offset"));
  });
  const [{ id }] = (await gym.desk.get("/members?search=1599")).items;
  await gym.desk.patch(`/members/${id}`, { fullName: "Listed Last" });
  await staff.sees("Listed Last");
  const PAGES_READ = 12;
  expect(offsets.size).toBeLessThanOrEqual(PAGES_READ / 2);

  await staff.tab("Requests");
  await staff.isOn("Requests");
  await staff.page.waitForTimeout(1000);
  expect(await staff.page.getByText(/^Listed/).count()).toBeLessThan(60);
  await staff.tab("Members");
  await expect(staff.text("Listed Last")).toBeInViewport();

  await staff.fill("Search members", "listed");
  await expect(staff.text("Listed 1000")).toBeInViewport();
});

test("in a wide window, the table sorts and filters, keeps its view in the address, and opens a member beside it", async ({
  gym,
  open,
}) => {
  await importList(gym.desk, listOf(20));
  const staff = await open(gym, gym.desk, WIDE);
  await staff.goto("members");
  await staff.choose("Low on sessions 3");
  await staff.tap("Sort by Left");
  await staff.tap("Sort by Left, now ascending");
  await staff.fill("Search members", "list");
  await expect(staff.page).toHaveURL(/search=list/);
  await staff.page.reload();
  await expect(staff.field("Search members")).toHaveValue("list");
  await expect(staff.button(/^Listed/)).toHaveText([/1002/, /1001/, /1000/]);

  await staff.tap(/^Listed 1001/);
  await staff.isOn("MemberPage");
  await expect(staff.button(/^Listed 1001/)).toHaveAttribute(
    "aria-current",
    "true",
  );
  await staff.page.goBack();
  await expect(staff.part("MemberPage")).toHaveCount(0);
  await expect(staff.button(/^Listed/)).toHaveCount(3);
});

test("Insights shows its figures as charts and as lists, and exports the bookings", async ({
  demo,
  open,
}) => {
  const { desk } = demo;
  const ann = await desk.member({ fullName: "Ann Oak" });
  await ann.book(await desk.gymClass({ capacity: 4 }));
  await demo.setClock("2027-03-04T09:00:00Z");
  const staff = await open(demo, desk, WIDE);
  await staff.goto("insights");
  await staff.seesFigure("Visits", 1);
  await staff.seesFigure("Places filled", "25%");
  await staff.tap("Show as a list: Visits a week");
  await staff.sees("Week of 1 March");
  await staff.choose("4 weeks");
  await expect(staff.page).toHaveURL(/weeks=4/);
  await staff.sees("8 February – 4 March");
  expect(await saved(staff, "Export bookings")).toMatch(
    /^\ufeffMember,.*Ann Oak,.*,Spin,Leo,Attended/s,
  );
});
