// Seeded random days at a gym, through the API. After every step the tables must be sound, and the change lawful.
// A failure is shrunk to the few steps that cause it.
import fc from "fast-check";
import { expect, it } from "vitest";
import { MINUTE, openGym } from "./support/gym";
import { expectSoundTables, readTables } from "./support/invariants";
import { expectLawfulChange } from "./support/lawfulChanges";
import { STEPS } from "./support/randomSteps";

/** How often each step is taken. */
const MIXES = {
  bookings: {
    book: 14,
    cancel: 6,
    leave: 2,
    swap: 2,
    addClass: 3,
    publish: 2,
    change: 3,
    cancelClass: 1,
    renew: 1,
    adjust: 3,
    suspend: 1,
    deactivate: 1,
    bookWithCredit: 3,
    passTime: 1,
  },
  recoveries: {
    ask: 7,
    decide: 7,
    withdraw: 2,
    revoke: 2,
    bookWithCredit: 7,
    book: 3,
    cancel: 4,
    addClass: 3,
    publish: 2,
    change: 1,
    cancelClass: 1,
    deactivate: 1,
    passTime: 2,
  },
  plans: {
    book: 14,
    cancel: 5,
    swap: 2,
    bookWithCredit: 3,
    noShow: 1,
    addClass: 5,
    publish: 2,
    cancelClass: 1,
    movePlan: 3,
    editPlan: 1,
    limitUpcoming: 1,
    cutWaitlists: 1,
    renew: 1,
    passTime: 2,
  },
  "pauses and closures": {
    book: 10,
    cancel: 2,
    bookWithCredit: 2,
    addClass: 5,
    publish: 2,
    change: 1,
    pause: 4,
    changePause: 2,
    deletePause: 2,
    close: 2,
    reopen: 2,
    renew: 1,
    suspend: 1,
    passTime: 2,
  },
};

const STEPS_A_RUN = 300;
const SEEDS = [1, 2];
const TIME_LIMIT_MS = 180_000;

const END_DATES = ["2027-03-06", "2027-03-15", ...Array(4).fill("2027-09-01")];

/** Six regulars with four sessions each, and three plans. */
async function smallGym() {
  const gym = await openGym();
  const { desk } = gym;
  await desk.patch("/settings", {
    cancelCutoffMinutes: 24 * 60,
    planSessions: { 3: 3 },
  });
  await desk.post("/plans", { name: "Unlimited", sessions: null, perWeek: 2 });
  await desk.post("/plans", {
    name: "Once a week",
    sessions: { 3: 4, 6: 8, 12: 16 },
    perWeek: 1,
  });
  const members = await gym.crowd(END_DATES.length, 4);
  // Their passwords become their own, so that they can sign in again as the weeks pass.
  await gym.store.write(null, (tx) =>
    tx.db.updateTable("member").set({ temporaryUntil: null }).execute(),
  );
  for (const [index, { id }] of members.entries()) {
    await desk.patch(`/members/${id}/membership`, {
      endDate: END_DATES[index],
    });
    await desk.post(`/members/${id}/fixed-slots`, {
      classTypeId: (await desk.classType()).id,
      weekday: 2 + (index % 2),
      time: "18:00",
    });
  }
  await desk.gymClass({ capacity: 2 });
  const owner = ({ memberId }) => members.find(({ id }) => id === memberId);
  return { ...gym, members, owner };
}

/** Returns the names of the steps that were not refused, and the last tables. */
async function live(steps) {
  const gym = await smallGym();
  const worked = new Set();
  let tables = await readTables(gym.db);
  try {
    for (const [name, ...numbers] of steps) {
      gym.pass(MINUTE);
      const { now, today } = await gym.store.read();
      const coming = tables.classSession.filter(
        ({ startsAt, status }) => startsAt > now && status !== "cancelled",
      );
      const world = { ...gym, tables, coming, now, today };
      const reply = await STEPS[name](world, numbers);
      expect(reply?.status ?? 0, `${name}: ${reply?.text}`).toBeLessThan(429);
      if (reply?.status === 200) worked.add(name);

      const after = await readTables(gym.db);
      const later = (await gym.store.read()).now;
      if (reply?.status >= 400)
        expect(after, `${name} was refused`).toEqual(tables);
      expectSoundTables(after, later);
      expectLawfulChange(tables, after, { now: later, step: name });
      tables = after;
    }
  } finally {
    await gym.stop();
  }
  return { worked, tables };
}

function runsOf(mix) {
  const names = Object.entries(MIXES[mix]).flatMap(([name, weight]) =>
    Array(weight).fill(name),
  );
  const number = fc.nat(9999);
  const step = fc.tuple(fc.constantFrom(...names), number, number, number);
  // Long runs are given as examples of an array of any length, so that they can shrink to a short one.
  const examples = SEEDS.map((seed) => [
    fc.sample(fc.noBias(step), { numRuns: STEPS_A_RUN, seed }),
  ]);
  return { anyRun: fc.array(step, { maxLength: STEPS_A_RUN }), examples };
}

/** What each mix is there to reach. */
const REACHED = {
  bookings: ({ booking }) =>
    booking.some(({ source }) => source === "waitlist"),
  recoveries: ({ booking }) => booking.some(({ creditId }) => creditId),
  plans: ({ booking }) => booking.some(({ paidWith }) => paidWith === "plan"),
  "pauses and closures": ({ pause, closure }) =>
    pause.some((a) =>
      closure.some((b) => a.fromDate <= b.toDate && b.fromDate <= a.toDate),
    ),
};

it.each(Object.keys(MIXES))(
  "random %s keep every rule",
  async (mix) => {
    const { anyRun, examples } = runsOf(mix);
    const runs = [];
    await fc.assert(
      fc.asyncProperty(anyRun, async (steps) => {
        runs.push(await live(steps));
      }),
      {
        examples,
        numRuns: examples.length,
        interruptAfterTimeLimit: TIME_LIMIT_MS,
        markInterruptAsFailure: true,
        includeErrorInReport: true,
      },
    );
    // Runs that were refused at every turn would prove nothing.
    const neverWorked = Object.keys(MIXES[mix]).filter(
      (name) => !runs.some(({ worked }) => worked.has(name)),
    );
    expect(neverWorked).toEqual([]);
    expect(runs.some(({ tables }) => REACHED[mix](tables))).toBe(true);
  },
  TIME_LIMIT_MS * 2,
);
