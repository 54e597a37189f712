// The events that this app has put in a phone's calendar, one for each booked class.
import { DAY_MS, t, type GymClass } from "@gym/contract";
import type { ExpoCalendar, ExpoCalendarEvent } from "expo-calendar";
import { personalValue } from "./storage";

interface EventDetails {
  title: string;
  location: string;
  notes: string;
  startDate: string;
  endDate: string;
}

/** How far either way to look for an event whose details were not recorded. */
const UNKNOWN_DAY_REACH_MS = 365 * DAY_MS;

// Both are keyed by the class's id.
const eventIds = personalValue<Record<string, string>>("calendarEventIds");
const writtenDetails = personalValue<Record<string, EventDetails>>(
  "calendarEventDetails",
);

interface WrittenEvent {
  id: string;
  details?: EventDetails;
}

async function writtenEvents(): Promise<Map<string, WrittenEvent>> {
  const [ids, details] = [await eventIds.read(), await writtenDetails.read()];
  return new Map(
    Object.entries(ids ?? {}).map(([sessionId, id]) => [
      sessionId,
      { id, details: details?.[sessionId] },
    ]),
  );
}

/** Without an event, forgets the class. */
async function record(sessionId: string, event?: WrittenEvent): Promise<void> {
  const [ids, details] = [await eventIds.read(), await writtenDetails.read()];
  const { [sessionId]: _id, ...otherIds } = ids ?? {};
  const { [sessionId]: _details, ...otherDetails } = details ?? {};
  await eventIds.write({
    ...otherIds,
    ...(event && { [sessionId]: event.id }),
  });
  await writtenDetails.write({
    ...otherDetails,
    ...(event?.details && { [sessionId]: event.details }),
  });
}

/** On iOS, `ExpoCalendarEvent.get` wants another kind of id than an event's `id`, so the day's events are listed and matched. */
async function findEvent(
  calendar: ExpoCalendar,
  { id, details }: WrittenEvent,
): Promise<ExpoCalendarEvent | undefined> {
  const aroundMs = details ? Date.parse(details.startDate) : Date.now();
  const reachMs = details ? DAY_MS : UNKNOWN_DAY_REACH_MS;
  const events = await calendar.listEvents(
    new Date(aroundMs - reachMs),
    new Date(aroundMs + reachMs),
  );
  return events.find((event) => event.id === id);
}

function detailsOf({
  name,
  room,
  instructor,
  startsAt,
  endsAt,
}: GymClass): EventDetails {
  return {
    title: name,
    location: room,
    notes: instructor && t("notices.withInstructor", { instructor }),
    startDate: startsAt,
    endDate: endsAt,
  };
}

const isOver = (endDate: string | Date | undefined): boolean =>
  !!endDate && new Date(endDate).getTime() <= Date.now();

/** A class that is over is no longer among the bookings, but stays in the calendar as history. */
async function removeUnlessOver(
  calendar: ExpoCalendar,
  sessionId: string,
  written: WrittenEvent,
): Promise<void> {
  if (isOver(written.details?.endDate)) return;
  const event = await findEvent(calendar, written);
  if (!isOver(event?.endDate)) await event?.delete();
  await record(sessionId);
}

async function writeEvent(
  calendar: ExpoCalendar,
  gymClass: GymClass,
  written?: WrittenEvent,
): Promise<void> {
  const details = detailsOf(gymClass);
  if (JSON.stringify(details) === JSON.stringify(written?.details)) return;
  const fields = {
    ...details,
    startDate: new Date(details.startDate),
    endDate: new Date(details.endDate),
  };
  // An event that the member deleted stays deleted.
  if (written) await (await findEvent(calendar, written))?.update(fields);
  const { id } = written ?? (await calendar.createEvent(fields));
  await record(gymClass.id, { id, details });
}

/** Reads the calendar only for classes that have changed. */
export async function reconcileEvents(
  calendar: ExpoCalendar,
  booked: GymClass[],
): Promise<void> {
  const written = await writtenEvents();
  for (const [sessionId, event] of written) {
    if (!booked.some(({ id }) => id === sessionId))
      await removeUnlessOver(calendar, sessionId, event);
  }
  for (const gymClass of booked)
    await writeEvent(calendar, gymClass, written.get(gymClass.id));
}

export async function forgetDeletedEvent(
  calendar: ExpoCalendar,
  sessionId: string,
): Promise<void> {
  const written = (await writtenEvents()).get(sessionId);
  if (written && !(await findEvent(calendar, written))) await record(sessionId);
}

export async function deleteEvents(calendar: ExpoCalendar): Promise<void> {
  for (const written of (await writtenEvents()).values())
    await (await findEvent(calendar, written))?.delete();
}

export async function forgetEvents(): Promise<void> {
  await eventIds.remove();
  await writtenDetails.remove();
}
