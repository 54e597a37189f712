// What can happen at a gym, for the property tests.
import { plusDays } from "@gym/contract";
import { HOUR } from "./gym";

const pick = (items, n) => items[n % items.length];

const comingBookings = ({ booking }, now) =>
  booking.filter((row) => row.status === "booked" && row.endsAt > now);

function someDays(today, start, length) {
  const fromDate = plusDays(today, start % 7);
  return { fromDate, toDate: plusDays(fromDate, length % 4) };
}

/** Each step takes the world and three random numbers. Any of them may be refused, which is part of the test. */
export const STEPS = {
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
    const booking = pick(comingBookings(tables, now), a);
    return booking && owner(booking).call("DELETE", `/bookings/${booking.id}`);
  },
  leave: ({ tables, owner }, [a]) => {
    const entry = pick(tables.waitlistEntry.slice(-4), a);
    return entry && owner(entry).call("DELETE", `/waitlist/${entry.id}`);
  },
  addClass: async ({ desk, today }, [a, b, c]) => {
    const localDate = plusDays(today, a % 9);
    return desk.call(
      "POST",
      `/weeks/${(await desk.week(localDate)).id}/sessions`,
      {
        classTypeId: (await desk.classType()).id,
        localDate,
        localTime: pick(["18:00", "18:00", "07:00"], c),
        capacity: 1 + (b % 2),
        instructor: "Leo",
        room: "Studio 1",
      },
    );
  },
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
  swap: ({ tables, owner, coming, now }, [a, b]) => {
    const booking = pick(comingBookings(tables, now), a);
    return (
      booking &&
      owner(booking).call("POST", `/bookings/${booking.id}/move`, {
        sessionId: pick(coming, b)?.id,
      })
    );
  },
  noShow: ({ desk, tables, now }, [a]) => {
    const over = tables.booking.filter(
      (row) => row.status === "booked" && row.endsAt <= now,
    );
    return desk.call("PUT", `/bookings/${pick(over, a)?.id}/no-show`, {
      noShow: true,
    });
  },
  movePlan: ({ desk, members, tables }, [a, b]) =>
    desk.call("PATCH", `/members/${pick(members, a).id}/membership`, {
      planId: pick(tables.plan, b).id,
    }),
  editPlan: ({ desk, tables }, [a, b]) =>
    desk.call("PATCH", `/plans/${pick(tables.plan, a).id}`, {
      perWeek: pick([1, 2, 3, null], b),
    }),
  limitUpcoming: ({ desk }, [a]) =>
    desk.call("PATCH", "/settings", {
      maxUpcomingBookings: pick([1, 2, null], a),
    }),
  cutWaitlists: ({ desk }, [a]) =>
    desk.call("PATCH", "/settings", {
      waitlistCutoffMinutes: pick([12 * 60, 36 * 60, null], a),
    }),
  pause: ({ desk, members, today }, [a, b, c]) =>
    desk.call("POST", `/members/${pick(members, a).id}/pauses`, {
      ...someDays(today, b, c),
      extend: c % 5 > 0,
    }),
  changePause: ({ desk, tables, today }, [a, b]) =>
    desk.call("PATCH", `/pauses/${pick(tables.pause.slice(-3), a)?.id}`, {
      toDate: plusDays(today, (b % 9) - 1),
    }),
  deletePause: ({ desk, tables }, [a]) =>
    desk.call("DELETE", `/pauses/${pick(tables.pause.slice(-3), a)?.id}`),
  close: ({ desk, today }, [a, b, c]) =>
    desk.call("POST", "/closures", {
      ...someDays(today, a, b % 2),
      reason: "Test",
      extendMemberships: c % 4 > 0,
    }),
  reopen: ({ desk, tables }, [a]) =>
    desk.call("DELETE", `/closures/${pick(tables.closure.slice(-2), a)?.id}`),
  passTime: async ({ pass, runJob }, [a, b]) => {
    pass(pick([1, 8, 23, 48], a) * HOUR);
    if (b % 2) await runJob();
    return { status: 200 };
  },
};
