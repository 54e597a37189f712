// What must hold of the tables after any sequence of events. Written from the rules, with none of the server's code.
import { expect } from "vitest";

const sum = (rows, column) =>
  rows.reduce((total, row) => total + row[column], 0);

const REQUEST_PATHS = [
  "pending",
  "pending approved",
  "pending approved revoked",
  "pending rejected",
  "pending withdrawn",
  "pending expired",
];

export async function readTables(db) {
  const names = [
    "gym",
    "plan",
    "pause",
    "extension",
    "closure",
    "membership",
    "classSession",
    "booking",
    "waitlistEntry",
    "makeupCredit",
    "request",
    "ledger",
    "requestEvent",
  ];
  const tables = {};
  const keyOf = (row) =>
    String(row.id ?? row.seq ?? row.causeId + row.memberId);
  for (const name of names) {
    const rows = await db.selectFrom(name).selectAll().execute();
    tables[name] = rows.sort((a, b) => (keyOf(a) < keyOf(b) ? -1 : 1));
  }
  // A sign-in between two steps changes the rest of a member's row.
  tables.member = await db
    .selectFrom("member")
    .select(["id", "email", "active"])
    .orderBy("id")
    .execute();
  return tables;
}

const DAY = 86_400_000;

export const dayNumber = (day) => Date.parse(day) / DAY;

// Day 0 was a Thursday.
const weekNumber = (day) => Math.floor((dayNumber(day) + 3) / 7);

export const covers = ({ fromDate, toDate }, day) =>
  fromDate <= day && day <= toDate;

export const rowsOf = (rows, memberId) =>
  rows.filter((row) => row.memberId === memberId);

export const classOf = ({ classSession }, { sessionId }) =>
  classSession.find(({ id }) => id === sessionId);

export function planOf({ membership, plan }, memberId) {
  const [{ planId }] = rowsOf(membership, memberId);
  return plan.find(({ id }) => id === planId);
}

/** Places held, no-shows and late cancels in the week of a day, apart from those that a credit paid for. */
export function usedInWeek(tables, memberId, day) {
  return rowsOf(tables.booking, memberId).filter(
    (row) =>
      !row.creditId &&
      (row.status !== "cancelled" || row.cancelledAs === "late") &&
      weekNumber(classOf(tables, row).localDate) === weekNumber(day),
  ).length;
}

export function mayTrain({ member, membership, pause }, memberId, day) {
  const [term] = rowsOf(membership, memberId);
  return (
    !!member.find(({ id }) => id === memberId).active &&
    !!term &&
    term.status !== "suspended" &&
    covers({ fromDate: term.startDate, toDate: term.endDate }, day) &&
    !rowsOf(pause, memberId).some((days) => covers(days, day))
  );
}

/** Says no wherever the limit on upcoming bookings is set, since time alone lifts that one and promotes nobody. */
export function canPay(tables, { memberId, creditId }, { localDate }) {
  if (!mayTrain(tables, memberId, localDate)) return false;
  const fits = ({ status, validFrom, expiresOn }) =>
    status === "available" &&
    covers({ fromDate: validFrom, toDate: expiresOn }, localDate);
  if (creditId && rowsOf(tables.makeupCredit, memberId).some(fits)) return true;
  const [term] = rowsOf(tables.membership, memberId);
  const { sessions3, perWeek } = planOf(tables, memberId);
  return (
    (sessions3 === null || term.sessionsUsed < term.sessionsTotal) &&
    (perWeek === null || usedInWeek(tables, memberId, localDate) < perWeek) &&
    tables.gym[0].maxUpcomingBookings === null
  );
}

export function pastWaitlistCutoff({ gym }, { startsAt }, now) {
  const minutes = gym[0].waitlistCutoffMinutes;
  return (
    minutes !== null &&
    Date.parse(startsAt) - Date.parse(now) < minutes * 60_000
  );
}

function checkClasses(tables, now) {
  for (const gymClass of tables.classSession) {
    const places = tables.booking.filter(
      (row) => row.sessionId === gymClass.id && row.status !== "cancelled",
    );
    const waiting = tables.waitlistEntry.filter(
      (row) => row.sessionId === gymClass.id && row.status === "waiting",
    );
    const people = [...places, ...(gymClass.startsAt > now ? waiting : [])].map(
      ({ memberId }) => memberId,
    );
    expect(
      places.filter(({ status }) => status !== "no_show").length,
      "over capacity",
    ).toBeLessThanOrEqual(gymClass.capacity);
    expect(new Set(people).size, "someone is in a class twice").toBe(
      people.length,
    );
    if (gymClass.status === "cancelled")
      expect(people, "people in a cancelled class").toEqual([]);
    else if (gymClass.startsAt > now)
      expect(
        tables.closure.filter((days) => covers(days, gymClass.localDate)),
        "a class on a closed day",
      ).toEqual([]);
    if (
      gymClass.startsAt > now &&
      places.length < gymClass.capacity &&
      !pastWaitlistCutoff(tables, gymClass, now)
    ) {
      expect(
        waiting.filter((entry) => canPay(tables, entry, gymClass)),
        "a free place with a payer waiting",
      ).toEqual([]);
    }
  }
}

function checkBalances({ membership, ledger, makeupCredit, booking }) {
  for (const term of membership) {
    const { memberId, sessionsTotal, sessionsUsed } = term;
    const own = (rows) => rowsOf(rows, memberId);
    const spent = own(booking).filter(
      (row) =>
        row.paidWith === "session" &&
        (row.status !== "cancelled" || row.cancelledAs === "late"),
    );
    expect(sum(own(ledger), "sessions"), "session ledger").toBe(
      sessionsTotal - sessionsUsed,
    );
    expect(sum(own(ledger), "credits"), "credit ledger").toBe(
      own(makeupCredit).filter(({ status }) => status === "available").length,
    );
    expect(sessionsUsed, "sessions used").toBe(spent.length);
  }
}

function checkCredits({ makeupCredit, booking, request, requestEvent }) {
  for (const credit of makeupCredit) {
    const paidFor = booking.filter(
      (row) => row.creditId === credit.id && row.status !== "cancelled",
    );
    expect(paidFor.length, "classes that one credit pays for").toBe(
      credit.status === "used" ? 1 : 0,
    );
    if (credit.originBookingId)
      expect(
        booking.find(({ id }) => id === credit.originBookingId),
        "what earned a make-up",
      ).toMatchObject({ cancelledAs: "late", paidWith: "session" });
    else
      expect(request.find(({ id }) => id === credit.requestId).status).toBe(
        credit.status === "revoked" ? "revoked" : "approved",
      );
  }
  for (const { id, kind, status } of request) {
    const path = requestEvent
      .filter(({ requestId }) => requestId === id)
      .sort((a, b) => a.seq - b.seq)
      .map((event) => event.status);
    expect(REQUEST_PATHS).toContain(path.join(" "));
    expect(path.at(-1)).toBe(status);
    const credits = makeupCredit.filter(({ requestId }) => requestId === id);
    expect(credits.length, "credits for one request").toBe(
      kind === "recovery" && path.includes("approved") ? 1 : 0,
    );
  }
}

function checkPausesAndExtensions({ pause, closure, extension }) {
  for (const { id, memberId, fromDate, toDate, extend } of pause) {
    const overlapping = rowsOf(pause, memberId).filter(
      (other) => other.fromDate <= toDate && fromDate <= other.toDate,
    );
    expect(overlapping.length, "pauses on one day").toBe(1);
    expect(
      extension.filter(({ causeId }) => causeId === id),
      "a pause's extension",
    ).toEqual(extend ? [{ causeId: id, memberId, fromDate, toDate }] : []);
  }
  const causes = [
    ...pause.filter(({ extend }) => extend),
    ...closure.filter(({ extendMemberships }) => extendMemberships),
  ];
  for (const { causeId, fromDate, toDate } of extension) {
    const cause = causes.find(({ id }) => id === causeId);
    expect(
      !!cause && covers(cause, fromDate) && covers(cause, toDate),
      "an extension lies within its pause or closure",
    ).toBe(true);
  }
}

/** Staff must not have removed anyone without a refund, which these sums do not allow for. */
export function expectSoundTables(tables, now) {
  checkClasses(tables, now);
  checkBalances(tables);
  checkCredits(tables);
  checkPausesAndExtensions(tables);
}
