// Passwords being issued by the gym and chosen by their owners.
import {
  DAY_MS,
  msg,
  passwordLengthProblem,
  TEMPORARY_PASSWORD_DAYS,
  type api,
  type BodyOf,
  type Member,
} from "@gym/contract";
import { flagOf } from "../../db/columns";
import type { Scope, Store, Tx } from "../../db/store";
import type { MemberRow } from "../../repository/members";
import { updateRow } from "../../repository/rows";
import { NO_SECOND_FACTOR } from "../../security/oneTimeCodes";
import { hashPassword, passwordMatches } from "../../security/passwords";
import { refuseWeakPassword } from "../../security/strength";
import { forgiveGuesses } from "../../security/throttling";
import type { Caller } from "../../security/tokens";
import { isoOf } from "../../utils/clock";
import { invalidField, Refusal } from "../../utils/refusal";
import { recordAccountEvent } from "./history";
import { unerasedMember } from "./lookup";
import { readMember, readOwnAccount } from "./memberViews";
import { provePassword, standingSignIn } from "./proof";
import { endSignIns } from "./signIns";

/** Everything that an account signs in with, apart from its address. */
export const NO_CREDENTIALS = {
  passwordHash: null,
  temporaryUntil: null,
  passwordUnused: 0,
  shortPassword: 0,
  ...NO_SECOND_FACTOR,
} as const;

type CredentialColumns = Pick<MemberRow, keyof typeof NO_CREDENTIALS>;

export function temporaryPasswordColumns(
  scope: Scope,
  passwordHash: string,
): CredentialColumns {
  return {
    ...NO_CREDENTIALS,
    passwordHash,
    temporaryUntil: isoOf(scope.nowMs + TEMPORARY_PASSWORD_DAYS * DAY_MS),
    passwordUnused: 1,
  };
}

/** A hash does not tell its password's length, which matters if a member later joins the staff. */
export function shortPasswordColumn(
  password: string,
): Pick<MemberRow, "shortPassword"> {
  return { shortPassword: flagOf(!!passwordLengthProblem(password, "staff")) };
}

/** Also clears the second factor, and gives a first password to someone who had none. */
export async function resetPassword(
  tx: Tx,
  id: string,
  passwordHash: string,
): Promise<Member> {
  const member = await unerasedMember(tx, id);
  if (!member.email) throw new Refusal("NO_EMAIL");
  await updateRow(tx, "member", id, temporaryPasswordColumns(tx, passwordHash));
  await endSignIns(tx, id, "reset");
  await forgiveGuesses(tx, member.email);
  await recordAccountEvent(
    tx,
    id,
    member.passwordHash ? "reset" : "access_given",
  );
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

/** Does the slow checks and the hashing, and returns the write that makes the change. */
export async function preparePasswordChange(
  store: Store,
  caller: Caller,
  { currentPassword, newPassword }: BodyOf<typeof api.changePassword>,
): Promise<(tx: Tx) => Promise<Member>> {
  const scope = await store.read();
  const member = await unerasedMember(scope, caller.memberId);
  if (currentPassword !== undefined)
    await provePassword(store, caller, currentPassword, "currentPassword");
  else if (!member.temporaryUntil)
    throw invalidField("currentPassword", msg("password.enterCurrent"));
  await refuseWeakPassword("newPassword", newPassword, member, scope.gym.name);
  if (await passwordMatches(member, newPassword))
    throw invalidField(
      "newPassword",
      msg(
        member.temporaryUntil ? "password.isTemporary" : "password.isCurrent",
      ),
    );
  const passwordHash = await hashPassword(newPassword);

  return async (tx) => {
    await standingSignIn(tx, caller);
    await updateRow(tx, "member", member.id, {
      passwordHash,
      temporaryUntil: null,
      passwordUnused: 0,
      ...shortPasswordColumn(newPassword),
    });
    await updateRow(tx, "signIn", caller.signInId, {
      passwordEnteredAt: tx.now,
    });
    await endSignIns(tx, member.id, "password_changed", caller.signInId);
    await recordAccountEvent(tx, member.id, "password_chosen");
    return readOwnAccount(tx, member.id);
  };
}
