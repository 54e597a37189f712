import { textToWording, type Migration } from "../steps";

// SQLite cannot make a column optional, so the table of waiting pushes is built again.
const TABLES = `
alter table notice add column detail text;
alter table notice add column seen integer not null default 1;
alter table "deviceToken" add column p256dh text;
alter table "deviceToken" add column auth text;
alter table "deviceToken" add column site text;
alter table "deviceToken" add column "pausedUntil" text;

create table "oldPushJob" as select * from "pushJob";
drop table "pushJob";
create table "pushJob" (
  id text primary key,
  "noticeId" text references notice (id) on delete cascade,
  "deviceTokenId" text not null references "deviceToken" (id) on delete cascade,
  type text not null,
  title text not null,
  body text not null,
  "sessionId" text,
  "requestId" text,
  "creditId" text,
  attempts integer not null,
  "dueAt" text not null,
  "expiresAt" text
);
create index push_job_by_due on "pushJob" ("dueAt");
create index push_job_by_notice on "pushJob" ("noticeId");
create index push_job_by_device on "pushJob" ("deviceTokenId");
insert into "pushJob" (id, "noticeId", "deviceTokenId", type, title, body, "sessionId", "requestId", "creditId", attempts, "dueAt")
  select job.id, "noticeId", "deviceTokenId", type, title, body, "sessionId", "requestId", "creditId", attempts, "dueAt"
  from "oldPushJob" job join notice on notice.id = job."noticeId";
drop table "oldPushJob";

create table "pushReceipt" (
  "noticeId" text not null references notice (id) on delete cascade,
  "deviceTokenId" text not null references "deviceToken" (id) on delete cascade,
  primary key ("noticeId", "deviceTokenId")
);
create index push_receipt_by_device on "pushReceipt" ("deviceTokenId");

create table "pushKey" (
  "publicKey" text primary key,
  "privateKey" text not null
);

create table "sentReminder" (
  "memberId" text not null references member (id),
  "sessionId" text not null,
  "startsAt" text not null,
  primary key ("startsAt", "sessionId", "memberId")
)`;

export const notices: Migration = () => [
  textToWording("notice", "title"),
  textToWording("notice", "body"),
  TABLES,
];
