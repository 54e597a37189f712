import { useEffect, useEffectEvent } from "react";
import { useSheets } from "../context/sheets";
import type { Shortcuts } from "./useShortcuts";

const FRAMES_TO_OPEN = 60;

function focusSearchBox(framesLeft = 0): boolean {
  const box = [
    ...document.querySelectorAll<HTMLInputElement>(
      "input[enterkeyhint=search]",
    ),
  ].find((input) => input.offsetParent);
  box?.focus();
  box?.select();
  if (!box && framesLeft > 0)
    requestAnimationFrame(() => focusSearchBox(framesLeft - 1));
  return !!box;
}

export function useShortcuts({ close, openSearch }: Shortcuts): void {
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    // A sheet closes itself on Escape.
    if (useSheets.getState().stack.length > 0) return;
    if (event.ctrlKey || event.metaKey || event.altKey || event.isComposing)
      return;
    // Acted on as the key comes up, or the same press would also close a question that this opens.
    if (event.key === "Escape" && !event.repeat)
      addEventListener("keyup", () => setTimeout(close), {
        once: true,
        capture: true,
      });
    const typing = (event.target as Element).matches("input, textarea");
    if (event.key !== "/" || typing) return;
    event.preventDefault();
    if (focusSearchBox() || !openSearch) return;
    openSearch();
    focusSearchBox(FRAMES_TO_OPEN);
  });
  useEffect(() => {
    const listener = (event: KeyboardEvent): void => onKey(event);
    // In the capture phase, because a text field keeps its keys to itself.
    addEventListener("keydown", listener, true);
    return () => removeEventListener("keydown", listener, true);
  }, []);
}
