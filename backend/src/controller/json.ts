import { msg } from "@gym/contract";
import type { FastifyInstance } from "fastify";
import { invalidField } from "../utils/refusal";

/** No route's body comes near this, and code that walks a far deeper one runs out of stack. */
const MAX_DEPTH = 20;

function isDeeperThan(value: unknown, levels: number): boolean {
  if (typeof value !== "object" || value === null) return false;
  return (
    levels === 0 ||
    Object.values(value).some((inner) => isDeeperThan(inner, levels - 1))
  );
}

export function acceptJson(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser("error", "error");
  app.addContentTypeParser<string>(
    "application/json",
    { parseAs: "string" },
    (request, text, done) => {
      // Many clients label every POST as JSON, also one with no body.
      if (text === "") return done(null, undefined);
      void parse(request, text, (error, body: unknown) =>
        isDeeperThan(body, MAX_DEPTH)
          ? done(
              invalidField(
                "body",
                msg("server.bodyTooDeep", { max: MAX_DEPTH }),
              ),
            )
          : done(error, body),
      );
    },
  );
}
