import { momentAt } from "./zone";

const DAY_STARTS = "08:00";

/** Alerts that the calendar causes wait for the gym's morning, so that none wakes anyone at midnight. */
export function isDaytime(at: {
  now: string;
  gym: { timeZone: string };
}): boolean {
  return momentAt(at.now, at.gym.timeZone).localTime >= DAY_STARTS;
}
