import { useMutation } from "@tanstack/react-query";
import { useRef } from "react";
import { refreshScreens } from "../api/caches";
import { failureOf } from "../api/failure";
import { feelRefusal, feelSuccess } from "../device/haptics";
import { showToast, type ToastMessage } from "../context/toasts";

/** What to say once a change is made, if anything. */
export type Outcome = string | ToastMessage | undefined | void;

/** Makes a change, says how it went, and reads the screens again, also after a refusal: they were probably out of date. */
export async function makeChange(
  change: () => Promise<Outcome>,
): Promise<{ refreshed: Promise<void> }> {
  try {
    const outcome = await change();
    if (outcome) {
      feelSuccess();
      showToast(typeof outcome === "string" ? { title: outcome } : outcome);
    }
    return { refreshed: refreshScreens() };
  } catch (error) {
    feelRefusal();
    void refreshScreens();
    throw failureOf(error);
  }
}

export interface Write<A> {
  run: (argument: A) => void;
  pending: boolean;
  /** What `run` was given, while it is pending. */
  pendingWith: A | undefined;
}

/** A change made by one tap. It stays pending until the screen shows the result, and a failure is a toast. */
export function useWrite<A = void>(
  change: (argument: A) => Promise<Outcome>,
): Write<A> {
  // Set at once, unlike the pending state, so that a double tap sends one call.
  const inFlight = useRef(new Set<A>());
  const mutation = useMutation({
    onSettled: (_data, _error, argument) => inFlight.current.delete(argument),
    mutationFn: async (argument: A) =>
      (await makeChange(() => change(argument))).refreshed,
    onError: (error, argument) => {
      const failure = failureOf(error);
      const retry = {
        label: "Retry",
        run: (): void => mutation.mutate(argument),
      };
      showToast({
        title: failure.message,
        tone: "danger",
        action: failure.unanswered ? retry : undefined,
      });
    },
  });
  return {
    run: (argument) => {
      if (inFlight.current.has(argument)) return;
      inFlight.current.add(argument);
      mutation.mutate(argument);
    },
    pending: mutation.isPending,
    pendingWith: mutation.isPending ? mutation.variables : undefined,
  };
}
