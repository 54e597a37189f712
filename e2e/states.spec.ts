// Every screen when it has nothing to show: empty, still loading, failed or offline.
import { expect, test } from "./support/fixtures";
import { lookingAt, windowsOf } from "./support/looking";
import { MAYA, sampleIds, settled, stopsOf } from "./support/tour";

const FAULT = "Something went wrong at the gym's server";
/** These draw without reading anything. */
const SELF_CONTAINED = ["Privacy", "ImportMembers"];

const isData = ({ pathname }) =>
  !/^\/(app\/|auth\/|(me|gym|health|app-version|me\/stream)?$)/.test(pathname);

const TROUBLES = {
  loading: {
    answer: () => {},
    sign: (app) =>
      app.page.getByRole("progressbar").filter({ visible: true }).first(),
  },
  error: {
    answer: (route) =>
      route.fulfill({
        status: 500,
        json: { code: "SERVER_FAULT", message: FAULT },
      }),
    sign: (app) => app.button("Try again").first(),
  },
};

async function visitAll(apps, ids, look) {
  for (const { name, who, path } of stopsOf(ids)) {
    await apps[who].goto(path);
    await apps[who].isOn(name);
    await look(apps[who], name);
  }
}

for (const [state, { answer, sign }] of Object.entries(TROUBLES))
  for (const { label, options } of windowsOf([
    state === "error" ? "dark" : "light",
    390,
  ]))
    test(`every screen says so: ${state}, ${label}`, async ({
      sample,
      open,
    }) => {
      test.slow();
      const troubled = {
        ...options,
        serviceWorkers: "block",
        before: (page) => page.route(isData, answer),
      };
      const apps = {
        member: await open(sample, MAYA, troubled),
        staff: await open(sample, sample.desk, troubled),
      };
      await visitAll(apps, await sampleIds(sample), async (app, name) => {
        // The live stream's first word makes the screen try once more.
        if (state === "error") await app.quiet(450);
        if (!SELF_CONTAINED.includes(name))
          await expect.soft(sign(app), name).toBeVisible();
        await lookingAt(`${state}/${label}`)(app, name);
      });
    });

for (const { label, options } of windowsOf(["light", 320]))
  test(`every screen says so: offline, ${label}`, async ({ sample, open }) => {
    test.slow();
    const ids = await sampleIds(sample);
    const apps = {
      member: await open(sample, MAYA, options),
      staff: await open(sample, sample.desk, options),
    };
    await apps.member.keptForOffline(
      await sample.desk.get(`/sessions/${ids.ClassDetail}`),
    );
    for (const { page } of Object.values(apps)) {
      await page.evaluate(() => navigator.serviceWorker.ready);
      await page.context().setOffline(true);
    }
    await visitAll(apps, ids, async (app, name) => {
      await app.isOn("offline");
      await settled(app);
      await lookingAt(`offline/${label}`)(app, name);
    });
  });

for (const { label, options } of windowsOf(["dark", 390]))
  test(`every screen of a new gym passes axe and fits, ${label}`, async ({
    demo,
    open,
  }) => {
    test.slow();
    const apps = {
      member: await open(
        demo,
        await demo.desk.member({ membership: undefined }),
        options,
      ),
      staff: await open(demo, demo.desk, options),
    };
    await visitAll(apps, undefined, async (app, name) => {
      await settled(app);
      await lookingAt(`empty/${label}`)(app, name);
    });
  });

test("a link to something that is not there says so, and leads back", async ({
  sample,
  open,
}) => {
  const app = await open(sample, MAYA);
  for (const id of ["cut-short", "00000000-0000-4000-8000-000000000000"]) {
    await app.goto(`class/${id}`);
    await app.sees("This is not here");
  }
  await app.tap("Back");
  await app.isOn("Schedule");
});
