import { sql } from "kysely";
import { searchTextOf } from "../../../utils/folding";
import type { Migration, Step } from "../steps";

const fillSearchText: Step = async ({ db }) => {
  const members = await db
    .selectFrom("member")
    .select(["id", "fullName", "email"])
    .where("erasedAt", "is", null)
    .execute();
  for (const member of members)
    await sql`update member set "searchText" = ${searchTextOf(member)} where id = ${member.id}`.execute(
      db,
    );
};

export const members: Migration = () => [
  `alter table member add column "searchText" text not null default ''`,
  fillSearchText,
  `drop table "importJob"`,
  // Partial, so that making a booking does not pay for them.
  `create index booking_cancelled on booking ("sessionId", "cancelledAs") where "cancelledAt" is not null`,
  `create index booking_no_show on booking ("sessionId") where status = 'no_show'`,
];
