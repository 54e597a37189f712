import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { confirmDiscard } from "../components/Confirmation";
import { useGoBack } from "../hooks/useGoBack";
import { useUnsavedWork } from "../hooks/useUnsavedWork";

/** While `active`, asks before the screen is left. Returns a way to leave without the question. */
export function useLeaveGuard(
  active: boolean,
  ask: (leave: () => void) => void = confirmDiscard,
): () => void {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const finished = useRef(false);
  useUnsavedWork(active);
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
