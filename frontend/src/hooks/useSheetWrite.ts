import { useMutation } from "@tanstack/react-query";
import { useRef } from "react";
import { failureOf, type CallFailure } from "../api/failure";
import type { Send } from "../api/intent";
import { useCloseSheet } from "../context/sheets";
import { useIntent } from "./useIntent";
import { useSheetGuard } from "./useSheetGuard";
import { makeChange, type Outcome } from "./useWrite";

export interface SheetWrite<A> {
  run: (argument: A) => void;
  /** What `run` was given, while it is pending. */
  pendingWith: A | undefined;
  failure: CallFailure | undefined;
  failedWith: A | undefined;
}

/** A sheet's write, for the choice that was tapped. The sheet stays until it has an answer, and closes on success. */
export function useSheetWrite<A>(
  change: (argument: A, send: Send) => Promise<Outcome>,
): SheetWrite<A> {
  const send = useIntent();
  // Set at once, unlike the pending state, so that a double tap sends one call.
  const underWay = useRef(false);
  const { mutate, isPending, variables, error } = useMutation({
    mutationFn: (argument: A) => makeChange(() => change(argument, send)),
    onSuccess: useCloseSheet(),
    onError: () => (underWay.current = false),
  });
  useSheetGuard(isPending, () => {});
  return {
    run: (argument) => {
      if (underWay.current) return;
      underWay.current = true;
      mutate(argument);
    },
    pendingWith: isPending ? variables : undefined,
    failure: error ? failureOf(error) : undefined,
    failedWith: error ? variables : undefined,
  };
}
