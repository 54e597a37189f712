// Nobody is surprised by a block: a date, a countdown, and what happens around an update.
import { expect, test } from "./support/fixtures";

const announce = ({ desk }, latest, minimum, more) =>
  desk.put("/app-version/ios", {
    latest,
    minimum,
    storeUrl: "https://apps.example.com/gym",
    notes: ["Faster booking"],
    ...more,
  });

async function onVersions(demo, open, options) {
  const staff = await open(demo, demo.desk, options);
  await staff.goto("versions");
  await staff.isOn("Versions");
  return staff;
}

test("a minimum with a date counts down, shows staff who is behind, and then blocks", async ({
  demo,
  open,
}) => {
  await announce(demo, "1.0", "1.0");
  const member = await demo.desk.member();
  const app = await open(demo, member, { phone: "1.0.0" });
  const staff = await onVersions(demo, open);
  await staff.fill("Latest", "2.0");
  await staff.fill("Minimum", "2.0");
  await staff.choose("On a date");
  await staff.tap("Save");
  await staff.sees("1 device will be blocked from 15 March");
  await staff.tap("It is live. Announce it");
  await staff.tap(/^1\.0\.0.*Counting down/s);
  await staff.tap(new RegExp(`^${member.fullName}`));
  await staff.isOn("MemberPage");

  await app.sees("From Monday 15 March, you will need this update");
  await app.tap("Not now");
  await expect(app.part("update-banner")).toContainText("14 days left");
  await demo.setClock("2027-03-14T09:00:00Z");
  await expect(app.part("update-banner")).toContainText("Update today");
  await demo.setClock("2027-03-15T00:00:00Z");
  await app.isOn("UpdateRequired");
});

test("a colleague's change keeps what is typed, is not undone, and makes an open Restore ask again", async ({
  demo,
  open,
}) => {
  await announce(demo, "1.0", "0.0.0");
  await announce(demo, "2.0", "0.0.0");
  const staff = await onVersions(demo, open);
  await staff.fill("What is new", "Half written");
  await announce(demo, "2.0", "1.5");
  await expect(staff.field("Minimum")).toHaveValue("1.5");
  await staff.tap("Save");
  await staff.tap("It is live. Announce it");
  await staff.seesToast("Versions saved");
  const current = () => demo.desk.get("/app-version?platform=ios");
  expect(await current()).toMatchObject({
    minimum: "1.5",
    notes: ["Half written"],
  });

  await staff.tap("Restore: Latest 1.0, no minimum");
  await staff.sees("Latest 2.0, minimum 1.5");
  await announce(demo, "3.0", "3.0");
  await staff.sees("This changed while it was open");
  await staff.tap("Restore");
  await staff.sees("so nothing was done");
  expect((await current()).latest).toBe("3.0");
  await staff.tap("Restore");
  await staff.seesToast("Announcement restored");
  expect(await current()).toMatchObject({ latest: "1.0", minimum: "0.0.0" });
});

test("what is new shows once after an update, and not after a first install", async ({
  demo,
  open,
}) => {
  const app = await open(demo, await demo.desk.member(), {
    phone: "1.2.0",
    before: (page) => page.clock.install(),
  });
  const staysQuiet = async () => {
    await app.isOn("Schedule");
    await app.page.clock.runFor(5000);
    await app.seesNoSheet();
  };
  await staysQuiet();
  await announce(demo, "1.3", "1.0");
  await app.page.goto(`${demo.url}/demo/phone?version=1.3.0`);
  await app.sees("What is new in 1.3");
  await app.sees("Faster booking");
  await app.tap("Done");
  await app.page.reload();
  await staysQuiet();
});

test("a block waits for a slip that is on screen", async ({ demo, open }) => {
  const member = await demo.desk.member();
  const staff = await open(demo, demo.desk, { phone: "1.0.0" });
  await staff.openMember(member.fullName);
  await staff.tap("Reset credentials");
  await staff.tap("Reset password");
  await staff.sees("The password is shown only now");
  await announce(demo, "2.0", "2.0");
  await expect(staff.part("update-banner")).toContainText("Finish this");
  await staff.sees("The password is shown only now");
  await staff.tap("Done");
  await staff.isOn("UpdateRequired");
});

test("a newer server's unknown values are passed over, and a reply that cannot be read leads to the notice", async ({
  demo,
  open,
}) => {
  const member = await demo.desk.member();
  await demo.desk.grant(member);
  const rewrite = (page, path, change) =>
    page.route(path, async (route) => {
      const response = await route.fetch();
      await route.fulfill({ response, json: change(await response.json()) });
    });
  const app = await open(demo, member, {
    phone: "1.0.0",
    serviceWorkers: "block",
    before: (page) =>
      rewrite(page, "**/recovery-requests*", ({ items }) => ({
        items: items.map((item) => ({ ...item, status: "escalated" })),
      })),
  });
  await app.tab("Sessions");
  await expect(app.part("request")).toContainText("1 – 11 March");
  await expect(app.part("update-banner")).toHaveCount(0);

  await rewrite(app.page, "**/me/credits/*/sessions", () => ({ pages: [] }));
  await app.tap(/^Use make-up/);
  await app.sees("cannot read the gym's answer");
  await expect(app.part("update-banner")).toContainText("Update the app");
});
