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
import { insertRow } from "../../repository/rows";
import { found } from "../../utils/refusal";
import { momentAt } from "../../utils/zone";

/** Text as it was typed, a role, a date, or two dates with a slash between them. */
export interface ValueChange {
  from?: string | null;
  to?: string | null;
}

export async function recordAccountEvent(
  tx: Tx,
  memberId: string,
  action: AccountAction,
  { from = null, to = null }: ValueChange = {},
): Promise<void> {
  await insertRow(tx, "accountEvent", {
    memberId,
    action,
    fromValue: from,
    toValue: to,
    actorId: tx.actorId,
    at: tx.now,
  });
}

/** The same event for many accounts at once. */
export function recordAccountEvents(
  tx: Tx,
  memberIds: string[],
  action: AccountAction,
): Promise<void> {
  const event = { action, actorId: tx.actorId, at: tx.now };
  return insertRows(
    tx,
    "accountEvent",
    memberIds.map((memberId) => ({ memberId, ...event })),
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
