export const people = (serial: string): string => `
create table revision (stamp text not null);
insert into revision values ('');

create table gym (
  name text not null,
  "timeZone" text not null,
  "cancelCutoffMinutes" integer not null,
  plan3 integer not null,
  plan6 integer not null,
  plan12 integer not null,
  confirmed integer not null
);
insert into gym values ('Your Gym', 'UTC', 120, 24, 48, 96, 0);

create table member (
  id text primary key,
  "authSubject" text not null,
  email text not null unique,
  "fullName" text not null,
  "foldedName" text not null,
  role text not null,
  active integer not null,
  "reminderMinutes" integer not null,
  "calendarSync" integer not null,
  "createdAt" text not null,
  "passwordHash" text not null,
  "temporaryUntil" text,
  "passwordUnused" integer not null,
  "lastSignInAt" text,
  "erasedAt" text,
  "importId" text
);
create index member_by_name on member ("foldedName", id);

create table "accountEvent" (
  seq ${serial},
  "memberId" text not null references member (id),
  action text not null,
  "actorId" text references member (id),
  at text not null
);
create index account_event_by_member on "accountEvent" ("memberId", seq);

create table "signIn" (
  id text primary key,
  "memberId" text not null references member (id),
  "deviceName" text,
  platform text,
  "appVersion" text,
  "createdAt" text not null,
  "lastUsedAt" text not null,
  generation integer not null,
  "lastSpentHash" text,
  "endedAs" text
);
create index sign_in_by_member on "signIn" ("memberId");

create table "tokenPair" (
  "accessHash" text primary key,
  "refreshHash" text not null unique,
  "signInId" text not null references "signIn" (id) on delete cascade,
  generation integer not null,
  "accessUntil" text not null
);
create index token_pair_by_sign_in on "tokenPair" ("signInId");

create table throttle (
  id text primary key,
  failures integer not null,
  "lastFailureAt" text not null
);

create table membership (
  id text primary key,
  "memberId" text not null unique references member (id),
  "startDate" text not null,
  "endDate" text not null,
  "sessionsTotal" integer not null,
  "sessionsUsed" integer not null,
  status text not null,
  check ("sessionsUsed" between 0 and "sessionsTotal")
)`;
