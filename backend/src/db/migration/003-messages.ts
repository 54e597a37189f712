export const messages = (serial: string): string => `
create table notice (
  seq ${serial},
  id text not null unique,
  "memberId" text not null references member (id),
  type text not null,
  title text not null,
  body text not null,
  "sessionId" text,
  "requestId" text,
  "creditId" text,
  at text not null
);
create index notice_by_member on notice ("memberId", seq);

create table signal (
  seq ${serial},
  audience text not null,
  topic text not null,
  at text not null
);

create table "deviceToken" (
  id text primary key,
  "memberId" text not null references member (id),
  "signInId" text not null unique references "signIn" (id) on delete cascade,
  token text not null unique,
  platform text not null,
  "updatedAt" text not null
);
create index device_token_by_member on "deviceToken" ("memberId");

create table "pushJob" (
  id text primary key,
  "noticeId" text not null references notice (id) on delete cascade,
  "deviceTokenId" text not null references "deviceToken" (id) on delete cascade,
  attempts integer not null,
  "dueAt" text not null
);

create table "appRelease" (
  seq ${serial},
  platform text not null,
  minimum text not null,
  latest text not null,
  "storeUrl" text,
  notes text not null,
  "actorId" text references member (id),
  at text not null
);

create table "importJob" (
  id text primary key,
  status text not null,
  done integer not null,
  total integer not null,
  message text,
  attempt integer not null,
  "updatedAt" text not null
);

create table "crashReport" (
  seq ${serial},
  message text not null,
  stack text not null,
  platform text,
  "appVersion" text,
  day text not null
)`;
