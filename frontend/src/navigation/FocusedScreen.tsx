import { useIsFocused } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { InViewContext } from "../hooks/useInView";

export function FocusedScreen({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return <InViewContext value={useIsFocused()}>{children}</InViewContext>;
}
