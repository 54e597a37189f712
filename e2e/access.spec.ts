import { PASSWORD } from "../testkit/desk";
import { scratchFolder, startCommand } from "../testkit/process";
import { expect, MONDAY, test } from "./support/fixtures";

const minutesOn = (minutes) =>
  new Date(Date.parse(MONDAY) + minutes * 60_000).toISOString();

async function handedOver(staff) {
  const password = await staff.part("Temporary password").textContent();
  await staff.tap("Done");
  return password;
}

test("create, hand over, first sign-in, own password, reset, deactivate", async ({
  gym,
  open,
}) => {
  const [staff, app] = [await open(gym, gym.desk), await open(gym)];
  const email = "maya@example.com";
  await staff.tab("Members");
  await staff.tap("New member");
  await staff.fill("Full name", "Maya Test");
  await staff.fill("E-mail", email);
  await staff.tap("Create and show password");
  await staff.tap("Copy temporary password");
  const temporary = await handedOver(staff);
  expect(await staff.page.evaluate(() => navigator.clipboard.readText())).toBe(
    temporary,
  );
  await staff.sees("24 sessions left");
  expect(JSON.stringify(await staff.storage())).not.toMatch(
    new RegExp(`${temporary}|maya`, "i"),
  );

  await app.signIn({ email: " MAYA@example.com", password: temporary });
  await app.isOn("Schedule");
  await app.tap("Later");
  await app.page.reload();
  await expect(app.top.getByRole("textbox")).toHaveCount(1);
  await app.fill("New password", "password123");
  await app.tap("Save password");
  await app.sees("most common passwords");
  await app.fill("New password", PASSWORD);
  await app.tap("Save password");
  await app.seesToast("Password saved");

  await staff.openMember("Maya Test");
  await staff.tap("Reset credentials");
  await staff.tap("Reset password");
  const second = await handedOver(staff);
  await app.sees("The gym reset your password");
  await app.enter({ email, password: PASSWORD });
  await app.sees("do not match");
  await app.signIn({ email, password: second });

  await staff.tap("Deactivate");
  await staff.sees("1 device signed out");
  await staff.tap("Deactivate");
  await app.sees("Your access has ended");
  await app.seesNoSheet();
  await app.enter({ email, password: second });
  await expect(app.page.getByRole("alert")).toHaveText(
    "Your access has ended. Ask the gym for access",
  );
  await expect(app.page.getByText("Ask the gym for access")).toHaveCount(1);
  await staff.tap(/^History/);
  await staff.sees("Credentials reset");
});

test("the owner's first sign-in asks for a password, then the gym's name and zone", async ({
  open,
}) => {
  const server = await startCommand(["serve"], { DATA_DIR: scratchFolder() });
  try {
    const app = await open(server, {
      email: "owner@gym.local",
      password: server.temporaryPassword,
    });
    await app.fill("New password", PASSWORD);
    await app.tap("Save password");
    await expect(app.button("Time zone: Pacific/Auckland")).toBeVisible();
    await app.fill("Gym name", "Harbour Fitness");
    await app.tap("Confirm");
    await app.tap("Settings");
    await app.sees("Pacific/Auckland");
    await app.tap("Sign out");
    await app.sees("Harbour Fitness");
  } finally {
    await server.stop();
  }
});

test("a taken address leads to its member, and typed text is not lost without a question", async ({
  gym,
  open,
}) => {
  const member = await gym.desk.newAccount();
  const staff = await open(gym, gym.desk);
  await staff.tab("Members");
  await staff.tap("New member");
  await staff.fill("Full name", "Twin");
  await staff.fill("E-mail", member.email);
  await staff.page.keyboard.press("Escape");
  await staff.tap("Keep editing");
  await staff.tap("Create and show password");
  await staff.tap("Open that member");
  await expect(
    staff.top.getByRole("heading", { name: member.fullName }),
  ).toBeVisible();
});

test("sign-in says plainly why it failed, and works by keyboard", async ({
  demo,
  open,
}) => {
  const [late, member] = [
    await demo.desk.newAccount(),
    await demo.desk.member(),
  ];
  await demo.setClock(minutesOn(15 * 1440));
  const app = await open(demo);
  await app.enter(late);
  await app.sees("Your temporary password has expired");
  for (let tries = 0; tries < 5; tries++)
    await late.raw("POST", "/auth/login", {
      email: late.email,
      password: "wrong",
    });
  await app.enter(late);
  await app.sees("Wait 30 seconds");
  await app.page.context().setOffline(true);
  await app.enter(member);
  await app.sees("No connection to the gym");
  await app.page.context().setOffline(false);

  await app.field("E-mail").press("Enter");
  await expect(app.field("Password")).toBeFocused();
  await app.page.keyboard.press("Enter");
  await app.isOn("Schedule");
});

test("a device on an expired temporary password must choose its own, and then goes on", async ({
  demo,
  open,
}) => {
  const app = await open(demo, await demo.desk.newAccount());
  await app.tap("Later");
  await demo.setClock(minutesOn(15 * 1440));
  await app.isOn("SecureAccount");
  await app.page.reload();
  await app.fill("New password", PASSWORD);
  await app.tap("Save password");
  await app.sees("No schedule published yet");
});

test("many calls in two tabs that get a 401 together cause one refresh", async ({
  demo,
  open,
}) => {
  await demo.desk.gymClass();
  const app = await open(demo, await demo.desk.member());
  const context = app.page.context();
  const second = await context.newPage();
  await second.goto(`${demo.url}/app/sessions`);
  await expect(second.getByTestId("Remaining")).toBeVisible();
  const seen = [];
  context.on("response", (response) =>
    seen.push(`${response.status()} ${new URL(response.url()).pathname}`),
  );
  await demo.setClock(minutesOn(20));
  await expect
    .poll(() => seen.filter((line) => line === "200 /me/sessions").length)
    .toBeGreaterThanOrEqual(2);
  expect(
    seen.filter((line) => line.startsWith("401")).length,
  ).toBeGreaterThanOrEqual(5);
  expect(seen.filter((line) => line.endsWith("/auth/refresh"))).toEqual([
    "200 /auth/refresh",
  ]);

  await app.signOut();
  await expect(second.getByTestId("SignIn")).toBeVisible();
});

for (const [fault, spoil] of Object.entries({
  "whose reply is dropped": (app) => app.loseNextReply("/auth/refresh"),
  "that gets a 5xx": (app) =>
    app.page.route(
      "**/auth/refresh",
      (route) =>
        route.fulfill({
          status: 500,
          json: { code: "SERVER_FAULT", message: "" },
        }),
      { times: 1 },
    ),
  "that a Wi-Fi sign-in page answers with 401": (app) =>
    app.page.route(
      "**/auth/refresh",
      (route) => route.fulfill({ status: 401, body: "Join" }),
      { times: 1 },
    ),
})) {
  test(`a refresh ${fault} leaves the member signed in`, async ({
    demo,
    open,
  }) => {
    await demo.desk.gymClass();
    const app = await open(demo, await demo.desk.member(), {
      serviceWorkers: "block",
    });
    await app.sees("10 sessions left");
    const { tokens } = await app.storage();
    await spoil(app);
    await demo.setClock(minutesOn(20));
    await expect
      .poll(async () => (await app.storage()).tokens ?? tokens)
      .not.toBe(tokens);
    await app.tap(/^Book Spin/);
    await app.seesToast("Booked");
  });
}

test("changing the password, or Signed-in devices, signs another device out and tells it why", async ({
  gym,
  open,
}) => {
  const member = await gym.desk.member();
  await member.post("/auth/logout", { refreshToken: member.refreshToken });
  const [app, other] = [await open(gym, member), await open(gym, member)];
  await app.tab("Profile");
  await app.tap("Signed-in devices");
  await app.tap(/^Sign out Browser/);
  await other.sees("signed out from another of your devices");

  await other.signIn(member);
  await app.tap("Back");
  await app.tap("Change password");
  await app.fill("Current password", "not my password");
  await app.fill("New password", "seven-green-lanterns");
  await app.tap("Save password");
  await app.sees("not your current password");
  await app.fill("Current password", PASSWORD);
  await app.tap("Save password");
  await other.sees("changed on another device");
});

test("signing out leaves only the e-mail, and the next person sees nothing of the last", async ({
  gym,
  open,
}) => {
  const { gymClass, holder } = await gym.desk.fullClass();
  const app = await open(gym, holder);
  await app.keptForOffline(gymClass);
  await app.signOut();
  await expect
    .poll(async () => Object.keys(await app.storage()).sort())
    .toEqual(["device", "device-key", "locale", "public-cache"]);
  const stored = await app.storage();
  expect(JSON.stringify(stored)).not.toMatch(
    new RegExp(`${holder.id}|${holder.fullName}|${gymClass.id}`),
  );
  await app.signIn(await gym.desk.member());
  await expect(app.card(gymClass)).toContainText("Waitlist");
  await app.tab("My Bookings");
  await app.sees("Nothing booked yet");
});

test("a staff sign-in in a browser ends after 12 hours untouched", async ({
  gym,
  open,
}) => {
  const staff = await open(gym, gym.desk, {
    before: (page) => page.clock.install(),
  });
  await staff.page.clock.fastForward("11:00:00");
  await staff.tab("Members");
  await staff.page.clock.fastForward("11:00:00");
  await staff.isOn("Members");
  await staff.page.clock.fastForward("01:02:00");
  await staff.sees("signed out after 12 hours");
});

test("the web app loads nothing from anywhere else", async ({ gym, open }) => {
  const origins = new Set();
  const app = await open(gym, await gym.desk.member(), {
    before: (page) =>
      page.on("request", (request) =>
        origins.add(new URL(request.url()).origin),
      ),
  });
  for (const tab of ["My Bookings", "Sessions", "Profile"]) await app.tab(tab);
  expect([...origins]).toEqual([gym.url]);
});

test("sign-in masks the password, can reveal it, and takes a paste or a password manager", async ({
  gym,
  open,
}) => {
  const app = await open(gym);
  await expect(app.field("E-mail")).toHaveAttribute("autocomplete", "username");
  await expect(app.field("Password")).toHaveAttribute(
    "autocomplete",
    "current-password",
  );
  await expect(app.field("Password")).toHaveAttribute("type", "password");
  await app.page.evaluate(
    (text) => navigator.clipboard.writeText(text),
    PASSWORD,
  );
  await app.field("Password").press("ControlOrMeta+v");
  await app.tap("Show password");
  await expect(app.field("Password")).not.toHaveAttribute("type", "password");
  await expect(app.field("Password")).toHaveValue(PASSWORD);
});
