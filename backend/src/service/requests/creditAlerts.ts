import {
  creditFits,
  DAY_MS,
  laterDay,
  msg,
  plusDays,
  rangesOverlap,
  stillUsable,
  weekRange,
  type Week,
} from "@gym/contract";
import type { Scope, Tx } from "../../db/store";
import { bookableClasses } from "../../repository/classes";
import { unspentCredits, type CreditRow } from "../../repository/credits";
import { recentWeeks } from "../../repository/planning";
import { updateRow } from "../../repository/rows";
import { hasHappened, isDaytime } from "../../utils/daytime";
import { notify } from "../notices/notices";

async function creditsOfActiveMembers(scope: Scope): Promise<CreditRow[]> {
  return stillUsable(await unspentCredits(scope), scope.today).filter(
    ({ memberActive }) => memberActive,
  );
}

/**
 * Tells the holder of a recovery about each week that is published with a class in its dates. A late cancel's make-up lasts up to
 * two months, so its holder is told only if there was no published week to use it in before.
 */
export async function tellCreditHolders(tx: Tx, week: Week): Promise<void> {
  const days = weekRange(week.startDate);
  const earlier = (await recentWeeks(tx, false))
    .filter((other) => other.id !== week.id)
    .map((other) => weekRange(other.startDate));
  const classes = await bookableClasses(tx, days, tx.now);
  const told = new Set<string>();
  for (const credit of await creditsOfActiveMembers(tx)) {
    const usable = {
      fromDate: laterDay(credit.validFrom, tx.today),
      toDate: credit.expiresOn,
    };
    const hasAClass = classes.some(({ localDate }) =>
      creditFits(credit, localDate),
    );
    const hadAWeek =
      !credit.requestId &&
      earlier.some((other) => rangesOverlap(other, usable));
    if (!hasAClass || hadAWeek || told.has(credit.memberId)) continue;
    told.add(credit.memberId);
    await notify(tx, credit.memberId, {
      type: "credit_week_published",
      body: msg("makeUp.alert.weekPublished", { range: days }),
      creditId: credit.id,
    });
  }
}

const REMINDER_DAYS = 3;

/** Each make-up gets one reminder. None is sent at night, or within a day of the alert that granted it. */
export async function remindOfEndingCredits(tx: Tx): Promise<void> {
  if (!isDaytime(tx)) return;
  const horizon = plusDays(tx.today, REMINDER_DAYS);
  for (const credit of await creditsOfActiveMembers(tx)) {
    const fresh = tx.nowMs - Date.parse(credit.createdAt) < DAY_MS;
    if (
      hasHappened(tx, credit.remindedAt) ||
      credit.expiresOn > horizon ||
      fresh
    )
      continue;
    await updateRow(tx, "makeupCredit", credit.id, { remindedAt: tx.now });
    await notify(tx, credit.memberId, {
      type: "credit_ending",
      body: msg("makeUp.alert.ending", { day: credit.expiresOn }),
      creditId: credit.id,
    });
  }
}
