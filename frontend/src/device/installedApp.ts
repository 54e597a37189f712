import type { AppPlatform } from "@gym/contract";
import { nativeApplicationVersion } from "expo-application";
import Constants, { ExecutionEnvironment } from "expo-constants";
import { modelName } from "expo-device";
import { openURL } from "expo-linking";
import { Platform } from "react-native";

export interface InstalledApp {
  platform: AppPlatform;
  /** Null where it cannot be known. */
  version: string | null;
  deviceName: string | undefined;
  serverUrl: string;
  /** Where a member can open the web app. */
  webAddress: string;
  /** Rejects if the store will not open. */
  update: (storeUrl: string | null) => Promise<unknown>;
}

const serverUrl = (
  process.env.EXPO_PUBLIC_API_URL ?? "http://localhost:8080"
).replace(/\/$/, "");

export const installedApp: InstalledApp = {
  platform: Platform.OS === "ios" ? "ios" : "android",
  // Expo Go reports its own version, not this app's.
  version:
    Constants.executionEnvironment === ExecutionEnvironment.StoreClient
      ? null
      : nativeApplicationVersion,
  deviceName: modelName ?? undefined,
  serverUrl,
  webAddress: serverUrl,
  update: async (storeUrl) => openURL(storeUrl ?? ""),
};
