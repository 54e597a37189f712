export const classes = (serial: string): string => `
create table "classType" (
  id text primary key,
  name text not null,
  description text not null,
  "defaultCapacity" integer not null,
  "durationMin" integer not null
);

create table "templateClass" (
  id text primary key,
  "classTypeId" text not null references "classType" (id),
  weekday integer not null,
  time text not null,
  capacity integer not null,
  instructor text not null,
  room text not null
);

create table week (
  id text primary key,
  "startDate" text not null unique,
  status text not null,
  "publishedAt" text
);

create table "classSession" (
  id text primary key,
  "weekId" text not null references week (id) on delete cascade,
  "classTypeId" text not null references "classType" (id),
  "startsAt" text not null,
  "endsAt" text not null,
  "localDate" text not null,
  "localTime" text not null,
  "durationMin" integer not null,
  capacity integer not null,
  instructor text not null,
  room text not null,
  status text not null,
  "changeNote" text
);
create index class_by_week on "classSession" ("weekId");
create index class_by_date on "classSession" ("localDate");

create table "fixedSlot" (
  id text primary key,
  "memberId" text not null references member (id),
  "classTypeId" text not null references "classType" (id),
  weekday integer not null,
  time text not null,
  active integer not null,
  "createdAt" text not null
);
create unique index one_fixed_slot on "fixedSlot" ("memberId", "classTypeId", weekday, time) where active = 1;

create table request (
  id text primary key,
  kind text not null,
  "memberId" text not null references member (id),
  status text not null,
  "fromDate" text,
  "toDate" text,
  note text not null,
  months integer,
  reason text,
  "decidedBy" text references member (id),
  "createdAt" text not null,
  "changedAt" text not null
);
create index request_by_member on request ("memberId", "createdAt");
create index request_by_status on request (status, "changedAt", id);
create index request_by_change on request ("changedAt", id);

create table "requestEvent" (
  seq ${serial},
  "requestId" text not null references request (id),
  status text not null,
  "actorId" text references member (id),
  reason text,
  at text not null
);
create index request_event_by_request on "requestEvent" ("requestId");

create table "makeupCredit" (
  id text primary key,
  "memberId" text not null references member (id),
  "periodLabel" text not null,
  "originBookingId" text unique,
  "requestId" text unique references request (id),
  "validFrom" text not null,
  "expiresOn" text not null,
  status text not null,
  "createdAt" text not null,
  "remindedAt" text,
  check (("originBookingId" is null) <> ("requestId" is null))
);
create index credit_by_member on "makeupCredit" ("memberId", "expiresOn");
create index credit_by_status on "makeupCredit" (status, "expiresOn");

create table booking (
  id text primary key,
  "memberId" text not null references member (id),
  -- No foreign key: with only a partial index here, dropping a draft's class would scan every booking.
  "sessionId" text not null,
  status text not null,
  source text not null,
  "creditId" text references "makeupCredit" (id),
  "endsAt" text not null,
  "createdAt" text not null,
  "cancelledAt" text,
  "cancelledAs" text
);
create unique index one_place_a_class on booking ("sessionId", "memberId") where "cancelledAt" is null;
create unique index one_class_a_credit on booking ("creditId") where "creditId" is not null and "cancelledAt" is null;
create index booking_by_member on booking ("memberId", "endsAt", status);
create index booking_to_settle on booking ("endsAt") where status = 'booked';

create table "waitlistEntry" (
  id text primary key,
  "memberId" text not null references member (id),
  "sessionId" text not null references "classSession" (id),
  position integer not null,
  status text not null,
  "creditId" text references "makeupCredit" (id),
  "createdAt" text not null
);
create unique index waitlist_order on "waitlistEntry" ("sessionId", position);
create index waitlist_live on "waitlistEntry" ("sessionId", position) where status = 'waiting';
create unique index one_entry_a_class on "waitlistEntry" ("memberId", "sessionId") where status = 'waiting';

create table ledger (
  seq ${serial},
  "memberId" text not null references member (id),
  reason text not null,
  sessions integer not null,
  credits integer not null,
  "bookingId" text,
  "creditId" text,
  note text,
  "actorId" text,
  at text not null
);
create index ledger_by_member on ledger ("memberId", seq);

create table "storedAnswer" (
  "memberId" text not null,
  key text not null,
  fingerprint text not null,
  answer text not null,
  at text not null,
  primary key (key, "memberId")
)`;
