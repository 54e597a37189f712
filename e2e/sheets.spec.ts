import { expect, test } from "./support/fixtures";

async function dragGrabber(app, distance, steps) {
  const grabber = app.part("grabber");
  await grabber.hover();
  const { x, y, width } = await grabber.boundingBox();
  await app.page.mouse.down();
  await app.page.mouse.move(x + width / 2, y + 15 + distance, { steps });
  await app.page.mouse.up();
}

test("a sheet closes on a drag, and asks first where that would lose something", async ({
  demo,
  open,
}) => {
  const app = await open(demo, demo.desk);
  await app.goto("settings");
  await app.tap(/^Cancel cutoff/);
  await dragGrabber(app, 120, 6);
  await app.seesNoSheet();

  await app.tap(/^Cancel cutoff/);
  await app.fill("Cancel cutoff, minutes", "45");
  await dragGrabber(app, 120, 6);
  await app.sees("Discard what you entered?");
});

test("a sheet whose write is under way cannot be closed", async ({
  demo,
  open,
}) => {
  const app = await open(demo, demo.desk, { serviceWorkers: "block" });
  await app.goto("settings");
  const held = new Promise((hold) =>
    app.page.route(`${demo.url}/me`, (route) =>
      route.request().method() === "PATCH" ? hold(route) : route.continue(),
    ),
  );
  await app.tap(/^Language(?! and)/);
  await app.tap("Español");
  const route = await held;
  await expect(app.button("Cancel")).toBeDisabled();
  await app.page.keyboard.press("Escape");
  await app.page.mouse.click(10, 10);
  // Held for longer than a closed sheet takes to slide away.
  await app.page.mouse.click(10, 10, { delay: 400 });
  await expect(app.page.getByRole("dialog")).toHaveCount(1);
  await route.continue();
  await app.seesNoSheet();
  await app.sees("Ajustes");
});
