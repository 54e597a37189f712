import { setImmediate } from "node:timers/promises";

let coming: Promise<void> | undefined;

/** Resolves, for all its callers together, once the event loop has read what has arrived. */
export function sharedTurn(): Promise<void> {
  return (coming ??= setImmediate().then(() => (coming = undefined)));
}
