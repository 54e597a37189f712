// A clock that has jumped ahead looks the same as a server that was switched off, and only time tells them apart.
// So work that cannot be undone waits until a jump has stood for a while without being corrected.
import { DAY_MS, MINUTE_MS } from "@gym/contract";
import type { Tx } from "../../db/store";
import { readClockRecord, saveClockRecord } from "../../repository/hosting";

/** The timed job runs every minute, so a longer step is a gap. */
const LONGEST_STEP_MS = 5 * MINUTE_MS;
const GAP_IS_SURE_AFTER_MS = 7 * DAY_MS;
/** A jump longer than a gym's holiday is more likely a wrong clock. */
const LONGEST_LIKELY_GAP_MS = 45 * DAY_MS;
const DOUBT_LASTS_MS = DAY_MS;

/** Time that the clock passed over while no server was watching. */
type Gap = [fromMs: number, toMs: number];

/** A step back takes away what it undoes of the earlier gaps. */
function unsureGaps(earlier: Gap[], seenMs: number, nowMs: number): Gap[] {
  const latest: Gap[] =
    nowMs - seenMs > LONGEST_STEP_MS ? [[seenMs, nowMs]] : [];
  return [...earlier, ...latest]
    .map(([from, to]): Gap => [from, Math.min(to, nowMs)])
    .filter(([from, to]) => from < to && nowMs - to < GAP_IS_SURE_AFTER_MS);
}

/** Records the time. Returns an instant that has surely passed, or null while the clock is too far out to act on at all. */
export async function watchClock(tx: Tx): Promise<number | null> {
  const { nowMs, now } = tx;
  const record = await readClockRecord(tx);
  const seenMs = Date.parse(record.seenAt ?? now);
  const earlier = JSON.parse(record.gaps) as Gap[];

  const isLikely =
    nowMs <= seenMs + LONGEST_LIKELY_GAP_MS &&
    nowMs >= (earlier[0]?.[0] ?? seenMs) - LONGEST_LIKELY_GAP_MS;
  if (!isLikely) {
    const doubtedForMs = nowMs - Date.parse(record.doubtedAt ?? now);
    if (!record.doubtedAt || Math.abs(doubtedForMs) > LONGEST_LIKELY_GAP_MS) {
      await saveClockRecord(tx, { doubtedAt: now });
      return null;
    }
    if (doubtedForMs < DOUBT_LASTS_MS) return null;
  }

  const gaps = unsureGaps(earlier, seenMs, nowMs);
  await saveClockRecord(tx, {
    seenAt: now,
    doubtedAt: null,
    gaps: JSON.stringify(gaps),
  });
  return gaps[0]?.[0] ?? nowMs;
}
