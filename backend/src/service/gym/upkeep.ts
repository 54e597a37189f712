import type { Store, Tx } from "../../db/store";
import { sweepOldRows, sweepSignals } from "../../repository/housekeeping";
import { markEndedMemberships } from "../../repository/memberships";
import { expireStartedEntries } from "../../repository/waitlists";
import { isoOf } from "../../utils/clock";
import { momentAt } from "../../utils/zone";
import { warnOfEndingMemberships } from "../membership/warnings";
import { shortenOverlongAccess } from "../accounts/signIns";
import { queueReminders } from "../notices/reminders";
import { remindOfComingMinimums } from "../releases/releaseAlerts";
import { remindOfEndingCredits } from "../requests/creditAlerts";
import { expireCredits } from "../requests/credits";
import { remindOfEndingRequests } from "../requests/requestReminders";
import { expireRequests } from "../requests/requestStates";
import { extendForComingClosures } from "../schedule/closures";
import { keepWeeksAhead } from "../schedule/outlook";

type TimedWork = (tx: Tx) => Promise<void>;

/** Runs by the clock as it is. Each must leave nothing lost if that clock turns out to have been ahead. */
const PROMPT_WORK: TimedWork[] = [
  extendForComingClosures,
  (tx) => markEndedMemberships(tx, tx.today),
  expireRequests,
  expireCredits,
  remindOfEndingCredits,
  remindOfEndingRequests,
  warnOfEndingMemberships,
  remindOfComingMinimums,
  keepWeeksAhead,
  queueReminders,
  shortenOverlongAccess,
  sweepSignals,
];

/** Cannot be undone, so it runs by a time that the server is sure has passed. */
const FINAL_WORK: TimedWork[] = [
  (tx) => expireStartedEntries(tx, tx.now),
  sweepOldRows,
];

function asOf(tx: Tx, nowMs = tx.nowMs): Tx {
  const now = isoOf(nowMs);
  return { ...tx, nowMs, now, today: momentAt(now, tx.gym.timeZone).localDate };
}

/**
 * The timed job. Reads never depend on it, it catches up after downtime, and a second run finds nothing to do.
 * Each piece is a write of its own, so one that fails does not stop the others.
 */
export async function runUpkeep(store: Store, sureMs?: number): Promise<void> {
  const results = await Promise.allSettled([
    ...PROMPT_WORK.map((work) => store.write(null, work)),
    ...FINAL_WORK.map((work) =>
      store.write(null, (tx) => work(asOf(tx, sureMs))),
    ),
  ]);
  await store.engine.emptyLog?.();
  for (const result of results)
    if (result.status === "rejected") throw result.reason;
}
