// What must hold between the tables before one step and after it. Written from the rules, with none of the server's code.
import { expect } from "vitest";
import {
  canPay,
  classOf,
  covers,
  dayNumber,
  mayTrain,
  pastWaitlistCutoff,
  planOf,
  rowsOf,
  usedInWeek,
} from "./invariants";

const isIn = (rows, { id }, status) =>
  rows.some((row) => row.id === id && (!status || row.status === status));

/** Nobody is promoted past someone ahead of them who is still waiting and can pay. */
function checkPromotionOrder(before, after) {
  const promoted = after.booking.filter(
    (row) => row.source === "waitlist" && !isIn(before.booking, row),
  );
  for (const booking of promoted) {
    const queue = before.waitlistEntry.filter(
      ({ sessionId, status }) =>
        sessionId === booking.sessionId && status === "waiting",
    );
    const [{ position }] = rowsOf(queue, booking.memberId);
    const passedOver = queue.filter(
      (entry) =>
        entry.position < position &&
        isIn(after.waitlistEntry, entry, "waiting") &&
        canPay(after, entry, classOf(after, entry)),
    );
    expect(passedOver, "passed over").toEqual([]);
  }
}

function checkLimits(tables, booking, now) {
  const { memberId, source } = booking;
  const { perWeek } = planOf(tables, memberId);
  expect(
    usedInWeek(tables, memberId, classOf(tables, booking).localDate),
    "past the weekly limit",
  ).toBeLessThanOrEqual(perWeek ?? Infinity);
  if (source !== "manual") return;
  const chosen = rowsOf(tables.booking, memberId).filter(
    (row) =>
      row.source === "manual" &&
      row.status !== "cancelled" &&
      classOf(tables, row).startsAt > now,
  );
  expect(
    chosen.length,
    "past the limit on upcoming bookings",
  ).toBeLessThanOrEqual(tables.gym[0].maxUpcomingBookings ?? Infinity);
}

function checkNewBookings(before, after, now) {
  for (const booking of after.booking) {
    if (isIn(before.booking, booking) || booking.status === "cancelled")
      continue;
    const { memberId, creditId, source } = booking;
    const gymClass = classOf(after, booking);
    expect(
      mayTrain(after, memberId, gymClass.localDate),
      "booked outside the membership, or in a pause",
    ).toBe(true);
    const byPlan = planOf(after, memberId).sessions3 === null;
    expect(booking.paidWith, "what paid").toBe(
      creditId ? "credit" : byPlan ? "plan" : "session",
    );
    if (source === "waitlist")
      expect(
        pastWaitlistCutoff(after, gymClass, now),
        "promoted after the waitlist cutoff",
      ).toBe(false);
    if (!creditId) checkLimits(after, booking, now);
  }
}

function checkNewPauses(before, after, now) {
  const held = [
    ...after.booking.filter(({ status }) => status !== "cancelled"),
    ...after.waitlistEntry.filter(({ status }) => status === "waiting"),
  ];
  for (const pause of after.pause) {
    const { id, toDate, memberId } = pause;
    if (before.pause.some((old) => old.id === id && old.toDate >= toDate))
      continue;
    const inPause = rowsOf(held, memberId)
      .map((place) => classOf(after, place))
      .filter((each) => each.startsAt > now && covers(pause, each.localDate));
    expect(inPause, "places kept in a pause").toEqual([]);
  }
}

/** A member's end date, less one day for each day that a pause or a closure has extended it for. */
function paidEnd({ extension }, { memberId, endDate }) {
  const days = new Set();
  for (const { fromDate, toDate } of rowsOf(extension, memberId))
    for (let day = dayNumber(fromDate); day <= dayNumber(toDate); day++)
      days.add(day);
  return dayNumber(endDate) - days.size;
}

/** Only a renewal changes what was paid for, so a day never extends a membership twice. */
function checkEndDates(before, after) {
  for (const term of before.membership) {
    const [later] = rowsOf(after.membership, term.memberId);
    expect(paidEnd(after, later), "the end date").toBe(paidEnd(before, term));
  }
}

/** A new closure that extends does so for each membership that covers one of its days, and no other. */
function checkNewClosures(before, after) {
  for (const closure of after.closure) {
    if (isIn(before.closure, closure) || !closure.extendMemberships) continue;
    const due = before.membership.filter(
      ({ startDate, endDate }) =>
        startDate <= closure.toDate && endDate >= closure.fromDate,
    );
    const extended = after.extension.filter(
      ({ causeId }) => causeId === closure.id,
    );
    const people = (rows) => rows.map(({ memberId }) => memberId).sort();
    expect(people(extended), "extended by a closure").toEqual(people(due));
  }
}

/** Staff must not have booked anyone past a limit, or corrected an end date. */
export function expectLawfulChange(before, after, { now, step }) {
  checkPromotionOrder(before, after);
  checkNewBookings(before, after, now);
  checkNewPauses(before, after, now);
  checkNewClosures(before, after);
  if (step !== "renew") checkEndDates(before, after);
}
