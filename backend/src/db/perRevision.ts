import { LRUCache } from "lru-cache";

/**
 * Keeps a read's result until the next commit, by any server or command, so it is never stale.
 * Callers that come while it is being read share that read. Not for use inside a write, which must see its own changes.
 */
export function perRevision<
  S extends { revision: string },
  K extends string,
  V,
>(read: (scope: S, key: K) => Promise<V>): (scope: S, key: K) => Promise<V> {
  const kept = new LRUCache<string, Promise<V>>({ max: 16 });
  return (scope, key) => {
    const id = scope.revision + key;
    let value = kept.get(id);
    if (!value) {
      value = read(scope, key);
      kept.set(id, value);
      value.catch(() => kept.delete(id));
    }
    return value;
  };
}
