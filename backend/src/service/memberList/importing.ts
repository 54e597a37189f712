import {
  chunksOf,
  earlierDay,
  indexedBy,
  MINUTE_MS,
  plusMonths,
  type api,
  type ImportJob,
  type ImportRow,
  type ReplyOf,
} from "@gym/contract";
import pLimit from "p-limit";
import type { Scope, Store, Tx } from "../../db/store";
import type { Row } from "../../db/tables";
import { membersByEmail } from "../../repository/memberLists";
import { findRow, insertRow, newId, updateRow } from "../../repository/rows";
import { generatePassword, hashPassword } from "../../security/passwords";
import { found, Refusal } from "../../utils/refusal";
import { insertAccounts, type NewAccount } from "../accounts/accounts";
import { resetPassword } from "../accounts/credentials";
import type { ListedPerson } from "./reading";

const ANSWERED_WHEN_DONE = 100;
const MONTHS_WITHOUT_END_DATE = 12;
const STALLED_AFTER_MS = 2 * MINUTE_MS;
const NOTHING_IMPORTED = "Nothing was imported. Send the file again";

// Two of Node's four worker threads, so that members can still sign in during an import.
const hashing = pLimit(2);

type Job = Row<"importJob">;
type PlannedRow = ImportRow & { memberId?: string };

/** `reissueFor` says which existing members, of those who never used their password, get a new one. */
export async function planImport(
  scope: Scope,
  people: ListedPerson[],
  reissueFor: (importId: string | null) => boolean,
): Promise<PlannedRow[]> {
  const existing = indexedBy(
    await membersByEmail(
      scope,
      people.map(({ email }) => email),
    ),
    (member) => member.email,
  );
  return people.map((person): PlannedRow => {
    const member = existing.get(person.email);
    if (member) {
      const unused =
        member.passwordUnused && member.active && member.role === "member";
      return unused && reissueFor(member.importId)
        ? {
            ...person,
            memberId: member.id,
            action: "reissue",
            remark: "Has not used their password",
          }
        : { ...person, action: "skip", remark: "Already has an account" };
    }
    if (person.inactive)
      return { ...person, action: "skip", remark: "Marked as not active" };
    if (person.endDate || !person.sessionsLeft)
      return { ...person, action: "create", remark: null };
    const endDate = plusMonths(scope.today, MONTHS_WITHOUT_END_DATE);
    return {
      ...person,
      endDate,
      action: "create",
      remark: `No end date given, so it runs ${MONTHS_WITHOUT_END_DATE} months`,
    };
  });
}

export function openJob(tx: Tx): Promise<Job> {
  return insertRow(tx, "importJob", {
    id: newId(),
    status: "running",
    done: 0,
    total: 0,
    message: null,
    attempt: 1,
    updatedAt: tx.now,
  });
}

/** A repeated call takes the job over: nobody has seen the passwords of the attempt before. */
export async function reopenJob(tx: Tx, { id }: Job): Promise<Job> {
  const job = found(await findRow(tx, "importJob", id));
  const changes = {
    status: "running",
    done: 0,
    message: null,
    attempt: job.attempt + 1,
    updatedAt: tx.now,
  } as const;
  await updateRow(tx, "importJob", id, changes);
  return { ...job, ...changes };
}

function hasStalled(scope: Scope, job: Job): boolean {
  return (
    job.status === "running" &&
    scope.nowMs - Date.parse(job.updatedAt) > STALLED_AFTER_MS
  );
}

export async function readJob(scope: Scope, id: string): Promise<ImportJob> {
  const job = found(await findRow(scope, "importJob", id));
  return hasStalled(scope, job)
    ? {
        ...job,
        status: "failed",
        message: `The server stopped. ${NOTHING_IMPORTED}`,
      }
    : job;
}

async function report(
  tx: Tx,
  job: Job,
  progress: Partial<ImportJob>,
): Promise<void> {
  const stored = found(await findRow(tx, "importJob", job.id));
  if (stored.attempt !== job.attempt)
    throw new Refusal({
      code: "IMPORT_CONFLICT",
      message: "A repeat of this import took over",
    });
  await updateRow(tx, "importJob", job.id, { ...progress, updatedAt: tx.now });
}

type HashedRow = PlannedRow & { passwordHash: string };

function accountOf(
  { fullName, email, endDate, sessionsLeft, passwordHash }: HashedRow,
  today: string,
): NewAccount {
  const membership = endDate
    ? {
        startDate: earlierDay(today, endDate),
        endDate,
        sessionsTotal: sessionsLeft ?? 0,
      }
    : undefined;
  return { fullName, email, role: "member", membership, passwordHash };
}

/** One write, so all or nothing. It refuses if the accounts changed while the passwords were being hashed. */
async function commit(tx: Tx, job: Job, rows: HashedRow[]): Promise<void> {
  await report(tx, job, {
    status: "done",
    done: rows.length,
    total: rows.length,
  });
  const existing = indexedBy(
    await membersByEmail(
      tx,
      rows.map(({ email }) => email),
    ),
    (member) => member.email,
  );
  for (const { email, line, memberId, passwordHash } of rows) {
    const member = existing.get(email);
    if (member?.id !== memberId || member?.passwordUnused === 0) {
      throw new Refusal({
        code: "IMPORT_CONFLICT",
        message: `The account on line ${line} changed meanwhile. ${NOTHING_IMPORTED}`,
      });
    }
    if (memberId) await resetPassword(tx, memberId, passwordHash);
  }
  await insertAccounts(
    tx,
    rows.filter((row) => !row.memberId).map((row) => accountOf(row, tx.today)),
    job.id,
  );
}

async function hashAndCommit(
  store: Store,
  actorId: string,
  job: Job,
  rows: PlannedRow[],
): Promise<void> {
  try {
    const hashed: HashedRow[] = [];
    for (const chunk of chunksOf(rows, 50)) {
      await store.write(actorId, (tx) =>
        report(tx, job, { done: hashed.length, total: rows.length }),
      );
      const withHash = async (row: PlannedRow) => ({
        ...row,
        passwordHash: await hashPassword(found(row.temporaryPassword)),
      });
      hashed.push(
        ...(await Promise.all(chunk.map((row) => hashing(withHash, row)))),
      );
    }
    await store.write(actorId, (tx) => commit(tx, job, hashed));
  } catch (error) {
    const message = error instanceof Refusal ? error.message : NOTHING_IMPORTED;
    // If even this cannot be stored, the job shows as stalled.
    await store
      .write(actorId, (tx) => report(tx, job, { status: "failed", message }))
      .catch(() => {});
    throw error;
  }
}

/** The passwords exist only in the reply. A large import goes on after it, and its job says when they work. */
export async function runImport(
  store: Store,
  actorId: string,
  job: Job,
  plan: PlannedRow[],
  onError: (error: unknown) => void,
): Promise<ReplyOf<typeof api.importMembers>> {
  const rows = plan.map((row) =>
    row.action === "skip"
      ? row
      : { ...row, temporaryPassword: generatePassword() },
  );
  const issued = rows.filter(({ action }) => action !== "skip");
  const finishing = hashAndCommit(store, actorId, job, issued);
  if (issued.length > ANSWERED_WHEN_DONE) {
    finishing.catch(onError);
    return { rows, job: { ...job, total: issued.length } };
  }
  await finishing;
  return { rows, job: await readJob(await store.read(), job.id) };
}
