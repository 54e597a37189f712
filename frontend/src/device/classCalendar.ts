import type { GymClass } from "@gym/contract";
import * as Calendar from "expo-calendar";
import { Platform } from "react-native";
import { personalValue } from "./storage";

export interface CalendarChoice {
  id: string;
  title: string;
}

export type CalendarAnswer =
  | { outcome: "ready" | "denied" }
  /** There is no calendar that stays on the phone. These would sync to an account. */
  | { outcome: "must_choose"; choices: CalendarChoice[] };

/** A phone keeps a calendar in step with the bookings. A browser can only hand over a file. */
export type ClassCalendar =
  | { kind: "file"; saveFile: (gymClass: GymClass) => Promise<void> }
  | {
      kind: "synced";
      /** The only call that asks for permission. */
      connect: (title: string) => Promise<CalendarAnswer>;
      choose: (id: string) => Promise<void>;
      isConnected: () => Promise<boolean>;
      reconcile: (booked: GymClass[]) => Promise<void>;
      /** Lets the next reconcile add this class again, if the member has deleted its event. */
      restore: (sessionId: string) => Promise<void>;
      disconnect: () => Promise<void>;
    };

const target = personalValue<{ id: string; ours: boolean }>("calendar");
const eventIds = personalValue<Record<string, string>>("calendarEventIds");

const allCalendars = (): Promise<Calendar.ExpoCalendar[]> =>
  Calendar.getCalendars(Calendar.EntityTypes.EVENT);
const findEvent = (id: string): Promise<Calendar.ExpoCalendarEvent | null> =>
  Calendar.ExpoCalendarEvent.get(id).catch(() => null);
const permitted = async (): Promise<boolean> =>
  (await Calendar.getCalendarPermissions()).granted;

async function targetCalendar(): Promise<Calendar.ExpoCalendar | undefined> {
  const chosen = await target.read();
  return chosen && (await permitted())
    ? (await allCalendars()).find(({ id }) => id === chosen.id)
    : undefined;
}

async function createLocalCalendar(title: string): Promise<string | undefined> {
  if (Platform.OS === "android") {
    const source = { isLocalAccount: true, name: title, type: "LOCAL" };
    const accessLevel = Calendar.CalendarAccessLevel.OWNER;
    return (
      await Calendar.createCalendar({
        title,
        name: title,
        ownerAccount: title,
        source,
        accessLevel,
      })
    ).id;
  }
  // Without a source, iOS would put the calendar in iCloud. While iCloud is on, it hides local ones.
  const sourceId = Calendar.getSourcesSync().find(
    ({ type }) => type === Calendar.SourceType.LOCAL,
  )?.id;
  if (!sourceId) return undefined;
  const made = await Calendar.createCalendar({
    title,
    sourceId,
    entityType: Calendar.EntityTypes.EVENT,
  }).catch(() => undefined);
  if (!made || (await allCalendars()).some(({ id }) => id === made.id))
    return made?.id;
  await made.delete();
  return undefined;
}

async function adopt(id: string, ours: boolean): Promise<void> {
  await eventIds.remove();
  await target.write({ id, ours });
}

async function connect(title: string): Promise<CalendarAnswer> {
  if (!(await Calendar.requestCalendarPermissions()).granted)
    return { outcome: "denied" };
  if (await targetCalendar()) return { outcome: "ready" };
  const id = await createLocalCalendar(title);
  if (id) {
    await adopt(id, true);
    return { outcome: "ready" };
  }
  const writable = (await allCalendars()).filter(
    (calendar) => calendar.allowsModifications,
  );
  return {
    outcome: "must_choose",
    choices: writable.map((each) => ({
      id: each.id,
      title: `${each.title} (${each.source.name})`,
    })),
  };
}

async function reconcile(booked: GymClass[]): Promise<void> {
  const calendar = await targetCalendar();
  if (!calendar) return;
  const ids = (await eventIds.read()) ?? {};
  for (const [sessionId, eventId] of Object.entries(ids)) {
    if (booked.some(({ id }) => id === sessionId)) continue;
    const event = await findEvent(eventId);
    // A class that is over is no longer listed, but stays in the calendar as history.
    if (event && new Date(event.endDate).getTime() <= Date.now()) continue;
    await event?.delete();
    delete ids[sessionId];
    await eventIds.write(ids);
  }
  for (const { id, name, room, startsAt, endsAt } of booked) {
    const details = {
      title: name,
      location: room,
      startDate: new Date(startsAt),
      endDate: new Date(endsAt),
    };
    const eventId = ids[id];
    if (!eventId) {
      ids[id] = (await calendar.createEvent(details)).id;
      await eventIds.write(ids);
      continue;
    }
    // An event that the member deleted stays deleted.
    const event = await findEvent(eventId);
    const same =
      event?.title === name &&
      (event.location ?? "") === room &&
      new Date(event.startDate).toISOString() === startsAt;
    if (!same) await event?.update(details);
  }
}

async function restore(sessionId: string): Promise<void> {
  const { [sessionId]: eventId, ...others } = (await eventIds.read()) ?? {};
  if (eventId && !(await findEvent(eventId))) await eventIds.write(others);
}

async function disconnect(): Promise<void> {
  const calendar = await targetCalendar();
  if (calendar) {
    for (const id of Object.values((await eventIds.read()) ?? {}))
      await (await findEvent(id))?.delete();
    if ((await target.read())?.ours) await calendar.delete();
  }
  await eventIds.remove();
  await target.remove();
}

export const classCalendar: ClassCalendar = {
  kind: "synced",
  connect,
  choose: (id) => adopt(id, false),
  isConnected: async () => Boolean(await targetCalendar()),
  reconcile,
  restore,
  disconnect,
};
