import type { Migration } from "../steps";

export const booking: Migration = () => [
  `alter table booking add column "paidWith" text not null default 'session'`,
  `update booking set "paidWith" = 'credit' where "creditId" is not null`,
  `alter table booking add column "freeCancel" integer not null default 0`,
  `alter table "waitlistEntry" add column "offeredAt" text`,
];
