// Every rule about a make-up's dates. Nothing else decides when one ends.
import { type Credit } from "../api/credits";
import {
  daysApart,
  laterDay,
  monthEnd,
  plusDays,
  plusMonths,
  type DayRange,
} from "./days";

type CreditTerms = Pick<Credit, "status" | "validFrom" | "expiresOn">;

const DAYS_AFTER_GYM_CANCEL = 14;

/** An unused make-up has expired once its last day has passed, whatever status is stored. */
export function creditStatusOn(
  { status, expiresOn }: Omit<CreditTerms, "validFrom">,
  today: string,
): Credit["status"] {
  return status === "available" && expiresOn < today ? "expired" : status;
}

export function stillUsable<T extends CreditTerms>(
  credits: T[],
  today: string,
): T[] {
  return credits.filter(
    (credit) => creditStatusOn(credit, today) === "available",
  );
}

export function creditRange(credit: Omit<CreditTerms, "status">): DayRange {
  return { fromDate: credit.validFrom, toDate: credit.expiresOn };
}

export function creditFits(credit: CreditTerms, classDate: string): boolean {
  return (
    credit.validFrom <= classDate &&
    creditStatusOn(credit, classDate) === "available"
  );
}

/** The make-up that would pay for a class: the chosen one if it fits, or else the one that ends first. */
export function bestCredit<T extends CreditTerms & { id: string }>(
  credits: T[],
  classDate: string,
  chosenId?: string | null,
): T | undefined {
  const fitting = credits
    .filter((credit) => creditFits(credit, classDate))
    .sort((a, b) => a.expiresOn.localeCompare(b.expiresOn));
  return fitting.find(({ id }) => id === chosenId) ?? fitting[0];
}

export function lateCreditExpiry(missedDate: string): string {
  return monthEnd(plusMonths(missedDate, 1));
}

export function expiryAfterGymCancel(expiresOn: string, today: string): string {
  return laterDay(expiresOn, plusDays(today, DAYS_AFTER_GYM_CANCEL));
}

/** The day on which a range ends once each of its closed days is replaced by an open day after it. */
export function lastDayPastClosures(
  { fromDate, toDate }: DayRange,
  closures: DayRange[],
): string {
  const inOrder = [...closures].sort((a, b) =>
    a.fromDate.localeCompare(b.fromDate),
  );
  let lastDay = toDate;
  let uncounted = fromDate;
  for (const closure of inOrder) {
    const first = laterDay(closure.fromDate, uncounted);
    if (first > lastDay || first > closure.toDate) continue;
    lastDay = plusDays(lastDay, daysApart(first, closure.toDate) + 1);
    uncounted = plusDays(closure.toDate, 1);
  }
  return lastDay;
}
