export const tallies = (): string => `
alter table ledger add column "previousSeq" bigint;
update ledger set "previousSeq" = (
  select max(seq) from ledger as earlier where earlier."memberId" = ledger."memberId" and earlier.seq < ledger.seq
);

alter table membership add column "lastLedgerSeq" bigint;
alter table membership add column "placesHeld" integer not null default 0;
update membership set
  "lastLedgerSeq" = (select max(seq) from ledger where ledger."memberId" = membership."memberId"),
  "placesHeld" = (
    select count(*) from booking where booking."memberId" = membership."memberId" and booking.status in ('booked', 'attended')
  );

drop index ledger_by_member;
create index ledger_notes on ledger ("memberId") where note is not null;
drop index booking_to_settle;
create index booking_lost_with_class on booking ("sessionId") where "cancelledAs" = 'class'`;
