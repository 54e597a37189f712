import {
  reminderInstant,
  reminderWords,
  say,
  usableLead,
  type GymClass,
  type PushedNotice,
} from "@gym/contract";
import { notifier } from "./notifier";
import { personalValue } from "./storage";

const PREFIX = "reminder ";
/** iOS keeps only 64 pending notifications. */
const MAX_REMINDERS = 60;

/** The lead time that each class's reminder was last set for, by `placeKey`. */
const setLeads = personalValue<Record<string, number>>("reminderLeads");
const placeKey = ({ id, startsAt }: GymClass): string => `${id} ${startsAt}`;

/**
 * The reminders that this run of the app has set. After a force-stop, or once alarms have been disallowed, Android
 * still lists reminders that will never ring. Both end the app, so each launch sets them all again.
 */
const setInThisRun = new Set<string>();

/** Makes the next sync set every reminder again. */
export const distrustSetReminders = (): void => setInThisRun.clear();

interface Reminder {
  notice: PushedNotice;
  atMs: number;
}

function reminderFor(gymClass: GymClass, leadMinutes: number): Reminder {
  const atMs = reminderInstant(gymClass.startsAt, leadMinutes);
  const words = reminderWords(gymClass, leadMinutes);
  const [title, body] = [say(words.title), say(words.body)];
  return {
    atMs,
    notice: {
      // The id holds all that the reminder says, so that any change makes it a different reminder.
      id: `${PREFIX}${gymClass.id} ${atMs} ${title} ${body}`,
      type: "reminder",
      title,
      body,
      sessionId: gymClass.id,
      requestId: null,
      creditId: null,
    },
  };
}

/** Where it is too late for the chosen lead time, a class keeps the reminder that it had, or gets a shorter one. */
function leadFor(
  gymClass: GymClass,
  chosen: number,
  earlier: number | undefined,
): number | undefined {
  const usable = usableLead(gymClass.startsAt, chosen, Date.now());
  return usable === chosen ? chosen : (earlier ?? usable);
}

async function wantedReminders(
  booked: GymClass[],
  chosenLead: number,
): Promise<Reminder[]> {
  const earlier = (await setLeads.read()) ?? {};
  const leads: Record<string, number> = {};
  const wanted = [];
  for (const gymClass of chosenLead > 0 ? booked : []) {
    const lead = leadFor(gymClass, chosenLead, earlier[placeKey(gymClass)]);
    if (!lead || Date.parse(gymClass.startsAt) <= Date.now()) continue;
    leads[placeKey(gymClass)] = lead;
    wanted.push(reminderFor(gymClass, lead));
  }
  await setLeads.write(leads);
  return wanted.sort((a, b) => a.atMs - b.atMs).slice(0, MAX_REMINDERS);
}

/** Makes what is scheduled match what should be. A lead time of 0 means none. */
export async function reconcileReminders(
  booked: GymClass[],
  leadMinutes: number,
): Promise<void> {
  const wanted = await wantedReminders(booked, leadMinutes);
  const listed = (await notifier.scheduledIds()).filter((id) =>
    id.startsWith(PREFIX),
  );
  for (const id of listed) {
    if (!wanted.some(({ notice }) => notice.id === id))
      await notifier.cancel(id);
  }
  for (const { notice, atMs } of wanted) {
    const isSet = listed.includes(notice.id) && setInThisRun.has(notice.id);
    if (isSet || atMs <= Date.now()) continue;
    await notifier.schedule(notice, atMs);
    setInThisRun.add(notice.id);
  }
}
