import { focusManager } from "@tanstack/react-query";
import { useEffect, useSyncExternalStore } from "react";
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
    return followLiveStream(applyLiveUpdate);
  }, [allowed, online, foreground]);
}
