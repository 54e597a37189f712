// What every request passes before its body is read.
import {
  can,
  platformSchema,
  VERSION_PATTERN,
  type Role,
  type RouteSpec,
} from "@gym/contract";
import type { FastifyInstance, FastifyRequest } from "fastify";
import type { Scope, Store } from "../db/store";
import { identify, refuseUnsecured, type Caller } from "../security/tokens";
import { createWriteLimit } from "../service/hosting/writeLimit";
import { refuseOutdated } from "../service/releases/releases";
import { noteClient, type Client } from "../service/accounts/signIns";
import { Refusal } from "../utils/refusal";
import { localeOf } from "./locale";

declare module "fastify" {
  interface FastifyContextConfig {
    spec?: RouteSpec;
    /** For a route outside the contract that needs neither a token nor the database. */
    open?: true;
  }
  interface FastifyRequest {
    scope: Scope;
    caller: Caller | undefined;
  }
}

/** A header that cannot be read counts as missing. */
export function clientOf({ headers }: FastifyRequest): Client {
  const platform = headers["x-app-platform"];
  const version = headers["x-app-version"];
  return {
    platform:
      platformSchema.options.find((known) => known === platform) ?? null,
    appVersion:
      typeof version === "string" && VERSION_PATTERN.test(version)
        ? version
        : null,
  };
}

/** A route outside the contract names no permission, so nobody has it. */
function refuseWithoutPermission(role: Role, spec?: RouteSpec): void {
  if (!spec || spec.access === "public") throw new Refusal("NOT_ALLOWED");
  if (can(role, spec.access)) return;
  throw new Refusal(can("staff", spec.access) ? "STAFF_ONLY" : "NOT_ALLOWED");
}

/** Every route, present or future, needs a token unless it opts out. */
export function guardRoutes(app: FastifyInstance, store: Store): void {
  const countWrite = createWriteLimit(store.clock);
  app.decorateRequest("scope").decorateRequest("caller");
  app.addHook("onRequest", async (request) => {
    const { spec, open } = request.routeOptions.config;
    if (open || request.is404) return;
    const caller =
      spec?.access === "public"
        ? undefined
        : await identify(store, request.headers.authorization);
    const scope = await store.read(caller?.revision);
    Object.assign(request, { caller, scope });
    scope.locale = localeOf(request);
    const client = clientOf(request);

    if (caller) {
      refuseWithoutPermission(caller.role, spec);
      refuseUnsecured(scope, caller, spec);
      if (spec && spec.method !== "GET") countWrite(caller, spec);
      await noteClient(store, caller, client);
    }
    if (spec?.method !== "GET" && !spec?.whenOutdated)
      await refuseOutdated(scope, client);
  });
}
