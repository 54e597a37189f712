// When a reminder comes and what it says. A phone sets its own, and the server sends a browser's.
import { msg } from "../messages/message";
import type { Message, WallTime } from "../messages/types";
import { MINUTE_MS } from "./days";

/** The lead times that a member is offered, in minutes, shortest first. */
export const REMINDER_LEADS = [15, 30, 60, 120, 1440];

export function reminderInstant(startsAt: string, leadMinutes: number): number {
  return Date.parse(startsAt) - leadMinutes * MINUTE_MS;
}

/** The member's lead time or, if that moment was already past at `sinceMs`, the longest shorter one that was not. */
export function usableLead(
  startsAt: string,
  chosenMinutes: number,
  sinceMs: number,
): number | undefined {
  return [
    ...REMINDER_LEADS.filter((lead) => lead < chosenMinutes),
    chosenMinutes,
  ]
    .filter((lead) => reminderInstant(startsAt, lead) >= sinceMs)
    .at(-1);
}

export type RemindedClass = WallTime & {
  name: string;
  room: string;
  instructor: string;
};

/** Without a lead time, the title names the day and the hour, which stay true however late it is read. */
export function reminderWords(
  gymClass: RemindedClass,
  leadMinutes?: number,
): { title: Message; body: (Message | string)[] } {
  const { name, localTime, room, instructor } = gymClass;
  return {
    title: leadMinutes
      ? msg("notices.classIn", { name, lead: leadMinutes })
      : msg("notices.reminderOf", { gymClass }),
    body: [
      msg("notices.startsAt", { time: localTime }),
      ...[room, instructor].filter(Boolean).map((part) => `· ${part}`),
    ],
  };
}
