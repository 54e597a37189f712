import { LRUCache } from "lru-cache";
import type { Scope } from "./store";

/**
 * Keeps a read's result until the next commit, by any server or command, so it is never stale.
 * Not for use inside a write, which must see its own changes.
 */
export function perRevision<K extends string, V extends NonNullable<unknown>>(
  read: (scope: Scope, key: K) => Promise<V>,
): (scope: Scope, key: K) => Promise<V> {
  const kept = new LRUCache<string, V>({ max: 16 });
  return async (scope, key) => {
    let value = kept.get(scope.revision + key);
    if (value === undefined) {
      value = await read(scope, key);
      kept.set(scope.revision + key, value);
    }
    return value;
  };
}
