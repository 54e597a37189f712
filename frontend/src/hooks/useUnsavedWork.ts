import { useEffect } from "react";
import { create } from "zustand";
import { appEvents } from "../device/appEvents";

/** How many screens and sheets hold something that leaving them would lose. */
export const useUnsavedCount = create<number>(() => 0);

/** While `active`, a browser asks before it closes the page, and the version notice neither blocks nor reloads the app. */
export function useUnsavedWork(active: boolean): void {
  useEffect(() => {
    if (!active) return undefined;
    useUnsavedCount.setState((count) => count + 1);
    const stopAsking = appEvents.askBeforeUnload?.();
    return () => {
      stopAsking?.();
      useUnsavedCount.setState((count) => count - 1);
    };
  }, [active]);
}
