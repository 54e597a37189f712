// When a class can and cannot be.
import {
  MINUTE_MS,
  mondayOf,
  msg,
  objectionWording,
  type GymClass,
  type RefusalCode,
  type Wording,
} from "@gym/contract";
import type { Scope } from "../../db/store";
import { closuresWithin } from "../../repository/planning";
import { isoOf } from "../../utils/clock";
import { invalidField, Refusal } from "../../utils/refusal";
import { instantOf } from "../../utils/zone";

type Timing = Pick<GymClass, "localDate" | "localTime" | "durationMin">;
export type Instants = Pick<GymClass, "startsAt" | "endsAt">;

export function instantsOf(
  { localDate, localTime, durationMin }: Timing,
  zone: string,
): Instants {
  const start = instantOf(localDate, localTime, zone);
  return {
    startsAt: isoOf(start),
    endsAt: isoOf(start + durationMin * MINUTE_MS),
  };
}

/** Refuses a day outside the week, a closed day, a time that the clocks skip and, once members can see the week, the past. */
export async function checkedInstants(
  scope: Scope,
  timing: Timing,
  week: { startDate: string; published: boolean },
): Promise<Instants> {
  const day = timing.localDate;
  if (mondayOf(day) !== week.startDate)
    throw invalidField("localDate", msg("planning.dayOutsideWeek"));
  if (
    (await closuresWithin(scope, { fromDate: day, toDate: day })).length > 0
  ) {
    const message = msg("planning.closedOn", { day });
    throw new Refusal({
      code: "GYM_CLOSED",
      message,
      fields: { localDate: message },
    });
  }
  const instants = instantsOf(timing, scope.gym.timeZone);
  if (week.published && instants.startsAt <= scope.now)
    throw invalidField("localTime", msg("planning.timePassed"));
  return instants;
}

/** For an action on many classes, which goes on without one that is refused. The refusal must come before any change. */
export function leftOutBecause(
  error: unknown,
  gymClass: Pick<GymClass, "name" | "localDate" | "localTime">,
): { code: RefusalCode; says: Wording } {
  if (!(error instanceof Refusal)) throw error;
  const why = objectionWording(error.objection);
  return {
    code: error.objection.code,
    says: msg("planning.classBecause", { gymClass, why }),
  };
}

export function refusePastDay(scope: Scope, field: string, day: string): void {
  if (day < scope.today) throw invalidField(field, msg("planning.dayPassed"));
}
