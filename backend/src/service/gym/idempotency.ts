import { insertRow } from "../../repository/rows";
import type { Scope, Tx } from "../../db/store";
import { findStoredAnswer } from "../../repository/storedAnswers";
import { Refusal } from "../../utils/refusal";

/** A write that its caller may send again. */
export interface Repeatable {
  memberId: string;
  key: string;
  /** Tells a repeat from a different call under the same key. */
  fingerprint: string;
}

export async function firstAnswer<T>(
  scope: Scope,
  call: Repeatable,
): Promise<T | undefined> {
  const stored = await findStoredAnswer(scope, call.memberId, call.key);
  if (!stored) return undefined;
  if (stored.fingerprint !== call.fingerprint)
    throw new Refusal("IDEMPOTENCY_KEY_REUSED");
  return JSON.parse(stored.answer) as T;
}

/** The answer is stored in the same write as the change, so there is never one without the other. */
export async function atMostOnce<T extends object>(
  tx: Tx,
  call: Repeatable,
  work: (tx: Tx) => Promise<T>,
  onRepeat?: (tx: Tx, first: T) => Promise<T>,
): Promise<T> {
  const first = await firstAnswer<T>(tx, call);
  if (first) return onRepeat ? onRepeat(tx, first) : first;
  const answer = await work(tx);
  await insertRow(tx, "storedAnswer", {
    memberId: call.memberId,
    key: call.key,
    fingerprint: call.fingerprint,
    answer: JSON.stringify(answer),
    at: tx.now,
  });
  return answer;
}
