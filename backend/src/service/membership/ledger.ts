// Every change to a balance goes through here, so that the ledger always adds up to it.
import type {
  LedgerLine,
  LedgerReason,
  Listing,
  Membership,
  PageQuery,
} from "@gym/contract";
import { insertRows } from "../../db/bulk";
import type { Scope, Tx } from "../../db/store";
import type { Row } from "../../db/tables";
import type { CreditRow } from "../../repository/credits";
import {
  appendLine,
  insertFirstLines,
  ledgerLines,
  type NewLine,
} from "../../repository/ledger";
import { mapPage } from "../../repository/paging";
import { findRow, insertRow, newId, updateRow } from "../../repository/rows";
import { found } from "../../utils/refusal";
import { momentAt } from "../../utils/zone";

export interface Cause {
  reason: LedgerReason;
  bookingId?: string | null;
  note?: string;
}

function lineFor(
  tx: Tx,
  memberId: string,
  { reason, bookingId = null, note }: Cause,
  { sessions = 0, credits = 0, creditId = null }: Partial<NewLine>,
): NewLine {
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

type Term = Pick<
  Membership,
  "memberId" | "startDate" | "endDate" | "sessionsTotal"
>;

function membershipRow(
  term: Term,
  lastLedgerSeq: number | null,
): Row<"membership"> {
  return {
    id: newId(),
    ...term,
    sessionsUsed: 0,
    status: "active",
    placesHeld: 0,
    lastLedgerSeq,
  };
}

/** Memberships that start with sessions in them. In bulk, for imports. */
export async function openMemberships(tx: Tx, terms: Term[]): Promise<void> {
  const seqs = await insertFirstLines(
    tx,
    terms.map(({ memberId, sessionsTotal }) =>
      lineFor(tx, memberId, { reason: "opening" }, { sessions: sessionsTotal }),
    ),
  );
  await insertRows(
    tx,
    "membership",
    terms.map((term) => membershipRow(term, found(seqs.get(term.memberId)))),
  );
}

export async function openEmptyMembership(
  tx: Tx,
  memberId: string,
  endDate: string,
): Promise<void> {
  const term = { memberId, startDate: tx.today, endDate, sessionsTotal: 0 };
  await insertRow(tx, "membership", membershipRow(term, null));
}

/** Changes how many sessions a membership holds, or how many of them are used. */
export function moveSessions(
  tx: Tx,
  memberId: string,
  { total = 0, used = 0 }: { total?: number; used?: number },
  cause: Cause,
): Promise<void> {
  return appendLine(
    tx,
    lineFor(tx, memberId, cause, { sessions: total - used }),
    used,
  );
}

export async function addCredit(
  tx: Tx,
  credit: CreditRow,
  cause: Cause,
): Promise<void> {
  await insertRow(tx, "makeupCredit", credit);
  await appendLine(
    tx,
    lineFor(tx, credit.memberId, cause, { credits: 1, creditId: credit.id }),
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
  await appendLine(
    tx,
    lineFor(tx, credit.memberId, cause, { credits, creditId: credit.id }),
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
