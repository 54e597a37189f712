import { crashRoutes, healthRoutes } from "@gym/contract";
import type { FastifyInstance } from "fastify";
import { VERSION } from "../config/environment";
import { outageOf } from "../db/outages";
import type { Store } from "../db/store";
import { storeCrashReport } from "../service/gym/crashReports";
import { Health, unavailable } from "../service/hosting/health";
import { serverStatus } from "../service/hosting/status";
import { cameThroughUntrustedProxy } from "./proxies";
import { endpoints } from "./routing";

declare module "fastify" {
  interface FastifyInstance {
    health: Health;
  }
}

/** Lets `app.health` learn from the requests that pass. */
export function watchHealth(app: FastifyInstance, store: Store): void {
  const health = new Health(store);
  app.decorate("health", health);
  app.addHook("onRequest", (request, _reply, done) => {
    if (cameThroughUntrustedProxy(request))
      health.noteUntrustedProxy(request.ip);
    done();
  });
  app.addHook("onError", (_request, _reply, error, done) => {
    if (outageOf(error)) health.noteFailure();
    done();
  });
}

export const healthEndpoints = endpoints(healthRoutes, {
  health: async ({ request }) => {
    const outage = await request.server.health.outage();
    if (outage) throw unavailable(outage);
    return { status: "ok" as const, version: VERSION };
  },
  serverStatus: ({ scope, request }) =>
    serverStatus(scope, request.server.health),
});

export const crashEndpoints = endpoints(crashRoutes, {
  // Not through `perform`, whose stored answer would record the report's exact time.
  reportCrash: async ({ resources, request, body }) => {
    const key = request.headers["idempotency-key"]?.toString();
    await resources.store.write(null, (tx) => storeCrashReport(tx, body, key));
    return {};
  },
});
