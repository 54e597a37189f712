import { Platform } from "react-native";
import { useAppMode } from "../hooks/useAppMode";
import { useBreakpoints } from "../hooks/useBreakpoints";

/** The desk in a wide window: a side rail, and items beside their lists. */
export function useDeskLayout(): boolean {
  const { wide } = useBreakpoints();
  return useAppMode() === "desk" && wide;
}

/** A browser always uses Panes, so that resizing its window loses nothing. A phone has its system's own stack. */
export function useOwnPanes(): boolean {
  return useDeskLayout() || Platform.OS === "web";
}
