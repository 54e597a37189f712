import type { TokenPair } from "@gym/contract";
import { randomUUID } from "expo-crypto";
import pLimit from "p-limit";
import type { TokenVault } from "./tokenVault";

const KEY = "tokens";
const DEVICE_KEY = "device-key";
const MARK_KEPT_MS = 10_000;

const inThisTab = pLimit(1);
// Plain http has no Web Locks. Two tabs may then both refresh, which the server takes for a lost reply.
const locks = isSecureContext ? navigator.locks : undefined;

const pause = (ms: number): Promise<void> =>
  new Promise((done) => setTimeout(done, ms));

// A lock reaches another tab sooner than a write to local storage does. So a tab that replaces the
// tokens holds a lock named after the old ones, and a tab that still reads those waits.
const replacedMark = (): string =>
  `replaced ${localStorage.getItem(KEY)?.slice(-12)}`;

function markReplaced(): Promise<unknown> | undefined {
  if (!locks || !localStorage.getItem(KEY)) return undefined;
  return new Promise(
    (held) =>
      void locks.request(
        replacedMark(),
        { mode: "shared" },
        () => (held(true), pause(MARK_KEPT_MS)),
      ),
  );
}

async function untilCurrent(manager: LockManager): Promise<void> {
  while (
    (await manager.query()).held?.some(({ name }) => name === replacedMark())
  )
    await pause(20);
}

export const tokenVault: TokenVault = {
  read: async () =>
    JSON.parse(localStorage.getItem(KEY) ?? "null") as TokenPair | null,
  write: async (tokens) => {
    await markReplaced();
    if (tokens) localStorage.setItem(KEY, JSON.stringify(tokens));
    else localStorage.removeItem(KEY);
  },
  deviceKey: async () => {
    const key = localStorage.getItem(DEVICE_KEY) ?? randomUUID();
    localStorage.setItem(DEVICE_KEY, key);
    return key;
  },
  exclusively: async (task) =>
    locks
      ? locks.request(KEY, () => untilCurrent(locks).then(task))
      : inThisTab(task),
  onChangedElsewhere: (listener) =>
    addEventListener("storage", ({ key, oldValue, newValue }) => {
      if (key === null || (key === KEY && !(oldValue && newValue))) listener();
    }),
};
