// The one way in: an address, its password, and a code where the account has a second factor.
import { msg, type api, type BodyOf, type ReplyOf } from "@gym/contract";
import type { Scope, Store, Tx } from "../../db/store";
import { findMemberByEmail, type MemberRow } from "../../repository/members";
import { findRow, updateRow } from "../../repository/rows";
import { trimSignIns } from "../../repository/signIns";
import { hasSecondFactor } from "../../security/oneTimeCodes";
import { passwordMatches } from "../../security/passwords";
import {
  countTry,
  limitsForCode,
  limitsForDevice,
  limitsForStranger,
  limitsOnSignIns,
  recordGuess,
  refuseWhileWaiting,
} from "../../security/throttling";
import { startSignIn, temporaryHasExpired } from "../../security/tokens";
import { Refusal } from "../../utils/refusal";
import { momentAt } from "../../utils/zone";
import { notify } from "../notices/notices";
import { shortPasswordColumn } from "./credentials";
import { readOwnAccount } from "./memberViews";
import { writeThenRefuse } from "./proof";
import { acceptCode } from "./secondFactor";
import {
  deviceIdOf,
  isOnSlip,
  rememberDevice,
  standingSignIns,
  type Client,
} from "./signIns";

/** Far more than anyone has devices. It bounds what one account can store. */
const SIGN_INS_KEPT = 120;

type Attempt = BodyOf<typeof api.signIn>;

interface Device extends Client {
  deviceName: string | undefined;
  /** Null for a caller that sends no key of its own. */
  deviceId: string | null;
  /** It has signed in to this account before. */
  known: boolean;
}

async function deviceOf(
  scope: Scope,
  member: MemberRow | undefined,
  { deviceKey, deviceName }: Attempt,
  client: Client,
): Promise<Device> {
  // An unknown address is looked up too, so that it takes as long.
  const deviceId = deviceKey ? deviceIdOf(member?.id ?? "", deviceKey) : null;
  const known = !!deviceId && !!(await findRow(scope, "knownDevice", deviceId));
  return { ...client, deviceName, deviceId, known };
}

async function secondFactorRefusal(
  tx: Tx,
  member: MemberRow,
  device: Device,
  code: string | undefined,
): Promise<Refusal | undefined> {
  if (!hasSecondFactor(member)) return undefined;
  if (!code) return new Refusal("SECOND_FACTOR_REQUIRED");
  const ownCount = (device.known && device.deviceId) || undefined;
  if (await acceptCode(tx, member, code, limitsForCode(member.email, ownCount)))
    return undefined;
  const message = msg("factor.wrongCode");
  return new Refusal({
    code: "SECOND_FACTOR_REQUIRED",
    message,
    fields: { code: message },
  });
}

async function slipIsInUseElsewhere(
  scope: Scope,
  member: MemberRow,
  { deviceId }: Device,
): Promise<boolean> {
  if (!isOnSlip(member)) return false;
  return (await standingSignIns(scope, member.id)).some(
    (other) => other.used && (!deviceId || other.deviceId !== deviceId),
  );
}

/** Why someone who gave the right password still cannot come in. */
async function obstacleFor(
  tx: Tx,
  member: MemberRow,
  device: Device,
  code: string | undefined,
): Promise<Refusal | undefined> {
  if (!member.active) return new Refusal("ACCOUNT_INACTIVE");
  if (temporaryHasExpired(member, tx.now))
    return new Refusal("TEMPORARY_PASSWORD_EXPIRED");
  if (await slipIsInUseElsewhere(tx, member, device))
    return new Refusal("TEMPORARY_PASSWORD_IN_USE");
  return secondFactorRefusal(tx, member, device, code);
}

async function alertToNewDevice(
  tx: Tx,
  member: MemberRow,
  { known, deviceName }: Device,
): Promise<void> {
  // A slip signs in one device only, and a first sign-in has no other, so there would be nobody to tell.
  if (known || isOnSlip(member) || !member.lastSignInAt) return;
  const when = momentAt(tx.now, tx.gym.timeZone);
  await notify(tx, member.id, {
    type: "new_device",
    body: deviceName
      ? msg("access.newDevice", { device: deviceName, when })
      : msg("access.newUnnamedDevice", { when }),
  });
}

export async function signIn(
  store: Store,
  attempt: Attempt,
  client: Client,
  address: string,
): Promise<ReplyOf<typeof api.signIn>> {
  const { email, password, code } = attempt;
  const scope = await store.read();
  const checked = await findMemberByEmail(scope, email);
  const device = await deviceOf(scope, checked, attempt, client);
  const guesses =
    device.known && device.deviceId
      ? limitsForDevice(email, device.deviceId)
      : limitsForStranger(email, address);
  await refuseWhileWaiting(scope, [...guesses, ...limitsOnSignIns(email)]);
  const matches = await passwordMatches(checked, password);

  return writeThenRefuse(store, async (tx) => {
    // Read again: a reset may have landed while the password was being checked.
    const member = await findMemberByEmail(tx, email);
    const right =
      matches &&
      member !== undefined &&
      member.passwordHash === checked?.passwordHash;
    await recordGuess(tx, guesses, right);
    if (!right) return new Refusal("BAD_CREDENTIALS");
    const obstacle = await obstacleFor(tx, member, device, code);
    if (obstacle) return obstacle;

    await countTry(tx, limitsOnSignIns(email));
    await trimSignIns(tx, member.id, SIGN_INS_KEPT - 1);
    await alertToNewDevice(tx, member, device);
    if (device.deviceId) await rememberDevice(tx, member.id, device.deviceId);
    await updateRow(tx, "member", member.id, {
      lastSignInAt: tx.now,
      passwordUnused: 0,
      ...shortPasswordColumn(password),
    });
    return {
      ...(await startSignIn(tx, member.id, { ...device, used: 0 })),
      member: await readOwnAccount(tx, member.id),
    };
  });
}
