import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

/** What this device remembers whoever is signed in. */
interface DeviceMemory {
  lastEmail: string;
  sendsCrashReports: boolean;

  versionCardsSeen: string[];
  /** The last version whose "what is new" card was shown, or not needed. */
  lastVersionRun: string | null;
  askedForNotifications: boolean;
  notificationHintDismissed: boolean;
  homeScreenHintDismissed: boolean;
}

export const useDeviceMemory = create(
  persist<DeviceMemory>(
    () => ({
      lastEmail: "",
      sendsCrashReports: true,
      versionCardsSeen: [],
      lastVersionRun: null,
      askedForNotifications: false,
      notificationHintDismissed: false,
      homeScreenHintDismissed: false,
    }),
    {
      name: "device",
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    },
  ),
);
