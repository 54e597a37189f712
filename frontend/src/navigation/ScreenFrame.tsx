import { useNavigationState, useRoute } from "@react-navigation/native";
import { Suspense, type ReactElement, type ReactNode } from "react";
import { Loading } from "../components/States";
import { useLocaleKey } from "../context/language";
import { InViewContext, useInView } from "../hooks/useInView";
import { SCREENS } from "./paths";
import { useOwnPanes } from "./useOwnPanes";

/** Around each screen: says whether it is in view, waits for its code, and draws it again in a new language. */
export function ScreenFrame({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { key, name } = useRoute();
  const locale = useLocaleKey();
  const chosen = useNavigationState(
    ({ routes, index }) => routes[index]?.key === key,
  );
  const inTabs = useNavigationState(({ type }) => type === "tab");
  // Panes knows which of a stack's screens it shows, which can be two.
  const shown = (useOwnPanes() && !inTabs) || chosen;
  return (
    <InViewContext value={useInView() && shown}>
      {/* The tabs' navigator is no screen, and would forget its tab. */}
      <Suspense
        key={name in SCREENS ? locale : undefined}
        fallback={<Loading />}
      >
        {children}
      </Suspense>
    </InViewContext>
  );
}
