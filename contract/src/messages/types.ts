// The English catalogue decides which messages exist and which values each one takes.
import type { DayRange } from "../rules/days";
import type { en } from "./en";

type English = typeof en;

type WithoutPlural<K> = K extends `${infer Key}_${"one" | "other"}` ? Key : K;
export type MessageKey = WithoutPlural<keyof English>;

/** A message that is not worded yet. It is plain data, so it can be stored and worded later for any reader. */
export interface Message {
  key: MessageKey;
  values?: Record<string, unknown>;
}

/** A message, what a person typed, or several of those as sentences in a row. */
export type Wording = Message | string | Wording[];

export type DayStyle =
  | "full"
  | "dayMonth"
  | "short"
  | "weekdayDay"
  | "weekdayDayMonth"
  | "weekday"
  | "month"
  | "day";

export interface WallTime {
  localDate: string;
  localTime: string;
}

/** What `{{name:format}}` takes, for each format. */
export interface FormatInputs extends Record<DayStyle, string> {
  time: string;
  when: WallTime;
  class: WallTime & { name: string };
  range: DayRange;
  slot: { weekday: number; time: string };
  minutes: number;
  list: Wording[];
}

type Placeholders<S> = S extends `${string}{{${infer Name}}}${infer Rest}`
  ? Name | Placeholders<Rest>
  : never;

type PlaceholdersOf<K extends MessageKey> = K extends keyof English
  ? Placeholders<English[K]>
  : "count" | Placeholders<English[`${K}_other` & keyof English]>;

type ValueOf<P> = P extends `${string}:${infer Format}`
  ? FormatInputs[Format & keyof FormatInputs]
  : P extends "count"
    ? number
    : Wording | number;

export type ValuesOf<K extends MessageKey> = {
  [
    P in PlaceholdersOf<K> as P extends `${infer Name}:${string}` ? Name : P
  ]: ValueOf<P>;
};

export type MessageArgs<K extends MessageKey> = [PlaceholdersOf<K>] extends [
  never,
]
  ? [values?: object]
  : [values: ValuesOf<K>];

/** One subject's messages in another language. */
export type Translation<Subject> = Partial<Record<keyof Subject, string>>;
