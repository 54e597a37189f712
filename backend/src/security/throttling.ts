// Waits are kept for an account on one network, and for a network as a whole, never for an account
// alone: that would let a stranger lock a member out from anywhere.
import { DAY_MS, HOUR_MS, sayCount } from "@gym/contract";
import ipaddr from "ipaddr.js";
import type { Scope, Tx } from "../db/store";
import { deleteRow } from "../repository/rows";
import {
  clearThrottles,
  findThrottles,
  saveThrottle,
} from "../repository/throttles";
import { isoOf } from "../utils/clock";
import { Refusal } from "../utils/refusal";
import { digest } from "./tokens";

const FREE_GUESSES = 5;
const FREE_GUESSES_A_NETWORK = 200;
/** Past this many failures from anywhere, an account gives each network one guess before the waits begin. */
const ACCOUNT_UNDER_ATTACK = 30;
const FIRST_WAIT_MS = 30_000;

/** The ids of the counters that one guess is held against. */
export interface Guess {
  account: string;
  source: string;
  accountAtSource: string;
}

// Hex, because the id is matched with LIKE.
const accountId = (email: string): string =>
  Buffer.from(digest(email), "base64url").toString("hex");

/** One IPv6 customer holds a whole /64. */
function networkOf(address: string): string {
  if (!ipaddr.isValid(address)) return address;
  const parsed = ipaddr.process(address);
  return parsed instanceof ipaddr.IPv6
    ? parsed.parts.slice(0, 4).join(":")
    : parsed.toString();
}

function guessFrom(email: string, origin: string): Guess {
  const [account, source] = [accountId(email), digest(origin)];
  return { account, source, accountAtSource: `${account} ${source}` };
}

export const guessFromNetwork = (email: string, address: string): Guess =>
  guessFrom(email, networkOf(address));

/** For a device that is signed in, whose waits no one else can cause. */
export const guessFromDevice = (email: string, signInId: string): Guess =>
  guessFrom(email, signInId);

async function countersOf(scope: Scope, guess: Guess) {
  const rows = await findThrottles(
    scope,
    Object.values(guess),
    isoOf(scope.nowMs - DAY_MS),
  );
  return (id: string) => {
    const row = rows.find((counter) => counter.id === id);
    const sinceMs = row
      ? scope.nowMs - Date.parse(row.lastFailureAt)
      : Infinity;
    // A whole gym's typing mistakes add up, so a network's count is forgotten after a quiet hour.
    const forgotten = id === guess.source && sinceMs > HOUR_MS;
    return { failures: forgotten ? 0 : (row?.failures ?? 0), sinceMs };
  };
}

function waitLeftMs(
  { failures, sinceMs }: { failures: number; sinceMs: number },
  free: number,
): number {
  return failures < free
    ? 0
    : Math.min(FIRST_WAIT_MS * 2 ** (failures - free), HOUR_MS) - sinceMs;
}

export async function refuseWhileWaiting(
  scope: Scope,
  guess: Guess,
): Promise<void> {
  const counter = await countersOf(scope, guess);
  const free =
    counter(guess.account).failures >= ACCOUNT_UNDER_ATTACK ? 1 : FREE_GUESSES;
  const waitMs = Math.max(
    waitLeftMs(counter(guess.accountAtSource), free),
    waitLeftMs(counter(guess.source), FREE_GUESSES_A_NETWORK),
  );
  if (waitMs <= 0) return;
  const seconds = Math.ceil(waitMs / 1000);
  const wait =
    seconds < 60
      ? sayCount(seconds, "second")
      : sayCount(Math.ceil(seconds / 60), "minute");
  throw new Refusal({
    code: "TOO_MANY_ATTEMPTS",
    message: `Too many tries. Wait ${wait}, then try again`,
    retryAfterSeconds: seconds,
  });
}

/** Checks the wait again first, so that guesses sent all at once learn no more than guesses sent in turn. */
export async function recordGuess(
  tx: Tx,
  guess: Guess,
  right: boolean,
): Promise<void> {
  await refuseWhileWaiting(tx, guess);
  if (right) return deleteRow(tx, "throttle", guess.accountAtSource);
  const counter = await countersOf(tx, guess);
  for (const id of Object.values(guess)) {
    await saveThrottle(tx, {
      id,
      failures: counter(id).failures + 1,
      lastFailureAt: tx.now,
    });
  }
}

export function forgiveGuesses(tx: Tx, email: string): Promise<void> {
  return clearThrottles(tx, accountId(email));
}
