import * as Haptics from "expo-haptics";
import { Platform } from "react-native";

function feel(effect: () => Promise<void>): void {
  if (Platform.OS !== "web") effect().catch(() => {});
}

export const feelSelection = (): void => feel(Haptics.selectionAsync);
export const feelSuccess = (): void =>
  feel(() =>
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  );
export const feelRefusal = (): void =>
  feel(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error));
