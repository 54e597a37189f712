import type { Migration } from "../steps";

export const server: Migration = () => [
  // These were crash reports' keys, whose times could be matched to a sign-in.
  `delete from "storedAnswer" where "memberId" = ''`,
  `alter table "crashReport" add column "keyHash" text`,
  `create table "backupRecord" ("lastGoodOn" text, "failedOn" text, failure text)`,
  `insert into "backupRecord" values (null, null, null)`,
  `create table "clockRecord" ("seenAt" text, "doubtedAt" text, gaps text not null)`,
  `insert into "clockRecord" select max("lastUsedAt"), null, '[]' from "signIn"`,
  `create table "writeProbe" (filler text not null)`,
];
