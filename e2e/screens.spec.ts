// Every screen and the main sheets, as they usually are, with long names, with large text and in each language.
import { test } from "./support/fixtures";
import { lookingAt, windowsOf } from "./support/looking";
import { MORE, SHEETS, startingWith } from "./support/sheets";
import { MAYA, settled, tour } from "./support/tour";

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
  usual: { windows: windowsOf(["light", 390], ["dark", 1366]) },
  "long names": { windows: windowsOf(["dark", 320]), prepare: lengthenNames },
  "large text": { windows: windowsOf(["light", 320]), before: enlargeText },
  Spanish: { windows: windowsOf(["light", 320]), language: "es" },
  Italian: { windows: windowsOf(["dark", 320]), language: "it" },
};

for (const [
  state,
  { windows, prepare, before, language = "en" },
] of Object.entries(STATES))
  for (const window of windows) {
    test(`every screen passes axe and fits: ${state}, ${window.label}`, async ({
      sample,
      open,
    }) => {
      test.setTimeout(600_000);
      await prepare?.(sample);
      // The 12-hour clock has the longer times.
      if (language !== "en")
        await sample.desk.patch("/settings", { language, clock: 12 });
      const narrow = window.options.viewport.width < 1000;
      const named = (key) => startingWith(key, language);
      const options = { ...window.options, before, locale: `${language}-GB` };
      const look = lookingAt(`${state}/${window.label}`, {
        onlyFit: language !== "en",
      });
      const show = async (app, name) => {
        await settled(app);
        await look(app, name);
      };

      const behind = await open(sample, MAYA, { ...options, phone: "1.2.0" });
      await behind.part("sheet").waitFor();
      await show(behind, "UpdateCard");
      const blocked = await open(sample, undefined, {
        ...options,
        phone: "0.9.0",
      });
      await blocked.tap(named("update.blocked.signIn"));
      await blocked.signIn(MAYA);
      await show(blocked, "UpdateRequired");
      await blocked.tap(named("update.blocked.bookings"));
      await show(blocked, "BookingsOnly");

      await tour(sample, open, options, look, async (toured) => {
        for (const [who, sheets] of Object.entries(SHEETS)) {
          for (const [path, ...taps] of sheets) {
            await toured[who].jumpTo(
              path.replace(/:(\w+)/, (_, name) => toured.ids[name]),
            );
            for (const key of taps.filter((each) => narrow || each !== MORE))
              await toured[who].button(named(key)).first().click();
            await toured[who].part("sheet").waitFor();
            await show(toured[who], `sheet-${taps.at(-1)}`);
          }
        }
      });
    });
  }
