// A sign-out happens on the device at once, and reaches the server when that can be reached.
import { api, tokenFamily } from "@gym/contract";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { onlineManager } from "@tanstack/react-query";
import { call } from "../api/call";

// One key for each, so that two tabs cannot overwrite each other's.
const PREFIX = "unsent-sign-out:";

export async function sendQueuedSignOuts(): Promise<void> {
  for (const key of await AsyncStorage.getAllKeys()) {
    if (!key.startsWith(PREFIX)) continue;
    const body = { refreshToken: key.slice(PREFIX.length) };
    // After a failure it stays, for the next connection or the next launch.
    await call(api.signOut, { body }).then(
      () => AsyncStorage.removeItem(key),
      () => {},
    );
  }
}

/** Keeps only the part of the token that can end the sign-in, so the next person on this device cannot use it. */
export async function queueSignOut(refreshToken: string): Promise<void> {
  await AsyncStorage.setItem(PREFIX + tokenFamily(refreshToken), "1");
  void sendQueuedSignOuts();
}

onlineManager.subscribe((online) => void (online && sendQueuedSignOuts()));
