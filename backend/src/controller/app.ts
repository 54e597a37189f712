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
import { answerError } from "./errors";
import { guardRoutes } from "./gate";
import { ALL_ENDPOINTS } from "./endpoints";
import { crashEndpoints, watchHealth } from "./health";
import { acceptJson } from "./json";
import { loggerOptions, type LogStream } from "./log";
import { servePrivacyPage } from "./privacyPage";
import { addEndpoints, type Resources } from "./routing";
import { serveWebApp } from "./webApp";

const MAX_BODY_BYTES = 64 * 1024;
const WORKBOOK_TYPE =
  "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet";
const CRASH_REPORTS = { max: 20, timeWindow: "1 minute" };

export interface HttpOptions {
  trustedProxies: string[];
  logTo: LogStream;
}

export function createHttpServer({
  trustedProxies,
  logTo,
}: HttpOptions): FastifyInstance {
  const app = Fastify({
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 60_000,
    trustProxy: trustedProxies.length > 0 && trustedProxies,
    logger: loggerOptions(logTo),
    childLoggerFactory: (logger) => logger,
    frameworkErrors: answerError,
  });
  app
    .setValidatorCompiler(validatorCompiler)
    .setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(answerError).setNotFoundHandler(() => {
    throw new Refusal("NOT_FOUND");
  });

  acceptJson(app);
  app.addContentTypeParser(
    ["text/csv", WORKBOOK_TYPE],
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
  watchHealth(app, resources.store);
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
  servePrivacyPage(app, resources.store);
  await app.register(serveWebApp, resources);
}
