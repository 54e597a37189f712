import type { Place } from "../../db/connect";
import type { Store } from "../../db/store";
import { runUpkeep } from "../gym/upkeep";
import { watchClock } from "./clockWatch";
import { createDailyBackups } from "./dailyBackups";

const DOUBTED_CLOCK =
  "The clock has jumped by more than 45 days. Correct it if it is wrong. If it is right, timed work starts again in a day";

/** What a real server does every minute. The demo only runs the upkeep, since it believes any clock and keeps nothing. */
export function createTimedJob(
  store: Store,
  place: Place,
  backupScript: string,
): () => Promise<void> {
  const keepBackups = createDailyBackups(store, place, backupScript);
  return async () => {
    let sureMs: number | null = null;
    try {
      sureMs = await store.write(null, watchClock);
      if (sureMs === null) throw new Error(DOUBTED_CLOCK);
      await runUpkeep(store, sureMs);
    } finally {
      // A backup matters most when something else has gone wrong.
      await keepBackups({ prune: sureMs !== null });
    }
  };
}
