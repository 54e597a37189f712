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
  `alter table member add column "shortPassword" integer not null default 0`,
  `create index member_asking_for_deletion on member ("deletionAskedAt") where "deletionAskedAt" is not null`,
  // Version 1.0.0 marked the password of a member who was made staff as temporary, though it was their own.
  `update member set "temporaryUntil" = null, "shortPassword" = 1
   where "temporaryUntil" is not null and 'password_chosen' = (
     select action from "accountEvent"
     where "memberId" = member.id and action in ('password_chosen', 'reset')
     order by seq desc limit 1
   )`,
  `update member set "shortPassword" = 1 where role = 'member'`,
  `update member set email = null, "passwordHash" = null where "erasedAt" is not null`,

  `alter table "accountEvent" add column "fromValue" text`,
  `alter table "accountEvent" add column "toValue" text`,

  `alter table "signIn" add column "deviceId" text`,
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
