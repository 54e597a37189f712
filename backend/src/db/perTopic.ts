import type { Topic } from "@gym/contract";
import { LRUCache } from "lru-cache";
import type { Scope } from "./store";

/**
 * Keeps a read's result until a commit, by any server or command, changes one of these topics. So it is never stale.
 * Callers that come while it is being read share that read. Inside a write, which must see its own changes, it reads afresh.
 */
export function perTopic<K extends string, V>(
  topics: Topic[],
  read: (scope: Scope, key: K) => Promise<V>,
): (scope: Scope, key: K) => Promise<V> {
  const kept = new LRUCache<string, Promise<V>>({ max: 32 });
  return (scope, key) => {
    if ("changes" in scope) return read(scope, key);
    const { epoch, changedAt } = scope.revision;
    const id = `${epoch} ${topics.map((topic) => changedAt[topic]).join()} ${key}`;
    let value = kept.get(id);
    if (!value) {
      value = read(scope, key);
      kept.set(id, value);
      value.catch(() => kept.delete(id));
    }
    return value;
  };
}
