import { mondayOf, type Week } from "@gym/contract";
import { useState } from "react";

export interface WeekChoice {
  week: Week | undefined;
  choose: (id: string) => void;
  /** Missing at either end. */
  earlier?: () => void;
  later?: () => void;
}

/** Starts on this week, or else the next one there is, or else the last. */
export function useWeekChoice(weeks: Week[] = [], today: string): WeekChoice {
  const [chosenId, choose] = useState<string>();
  const week =
    weeks.find(({ id }) => id === chosenId) ??
    weeks.find(({ startDate }) => startDate >= mondayOf(today)) ??
    weeks.at(-1);
  const step = (by: number): (() => void) | undefined => {
    const next = week && weeks[weeks.indexOf(week) + by];
    return next && (() => choose(next.id));
  };
  return { week, choose, earlier: step(-1), later: step(1) };
}
