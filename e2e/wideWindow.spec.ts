// The desk at 1366×768: the rail, an item beside its list, the keyboard and addresses.
import { expect, test } from "./support/fixtures";

const WIDE = { viewport: { width: 1366, height: 768 } };
const hasFocus = (part) =>
  part.evaluate((screen) =>
    screen.closest("[tabindex='-1']").contains(document.activeElement),
  );

test("a member opens beside the list, by keyboard alone, and every step has an address", async ({
  demo,
  open,
}) => {
  const ann = await demo.desk.newAccount({ fullName: "Ann Early" });
  await demo.desk.newAccount({ fullName: "Bo Late" });
  const app = await open(demo, demo.desk, WIDE);
  const { keyboard } = app.page;
  await app.isOn("Week");
  await expect(app.page.getByRole("navigation").getByRole("tab")).toHaveCount(
    3,
  );

  await keyboard.press("/");
  await expect(app.field("Search members")).toBeFocused();
  await app.sees("Bo Late");
  await keyboard.type("ann");
  await keyboard.press("Enter");
  await app.isOn("MemberPage");
  await expect(app.text("Bo Late")).toHaveCount(0);
  await app.isOn("Members");
  expect(await hasFocus(app.part("MemberPage"))).toBe(true);
  await expect(app.page).toHaveURL(new RegExp(`/app/member/${ann.id}$`));

  await keyboard.press("Escape");
  await expect(app.part("MemberPage")).toHaveCount(0);
  await expect(app.field("Search members")).toBeFocused();
  await expect(app.page).toHaveURL(/\/app\/members/);
});

test("an address opened while signed out is shown after signing in, and not to the next person", async ({
  demo,
  open,
}) => {
  const ann = await demo.desk.member();
  const app = await open(demo, undefined, WIDE);
  await app.goto(`member/${ann.id}`);
  await app.signIn(demo.desk);
  await app.isOn("MemberPage");
  await app.isOn("Members");
  await app.tap("Settings");
  await app.tap("Sign out");
  await app.signIn(demo.desk);
  await app.isOn("Week");
});

test("a link to an item opens it beside its list, another takes its place, and Back closes it", async ({
  demo,
  open,
}) => {
  const ann = await demo.desk.newAccount({ fullName: "Ann Early" });
  await demo.desk.newAccount({ fullName: "Bo Late" });
  const app = await open(demo, demo.desk, WIDE);
  await app.goto(`member/${ann.id}`);
  await app.isOn("Members");
  await expect(app.part("MemberPage")).toContainText("Ann Early");
  await expect(app.page.getByRole("tab", { selected: true })).toHaveText(
    /Members/,
  );
  await app.goto("members");
  for (const name of ["Ann Early", "Bo Late"])
    await app.part("Members").getByText(name).click();
  await expect(app.part("MemberPage")).toContainText("Bo Late");
  await app.page.goBack();
  await expect(app.part("MemberPage")).toHaveCount(0);
  await app.isOn("Members");
});

test("navigation comes before a page's rows, and Escape closes only the sheet", async ({
  demo,
  open,
}) => {
  const { id } = await demo.desk.newAccount();
  const app = await open(demo, demo.desk, WIDE);
  await app.goto("members");
  await app.isOn("Members");
  await app.page.getByRole("tab", { name: "Week" }).waitFor();
  await app.page.keyboard.press("Tab");
  await expect(app.page.getByRole("tab", { name: "Week" })).toBeFocused();

  await app.goto(`member/${id}`);
  await app.tap("Renew");
  await app.page.getByRole("dialog").waitFor();
  await app.page.keyboard.press("Escape");
  await app.seesNoSheet();
  await app.isOn("MemberPage");
});

test("a member's browser downloads no staff screen, calendar or other language", async ({
  demo,
  open,
}) => {
  const scripts = [];
  const gymClass = await demo.desk.gymClass();
  const app = await open(demo, await demo.desk.member(), {
    ...WIDE,
    before: (page) =>
      page
        .context()
        .on(
          "response",
          (response) =>
            response.url().endsWith(".js") && scripts.push(response),
        ),
  });
  await expect(app.card(gymClass)).toBeVisible();
  await app.keptForOffline(gymClass);
  const code = (
    await Promise.all(scripts.map((script) => script.text()))
  ).join();
  expect(code).toContain("My Bookings");
  for (const absent of ["Solo el personal", "Solo lo staff"])
    expect(code).not.toContain(absent);
  expect(scripts.map((script) => script.url()).join()).not.toMatch(
    /desk|MonthCalendar/,
  );
});

test("the tab chosen on the rail follows changes, and the one left behind reads nothing", async ({
  demo,
  open,
}) => {
  const [ann, bo, cy] = await demo.desk.members(3);
  const ask = (member) => member.post("/renewal-requests", { months: 3 });
  const app = await open(demo, demo.desk, WIDE);
  await app.tab("Requests");
  await app.sees("0 waiting");
  await app.tab("Week");
  await app.quiet();
  const reads = [];
  app.page.on("request", (request) => reads.push(request.url()));
  await ask(ann);
  await expect(app.page.getByRole("tab", { name: "1 waiting" })).toBeVisible();
  await app.quiet();
  expect(reads.join()).not.toContain("status=closed");

  await app.tap("Settings");
  await app.tab("Week");
  await ask(bo);
  await app.tab("Requests");
  await app.sees(bo.fullName);
  await ask(cy);
  await app.sees(cy.fullName);
});

test("a template class is entered with no scrolling, and the next sheet says that it was", async ({
  demo,
  open,
}) => {
  const app = await open(demo, demo.desk, WIDE);
  await app.tap("Template");
  await app.tap("Add to the template");
  await app.fill("New class type", "Spin");
  await app.choose("Mon – Fri");
  await expect(app.field("Capacity")).toBeInViewport({ ratio: 1 });
  await app.tap("Save and add another");
  await expect(app.page.getByRole("dialog")).toContainText("5 classes added");
});
