// A day on which the gym is closed does not count against a make-up, or against a request that waits for its answer.
import { lastDayPastClosures, stillUsable, type DayRange } from "@gym/contract";
import type { Scope, Tx } from "../../db/store";
import { unspentCredits } from "../../repository/credits";
import { closuresWithin } from "../../repository/planning";
import { pendingRecoveries } from "../../repository/requests";
import { updateRow } from "../../repository/rows";

export function closedRanges(scope: Scope): Promise<DayRange[]> {
  return closuresWithin(scope, { fromDate: "2000-01-01" });
}

export async function extendedLastDay(
  scope: Scope,
  range: DayRange,
): Promise<string> {
  return lastDayPastClosures(range, await closedRanges(scope));
}

export interface MovedCredit {
  memberId: string;
  expiresOn: string;
}

/**
 * Call after a closure is stored or removed. Each last day is worked out afresh from its own dates and the closures
 * that now exist, so no day counts twice and a removal takes back exactly what its closure gave. Nobody is alerted.
 */
export async function fitCreditsToClosures(tx: Tx): Promise<MovedCredit[]> {
  const closures = await closedRanges(tx);
  for (const request of await pendingRecoveries(tx, tx.today)) {
    const answerBy = lastDayPastClosures(request, closures);
    if (answerBy !== request.answerBy)
      await updateRow(tx, "request", request.id, {
        answerBy,
        remindedAt: null,
      });
  }

  const moved: MovedCredit[] = [];
  for (const credit of stillUsable(await unspentCredits(tx), tx.today)) {
    const own = { fromDate: credit.validFrom, toDate: credit.ownExpiresOn };
    const expiresOn = lastDayPastClosures(own, closures);
    if (expiresOn === credit.expiresOn) continue;
    await updateRow(tx, "makeupCredit", credit.id, {
      expiresOn,
      remindedAt: null,
    });
    moved.push({ memberId: credit.memberId, expiresOn });
  }
  return moved;
}
