// Asking someone who is signed in for their password again.
import { MINUTE_MS, msg, PASSWORD_FRESH_MINUTES } from "@gym/contract";
import type { Scope, Store, Tx } from "../../db/store";
import type { Row } from "../../db/tables";
import { findRow, updateRow } from "../../repository/rows";
import { passwordMatches } from "../../security/passwords";
import {
  limitsForDevice,
  recordGuess,
  refuseWhileWaiting,
} from "../../security/throttling";
import { signedOut, type Caller } from "../../security/tokens";
import { Refusal } from "../../utils/refusal";
import { unerasedMember } from "./lookup";

/** Hashing is slow, so a write that follows it checks again that no reset or sign-out landed meanwhile. */
export async function standingSignIn(
  scope: Scope,
  { signInId }: Caller,
): Promise<Row<"signIn">> {
  const signIn = await findRow(scope, "signIn", signInId);
  if (!signIn) throw new Refusal("TOKEN_INVALID");
  if (signIn.endedAs) throw signedOut(signIn.endedAs);
  return signIn;
}

/** Runs a write whose refusal must still be committed: a wrong guess counts, and a reused token ends its sign-in. */
export async function writeThenRefuse<T>(
  store: Store,
  work: (tx: Tx) => Promise<T | Refusal>,
): Promise<T> {
  const result = await store.write(null, work);
  if (result instanceof Refusal) throw result;
  return result;
}

/** Refuses a wrong password, at `field`. A right one counts as recently entered on this device. */
export async function provePassword(
  store: Store,
  caller: Caller,
  password: string,
  field = "password",
): Promise<void> {
  const scope = await store.read();
  const member = await unerasedMember(scope, caller.memberId);
  const limits = limitsForDevice(member.email, caller.signInId);
  await refuseWhileWaiting(scope, limits);
  const right = await passwordMatches(member, password);
  await writeThenRefuse(store, async (tx) => {
    await recordGuess(tx, limits, right);
    if (right)
      return updateRow(tx, "signIn", caller.signInId, {
        passwordEnteredAt: tx.now,
      });
    return new Refusal({
      code: "WRONG_PASSWORD",
      fields: { [field]: msg("refusal.WRONG_PASSWORD") },
    });
  });
}

export async function refuseWithoutRecentPassword(
  scope: Scope,
  caller: Caller,
): Promise<void> {
  const { passwordEnteredAt } = await standingSignIn(scope, caller);
  const recent =
    passwordEnteredAt !== null &&
    scope.nowMs - Date.parse(passwordEnteredAt) <
      PASSWORD_FRESH_MINUTES * MINUTE_MS;
  if (!recent) throw new Refusal("PASSWORD_NEEDED");
}
