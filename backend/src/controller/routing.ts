// Turns the contract's routes and their handlers into Fastify routes.
import {
  fingerprintOf,
  MAX_IMPORT_BYTES,
  previewOf,
  refusalSchema,
  SHOWN_HEADER,
  type FactsOf,
  type ParsedInput,
  type ReplyOf,
  type RouteSpec,
} from "@gym/contract";
import type {
  FastifyInstance,
  FastifyReply,
  FastifyRequest,
  FastifySchema,
} from "fastify";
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

/** A handler that has sent its own reply returns that. */
type Handler<R extends RouteSpec> = (
  call: Call<R>,
) => Promise<ReplyOf<R> | FastifyReply>;

export type Endpoint = [RouteSpec, (call: never) => Promise<unknown>];

/** Pairs routes with handlers. A route without one, or a reply of the wrong shape, does not compile. */
export function endpoints<T extends Record<string, RouteSpec>>(
  routes: T,
  handlers: { [K in keyof T]: Handler<T[K]> },
): Endpoint[] {
  return Object.entries(routes).flatMap(([name, spec]): Endpoint[] => {
    const handler = handlers[name] as Endpoint[1];
    const { facts } = spec;
    if (!facts) return [[spec, handler]];
    return [
      [spec, handler],
      [
        previewOf({ ...spec, facts }),
        (call) => handler(call).catch(factsOfPreview),
      ],
    ];
  });
}

// A fast hash of a password would be as good as the password.
const withoutPasswords = (key: string, value: unknown): unknown =>
  key.endsWith("Password") ? undefined : value;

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

class Preview extends Error {
  constructor(readonly facts: unknown) {
    super("preview");
  }
}

function factsOfPreview(error: unknown): unknown {
  if (error instanceof Preview) return error.facts;
  throw error;
}

/** A caller that sends no fingerprint was shown nothing, and takes the facts as they are. */
function refuseIfChanged({ headers }: FastifyRequest, facts: unknown): void {
  const shown = headers[SHOWN_HEADER];
  if (shown && shown !== fingerprintOf(facts))
    throw new Refusal({ code: "FACTS_CHANGED", facts });
}

function callOf(
  resources: Resources,
  request: FastifyRequest,
  reply: FastifyReply,
): Call<Required<RouteSpec>> {
  const { params, query, body, scope, caller } = request;
  const actorId = caller?.memberId ?? null;
  const { spec } = request.routeOptions.config;
  const forCaller = (tx: Tx): Tx => ({ ...tx, locale: scope.locale });
  const write: Call<RouteSpec>["write"] = (work, onRepeat) => {
    if (spec?.previews)
      throw new Error("A route with facts must use `confirmed`");
    const repeatable = repeatableOf(request);
    return resources.store.write(actorId, (tx) =>
      repeatable
        ? atMostOnce(forCaller(tx), repeatable, work, onRepeat)
        : work(forCaller(tx)),
    );
  };
  const confirmed: Call<RouteSpec>["confirmed"] = async (work, onRepeat) => {
    if (spec?.previews) {
      const { facts } = await resources.store.rehearse(
        (tx) => work(forCaller(tx)),
        actorId,
      );
      // The handler's own answer is never sent for a preview, so it stops here.
      throw new Preview(facts);
    }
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

function schemaOf(spec: RouteSpec): FastifySchema {
  const reply = spec.produces
    ? { content: { [spec.produces]: { schema: spec.reply } } }
    : spec.reply;
  return {
    summary: spec.summary,
    tags: [spec.access],
    security: spec.access === "public" ? [] : [{ bearer: [] }],
    ...(spec.params && { params: spec.params }),
    ...(spec.query && { querystring: spec.query }),
    ...(spec.body && { body: spec.body }),
    ...(spec.consumes && { consumes: [spec.consumes] }),
    response: {
      200: reply,
      ...(spec.startsJob && { 202: reply }),
      default: refusalSchema,
    },
  };
}

export function addEndpoints(
  app: FastifyInstance,
  resources: Resources,
  all: Endpoint[],
  config: object = {},
): void {
  for (const [spec, handler] of all) {
    app.route({
      method: spec.method,
      url: spec.url,
      schema: schemaOf(spec),
      config: { spec, ...config },
      exposeHeadRoute: !spec.produces,
      ...(spec.consumes && { bodyLimit: MAX_IMPORT_BYTES }),
      // A body whose fields are all optional may be left out.
      preValidation: (request, _reply, done) => {
        if (spec.body) request.body ??= {};
        done();
      },
      handler: (request, reply) =>
        handler(callOf(resources, request, reply) as never),
    });
  }
}
