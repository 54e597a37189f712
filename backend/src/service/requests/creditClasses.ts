import {
  creditStatusOn,
  daysApart,
  earlierDay,
  laterDay,
  mondayOf,
  plusDays,
  type api,
  type DayRange,
  type ReplyOf,
  type Week,
} from "@gym/contract";
import { type Scope } from "../../db/store";
import { bookableClasses } from "../../repository/classes";
import { findMembership } from "../../repository/memberships";
import { weeksStarting } from "../../repository/planning";
import { findRow } from "../../repository/rows";
import { ownedBy } from "../../utils/refusal";
import { asSeenBy } from "../booking/classViews";

async function publishedWeeksIn(
  scope: Scope,
  { fromDate, toDate }: DayRange,
): Promise<Week[]> {
  return (await weeksStarting(scope, mondayOf(fromDate), toDate)).filter(
    (week) => week.status === "published",
  );
}

export async function classesForCredit(
  scope: Scope,
  memberId: string,
  creditId: string,
): Promise<ReplyOf<typeof api.creditClasses>> {
  const credit = ownedBy(
    memberId,
    await findRow(scope, "makeupCredit", creditId),
  );
  const lastCovered = (await findMembership(scope, memberId))?.endDate ?? "";
  const range = {
    fromDate: laterDay(credit.validFrom, scope.today),
    toDate: earlierDay(credit.expiresOn, lastCovered),
  };
  if (
    creditStatusOn(credit, scope.today) !== "available" ||
    range.fromDate > range.toDate
  )
    return { items: [], awaitsPublishing: false };

  const classes = await bookableClasses(scope, range, scope.now);
  const weeksInRange =
    daysApart(mondayOf(range.fromDate), plusDays(mondayOf(range.toDate), 7)) /
    7;
  return {
    items: await asSeenBy(scope, memberId, classes),
    awaitsPublishing:
      (await publishedWeeksIn(scope, range)).length < weeksInRange,
  };
}
