import { hash, randomBytes } from "node:crypto";
import {
  DAY_MS,
  DESK_IDLE_HOURS,
  HOUR_MS,
  MINUTE_MS,
  type AppPlatform,
  type Language,
  type Role,
  type TokenPair,
} from "@gym/contract";
import type { Store, Tx } from "../db/store";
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

const WHY_ENDED: Record<SignInEnd, string> = {
  signed_out: "You signed out",
  other_device: "This device was signed out from another of your devices",
  password_changed:
    "Your password was changed on another device. Sign in with the new one",
  reset:
    "The gym reset your password. Sign in with the temporary one that they gave you",
  staff: "The gym signed you out of all your devices",
  deactivated: "Your access was paused. Sign in again",
  token_reused: "You were signed out to keep your account safe. Sign in again",
};

export const digest = (text: string): string =>
  hash("sha256", text, "base64url");

const randomToken = (): string => randomBytes(32).toString("base64url");

export async function issueTokens(
  tx: Tx,
  signInId: string,
  generation: number,
): Promise<TokenPair> {
  const pair = { accessToken: randomToken(), refreshToken: randomToken() };
  await insertRow(tx, "tokenPair", {
    accessHash: digest(pair.accessToken),
    refreshHash: digest(pair.refreshToken),
    signInId,
    generation,
    accessUntil: isoOf(tx.nowMs + ACCESS_MS),
  });
  return pair;
}

export type DeviceDetails = Partial<
  Pick<Row<"signIn">, "deviceName" | "platform" | "appVersion">
>;

/** Signs an account in on one device. The caller has checked who is asking. */
export async function startSignIn(
  tx: Tx,
  memberId: string,
  device: DeviceDetails = {},
): Promise<TokenPair> {
  const { id } = await insertRow(tx, "signIn", {
    id: newId(),
    memberId,
    deviceName: device.deviceName || null,
    platform: device.platform ?? null,
    appVersion: device.appVersion ?? null,
    createdAt: tx.now,
    lastUsedAt: tx.now,
    generation: 0,
    lastSpentHash: null,
    endedAs: null,
  });
  return issueTokens(tx, id, 0);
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
      role === "member" ? role : onPhone ? "staffOnPhone" : "staffElsewhere"
    ];
  return (
    nowMs - Date.parse(lastUsedAt) >= idle ||
    nowMs - Date.parse(createdAt) >= total
  );
}

export function signedOut(why: SignInEnd): Refusal {
  return new Refusal({ code: "SIGNED_OUT", message: WHY_ENDED[why] });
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
  temporaryUntil: string | null;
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
