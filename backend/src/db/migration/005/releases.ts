import type { Migration } from "../steps";

export const releases: Migration = () => [
  `alter table "appRelease" add column "requiredFrom" text`,
  `alter table "appRelease" add column "earlierMinimum" text`,
  `alter table "appRelease" add column "remindedAt" text`,
];
