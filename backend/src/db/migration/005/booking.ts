import type { Migration } from "../steps";

export const booking: Migration = () => [
  `alter table booking add column "paidWith" text not null default 'session'`,
  `update booking set "paidWith" = 'credit' where "creditId" is not null`,
  `alter table booking add column "freeCancel" integer not null default 0`,
  // Only a move by the gym can have put a class outside the dates of the make-up that paid for it.
  `update booking set "freeCancel" = 1 where "cancelledAt" is null and "creditId" is not null and exists (
    select 1 from "makeupCredit" as credit, "classSession" as class
    where credit.id = booking."creditId" and class.id = booking."sessionId"
      and class."localDate" not between credit."validFrom" and credit."expiresOn")`,
  `alter table membership drop column "placesHeld"`,
  `alter table "waitlistEntry" add column "pastUpcomingLimit" integer not null default 0`,
  `alter table "waitlistEntry" add column "leftWaiting" integer not null default 0`,
  `alter table "waitlistEntry" add column "offeredAt" text`,
];
