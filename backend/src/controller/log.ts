import { MINUTE_MS } from "@gym/contract";
import type { FastifyError, FastifyServerOptions } from "fastify";

const MAX_LINES_A_MINUTE = 20;

export interface LogStream {
  write: (line: string) => void;
}

/** Only these are logged: a database error's other fields can quote a member's own words. */
function loggableError({ name, message, stack = "", code }: FastifyError) {
  return { type: name, message, stack, code };
}

/** One fault fails every request alike, so each is written once a minute. The next line says how many were left out. */
function withoutFloods(stream: LogStream): LogStream {
  const written = new Set<string>();
  let since = 0;
  let leftOut = 0;
  return {
    write: (line) => {
      if (performance.now() - since > MINUTE_MS) {
        written.clear();
        since = performance.now();
      }
      const entry = JSON.parse(line) as { msg?: string; err?: Error };
      const fault = `${entry.msg} ${entry.err?.message}`;
      if (written.has(fault) || written.size >= MAX_LINES_A_MINUTE) {
        leftOut += 1;
        return;
      }
      written.add(fault);
      stream.write(
        leftOut ? `${JSON.stringify({ ...entry, leftOut })}\n` : line,
      );
      leftOut = 0;
    },
  };
}

/** Failures only: a line for each request would hold addresses and search terms. */
export function loggerOptions(
  stream: LogStream,
): FastifyServerOptions["logger"] {
  return {
    level: "warn",
    stream: withoutFloods(stream),
    serializers: { err: loggableError },
  };
}
