import {
  type AccountAction,
  type api,
  type PageQuery,
  type ReplyOf,
} from "@gym/contract";
import { type Scope, type Tx } from "../../db/store";
import { accountEvents, findMember } from "../../repository/members";
import { mapPage } from "../../repository/paging";
import { insertRow } from "../../repository/rows";
import { found } from "../../utils/refusal";
import { momentAt } from "../../utils/zone";

export async function recordAccountEvent(
  tx: Tx,
  memberId: string,
  action: AccountAction,
): Promise<void> {
  await insertRow(tx, "accountEvent", {
    memberId,
    action,
    actorId: tx.actorId,
    at: tx.now,
  });
}

export async function listAccountHistory(
  scope: Scope,
  id: string,
  page: PageQuery,
): Promise<ReplyOf<typeof api.accountHistory>> {
  found(await findMember(scope, id));
  return mapPage(await accountEvents(scope, id, page), (row) => ({
    ...row,
    ...momentAt(row.at, scope.gym.timeZone),
  }));
}
