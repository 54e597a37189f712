// What a handler is given: its input, the gym as it is, and the ways to change it.
import {
  CHANGED_HEADER,
  fingerprintOf,
  SEQ_HEADER,
  SHOWN_HEADER,
  type FactsOf,
  type ParsedInput,
  type ReplyOf,
  type RouteSpec,
} from "@gym/contract";
import type { FastifyReply, FastifyRequest } from "fastify";
import type { Scope, Store, Tx } from "../db/store";
import { digest, type Caller } from "../security/tokens";
import {
  atMostOnce,
  firstAnswer,
  type Repeatable,
} from "../service/gym/idempotency";
import type { LiveHub } from "../service/live/liveHub";
import { invalidField, Refusal } from "../utils/refusal";

const MAX_KEY_LENGTH = 200;

export interface Resources {
  store: Store;
  hub: LiveHub;
  /** The folder of the web app's export. */
  webDir: string;
}

export type Call<R extends RouteSpec> = ParsedInput<R> & {
  resources: Resources;
  request: FastifyRequest;
  reply: FastifyReply;
  scope: Scope;
  caller: R["access"] extends "public" ? undefined : Caller;
  /** One transaction, made at most once for an Idempotency-Key. What `work` returns is stored: keep secrets out of it. */
  write: <T extends object>(
    work: (tx: Tx) => Promise<T>,
    onRepeat?: (tx: Tx, first: T) => Promise<T>,
  ) => Promise<T>;
  /**
   * A write that a person confirms. `work` does it, and also returns the facts that they must have been shown.
   * It is undone if those are not the facts that they were shown, or if this call is only the route's preview.
   */
  confirmed: <T extends object>(
    work: (tx: Tx) => Promise<{ facts: FactsOf<R>; answer: T }>,
    onRepeat?: (tx: Tx, first: T) => Promise<T>,
  ) => Promise<T>;
  /** For a write with nothing to answer. */
  perform: (work: (tx: Tx) => Promise<void>) => Promise<Record<string, never>>;
  firstAnswer: () => Promise<ReplyOf<R> | undefined>;
};

// A fast hash of a password would be as good as the password.
const withoutPasswords = (key: string, value: unknown): unknown =>
  /password$/i.test(key) ? undefined : value;

function repeatableOf({
  headers,
  method,
  url,
  body,
  caller,
}: FastifyRequest): Repeatable | undefined {
  const key = headers["idempotency-key"];
  if (typeof key !== "string" || key === "") return undefined;
  if (key.length > MAX_KEY_LENGTH)
    throw invalidField(
      "Idempotency-Key",
      `An Idempotency-Key has at most ${MAX_KEY_LENGTH} characters`,
    );
  const content = Buffer.isBuffer(body)
    ? body.toString("latin1")
    : JSON.stringify(body, withoutPasswords);
  return {
    memberId: caller?.memberId ?? "",
    key,
    fingerprint: digest(`${method} ${url} ${content}`),
  };
}

/** Ends a handler early: a preview answers with the facts, whatever the handler would have done next. */
class Preview extends Error {
  constructor(readonly facts: unknown) {
    super("preview");
  }
}

export function factsOfPreview(error: unknown): unknown {
  if (error instanceof Preview) return error.facts;
  throw error;
}

/** A caller that sends no fingerprint was shown nothing, and takes the facts as they are. */
function refuseIfChanged({ headers }: FastifyRequest, facts: unknown): void {
  const shown = headers[SHOWN_HEADER];
  if (shown && shown !== fingerprintOf(facts))
    throw new Refusal({ code: "FACTS_CHANGED", facts });
}

function usedInWrite(): never {
  throw new Error("Inside a write, read through `tx`, not `scope`");
}

/** A read through `scope` would wait for the write that is waiting for it, so it fails at once. */
async function withoutScope<T>(
  scope: Scope,
  work: () => Promise<T>,
): Promise<T> {
  const { db, run } = scope;
  Object.assign(scope, {
    db: new Proxy(db, { get: usedInWrite }),
    run: usedInWrite,
  });
  try {
    return await work();
  } finally {
    Object.assign(scope, { db, run });
  }
}

export function callOf(
  resources: Resources,
  request: FastifyRequest,
  reply: FastifyReply,
): Call<Required<RouteSpec>> {
  const { params, query, body, scope, caller } = request;
  const { spec } = request.routeOptions.config;
  const actorId = caller?.memberId ?? null;
  if (spec?.method === "GET" || spec?.previews)
    reply.header(SEQ_HEADER, scope.revision.seq);

  const forCaller =
    <T>(work: (tx: Tx) => Promise<T>) =>
    (tx: Tx): Promise<T> =>
      withoutScope(scope, () => work({ ...tx, locale: scope.locale }));

  const write: Call<RouteSpec>["write"] = (work, onRepeat) => {
    if (spec?.previews)
      throw new Error("A route with facts must use `confirmed`");
    const repeatable = repeatableOf(request);
    return resources.store.write(
      actorId,
      forCaller(async (tx) => {
        const answer = await (repeatable
          ? atMostOnce(tx, repeatable, work, onRepeat)
          : work(tx));
        reply.header(CHANGED_HEADER, [...tx.changes.topics].join());
        return answer;
      }),
    );
  };

  const confirmed: Call<RouteSpec>["confirmed"] = async (work, onRepeat) => {
    if (spec?.previews)
      throw new Preview(
        (await resources.store.rehearse(forCaller(work), actorId)).facts,
      );
    return write(async (tx) => {
      const { facts, answer } = await work(tx);
      refuseIfChanged(request, spec?.facts?.parse(facts));
      return answer;
    }, onRepeat);
  };

  return {
    params,
    query,
    body,
    resources,
    request,
    reply,
    scope,
    caller: caller as Caller,
    write,
    confirmed,
    perform: (work) => write((tx) => work(tx).then(() => ({}))),
    firstAnswer: async () => {
      const repeatable = repeatableOf(request);
      return repeatable && firstAnswer(scope, repeatable);
    },
  };
}
