import { type GymClass } from "@gym/contract";
import * as Calendar from "expo-calendar";
import { Platform } from "react-native";
import {
  deleteEvents,
  forgetDeletedEvent,
  forgetEvents,
  reconcileEvents,
} from "./classEvents";
import { personalValue } from "./storage";

export interface CalendarChoice {
  id: string;
  title: string;
}

export interface CalendarLook {
  title: string;
  /** Without one, some calendar apps draw its events in no colour at all. */
  color: string;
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
      connect: (look: CalendarLook) => Promise<CalendarAnswer>;
      choose: (id: string) => Promise<void>;
      isConnected: () => Promise<boolean>;
      reconcile: (booked: GymClass[]) => Promise<void>;
      /** Lets the next reconcile add this class again, if the member has deleted its event. */
      restore: (sessionId: string) => Promise<void>;
      disconnect: () => Promise<void>;
    };

const target = personalValue<{ id: string; ours: boolean }>("calendar");

const allCalendars = (): Promise<Calendar.ExpoCalendar[]> =>
  Calendar.getCalendars(Calendar.EntityTypes.EVENT);
const permitted = async (): Promise<boolean> =>
  (await Calendar.getCalendarPermissions()).granted;

async function targetCalendar(): Promise<Calendar.ExpoCalendar | undefined> {
  const chosen = await target.read();
  return chosen && (await permitted())
    ? (await allCalendars()).find(({ id }) => id === chosen.id)
    : undefined;
}

async function createLocalCalendar({
  title,
  color,
}: CalendarLook): Promise<string | undefined> {
  if (Platform.OS === "android") {
    const source = { isLocalAccount: true, name: title, type: "LOCAL" };
    const accessLevel = Calendar.CalendarAccessLevel.OWNER;
    return (
      await Calendar.createCalendar({
        title,
        color,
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
    color,
    sourceId,
    entityType: Calendar.EntityTypes.EVENT,
  }).catch(() => undefined);
  if (!made || (await allCalendars()).some(({ id }) => id === made.id))
    return made?.id;
  await made.delete();
  return undefined;
}

async function adopt(id: string, ours: boolean): Promise<void> {
  await forgetEvents();
  await target.write({ id, ours });
}

async function connect(look: CalendarLook): Promise<CalendarAnswer> {
  if (!(await Calendar.requestCalendarPermissions()).granted)
    return { outcome: "denied" };
  if (await targetCalendar()) return { outcome: "ready" };
  const id = await createLocalCalendar(look);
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
  if (calendar) await reconcileEvents(calendar, booked);
}

async function restore(sessionId: string): Promise<void> {
  const calendar = await targetCalendar();
  if (calendar) await forgetDeletedEvent(calendar, sessionId);
}

async function disconnect(): Promise<void> {
  const calendar = await targetCalendar();
  // Deleting a calendar deletes its events.
  if (calendar)
    await ((
      await target.read()
    )?.ours
      ? calendar.delete()
      : deleteEvents(calendar));
  await forgetEvents();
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
