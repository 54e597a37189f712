import {
  lateCreditExpiry,
  laterDay,
  plusDays,
  sayDay,
  type Credit,
  type DayRange,
} from "@gym/contract";
import type { Scope, Tx } from "../../db/store";
import type { BookingRow } from "../../repository/bookings";
import {
  creditsOfMember,
  findCredit,
  lapsedCredits,
  type CreditRow,
  type ListedCredit,
} from "../../repository/credits";
import { findRow, newId, updateRow } from "../../repository/rows";
import { found } from "../../utils/refusal";
import { addCredit, moveCredit, type Cause } from "./ledger";

const DAYS_AFTER_GYM_CANCEL = 14;

export function creditView(scope: Scope, row: ListedCredit): Credit {
  const lapsed = row.status === "available" && row.expiresOn < scope.today;
  const { name, localDate } = row;
  return {
    ...row,
    status: lapsed ? "expired" : row.status,
    missed: name && localDate ? { name, localDate } : null,
  };
}

export async function readCredit(scope: Scope, id: string): Promise<Credit> {
  return creditView(scope, found(await findCredit(scope, id)));
}

export async function listCredits(
  scope: Scope,
  memberId: string,
  endingFrom: string,
): Promise<Credit[]> {
  return (await creditsOfMember(scope, memberId, endingFrom)).map((row) =>
    creditView(scope, row),
  );
}

type Terms = Pick<
  CreditRow,
  "memberId" | "validFrom" | "expiresOn" | "originBookingId" | "requestId"
>;

async function grant(
  tx: Tx,
  terms: Terms,
  periodDay: string,
  cause: Cause,
): Promise<string> {
  const id = newId();
  const periodLabel = sayDay(periodDay, "month");
  await addCredit(
    tx,
    {
      id,
      ...terms,
      periodLabel,
      status: "available",
      createdAt: tx.now,
      remindedAt: null,
    },
    cause,
  );
  return id;
}

export function grantForLateCancel(
  tx: Tx,
  { id, memberId }: BookingRow,
  missedDate: string,
): Promise<string> {
  const terms = {
    memberId,
    validFrom: tx.today,
    expiresOn: lateCreditExpiry(missedDate),
    originBookingId: id,
    requestId: null,
  };
  return grant(tx, terms, missedDate, { reason: "late_cancel", bookingId: id });
}

export function grantForRecovery(
  tx: Tx,
  request: { id: string; memberId: string },
  range: DayRange,
): Promise<string> {
  const terms = {
    memberId: request.memberId,
    validFrom: range.fromDate,
    expiresOn: range.toDate,
    originBookingId: null,
    requestId: request.id,
  };
  return grant(tx, terms, range.fromDate, { reason: "recovery_granted" });
}

/** The same credit, with its own dates, so that it cannot be rolled forward for ever. The gym's own cancel adds time. */
export async function returnCredit(
  tx: Tx,
  creditId: string,
  bookingId: string,
  byGym: boolean,
): Promise<void> {
  const credit = found(await findRow(tx, "makeupCredit", creditId));
  await moveCredit(tx, credit, "available", { reason: "refunded", bookingId });
  if (!byGym) return;
  await updateRow(tx, "makeupCredit", creditId, {
    expiresOn: laterDay(
      credit.expiresOn,
      plusDays(tx.today, DAYS_AFTER_GYM_CANCEL),
    ),
  });
}

export async function expireCredits(tx: Tx): Promise<void> {
  for (const credit of await lapsedCredits(tx, tx.today)) {
    await moveCredit(tx, credit, "expired", { reason: "credit_expired" });
  }
}
