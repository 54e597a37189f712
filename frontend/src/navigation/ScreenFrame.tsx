import { useRoute, type NavigationState } from "@react-navigation/native";
import {
  createContext,
  Suspense,
  use,
  type ReactElement,
  type ReactNode,
} from "react";
import { Loading } from "../components/States";
import { InViewContext, useInView } from "../hooks/useInView";

/** The key of the one screen that a navigator shows. Null under Panes, which can show two and says so itself. */
const ChosenContext = createContext<string | null>(null);

type NavigatorProps = { state: NavigationState; children: ReactNode };

/** Around a navigator's screens. `useNavigationState` would miss a tab that is chosen from outside its navigator. */
export function NavigatorFrame({
  state,
  children,
}: NavigatorProps): ReactElement {
  const key = state.routes[state.index]?.key ?? null;
  return <ChosenContext value={key}>{children}</ChosenContext>;
}

/** Around each screen: says whether it is in view, and waits for its code. */
export function ScreenFrame({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { key } = useRoute();
  const shown = (use(ChosenContext) ?? key) === key;
  return (
    <InViewContext value={useInView() && shown}>
      <Suspense fallback={<Loading />}>{children}</Suspense>
    </InViewContext>
  );
}
