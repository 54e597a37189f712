// An intent is one thing that a person means to do. It keeps its Idempotency-Key until the server has
// answered, so however often it is sent, and whatever else happens meanwhile, the server acts once.
import {
  CHANGED_HEADER,
  fingerprintOf,
  SHOWN_HEADER,
  t,
  type ConfirmedRoute,
  type FactsOf,
  type ReplyOf,
  type RouteInput,
  type RouteSpec,
} from "@gym/contract";
import { randomUUID } from "expo-crypto";
import { exchange, type AnyInput } from "./call";
import { CallFailure, failureOf } from "./failure";
import { noteOwnChanges } from "./refreshing";

/** A route that has facts can only be sent with those that the person was shown. */
export type SendInput<R extends RouteSpec> = RouteInput<R> &
  (R extends ConfirmedRoute ? { shown: FactsOf<R> } : unknown);

/** Sends one of an intent's writes. Rejects with a CallFailure. */
export type Send = <R extends RouteSpec>(
  spec: R,
  ...input: object extends SendInput<R>
    ? [input?: SendInput<R>]
    : [input: SendInput<R>]
) => Promise<ReplyOf<R>>;

// The time comes first, so that keys land side by side in the server's index.
const newKey = (): string => `${Date.now().toString(36)}-${randomUUID()}`;

export function newIntent(): Send {
  const unanswered = new Map<string, string>();
  return async (spec, ...[given]) => {
    const { shown, ...input } = (given ?? {}) as AnyInput & { shown?: unknown };
    const write = JSON.stringify([spec.method, spec.url, input.params]);
    const key = unanswered.get(write) ?? newKey();
    unanswered.set(write, key);
    try {
      const reply = await exchange(spec, input, {
        onAnswered: (headers) => noteOwnChanges(headers[CHANGED_HEADER]),
        headers: {
          "Idempotency-Key": key,
          [SHOWN_HEADER]: spec.facts && fingerprintOf(spec.facts.parse(shown)),
        },
      });
      unanswered.delete(write);
      return reply;
    } catch (error) {
      const failure = failureOf(error);
      // A caller that is told to slow down has learnt nothing about its earlier try.
      if (!failure.unanswered && failure.status !== 429)
        unanswered.delete(write);
      if (!failure.is("IDEMPOTENCY_KEY_REUSED")) throw failure;
      // The first try arrived after all, and this one has other values.
      const message = t("common.earlierTryWorked");
      throw new CallFailure({ ...failure.refusal, message }, failure.status);
    }
  };
}
