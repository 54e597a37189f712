import {
  DAY_MS,
  laterDay,
  plusDays,
  rangesOverlap,
  sayDay,
  sayRange,
  weekRange,
  type Week,
} from "@gym/contract";
import { type Tx } from "../../db/store";
import { usableCredits } from "../../repository/credits";
import { recentWeeks } from "../../repository/planning";
import { updateRow } from "../../repository/rows";
import { momentAt } from "../../utils/zone";
import { notify } from "../notices/notices";

/** A recovery hears of every week in its dates. A late cancel's credit lasts longer, so it hears only when it had none. */
export async function tellCreditHolders(tx: Tx, week: Week): Promise<void> {
  const days = weekRange(week.startDate);
  const earlier = (await recentWeeks(tx, false))
    .filter((other) => other.id !== week.id)
    .map((other) => weekRange(other.startDate));
  const told = new Set<string>();
  for (const credit of await usableCredits(tx, tx.today)) {
    const usable = {
      fromDate: laterDay(credit.validFrom, tx.today),
      toDate: credit.expiresOn,
    };
    const hadAWeek =
      !credit.requestId &&
      earlier.some((other) => rangesOverlap(other, usable));
    if (!rangesOverlap(days, usable) || hadAWeek || told.has(credit.memberId))
      continue;
    told.add(credit.memberId);
    await notify(tx, credit.memberId, {
      type: "credit_week_published",
      title: "You can book your make-up",
      body: `The classes for ${sayRange(days)} are out.`,
      creditId: credit.id,
    });
  }
}

const REMINDER_DAYS = 3;
const REMINDERS_FROM = "08:00";

/** One reminder a credit: not at night, and not on the heels of the notice that granted it. */
export async function remindOfEndingCredits(tx: Tx): Promise<void> {
  if (momentAt(tx.now, tx.gym.timeZone).localTime < REMINDERS_FROM) return;
  const horizon = plusDays(tx.today, REMINDER_DAYS);
  for (const credit of await usableCredits(tx, tx.today)) {
    const fresh = tx.nowMs - Date.parse(credit.createdAt) < DAY_MS;
    if (credit.remindedAt || credit.expiresOn > horizon || fresh) continue;
    await updateRow(tx, "makeupCredit", credit.id, { remindedAt: tx.now });
    await notify(tx, credit.memberId, {
      type: "credit_ending",
      title: "Your make-up ends soon",
      body: `Use it for a class by ${sayDay(credit.expiresOn)}.`,
      creditId: credit.id,
    });
  }
}
