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
    "member",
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
  for (const name of names)
    tables[name] = await db.selectFrom(name).selectAll().execute();
  return tables;
}

export function canPay(
  { member, membership, makeupCredit },
  entry,
  { localDate },
) {
  const term = membership.find(({ memberId }) => memberId === entry.memberId);
  const { active } = member.find(({ id }) => id === entry.memberId);
  if (
    !active ||
    !term ||
    term.status === "suspended" ||
    localDate < term.startDate ||
    localDate > term.endDate
  )
    return false;
  if (!entry.creditId) return term.sessionsUsed < term.sessionsTotal;
  const credit = makeupCredit.find(({ id }) => id === entry.creditId);
  return (
    credit.status === "available" &&
    credit.validFrom <= localDate &&
    localDate <= credit.expiresOn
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
    if (gymClass.startsAt > now && places.length < gymClass.capacity) {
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
    const own = (rows) => rows.filter((row) => row.memberId === memberId);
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
        booking.find(({ id }) => id === credit.originBookingId).cancelledAs,
      ).toBe("late");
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

/** Staff must not have removed anyone without a refund, which these sums do not allow for. */
export function expectSoundTables(tables, now) {
  checkClasses(tables, now);
  checkBalances(tables);
  checkCredits(tables);
}
