import {
  indexedBy,
  type api,
  type MemberQuery,
  type ReplyOf,
} from "@gym/contract";
import { type Scope } from "../../db/store";
import { countActive } from "../../repository/members";
import { countMemberships, searchMembers } from "../../repository/memberSearch";
import { membershipsOf } from "../../repository/memberships";
import { mapPage } from "../../repository/paging";
import { memberView } from "../accounts/memberViews";

export async function listMembers(
  scope: Scope,
  query: MemberQuery,
): Promise<ReplyOf<typeof api.members>> {
  const page = await searchMembers(scope, query);
  const ids = page.items.map(({ id }) => id);
  const memberships = indexedBy(
    await membershipsOf(scope, ids),
    (row) => row.memberId,
  );
  return {
    ...mapPage(page, (row) => ({
      ...memberView(scope, row, memberships.get(row.id)),
      lastClass: row.lastClass,
    })),
    total: page.total,
    activeCount: await countActive(scope, "member"),
  };
}

export function countMembers(
  scope: Scope,
): Promise<ReplyOf<typeof api.memberCounts>> {
  return countMemberships(scope);
}
