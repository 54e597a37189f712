import { rmSync } from "node:fs";
import { test as base, expect } from "@playwright/test";
import { startDemoGym, startNewGym } from "../../testkit/gyms";
import { scratchFolder } from "../../testkit/process";
import { App } from "./app";

export { expect };

/** A Monday morning, so that a test's "in two days" is always this week. */
export const MONDAY = "2027-03-01T09:00:00Z";

async function serving(start, provide) {
  const server = await start;
  await provide(server);
  await server.stop();
}

export const test = base.extend({
  /** The real server, on a new database on disk. */
  gym: async ({}, provide) => {
    const DATA_DIR = scratchFolder();
    await serving(startNewGym({ DATA_DIR }), (server) =>
      provide({ ...server, DATA_DIR }),
    );
    rmSync(DATA_DIR, { recursive: true });
  },
  /** The same server in memory and empty, stopped at MONDAY, for tests that need the date or the clock. */
  demo: ({}, provide) =>
    serving(startDemoGym("--empty"), async (server) => {
      await server.setClock(MONDAY);
      await provide(server);
    }),
  sample: ({}, provide) => serving(startDemoGym(), provide),

  /** Opens a window of its own, and signs a person in. The test fails if its console shows an error. */
  open: async ({ browser }, provide) => {
    const [contexts, errors] = [[], []];
    await provide(
      async (
        { url },
        person,
        { phone, before, expectsErrors, ...options } = {},
      ) => {
        const context = await browser.newContext({
          permissions: ["notifications", "clipboard-read", "clipboard-write"],
          ...options,
        });
        contexts.push(context);
        // No test may reach a real push service. Those about Web Push put a subscription of their own here.
        await context.addInitScript(() => {
          if (window.PushManager)
            PushManager.prototype.subscribe = async () =>
              window.pretendSubscription ??
              Promise.reject(new Error("No push"));
        });
        const noteError = (text) => expectsErrors || errors.push(text);
        context.on("weberror", (error) => noteError(error.error().message));
        // The browser itself logs every refusal and every lost connection.
        context.on(
          "console",
          (line) =>
            line.type() === "error" &&
            !line.text().startsWith("Failed to load resource") &&
            noteError(line.text()),
        );
        const app = new App(await context.newPage(), url);
        await before?.(app.page);
        await (phone
          ? app.page.goto(`${url}/demo/phone?version=${phone}`)
          : app.goto());
        if (person) await app.signIn(person);
        return app;
      },
    );
    await Promise.all(contexts.map((context) => context.close()));
    expect(errors).toEqual([]);
  },
});
