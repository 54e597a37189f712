import { useNavigationState, useRoute } from "@react-navigation/native";
import { Suspense, type ReactElement, type ReactNode } from "react";
import { Loading } from "../components/States";
import { InViewContext, useInView } from "../hooks/useInView";
import { useOwnPanes } from "./useOwnPanes";

/** Around each screen: says whether it is in view, and waits for its code. */
export function ScreenFrame({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { key } = useRoute();
  const chosen = useNavigationState(
    ({ routes, index }) => routes[index]?.key === key,
  );
  const inTabs = useNavigationState(({ type }) => type === "tab");
  // Panes knows which of a stack's screens it shows, which can be two.
  const shown = (useOwnPanes() && !inTabs) || chosen;
  return (
    <InViewContext value={useInView() && shown}>
      <Suspense fallback={<Loading />}>{children}</Suspense>
    </InViewContext>
  );
}
