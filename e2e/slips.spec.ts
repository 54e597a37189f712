import { readFileSync } from "node:fs";
import jsQR from "jsqr";
import { PNG } from "pngjs";
import { PASSWORD } from "../testkit/desk";
import { expect, test } from "./support/fixtures";

/** What a camera would read from the code as it is drawn. */
async function scan(drawn) {
  const { data, width, height } = PNG.sync.read(await drawn.screenshot());
  return jsQR(new Uint8ClampedArray(data), width, height, {
    inversionAttempts: "dontInvert",
  })?.data;
}

const linkFor = ({ url }, { email, password }) =>
  `${url}/app/#e=${encodeURIComponent(email)}&p=${password}`;

async function createMember(staff, fullName, email) {
  await staff.tab("Members");
  await staff.tap("New member");
  await staff.fill("Full name", fullName);
  await staff.fill("E-mail", email);
  await staff.tap("Create and show password");
  await staff.sees(`Access for ${fullName}`);
}

test("the drawn code signs a phone in with nothing typed, and leaves no trace of the password", async ({
  gym,
  open,
}) => {
  const staff = await open(gym, gym.desk, { colorScheme: "dark" });
  await createMember(staff, "Dr Zoë Müller", "zoe+gym@example.com");
  const password = await staff.part("Temporary password").textContent();
  const link = await scan(staff.part("QrCode"));
  expect(new URL(link).hash).toContain(password);

  const asked = [];
  const phone = await open(gym, undefined, {
    before: (page) => page.on("request", (sent) => asked.push(sent.url())),
  });
  await phone.page.goto("about:blank");
  await phone.page.goto(link);
  await phone.sees("Choose your password");
  await staff.sees("Dr Zoë Müller has signed in");
  const session = await phone.page.context().newCDPSession(phone.page);
  const { entries } = await session.send("Page.getNavigationHistory");
  const visited = entries.map(({ url }) => url);
  expect(JSON.stringify([visited, asked, await phone.storage()])).not.toContain(
    password,
  );

  const finder = await open(gym);
  await finder.page.goto(link);
  await finder.sees("already in use on another device");
  expect(finder.page.url()).not.toContain(password);

  await phone.fill("New password", PASSWORD);
  await phone.tap("Save password");
  await phone.isOn("Schedule");
});

test("a printed slip carries the same code", async ({ gym, open }) => {
  const staff = await open(gym, gym.desk, {
    before: (page) => page.addInitScript(() => (window.print = () => {})),
  });
  await createMember(staff, "Ann <b>", "ann@example.com");
  const onScreen = await scan(staff.part("QrCode"));
  await staff.tap("Print slip");
  await staff.page.emulateMedia({ media: "print" });
  const paper = staff.page.locator("#printed");
  await expect(paper).toContainText("access for Ann <b>");
  expect(await scan(paper.locator("svg"))).toBe(onScreen);
});

test("an import's slips save as CSV, each with a link that signs its member in", async ({
  gym,
  open,
}) => {
  const staff = await open(gym, gym.desk);
  await staff.goto("import");
  const choosing = staff.page.waitForEvent("filechooser");
  await staff.tap(/^Choose/);
  await (
    await choosing
  ).setFiles({
    name: "members.csv",
    mimeType: "text/csv",
    buffer: Buffer.from("Full name,Email\nAnn Lee,ann@example.com\nHer Son,\n"),
  });
  await staff.tap(/^Import 2/);
  const saving = staff.page.waitForEvent("download");
  await staff.tap("Save as CSV");
  const [headings, ...rows] = readFileSync(await (await saving).path(), "utf8")
    .trim()
    .split("\r\n");
  expect(headings).toBe("Full name,E-mail,Temporary password,Sign-in link");
  expect(rows).toHaveLength(1);

  const phone = await open(gym);
  await phone.page.goto(rows[0].split(",")[3]);
  await phone.sees("You will sign in with it and ann@example.com");
});

test("a link never replaces a signed-in account unasked, and a dead one costs nothing", async ({
  gym,
  open,
}) => {
  const [member, other] = [
    await gym.desk.member(),
    await gym.desk.newAccount(),
  ];
  const app = await open(gym, member);
  await app.page.goto(linkFor(gym, other));
  await app.tap("Stay signed in");
  expect((await gym.desk.get(`/members/${other.id}`)).lastSignIn).toBeNull();

  await app.page.goto(linkFor(gym, { ...other, password: "stale" }));
  await app.tap("Switch account");
  await app.sees("do not match");
  await app.tap("Stay signed in");
  await app.tab("Profile");
  await app.sees(member.email);

  await app.page.goto(linkFor(gym, other));
  await app.tap("Switch account");
  await app.tap("Later");
  await app.tab("Profile");
  await app.sees(other.email);
  await expect
    .poll(async () => (await member.get("/me/devices")).items.length)
    .toBe(1);
});

test("after a reset, the new code signs in the phone that still holds the old sign-in", async ({
  gym,
  open,
}) => {
  const member = await gym.desk.member();
  const app = await open(gym, member);
  await app.page.goto("about:blank");
  const reset = await gym.desk.post(`/members/${member.id}/reset-password`);
  await app.page.goto(
    linkFor(gym, { ...member, password: reset.temporaryPassword }),
  );
  await app.sees("Choose your password");
});

test("signing out on a slip offers a password first", async ({ gym, open }) => {
  const member = await gym.desk.newAccount();
  const app = await open(gym, member);
  await app.tap("Later");
  await app.tab("Profile");
  await app.tap("Sign out");
  await app.tap("Choose a password");
  await app.fill("New password", PASSWORD);
  await app.tap("Save password");
  await app.isOn("SignIn");
  await app.signIn({ ...member, password: PASSWORD });
});

test("a coach chooses a password before anything else", async ({
  gym,
  open,
}) => {
  const app = await open(gym, await gym.desk.newAccount({ role: "coach" }));
  await app.goto("week");
  await app.isOn("SecureAccount");
  await app.fill("New password", PASSWORD);
  await app.tap("Save password");
  await app.isOn("Week");
});
