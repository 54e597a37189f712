import {
  fill,
  sayClass,
  sayDay,
  sayList,
  sayMinutes,
  sayRange,
  saySlot,
  sayTime,
  sayWhen,
} from "./formats";
import { currentLocale, i18n } from "./locale";
import type {
  DayStyle,
  FormatInputs,
  Message,
  MessageArgs,
  MessageKey,
  Wording,
} from "./types";

type OtherFormat = Exclude<keyof FormatInputs, DayStyle>;

const FORMATS: { [F in OtherFormat]: (value: FormatInputs[F]) => string } = {
  time: sayTime,
  when: sayWhen,
  class: sayClass,
  range: sayRange,
  slot: saySlot,
  minutes: sayMinutes,
  list: (items) => sayList(items.map(say)),
};

function format(value: unknown, name: string | undefined): string | number {
  if (!name) return typeof value === "number" ? value : say(value as Wording);
  return name in FORMATS
    ? FORMATS[name as OtherFormat](value as never)
    : sayDay(value as string, name as DayStyle);
}

const PLACEHOLDER = /\{\{((\w+)(?::(\w+))?)\}\}/g;

// Values are formatted first, because i18next cannot word one message while it is wording another.
function word({ key, values }: Message): string {
  if (!values) return fill(key);
  const count = typeof values.count === "number" ? values.count : undefined;
  const template = i18n.t(key, {
    lng: currentLocale().language,
    count,
    skipInterpolation: true,
  });
  const filled = [...template.matchAll(PLACEHOLDER)].map(
    ([, placeholder, name = "", style]) => [
      placeholder,
      format(values[name], style),
    ],
  );
  return fill(key, { count, ...Object.fromEntries(filled) });
}

/** Words something in the current locale. */
export function say(wording: Wording): string {
  if (typeof wording === "string") return wording;
  return Array.isArray(wording)
    ? wording.map(say).filter(Boolean).join(" ")
    : word(wording);
}

/** A message of the catalogue, in the current locale. */
export function t<K extends MessageKey>(
  key: K,
  ...[values]: MessageArgs<K>
): string {
  return word({ key, values: values as Message["values"] });
}

const FORMATTED_FIELDS = new Set([
  ...["name", "localDate", "localTime"],
  ...["fromDate", "toDate", "weekday", "time"],
]);

/** A whole row may be given as a value. Only what a format reads is kept, so nothing else is stored. */
function trimmed(value: unknown): unknown {
  if (!value || typeof value !== "object") return value;
  if (Array.isArray(value) || "key" in value) return value;
  return Object.fromEntries(
    Object.entries(value).filter(([field]) => FORMATTED_FIELDS.has(field)),
  );
}

/** A message to be worded later, in its reader's language. */
export function msg<K extends MessageKey>(
  key: K,
  ...[values]: MessageArgs<K>
): Message {
  if (!values) return { key };
  const entries = Object.entries(values).map(([name, value]) => [
    name,
    trimmed(value),
  ]);
  return { key, values: Object.fromEntries(entries) };
}

/** A zod check's message. It is worded when the check fails, not when the schema is made. */
export function problem<K extends MessageKey>(
  key: K,
  ...values: MessageArgs<K>
): { error: () => string } {
  return { error: () => t(key, ...values) };
}
