// Every screen and the main sheets, as they usually are, with long names and with large text.
import { test } from "./support/fixtures";
import { lookingAt, windowsOf } from "./support/looking";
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

async function lengthenNames({ desk }) {
  await desk.patch("/settings", {
    name: "The Northside Community Strength and Conditioning Centre",
  });
  for (const type of (await desk.get("/class-types")).items)
    await desk.put(`/class-types/${type.id}`, {
      ...type,
      name: `${type.name} for Beginners and Improvers, Low Impact Edition`,
    });
  for (const { id, fullName, email } of (await desk.get("/members")).items)
    await desk.patch(`/members/${id}`, {
      fullName: `Maximiliana-Alexandrina ${fullName} Featherstonehaugh-Cholmondeley`,
      ...(!/^(member|staff)@/.test(email) && {
        email: `accounts.department.${email}`,
      }),
    });
  for (const week of (await desk.get("/weeks?include=drafts")).items)
    for (const { id } of (await desk.get(`/weeks/${week.id}/sessions`)).items)
      // A class that is over or cancelled refuses, and keeps its names.
      await desk.outcome("PATCH", `/sessions/${id}`, {
        instructor: "Bartholomew Fitzwilliam-Montgomery the Third",
        room: "The large upstairs studio, behind the free weights",
      });
}

/** The browser's own font size setting, at 1.5 times the usual. */
async function enlargeText(page) {
  const browser = await page.context().newCDPSession(page);
  await browser.send("Page.enable");
  await browser.send("Page.setFontSizes", { fontSizes: { standard: 24 } });
}

const STATES = {
  usual: { windows: windowsOf(["light", 390], ["dark", 1280]) },
  "long names": { windows: windowsOf(["dark", 320]), prepare: lengthenNames },
  "large text": { windows: windowsOf(["light", 320]), before: enlargeText },
};

for (const [state, { windows, prepare, before }] of Object.entries(STATES))
  for (const window of windows) {
    test(`every screen passes axe and fits: ${state}, ${window.label}`, async ({
      sample,
      open,
    }) => {
      test.slow();
      await prepare?.(sample);
      const options = { ...window.options, before };
      const look = lookingAt(`${state}/${window.label}`);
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
