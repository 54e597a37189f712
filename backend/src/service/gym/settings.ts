import {
  valuesBefore,
  type api,
  type BodyOf,
  type FactsOf,
  type GymSettings,
  type ReplyOf,
} from "@gym/contract";
import type { Scope, Tx } from "../../db/store";
import { flagOf } from "../../db/columns";
import { updateGym } from "../../repository/gym";
import { knownZone, utcOffsetMinutes } from "../../utils/zone";
import {
  changeFirstPlanSessions,
  firstPlanSessions,
} from "../membership/plans";
import { rezoneClasses } from "../schedule/timeZone";

export function publicFacts({
  gym,
  now,
  nowMs,
  today,
}: Scope): ReplyOf<typeof api.gym> {
  return {
    ...gym,
    now,
    today,
    utcOffsetMinutes: utcOffsetMinutes(nowMs, gym.timeZone),
  };
}

export async function readSettings(scope: Scope): Promise<GymSettings> {
  const { gym } = scope;
  return {
    ...gym,
    planSessions: await firstPlanSessions(scope),
    confirmed: gym.confirmed === 1,
    staffNeedSecondFactor: gym.staffNeedSecondFactor === 1,
  };
}

const offAtZero = <T>(setting: T): T | null => (setting === 0 ? null : setting);

export async function changeSettings(
  tx: Tx,
  input: BodyOf<typeof api.changeSettings>,
): Promise<{ facts: FactsOf<typeof api.changeSettings>; answer: GymSettings }> {
  const before = valuesBefore(await readSettings(tx), input);
  const timeZone =
    input.timeZone === undefined ? tx.gym.timeZone : knownZone(input.timeZone);
  const rezoning =
    timeZone === tx.gym.timeZone
      ? undefined
      : await rezoneClasses(tx, timeZone);
  await changeFirstPlanSessions(tx, input.planSessions);
  await updateGym(tx, {
    name: input.name,
    timeZone,
    cancelCutoffMinutes: input.cancelCutoffMinutes,
    language: input.language,
    clock: input.clock,
    waitlistCutoffMinutes: offAtZero(input.waitlistCutoffMinutes),
    maxUpcomingBookings: offAtZero(input.maxUpcomingBookings),
    weeksAhead: offAtZero(input.weeksAhead),
    staffNeedSecondFactor: flagOf(input.staffNeedSecondFactor),
    confirmed: input.timeZone ? 1 : undefined,
  });
  return { facts: { ...before, rezoning }, answer: await readSettings(tx) };
}
