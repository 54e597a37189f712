import { focusManager } from "@tanstack/react-query";
import { useEffect, useSyncExternalStore } from "react";
import { deliverNewNotices } from "../api/alerts";
import { publicCache, refreshScreens } from "../api/caches";
import { followLiveStream } from "../api/liveStream";
import { useOnline } from "./useServer";

const onFocusChange = (listener: () => void): (() => void) =>
  focusManager.subscribe(listener);

function useForeground(): boolean {
  return useSyncExternalStore(onFocusChange, () => focusManager.isFocused());
}

/** Holds the live stream while the app is in view. Hidden tabs let go, since a browser allows a site only six connections. */
export function useLiveUpdates(allowed: boolean): void {
  const [online, foreground] = [useOnline(), useForeground()];
  useEffect(() => {
    if (!allowed || !online || !foreground) return undefined;
    return followLiveStream((topic) => {
      if (topic === "ready" || topic === "notices")
        void deliverNewNotices(topic === "ready" ? "missed" : "live");
      if (topic !== "app-version") void refreshScreens();
      if (topic !== "notices") void publicCache.invalidateQueries();
    });
  }, [allowed, online, foreground]);
}
