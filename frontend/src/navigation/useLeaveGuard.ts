import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { confirmDiscard } from "../components/Confirmation";
import { appEvents } from "../device/appEvents";
import { useGoBack } from "../hooks/useGoBack";

/** While `active`, asks before the screen is left. Returns a way to leave without the question. */
export function useLeaveGuard(
  active: boolean,
  ask: (leave: () => void) => void = confirmDiscard,
): () => void {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const finished = useRef(false);
  useEffect(
    () => (active ? appEvents.askBeforeUnload?.() : undefined),
    [active],
  );
  usePreventRemove(active, ({ data }) => {
    const leave = (): void => navigation.dispatch(data.action);
    if (finished.current) leave();
    else ask(leave);
  });
  return () => {
    finished.current = true;
    goBack();
  };
}
