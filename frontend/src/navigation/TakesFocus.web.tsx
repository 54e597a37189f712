import { useEffect, useRef, type ReactElement } from "react";
import type { TakesFocusProps } from "./TakesFocus";

const STYLE = {
  display: "flex",
  flex: 1,
  flexDirection: "column",
  minHeight: 0,
  outline: "none",
} as const;

/** Moves the keyboard's focus into a screen that has opened, and gives it back when the screen closes. */
export function TakesFocus({
  opened,
  children,
}: TakesFocusProps): ReactElement {
  const screen = useRef<HTMLDivElement>(null);
  useEffect(() => {
    if (!opened) return undefined;
    const opener = document.activeElement as HTMLElement | null;
    if (!screen.current?.contains(opener)) screen.current?.focus();
    return () => {
      if (document.activeElement === document.body)
        opener?.focus({ preventScroll: true });
    };
  }, [opened]);
  return (
    <div ref={screen} tabIndex={-1} style={STYLE}>
      {children}
    </div>
  );
}
