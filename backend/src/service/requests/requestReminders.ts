import { msg, plusDays } from "@gym/contract";
import type { Tx } from "../../db/store";
import { pendingRecoveries } from "../../repository/requests";
import { updateRow } from "../../repository/rows";
import { hasHappened, isDaytime } from "../../utils/daytime";
import { momentAt } from "../../utils/zone";
import { notifyThoseWhoCan } from "../notices/notices";

/** Alerts staff once, from the day before a request's last. One that was made today has only just had its alert. */
export async function remindOfEndingRequests(tx: Tx): Promise<void> {
  if (!isDaytime(tx)) return;
  for (const request of await pendingRecoveries(tx, tx.today)) {
    const askedOn = momentAt(request.createdAt, tx.gym.timeZone).localDate;
    const ending = request.answerBy <= plusDays(tx.today, 1);
    if (!ending || hasHappened(tx, request.remindedAt) || askedOn === tx.today)
      continue;
    await updateRow(tx, "request", request.id, { remindedAt: tx.now });
    await notifyThoseWhoCan(tx, "decideRequests", {
      type: "request_ending",
      body: msg("request.alert.ending", { day: request.answerBy }),
      requestId: request.id,
    });
  }
}
