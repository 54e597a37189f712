import { IMPORT_TOO_LARGE } from "@gym/contract";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { hasZodFastifySchemaValidationErrors } from "fastify-type-provider-zod";
import { isOutage } from "../db/engine";
import { invalidField, invalidInput, Refusal } from "../utils/refusal";

function refusalFor(error: FastifyError, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    const fieldOf = (path: string): string =>
      path.slice(1).replaceAll("/", ".") || "body";
    return invalidInput(
      error.validation
        .slice(0, 20)
        .map((issue) => [
          fieldOf(issue.instancePath),
          issue.message ?? "Not valid",
        ]),
    );
  }
  const { statusCode = 500 } = error;
  if (statusCode === 413) {
    const isList = request.routeOptions.config.spec?.consumes;
    return new Refusal({
      code: "TOO_LARGE",
      message: isList ? IMPORT_TOO_LARGE : "A request can be at most 64 kB",
    });
  }
  if (statusCode === 429) return new Refusal("TOO_MANY_ATTEMPTS");
  if (statusCode === 403 || statusCode === 404) return new Refusal("NOT_FOUND");
  if (statusCode < 500) return invalidField("body", error.message);
  request.log.error(
    { err: error, route: request.routeOptions.url },
    "request failed",
  );
  return new Refusal(isOutage(error) ? "UNAVAILABLE" : "SERVER_FAULT");
}

/** Whatever went wrong, the answer is `{code, message}`. */
export function answerError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { status, body } = refusalFor(error, request);
  if (body.retryAfterSeconds)
    reply.header("retry-after", body.retryAfterSeconds);
  reply
    .code(status)
    .header("cache-control", "no-store")
    .type("application/json")
    .send(body);
}

/** Only these are logged: a database error's other fields can quote a member's own words. */
export function loggableError({
  name,
  message,
  stack = "",
  code,
}: FastifyError): {
  type: string;
  message: string;
  stack: string;
  code: string;
} {
  return { type: name, message, stack, code };
}
