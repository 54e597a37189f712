// Turns the contract's routes and their handlers into Fastify routes.
import {
  MAX_IMPORT_BYTES,
  previewOf,
  refusalSchema,
  type ReplyOf,
  type RouteSpec,
} from "@gym/contract";
import type { FastifyInstance, FastifyReply, FastifySchema } from "fastify";
import { callOf, factsOfPreview, type Call, type Resources } from "./call";

export type { Call, Resources };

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

const withoutEmpty = (query: object): object =>
  Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ""));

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
      // A body whose fields are all optional may be left out, and `?status=` means no status.
      preValidation: (request, _reply, done) => {
        if (spec.body) request.body ??= {};
        if (spec.query) request.query = withoutEmpty(request.query as object);
        done();
      },
      handler: (request, reply) =>
        handler(callOf(resources, request, reply) as never),
    });
  }
}
