// Telling members, once each, that their membership or their sessions are about to run out.
import {
  ENDING_WARNING_DAYS,
  LOW_SESSIONS,
  msg,
  plusDays,
  sessionsLeft,
} from "@gym/contract";
import type { Tx } from "../../db/store";
import type { SessionCounts } from "../../repository/ledger";
import { termsEnding, type Term } from "../../repository/memberships";
import { findRow, updateRow } from "../../repository/rows";
import { found } from "../../utils/refusal";
import { momentAt } from "../../utils/zone";
import { notify, notifyMany } from "../notices/notices";
import { readPlan } from "./plans";

async function warnOfFinalBalance(tx: Tx, id: string): Promise<void> {
  const membership = found(await findRow(tx, "membership", id));
  const count = sessionsLeft(membership);
  if (membership.warnedOfLow || count > LOW_SESSIONS) return;
  if (!(await readPlan(tx, membership.planId)).sessions) return;
  await updateRow(tx, "membership", id, { warnedOfLow: 1 });
  await notify(tx, membership.memberId, {
    type: "sessions_low",
    body: msg("membership.alert.left", { count }),
  });
}

/** Call after a balance has moved by `change`. Only added sessions allow another warning: a refund does not. */
export async function warnIfLow(
  tx: Tx,
  counts: SessionCounts,
  change: { total: number; used: number },
): Promise<void> {
  const { id, warnedOfLow } = counts;
  if (warnedOfLow) {
    if (change.total > 0)
      await updateRow(tx, "membership", id, { warnedOfLow: 0 });
    return;
  }
  const fell = change.used > change.total;
  // One write can move a balance several times, as when it books a regular's slots.
  if (fell && sessionsLeft(counts) <= LOW_SESSIONS)
    tx.lastSteps.push(() => warnOfFinalBalance(tx, id));
}

const WARNINGS_FROM = "08:00";

/** A warning this close to the end date still stands, so a pause or a closure of a few days brings no second one. */
const WARNING_STANDS_DAYS = 30;

/** A warning dated after today was given by a wrong clock, and does not count. */
function wasWarned({ warnedOfEnd, endDate }: Term, today: string): boolean {
  return (
    warnedOfEnd !== null &&
    warnedOfEnd <= today &&
    warnedOfEnd >= plusDays(endDate, -WARNING_STANDS_DAYS)
  );
}

export async function warnOfEndingMemberships(tx: Tx): Promise<void> {
  if (momentAt(tx.now, tx.gym.timeZone).localTime < WARNINGS_FROM) return;
  const ending = await termsEnding(tx, {
    fromDate: tx.today,
    toDate: plusDays(tx.today, ENDING_WARNING_DAYS),
  });
  const due = ending.filter(
    (term) => term.status !== "suspended" && !wasWarned(term, tx.today),
  );
  if (due.length === 0) return;
  for (const { id } of due)
    await updateRow(tx, "membership", id, { warnedOfEnd: tx.today });
  await notifyMany(
    tx,
    due.map(({ memberId, endDate }) => ({
      memberId,
      type: "membership_ending",
      body: msg("membership.alert.lastDay", { day: endDate }),
    })),
  );
}
