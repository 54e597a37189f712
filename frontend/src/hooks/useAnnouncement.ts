import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Has a phone's screen reader say a text when it appears. React Native's Text has no live region, and iOS none at all. */
export function useAnnouncement(text: string | false | null | undefined): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
