import type { Migration } from "../steps";

export const gym: Migration = () => [
  `alter table gym add column language text not null default 'en'`,
  `alter table gym add column clock integer not null default 24`,
  `alter table gym add column "waitlistCutoffMinutes" integer`,
  `alter table gym add column "maxUpcomingBookings" integer`,
  `alter table gym add column "weeksAhead" integer`,
  `alter table gym add column "staffNeedSecondFactor" integer not null default 0`,
  `alter table member add column language text`,
];
