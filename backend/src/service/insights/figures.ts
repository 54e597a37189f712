import {
  groupedBy,
  mondayOf,
  plusDays,
  weekdayOf,
  type Attendance,
  type DayRange,
  type InsightFigures,
} from "@gym/contract";
import type { Scope } from "../../db/store";
import {
  classTallies,
  recoveriesMadeBetween,
  type ClassTally,
} from "../../repository/insights";
import { momentAt } from "../../utils/zone";
import { mondaysOf } from "./ranges";

/** A late cancel or a no-show counts at once. The other figures wait for the class to end. */
function attendanceOf(classes: ClassTally[], now: string): Attendance {
  const ended = classes.filter(({ endsAt }) => endsAt <= now);
  const sum = (list: ClassTally[], of: (one: ClassTally) => number): number =>
    list.reduce((total, one) => total + of(one), 0);
  return {
    classes: ended.length,
    places: sum(ended, ({ capacity }) => capacity),
    // A no-show's place can go to a walk-in, so a class can hold more bookings than places.
    placesFilled: sum(ended, ({ held, capacity }) => Math.min(held, capacity)),
    fullClasses: ended.filter(({ held, capacity }) => held >= capacity).length,
    visits: sum(ended, ({ held, noShows }) => held - noShows),
    noShows: sum(classes, ({ noShows }) => noShows),
    lateCancels: sum(classes, ({ lateCancels }) => lateCancels),
    leftWaiting: sum(ended, ({ leftWaiting }) => leftWaiting),
  };
}

async function recoveriesOf(
  scope: Scope,
  { fromDate, toDate }: DayRange,
): Promise<InsightFigures["recoveries"]> {
  // Instants are stored in UTC, whose date is within a day of the gym's.
  const near = await recoveriesMadeBetween(
    scope,
    plusDays(fromDate, -1),
    plusDays(toDate, 2),
  );
  const asked = near.filter(({ createdAt }) => {
    const { localDate } = momentAt(createdAt, scope.gym.timeZone);
    return fromDate <= localDate && localDate <= toDate;
  });
  const granted = asked.filter(({ status }) => status === "approved");
  return {
    asked: asked.length,
    granted: granted.length,
    used: granted.filter(({ creditStatus }) => creditStatus === "used").length,
  };
}

export async function readInsights(
  scope: Scope,
  range: DayRange,
): Promise<InsightFigures> {
  const days = groupedBy(
    await classTallies(scope, range),
    (tally) => tally.localDate,
  );
  const classes = [...days].flatMap(([day, tallies]) => {
    const when = { monday: mondayOf(day), weekday: weekdayOf(day) };
    return tallies.map((tally) => ({ ...tally, ...when }));
  });
  const byWeek = groupedBy(classes, ({ monday }) => monday);
  const bySlot = groupedBy(classes, (one) =>
    [one.weekday, one.localTime, one.name, one.classTypeId].join(" "),
  );
  return {
    ...range,
    ...attendanceOf(classes, scope.now),
    weeks: mondaysOf(range).map((startDate) => ({
      startDate,
      visits: attendanceOf(byWeek.get(startDate) ?? [], scope.now).visits,
    })),
    weeklyClasses: [...bySlot.keys()].sort().flatMap((slot) => {
      const group = bySlot.get(slot) ?? [];
      const attendance = attendanceOf(group, scope.now);
      if (!group[0] || attendance.classes === 0) return [];
      const { classTypeId, name, weekday, localTime: time } = group[0];
      return { classTypeId, name, weekday, time, ...attendance };
    }),
    recoveries: await recoveriesOf(scope, range),
  };
}
