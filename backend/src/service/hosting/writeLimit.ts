// Each account has an allowance of writes that refills steadily, so that a program in a loop cannot fill the disk.
import { api, can, msg, type RouteSpec } from "@gym/contract";
import { LRUCache } from "lru-cache";
import type { Caller } from "../../security/tokens";
import type { Clock } from "../../utils/clock";
import { Refusal } from "../../utils/refusal";

/** docs/hosting.md states these. The desk's is larger because it works for every member. */
const DESK = { atOnce: 20_000, perSecond: 20 };
const OTHERS = { atOnce: 600, perSecond: 1 };

/** Counted for each device, so that someone who loops with a stolen token cannot stop the owner from shutting them out. */
const RESCUES: RouteSpec[] = [
  api.changePassword,
  api.confirmPassword,
  api.signOutDevice,
];

const ACCOUNTS_TRACKED = 20_000;

interface Usage {
  used: number;
  clockMs: number;
  runningMs: number;
}

/** Returns a function that counts one write by a caller, or refuses it. */
export function createWriteLimit(
  clock: Clock,
): (caller: Caller, route: RouteSpec) => void {
  const usage = new LRUCache<string, Usage>({ max: ACCOUNTS_TRACKED });
  return ({ memberId, signInId, role }, route) => {
    const id = RESCUES.includes(route) ? signInId : memberId;
    const { atOnce, perSecond } = can(role, "manageMembers") ? DESK : OTHERS;
    const now = { clockMs: clock(), runningMs: performance.now() };
    const last = usage.get(id) ?? { used: 0, ...now };
    // The clock may stand still or step back, which must not lengthen anyone's wait.
    const passedMs = Math.max(
      now.clockMs - last.clockMs,
      now.runningMs - last.runningMs,
    );
    const used = Math.max(0, last.used - (passedMs / 1000) * perSecond) + 1;
    if (used > atOnce)
      throw new Refusal({
        code: "TOO_MANY_ATTEMPTS",
        message: msg("server.tooManyChanges"),
        retryAfterSeconds: Math.ceil((used - atOnce) / perSecond),
      });
    usage.set(id, { used, ...now });
  };
}
