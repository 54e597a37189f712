import { textToWording, type Migration } from "../steps";

export const planning: Migration = () => [
  `alter table "classType" add column retired integer not null default 0`,
  `alter table "fixedSlot" add column "templateId" text`,
  `alter table week add column "fromTemplate" integer not null default 0`,

  `alter table "classSession" add column sequence integer not null default 0`,
  `alter table "classSession" add column "cancelReason" text`,
  `alter table "classSession" add column "closureId" text`,
  `alter table "classSession" add column "templateId" text`,
  `alter table "classSession" add column "movedFromDate" text`,
  `alter table "classSession" add column "movedFromTime" text`,
  `update "classSession" set "cancelReason" = "changeNote", "changeNote" = null where status = 'cancelled'`,
  `update "classSession" set sequence = 1 where status <> 'scheduled'`,
  textToWording("classSession", "changeNote"),

  `create table closure (
    id text primary key,
    "fromDate" text not null,
    "toDate" text not null,
    reason text not null,
    "extendMemberships" integer not null
  )`,
  `create table substitution (
    id text primary key,
    "fromDate" text not null,
    "toDate" text not null,
    instructor text not null,
    substitute text not null
  )`,
  `create table announcement (
    id text primary key,
    text text not null,
    until text not null
  )`,
  `create table "weekWarning" ("startDate" text primary key)`,
];
