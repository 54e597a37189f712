import { useIsMutating } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useRef } from "react";
import { useSheets } from "../context/sheets";

/** Runs `act` once for each `subject`, when no sheet has been open and no change under way for `delayMs`. */
export function useWhenQuiet(
  subject: string | false | undefined,
  delayMs: number,
  act: () => void,
): void {
  const covered = useSheets(({ stack }) => stack.length > 0);
  const busy = useIsMutating() > 0;
  const done = useRef<string>(undefined);
  const run = useEffectEvent(act);
  useEffect(() => {
    if (!subject || covered || busy || done.current === subject)
      return undefined;
    const timer = setTimeout(() => {
      done.current = subject;
      run();
    }, delayMs);
    return () => clearTimeout(timer);
  }, [subject, covered, busy, delayMs]);
}
