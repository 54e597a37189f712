// A write that got no answer keeps its Idempotency-Key, so that sending it again, by whatever button, acts once.
import { MINUTE_MS } from "@gym/contract";
import { randomUUID } from "expo-crypto";

const KEPT_MS = 10 * MINUTE_MS;

const unanswered = new Map<string, { key: string; until: number }>();

// The time comes first, so that keys land side by side in the server's index.
const newKey = (): string => `${Date.now().toString(36)}-${randomUUID()}`;

export function keyFor(write: string): string {
  const kept = unanswered.get(write);
  return kept && kept.until > Date.now() ? kept.key : newKey();
}

export function keepKey(write: string, key: string): void {
  unanswered.set(write, { key, until: Date.now() + KEPT_MS });
}

export function dropKey(write: string): void {
  unanswered.delete(write);
}

/** After another change, the same tap is a new wish: book, cancel, book again. */
export function dropKeys(): void {
  unanswered.clear();
}
