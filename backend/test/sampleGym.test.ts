import { expect, it, onTestFinished, vi } from "vitest";
import { openMemoryStore } from "../src/db/open";
import { DEMO_MEMBER, fillSampleGym } from "../src/demo/sampleGym";
import { createAccount } from "../src/service/accounts/accounts";
import { changeSettings } from "../src/service/gym/settings";
import { readBalance } from "../src/service/membership/balance";
import { settableClock } from "../src/utils/clock";
import { expectSoundTables, readTables, rowsOf } from "./support/invariants";

// The sample is built from the day on which it starts, so the edges of a week and a clock change are tried.
it.each([
  ["2027-01-04T00:10:00Z", "UTC"],
  ["2027-03-17T13:00:00Z", "America/Los_Angeles"],
  ["2027-03-28T22:30:00Z", "Europe/Madrid"],
  ["2027-10-31T10:50:00Z", "Pacific/Auckland"],
])(
  "the sample gym is sound and lived in on %s in %s",
  async (now, timeZone) => {
    vi.useFakeTimers({ toFake: ["Date"], now: new Date(now) });
    onTestFinished(() => vi.useRealTimers());
    const clock = settableClock();
    const store = await openMemoryStore(clock.now);
    onTestFinished(() => store.close());
    const staff = await store.write(null, async (tx) => {
      await changeSettings(tx, { timeZone });
      const owner = {
        fullName: "Sam",
        email: "sam@example.com",
        role: "staff",
      };
      return createAccount(tx, { ...owner, passwordHash: "none" });
    });
    await fillSampleGym(store, clock, staff.id, "none");

    const tables = await readTables(store.engine.db);
    expectSoundTables(tables, (await store.read()).now);
    expect(tables.booking.length).toBeGreaterThan(1500);
    const maya = tables.member.find(({ email }) => email === DEMO_MEMBER);
    const { remaining, credits } = await readBalance(
      await store.read(),
      maya.id,
    );
    expect(remaining).toBeGreaterThan(10);
    expect(credits.filter(({ status }) => status === "available")).toHaveLength(
      2,
    );
    expect(rowsOf(tables.waitlistEntry, maya.id)).toMatchObject([
      { status: "waiting" },
    ]);
  },
);
