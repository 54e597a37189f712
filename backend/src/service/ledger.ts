// Every change to a balance goes through here, so that the ledger always adds up to it.
import type {
  LedgerLine,
  LedgerReason,
  Listing,
  PageQuery,
} from "@gym/contract";
import type { Scope, Tx } from "../db/store";
import type { Row } from "../db/tables";
import {
  ledgerLines,
  shiftSessions,
  type CreditRow,
} from "../repository/credits";
import { mapPage } from "../repository/paging";
import { findRow, insertRow, updateRow } from "../repository/rows";
import { found } from "../utils/refusal";
import { momentAt } from "../utils/zone";

export interface Cause {
  reason: LedgerReason;
  bookingId?: string | null;
  note?: string;
}

type Entry = Omit<Row<"ledger">, "seq">;

export function ledgerEntry(
  tx: Tx,
  memberId: string,
  { reason, bookingId = null, note }: Cause,
  { sessions = 0, credits = 0, creditId = null }: Partial<Entry>,
): Entry {
  return {
    memberId,
    reason,
    sessions,
    credits,
    bookingId,
    creditId,
    note: note ?? null,
    actorId: tx.actorId,
    at: tx.now,
  };
}

/** Changes how many sessions a membership holds, or how many of them are used. */
export async function moveSessions(
  tx: Tx,
  memberId: string,
  { total = 0, used = 0 }: { total?: number; used?: number },
  cause: Cause,
): Promise<void> {
  await shiftSessions(tx, memberId, total, used);
  await insertRow(
    tx,
    "ledger",
    ledgerEntry(tx, memberId, cause, { sessions: total - used }),
  );
}

export async function addCredit(
  tx: Tx,
  credit: CreditRow,
  cause: Cause,
): Promise<void> {
  await insertRow(tx, "makeupCredit", credit);
  await insertRow(
    tx,
    "ledger",
    ledgerEntry(tx, credit.memberId, cause, {
      credits: 1,
      creditId: credit.id,
    }),
  );
}

/** Takes an available credit out of the balance, or puts a used one back. */
export async function moveCredit(
  tx: Tx,
  credit: Pick<CreditRow, "id" | "memberId">,
  status: CreditRow["status"],
  cause: Cause,
): Promise<void> {
  await updateRow(tx, "makeupCredit", credit.id, { status });
  const credits = status === "available" ? 1 : -1;
  await insertRow(
    tx,
    "ledger",
    ledgerEntry(tx, credit.memberId, cause, { credits, creditId: credit.id }),
  );
}

export async function listLedger(
  scope: Scope,
  memberId: string,
  page: PageQuery,
): Promise<Listing<LedgerLine>> {
  found(await findRow(scope, "member", memberId));
  return mapPage(
    await ledgerLines(scope, memberId, page),
    ({ name, localDate, localTime, ...row }) => ({
      ...row,
      ...momentAt(row.at, scope.gym.timeZone),
      session:
        name && localDate && localTime ? { name, localDate, localTime } : null,
    }),
  );
}
