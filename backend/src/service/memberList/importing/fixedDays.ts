// A regular's classes as people write them: "Tue 18:00; Thu 18:00", "Mon/Wed 6pm Spin", "martes y jueves 18.30".
import type { TemplateClass } from "@gym/contract";
import { foldText } from "../../../utils/folding";
import { weekdayNamed } from "../reading/calendarWords";

const TIME = "(\\d{1,2})(?:[:.h](\\d\\d)(?::00)?)? ?(?:([ap])\\.?m\\b)?";
// The second time of "18:00-19:00" is when the class ends.
const TOKEN = new RegExp(`(\\p{L}+)|${TIME}(?: ?[-–] ?${TIME})?`, "gu");

interface WrittenSlot {
  weekday: number;
  time?: string;
}

function clockTime(hour: number, minute = "00", half?: string): string {
  const hours = half ? (hour % 12) + (half === "p" ? 12 : 0) : hour;
  return `${String(hours).padStart(2, "0")}:${minute}`;
}

/** A time belongs to the days before it, or else to those after it. */
function slotsIn(text: string): WrittenSlot[] {
  const slots: WrittenSlot[] = [];
  let days: number[] = [];
  let timed = false;
  let leadingTime: string | undefined;
  for (const [, word, hour, minute, half, , , endHalf] of text.matchAll(
    TOKEN,
  )) {
    const weekday = word && weekdayNamed(word);
    if (weekday) {
      days = timed ? [weekday] : [...days, weekday];
      timed = false;
    } else if (hour) {
      const time = clockTime(Number(hour), minute, half ?? endHalf);
      slots.push(...days.map((day) => ({ weekday: day, time })));
      timed = days.length > 0;
      if (!timed) leadingTime = time;
    }
  }
  const untimed = days.map((weekday) => ({ weekday, time: leadingTime }));
  return timed ? slots : [...slots, ...untimed];
}

export interface FixedDays {
  classes: TemplateClass[];
  /** The parts of the text that name no class of the template, or more than one. */
  unmatched: string[];
}

export function fixedDaysReader(
  template: TemplateClass[],
): (cells: string[]) => FixedDays {
  const named = template.map((gymClass) => ({
    gymClass,
    name: foldText(gymClass.name),
  }));
  const longestFirst = [...new Set(named.map(({ name }) => name))].sort(
    (a, b) => b.length - a.length,
  );

  function classesIn(part: string): (TemplateClass | undefined)[] {
    // Names come out first, since one such as "Sun Flow 45" holds a day and a time.
    let rest = foldText(part);
    const names = longestFirst.filter((name) => {
      const before = rest;
      rest = rest.replaceAll(name, " ");
      return rest !== before;
    });
    const found = slotsIn(rest).map(({ weekday, time }) => {
      const fitting = named.filter(
        ({ gymClass, name }) =>
          gymClass.weekday === weekday &&
          (!time || gymClass.time === time) &&
          (names.length === 0 || names.includes(name)),
      );
      return fitting.length === 1 ? fitting[0]?.gymClass : undefined;
    });
    return found.length > 0 ? found : [undefined];
  }

  return (cells) => {
    const parts = cells
      .flatMap((cell) => cell.split(/[;|]/))
      .map((part) => part.trim())
      .filter(Boolean)
      .map((text) => ({ text, classes: classesIn(text) }));
    const classes = parts.flatMap((part) => part.classes);
    return {
      classes: [...new Set(classes)].filter((one) => one !== undefined),
      unmatched: parts
        .filter((part) => part.classes.includes(undefined))
        .map(({ text }) => text),
    };
  };
}
