import type { ReactNode } from "react";

export type TakesFocusProps = { opened: boolean; children: ReactNode };

/** A phone's screen reader moves to a new screen by itself. */
export function TakesFocus({ children }: TakesFocusProps): ReactNode {
  return children;
}
