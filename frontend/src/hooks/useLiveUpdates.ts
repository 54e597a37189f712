import { focusManager } from "@tanstack/react-query";
import { useEffect, useSyncExternalStore } from "react";
import { deliverNewNotices } from "../api/alerts";
import { followLiveStream } from "../api/liveStream";
import { applyLiveUpdate } from "../api/refreshing";
import { useOnline } from "./useServer";

const onFocusChange = (listener: () => void): (() => void) =>
  focusManager.subscribe(listener);

export function useForeground(): boolean {
  return useSyncExternalStore(onFocusChange, () => focusManager.isFocused());
}

/** Holds the live stream while the app is in view. Hidden tabs let go, since a browser allows a site only six connections. */
export function useLiveUpdates(allowed: boolean): void {
  const [online, foreground] = [useOnline(), useForeground()];
  useEffect(() => {
    if (!allowed || !online || !foreground) return undefined;
    return followLiveStream((update) => {
      const { opened, topics } = update;
      if (opened || topics?.includes("notices"))
        void deliverNewNotices(opened ? "missed" : "live");
      // That read also fills the list of alerts.
      const others = topics?.filter((topic) => topic !== "notices");
      applyLiveUpdate({ ...update, topics: others });
    });
  }, [allowed, online, foreground]);
}
