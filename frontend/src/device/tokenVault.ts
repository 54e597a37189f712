import type { TokenPair } from "@gym/contract";
import { randomUUID } from "expo-crypto";
import * as SecureStore from "expo-secure-store";
import pLimit from "p-limit";

export interface TokenVault {
  read: () => Promise<TokenPair | null>;
  write: (tokens: TokenPair | null) => Promise<void>;
  /** A random secret that outlives sign-outs, by which the server knows this device again. */
  deviceKey: () => Promise<string>;
  /** Runs a task while no other part of the app, in any tab, runs one. */
  exclusively: <T>(task: () => Promise<T>) => Promise<T>;
  /** Calls back when another tab signs in or out. */
  onChangedElsewhere?: (listener: () => void) => void;
}

const KEY = "tokens";
const DEVICE_KEY = "device-key";
// Readable by the background check while the phone is locked, and never restored onto another phone.
const OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const tokenVault: TokenVault = {
  read: async () =>
    JSON.parse(
      (await SecureStore.getItemAsync(KEY, OPTIONS)) ?? "null",
    ) as TokenPair | null,
  write: (tokens) =>
    tokens
      ? SecureStore.setItemAsync(KEY, JSON.stringify(tokens), OPTIONS)
      : SecureStore.deleteItemAsync(KEY, OPTIONS),
  deviceKey: async () => {
    const kept = await SecureStore.getItemAsync(DEVICE_KEY, OPTIONS);
    if (kept) return kept;
    const made = randomUUID();
    await SecureStore.setItemAsync(DEVICE_KEY, made, OPTIONS);
    return made;
  },
  exclusively: pLimit(1),
};
