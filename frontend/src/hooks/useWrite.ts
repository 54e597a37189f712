import { t } from "@gym/contract";
import { NavigationContext } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useContext, useEffect, useRef } from "react";
import { failureOf } from "../api/failure";
import { newIntent, type Send } from "../api/intent";
import { writeThenRefresh } from "../api/refreshing";
import { showToast, type ToastMessage } from "../context/toasts";
import { feelRefusal, feelSuccess } from "../device/haptics";

/** What to say once a change is made, if anything. */
export type Outcome = string | ToastMessage | undefined | void;

/** Makes a change, and says how it went. */
export async function makeChange(
  change: () => Promise<Outcome>,
): Promise<{ refreshed: Promise<void> }> {
  try {
    const { result: outcome, refreshed } = await writeThenRefresh(change);
    if (outcome) {
      feelSuccess();
      showToast(typeof outcome === "string" ? { title: outcome } : outcome);
    }
    return { refreshed };
  } catch (error) {
    feelRefusal();
    throw failureOf(error);
  }
}

export interface Write<A> {
  run: (argument: A) => void;
  pending: boolean;
  /** What `run` was given, while it is pending. */
  pendingWith: A | undefined;
}

interface Attempt<A> {
  argument: A;
  send: Send;
  /** Holds the values of the tap, so that Retry sends the same ones whatever has been read since. */
  change: () => Promise<Outcome>;
  /** Set at once, unlike the pending state, so that a double tap sends one call. */
  underWay: boolean;
}

/** A change made by one tap. It stays pending until the screen shows the result, and a failure is a toast. */
export function useWrite<A = void>(
  change: (argument: A, send: Send) => Promise<Outcome>,
): Write<A> {
  const last = useRef<Attempt<A>>(undefined);
  // A screen is read again when it comes back into view, so a tap after that means something new.
  const navigation = useContext(NavigationContext);
  useEffect(
    () => navigation?.addListener("blur", () => (last.current = undefined)),
    [navigation],
  );

  const mutation = useMutation({
    mutationFn: async (attempt: Attempt<A>) =>
      (await makeChange(attempt.change)).refreshed,
    onSettled: (_data, _error, attempt) => (attempt.underWay = false),
    onError: (error, attempt) => {
      const failure = failureOf(error);
      const retry = { label: t("common.retry"), run: () => start(attempt) };
      showToast({
        title: failure.message,
        tone: "danger",
        action: failure.unanswered ? retry : undefined,
      });
    },
  });

  function start(attempt: Attempt<A>): void {
    if (attempt.underWay) return;
    attempt.underWay = true;
    mutation.mutate(attempt);
  }

  return {
    run: (argument) => {
      const again =
        last.current?.argument === argument ? last.current : undefined;
      if (again?.underWay) return;
      const send = again?.send ?? newIntent();
      last.current = {
        argument,
        send,
        change: () => change(argument, send),
        underWay: false,
      };
      start(last.current);
    },
    pending: mutation.isPending,
    pendingWith: mutation.isPending ? mutation.variables.argument : undefined,
  };
}
