import { type Credit } from "../api/credits";
import { monthEnd, plusMonths } from "./days";

type CreditTerms = Pick<Credit, "status" | "validFrom" | "expiresOn">;

export function creditFits(credit: CreditTerms, classDate: string): boolean {
  return (
    credit.status === "available" &&
    credit.validFrom <= classDate &&
    classDate <= credit.expiresOn
  );
}

/** Of the credits that can pay for a class, the one that expires first. */
export function bestCredit<T extends CreditTerms>(
  credits: T[],
  classDate: string,
): T | undefined {
  return credits
    .filter((credit) => creditFits(credit, classDate))
    .sort((a, b) => a.expiresOn.localeCompare(b.expiresOn))[0];
}

export function lateCreditExpiry(missedDate: string): string {
  return monthEnd(plusMonths(missedDate, 1));
}
