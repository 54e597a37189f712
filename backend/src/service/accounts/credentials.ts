// Passwords being issued by the gym and chosen by their owners.
import {
  DAY_MS,
  msg,
  TEMPORARY_PASSWORD_DAYS,
  type api,
  type BodyOf,
  type Member,
} from "@gym/contract";
import type { Scope, Store, Tx } from "../../db/store";
import type { MemberRow } from "../../repository/members";
import { findRow, updateRow } from "../../repository/rows";
import { hashPassword, passwordMatches } from "../../security/passwords";
import { refuseWeakPassword } from "../../security/strength";
import {
  forgiveGuesses,
  guessFromDevice,
  recordGuess,
  refuseWhileWaiting,
} from "../../security/throttling";
import { signedOut, type Caller } from "../../security/tokens";
import { isoOf } from "../../utils/clock";
import { found, invalidField, Refusal } from "../../utils/refusal";
import { recordAccountEvent } from "./history";
import { unerasedMember } from "./lookup";
import { readMember, readOwnAccount } from "./memberViews";
import { endSignIns } from "./signIns";

export const temporaryDeadline = (scope: Scope): string =>
  isoOf(scope.nowMs + TEMPORARY_PASSWORD_DAYS * DAY_MS);

export function temporaryPasswordColumns(
  scope: Scope,
  passwordHash: string,
): Pick<MemberRow, "passwordHash" | "temporaryUntil" | "passwordUnused"> {
  return {
    passwordHash,
    temporaryUntil: temporaryDeadline(scope),
    passwordUnused: 1,
  };
}

export const NO_PASSWORD = {
  passwordHash: null,
  temporaryUntil: null,
  passwordUnused: 0,
} as const;

export async function resetPassword(
  tx: Tx,
  id: string,
  passwordHash: string,
): Promise<Member> {
  const { email } = await unerasedMember(tx, id);
  await updateRow(tx, "member", id, temporaryPasswordColumns(tx, passwordHash));
  await endSignIns(tx, id, "reset");
  if (email) await forgiveGuesses(tx, email);
  await recordAccountEvent(tx, id, "reset");
  return readMember(tx, id);
}

/** For a repeated call, whose first password is stored nowhere. False where that password has been used. */
export async function replaceUnusedPassword(
  tx: Tx,
  id: string,
  passwordHash: string,
): Promise<boolean> {
  const member = await unerasedMember(tx, id);
  if (member.passwordUnused)
    await updateRow(
      tx,
      "member",
      id,
      temporaryPasswordColumns(tx, passwordHash),
    );
  return member.passwordUnused === 1;
}

async function proveCurrentPassword(
  store: Store,
  caller: Caller,
  member: MemberRow,
  password: string | undefined,
): Promise<void> {
  if (password === undefined) {
    if (member.temporaryUntil) return;
    throw invalidField("currentPassword", "Enter your current password");
  }
  const guess = guessFromDevice(member.email ?? "", caller.signInId);
  await refuseWhileWaiting(await store.read(), guess);
  const right = await passwordMatches(member, password);
  await store.write(null, (tx) => recordGuess(tx, guess, right));
  if (!right)
    throw new Refusal({
      code: "WRONG_PASSWORD",
      fields: { currentPassword: msg("refusal.WRONG_PASSWORD") },
    });
}

/** Does the slow checks and the hashing, and returns the write that makes the change. */
export async function preparePasswordChange(
  store: Store,
  caller: Caller,
  { currentPassword, newPassword }: BodyOf<typeof api.changePassword>,
): Promise<(tx: Tx) => Promise<Member>> {
  const scope = await store.read();
  const member = await unerasedMember(scope, caller.memberId);
  await proveCurrentPassword(store, caller, member, currentPassword);
  await refuseWeakPassword("newPassword", newPassword, member, scope.gym.name);
  if (member.temporaryUntil && (await passwordMatches(member, newPassword))) {
    throw invalidField(
      "newPassword",
      "That is the temporary password. Choose one of your own",
    );
  }
  const passwordHash = await hashPassword(newPassword);

  return async (tx) => {
    // A reset that landed during the hashing must win.
    const { endedAs } = found(await findRow(tx, "signIn", caller.signInId));
    if (endedAs) throw signedOut(endedAs);
    await updateRow(tx, "member", member.id, {
      passwordHash,
      temporaryUntil: null,
      passwordUnused: 0,
    });
    await endSignIns(tx, member.id, "password_changed", caller.signInId);
    await recordAccountEvent(tx, member.id, "password_chosen");
    return readOwnAccount(tx, member.id);
  };
}
