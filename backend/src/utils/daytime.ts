// When the alerts that the calendar causes are sent.
import { momentAt } from "./zone";

export const DAY_STARTS = "08:00";

/** Alerts that the calendar causes wait for the gym's morning, so that none wakes anyone at midnight. */
export function isDaytime(at: {
  now: string;
  gym: { timeZone: string };
}): boolean {
  return momentAt(at.now, at.gym.timeZone).localTime >= DAY_STARTS;
}

/** Whether an alert that is sent once has been sent. A mark in the future was left by a wrong clock, and does not count. */
export function hasHappened(at: { now: string }, mark: string | null): boolean {
  return mark !== null && mark <= at.now;
}
