import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";
import type { Tone } from "../theme/colors";

export interface ToastMessage {
  title: string;
  body?: string;
  tone?: Exclude<Tone, "neutral">;
  action?: { label: string; run: () => void };
}

export function showToast(message: ToastMessage): void {
  Toast.show({
    type: "message",
    props: message,
    visibilityTime: message.action ? 10_000 : message.body ? 6000 : 3500,
  });
  AccessibilityInfo.announceForAccessibility(
    [message.title, message.body].filter(Boolean).join(". "),
  );
}

export const hideToast = (): void => Toast.hide();
