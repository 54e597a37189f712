// Every change to a balance goes through here, so that the ledger always adds up to it.
import {
  FIRST_PLAN_ID,
  type LedgerReason,
  type Membership,
  type Wording,
} from "@gym/contract";
import { insertRows } from "../../db/bulk";
import { storeWording } from "../../db/columns";
import type { Tx } from "../../db/store";
import type { CreditRow } from "../../repository/credits";
import { addToSessions, type NewLine } from "../../repository/ledger";
import { insertRow, newId, updateRow } from "../../repository/rows";
import { found } from "../../utils/refusal";
import { chosenPlan } from "./plans";
import { warnIfLow } from "./warnings";

export interface Cause {
  reason: LedgerReason;
  bookingId?: string | null;
  note?: Wording;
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
    note: note ? storeWording(note) : null,
    actorId: tx.actorId,
    at: tx.now,
  };
}

export interface NewMembership extends Pick<
  Membership,
  "memberId" | "startDate" | "endDate"
> {
  sessionsTotal?: number;
  /** The default plan, if left out. */
  planId?: string;
  suspended?: boolean;
}

/** In bulk, for imports. */
export async function openMemberships(
  tx: Tx,
  terms: NewMembership[],
): Promise<void> {
  for (const planId of new Set(terms.map((term) => term.planId)))
    await chosenPlan(tx, planId);
  const rows = terms.map((term) => ({
    id: newId(),
    memberId: term.memberId,
    startDate: term.startDate,
    endDate: term.endDate,
    sessionsTotal: term.sessionsTotal ?? 0,
    sessionsUsed: 0,
    status: term.suspended ? ("suspended" as const) : ("active" as const),
    planId: term.planId ?? FIRST_PLAN_ID,
  }));
  await insertRows(tx, "membership", rows);
  await insertRows(
    tx,
    "ledger",
    rows
      .filter(({ sessionsTotal }) => sessionsTotal > 0)
      .map(({ memberId, sessionsTotal: sessions }) =>
        lineFor(tx, memberId, { reason: "opening" }, { sessions }),
      ),
  );
}

/** Changes how many sessions a membership holds, or how many of them are used. */
export async function moveSessions(
  tx: Tx,
  memberId: string,
  { total = 0, used = 0 }: { total?: number; used?: number },
  cause: Cause,
): Promise<void> {
  const sessions = total - used;
  await insertRow(tx, "ledger", lineFor(tx, memberId, cause, { sessions }));
  const change = { memberId, total, used };
  await warnIfLow(tx, found(await addToSessions(tx, change)), change);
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
  await insertRow(
    tx,
    "ledger",
    lineFor(tx, credit.memberId, cause, { credits, creditId: credit.id }),
  );
}
