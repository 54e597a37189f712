import { inLocale, msg } from "@gym/contract";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { hasZodFastifySchemaValidationErrors } from "fastify-type-provider-zod";
import type { z } from "zod";
import { localeOf } from "./locale";
import { outageOf } from "../db/outages";
import { unavailable } from "../service/hosting/health";
import { invalidField, invalidInput, Refusal } from "../utils/refusal";

const PROBLEMS_LISTED = 20;
const PARTS = { body: "body", params: "params", querystring: "query" } as const;

/** Fastify validates without knowing the caller's language, so the input is checked again in it. */
function problemsOf(
  { validationContext }: FastifyError,
  request: FastifyRequest,
): [field: string, message: string][] {
  const part = validationContext as keyof typeof PARTS;
  const schema = request.routeOptions.schema?.[part] as z.ZodType;
  const issues = inLocale(
    localeOf(request),
    () => schema.safeParse(request[PARTS[part]]).error?.issues ?? [],
  );
  return issues
    .slice(0, PROBLEMS_LISTED)
    .map(({ path, message }) => [path.join(".") || "body", message]);
}

function refusalFor(error: FastifyError, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  if (hasZodFastifySchemaValidationErrors(error))
    return invalidInput(problemsOf(error, request));
  const { statusCode = 500 } = error;
  if (statusCode === 413) {
    const isList = request.routeOptions.config.spec?.consumes;
    return new Refusal({
      code: "TOO_LARGE",
      message: isList
        ? msg("members.import.tooLarge")
        : msg("server.bodyTooLarge"),
    });
  }
  if (statusCode === 429) return new Refusal("TOO_MANY_ATTEMPTS");
  if (statusCode === 403 || statusCode === 404) return new Refusal("NOT_FOUND");
  if (statusCode < 500) return invalidField("body", error.message);
  request.log.error(
    { err: error, route: request.routeOptions.url },
    "request failed",
  );
  const outage = outageOf(error);
  return outage ? unavailable(outage) : new Refusal("SERVER_FAULT");
}

/** Whatever went wrong, the answer is `{code, message}`. */
export function answerError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const refusal = refusalFor(error, request);
  const body = refusal.bodyIn(localeOf(request));
  if (body.retryAfterSeconds)
    reply.header("retry-after", body.retryAfterSeconds);
  reply
    .code(refusal.status)
    .header("cache-control", "no-store")
    .type("application/json")
    .send(body);
}
