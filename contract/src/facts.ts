// A confirmation is a promise: a write carries a fingerprint of the facts that the person was shown.
import stringify from "fast-json-stable-stringify";
import MurmurHash3 from "imurmurhash";

export const SHOWN_HEADER = "x-shown";

export function fingerprintOf(facts: unknown): string {
  return MurmurHash3(stringify(facts)).result().toString(36);
}

/** The facts of an edit: what each field that it changes holds now. */
export function valuesBefore<T extends object>(
  current: T,
  changes: object,
): Partial<T> {
  const changed = Object.entries(changes)
    .filter(([field, value]) => value !== undefined && field in current)
    .map(([field]) => [field, current[field as keyof T]]);
  return Object.fromEntries(changed) as Partial<T>;
}
