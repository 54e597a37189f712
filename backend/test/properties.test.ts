// Seeded random days at a gym, through the API. After every step, the tables must be sound.
import { plusDays } from "@gym/contract";
import fc from "fast-check";
import { expect, it } from "vitest";
import { HOUR, openGym } from "./support/gym";
import { canPay, expectSoundTables, readTables } from "./support/invariants";

const pick = (items, n) => items[n % items.length];

/** Each step takes the world and three random numbers. Any of them may be refused, which is part of the test. */
const STEPS = {
  book: ({ members, coming }, [a, b]) =>
    pick(members, a).call("POST", "/waitlist", {
      sessionId: pick(coming, b)?.id,
    }),
  bookWithCredit: ({ tables, owner, coming }, [a, b]) => {
    const credit = pick(tables.makeupCredit.slice(-6), a);
    return (
      credit &&
      owner(credit).call("POST", "/waitlist", {
        sessionId: pick(coming, b)?.id,
        creditId: credit.id,
      })
    );
  },
  cancel: ({ tables, owner, now }, [a]) => {
    const booking = pick(
      tables.booking.filter(
        (row) => row.status === "booked" && row.endsAt > now,
      ),
      a,
    );
    return booking && owner(booking).call("DELETE", `/bookings/${booking.id}`);
  },
  leave: ({ tables, owner }, [a]) => {
    const entry = pick(tables.waitlistEntry, a);
    return entry && owner(entry).call("DELETE", `/waitlist/${entry.id}`);
  },
  addClass: async ({ desk }, [a, b]) => ({
    status: 200,
    body: await desk.gymClass({
      inDays: a % 9,
      capacity: 1 + (b % 2),
      draft: true,
    }),
  }),
  publish: ({ desk, coming }, [a]) =>
    desk.call("POST", `/weeks/${pick(coming, a)?.weekId}/publish`),
  change: ({ desk, coming, today }, [a, b, c]) =>
    desk.call(
      "PATCH",
      `/sessions/${pick(coming, a)?.id}`,
      b % 2 ? { capacity: 1 + (c % 3) } : { localDate: plusDays(today, c % 5) },
    ),
  cancelClass: ({ desk, coming }, [a]) =>
    desk.call("POST", `/sessions/${pick(coming, a)?.id}/cancel`),
  renew: ({ desk, members }, [a]) =>
    desk.call("POST", `/members/${pick(members, a).id}/renew`, { months: 3 }),
  adjust: ({ desk, members }, [a, b]) =>
    desk.call("POST", `/members/${pick(members, a).id}/sessions`, {
      count: pick([-2, -1, 1], b),
      reason: "Test",
    }),
  suspend: ({ desk, members }, [a, b]) =>
    desk.call("PATCH", `/members/${pick(members, a).id}/membership`, {
      suspended: b % 4 === 0,
    }),
  deactivate: async ({ desk, members }, [a]) => {
    const member = pick(members, a);
    await desk.post(`/members/${member.id}/deactivate`);
    return desk
      .call("POST", `/members/${member.id}/reactivate`)
      .finally(() => member.signIn());
  },
  ask: ({ members, today }, [a, b, c]) =>
    pick(members, a).call("POST", "/recovery-requests", {
      fromDate: plusDays(today, b % 2),
      toDate: plusDays(today, 1 + (c % 8)),
    }),
  decide: ({ desk, tables, coming }, [a, b, c]) =>
    desk.call(
      "POST",
      `/requests/${pick(tables.request.slice(-3), a)?.id}/decision`,
      {
        decision: b % 4 ? "approve" : "reject",
        sessionId: c % 3 ? undefined : pick(coming, c)?.id,
      },
    ),
  withdraw: ({ tables, owner }, [a]) => {
    const request = pick(tables.request.slice(-3), a);
    return (
      request &&
      owner(request).call("DELETE", `/recovery-requests/${request.id}`)
    );
  },
  revoke: ({ desk, tables }, [a]) =>
    desk.call(
      "POST",
      `/requests/${pick(tables.request.slice(-6), a)?.id}/revoke`,
      { reason: "Test" },
    ),
  passTime: async ({ pass, runJob }, [a, b]) => {
    pass(pick([1, 8, 23, 48], a) * HOUR);
    if (b % 2) await runJob();
    return { status: 200 };
  },
};

const MIXES = {
  bookings: {
    book: 14,
    cancel: 6,
    leave: 1,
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
};

/** Nobody is promoted past someone ahead of them who is still waiting and can pay. */
function expectPromotionInOrder(before, after) {
  const wasWaiting = new Set(
    before.waitlistEntry
      .filter(({ status }) => status === "waiting")
      .map(({ id }) => id),
  );
  const promoted = after.waitlistEntry.filter(
    ({ id, status }) => status === "promoted" && wasWaiting.has(id),
  );
  for (const { sessionId, position } of promoted) {
    const gymClass = after.classSession.find(({ id }) => id === sessionId);
    const ahead = after.waitlistEntry.filter(
      (entry) =>
        entry.sessionId === sessionId &&
        entry.position < position &&
        entry.status === "waiting",
    );
    expect(
      ahead.filter((entry) => canPay(after, entry, gymClass)),
      "passed over",
    ).toEqual([]);
  }
  return promoted.length;
}

it.each(
  Object.keys(MIXES).flatMap((mix) => [1, 2, 3].map((seed) => [mix, seed])),
)("random %s keep every rule, seed %i", async (mix, seed) => {
  const gym = await openGym();
  const { desk, db } = gym;
  await desk.patch("/settings", {
    cancelCutoffMinutes: 24 * 60,
    planSessions: { 3: 3 },
  });
  const members = [];
  for (const endDate of [
    "2027-03-06",
    "2027-03-15",
    "2027-09-01",
    "2027-09-01",
    "2027-09-01",
    "2027-09-01",
  ]) {
    const member = await desk.member({ sessions: 4, endDate });
    await desk.post(`/members/${member.id}/fixed-slots`, {
      classTypeId: (await desk.classType()).id,
      weekday: 2 + (members.length % 2),
      time: "18:00",
    });
    members.push(member);
  }
  await desk.gymClass({ capacity: 2 });

  const names = fc.constantFrom(
    ...Object.entries(MIXES[mix]).flatMap(([name, weight]) =>
      Array(weight).fill(name),
    ),
  );
  const steps = fc.sample(
    fc.noBias(
      fc.tuple(names, fc.tuple(fc.nat(9999), fc.nat(9999), fc.nat(9999))),
    ),
    { numRuns: 350, seed },
  );
  const worked = new Set();
  let [tables, promotions] = [await readTables(db), 0];
  for (const [name, numbers] of steps) {
    for (const rows of Object.values(tables))
      rows.sort((a, b) =>
        String(a.id ?? a.seq) < String(b.id ?? b.seq) ? -1 : 1,
      );
    const { now, today } = await gym.store.read();
    const coming = tables.classSession.filter(
      ({ startsAt, status }) => startsAt > now && status !== "cancelled",
    );
    const owner = ({ memberId }) => members.find(({ id }) => id === memberId);
    const reply = await STEPS[name](
      { ...gym, members, tables, coming, owner, now, today },
      numbers,
    );
    expect(reply?.status ?? 0, `${name}: ${reply?.text}`).toBeLessThan(500);
    if (reply?.status === 200) worked.add(name);

    const after = await readTables(db);
    expectSoundTables(after, (await gym.store.read()).now);
    promotions += expectPromotionInOrder(tables, after);
    tables = after;
  }
  // A run that was refused at every turn would prove nothing.
  expect(worked.size).toBeGreaterThanOrEqual(
    Object.keys(MIXES[mix]).length - 1,
  );
  expect(
    mix === "bookings"
      ? promotions
      : tables.booking.filter(({ creditId }) => creditId).length,
  ).toBeGreaterThan(0);
});
