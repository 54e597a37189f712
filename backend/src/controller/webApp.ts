import { extname } from "node:path";
import helmet from "@fastify/helmet";
import fastifyStatic from "@fastify/static";
import type { FastifyInstance } from "fastify";
import type { Store } from "../db/store";
import { webManifest } from "../service/notices/webManifest";
import { Refusal } from "../utils/refusal";

const POLICY = {
  defaultSrc: ["'none'"],
  scriptSrc: ["'self'"],
  // react-native-web and expo-font write their rules into <style> elements at run time.
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", "data:"],
  fontSrc: ["'self'"],
  connectSrc: ["'self'"],
  workerSrc: ["'self'"],
  manifestSrc: ["'self'"],
  baseUri: ["'none'"],
  formAction: ["'none'"],
  frameAncestors: ["'none'"],
};

const HASHED_NAME = /[.-][\da-f]{32}\./;

/** Serves the web export under /app/. Only files with a hash in their name are cached, so a reload gets a new build. */
export async function serveWebApp(
  app: FastifyInstance,
  { webDir, store }: { webDir: string; store: Store },
): Promise<void> {
  app.addHook("onRoute", (route) => {
    route.config = { ...route.config, open: true };
    route.schema = { hide: true };
  });
  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: POLICY },
    strictTransportSecurity: { includeSubDomains: false },
  });
  await app.register(fastifyStatic, {
    root: webDir,
    serve: false,
    preCompressed: true,
    cacheControl: false,
    lastModified: false,
    etag: false,
    acceptRanges: false,
  });

  for (const url of ["/", "/app"])
    app.get(url, (_request, reply) => reply.redirect("/app/"));
  app.get("/app/manifest.webmanifest", async (_request, reply) =>
    reply
      .header("cache-control", "no-cache")
      .type("application/manifest+json")
      .send(webManifest((await store.read()).gym)),
  );
  app.get<{ Params: { "*": string } }>("/app/*", (request, reply) => {
    const path = request.params["*"];
    if (path.includes("\0")) throw new Refusal("NOT_FOUND");
    reply.header(
      "cache-control",
      HASHED_NAME.test(path)
        ? "public, max-age=31536000, immutable"
        : "no-cache",
    );
    // A path without a file ending is one of the app's own screens.
    return reply.sendFile(extname(path) ? path : "index.html");
  });
}
