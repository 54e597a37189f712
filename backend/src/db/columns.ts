import { inLocale, say, type Locale, type Wording } from "@gym/contract";

/** SQLite cannot bind booleans. */
export type Flag = 0 | 1;

export function flagOf(value: boolean): Flag;
export function flagOf(value: boolean | undefined): Flag | undefined;
export function flagOf(value: boolean | undefined): Flag | undefined {
  return value === undefined ? undefined : value ? 1 : 0;
}

/** A message's kind and values as JSON, or text as a JSON string. It is worded when it is read. */
export type StoredWording = string & { readonly storedWording: true };

export const storeWording = (wording: Wording): StoredWording =>
  JSON.stringify(wording) as StoredWording;

export const readWording = (stored: StoredWording): Wording =>
  JSON.parse(stored) as Wording;

export const sayStored = (locale: Locale, stored: StoredWording): string =>
  inLocale(locale, () => say(readWording(stored)));
