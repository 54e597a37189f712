import { readFileSync } from "node:fs";
import { Person } from "../testkit/person";
import { expect, test } from "./support/fixtures";

const WEDNESDAY = {
  name: "Boxing",
  localDate: "2027-03-03",
  localTime: "07:30",
};

test("from nothing to a published week", async ({ demo, open }) => {
  const [staff, app] = [
    await open(demo, demo.desk),
    await open(demo, await demo.desk.member()),
  ];
  await staff.tap("Set up the template");
  await staff.tap("Add to the template");
  await staff.tap("New class type");
  await staff.fill("Name", "Boxing");
  await staff.tap("Save class type");
  await staff.choose("Wed");
  await staff.setTime("07:30");
  await staff.fill("Instructor", "Dana");
  await staff.tap("Save");
  await staff.sees("07:30 Boxing");
  await staff.tap(/^07:30 Boxing/);
  await staff.tap("Copy to another day");
  await staff.sees("The template already has this class at this time");
  await staff.tap("Cancel");
  await staff.tap("Back");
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

test("a roster: book someone, remove someone, mark a no-show", async ({
  demo,
  open,
}) => {
  const gymClass = await demo.desk.gymClass({ inMinutes: 10 });
  const [zoe, sam] = [
    await demo.desk.member({ fullName: "Zoë Müller" }),
    await demo.desk.member({ fullName: "Sam Lee" }),
  ];
  await sam.book(gymClass);
  const staff = await open(demo, demo.desk);
  await staff.tap(/^09:10/);
  await staff.tap("Book someone");
  await expect(staff.button(/^Zoë Müller/)).toBeVisible();
  await expect(staff.button(/^Sam Lee/)).toHaveCount(0);
  await staff.fill("Search members", "muller");
  await staff.tap(/^Zoë Müller/);
  await staff.seesFigure("Booked", 2);
  await staff.tap("Sam Lee");
  await staff.tap("Remove and refund");
  await staff.seesFigure("Booked", 1);
  await demo.setClock(gymClass.endsAt);
  await staff.tap("Zoë Müller Attended");
  await staff.tap("Mark as no-show");
  await expect(staff.button("Zoë Müller No-show")).toBeVisible();
  expect([await zoe.remaining(), await sam.remaining()]).toEqual([9, 10]);
});

test("a member's page: sessions, end date, renewal, suspension and their history", async ({
  demo,
  open,
}) => {
  const member = await demo.desk.member({ endDate: "2027-03-20" });
  const staff = await open(demo, demo.desk);
  await staff.openMember(member.fullName);
  await staff.tap(/^Add or take sessions/);
  await staff.choose("Take");
  await staff.fill("How many", "3");
  await staff.fill("Reason", "Paper card used");
  await staff.tap("Take sessions");
  await staff.tap(/^End date/);
  await staff.tap(/^Last day/);
  await staff.tap("Wednesday 31 March");
  await staff.tap("Save");
  await staff.sees("Active until 31 March");
  await staff.tap("Renew");
  await staff.choose("6 months");
  await staff.sees("30 September 2027");
  await staff.sees("7 now, plus 48");
  await staff.tap("Renew 6 months");
  await staff.tap("Suspend membership");
  await staff.tap("Suspend");
  await staff.sees("Suspended, ends 30 September");
  await staff.tap(/^History/);
  await staff.sees("Changed by staff · Paper card used");
  await staff.sees("+48 sessions");
  await staff.goto("members");
  await staff.choose("Ended or suspended");
  await expect(staff.button(new RegExp(`^${member.fullName}`))).toHaveText(
    `${member.fullName}Suspended, ends 30 September · 55 sessions`,
  );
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
  const staff = await open(demo, demo.desk);
  await staff.tab("Members");
  await staff.fill("Search members", "ann");
  await expect(staff.button(/^Sam Sample/)).toHaveCount(0);
  await staff.field("Search members").press("Enter");
  await staff.tap(/^Spin Wed 3 Mar/);
  await staff.tap("Ann Lee");
  await staff.tap("Open member");
  await staff.tap(/^Spin Wed 3 Mar/);
  await staff.tap("Cancel this class");
  await staff.tap("Cancel class");
  await staff.sees("Were booked");
  await staff.tap("Ann Lee");
  await staff.sees("Nothing booked");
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

test("settings: the cutoff, the plans, and what a new zone does", async ({
  demo,
  open,
}) => {
  const staff = await open(demo, demo.desk);
  await staff.tap("Settings");
  await staff.tap(/^Cancel cutoff/);
  await staff.fill("Cancel cutoff, minutes", "");
  await staff.fill("Sessions in 6 months", "50");
  await staff.tap("Save");
  await staff.sees("Enter a whole number");
  await staff.fill("Cancel cutoff, minutes", "180");
  await staff.tap("Save");
  await staff.sees("24, 50, 96");
  await staff.sees("3 hours");
  await staff.tap(/^Time zone/);
  await staff.tap("Use Pacific/Auckland");
  await staff.sees("Coming classes keep their clock times");
});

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

test("import: problems, a question, a preview, slips, and an export", async ({
  gym,
  open,
}) => {
  const staff = await open(gym, gym.desk, {
    before: (page) => page.addInitScript(() => (window.print = () => {})),
  });
  await staff.tab("Members");
  await staff.tap("Import or export");
  await choose(staff, "Name;Email\nAnn;\nBo;bo@example");
  await staff.sees(/Line 2: no e-mail address\s+Line 3: "bo@example" is not/);
  await choose(
    staff,
    "Name;Email;End date;Sessions\nInés <b>Muñoz</b>;ines@example.com;03/04/2098;12",
  );
  await staff.tap("Day first");
  await staff.sees("Until 3 April 2098 · 12 sessions");
  await staff.tap("Import 1 member");
  await staff.tap("Print slips");
  await expect(staff.page.locator("#printed")).toContainText(
    "access for Inés <b>Muñoz</b>",
  );
  const [, password] = /Temporary password: (\S+)/.exec(
    await saved(staff, "Save or share slips"),
  );
  expect(
    await (
      await new Person(gym.url, {
        email: "ines@example.com",
        password,
      }).signIn()
    ).remaining(),
  ).toBe(12);

  await staff.tap("Back");
  await staff.tap("Leave");
  await staff.tap("Import or export");
  expect(await saved(staff, "Export members as CSV")).toMatch(
    /^\ufeffFull name.*Inés <b>Muñoz<\/b>,ines@example.com,2098-04-03,12/s,
  );
});

test("a list of 250 shows its progress, and the Members list pages through them in a browser that is never idle", async ({
  gym,
  open,
}) => {
  const neverIdle = (page) =>
    page.addInitScript(() => (window.requestIdleCallback = () => 1));
  const staff = await open(gym, gym.desk, { before: neverIdle });
  await staff.goto("import");
  await choose(
    staff,
    `Name,Email\n${Array.from({ length: 250 }, (_, n) => `Listed ${100 + n},l${n}@example.com`).join("\n")}`,
  );
  await staff.tap("Import 250 members");
  await staff.sees(/Importing: \d+ of 250/);
  await expect(staff.text("Done: 250 temporary passwords")).toBeVisible({
    timeout: 90_000,
  });
  await staff.goto("members");
  await staff.sees("250 members");
  await staff.page.mouse.move(200, 500);
  await expect(async () => {
    await staff.page.mouse.wheel(0, 2500);
    await expect(staff.text("Listed 349")).toBeVisible({ timeout: 300 });
  }).toPass({ timeout: 60_000, intervals: [100] });
});
