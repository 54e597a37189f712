// Keeps the phone's reminders and calendar in step with the bookings.
import { api, type GymClass, type Member, type ReplyOf } from "@gym/contract";
import pLimit from "p-limit";
import { call } from "../api/call";
import { setBackgroundCheck } from "../device/backgroundTask";
import { classCalendar } from "../device/classCalendar";
import { files } from "../device/files";
import { notifier } from "../device/notifier";
import { reconcileReminders } from "../device/reminders";
import { tokenVault } from "../device/tokenVault";

export const UPCOMING = { query: { when: "upcoming", limit: 200 } } as const;

/** Two changes to the calendar at once would add an event twice. */
export const onDevice = pLimit(1);

/** Undefined in a browser. */
export const syncedCalendar =
  classCalendar.kind === "synced" ? classCalendar : undefined;

export function bookedClasses(
  bookings: ReplyOf<typeof api.myBookings>,
): GymClass[] {
  return bookings.items
    .filter(({ status }) => status === "booked")
    .map(({ session }) => session);
}

export function syncDevice(
  member: Pick<Member, "reminderMinutes" | "calendarSync">,
  booked: GymClass[],
): Promise<void> {
  return onDevice(async () => {
    if (!(await tokenVault.read())) return;
    // A refused permission for one must not stop the other.
    await Promise.allSettled([
      reconcileReminders(booked, member.reminderMinutes),
      member.calendarSync && syncedCalendar?.reconcile(booked),
    ]);
  });
}

export async function syncDeviceAfresh(member: Member): Promise<void> {
  await syncDevice(member, bookedClasses(await call(api.myBookings, UPCOMING)));
}

export function clearDevice(): Promise<unknown> {
  return onDevice(() =>
    Promise.allSettled([
      notifier.clear(),
      syncedCalendar?.disconnect(),
      setBackgroundCheck(false),
      files.forgetSaved?.(),
    ]),
  );
}
