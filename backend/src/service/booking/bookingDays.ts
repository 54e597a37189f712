import {
  bestCredit,
  daysOfWeek,
  inLocale,
  mondayOf,
  objectionText,
  type BookingDay,
  type Objection,
  type Obstacle,
} from "@gym/contract";
import type { Scope } from "../../db/store";
import { paymentFor, readPayer, type Payer } from "../membership/paying";
import { listCredits } from "../requests/credits";

export function sayObjection(scope: Scope, objection: Objection): string {
  return inLocale(scope.locale, () => objectionText(objection));
}

function renewalWouldHelp(
  { code }: Objection,
  { holder }: Payer,
  date: string,
): boolean {
  if (code === "OUTSIDE_MEMBERSHIP")
    return !!holder && date > holder.membership.endDate;
  return ["NO_MEMBERSHIP", "MEMBERSHIP_ENDED", "NO_SESSIONS"].includes(code);
}

/** What the paying rule would answer on each day of a week, so that the app can say it before any tap. */
export async function readBookingDays(
  scope: Scope,
  memberId: string,
  weekOf: string,
): Promise<BookingDay[]> {
  const payer = await readPayer(scope, memberId, weekOf);
  const credits = await listCredits(scope, memberId, scope.today);
  return daysOfWeek(mondayOf(weekOf)).map((date) => {
    const { objection } = paymentFor(payer, date);
    const obstacle: Obstacle | null = objection && {
      code: objection.code,
      message: sayObjection(scope, objection),
      needsRenewal: renewalWouldHelp(objection, payer, date),
    };
    const credit = bestCredit(credits, date);
    const usable = credit && !paymentFor(payer, date, { credit }).objection;
    return { date, obstacle, creditId: usable ? credit.id : null };
  });
}
