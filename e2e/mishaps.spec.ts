// Slips of the finger and of the browser.
import { expect, test } from "./support/fixtures";

test("the second half of a double tap confirms nothing, and books nothing twice", async ({
  gym,
  open,
}) => {
  const { holder } = await gym.desk.fullClass();
  await gym.desk.gymClass({ name: "Yoga", localTime: "20:00" });
  const app = await open(gym, holder);
  await app
    .button(/^Book Yoga/)
    .evaluate((button) => [button.click(), button.click()]);
  await app.sees("8 sessions left");
  await app.seesToast("Booked");

  await app.tab("My Bookings");
  await app.page.clock.install();
  await app.button(/^Cancel Spin/).waitFor();
  await app.page.clock.pauseAt(Date.now() + 10_000);
  await app.tap(/^Cancel Spin/);
  // The sheet gets its facts and slides in, in less time than a double tap takes.
  await expect
    .poll(async () => {
      await app.page.clock.runFor(1);
      return app.button("Cancel booking").count();
    })
    .toBe(1);
  await app.page.clock.runFor(320);
  await expect(app.button("Cancel booking")).toBeInViewport();
  const { x, y } = await app.button("Cancel booking").boundingBox();
  await app.page.mouse.click(x + 20, y + 10);
  await app.page.clock.resume();
  await app.tap("Keep booking");
  expect(await holder.remaining()).toBe(8);
});

test("Back closes a question with the screen that asked it", async ({
  gym,
  open,
}) => {
  const member = await gym.desk.newAccount();
  const staff = await open(gym, gym.desk);
  await staff.openMember(member.fullName);
  await staff.tap("Deactivate");
  await staff.sees("They lose access at once");
  await staff.page.goBack();
  await staff.seesNoSheet();
});

test("a long form scrolls to its first error", async ({ gym, open }) => {
  const staff = await open(gym, gym.desk, {
    viewport: { width: 320, height: 568 },
  });
  await staff.tab("Members");
  await staff.tap("New member");
  await staff.fill("E-mail", "maya@example.com");
  await staff.fill("Temporary password", "short");
  await staff.tap("Create and show password");
  await expect(staff.text("Fill this in")).toBeInViewport({ ratio: 1 });
  await staff.fill("Full name", "Maya Test");
  await staff.tap("Create and show password");
  await expect(staff.text("Use at least 10 characters")).toBeInViewport({
    ratio: 1,
  });
});
