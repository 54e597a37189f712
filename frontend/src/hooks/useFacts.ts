import {
  fingerprintOf,
  previewOf,
  t,
  type ConfirmedRoute,
  type FactsOf,
  type ReplyOf,
  type RouteInput,
  type RouteSpec,
} from "@gym/contract";
import { keepPreviousData } from "@tanstack/react-query";
import { useState } from "react";
import { failureOf } from "../api/failure";
import type { Send } from "../api/intent";
import { useServer, type Loadable } from "./useServer";

export interface Facts<R extends ConfirmedRoute> extends Loadable<FactsOf<R>> {
  /** False until the facts of this very input are on screen. */
  ready: boolean;
  /** Says that the facts on screen are no longer the first ones, or why the write would now be refused. */
  warning: string | undefined;
  /** Makes the write. `input` may add what has no bearing on the facts, such as a typed reason. */
  confirm: (send: Send, input?: RouteInput<R>) => Promise<ReplyOf<R>>;
}

/**
 * What a write would do, from the server's own preview of it. The facts follow live changes, but the write
 * carries those that were shown first, so someone who did not notice a change is asked again.
 */
export function useFacts<R extends ConfirmedRoute>(
  spec: R,
  input: RouteInput<R>,
  { enabled = true } = {},
): Facts<R> {
  const query = useServer<RouteSpec>(previewOf(spec) as RouteSpec, input, {
    enabled,
    staleTime: 0,
    gcTime: 0,
    placeholderData: keepPreviousData,
  });
  const data = query.data as FactsOf<R> | undefined;
  const ready = enabled && data !== undefined && !query.isPlaceholderData;
  const inputId = fingerprintOf(input);
  const [agreed, agree] = useState<{ inputId: string; facts: unknown }>();
  if (ready && agreed?.inputId !== inputId) agree({ inputId, facts: data });

  const refusal = query.error && failureOf(query.error);
  const changed =
    ready &&
    agreed?.inputId === inputId &&
    fingerprintOf(agreed.facts) !== fingerprintOf(data);

  return {
    data,
    error: query.error,
    refetch: query.refetch,
    ready,
    warning:
      data !== undefined && refusal && !refusal.unanswered
        ? refusal.message
        : changed
          ? t("common.changedMeanwhile")
          : undefined,
    confirm: async (send, whole = input) => {
      try {
        const sending = { ...whole, shown: agreed?.facts };
        return (await send<RouteSpec>(spec, sending)) as ReplyOf<R>;
      } catch (error) {
        const failure = failureOf(error);
        if (failure.is("FACTS_CHANGED")) {
          const fresh = await query.refetch();
          if (fresh.isSuccess) agree({ inputId, facts: fresh.data });
        }
        throw failure;
      }
    },
  };
}
