import {
  creditStatusOn,
  daysApart,
  rangeOn,
  inLocale,
  laterDay,
  mondayOf,
  objectionText,
  plusDays,
  type api,
  type DayRange,
  type ReplyOf,
} from "@gym/contract";
import { type Scope } from "../../db/store";
import { bookableClasses } from "../../repository/classes";
import { weeksStarting } from "../../repository/planning";
import { findRow } from "../../repository/rows";
import { ownedBy } from "../../utils/refusal";
import { asSeenBy } from "../booking/classViews";
import { paymentFor, readPayer } from "../membership/paying";
import { closedRanges } from "./closedDays";

function daysIn({ fromDate, toDate }: DayRange): string[] {
  return Array.from({ length: daysApart(fromDate, toDate) + 1 }, (_, index) =>
    plusDays(fromDate, index),
  );
}

/** Whether the gym is open on one of these days, and has not yet published its week. */
async function someUnpublished(
  scope: Scope,
  days: string[],
  { fromDate, toDate }: DayRange,
): Promise<boolean> {
  const closures = await closedRanges(scope);
  const published = (await weeksStarting(scope, mondayOf(fromDate), toDate))
    .filter(({ status }) => status === "published")
    .map(({ startDate }) => startDate);
  return days.some(
    (day) => !published.includes(mondayOf(day)) && !rangeOn(closures, day),
  );
}

/** The classes that a make-up can pay for, and where there are none, why. */
export async function classesForCredit(
  scope: Scope,
  memberId: string,
  creditId: string,
): Promise<ReplyOf<typeof api.creditClasses>> {
  const credit = ownedBy(
    memberId,
    await findRow(scope, "makeupCredit", creditId),
  );
  const none = { items: [], awaitsPublishing: false, obstacle: null };
  if (creditStatusOn(credit, scope.today) !== "available") return none;

  const range = {
    fromDate: laterDay(credit.validFrom, scope.today),
    toDate: credit.expiresOn,
  };
  const payer = await readPayer(scope, memberId, range.fromDate);
  const objectionOn = (day: string) =>
    paymentFor(payer, day, { credit }).objection;
  const allowed = daysIn(range).filter((day) => !objectionOn(day));
  const classes = (await bookableClasses(scope, range, scope.now)).filter(
    ({ localDate }) => allowed.includes(localDate),
  );
  const awaitsPublishing = await someUnpublished(scope, allowed, range);

  // With nothing left on the days that the membership allows, what bars the other days is the reason.
  const objection =
    classes.length === 0 && !awaitsPublishing
      ? daysIn(range).map(objectionOn).find(Boolean)
      : undefined;
  return {
    items: await asSeenBy(scope, memberId, classes),
    awaitsPublishing,
    obstacle: objection
      ? {
          code: objection.code,
          message: inLocale(scope.locale, () => objectionText(objection)),
        }
      : null,
  };
}
