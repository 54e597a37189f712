import { indexedBy, type api, type ReplyOf } from "@gym/contract";
import { type Scope } from "../../db/store";
import { countActive } from "../../repository/members";
import {
  searchMembers,
  type MemberFilter,
} from "../../repository/memberSearch";
import { membershipsOf } from "../../repository/memberships";
import { mapPage } from "../../repository/paging";
import { memberView } from "../accounts/memberViews";

export async function listMembers(
  scope: Scope,
  filter: MemberFilter,
): Promise<ReplyOf<typeof api.members>> {
  const page = await searchMembers(scope, filter, scope.today);
  const ids = page.items.map(({ id }) => id);
  const memberships = indexedBy(
    await membershipsOf(scope, ids),
    (row) => row.memberId,
  );
  return {
    ...mapPage(page, (row) => memberView(scope, row, memberships.get(row.id))),
    activeCount: await countActive(scope, "member"),
  };
}
