// Make-ups: how they are granted, returned and expired. The rules for their dates are in the contract.
import {
  bestCredit,
  creditStatusOn,
  expiryAfterGymCancel,
  lateCreditExpiry,
  msg,
  plusDays,
  stillUsable,
  type Credit,
  type DayRange,
} from "@gym/contract";
import { sayStored, storeWording } from "../../db/columns";
import type { Scope, Tx } from "../../db/store";
import type { BookingRow } from "../../repository/bookings";
import {
  creditsExpiredEarly,
  creditsOfMember,
  findCredit,
  unspentCredits,
  type CreditRow,
  type ListedCredit,
} from "../../repository/credits";
import { findRow, newId, updateRow } from "../../repository/rows";
import { found } from "../../utils/refusal";
import { addCredit, moveCredit, type Cause } from "../membership/ledger";
import { extendedLastDay } from "./closedDays";

export function creditView(scope: Scope, row: ListedCredit): Credit {
  const { name, localDate } = row;
  return {
    ...row,
    periodLabel: sayStored(scope.locale, row.periodLabel),
    status: creditStatusOn(row, scope.today),
    missed: name && localDate ? { name, localDate } : null,
  };
}

export async function readCredit(scope: Scope, id: string): Promise<Credit> {
  return creditView(scope, found(await findCredit(scope, id)));
}

const ENDED_CREDITS_SHOWN_DAYS = 90;

/** Without `endingFrom`, it goes back as far as screens show ended make-ups. */
export async function listCredits(
  scope: Scope,
  memberId: string,
  endingFrom = plusDays(scope.today, -ENDED_CREDITS_SHOWN_DAYS),
): Promise<Credit[]> {
  return (await creditsOfMember(scope, memberId, endingFrom)).map((row) =>
    creditView(scope, row),
  );
}

/** Every make-up in the gym that can still be used. */
export async function usableCredits(scope: Scope): Promise<CreditRow[]> {
  return stillUsable(await unspentCredits(scope), scope.today);
}

/** The chosen make-up if it fits the class, or else the member's one that ends first. */
export async function creditThatWouldPay(
  scope: Scope,
  memberId: string,
  classDate: string,
  chosenId?: string | null,
): Promise<Credit | undefined> {
  const credits = await listCredits(scope, memberId, scope.today);
  return bestCredit(credits, classDate, chosenId);
}

type Origin = Pick<CreditRow, "memberId" | "originBookingId" | "requestId">;

async function grant(
  tx: Tx,
  origin: Origin,
  range: DayRange,
  periodDay: string,
  cause: Cause,
): Promise<string> {
  const id = newId();
  await addCredit(
    tx,
    {
      id,
      ...origin,
      periodLabel: storeWording(msg("makeUp.period", { day: periodDay })),
      validFrom: range.fromDate,
      ownExpiresOn: range.toDate,
      expiresOn: await extendedLastDay(tx, range),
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
  { id, memberId }: Pick<BookingRow, "id" | "memberId">,
  missedDate: string,
): Promise<string> {
  return grant(
    tx,
    { memberId, originBookingId: id, requestId: null },
    { fromDate: tx.today, toDate: lateCreditExpiry(missedDate) },
    missedDate,
    { reason: "late_cancel", bookingId: id },
  );
}

export function grantForRecovery(
  tx: Tx,
  { id, memberId }: { id: string; memberId: string },
  range: DayRange,
): Promise<string> {
  return grant(
    tx,
    { memberId, originBookingId: null, requestId: id },
    range,
    range.fromDate,
    { reason: "recovery_granted" },
  );
}

/**
 * Gives back the make-up that paid for a booking. It keeps its own dates, so that it cannot be rolled forward for
 * ever, and gains time only through the gym's doing: the gym cancelled, or moved the class past its last day.
 */
export async function returnCredit(
  tx: Tx,
  creditId: string,
  bookingId: string,
  byGym: boolean,
): Promise<void> {
  const credit = found(await findRow(tx, "makeupCredit", creditId));
  const { sessionId } = found(await findRow(tx, "booking", bookingId));
  const { localDate } = found(await findRow(tx, "classSession", sessionId));
  const endingOn = (toDate: string): Promise<string> =>
    extendedLastDay(tx, { fromDate: credit.validFrom, toDate });

  // Closures may have been added or removed while it was spent.
  const movedPastIt = localDate > (await endingOn(credit.ownExpiresOn));
  const ownExpiresOn =
    byGym || movedPastIt
      ? expiryAfterGymCancel(credit.ownExpiresOn, tx.today)
      : credit.ownExpiresOn;
  const expiresOn = await endingOn(ownExpiresOn);
  await moveCredit(tx, credit, "available", { reason: "refunded", bookingId });
  await updateRow(tx, "makeupCredit", creditId, {
    ownExpiresOn,
    expiresOn,
    remindedAt: expiresOn > credit.expiresOn ? null : undefined,
  });
}

/** Stores what reads already show, and brings back what a clock that was set ahead expired too soon. */
export async function expireCredits(tx: Tx): Promise<void> {
  for (const credit of await creditsExpiredEarly(tx, tx.today))
    await moveCredit(tx, credit, "available", { reason: "credit_restored" });
  for (const credit of await unspentCredits(tx)) {
    if (creditStatusOn(credit, tx.today) === "expired")
      await moveCredit(tx, credit, "expired", { reason: "credit_expired" });
  }
}
