import { TOTP } from "otpauth";
import { expect, MONDAY, test } from "./support/fixtures";
import { lookingAt, windowsOf } from "./support/looking";

const minutesOn = (minutes) =>
  new Date(Date.parse(MONDAY) + minutes * 60_000).toISOString();

async function enterPasswordAgain(app, { password }) {
  await app.fill("Your password", password);
  await app.tap("Continue");
}

/** Goes through the set-up sheets as far as the recovery codes. */
async function linkAuthenticator(app, person, look = async () => {}) {
  await enterPasswordAgain(app, person);
  const key = await app.part("Key").textContent();
  await expect(app.part("QrCode")).toBeVisible();
  const authenticator = new TOTP({ secret: key.replaceAll(" ", "") });
  await app.fill(
    "Code",
    authenticator.generate({ timestamp: Date.parse(MONDAY) }),
  );
  await look("LinkAuthenticator");
  await app.tap("Turn on");
  await app.sees("Keep your recovery codes");
  return authenticator;
}

test("a member turns two-step sign-in on, and signs in with a code or a recovery code", async ({
  demo,
  open,
}) => {
  const member = await demo.desk.member();
  const app = await open(demo, member);
  await app.tab("Profile");
  await app.tap(/^Two-step sign-in/);
  const authenticator = await linkAuthenticator(app, member);
  const [recoveryCode] = (await app.part("Recovery codes").textContent()).split(
    "\n",
  );
  await app.tap("I have kept them");

  await demo.setClock(minutesOn(1));
  const code = authenticator.generate({ timestamp: Date.parse(minutesOn(1)) });
  for (const typed of [code, recoveryCode]) {
    await app.signOut();
    await app.enter(member);
    await app.fill("Code", "000");
    await app.tap("Sign in");
    await app.sees("That code is wrong");
    await app.fill("Code", typed);
    await app.tap("Sign in");
    await app.isOn("Schedule");
  }
});

test("staff who require two-step sign-in set it up at once, and keep their recovery codes in view", async ({
  demo,
  open,
}) => {
  const staff = await open(demo, demo.desk);
  await staff.tap("Settings");
  await staff.sees("a stolen password is not enough");
  await staff.top
    .getByRole("switch", { name: "Staff need two-step sign-in" })
    .click();
  await staff.tap("Require it");
  await staff.isOn("SecureAccount");
  await staff.tap("Set up two-step sign-in");
  await linkAuthenticator(staff, demo.desk);
  await expect(staff.page.getByTestId("SecureAccount")).toHaveCount(0);
  await staff.tap("I have kept them");
  await staff.isOn("Week");
});

test("an edit of the name leaves a colleague's new address alone", async ({
  gym,
  open,
}) => {
  const member = await gym.desk.member({ fullName: "Maya Wrong" });
  const staff = await open(gym, gym.desk);
  await staff.openMember("Maya Wrong");
  await staff.tap(/^Name and e-mail/);
  await staff.fill("Full name", "Maya Right");
  await gym.desk.patch(`/members/${member.id}`, { email: "new@example.com" });
  await staff.tap("Save");
  await staff.seesToast("Details saved");
  expect(await gym.desk.get(`/members/${member.id}`)).toMatchObject({
    fullName: "Maya Right",
    email: "new@example.com",
  });
  await staff.tap(/^History/);
  await staff.sees("Maya Wrong → Maya Right");
});

test("a change of role says what it cancels, and asks for the password after ten minutes", async ({
  demo,
  open,
}) => {
  const { holder } = await demo.desk.fullClass();
  const staff = await open(demo, demo.desk);
  await demo.setClock(minutesOn(11));
  await staff.openMember(holder.fullName);
  await staff.tap(/^Role/);
  await staff.choose("Coach");
  await staff.sees("1 booking cancelled and refunded");
  await staff.tap("Change role");
  await staff.sees("Confirm that it is you");
  await staff.tap("Cancel");
  await staff.sees("Enter your password again");
  expect((await holder.get("/me")).role).toBe("member");
  await staff.tap("Change role");
  await enterPasswordAgain(staff, demo.desk);
  await staff.seesToast("Role changed");
  expect((await holder.get("/me")).role).toBe("coach");
});

test("reactivating someone whose slip has expired offers a reset", async ({
  demo,
  open,
}) => {
  const member = await demo.desk.newAccount();
  await demo.desk.post(`/members/${member.id}/deactivate`);
  await demo.setClock(minutesOn(15 * 1440));
  const staff = await open(demo, demo.desk);
  await staff.goto(`member/${member.id}`);
  await staff.tap("Reactivate");
  await staff.sees("temporary password has expired");
  await staff.tap("Reactivate");
  await staff.tap("Reset password");
  member.password = await staff.part("Temporary password").textContent();
  await member.signIn();
});

test("a deactivation asks again when the member books meanwhile", async ({
  gym,
  open,
}) => {
  const [member, gymClass] = [
    await gym.desk.member(),
    await gym.desk.gymClass(),
  ];
  const staff = await open(gym, gym.desk);
  await staff.openMember(member.fullName);
  await staff.tap("Deactivate");
  await staff.sees("1 device signed out");
  await member.book(gymClass);
  await staff.tap("Deactivate");
  await staff.sees("nothing was done");
  await staff.sees("1 booking cancelled and refunded");
  expect(await member.outcome("GET", "/me")).toBe("200");
  await staff.tap("Deactivate");
  await staff.seesToast("is deactivated");
});

test("acting on your own account says so", async ({ gym, open }) => {
  await gym.desk.member({ role: "staff" });
  const staff = await open(gym, gym.desk);
  await staff.goto(`member/${gym.desk.id}`);
  await staff.tap("Deactivate");
  await staff.sees("Deactivate your own account?");
  await staff.tap("Not now");
  await staff.tap("Sign out everywhere");
  await staff.sees("This device is signed out too");
});

test("a new member keeps the end date that was chosen, needs no address, and gets access later", async ({
  demo,
  open,
}) => {
  const staff = await open(demo, demo.desk);
  await staff.tab("Members");
  await staff.tap("New member");
  await staff.fill("Full name", "Walter White");
  await staff.tap(/^Ends/);
  await staff.tap(/\b20 June/);
  await staff.tap(/^Starts/);
  await staff.tap(/\b10 March/);
  await staff.tap("Create with no sign-in");
  await staff.seesToast("with no sign-in");
  expect((await demo.desk.get("/members?search=walter")).items).toMatchObject([
    {
      email: null,
      membership: { startDate: "2027-03-10", endDate: "2027-06-20" },
    },
  ]);

  await staff.openMember("Walter White");
  await staff.tap("Give access");
  await staff.fill("E-mail", "walter@example.com");
  await staff.tap("Give access and show password");
  const password = await staff.part("Temporary password").textContent();
  await open(demo, { email: "walter@example.com", password });
});

test("a double tap in Signed-in devices signs out one device", async ({
  gym,
  open,
}) => {
  const member = await gym.desk.member();
  await member.onAnotherDevice();
  const app = await open(gym, member);
  await app.goto("devices");
  const first = app.button("Sign out Unnamed device").first();
  const { x, y, width, height } = await first.boundingBox();
  await first.click();
  await app.sees(/^Signed out$/);
  await app.page.mouse.click(x + width / 2, y + height / 2);
  await app.page.reload();
  await expect(app.button("Sign out Unnamed device")).toHaveCount(1);
});

test("a member signs out all their other devices, and staff sign everyone out", async ({
  gym,
  open,
}) => {
  const member = await gym.desk.member();
  const other = await member.onAnotherDevice();
  const [app, staff] = [await open(gym, member), await open(gym, gym.desk)];
  await app.goto("devices");
  await app.tap("Sign out all the others");
  await app.sees("Only this one stays signed in");
  await app.tap("Sign out all the others");
  await app.seesNoSheet();
  expect(await other.outcome("GET", "/me")).toBe("401 SIGNED_OUT");

  await staff.goto("settings");
  await staff.tap("Sign everyone out");
  await staff.sees("2 people must sign in again");
  await staff.tap("Sign everyone out");
  await app.sees("The gym signed you out");
  await staff.seesToast("2 devices signed out");
});

test("a sign-out made offline reaches the server once it is back", async ({
  gym,
  open,
}) => {
  const member = await gym.desk.member();
  const app = await open(gym, member);
  const { refreshToken } = JSON.parse((await app.storage()).tokens);
  const countDevices = async () =>
    (await member.get("/me/devices")).items.length;
  await app.tab("Profile");
  await app.page.context().setOffline(true);
  await app.signOut();
  await expect
    .poll(async () => JSON.stringify(await app.storage()))
    .not.toContain(refreshToken);
  expect(await countDevices()).toBe(2);
  await app.page.context().setOffline(false);
  await expect.poll(countDevices).toBe(1);
});

test("privacy opens signed out, and a request for deletion reaches the desk", async ({
  gym,
  open,
}) => {
  const member = await gym.desk.member();
  const [app, staff] = [await open(gym), await open(gym, gym.desk)];
  await app.goto("privacy");
  await app.sees("no tracking");
  await app.tap("Back");
  await app.signIn(member);
  await app.tab("Profile");
  await app.tap("Ask to delete my account");
  await app.tap("Send request");
  await app.sees("Deletion requested");

  await staff.tab("Members");
  await staff.tap(`Open ${member.fullName}`);
  await staff.sees("Deactivate it, then erase");
});

for (const { label, options } of windowsOf(["dark", 320], ["light", 1366])) {
  test(`the sheets of access pass the screen checks, ${label}`, async ({
    demo,
    open,
  }) => {
    const { holder } = await demo.desk.fullClass();
    const staff = await open(demo, demo.desk, options);
    const look = async (name) => {
      // A sheet takes taps only once it has slid into place.
      await staff.top.getByRole("button").last().click({ trial: true });
      await lookingAt(label)(staff, name);
    };
    await staff.goto(`member/${holder.id}`);
    await staff.tap(/^Role/);
    await staff.choose("Coach");
    await staff.sees("1 booking cancelled");
    await look("Role");
    await staff.tap("Cancel");
    await staff.tap("Discard");
    await staff.tap("Reset credentials");
    await staff.tap("Reset password");
    await expect(staff.part("QrCode")).toBeVisible();
    await look("Handover");
    await staff.tap("Done");

    await staff.goto("settings");
    await staff.tap("Set up two-step sign-in");
    await linkAuthenticator(staff, demo.desk, look);
    await look("RecoveryCodes");
  });
}
