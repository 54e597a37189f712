import type { Store } from "../../db/store";
import { sweepOldRows } from "../../repository/housekeeping";
import { markEndedMemberships } from "../../repository/memberships";
import { expireStartedEntries } from "../../repository/waitlists";
import { remindOfEndingCredits } from "../membership/creditAlerts";
import { expireCredits } from "../membership/credits";
import { expireRequests } from "../requests/requestStates";

/** The timed job. Reads never depend on it, it catches up after downtime, and a second run finds nothing to do. */
export async function runUpkeep(store: Store): Promise<void> {
  await store.write(null, async (tx) => {
    await expireStartedEntries(tx, tx.now);
    await markEndedMemberships(tx, tx.today);
    await expireRequests(tx);
    await expireCredits(tx);
    await remindOfEndingCredits(tx);
  });
  await store.write(null, sweepOldRows);
  await store.engine.emptyLog?.();
}
