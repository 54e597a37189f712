// Decides which cached reads a change has made out of date. Only those in view are read again.
import { concernsRead, type LiveUpdate, type Topic } from "@gym/contract";
import type { Query } from "@tanstack/react-query";
import { personalCache, refreshScreens, refreshWhere } from "./caches";
import { keepForReadsUnderWay, seqOf, withCounts } from "./reads";

/** Between two refreshes, so that on a busy evening a slow read can finish before the next replaces it. */
const SHORTEST_GAP_MS = 400;

const followedBy = (query: Query): Topic[] =>
  (query.meta?.follows as Topic[] | undefined) ?? [];

function isOutdatedBy(update: LiveUpdate, query: Query): boolean {
  return (
    (!!update.everything || seqOf(query.queryHash) < update.seq) &&
    concernsRead(
      update,
      followedBy(query),
      () => query.queryHash + JSON.stringify(query.state.data),
    )
  );
}

function applyCounts(update: LiveUpdate): void {
  keepForReadsUnderWay(update);
  for (const query of personalCache.getQueryCache().getAll()) {
    const { data, dataUpdatedAt, isInvalidated } = query.state;
    if (
      !data ||
      !followedBy(query).includes("classes") ||
      seqOf(query.queryHash) >= update.seq
    )
      continue;
    query.setData(withCounts(data, update), {
      manual: true,
      updatedAt: dataUpdatedAt,
    });
    if (isInvalidated) query.invalidate();
  }
}

let waiting: LiveUpdate[] = [];
let ownWrites = 0;
let resting = false;

function refreshWaiting(): void {
  if (resting || ownWrites > 0 || waiting.length === 0) return;
  const updates = waiting;
  waiting = [];
  resting = true;
  setTimeout(() => {
    resting = false;
    refreshWaiting();
  }, SHORTEST_GAP_MS);
  void refreshWhere((query) =>
    updates.some((update) => isOutdatedBy(update, query)),
  );
}

export function applyLiveUpdate(update: LiveUpdate): void {
  if (update.places) applyCounts(update);
  const { everything, opened, topics, classIds } = update;
  if (!(everything || opened || topics || classIds)) return;
  waiting.push(update);
  refreshWaiting();
}

let ownChanges: Topic[] = [];

export function noteOwnChanges(header: string | undefined): void {
  if (header) ownChanges.push(...(header.split(",") as Topic[]));
}

/**
 * Makes this app's own change, then reads what it changed. After a refusal it reads all that is in view, which was
 * probably out of date. Live updates wait meanwhile, and most then turn out to be covered by these reads.
 */
export async function writeThenRefresh<T>(
  write: () => Promise<T>,
): Promise<{ result: T; refreshed: Promise<void> }> {
  ownWrites += 1;
  const finish = (refreshing: Promise<void>): Promise<void> =>
    refreshing.finally(() => {
      ownWrites -= 1;
      refreshWaiting();
    });
  try {
    const result = await write();
    const topics = ownChanges;
    ownChanges = [];
    // A read that follows nothing may be the device's own, which the change can have touched as well.
    const refreshing =
      topics.length === 0
        ? refreshScreens()
        : refreshWhere(
            (query) =>
              !query.meta ||
              followedBy(query).some((topic) => topics.includes(topic)),
          );
    return { result, refreshed: finish(refreshing) };
  } catch (error) {
    void finish(refreshScreens());
    throw error;
  }
}
