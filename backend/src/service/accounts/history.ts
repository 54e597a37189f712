import {
  type AccountAction,
  type api,
  type PageQuery,
  type ReplyOf,
} from "@gym/contract";
import { insertRows } from "../../db/bulk";
import { type Scope, type Tx } from "../../db/store";
import { accountEvents, findMember } from "../../repository/members";
import { mapPage } from "../../repository/paging";
import { found } from "../../utils/refusal";
import { momentAt } from "../../utils/zone";

/** Text as it was typed, a role, a date, or two dates with a slash between them. */
export interface ValueChange {
  from?: string | null;
  to?: string | null;
}

export function recordAccountEvent(
  tx: Tx,
  memberId: string,
  action: AccountAction,
  change?: ValueChange,
): Promise<void> {
  return recordAccountEvents(tx, action, [{ memberId, ...change }]);
}

/** The same event for many accounts at once. */
export function recordAccountEvents(
  tx: Tx,
  action: AccountAction,
  changes: ({ memberId: string } & ValueChange)[],
): Promise<void> {
  return insertRows(
    tx,
    "accountEvent",
    changes.map(({ memberId, from = null, to = null }) => ({
      memberId,
      action,
      fromValue: from,
      toValue: to,
      actorId: tx.actorId,
      at: tx.now,
    })),
  );
}

export async function listAccountHistory(
  scope: Scope,
  id: string,
  page: PageQuery,
): Promise<ReplyOf<typeof api.accountHistory>> {
  found(await findMember(scope, id));
  return mapPage(await accountEvents(scope, id, page), (row) => ({
    ...row,
    from: row.fromValue,
    to: row.toValue,
    ...momentAt(row.at, scope.gym.timeZone),
  }));
}
