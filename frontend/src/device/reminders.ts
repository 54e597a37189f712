import {
  MINUTE_MS,
  sayMinutes,
  type GymClass,
  type PushedNotice,
} from "@gym/contract";
import { joined } from "../utils/phrases";
import { notifier } from "./notifier";

const PREFIX = "reminder ";
/** iOS keeps only 64 pending notifications. */
const MAX_REMINDERS = 60;

function reminderFor(
  gymClass: GymClass,
  leadMinutes: number,
): { notice: PushedNotice; atMs: number } {
  const atMs = Date.parse(gymClass.startsAt) - leadMinutes * MINUTE_MS;
  const title = `${gymClass.name} in ${sayMinutes(leadMinutes)}`;
  const body = joined(
    `Starts at ${gymClass.localTime}`,
    gymClass.room,
    gymClass.instructor,
  );
  // The id holds all that the reminder says, so that any change makes it a different reminder.
  const id = `${PREFIX}${gymClass.id} ${atMs} ${title} ${body}`;
  return {
    atMs,
    notice: {
      id,
      type: "reminder",
      title,
      body,
      sessionId: gymClass.id,
      requestId: null,
      creditId: null,
    },
  };
}

/** Makes what is scheduled match what should be. A lead time of 0 means none. */
export async function reconcileReminders(
  booked: GymClass[],
  leadMinutes: number,
): Promise<void> {
  const wanted = (leadMinutes > 0 ? booked : [])
    .filter(({ startsAt }) => Date.parse(startsAt) > Date.now())
    .map((gymClass) => reminderFor(gymClass, leadMinutes))
    .sort((a, b) => a.atMs - b.atMs)
    .slice(0, MAX_REMINDERS);
  const scheduled = (await notifier.scheduledIds()).filter((id) =>
    id.startsWith(PREFIX),
  );
  for (const id of scheduled) {
    if (!wanted.some(({ notice }) => notice.id === id))
      await notifier.cancel(id);
  }
  for (const { notice, atMs } of wanted) {
    if (atMs > Date.now() && !scheduled.includes(notice.id))
      await notifier.schedule(notice, atMs);
  }
}
