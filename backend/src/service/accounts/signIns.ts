// A sign-in is one device's tokens. This file keeps it going, lists it and ends it.
import {
  can,
  msg,
  type api,
  type AppPlatform,
  type BodyOf,
  type Role,
  type SignedInDevice,
  type TokenPair,
} from "@gym/contract";
import type { Scope, Store, Tx } from "../../db/store";
import type { SignInEnd } from "../../db/tables";
import { readClockRecord } from "../../repository/hosting";
import { saveKnownDevice } from "../../repository/knownDevices";
import type { MemberRow } from "../../repository/members";
import { updateRow } from "../../repository/rows";
import {
  findByRefreshToken,
  markEverySignInEnded,
  markSignInsEnded,
  openSignIns,
  shortenAccess,
  trimTokenPairs,
  type OpenSignIn,
} from "../../repository/signIns";
import { hasSecondFactor } from "../../security/oneTimeCodes";
import {
  countTry,
  limitsOnRefreshes,
  refuseWhileWaiting,
} from "../../security/throttling";
import {
  accessDeadline,
  digest,
  hashesOf,
  hasLapsed,
  issueTokens,
  signedOut,
  stillSignedIn,
  type Caller,
} from "../../security/tokens";
import { found, Refusal } from "../../utils/refusal";
import { momentAt } from "../../utils/zone";
import { unerasedMember } from "./lookup";
import { standingSignIn, writeThenRefuse } from "./proof";

const KNOWN_DEVICES_KEPT = 30;
/** Each replay of a refresh whose reply was lost makes another pair. The newest of them stay valid. */
const PAIRS_KEPT_A_GENERATION = 20;

/** What an app says of itself in its headers. */
export interface Client {
  platform: AppPlatform | null;
  appVersion: string | null;
}

/** True while the temporary password alone is enough to sign in. */
export const isOnSlip = (member: MemberRow): boolean =>
  member.temporaryUntil !== null && !hasSecondFactor(member);

/** The account is part of the hash, so the table does not show which accounts share a device. */
export const deviceIdOf = (memberId: string, deviceKey: string): string =>
  digest(`${memberId} ${deviceKey}`);

export function rememberDevice(
  tx: Tx,
  memberId: string,
  id: string,
): Promise<void> {
  return saveKnownDevice(
    tx,
    { id, memberId, lastSeenAt: tx.now },
    KNOWN_DEVICES_KEPT,
  );
}

/** Those that have neither been ended nor lapsed: one account's, or everyone's. */
export async function standingSignIns(
  scope: Scope,
  memberId?: string,
): Promise<OpenSignIn[]> {
  const open = await openSignIns(scope, memberId);
  return open.filter((row) => !hasLapsed(row, scope.nowMs));
}

export async function endSignIns(
  tx: Tx,
  memberId: string,
  why: SignInEnd,
  spare?: string,
): Promise<void> {
  const ids = (await openSignIns(tx, memberId))
    .map(({ id }) => id)
    .filter((id) => id !== spare);
  await markSignInsEnded(tx, ids, why);
}

export function endEverySignIn(
  tx: Tx,
  why: SignInEnd,
  spare?: string,
): Promise<void> {
  return markEverySignInEnded(tx, why, spare);
}

/**
 * The first call with a sign-in's tokens shows that they reached a device. On a slip, that device becomes the
 * only one, so that of two who signed in at the same moment, one keeps the account.
 */
async function markUsed(
  tx: Tx,
  { memberId, signInId }: Pick<Caller, "memberId" | "signInId">,
): Promise<void> {
  await updateRow(tx, "signIn", signInId, { used: 1 });
  if (isOnSlip(await unerasedMember(tx, memberId)))
    await endSignIns(tx, memberId, "slip_used", signInId);
}

/**
 * An app that is told it is signed out drops its tokens, which correcting the clock could not undo. Staff are
 * told all the same, so that they can sign in again and see the warning about the clock.
 */
async function lapsedRefusal(scope: Scope, role: Role): Promise<Refusal> {
  const { doubtedAt } = await readClockRecord(scope);
  return doubtedAt && !can(role, "manageSettings")
    ? new Refusal({ code: "UNAVAILABLE", message: msg("access.clockInDoubt") })
    : signedOut("lapsed");
}

async function rotateTokens(
  tx: Tx,
  { refreshToken, deviceKey }: BodyOf<typeof api.refresh>,
): Promise<TokenPair | Refusal> {
  const hashes = hashesOf(refreshToken);
  const holder = stillSignedIn(await findByRefreshToken(tx, hashes));
  const { memberId, signInId } = holder;
  if (hasLapsed(holder, tx.nowMs)) return lapsedRefusal(tx, holder.role);
  // The token spent last, while its successor is unspent, means that the reply was lost.
  const replyWasLost = hashes.refreshHash === holder.lastSpentHash;
  if (!replyWasLost && holder.tokenGeneration !== holder.generation) {
    await markSignInsEnded(tx, [signInId], "token_reused");
    return signedOut("token_reused");
  }

  await countTry(tx, limitsOnRefreshes(memberId));
  if (!holder.used) await markUsed(tx, holder);
  // This is how a device that signed in under version 1.0.0 becomes known.
  const deviceId =
    holder.deviceId ?? (deviceKey && deviceIdOf(memberId, deviceKey));
  if (deviceId) await rememberDevice(tx, memberId, deviceId);
  const generation = holder.generation + (replyWasLost ? 0 : 1);
  await updateRow(tx, "signIn", signInId, {
    generation,
    deviceId,
    lastSpentHash: hashes.refreshHash,
    familyHash: hashes.familyHash,
    // Never backwards: under a clock that is behind, the sign-in would look abandoned once that is corrected.
    lastUsedAt: tx.now > holder.lastUsedAt ? tx.now : undefined,
  });
  await trimTokenPairs(tx, signInId, generation, PAIRS_KEPT_A_GENERATION - 1);
  return issueTokens(tx, signInId, generation, refreshToken);
}

export async function refresh(
  store: Store,
  body: BodyOf<typeof api.refresh>,
): Promise<TokenPair> {
  // Read first, so that a loop of bad or replayed tokens is refused without waiting in line with real writes.
  const scope = await store.read();
  const { memberId } = stillSignedIn(
    await findByRefreshToken(scope, hashesOf(body.refreshToken)),
  );
  await refuseWhileWaiting(scope, limitsOnRefreshes(memberId));
  return writeThenRefuse(store, (tx) => rotateTokens(tx, body));
}

export async function signOut(
  store: Store,
  refreshToken: string,
): Promise<void> {
  const scope = await store.read();
  const holder = await findByRefreshToken(scope, hashesOf(refreshToken));
  if (holder && !holder.endedAs)
    await store.write(null, (tx) =>
      markSignInsEnded(tx, [holder.signInId], "signed_out"),
    );
}

export async function listDevices(
  scope: Scope,
  memberId: string,
  currentSignInId?: string,
): Promise<SignedInDevice[]> {
  return (await standingSignIns(scope, memberId)).map(
    ({ id, deviceName, platform, createdAt, lastUsedAt }) => ({
      id,
      name: deviceName,
      platform,
      current: id === currentSignInId,
      since: momentAt(createdAt, scope.gym.timeZone),
      lastUsed: momentAt(lastUsedAt, scope.gym.timeZone),
    }),
  );
}

export async function signOutDevice(
  tx: Tx,
  caller: Caller,
  signInId: string,
): Promise<void> {
  found(
    (await openSignIns(tx, caller.memberId)).find(({ id }) => id === signInId),
  );
  await markSignInsEnded(
    tx,
    [signInId],
    signInId === caller.signInId ? "signed_out" : "other_device",
  );
}

/** Records a sign-in's first use, and its app's version when that changes. */
export async function noteClient(
  store: Store,
  caller: Caller,
  { platform, appVersion }: Client,
): Promise<void> {
  if (!caller.used)
    await store.write(null, async (tx) => {
      if (!(await standingSignIn(tx, caller)).used) await markUsed(tx, caller);
    });
  if (!appVersion || !platform) return;
  if (appVersion === caller.appVersion && caller.platform !== null) return;
  await store.write(null, (tx) =>
    updateRow(tx, "signIn", caller.signInId, {
      appVersion,
      // The platform decides how long a sign-in lasts, so a browser cannot later call itself a phone.
      platform: caller.platform ?? platform,
    }),
  );
}

/** Timed work. An access token, or a recently entered password, from while the clock was ahead would otherwise count until that time comes. */
export function shortenOverlongAccess(tx: Tx): Promise<void> {
  return shortenAccess(tx, tx.now, accessDeadline(tx));
}
