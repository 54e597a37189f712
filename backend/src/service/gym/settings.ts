import type { api, BodyOf, GymSettings, ReplyOf } from "@gym/contract";
import type { Scope, Tx } from "../../db/store";
import type { Row } from "../../db/tables";
import { updateGym } from "../../repository/gym";
import { knownZone, utcOffsetMinutes } from "../../utils/zone";
import { signal } from "../notices/notices";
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

export function settingsOf(gym: Row<"gym">): GymSettings {
  return {
    ...gym,
    planSessions: { 3: gym.plan3, 6: gym.plan6, 12: gym.plan12 },
    confirmed: gym.confirmed === 1,
  };
}

export async function changeSettings(
  tx: Tx,
  input: BodyOf<typeof api.changeSettings>,
): Promise<GymSettings> {
  const timeZone =
    input.timeZone === undefined ? tx.gym.timeZone : knownZone(input.timeZone);
  if (timeZone !== tx.gym.timeZone) await rezoneClasses(tx, timeZone);
  await updateGym(tx, {
    name: input.name,
    timeZone,
    cancelCutoffMinutes: input.cancelCutoffMinutes,
    plan3: input.planSessions?.[3],
    plan6: input.planSessions?.[6],
    plan12: input.planSessions?.[12],
    confirmed: input.timeZone ? 1 : undefined,
  });
  await signal(tx, "everyone", "data");
  return settingsOf(tx.gym);
}
