import { FIRST_PLAN_ID } from "@gym/contract";
import { textToWording, type Migration } from "../steps";

export const membership: Migration = () => [
  `create table plan (
    id text primary key,
    name text not null,
    sessions3 integer,
    sessions6 integer,
    sessions12 integer,
    "perWeek" integer
  )`,
  `insert into plan (id, name, sessions3, sessions6, sessions12)
    select '${FIRST_PLAN_ID}', 'Standard', plan3, plan6, plan12 from gym`,
  ...["plan3", "plan6", "plan12"].map(
    (column) => `alter table gym drop column ${column}`,
  ),
  // No foreign key: SQLite cannot add one together with a default.
  `alter table membership add column "planId" text not null default '${FIRST_PLAN_ID}'`,
  `alter table membership add column "warnedOfEnd" text`,
  `alter table membership add column "warnedOfLow" integer not null default 0`,

  `create table pause (
    id text primary key,
    "memberId" text not null references member (id),
    "fromDate" text not null,
    "toDate" text not null,
    extend integer not null
  )`,
  `create index pause_by_member on pause ("memberId", "toDate")`,
  `create table extension (
    "memberId" text not null references member (id),
    "causeId" text not null,
    "fromDate" text not null,
    "toDate" text not null,
    primary key ("causeId", "memberId")
  )`,
  `create index extension_by_end on extension ("toDate")`,

  `alter table membership drop column "lastLedgerSeq"`,
  `alter table ledger drop column "previousSeq"`,
  `drop index ledger_notes`,
  `create index ledger_by_member on ledger ("memberId", seq)`,
  textToWording("ledger", "note"),
];
