// Every screen and the main sheets, in both themes. With SCREENSHOTS set to a folder, it saves a picture of each.
import { AxeBuilder } from "@axe-core/playwright";
import { expect, test } from "./support/fixtures";
import { MAYA, settled, tour } from "./support/tour";

const SHEETS = {
  member: [
    ["sessions", "Request recovery session"],
    ["sessions", "Request recovery session", /^Dates/],
    ["bookings", /^(Cancel|Leave) /],
    ["profile", "Ask for a renewal"],
    ["profile", "Change password"],
  ],
  staff: [
    ["members", "New member"],
    ["week", "Add class"],
    ["settings", /^Time zone/],
    ["member/:id", "Renew"],
    ["member/:id", "Add a fixed slot"],
    ["member/:id", "Deactivate"],
    ["member/:id", "Reset credentials", "Reset password"],
  ],
};

function measure() {
  const shown = [
    ...document.querySelectorAll(
      "button, input, textarea, [role=radio], [role=tab], [role=switch]",
    ),
  ].filter(
    (control) =>
      control.checkVisibility() && !control.closest("[aria-hidden=true]"),
  );
  const name = (control) =>
    control.getAttribute("aria-label") ?? control.textContent;
  const scrollsSideways = (control) =>
    control.closest("[role=radiogroup]")?.scrollWidth > innerWidth - 40;
  return {
    tooSmall: shown
      .filter(
        (control) => Math.min(control.offsetWidth, control.offsetHeight) < 44,
      )
      .map(name),
    offScreen: shown
      .filter(
        (control) =>
          control.getBoundingClientRect().right > innerWidth &&
          !scrollsSideways(control),
      )
      .map(name),
  };
}

for (const [colorScheme, width] of [
  ["light", 390],
  ["dark", 390],
  ["light", 320],
  ["dark", 1280],
]) {
  test(`every screen passes axe and fits, ${colorScheme} at ${width}`, async ({
    sample,
    open,
  }) => {
    test.slow();
    const options = {
      colorScheme,
      viewport: { width, height: width === 320 ? 640 : 844 },
    };
    const look = async (app, name) => {
      if (process.env.SCREENSHOTS)
        await app.page.screenshot({
          path: `${process.env.SCREENSHOTS}/${colorScheme}-${width}/${name}.png`,
        });
      const { violations } = await new AxeBuilder({ page: app.page }).analyze();
      const grave = violations.filter(
        ({ impact }) => impact === "serious" || impact === "critical",
      );
      expect
        .soft(
          grave.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
          name,
        )
        .toEqual([]);
      expect
        .soft(await app.page.evaluate(measure), name)
        .toEqual({ tooSmall: [], offScreen: [] });
    };
    const show = async (app, name) => {
      await settled(app);
      await look(app, name);
    };

    const behind = await open(sample, MAYA, { ...options, phone: "1.2.0" });
    await behind.sees("Version 1.3 is here");
    await show(behind, "UpdateCard");
    const blocked = await open(sample, undefined, {
      ...options,
      phone: "0.9.0",
    });
    await blocked.tap("Sign in to see your bookings");
    await blocked.signIn(MAYA);
    await show(blocked, "UpdateRequired");
    await blocked.tap("See or cancel my bookings");
    await show(blocked, "BookingsOnly");

    await tour(sample, open, options, look, async (toured) => {
      for (const [who, sheets] of Object.entries(SHEETS)) {
        for (const [index, [path, ...taps]] of sheets.entries()) {
          await toured[who].goto(path.replace(":id", toured.ids.MemberPage));
          for (const name of taps)
            await toured[who].button(name).first().click();
          await show(toured[who], `sheet-${who}-${index}`);
        }
      }
    });
  });
}
