import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

/** What this device remembers whoever is signed in. */
interface DeviceMemory {
  lastEmail: string;
  sendsCrashReports: boolean;

  versionCardsSeen: string[];
  askedForNotifications: boolean;
  notificationHintDismissed: boolean;
}

export const useDeviceMemory = create(
  persist<DeviceMemory>(
    () => ({
      lastEmail: "",
      sendsCrashReports: true,
      versionCardsSeen: [],
      askedForNotifications: false,
      notificationHintDismissed: false,
    }),
    {
      name: "device",
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    },
  ),
);
