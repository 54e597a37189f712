import rateLimit from "@fastify/rate-limit";
import swagger from "@fastify/swagger";
import Fastify, { type FastifyInstance } from "fastify";
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from "fastify-type-provider-zod";
import { VERSION } from "../config/environment";
import { Refusal } from "../utils/refusal";
import { answerError, loggableError } from "./errors";
import { guardRoutes } from "./gate";
import { ALL_ENDPOINTS } from "./endpoints";
import { crashEndpoints } from "./gym";
import { addEndpoints, type Resources } from "./routing";
import { serveWebApp } from "./webApp";

const MAX_BODY_BYTES = 64 * 1024;
const CRASH_REPORTS = { max: 20, timeWindow: "1 minute" };

export interface HttpOptions {
  trustedProxies: string[];
  logTo: { write: (line: string) => void };
}

export function createHttpServer({
  trustedProxies,
  logTo,
}: HttpOptions): FastifyInstance {
  const app = Fastify({
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 60_000,
    trustProxy: trustedProxies.length > 0 && trustedProxies,
    // Failures only: a line for each request would hold addresses and search terms.
    logger: {
      level: "warn",
      stream: logTo,
      serializers: { err: loggableError },
    },
    childLoggerFactory: (logger) => logger,
    frameworkErrors: answerError,
  });
  app
    .setValidatorCompiler(validatorCompiler)
    .setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(answerError).setNotFoundHandler(() => {
    throw new Refusal("NOT_FOUND");
  });

  // Many clients label every POST as JSON, also one with no body.
  const parseJson = app.getDefaultJsonParser("error", "error");
  app.addContentTypeParser<string>(
    "application/json",
    { parseAs: "string" },
    (request, text, done) =>
      text === "" ? done(null, undefined) : parseJson(request, text, done),
  );
  app.addContentTypeParser(
    "text/csv",
    { parseAs: "buffer" },
    (_request, bytes, done) => done(null, bytes),
  );
  app.addHook("onRequest", (_request, reply, done) => {
    reply
      .header("cache-control", "no-store")
      .header("x-content-type-options", "nosniff");
    done();
  });
  return app;
}

export async function addRoutes(
  app: FastifyInstance,
  resources: Resources,
): Promise<void> {
  guardRoutes(app, resources.store);
  await app.register(rateLimit, { global: false });
  await app.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Gym Class Booking", version: VERSION },
      components: {
        securitySchemes: { bearer: { type: "http", scheme: "bearer" } },
      },
    },
    transform: jsonSchemaTransform,
  });
  addEndpoints(app, resources, ALL_ENDPOINTS);
  addEndpoints(app, resources, crashEndpoints, { rateLimit: CRASH_REPORTS });
  let document: string | undefined;
  app.get(
    "/openapi.json",
    { config: { open: true }, schema: { hide: true } },
    (_request, reply) =>
      reply
        .type("application/json")
        .send((document ??= JSON.stringify(app.swagger()))),
  );
  await app.register(serveWebApp, { webDir: resources.webDir });
}
