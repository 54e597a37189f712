import { textToWording, type Migration } from "../steps";

export const requests: Migration = () => [
  `alter table request add column "answerBy" text`,
  `alter table request add column "sessionId" text`,
  `alter table request add column "missedBookingId" text`,
  `alter table request add column "grantedMonths" integer`,
  `alter table request add column "seenStatus" text not null default 'pending'`,
  `alter table request add column "remindedAt" text`,
  `update request set "answerBy" = "toDate", "seenStatus" = status`,
  // Format 4 kept the months of a renewal at the desk only in its reason.
  `update request set "grantedMonths" = case reason
    when 'Renewed at the desk for 3 months' then 3
    when 'Renewed at the desk for 6 months' then 6
    when 'Renewed at the desk for 12 months' then 12
    else months end
  where kind = 'renewal' and status = 'approved'`,
  textToWording("request", "reason"),
  textToWording("requestEvent", "reason"),

  `alter table "makeupCredit" add column "ownExpiresOn" text not null default ''`,
  `update "makeupCredit" set "ownExpiresOn" = "expiresOn"`,
  textToWording("makeupCredit", "periodLabel"),
];
