// Limits on guessing and on signing in. The counts are in the database, so they hold across restarts and servers.
import { DAY_MS, HOUR_MS, MINUTE_MS, msg } from "@gym/contract";
import ipaddr from "ipaddr.js";
import type { Scope, Tx } from "../db/store";
import type { Row } from "../db/tables";
import { deleteRow } from "../repository/rows";
import {
  clearThrottles,
  findThrottles,
  saveThrottle,
} from "../repository/throttles";
import { isoOf } from "../utils/clock";
import { Refusal } from "../utils/refusal";
import { digest } from "./tokens";

/**
 * A count that refuses once it reaches `free`. With `drainMs` it falls by one in that time, which is then
 * also its longest wait. Without, each further try doubles the wait, and a right answer clears it.
 */
export interface Limit {
  id: string;
  free: number;
  drainMs?: number;
}

const FIRST_WAIT_MS = 30_000;
const ONE_GUESSER = { free: 5 };
const ONE_ACCOUNT = { free: 50, drainMs: 55_000 };
const ONE_NETWORK = { free: 200, drainMs: 15_000 };
const ALL_NETWORKS = { free: 2000, drainMs: 1000 };
const SIGN_INS = { free: 100, drainMs: 10_000 };
const REFRESHES = { free: 200, drainMs: 5000 };

// Hex, because the id is matched with LIKE.
const accountId = (email: string | null): string =>
  Buffer.from(digest(email ?? ""), "base64url").toString("hex");

/** One IPv6 customer holds a whole /64. */
function networkOf(address: string): string {
  if (!ipaddr.isValid(address)) return address;
  const parsed = ipaddr.process(address);
  return parsed instanceof ipaddr.IPv6
    ? parsed.parts.slice(0, 4).join(":")
    : parsed.toString();
}

/** Addresses can be shared or forged, so the account and the server as a whole have limits too. */
export function limitsForStranger(email: string, address: string): Limit[] {
  const [account, network] = [accountId(email), digest(networkOf(address))];
  return [
    { id: `${account} ${network}`, ...ONE_GUESSER },
    { id: `${account} strangers`, ...ONE_ACCOUNT },
    { id: `network ${network}`, ...ONE_NETWORK },
    { id: "all networks", ...ALL_NETWORKS },
  ];
}

/** A device that is or has been signed in to the account has a count of its own, which nobody else can raise. */
export function limitsForDevice(email: string | null, id: string): Limit[] {
  return [{ id: `${accountId(email)} ${digest(id)}`, ...ONE_GUESSER }];
}

/** Six digits are few, so all unknown devices share one count of wrong codes. */
export function limitsForCode(email: string | null, deviceId = ""): Limit[] {
  return limitsForDevice(email, `code ${deviceId}`);
}

export function limitsOnSignIns(email: string): Limit[] {
  return [{ id: `${accountId(email)} sign-ins`, ...SIGN_INS }];
}

export function limitsOnRefreshes(memberId: string): Limit[] {
  return [{ id: `refreshes ${memberId}`, ...REFRESHES }];
}

interface Count {
  limit: Limit;
  tries: number;
  /** Since the last try, or for a count that drains, since it last fell. */
  sinceMs: number;
}

function countOf(limit: Limit, nowMs: number, row?: Row<"throttle">): Count {
  const none = { limit, tries: 0, sinceMs: 0 };
  if (!row) return none;
  const agoMs = nowMs - Date.parse(row.lastFailureAt);
  // A time well ahead means that the clock has been put back, and the wait is taken as served.
  const sinceMs = agoMs < -MINUTE_MS ? DAY_MS : Math.max(agoMs, 0);
  if (!limit.drainMs) return { limit, tries: row.failures, sinceMs };
  const tries = row.failures - Math.floor(sinceMs / limit.drainMs);
  return tries > 0 ? { limit, tries, sinceMs: sinceMs % limit.drainMs } : none;
}

async function readCounts(scope: Scope, limits: Limit[]): Promise<Count[]> {
  const rows = await findThrottles(
    scope,
    limits.map(({ id }) => id),
    isoOf(scope.nowMs - DAY_MS),
  );
  return limits.map((limit) =>
    countOf(
      limit,
      scope.nowMs,
      rows.find(({ id }) => id === limit.id),
    ),
  );
}

function waitLeftMs({ limit, tries, sinceMs }: Count): number {
  if (tries < limit.free) return 0;
  const doubled = FIRST_WAIT_MS * 2 ** (tries - limit.free);
  return (limit.drainMs ?? Math.min(doubled, HOUR_MS)) - sinceMs;
}

function refuseIfWaiting(counts: Count[]): void {
  const seconds = Math.ceil(Math.max(...counts.map(waitLeftMs)) / 1000);
  if (seconds <= 0) return;
  throw new Refusal({
    code: "TOO_MANY_ATTEMPTS",
    message:
      seconds < 60
        ? msg("access.waitSeconds", { count: seconds })
        : msg("access.waitMinutes", { count: Math.ceil(seconds / 60) }),
    retryAfterSeconds: seconds,
  });
}

export async function refuseWhileWaiting(
  scope: Scope,
  limits: Limit[],
): Promise<void> {
  refuseIfWaiting(await readCounts(scope, limits));
}

/** Checks the wait again inside the write, so that tries sent all at once get no further than tries sent in turn. */
export async function countTry(tx: Tx, limits: Limit[]): Promise<void> {
  const counts = await readCounts(tx, limits);
  refuseIfWaiting(counts);
  for (const { limit, tries, sinceMs } of counts) {
    await saveThrottle(tx, {
      id: limit.id,
      failures: tries + 1,
      lastFailureAt: isoOf(tx.nowMs - (limit.drainMs ? sinceMs : 0)),
    });
  }
}

export async function recordGuess(
  tx: Tx,
  limits: Limit[],
  right: boolean,
): Promise<void> {
  if (!right) return countTry(tx, limits);
  await refuseWhileWaiting(tx, limits);
  for (const { id, drainMs } of limits)
    if (!drainMs) await deleteRow(tx, "throttle", id);
}

export async function forgiveGuesses(
  tx: Tx,
  email: string | null,
): Promise<void> {
  if (email) await clearThrottles(tx, accountId(email));
}
