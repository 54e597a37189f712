import type { Migration } from "../steps";

export const access: Migration = () => [
  `alter table member alter column email drop not null`,
  `alter table member alter column "passwordHash" drop not null`,
  `alter table member add column phone text`,
  `alter table member add column "staffNote" text`,
  `alter table member add column "instructorName" text`,
  `alter table member add column "factorSecret" text`,
  `alter table member add column "factorStep" integer`,
  `alter table member add column "recoveryCodes" text`,
  `alter table member add column "deletionAskedAt" text`,
  `update member set email = null, "passwordHash" = null where "erasedAt" is not null`,

  `alter table "accountEvent" add column "fromValue" text`,
  `alter table "accountEvent" add column "toValue" text`,

  `alter table "signIn" add column used integer not null default 1`,
  `alter table "signIn" add column "passwordEnteredAt" text`,
  `alter table "signIn" add column "familyHash" text`,
  `create unique index sign_in_by_family on "signIn" ("familyHash")`,

  `create table "knownDevice" (
    id text primary key,
    "memberId" text not null references member (id),
    "lastSeenAt" text not null
  )`,
  `create index known_device_by_member on "knownDevice" ("memberId")`,
];
