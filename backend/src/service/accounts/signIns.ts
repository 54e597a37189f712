import {
  type api,
  type AppPlatform,
  type BodyOf,
  type ReplyOf,
  type SignedInDevice,
  type TokenPair,
} from "@gym/contract";
import type { Scope, Store, Tx } from "../../db/store";
import type { SignInEnd } from "../../db/tables";
import { findMemberByEmail } from "../../repository/members";
import { insertRow, newId, updateRow } from "../../repository/rows";
import {
  findByRefreshHash,
  markSignInsEnded,
  openSignIns,
} from "../../repository/signIns";
import { passwordMatches } from "../../security/passwords";
import {
  guessFromNetwork,
  recordGuess,
  refuseWhileWaiting,
} from "../../security/throttling";
import {
  digest,
  hasLapsed,
  issueTokens,
  signedOut,
  stillSignedIn,
  temporaryHasExpired,
  type Caller,
} from "../../security/tokens";
import { found, Refusal } from "../../utils/refusal";
import { momentAt } from "../../utils/zone";
import { readOwnAccount } from "./memberViews";

/** What an app says of itself in its headers. */
export interface Client {
  platform: AppPlatform | null;
  appVersion: string | null;
}

/** Runs a write whose refusal must still be committed: a wrong guess counts, and a reused token ends its sign-in. */
async function writeThenRefuse<T>(
  store: Store,
  work: (tx: Tx) => Promise<T | Refusal>,
): Promise<T> {
  const result = await store.write(null, work);
  if (result instanceof Refusal) throw result;
  return result;
}

export async function signIn(
  store: Store,
  { email, password, deviceName }: BodyOf<typeof api.signIn>,
  client: Client,
  address: string,
): Promise<ReplyOf<typeof api.signIn>> {
  const guess = guessFromNetwork(email, address);
  const scope = await store.read();
  await refuseWhileWaiting(scope, guess);
  const checked = await findMemberByEmail(scope, email);
  const matches = await passwordMatches(checked, password);

  return writeThenRefuse(store, async (tx) => {
    // Read again: a reset may have landed while the password was being checked.
    const member = await findMemberByEmail(tx, email);
    const right =
      matches &&
      member !== undefined &&
      member.passwordHash === checked?.passwordHash;
    await recordGuess(tx, guess, right);
    if (!right) return new Refusal("BAD_CREDENTIALS");
    if (!member.active) return new Refusal("ACCOUNT_INACTIVE");
    if (temporaryHasExpired(member, tx.now))
      return new Refusal("TEMPORARY_PASSWORD_EXPIRED");

    const { id } = await insertRow(tx, "signIn", {
      id: newId(),
      memberId: member.id,
      deviceName: deviceName || null,
      ...client,
      createdAt: tx.now,
      lastUsedAt: tx.now,
      generation: 0,
      lastSpentHash: null,
      endedAs: null,
    });
    await updateRow(tx, "member", member.id, {
      lastSignInAt: tx.now,
      passwordUnused: 0,
    });
    return {
      ...(await issueTokens(tx, id, 0)),
      member: await readOwnAccount(tx, member.id),
    };
  });
}

async function end(
  tx: Tx,
  memberId: string,
  signInIds: string[],
  why: SignInEnd,
): Promise<void> {
  await markSignInsEnded(tx, signInIds, why);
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
  await end(tx, memberId, ids, why);
}

export function refresh(
  store: Store,
  refreshToken: string,
): Promise<TokenPair> {
  const hash = digest(refreshToken);
  return writeThenRefuse(store, async (tx) => {
    const holder = stillSignedIn(await findByRefreshHash(tx, hash));
    const { signInId, generation } = holder;
    if (hasLapsed(holder, tx.nowMs)) {
      return new Refusal({
        code: "SIGNED_OUT",
        message: "Your sign-in has expired. Sign in again",
      });
    }
    // The token spent last, while its successor is unspent, means that the reply was lost.
    if (hash === holder.lastSpentHash)
      return issueTokens(tx, signInId, generation);
    if (holder.tokenGeneration !== generation) {
      await end(tx, holder.memberId, [signInId], "token_reused");
      return signedOut("token_reused");
    }
    await updateRow(tx, "signIn", signInId, {
      generation: generation + 1,
      lastSpentHash: hash,
      lastUsedAt: tx.now,
    });
    return issueTokens(tx, signInId, generation + 1);
  });
}

export async function signOut(tx: Tx, refreshToken: string): Promise<void> {
  const holder = await findByRefreshHash(tx, digest(refreshToken));
  if (holder && !holder.endedAs)
    await end(tx, holder.memberId, [holder.signInId], "signed_out");
}

export async function listDevices(
  scope: Scope,
  memberId: string,
  currentSignInId?: string,
): Promise<SignedInDevice[]> {
  return (await openSignIns(scope, memberId))
    .filter((row) => !hasLapsed(row, scope.nowMs))
    .map(({ id, deviceName, platform, lastUsedAt }) => ({
      id,
      name: deviceName,
      platform,
      current: id === currentSignInId,
      lastUsed: momentAt(lastUsedAt, scope.gym.timeZone),
    }));
}

export async function signOutDevice(
  tx: Tx,
  caller: Caller,
  signInId: string,
): Promise<void> {
  found(
    (await openSignIns(tx, caller.memberId)).find(({ id }) => id === signInId),
  );
  await end(
    tx,
    caller.memberId,
    [signInId],
    signInId === caller.signInId ? "signed_out" : "other_device",
  );
}

/** Keeps the count of devices on each version true. A browser stays a browser, with its shorter sign-in. */
export async function noteClient(
  store: Store,
  caller: Caller,
  { platform, appVersion }: Client,
): Promise<void> {
  if (
    !appVersion ||
    (appVersion === caller.appVersion && caller.platform !== null) ||
    !platform
  )
    return;
  await store.write(null, (tx) =>
    updateRow(tx, "signIn", caller.signInId, {
      appVersion,
      platform: caller.platform ?? platform,
    }),
  );
}
