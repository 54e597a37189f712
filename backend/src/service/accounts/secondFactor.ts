// Turning the second factor on and off, and checking its codes.
import { mustHaveSecondFactor, msg, type Member } from "@gym/contract";
import type { Store, Tx } from "../../db/store";
import type { MemberRow } from "../../repository/members";
import { updateRow } from "../../repository/rows";
import {
  authenticatorUri,
  hasSecondFactor,
  newFactorSecret,
  newRecoveryCodes,
  NO_SECOND_FACTOR,
  spendCode,
} from "../../security/oneTimeCodes";
import {
  limitsForCode,
  recordGuess,
  type Limit,
} from "../../security/throttling";
import type { Caller } from "../../security/tokens";
import { found, invalidField, Refusal } from "../../utils/refusal";
import { recordAccountEvent } from "./history";
import { unerasedMember } from "./lookup";
import { readOwnAccount } from "./memberViews";
import {
  refuseWithoutRecentPassword,
  standingSignIn,
  writeThenRefuse,
} from "./proof";

/** Spends a right code, and counts a wrong one. */
export async function acceptCode(
  tx: Tx,
  member: MemberRow,
  code: string,
  limits: Limit[],
): Promise<boolean> {
  const spent = spendCode(member, code, tx.nowMs);
  // A recovery code cannot be guessed, so it works even while someone else's wrong codes have caused a wait.
  const byRecoveryCode = spent?.recoveryCodes !== undefined;
  if (!byRecoveryCode) await recordGuess(tx, limits, spent !== undefined);
  if (!spent) return false;
  await updateRow(tx, "member", member.id, spent);
  if (byRecoveryCode)
    await recordAccountEvent(
      { ...tx, actorId: member.id },
      member.id,
      "recovery_code_used",
    );
  return true;
}

async function accountOf(
  tx: Tx,
  caller: Caller,
  factor: "on" | "off",
): Promise<MemberRow> {
  await standingSignIn(tx, caller);
  const member = await unerasedMember(tx, caller.memberId);
  if (hasSecondFactor(member) === (factor === "on")) return member;
  throw new Refusal(factor === "on" ? "SECOND_FACTOR_OFF" : "SECOND_FACTOR_ON");
}

/** The key counts for nothing until a code shows that an authenticator has it. */
export async function beginSecondFactor(
  tx: Tx,
  caller: Caller,
): Promise<string> {
  const { id } = await accountOf(tx, caller, "off");
  await updateRow(tx, "member", id, {
    factorSecret: newFactorSecret(),
    factorStep: null,
  });
  return pendingFactorUri(tx, caller);
}

export async function pendingFactorUri(
  tx: Tx,
  caller: Caller,
): Promise<string> {
  const { factorSecret, email } = await accountOf(tx, caller, "off");
  return authenticatorUri(
    found(factorSecret ?? undefined),
    tx.gym.name,
    email ?? "",
  );
}

/** Refuses unless the code comes from the key that was just handed out. */
export async function proveNewFactor(
  store: Store,
  caller: Caller,
  code: string,
): Promise<void> {
  await writeThenRefuse(store, async (tx) => {
    const member = await accountOf(tx, caller, "off");
    if (!member.factorSecret) return new Refusal("SECOND_FACTOR_OFF");
    const limits = limitsForCode(member.email, caller.signInId);
    if (await acceptCode(tx, member, code, limits)) return undefined;
    return invalidField("code", msg("factor.wrongCode"));
  });
}

async function storeRecoveryCodes(tx: Tx, id: string): Promise<string[]> {
  const { codes, stored } = newRecoveryCodes();
  await updateRow(tx, "member", id, { recoveryCodes: stored });
  return codes;
}

export async function turnOnSecondFactor(
  tx: Tx,
  caller: Caller,
): Promise<string[]> {
  const { id, factorStep } = await accountOf(tx, caller, "off");
  // Another device began again after the code was checked, so the stored key is one that nobody has proved.
  if (factorStep === null) throw invalidField("code", msg("factor.wrongCode"));
  await recordAccountEvent(tx, id, "second_factor_on");
  return storeRecoveryCodes(tx, id);
}

/** For a repeated call, whose first codes nobody saw. An old call cannot be repeated for more. */
export async function reissueRecoveryCodes(
  tx: Tx,
  caller: Caller,
): Promise<string[]> {
  await refuseWithoutRecentPassword(tx, caller);
  return storeRecoveryCodes(tx, (await accountOf(tx, caller, "on")).id);
}

export async function replaceRecoveryCodes(
  tx: Tx,
  caller: Caller,
): Promise<string[]> {
  await recordAccountEvent(tx, caller.memberId, "recovery_codes_renewed");
  return reissueRecoveryCodes(tx, caller);
}

export async function turnOffSecondFactor(
  tx: Tx,
  caller: Caller,
): Promise<Member> {
  const { id, role } = await accountOf(tx, caller, "on");
  if (mustHaveSecondFactor(role, tx.gym.staffNeedSecondFactor === 1))
    throw new Refusal("SECOND_FACTOR_MANDATORY");
  await updateRow(tx, "member", id, NO_SECOND_FACTOR);
  await recordAccountEvent(tx, id, "second_factor_off");
  return readOwnAccount(tx, id);
}
