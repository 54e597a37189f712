// A closed web app cannot set a reminder, so the server pushes those. Phones set their own.
import {
  DAY_MS,
  groupedBy,
  MINUTE_MS,
  reminderInstant,
  reminderWords,
  usableLead,
} from "@gym/contract";
import { insertRows } from "../../db/bulk";
import type { Tx } from "../../db/store";
import {
  forgetRemindersBefore,
  leadsOfSubscribers,
  unremindedPlaces,
  type UnremindedPlace,
} from "../../repository/reminders";
import { isoOf } from "../../utils/clock";
import { reachableDevices } from "./devices";
import { queuePushes, type PushDraft } from "./pushQueue";

/** Timed work runs once a minute, so a reminder this close to its moment is on time. */
const ON_TIME_MS = 2 * MINUTE_MS;

/** Undefined until the reminder is due. */
function dueReminder(
  place: UnremindedPlace,
  chosenLead: number,
  nowMs: number,
): PushDraft | undefined {
  const { sessionId, startsAt, bookedAt } = place;
  const lead = usableLead(startsAt, chosenLead, Date.parse(bookedAt));
  if (!lead) return undefined;
  const lateMs = nowMs - reminderInstant(startsAt, lead);
  if (lateMs < 0) return undefined;
  return {
    type: "reminder",
    ...reminderWords(place, lateMs <= ON_TIME_MS ? lead : undefined),
    sessionId,
    expiresAt: startsAt,
  };
}

async function remindThoseWithLead(tx: Tx, lead: number): Promise<void> {
  const places = await unremindedPlaces(tx, lead, {
    today: tx.today,
    after: tx.now,
    until: isoOf(tx.nowMs + lead * MINUTE_MS),
  });
  const due = places.flatMap((place) => {
    const push = dueReminder(place, lead, tx.nowMs);
    return push ? [{ ...place, push }] : [];
  });
  const memberIds = [...new Set(due.map(({ memberId }) => memberId))];
  const browsers = groupedBy(
    await reachableDevices(tx, memberIds, false),
    ({ memberId }) => memberId,
  );
  await insertRows(
    tx,
    "sentReminder",
    due.map(({ memberId, sessionId, startsAt }) => ({
      memberId,
      sessionId,
      startsAt,
    })),
  );
  await queuePushes(
    tx,
    due.flatMap(({ memberId, push }) =>
      (browsers.get(memberId) ?? []).map(({ id }) => ({
        ...push,
        deviceTokenId: id,
      })),
    ),
  );
}

/** Timed work. Each place gets one reminder, and another if its class moves. */
export async function queueReminders(tx: Tx): Promise<void> {
  for (const lead of await leadsOfSubscribers(tx))
    await remindThoseWithLead(tx, lead);
  await forgetRemindersBefore(tx, isoOf(tx.nowMs - DAY_MS));
}
