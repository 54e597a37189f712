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
];
