import { hash, randomBytes } from "node:crypto";
import {
  DAY_MS,
  DESK_IDLE_HOURS,
  HOUR_MS,
  MINUTE_MS,
  msg,
  mustHaveSecondFactor,
  tokenFamily,
  worksAtGym,
  type AppPlatform,
  type Language,
  type Role,
  type RouteSpec,
  type TokenPair,
} from "@gym/contract";
import type { SqlBool } from "kysely";
import type { Flag } from "../db/columns";
import type { Scope, Store, Tx } from "../db/store";
import type { Row, SignInEnd } from "../db/tables";
import { insertRow, newId } from "../repository/rows";
import { findByAccessHash } from "../repository/signIns";
import { isoOf } from "../utils/clock";
import { Refusal } from "../utils/refusal";

const ACCESS_MS = 15 * MINUTE_MS;

const LIFETIMES = {
  member: { idle: 90 * DAY_MS, total: 365 * DAY_MS },
  staffOnPhone: { idle: 14 * DAY_MS, total: 30 * DAY_MS },
  staffElsewhere: { idle: DESK_IDLE_HOURS * HOUR_MS, total: 30 * DAY_MS },
};

export const digest = (text: string): string =>
  hash("sha256", text, "base64url");

const randomToken = (): string => randomBytes(32).toString("base64url");

/**
 * A refresh token has two parts. The first, its family, is the same for the whole life of a sign-in, so a spent
 * token is recognised without a row of its own. A token from version 1.0.0 has one part, which becomes the family.
 */
export function hashesOf(refreshToken: string): {
  refreshHash: string;
  familyHash: string;
} {
  return {
    refreshHash: digest(refreshToken),
    familyHash: digest(tokenFamily(refreshToken)),
  };
}

export const accessDeadline = ({ nowMs }: Scope): string =>
  isoOf(nowMs + ACCESS_MS);

/** `relative` is any refresh token of the same family. */
export async function issueTokens(
  tx: Tx,
  signInId: string,
  generation: number,
  relative: string,
): Promise<TokenPair> {
  const pair = {
    accessToken: randomToken(),
    refreshToken: `${tokenFamily(relative)}.${randomToken()}`,
  };
  await insertRow(tx, "tokenPair", {
    accessHash: digest(pair.accessToken),
    refreshHash: digest(pair.refreshToken),
    signInId,
    generation,
    accessUntil: accessDeadline(tx),
  });
  return pair;
}

export type DeviceDetails = Partial<
  Pick<
    Row<"signIn">,
    "deviceName" | "deviceId" | "platform" | "appVersion" | "used"
  >
>;

/** Signs an account in on one device. The caller has checked who is asking. */
export async function startSignIn(
  tx: Tx,
  memberId: string,
  device: DeviceDetails = {},
): Promise<TokenPair> {
  const family = randomToken();
  const { id } = await insertRow(tx, "signIn", {
    id: newId(),
    memberId,
    deviceName: device.deviceName || null,
    deviceId: device.deviceId ?? null,
    used: device.used ?? 1,
    passwordEnteredAt: tx.now,
    familyHash: digest(family),
    platform: device.platform ?? null,
    appVersion: device.appVersion ?? null,
    createdAt: tx.now,
    lastUsedAt: tx.now,
    generation: 0,
    lastSpentHash: null,
    endedAs: null,
  });
  return issueTokens(tx, id, 0, family);
}

type Aging = Pick<Row<"signIn">, "platform" | "createdAt" | "lastUsedAt"> & {
  role: Role;
};

export function hasLapsed(
  { role, platform, createdAt, lastUsedAt }: Aging,
  nowMs: number,
): boolean {
  const onPhone = platform === "ios" || platform === "android";
  const { idle, total } =
    LIFETIMES[
      !worksAtGym(role) ? "member" : onPhone ? "staffOnPhone" : "staffElsewhere"
    ];
  return (
    nowMs - Date.parse(lastUsedAt) >= idle ||
    nowMs - Date.parse(createdAt) >= total
  );
}

export function signedOut(why: SignInEnd | "lapsed"): Refusal {
  return new Refusal({ code: "SIGNED_OUT", message: msg(`signedOut.${why}`) });
}

/** Passes a token's holder through, unless their access or this sign-in has been ended. */
export function stillSignedIn<
  T extends { active: number; endedAs: SignInEnd | null },
>(holder: T | undefined): T {
  if (!holder) throw new Refusal("TOKEN_INVALID");
  if (!holder.active) throw new Refusal("ACCOUNT_INACTIVE");
  if (holder.endedAs) throw signedOut(holder.endedAs);
  return holder;
}

export interface Caller {
  memberId: string;
  signInId: string;
  role: Role;
  platform: AppPlatform | null;
  appVersion: string | null;
  accessUntil: string;
  used: Flag;
  temporaryUntil: string | null;
  secondFactor: SqlBool;
  language: Language | null;
  /** The database's revision when this was read. */
  revision: string;
}

/** Reads the account afresh on every call, so that a change bites at once on every server. */
export async function identify(
  { engine, clock }: Store,
  authorization: string | undefined,
): Promise<Caller> {
  const token = /^Bearer (\S+)$/i.exec(authorization ?? "")?.[1];
  if (!token) throw new Refusal("TOKEN_INVALID");
  const caller = stillSignedIn(await findByAccessHash(engine, digest(token)));
  if (Date.parse(caller.accessUntil) <= clock())
    throw new Refusal("TOKEN_INVALID");
  return caller;
}

export function temporaryHasExpired(
  account: { temporaryUntil: string | null },
  now: string,
): boolean {
  return account.temporaryUntil !== null && account.temporaryUntil <= now;
}

/** An account that lacks what it must have can call only the routes that set that right. */
export function refuseUnsecured(
  scope: Scope,
  caller: Caller,
  spec?: RouteSpec,
): void {
  if (spec?.whenPasswordExpired) return;
  if (temporaryHasExpired(caller, scope.now))
    throw new Refusal("PASSWORD_CHANGE_REQUIRED");
  const gymRequires = scope.gym.staffNeedSecondFactor === 1;
  if (!caller.secondFactor && mustHaveSecondFactor(caller.role, gymRequires))
    throw new Refusal("SECOND_FACTOR_SETUP_REQUIRED");
}
